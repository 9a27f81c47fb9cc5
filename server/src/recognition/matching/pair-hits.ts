import { PITCH_LIMIT, selectStrongestPeaks, type Peak } from '../../fingerprint.ts';
import type { PreparedQuery } from './prepared-query.ts';
import { MAX_PITCH_SHIFT } from './speed.ts';
import {
  groupIntoBlocks,
  isInTargetZone,
  listNearbyPeaks,
  MAX_DELAY_FRAMES,
  MAX_INTERVAL_CENTS,
} from './triplets.ts';
import { addHit, createHits, type Hits, type Vote } from './voting.ts';

/*
 * Pairs of peaks survive noise more often than triplets and need no stored index,
 * but too many of them match by chance for anything longer than a few tracks.
 */
const QUERY_PEAK_COUNT = 160;
const QUERY_PEAKS_PER_BLOCK = 20;
const REFERENCE_PEAKS_PER_BLOCK = 8;
const MAX_VOTES_PER_KEY = 4;

const PITCH_BIN_CENTS = 200;
const INTERVAL_BIN_CENTS = 20;
const INTERVAL_ERROR_CENTS = 5;
const DELAY_BIN_FRAMES = 2;
const DELAY_ERROR_FRAMES = 0.8;
const PITCH_BIN_COUNT = PITCH_LIMIT / PITCH_BIN_CENTS;
const INTERVAL_BIN_COUNT = MAX_INTERVAL_CENTS / INTERVAL_BIN_CENTS + 1;
const DELAY_BIN_COUNT = (2 * MAX_DELAY_FRAMES) / DELAY_BIN_FRAMES + 1;
const KEY_COUNT = PITCH_BIN_COUNT * INTERVAL_BIN_COUNT * DELAY_BIN_COUNT;

/** The range of pitch shifts to search, in cents. */
export interface PitchShiftRange {
  minimum: number;
  maximum: number;
}

export const FULL_PITCH_SHIFT_RANGE: PitchShiftRange = {
  minimum: -MAX_PITCH_SHIFT,
  maximum: MAX_PITCH_SHIFT,
};

/** The pairs of a query as votes, with their indexes under every key that they may have in a reference. */
export interface PairTable {
  range: PitchShiftRange;
  votes: Vote[];
  voteIndexesByKey: (number[] | undefined)[];
}

function computeKey(pitch: number, interval: number, delay: number): number {
  const pitchBin = Math.max(0, Math.min(PITCH_BIN_COUNT - 1, Math.floor(pitch / PITCH_BIN_CENTS)));
  const delayBin = Math.round((delay + MAX_DELAY_FRAMES) / DELAY_BIN_FRAMES);
  return (
    (pitchBin * INTERVAL_BIN_COUNT + Math.round(interval / INTERVAL_BIN_CENTS)) * DELAY_BIN_COUNT +
    delayBin
  );
}

function forEachPair<Member extends Peak>(
  peaks: Member[],
  peaksPerBlock: number,
  visit: (anchor: Member, target: Member) => void,
): void {
  const blocks = groupIntoBlocks(peaks, peaksPerBlock);
  blocks.forEach((anchors, blockIndex) => {
    const nearbyPeaks = listNearbyPeaks(blocks, blockIndex);
    for (const anchor of anchors) {
      for (const target of nearbyPeaks) if (isInTargetZone(anchor, target)) visit(anchor, target);
    }
  });
}

export function createPairTable(query: PreparedQuery, range: PitchShiftRange): PairTable {
  const votes: Vote[] = [];
  const voteIndexesByKey = new Array<number[] | undefined>(KEY_COUNT);
  forEachPair(
    selectStrongestPeaks(query.peaks, QUERY_PEAK_COUNT),
    QUERY_PEAKS_PER_BLOCK,
    (anchor, target) => {
      const voteIndex = votes.push({ peaks: [anchor, target], weight: 1 }) - 1;
      const interval = target.pitch - anchor.pitch;
      const delay = target.time - anchor.time;
      for (const pitch of [anchor.pitch - range.maximum, anchor.pitch - range.minimum]) {
        for (const intervalError of [-INTERVAL_ERROR_CENTS, INTERVAL_ERROR_CENTS]) {
          for (const delayError of [-DELAY_ERROR_FRAMES, DELAY_ERROR_FRAMES]) {
            const key = computeKey(pitch, interval + intervalError, delay + delayError);
            const voteIndexes = voteIndexesByKey[key];
            if (!voteIndexes) voteIndexesByKey[key] = [voteIndex];
            else if (voteIndexes.at(-1) !== voteIndex && voteIndexes.length < MAX_VOTES_PER_KEY)
              voteIndexes.push(voteIndex);
          }
        }
      }
    },
  );
  return { range, votes, voteIndexesByKey };
}

/** Finds the query's pairs among the peaks of a reference. */
export function collectPairHits(
  { range, votes, voteIndexesByKey }: PairTable,
  referencePeaks: Peak[],
): Hits {
  const hits = { ...createHits(referencePeaks.length), votes };
  forEachPair(referencePeaks, REFERENCE_PEAKS_PER_BLOCK, (anchor, target) => {
    const voteIndexes =
      voteIndexesByKey[
        computeKey(anchor.pitch, target.pitch - anchor.pitch, target.time - anchor.time)
      ];
    if (!voteIndexes) return;
    for (const voteIndex of voteIndexes) {
      const pitchShift = votes[voteIndex].peaks[0].pitch - anchor.pitch;
      if (pitchShift >= range.minimum && pitchShift <= range.maximum)
        addHit(hits, voteIndex, Math.floor(anchor.time), pitchShift);
    }
  });
  return hits;
}
