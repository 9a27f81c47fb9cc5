export * from '../../packages/fingerprint/src/index.ts';
