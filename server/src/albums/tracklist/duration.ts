const MAX_DURATION_MS = 24 * 60 * 60 * 1000;

/** Parses "m:ss" or "h:mm:ss". Returns null for empty, zero or malformed text. */
export function parseDuration(text: string): number | null {
  const match = /^(?:(\d{1,2}):)?(\d{0,4})[:.'](\d{2})"?$/.exec(text.trim());
  if (!match) return null;
  const [, hours = '0', minutes, seconds] = match;
  const durationMs = ((Number(hours) * 60 + Number(minutes)) * 60 + Number(seconds)) * 1000;
  return durationMs > 0 && durationMs <= MAX_DURATION_MS ? durationMs : null;
}

export function sumDurations(items: { durationMs: number | null }[]): number {
  return items.reduce((sum, item) => sum + (item.durationMs ?? 0), 0);
}
