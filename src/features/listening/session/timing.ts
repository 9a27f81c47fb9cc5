/** The music that opens the gate. It is the first part of the sample. */
export const GATE_WINDOW_MS = 3000;
/** The most that a sample reaches back, when the gate was slow to open after a silence. */
export const MAX_LEAD_IN_MS = 6000;
/** The gate averages the level over this time, so it reports a silence that much late. */
export const GATE_RELEASE_MS = 400;
export const SAMPLE_DURATION_MS = 10_000;
export const QUERY_TIMEOUT_MS = 8000;
export const MAX_ATTEMPT_COUNT = 2;
export const NOT_FOUND_RETRY_MS = 60_000;
export const ALBUM_RETRY_MS = 30_000;
export const IDLE_TIMEOUT_MS = 20_000;

/** From a track's expected end to the next query, so that the whole sample is in the new track. */
export const BOUNDARY_QUERY_DELAY_MS = GATE_WINDOW_MS + 1000;
/** The shortest silence that counts as a gap between tracks. */
export const TRACK_GAP_MS = 1000;
export const NEEDLE_MOVE_SILENCE_MS = 3000;
/** A silence that starts this close to a track's expected end is the gap after it. */
export const BOUNDARY_TOLERANCE_MS = 15_000;
/** The least time between two queries that gaps in the music brought forward. */
export const GAP_QUERY_INTERVAL_MS = 60_000;
/** Longer than a gap between tracks. It ends a side whose length is an estimate. */
export const RUN_OUT_SILENCE_MS = 8000;
/** The user may press "Flipped" this long after dropping the needle on the new side. */
export const LATE_FLIP_MS = 30_000;
/** How long a side that was chosen by hand waits for its music. */
export const PENDING_SIDE_TIMEOUT_MS = 15 * 60_000;
