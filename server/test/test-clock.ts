/** A clock that moves only when the test advances it. */
export function createTestClock(start = '2026-03-01T12:00:00Z') {
  let timeMs = Date.parse(start);
  return {
    now: () => new Date(timeMs),
    advance(durationMs: number) {
      timeMs += durationMs;
    },
  };
}
