import type { Peak } from '../../fingerprint.ts';
import type { Postings } from './postings.ts';
export const HASH_VERSION = 1;
export const KEY_BITS = 26;
export function hashReference(peaks: Peak[]): Postings {
  return {
    keys: Uint32Array.from(peaks, (p) => p.pitch),
    values: Uint32Array.from(peaks, (p) => Math.floor(p.time) * 32),
  };
}
