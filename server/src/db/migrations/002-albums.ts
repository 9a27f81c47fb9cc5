import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('artworks')
    .addColumn('id', 'uuid', (column) => column.primaryKey())
    .addColumn('source_url', 'text')
    .addColumn('palette', sql`text[]`)
    .addColumn('thumbnail_jpeg', 'bytea')
    .addColumn('full_jpeg', 'bytea')
    .addColumn('last_used_at', 'timestamptz', (column) => column.notNull().defaultTo(sql`now()`))
    .execute();

  await db.schema
    .createTable('upstream_cache')
    .addColumn('key', 'text', (column) => column.primaryKey())
    .addColumn('value', 'jsonb')
    .addColumn('failure', 'jsonb')
    .addColumn('fetched_at', 'timestamptz', (column) => column.notNull())
    .addColumn('expires_at', 'timestamptz', (column) => column.notNull())
    .addColumn('lease_expires_at', 'timestamptz')
    .execute();
  await db.schema
    .createIndex('upstream_cache_expires_at')
    .on('upstream_cache')
    .column('expires_at')
    .execute();

  await db.schema
    .createTable('upstream_budgets')
    .addColumn('source', 'text', (column) => column.primaryKey())
    .addColumn('request_limit', 'integer', (column) => column.notNull())
    .addColumn('request_times_ms', sql`double precision[]`, (column) => column.notNull())
    .addColumn('blocked_until_ms', 'double precision', (column) => column.notNull())
    .execute();
}
