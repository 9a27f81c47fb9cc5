export const MIN_FREQUENCY_HZ = 125;
export const MAX_FREQUENCY_HZ = 3750;
/** Exclusive upper limit of `Peak.pitch`. */
export const PITCH_LIMIT = 6000;
export const MAX_STRENGTH = 255;
/** `Peak.time` is a multiple of `1 / TIME_STEPS_PER_FRAME`. */
export const TIME_STEPS_PER_FRAME = 8;

export interface Peak {
  /** In frames from the start of the fingerprint. */
  time: number;
  /** In whole cents above `MIN_FREQUENCY_HZ`, so that a speed error shifts all peaks equally. */
  pitch: number;
  /** Integer from 0 to `MAX_STRENGTH` that ranks peaks by how likely they survive a noisy room. */
  strength: number;
}

export interface Fingerprint {
  frameCount: number;
  /** In ascending order of frame. */
  peaks: Peak[];
}

export function convertFrequencyToPitch(frequencyHz: number): number {
  return 1200 * Math.log2(frequencyHz / MIN_FREQUENCY_HZ);
}

export function convertPitchToFrequency(pitch: number): number {
  return MIN_FREQUENCY_HZ * 2 ** (pitch / 1200);
}

/** Returns the `maxCount` strongest of `peaks` in their original order, in linear time. */
export function selectStrongestPeaks(peaks: Peak[], maxCount: number): Peak[] {
  if (peaks.length <= maxCount) return peaks;
  const countsByStrength = new Array<number>(MAX_STRENGTH + 1).fill(0);
  peaks.forEach((peak) => countsByStrength[peak.strength]++);

  let minStrength = MAX_STRENGTH;
  let remainingCount = maxCount;
  while (countsByStrength[minStrength] < remainingCount) {
    remainingCount -= countsByStrength[minStrength--];
  }
  return peaks.filter(
    ({ strength }) => strength > minStrength || (strength === minStrength && remainingCount-- > 0),
  );
}
