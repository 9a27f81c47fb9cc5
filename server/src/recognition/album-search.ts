import type { Database } from '../db/database.ts';
import {
  collectPairHits,
  createPairTable,
  type PairTable,
  FULL_PITCH_SHIFT_RANGE,
  type PitchShiftRange,
} from './matching/pair-hits.ts';
import type { PreparedQuery } from './matching/prepared-query.ts';
import { convertSpeedRatioToPitchShift } from './matching/speed.ts';
import { selectBestMatches, verifyPlacement, type VerifiedMatch } from './matching/verification.ts';
import { findCandidates, selectBestCandidates } from './matching/voting.ts';
import { decodeChunks, readChunks } from './storage/chunks.ts';

/** About 25 s. The app samples a follow-up track right after it starts. */
const OPENING_FRAME_COUNT = 768;
/** About 15 minutes. */
const MAX_TRACK_FRAME_COUNT = 28_000;
/** The rest of a box set is left to the index. */
const MAX_RECORDING_COUNT = 60;
const CANDIDATE_COUNT = 5;
/** How far a turntable's speed may drift between two tracks: about 0.9%. */
const SPEED_DRIFT_CENTS = 15;

function getPitchShiftRange(speedRatio: number | undefined): PitchShiftRange {
  if (speedRatio === undefined) return FULL_PITCH_SHIFT_RANGE;
  const pitchShift = convertSpeedRatioToPitchShift(speedRatio);
  return { minimum: pitchShift - SPEED_DRIFT_CENTS, maximum: pitchShift + SPEED_DRIFT_CENTS };
}

/** Compares the query with the first `endFrame` frames of each recording. */
async function searchRecordings(
  db: Database,
  query: PreparedQuery,
  pairTable: PairTable,
  recordingIds: number[],
  endFrame: number,
): Promise<VerifiedMatch[]> {
  const chunksByRecording = await readChunks(db, recordingIds, endFrame);
  const candidates = [...chunksByRecording].flatMap(([recordingId, chunks]) => {
    const peaks = decodeChunks(chunks);
    return findCandidates(query, collectPairHits(pairTable, peaks), CANDIDATE_COUNT).map(
      (candidate) => ({ ...candidate, recordingId, peaks }),
    );
  });
  return selectBestMatches(
    selectBestCandidates(candidates, CANDIDATE_COUNT).flatMap(
      ({ recordingId, peaks, ...placement }) =>
        verifyPlacement(query, recordingId, peaks, placement) ?? [],
    ),
  );
}

/** Looks for `query` at the start of an album's tracks. It reads no postings, so the size of the index does not matter. */
export async function searchAlbumOpenings(
  db: Database,
  query: PreparedQuery,
  recordingIds: number[],
  speedRatio?: number,
): Promise<VerifiedMatch[]> {
  if (recordingIds.length === 0) return [];
  const pairTable = createPairTable(query, getPitchShiftRange(speedRatio));
  const openingMatches = await searchRecordings(
    db,
    query,
    pairTable,
    recordingIds.slice(0, MAX_RECORDING_COUNT),
    OPENING_FRAME_COUNT,
  );
  if (openingMatches.length === 0) return [];

  // The sample may come from a later passage that repeats the opening.
  const trackMatches = await searchRecordings(
    db,
    query,
    pairTable,
    [openingMatches[0].recordingId],
    MAX_TRACK_FRAME_COUNT,
  );
  return selectBestMatches([...openingMatches, ...trackMatches]);
}
