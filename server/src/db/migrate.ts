import { Migrator, sql } from 'kysely';
import type { BaseContext } from '../context.ts';
import { DatabaseConnectionError } from './errors.ts';
import { migrations } from './migrations/index.ts';

/** Applies pending migrations. Kysely holds a lock meanwhile, so instances may start together. */
export async function migrateToLatest({ config, db, logger }: BaseContext): Promise<void> {
  const { rows } = await sql<{ schema: string }>`select current_schema() as schema`
    .execute(db)
    .catch((error: unknown) => {
      throw new DatabaseConnectionError(config.databaseUrl, error);
    });

  const migrator = new Migrator({
    db,
    provider: { getMigrations: async () => migrations },
    migrationTableSchema: rows[0].schema,
  });
  const { error, results = [] } = await migrator.migrateToLatest();
  if (error) throw error;
  for (const { migrationName } of results) logger.info({ migrationName }, 'Migration applied');
}
