import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table catalog_albums (
      id uuid primary key default gen_random_uuid(),
      owner_id uuid,
      title text not null,
      artist text not null,
      year integer,
      is_compilation boolean not null default false,
      label text,
      catalog_no text,
      barcode text,
      discogs_release_id integer,
      discogs_master_id integer,
      artwork_id uuid references artworks on delete set null,
      search_text text not null,
      import_key text unique,
      created_at timestamptz not null default now()
    );
    create index on catalog_albums (owner_id);
    create index on catalog_albums (discogs_release_id);
    create index on catalog_albums (discogs_master_id);
    create index on catalog_albums (artwork_id);

    create table catalog_tracks (
      id integer primary key generated always as identity,
      album_id uuid not null references catalog_albums on delete cascade,
      position integer not null,
      position_label text,
      disc_number integer,
      title text not null,
      artist text not null,
      duration_ms integer not null,
      isrc text,
      recording_id integer references recordings on delete cascade
    );
    create index on catalog_tracks (album_id, position);
    create index on catalog_tracks (recording_id);

    create table catalog_files (
      track_id integer primary key references catalog_tracks on delete cascade,
      path text not null,
      content_hash text not null unique,
      audio_hash text not null,
      fingerprint_version integer not null,
      track_key text collate "C" not null
    );
    create index on catalog_files (audio_hash);
    create index on catalog_files using hash (path);
  `.execute(db);
}
