import type { Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('recordings')
    .addColumn('id', 'serial', (column) => column.primaryKey())
    .addColumn('owner_id', 'uuid')
    .execute();
}
