import type { MusicFeatures } from './music-features.ts';

/** The features need this much sound before their score means anything. */
export const SCORE_DELAY_MS = 3000;
/** Speech stays below this score at every moment. docs/music-gate.md gives the margins. */
export const CLEAR_SCORE = 0.15;

const MAX_PENALIZED_SPARSITY = 1.1;

/** Sparsity is subtracted because a few strong partials fall on a semitone grid by chance. */
export function computeMusicScore(features: MusicFeatures): number {
  return (
    features.tuning +
    0.3 * features.beat +
    0.2 * features.persistence -
    0.6 * features.pauseShare -
    0.45 * Math.min(features.sparsity, MAX_PENALIZED_SPARSITY)
  );
}
