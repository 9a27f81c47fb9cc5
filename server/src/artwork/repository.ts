import { createHash } from 'node:crypto';
import { sql } from 'kysely';
import type { Database } from '../db/database.ts';
import { processImage } from './image.ts';

export const ARTWORK_SIZES = ['thumbnail', 'full'] as const;

export type ArtworkSize = (typeof ARTWORK_SIZES)[number];

export interface Artwork {
  id: string;
  /** Five hex colours, the most dominant first. */
  palette: string[];
}

const NOW = sql<Date>`now()`;

/** A hash of the image or of its URL, so an id always names the same picture. */
export function getArtworkId(content: Uint8Array | string): string {
  const digest = createHash('sha256').update(content).digest('hex');
  return digest.replace(/^(.{8})(.{4})(.{4})(.{4})(.{12}).*$/, '$1-$2-$3-$4-$5');
}

export function getArtworkPath(id: string | null | undefined, size: ArtworkSize): string | null {
  return id ? `/artwork/${id}/${size}` : null;
}

/** The inverse of `getArtworkPath`. */
export function getArtworkIdFromPath(path: string | null): string | null {
  return /^\/artwork\/([0-9a-f-]{36})\//.exec(path ?? '')?.[1] ?? null;
}

/** Stores `bytes` in both sizes. Throws `InvalidImageError` when they are not an image. */
export async function saveArtwork(
  db: Database,
  bytes: Uint8Array,
  sourceUrl: string | null = null,
): Promise<Artwork> {
  const id = getArtworkId(sourceUrl ?? bytes);
  const { palette, thumbnailJpeg, fullJpeg } = await processImage(bytes);
  const image = { palette, thumbnail_jpeg: thumbnailJpeg, full_jpeg: fullJpeg, last_used_at: NOW };
  await db
    .insertInto('artworks')
    .values({ id, source_url: sourceUrl, ...image })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(image))
    .execute();
  return { id, palette };
}

/** Makes images that Discogs listed servable. Each is downloaded when it is first requested. */
export async function registerArtworkUrls(db: Database, urls: string[]): Promise<void> {
  if (urls.length === 0) return;
  // A fixed order keeps concurrent upserts of overlapping rows from deadlocking.
  const rows = [...new Set(urls)].sort().map((url) => ({ id: getArtworkId(url), source_url: url }));
  await db
    .insertInto('artworks')
    .values(rows)
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ last_used_at: NOW }))
    .execute();
}

export async function findArtwork(db: Database, id: string): Promise<Artwork | null> {
  const row = await db
    .selectFrom('artworks')
    .select('palette')
    .where('id', '=', id)
    .executeTakeFirst();
  return row?.palette ? { id, palette: row.palette } : null;
}

export function findArtworkImage(
  db: Database,
  id: string,
  size: ArtworkSize,
): Promise<{ jpeg: Buffer | null; sourceUrl: string | null } | undefined> {
  return db
    .selectFrom('artworks')
    .select([`${size}_jpeg as jpeg`, 'source_url as sourceUrl'])
    .where('id', '=', id)
    .executeTakeFirst();
}

/** Deletes images that no catalog album uses: Discogs' after a week, imported ones after an hour. */
export async function deleteUnusedArtwork(db: Database): Promise<void> {
  const retention = sql`case when source_url is null then interval '1 hour' else interval '7 days' end`;
  await db
    .deleteFrom('artworks')
    .where('last_used_at', '<', sql<Date>`now() - ${retention}`)
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('catalog_albums').select('id').whereRef('artwork_id', '=', 'artworks.id'),
        ),
      ),
    )
    .execute();
}
