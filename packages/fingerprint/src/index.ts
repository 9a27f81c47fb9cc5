export * from './analysis/frame-analyzer.ts';
export * from './format/base64.ts';
export { FINGERPRINT_VERSION } from './format/fingerprint-codec.ts';
export * from './format/format-error.ts';
export * from './peaks/peak.ts';
export * from './query.ts';
export * from './reference.ts';
