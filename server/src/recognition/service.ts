import { findRecordingMatch } from '../catalog/index.ts';
import type { Database } from '../db/database.ts';
import { FRAME_DURATION_MS, type Fingerprint } from '../fingerprint.ts';
import { findOwnerId } from '../sync/owners.ts';
import type { RecognitionMatch } from './schemas.ts';
import { searchIndex } from './search.ts';

export interface RecognitionInput {
  query: Fingerprint;
  installHash: string;
  currentAlbumId?: string;
  speedRatio?: number;
}

export async function recognizeQuery(
  db: Database,
  { query, installHash, currentAlbumId }: RecognitionInput,
): Promise<RecognitionMatch | null> {
  const ownerId = await findOwnerId(db, installHash);
  const alignments = await searchIndex(db, query, ownerId);
  const recordingIds = alignments.map(({ recordingId }) => recordingId);
  const match = await findRecordingMatch(db, { recordingIds, ownerId, currentAlbumId });
  if (!match) return null;
  const { recordingId, ...track } = match;
  const { endFrame, speedRatio, confidence } = alignments[recordingIds.indexOf(recordingId)];
  return {
    ...track,
    matchOffsetMs: Math.round(endFrame * FRAME_DURATION_MS),
    speedRatio,
    confidence,
  };
}
