const LP_RPM = 100 / 3;
/** Smaller errors are within the measurement's own accuracy. */
const MIN_SHOWN_ERROR_PERCENT = 0.2;

/** For example "33⅓ rpm, 1.2% fast". A pressing with no stated speed is taken to be an LP. */
export function describeSpeed(speedRatio: number, rpm: number | null): string {
  const rpmText = Math.abs((rpm ?? LP_RPM) - LP_RPM) < 1 ? '33⅓' : String(rpm);
  const errorPercent = Math.abs(speedRatio - 1) * 100;
  if (errorPercent < MIN_SHOWN_ERROR_PERCENT) return `${rpmText} rpm, on speed`;
  return `${rpmText} rpm, ${errorPercent.toFixed(1)}% ${speedRatio > 1 ? 'fast' : 'slow'}`;
}
