/** Formats as `m:ss`, or `h:mm:ss` from one hour. */
export function formatDuration(durationMs: number): string {
  const totalSeconds = Math.floor(durationMs / 1000);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return hours > 0
    ? `${hours}:${String(minutes).padStart(2, '0')}:${seconds}`
    : `${minutes}:${seconds}`;
}

export function formatApproximateDuration(durationMs: number, isEstimated: boolean): string {
  return `${isEstimated ? '~' : ''}${formatDuration(durationMs)}`;
}

export function formatCount(count: number, singularNoun: string): string {
  return `${count.toLocaleString('en')} ${singularNoun}${count === 1 ? '' : 's'}`;
}

/** Joins the values that are present with a middle dot. */
export function joinDetails(details: (string | number | null | undefined | false)[]): string {
  return details.filter(Boolean).join(' · ');
}
