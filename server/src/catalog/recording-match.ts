import type { Database } from '../db/database.ts';
import { getAlbumId, type CatalogAlbum } from './catalog-album.ts';
import { rankAlbums } from './ranking.ts';
import { findAlbumsByRecordings } from './repository.ts';

export interface OtherAlbum {
  albumId: string;
  sourceId: number | null;
  title: string;
  artist: string;
  year: number | null;
}

export interface RecordingMatch {
  recordingId: number;
  albumId: string;
  sourceId: number | null;
  trackPosition: number;
  trackTitle: string;
  artist: string;
  albumTitle: string;
  trackDurationMs: number;
  isEnrolled: boolean;
  otherAlbums: OtherAlbum[];
}

interface RecordingMatchQuery {
  /** The recordings that match the sample about equally well, the best first. */
  recordingIds: number[];
  ownerId: string | null;
  currentAlbumId?: string | null;
}

/** One entry for each album id other than that of `chosenAlbum`. */
function listOtherAlbums(chosenAlbum: CatalogAlbum, albums: CatalogAlbum[]): OtherAlbum[] {
  const otherAlbums = new Map<string, OtherAlbum>();
  for (const album of albums) {
    const albumId = getAlbumId(album);
    if (albumId === getAlbumId(chosenAlbum) || otherAlbums.has(albumId)) continue;
    const { title, artist, year } = album;
    otherAlbums.set(albumId, { albumId, sourceId: album.discogsReleaseId, title, artist, year });
  }
  return [...otherAlbums.values()];
}

/** Chooses the album and track for a recognised sample. Null when no visible album holds it. */
export async function findRecordingMatch(
  db: Database,
  { recordingIds, ownerId, currentAlbumId }: RecordingMatchQuery,
): Promise<RecordingMatch | null> {
  const albums = await findAlbumsByRecordings(db, recordingIds, ownerId);
  const [album, ...lowerRankedAlbums] = rankAlbums(albums, currentAlbumId);
  if (!album) return null;

  const [track] = recordingIds.flatMap((recordingId) =>
    album.tracks
      .filter((candidate) => candidate.recordingId === recordingId)
      .map((candidate) => ({ ...candidate, recordingId })),
  );
  return {
    recordingId: track.recordingId,
    albumId: getAlbumId(album),
    sourceId: album.discogsReleaseId,
    trackPosition: track.position,
    trackTitle: track.title,
    artist: track.artist,
    albumTitle: album.title,
    trackDurationMs: track.durationMs,
    isEnrolled: album.ownerId !== null,
    otherAlbums: listOtherAlbums(album, lowerRankedAlbums),
  };
}
