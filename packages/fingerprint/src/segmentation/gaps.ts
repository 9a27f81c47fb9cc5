import { LEVEL_DURATION_MS } from './levels.ts';

export interface Gap {
  /** When the sound after the gap starts. */
  endMs: number;
  /** Up to 5. Above `CLEAR_GAP_STRENGTH` it is very likely a gap between tracks. */
  strength: number;
}

export const CLEAR_GAP_STRENGTH = 2.5;

/** About 1.3 s: what a room's reverberation leaves of a short gap. */
const WINDOW_LENGTH = 5;
/** The percentile of a side's levels that stands for its music. */
const MUSIC_PERCENTILE = 70;
const MIN_DEPTH_DB = 8;
const FULL_DEPTH_DB = 15;
/** Levels this far below the music all count as silence, whatever the noise floor. */
const MAX_DEPTH_DB = 35;
/** A gap lasts while the level stays within this of its lowest window. */
const ONSET_RISE_DB = 1.7;
/** A dip this far above the side's noise floor has 1/e of the strength of one that reaches it. */
const FLOOR_SCALE_DB = 3;
const FULL_LENGTH_MS = 1700;
const MEDIAN_RADIUS = 2;
/** A gap with others this close on both sides is more likely one of a track's many rests. */
const NEIGHBOURHOOD_MS = 45_000;
const NEIGHBOUR_PENALTY = 0.45;

/** Removes clicks and the noise's own fluctuation, and keeps the onset after a gap sharp. */
function applyMedianFilter(levelsDb: number[]): number[] {
  return levelsDb.map((_, index) => {
    const window = levelsDb.slice(Math.max(0, index - MEDIAN_RADIUS), index + MEDIAN_RADIUS + 1);
    return window.sort((first, second) => first - second)[Math.floor(window.length / 2)];
  });
}

function weakenIfSurrounded(gap: Gap, gaps: Gap[]): Gap {
  const getStrongest = (startMs: number, endMs: number): number =>
    gaps
      .filter((other) => other.endMs > startMs && other.endMs < endMs)
      .reduce((strongest, { strength }) => Math.max(strongest, strength), 0);
  const before = getStrongest(gap.endMs - NEIGHBOURHOOD_MS, gap.endMs);
  const after = getStrongest(gap.endMs, gap.endMs + NEIGHBOURHOOD_MS);
  return { ...gap, strength: gap.strength - NEIGHBOUR_PENALTY * Math.min(before, after) };
}

function computeWindowMeans(levelsDb: number[]): number[] {
  return levelsDb.slice(WINDOW_LENGTH - 1).map((_, start) => {
    let sum = 0;
    for (let index = start; index < start + WINDOW_LENGTH; index++) sum += levelsDb[index];
    return sum / WINDOW_LENGTH;
  });
}

/** Returns the quiet stretches that have sound on both sides, in order of time. */
export function findGaps(recordedLevelsDb: number[]): Gap[] {
  const ascending = [...recordedLevelsDb].sort((first, second) => first - second);
  const musicDb = ascending[Math.floor((ascending.length * MUSIC_PERCENTILE) / 100)];
  const levelsDb = applyMedianFilter(recordedLevelsDb).map((levelDb) =>
    Math.max(levelDb, musicDb - MAX_DEPTH_DB),
  );
  const dips = computeWindowMeans(levelsDb)
    .map((levelDb, start) => ({ levelDb, start }))
    .filter(({ levelDb }) => levelDb <= musicDb - MIN_DEPTH_DB)
    .sort((first, second) => first.levelDb - second.levelDb);

  const isClaimed = new Array<boolean>(levelsDb.length).fill(false);
  const gaps: Gap[] = [];
  for (const dip of dips) {
    if (isClaimed.slice(dip.start, dip.start + WINDOW_LENGTH).includes(true)) continue;
    const maxLevelDb = dip.levelDb + ONSET_RISE_DB;
    let start = dip.start;
    let end = dip.start + WINDOW_LENGTH;
    while (start > 0 && levelsDb[start - 1] <= maxLevelDb) start--;
    while (end < levelsDb.length && levelsDb[end] <= maxLevelDb) end++;
    // A stretch that runs into a deeper one is the fade before or after that gap.
    const isFade = isClaimed.slice(Math.max(0, start - 1), end + 1).includes(true);
    isClaimed.fill(true, start, end);
    if (isFade || start === 0 || end === levelsDb.length) continue;

    const depth = Math.min(1, (musicDb - dip.levelDb) / FULL_DEPTH_DB);
    const closenessToFloor = Math.exp((dips[0].levelDb - dip.levelDb) / FLOOR_SCALE_DB);
    const length = Math.min(1, ((end - start) * LEVEL_DURATION_MS) / FULL_LENGTH_MS);
    gaps.push({
      endMs: end * LEVEL_DURATION_MS,
      strength: depth * length * (1 + 4 * closenessToFloor),
    });
  }
  return gaps
    .map((gap) => weakenIfSurrounded(gap, gaps))
    .sort((first, second) => first.endMs - second.endMs);
}
