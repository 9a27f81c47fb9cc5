export const MIN_FREQUENCY_HZ = 125;
export const MAX_FREQUENCY_HZ = 3750;
/** Exclusive upper limit of `Peak.pitch`. */
export const PITCH_LIMIT = 6000;
export const MAX_STRENGTH = 255;
/** `Peak.time` is a multiple of `1 / TIME_STEPS_PER_FRAME`. */
export const TIME_STEPS_PER_FRAME = 8;

const STRENGTH_AT_EVEN_ODDS = 192;
const STRENGTH_PER_LOG_ODDS = 16;

export interface Peak {
  /** In frames from the start of the fingerprint. */
  time: number;
  /** In whole cents above `MIN_FREQUENCY_HZ`, so that a speed error shifts all peaks equally. */
  pitch: number;
  /** Integer from 0 to `MAX_STRENGTH` that encodes how likely the peak survives a noisy room. It is not a level. */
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

export function convertLogOddsToStrength(logOdds: number): number {
  const strength = Math.round(STRENGTH_AT_EVEN_ODDS + STRENGTH_PER_LOG_ODDS * logOdds);
  // The comparison also maps NaN, from non-finite input samples, to 0.
  return strength > 0 ? Math.min(MAX_STRENGTH, strength) : 0;
}

export function convertStrengthToLogOdds(strength: number): number {
  return (strength - STRENGTH_AT_EVEN_ODDS) / STRENGTH_PER_LOG_ODDS;
}

/** Returns the probability that a peak of `strength` is found in both a reference and a noisy query. */
export function convertStrengthToProbability(strength: number): number {
  return 1 / (1 + Math.exp(-convertStrengthToLogOdds(strength)));
}

/** Returns the `maxCount` strongest of `peaks` in their original order, in linear time. */
export function selectStrongestPeaks<Member extends Peak>(
  peaks: Member[],
  maxCount: number,
): Member[] {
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
