import { findCatalogAlbums, findRecordingMatch } from '../catalog/index.ts';
import type { Database } from '../db/database.ts';
import { FRAME_DURATION_MS, type Fingerprint } from '../fingerprint.ts';
import { findOwnerId } from '../sync/owners.ts';
import { searchAlbumOpenings } from './album-search.ts';
import { searchIndex } from './index-search.ts';
import { prepareQuery } from './matching/prepared-query.ts';
import type { VerifiedMatch } from './matching/verification.ts';
import type { RecognitionMatch } from './schemas.ts';

export interface RecognitionInput {
  query: Fingerprint;
  installHash: string;
  currentAlbumId?: string;
  speedRatio?: number;
}

async function findMatches(
  db: Database,
  input: RecognitionInput,
  ownerId: string | null,
): Promise<VerifiedMatch[]> {
  const query = prepareQuery(input.query);
  const albums = input.currentAlbumId
    ? await findCatalogAlbums(db, input.currentAlbumId, ownerId)
    : [];
  const recordings = albums.flatMap((album) =>
    album.tracks.flatMap(({ recordingId }) =>
      recordingId === null ? [] : { recordingId, isEnrolled: album.ownerId !== null },
    ),
  );
  const albumMatches = await searchAlbumOpenings(db, query, recordings, input.speedRatio);
  return albumMatches.length > 0 ? albumMatches : searchIndex(db, query, ownerId);
}

/** Returns the track, among the public ones and the install's own, that the query was taken from. */
export async function recognizeQuery(
  db: Database,
  input: RecognitionInput,
): Promise<RecognitionMatch | null> {
  const ownerId = await findOwnerId(db, input.installHash);
  const matches = await findMatches(db, input, ownerId);
  const recordingIds = matches.map(({ recordingId }) => recordingId);
  const catalogMatch = await findRecordingMatch(db, {
    recordingIds,
    ownerId,
    currentAlbumId: input.currentAlbumId,
  });
  if (!catalogMatch) return null;

  const { recordingId, ...track } = catalogMatch;
  const { endFrame, speedRatio, logOdds } = matches[recordingIds.indexOf(recordingId)];
  return {
    ...track,
    matchOffsetMs: Math.max(0, Math.round(endFrame * FRAME_DURATION_MS)),
    speedRatio,
    confidence: 1 / (1 + Math.exp(-logOdds)),
  };
}
