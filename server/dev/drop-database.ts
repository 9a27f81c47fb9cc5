// Drops the database that the dev entry uses. The next start creates and fills it again.
import { runMain } from '../src/process.ts';
import { DEFAULT_DATABASE_URL, ensureDatabase, runDatabaseCommand } from './database.ts';

await runMain(async () => {
  const databaseUrl = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
  await ensureDatabase(databaseUrl);
  await runDatabaseCommand(databaseUrl, 'drop database');
});
