import type { Generated } from 'kysely';

export interface ArtworkTables {
  artworks: {
    id: string;
    /** A URL that Discogs returned; null for an imported cover. */
    source_url: string | null;
    /** The palette and both images are null until `source_url` is downloaded. */
    palette: string[] | null;
    thumbnail_jpeg: Buffer | null;
    full_jpeg: Buffer | null;
    last_used_at: Generated<Date>;
  };
}
