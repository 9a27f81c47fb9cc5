import type { Database } from '../db/database.ts';
import { MAX_QUERY_FRAME_COUNT } from '../fingerprint.ts';
import {
  createPairCollector,
  FULL_PITCH_SHIFT_RANGE,
  type PitchShiftRange,
} from './matching/pair-hits.ts';
import type { PreparedQuery } from './matching/prepared-query.ts';
import { convertSpeedRatioToPitchShift } from './matching/speed.ts';
import { selectBestMatches, verifyPlacement, type VerifiedMatch } from './matching/verification.ts';
import { findCandidates } from './matching/voting.ts';
import { CHUNK_FRAME_COUNT, decodeChunks, readChunks } from './storage/chunks.ts';

/** About 100 minutes. The rest of a box set is left to the index. */
const MAX_CHUNK_COUNT = 750;
const CANDIDATE_COUNT = 10;
/** How far a turntable's speed may drift between two tracks: about 0.9%. */
const SPEED_DRIFT_CENTS = 15;

function getPitchShiftRange(speedRatio: number | undefined): PitchShiftRange {
  if (speedRatio === undefined) return FULL_PITCH_SHIFT_RANGE;
  const pitchShift = convertSpeedRatioToPitchShift(speedRatio);
  return { minimum: pitchShift - SPEED_DRIFT_CENTS, maximum: pitchShift + SPEED_DRIFT_CENTS };
}

/** Compares `query` with the stored peaks of a few recordings. The cost does not depend on the size of the index. */
export async function searchRecordings(
  db: Database,
  query: PreparedQuery,
  recordingIds: number[],
  speedRatio?: number,
): Promise<VerifiedMatch[]> {
  if (recordingIds.length === 0) return [];
  const chunksByRecording = await readChunks(db, recordingIds, MAX_CHUNK_COUNT);
  const collector = createPairCollector(query, getPitchShiftRange(speedRatio));
  let timelineLength = 0;
  const recordings = [...chunksByRecording].map(([recordingId, chunks]) => {
    const startPosition = timelineLength;
    timelineLength += chunks.length * CHUNK_FRAME_COUNT + MAX_QUERY_FRAME_COUNT;
    collector.addReference(decodeChunks(chunks), startPosition);
    return { recordingId, chunks, startPosition };
  });

  const matches = findCandidates(query, collector.hits, CANDIDATE_COUNT).flatMap((candidate) => {
    const recording = recordings.findLast(
      ({ startPosition }) => startPosition <= candidate.hitPosition,
    );
    if (!recording) return [];
    const centerPosition = candidate.centerPosition - recording.startPosition;
    const nearbyChunks = recording.chunks.filter(
      (chunk) =>
        Math.abs(chunk.start_frame + CHUNK_FRAME_COUNT / 2 - centerPosition) <
        query.frameCount + CHUNK_FRAME_COUNT / 2,
    );
    return (
      verifyPlacement(query, recording.recordingId, decodeChunks(nearbyChunks), {
        centerPosition,
        pitchShift: candidate.pitchShift,
      }) ?? []
    );
  });
  return selectBestMatches(matches);
}
