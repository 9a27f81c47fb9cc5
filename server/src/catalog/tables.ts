import type { Generated } from 'kysely';

export interface CatalogAlbumsTable {
  id: Generated<string>;
  /** Null in the public catalog; a sync group for an enrollment. */
  owner_id: string | null;
  title: string;
  artist: string;
  year: number | null;
  is_compilation: Generated<boolean>;
  label: string | null;
  catalog_no: string | null;
  barcode: string | null;
  discogs_release_id: number | null;
  discogs_master_id: number | null;
  artwork_id: string | null;
  /** From `createSearchText`. */
  search_text: string;
  /** Identifies an imported album across runs. Null for an enrollment. */
  import_key: string | null;
  created_at: Generated<Date>;
}

export interface CatalogTracksTable {
  id: Generated<number>;
  album_id: string;
  /** Running number in the album, from 1. */
  position: number;
  /** Side and number, such as "B2". Null when the source names no side. */
  position_label: string | null;
  disc_number: number | null;
  title: string;
  artist: string;
  duration_ms: number;
  isrc: string | null;
  /** Null on an enrolled album's track that is not learned yet; `duration_ms` is then 0 if unknown. */
  recording_id: number | null;
}

/** The audio file that an imported track came from. */
export interface CatalogFilesTable {
  track_id: number;
  path: string;
  /** Of the file's bytes: the same after a move, different after a tag edit. */
  content_hash: string;
  /** Of the fingerprint: the same after a tag edit. */
  audio_hash: string;
  fingerprint_version: number;
  /** Identifies the track within its album and sorts in playing order. */
  track_key: string;
}

export interface CatalogTables {
  catalog_albums: CatalogAlbumsTable;
  catalog_tracks: CatalogTracksTable;
  catalog_files: CatalogFilesTable;
}
