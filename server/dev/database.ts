import pg from 'pg';
import { DatabaseConnectionError, getErrorCode } from '../src/db/errors.ts';

export const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/gatefold';

const DATABASE_MISSING_SQL_STATE = '3D000';

/** Runs `action` on a connection of its own. */
export async function withClient<Result>(
  databaseUrl: string,
  action: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 5000 });
  await client.connect();
  try {
    return await action(client);
  } finally {
    await client.end();
  }
}

/** Runs `command` (`create database`, for example) on the database that `databaseUrl` names. */
export async function runDatabaseCommand(databaseUrl: string, command: string): Promise<void> {
  const maintenanceUrl = new URL(databaseUrl);
  const name = decodeURIComponent(maintenanceUrl.pathname.slice(1));
  maintenanceUrl.pathname = '/postgres';
  await withClient(maintenanceUrl.href, (client) =>
    client.query(`${command} ${pg.escapeIdentifier(name)}`),
  );
}

/** Creates the database that `databaseUrl` names unless it exists. */
export async function ensureDatabase(databaseUrl: string): Promise<void> {
  try {
    await withClient(databaseUrl, (client) => client.query('select 1'));
  } catch (error) {
    if (getErrorCode(error) !== DATABASE_MISSING_SQL_STATE) {
      throw new DatabaseConnectionError(databaseUrl, error);
    }
    await runDatabaseCommand(databaseUrl, 'create database');
  }
}
