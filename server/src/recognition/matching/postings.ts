/** A posting's value is the anchor's frame on a timeline (27 bits) and its pitch inside the key's pitch bin (5 bits). */
export const FINE_PITCH_STEP_COUNT = 32;
/** About 1,190 hours. */
export const MAX_TIMELINE_FRAME_COUNT = 2 ** 27;

/** Parallel arrays, because a query reads up to a million postings. */
export interface Postings {
  keys: Uint32Array;
  values: Uint32Array;
}

export function createPostingValue(position: number, finePitch: number): number {
  return position * FINE_PITCH_STEP_COUNT + finePitch;
}

export function getPosition(value: number): number {
  return value >>> 5;
}

export function getFinePitch(value: number): number {
  return value & (FINE_PITCH_STEP_COUNT - 1);
}
