import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('index_segments')
    .addColumn('id', 'serial', (column) => column.primaryKey())
    .addColumn('owner_id', 'uuid')
    .addColumn('hash_version', 'smallint', (column) => column.notNull())
    .addColumn('bucket_shift', 'smallint', (column) => column.notNull())
    .addColumn('posting_count', 'integer', (column) => column.notNull())
    .addColumn('frame_count', 'integer', (column) => column.notNull())
    .addColumn('removed_frame_count', 'integer', (column) => column.notNull().defaultTo(0))
    .execute();
  await db.schema
    .createIndex('index_segments_owner')
    .on('index_segments')
    .column('owner_id')
    .execute();

  // No foreign key: its trigger would run for each of millions of rows.
  await db.schema
    .createTable('index_buckets')
    .addColumn('segment_id', 'integer', (column) => column.notNull())
    .addColumn('bucket', 'integer', (column) => column.notNull())
    .addColumn('postings', 'bytea', (column) => column.notNull())
    .addPrimaryKeyConstraint('index_buckets_pkey', ['segment_id', 'bucket'])
    .execute();
  // Postings do not compress, and a row that stays in its page costs one read.
  await sql`alter table index_buckets alter postings set storage external, set (toast_tuple_target = 8160)`.execute(
    db,
  );

  await db.schema
    .createTable('recordings')
    .addColumn('id', 'serial', (column) => column.primaryKey())
    .addColumn('owner_id', 'uuid')
    .addColumn('frame_count', 'integer', (column) => column.notNull())
    .addColumn('segment_id', 'integer', (column) =>
      column.notNull().references('index_segments.id'),
    )
    .addColumn('start_position', 'integer', (column) => column.notNull())
    .execute();
  await db.schema.createIndex('recordings_owner').on('recordings').column('owner_id').execute();
  await db.schema
    .createIndex('recordings_position')
    .on('recordings')
    .columns(['segment_id', 'start_position'])
    .execute();

  await db.schema
    .createTable('recording_chunks')
    .addColumn('recording_id', 'integer', (column) =>
      column.notNull().references('recordings.id').onDelete('cascade'),
    )
    .addColumn('start_frame', 'integer', (column) => column.notNull())
    .addColumn('reference', 'bytea', (column) => column.notNull())
    .addPrimaryKeyConstraint('recording_chunks_pkey', ['recording_id', 'start_frame'])
    .execute();
}
