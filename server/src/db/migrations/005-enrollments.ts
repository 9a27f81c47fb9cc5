import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table enrollments (
      album_id uuid primary key references catalog_albums on delete cascade,
      pressing_id text not null,
      side_labels text[] not null,
      updated_at timestamptz not null
    );
  `.execute(db);
}
