/** In cents. A turntable that runs 4% slow is 71 cents flat. */
export const MAX_PITCH_SHIFT = 75;

export function convertPitchShiftToSpeedRatio(pitchShift: number): number {
  return 2 ** (pitchShift / 1200);
}

export function convertSpeedRatioToPitchShift(speedRatio: number): number {
  return 1200 * Math.log2(speedRatio);
}
