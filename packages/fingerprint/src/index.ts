export * from './analysis/frame-analyzer.ts';
