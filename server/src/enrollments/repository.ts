import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import {
  insertCatalogAlbum,
  insertCatalogTracks,
  type NewCatalogAlbum,
  type NewCatalogTrack,
} from '../catalog/index.ts';
import type { Database } from '../db/database.ts';
import { FRAME_DURATION_MS } from '../fingerprint.ts';
import { removeRecordings } from '../recognition/index.ts';

export interface StoredTrack {
  position: number;
  durationMs: number;
  /** Null until the track is learned. */
  recordingId: number | null;
}

export interface StoredEnrollment {
  id: string;
  pressingId: string;
  tracks: StoredTrack[];
}

export interface NewEnrollment {
  album: Omit<NewCatalogAlbum, 'ownerId'>;
  /** Null for a typed-in album, which is its own pressing. */
  pressingId: string | null;
  tracks: (Omit<NewCatalogTrack, 'recordingId'> & { sideLabel: string })[];
}

/** The most recently changed first. */
export function findEnrollments(
  db: Database,
  ownerId: string,
  filter: { id: string } | { pressingId: string },
): Promise<StoredEnrollment[]> {
  return db
    .selectFrom('enrollments')
    .innerJoin('catalog_albums as album', 'album.id', 'enrollments.album_id')
    .select((eb) => [
      'album.id',
      'pressing_id as pressingId',
      jsonArrayFrom(
        eb
          .selectFrom('catalog_tracks')
          .select(['position', 'duration_ms as durationMs', 'recording_id as recordingId'])
          .whereRef('catalog_tracks.album_id', '=', 'album.id')
          .orderBy('position'),
      ).as('tracks'),
    ])
    .where('owner_id', '=', ownerId)
    .where((eb) =>
      'id' in filter ? eb('album.id', '=', filter.id) : eb('pressing_id', '=', filter.pressingId),
    )
    .orderBy('updated_at', 'desc')
    .orderBy('album.id')
    .execute();
}

export async function listRepeatedPressingIds(db: Database, ownerId: string): Promise<string[]> {
  const rows = await db
    .selectFrom('enrollments')
    .innerJoin('catalog_albums', 'id', 'album_id')
    .select('pressing_id')
    .where('owner_id', '=', ownerId)
    .groupBy('pressing_id')
    .having((eb) => eb.fn.countAll(), '>', 1)
    .execute();
  return rows.map((row) => row.pressing_id);
}

/** Stores an album none of whose tracks is learned yet. */
export async function insertEnrollment(
  trx: Database,
  ownerId: string,
  { album, pressingId, tracks }: NewEnrollment,
  now: Date,
): Promise<StoredEnrollment> {
  const id = await insertCatalogAlbum(trx, { ...album, ownerId });
  await insertCatalogTracks(
    trx,
    id,
    tracks.map((track) => ({ ...track, recordingId: null })),
  );
  await trx
    .insertInto('enrollments')
    .values({
      album_id: id,
      pressing_id: pressingId ?? `local-${id}`,
      side_labels: tracks.map(({ sideLabel }) => sideLabel),
      updated_at: now,
    })
    .execute();
  const [enrollment] = await findEnrollments(trx, ownerId, { id });
  return enrollment;
}

export async function updateTrack(
  trx: Database,
  enrollmentId: string,
  { position, durationMs, recordingId }: StoredTrack,
): Promise<void> {
  await trx
    .updateTable('catalog_tracks')
    .set({ duration_ms: durationMs, recording_id: recordingId })
    .where('album_id', '=', enrollmentId)
    .where('position', '=', position)
    .execute();
}

export async function setUpdatedAt(trx: Database, enrollmentId: string, now: Date): Promise<void> {
  await trx
    .updateTable('enrollments')
    .set({ updated_at: now })
    .where('album_id', '=', enrollmentId)
    .execute();
}

export function getRecordingIds(tracks: StoredTrack[]): number[] {
  return tracks.flatMap(({ recordingId }) => recordingId ?? []);
}

/** Deletes the album, and the recordings of `tracks`. */
export async function removeEnrollment(
  trx: Database,
  { id, tracks }: Pick<StoredEnrollment, 'id' | 'tracks'>,
): Promise<void> {
  await trx.deleteFrom('catalog_albums').where('id', '=', id).execute();
  await removeRecordings(trx, getRecordingIds(tracks));
}

export async function countEnrollments(db: Database, ownerId: string): Promise<number> {
  const { count } = await db
    .selectFrom('catalog_albums')
    .select((eb) => eb.fn.countAll().as('count'))
    .where('owner_id', '=', ownerId)
    .executeTakeFirstOrThrow();
  return Number(count);
}

/** The playing time of one owner's recordings or, without `ownerId`, of all private ones. */
export async function sumLearnedMs(db: Database, ownerId?: string): Promise<number> {
  const { frameCount } = await db
    .selectFrom('recordings')
    .select(sql<string>`coalesce(sum(frame_count), 0)`.as('frameCount'))
    .where((eb) => (ownerId ? eb('owner_id', '=', ownerId) : eb('owner_id', 'is not', null)))
    .executeTakeFirstOrThrow();
  return Number(frameCount) * FRAME_DURATION_MS;
}
