import { sql } from 'kysely';
import type { Database } from '../../db/database.ts';
import { FINGERPRINT_VERSION } from '../../fingerprint.ts';
import { addRecording, removeRecordings } from '../../recognition/index.ts';
import { toAlbumColumns } from '../repository.ts';
import type { TrackAudio } from './fingerprint-worker.ts';
import type { PlannedAlbum } from './plan-albums.ts';
import type { PlannedTrack } from './plan-track.ts';
import type { StoredTrack } from './stored-tracks.ts';
import { formatPositionLabel } from './track-position.ts';

export interface TrackUpdate {
  track: PlannedTrack;
  /** The row to update; a track without one is inserted. */
  stored: StoredTrack | undefined;
  audio: TrackAudio | StoredTrack;
}

export interface SavedAlbum {
  id: string;
  artworkId: string | null;
  discogsReleaseId: number | null;
}

/** `renamedAlbumId` keeps an album's id, and so the users' history, when its import key changes. */
async function saveAlbum(
  trx: Database,
  album: PlannedAlbum,
  renamedAlbumId?: string,
): Promise<SavedAlbum> {
  if (renamedAlbumId) {
    await trx
      .updateTable('catalog_albums')
      .set({ import_key: album.importKey })
      .where('id', '=', renamedAlbumId)
      .execute();
  }

  const values = { ...toAlbumColumns(album), import_key: album.importKey };
  return trx
    .insertInto('catalog_albums')
    .values(values)
    .onConflict((conflict) => conflict.column('import_key').doUpdateSet(values))
    .returning(['id', 'artwork_id as artworkId', 'discogs_release_id as discogsReleaseId'])
    .executeTakeFirstOrThrow();
}

/** Identical audio on several albums shares one recording. */
async function ensureRecording(trx: Database, audio: TrackUpdate['audio']): Promise<number> {
  if ('recordingId' in audio) return audio.recordingId;
  const identical = await trx
    .selectFrom('catalog_files')
    .innerJoin('catalog_tracks', 'id', 'track_id')
    .select('recording_id')
    .where('audio_hash', '=', audio.audioHash)
    .executeTakeFirst();
  return (
    identical?.recording_id ?? addRecording(trx, { reference: audio.reference, ownerId: null })
  );
}

async function saveTrack(
  trx: Database,
  albumId: string,
  albumArtist: string,
  { track, stored, audio }: TrackUpdate,
): Promise<void> {
  const values = {
    album_id: albumId,
    position_label: formatPositionLabel(track.position),
    disc_number: track.position.disc,
    title: track.title,
    artist: track.artist ?? albumArtist,
    duration_ms: audio.durationMs,
    isrc: track.file.tags.isrc,
    recording_id: await ensureRecording(trx, audio),
  };
  const query = stored
    ? trx.updateTable('catalog_tracks').set(values).where('id', '=', stored.id).returning('id')
    : trx
        .insertInto('catalog_tracks')
        .values({ ...values, position: 0 })
        .returning('id');
  const { id } = await query.executeTakeFirstOrThrow();

  const file = {
    track_id: id,
    path: track.file.path,
    content_hash: track.file.contentHash,
    audio_hash: audio.audioHash,
    fingerprint_version: FINGERPRINT_VERSION,
    track_key: track.key,
  };
  await trx
    .insertInto('catalog_files')
    .values(file)
    .onConflict((conflict) => conflict.column('track_id').doUpdateSet(file))
    .execute();
}

async function renumberTracks(trx: Database, albumIds: string[]): Promise<void> {
  await sql`
    update catalog_tracks set position = ordered.position
    from (
      select id, row_number() over (partition by album_id order by track_key, id) as position
      from catalog_tracks join catalog_files on track_id = id
      where album_id = any(${albumIds})
    ) as ordered
    where catalog_tracks.id = ordered.id and catalog_tracks.position <> ordered.position
  `.execute(trx);
}

/** Deletes the albums and recordings that `previousTracks` were the last to refer to. */
async function deleteOrphans(trx: Database, previousTracks: StoredTrack[]): Promise<void> {
  if (previousTracks.length === 0) return;
  const albumIds = previousTracks.map(({ albumId }) => albumId);
  const recordingIds = previousTracks.map(({ recordingId }) => recordingId);

  const usedAlbumIds = trx
    .selectFrom('catalog_tracks')
    .select('album_id')
    .where('album_id', 'in', albumIds);
  await trx
    .deleteFrom('catalog_albums')
    .where('id', 'in', albumIds)
    .where('id', 'not in', usedAlbumIds)
    .execute();

  const usedRecordings = await trx
    .selectFrom('catalog_tracks')
    .select('recording_id')
    .where('recording_id', 'in', recordingIds)
    .execute();
  const unusedIds = recordingIds.filter(
    (id) => !usedRecordings.some((row) => row.recording_id === id),
  );
  if (unusedIds.length > 0) await removeRecordings(trx, unusedIds);
}

/** Saves an album and some of its tracks in one transaction, so an interrupted run leaves no partial row. */
export function saveTracks(
  db: Database,
  album: PlannedAlbum,
  updates: TrackUpdate[],
  renamedAlbumId?: string,
): Promise<SavedAlbum> {
  return db.transaction().execute(async (trx) => {
    const savedAlbum = await saveAlbum(trx, album, renamedAlbumId);
    for (const update of updates) await saveTrack(trx, savedAlbum.id, album.artist, update);

    const previousTracks = updates.flatMap(({ stored }) => stored ?? []);
    await renumberTracks(trx, [savedAlbum.id, ...previousTracks.map(({ albumId }) => albumId)]);
    await deleteOrphans(trx, previousTracks);
    return savedAlbum;
  });
}

export async function setAlbumArtwork(db: Database, id: string, artworkId: string): Promise<void> {
  await db
    .updateTable('catalog_albums')
    .set({ artwork_id: artworkId })
    .where('id', '=', id)
    .execute();
}

export async function setAlbumRelease(
  db: Database,
  id: string,
  release: { releaseId: number; masterId: number | null },
): Promise<void> {
  await db
    .updateTable('catalog_albums')
    .set({ discogs_release_id: release.releaseId, discogs_master_id: release.masterId })
    .where('id', '=', id)
    .execute();
}
