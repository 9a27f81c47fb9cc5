import type { Database } from '../db/database.ts';
import type { Peak } from '../fingerprint.ts';
import { alignQuery } from './matching/alignment.ts';
import {
  collectPairHits,
  createPairTable,
  type PairTable,
  FULL_PITCH_SHIFT_RANGE,
  type PitchShiftRange,
} from './matching/pair-hits.ts';
import type { PreparedQuery } from './matching/prepared-query.ts';
import { convertSpeedRatioToPitchShift } from './matching/speed.ts';
import {
  selectBestMatches,
  verifyAlignments,
  type VerifiedMatch,
} from './matching/verification.ts';
import { findCandidates, selectBestCandidates, type Candidate } from './matching/voting.ts';
import { decodeChunks, readChunks } from './storage/chunks.ts';

/** About 25 s. The app samples a follow-up track right after it starts. */
const OPENING_FRAME_COUNT = 768;
/** About 15 minutes. */
const MAX_TRACK_FRAME_COUNT = 28_000;
/** The rest of a box set is left to the index. */
const MAX_RECORDING_COUNT = 60;
const CANDIDATE_COUNT = 8;
/** A candidate below this share of the best score is not worth verifying. */
const MIN_SCORE_RATIO = 0.7;
/** How far a turntable's speed may drift between two tracks: about 0.9%. */
const SPEED_DRIFT_CENTS = 15;

interface AlbumRecording {
  recordingId: number;
  isEnrolled: boolean;
}

interface AlbumCandidate extends Candidate, AlbumRecording {
  peaks: Peak[];
}

function getPitchShiftRange(speedRatio: number | undefined): PitchShiftRange {
  if (speedRatio === undefined) return FULL_PITCH_SHIFT_RANGE;
  const pitchShift = convertSpeedRatioToPitchShift(speedRatio);
  return { minimum: pitchShift - SPEED_DRIFT_CENTS, maximum: pitchShift + SPEED_DRIFT_CENTS };
}

/** Looks for the query's pairs in the first `endFrame` frames of each recording, and returns the best first. */
async function findAlbumCandidates(
  db: Database,
  query: PreparedQuery,
  pairTable: PairTable,
  recordings: AlbumRecording[],
  endFrame: number,
): Promise<AlbumCandidate[]> {
  const recordingIds = recordings.map(({ recordingId }) => recordingId);
  const chunksByRecording = await readChunks(db, recordingIds, endFrame);
  const candidates = recordings.flatMap(({ recordingId, isEnrolled }) => {
    const peaks = decodeChunks(chunksByRecording.get(recordingId) ?? []);
    return findCandidates(query, collectPairHits(pairTable, peaks), CANDIDATE_COUNT).map(
      (candidate) => ({ ...candidate, recordingId, isEnrolled, peaks }),
    );
  });
  const bestCandidates = selectBestCandidates(candidates, CANDIDATE_COUNT);
  return bestCandidates.filter(({ score }) => score >= MIN_SCORE_RATIO * bestCandidates[0].score);
}

function verifyCandidates(query: PreparedQuery, candidates: AlbumCandidate[]): VerifiedMatch[] {
  const alignments = candidates.map(({ recordingId, isEnrolled, peaks, ...placement }) => ({
    ...alignQuery(query, peaks, placement),
    recordingId,
    isEnrolled,
  }));
  return selectBestMatches(verifyAlignments(query, alignments));
}

/** Looks for `query` at the start of an album's tracks. It reads no postings, so the size of the index does not matter. */
export async function searchAlbumOpenings(
  db: Database,
  query: PreparedQuery,
  albumRecordings: AlbumRecording[],
  speedRatio?: number,
): Promise<VerifiedMatch[]> {
  const recordings = albumRecordings.slice(0, MAX_RECORDING_COUNT);
  if (recordings.length === 0) return [];
  const pairTable = createPairTable(query, getPitchShiftRange(speedRatio));
  const openingCandidates = await findAlbumCandidates(
    db,
    query,
    pairTable,
    recordings,
    OPENING_FRAME_COUNT,
  );
  const openingMatches = verifyCandidates(query, openingCandidates);
  if (openingMatches.length === 0) return [];

  // The sample may come from a later passage that repeats the opening. That passage then scores higher.
  const matchedRecordings = recordings.filter(
    ({ recordingId }) => recordingId === openingMatches[0].recordingId,
  );
  const trackCandidates = await findAlbumCandidates(
    db,
    query,
    pairTable,
    matchedRecordings,
    MAX_TRACK_FRAME_COUNT,
  );
  const laterCandidates = trackCandidates.filter(({ score }) => score > openingCandidates[0].score);
  return selectBestMatches([...openingMatches, ...verifyCandidates(query, laterCandidates)]);
}
