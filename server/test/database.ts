import { randomUUID } from 'node:crypto';
import { DEFAULT_DATABASE_URL, withClient } from '../dev/database.ts';

const SCHEMA_LOCK_ID = 1;

/** Tests use a database of their own on the server that DATABASE_URL names. */
export function getTestDatabaseUrl() {
  const url = new URL(process.env.DATABASE_URL || DEFAULT_DATABASE_URL);
  url.pathname += '_test';
  return url.href;
}

// Kysely's migrator inspects every schema and fails when another test file drops one meanwhile.
export function withSchemaLock<Result>(action: () => Promise<Result>) {
  return withClient(getTestDatabaseUrl(), async (client) => {
    await client.query('select pg_advisory_lock_shared($1)', [SCHEMA_LOCK_ID]);
    return action();
  });
}

/** Creates an empty schema. Connections to the returned `databaseUrl` see only that schema. */
export async function createTestSchema() {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await withClient(getTestDatabaseUrl(), (client) => client.query(`create schema ${name}`));

  const url = new URL(getTestDatabaseUrl());
  url.searchParams.set('options', `-c search_path=${name}`);
  url.searchParams.set('application_name', name);

  async function drop() {
    await withClient(getTestDatabaseUrl(), async (client) => {
      await client.query('select pg_advisory_lock($1)', [SCHEMA_LOCK_ID]);
      await client.query(`drop schema ${name} cascade`);
    });
  }

  return { name, databaseUrl: url.href, drop };
}
