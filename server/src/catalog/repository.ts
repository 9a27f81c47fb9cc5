import type { Insertable, SelectQueryBuilder } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { z } from 'zod';
import type { Database, Tables } from '../db/database.ts';
import type { CatalogAlbum, CatalogTrack } from './catalog-album.ts';
import { createSearchPatterns, createSearchText } from './search-text.ts';

const discogsIdSchema = z.coerce.number().pipe(z.int32().positive());

/** The public albums and those of `ownerId`; the owner's first, then the oldest rows. */
function selectVisibleAlbums(
  db: Database,
  ownerId: string | null,
): SelectQueryBuilder<Tables, 'catalog_albums', CatalogAlbum> {
  return db
    .selectFrom('catalog_albums')
    .select((eb) => [
      'id',
      'owner_id as ownerId',
      'title',
      'artist',
      'year',
      'is_compilation as isCompilation',
      'label',
      'catalog_no as catalogNo',
      'discogs_release_id as discogsReleaseId',
      'discogs_master_id as discogsMasterId',
      'artwork_id as artworkId',
      jsonArrayFrom(
        eb
          .selectFrom('catalog_tracks as track')
          .select([
            'track.position',
            'track.position_label as positionLabel',
            'track.disc_number as discNumber',
            'track.title',
            'track.artist',
            'track.duration_ms as durationMs',
            'track.isrc',
            'track.recording_id as recordingId',
          ])
          .whereRef('track.album_id', '=', 'catalog_albums.id')
          .orderBy('track.position'),
      ).as('tracks'),
    ])
    .where((eb) => eb('owner_id', 'is', null).or('owner_id', '=', ownerId))
    .orderBy('owner_id')
    .orderBy('created_at')
    .orderBy('id');
}

/**
 * Returns the albums that `albumId` (`master-<n>`, `release-<n>` or `local-<uuid>`) refers to.
 * A Discogs id can have several: two editions of one master, or an import and an enrollment.
 */
export async function findCatalogAlbums(
  db: Database,
  albumId: string,
  ownerId: string | null,
): Promise<CatalogAlbum[]> {
  const [, kind, value] = /^(master|release|local)-(.+)$/.exec(albumId) ?? [];
  const albums = selectVisibleAlbums(db, ownerId);
  if (kind === 'local') {
    return z.guid().safeParse(value).success ? albums.where('id', '=', value).execute() : [];
  }

  const { data: discogsId } = discogsIdSchema.safeParse(value);
  if (!discogsId) return [];
  const column = kind === 'master' ? 'discogs_master_id' : 'discogs_release_id';
  return albums.where(column, '=', discogsId).execute();
}

export async function findAlbumsByRecordings(
  db: Database,
  recordingIds: number[],
  ownerId: string | null,
): Promise<CatalogAlbum[]> {
  if (recordingIds.length === 0) return [];
  const albumIds = db
    .selectFrom('catalog_tracks')
    .select('album_id')
    .where('recording_id', 'in', recordingIds);
  return selectVisibleAlbums(db, ownerId).where('id', 'in', albumIds).execute();
}

/** Finds albums whose artist, title, catalogue number and barcode hold every word of `query`. */
export async function searchCatalogAlbums(
  db: Database,
  query: string,
  ownerId: string | null,
  limit = 20,
): Promise<CatalogAlbum[]> {
  const patterns = createSearchPatterns(query);
  if (patterns.length === 0) return [];
  return selectVisibleAlbums(db, ownerId)
    .where((eb) => eb.and(patterns.map((pattern) => eb('search_text', 'like', pattern))))
    .limit(limit)
    .execute();
}

type WithRequired<Type, Key extends keyof Type> = Partial<Type> & Pick<Type, Key>;

export type NewCatalogTrack = WithRequired<
  CatalogTrack,
  'position' | 'title' | 'artist' | 'durationMs' | 'recordingId'
>;
export type NewCatalogAlbum = WithRequired<
  Omit<CatalogAlbum, 'id' | 'tracks'>,
  'ownerId' | 'title' | 'artist'
>;

/** The columns that an import and an enrollment both fill. */
export function toAlbumColumns(
  album: Omit<NewCatalogAlbum, 'ownerId'> & { barcode?: string | null },
): Insertable<Tables['catalog_albums']> {
  return {
    title: album.title,
    artist: album.artist,
    year: album.year,
    is_compilation: album.isCompilation,
    label: album.label,
    catalog_no: album.catalogNo,
    barcode: album.barcode,
    search_text: createSearchText(album),
  };
}

/** Returns the new row's uuid. */
export async function insertCatalogAlbum(db: Database, album: NewCatalogAlbum): Promise<string> {
  const { id } = await db
    .insertInto('catalog_albums')
    .values({
      ...toAlbumColumns(album),
      owner_id: album.ownerId,
      discogs_release_id: album.discogsReleaseId,
      discogs_master_id: album.discogsMasterId,
      artwork_id: album.artworkId,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function insertCatalogTracks(
  db: Database,
  catalogAlbumId: string,
  tracks: NewCatalogTrack[],
): Promise<void> {
  if (tracks.length === 0) return;
  const rows = tracks.map((track) => ({
    album_id: catalogAlbumId,
    position: track.position,
    position_label: track.positionLabel,
    disc_number: track.discNumber,
    title: track.title,
    artist: track.artist,
    duration_ms: track.durationMs,
    isrc: track.isrc,
    recording_id: track.recordingId,
  }));
  await db.insertInto('catalog_tracks').values(rows).execute();
}
