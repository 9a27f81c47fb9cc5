import type { Peak } from '../../fingerprint.ts';
import { getProbability } from './prepared-query.ts';

const SEMITONE_CENTS = 100;
/** Keeps a few peaks from fitting a grid by chance. */
const PRIOR_WEIGHT = 1;

/** Maps one semitone to a full turn, in radians. */
export function getSemitoneAngle(cents: number): number {
  return (2 * Math.PI * cents) / SEMITONE_CENTS;
}

const ANGLES = Array.from({ length: SEMITONE_CENTS }, (_, cents) => getSemitoneAngle(cents));
const COSINES = ANGLES.map(Math.cos);
const SINES = ANGLES.map(Math.sin);

/** Returns about 1 when the strong `peaks` lie on one semitone grid, and about 0 when their pitches are random. */
export function measureTuning(peaks: Peak[]): number {
  let x = 0;
  let y = 0;
  let totalWeight = PRIOR_WEIGHT;
  for (const peak of peaks) {
    const weight = getProbability(peak);
    x += weight * COSINES[peak.pitch % SEMITONE_CENTS];
    y += weight * SINES[peak.pitch % SEMITONE_CENTS];
    totalWeight += weight;
  }
  return Math.hypot(x, y) / totalWeight;
}
