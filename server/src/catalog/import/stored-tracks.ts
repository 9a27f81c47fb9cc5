import type { NotNull } from 'kysely';
import type { Database } from '../../db/database.ts';
import type { PlannedAlbum } from './plan-albums.ts';
import type { PlannedTrack } from './plan-track.ts';

/** A track from an earlier import, with the file that it came from. */
export interface StoredTrack {
  id: number;
  albumId: string;
  importKey: string | null;
  recordingId: number;
  durationMs: number;
  path: string;
  contentHash: string;
  audioHash: string;
  fingerprintVersion: number;
  key: string;
}

/** Loads the stored tracks that `album`'s files may correspond to. */
export function loadStoredTracks(db: Database, album: PlannedAlbum): Promise<StoredTrack[]> {
  const contentHashes = album.tracks.map(({ file }) => file.contentHash);
  const paths = album.tracks.map(({ file }) => file.path);
  const albumIds = db
    .selectFrom('catalog_files')
    .innerJoin('catalog_tracks', 'catalog_tracks.id', 'track_id')
    .select('album_id')
    .where((eb) =>
      eb.or([
        eb('content_hash', '=', eb.fn.any(eb.val(contentHashes))),
        eb('path', '=', eb.fn.any(eb.val(paths))),
      ]),
    )
    .union(
      db
        .selectFrom('catalog_albums')
        .select('id as album_id')
        .where('import_key', '=', album.importKey),
    );

  return db
    .selectFrom('catalog_files as file')
    .innerJoin('catalog_tracks as track', 'track.id', 'file.track_id')
    .innerJoin('catalog_albums as album', 'album.id', 'track.album_id')
    .select([
      'track.id',
      'album.id as albumId',
      'album.import_key as importKey',
      'track.recording_id as recordingId',
      'track.duration_ms as durationMs',
      'file.path',
      'file.content_hash as contentHash',
      'file.audio_hash as audioHash',
      'file.fingerprint_version as fingerprintVersion',
      'file.track_key as key',
    ])
    .where('album.id', 'in', albumIds)
    .$narrowType<{ recordingId: NotNull }>()
    .execute();
}

/**
 * Finds the stored track that a new or changed file replaces: the same audio with edited tags, or
 * another rip of the same track. `candidates` must leave out tracks whose files are unchanged.
 */
export function findReplacedTrack(
  candidates: StoredTrack[],
  album: PlannedAlbum,
  track: PlannedTrack,
  audioHash: string,
): StoredTrack | undefined {
  const albumTracks = candidates.filter(({ importKey }) => importKey === album.importKey);
  return (
    candidates.find(
      (stored) => stored.path === track.file.path && stored.audioHash === audioHash,
    ) ??
    albumTracks.find((stored) => stored.key === track.key) ??
    albumTracks.find((stored) => stored.audioHash === audioHash)
  );
}
