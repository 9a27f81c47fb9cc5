import type { Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('sync_groups')
    .addColumn('id', 'uuid', (column) => column.primaryKey())
    .execute();
}
