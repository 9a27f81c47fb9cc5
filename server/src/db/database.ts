import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import type { ArtworkTables } from '../artwork/tables.ts';
import type { CatalogTables } from '../catalog/tables.ts';
import type { Config } from '../config.ts';
import type { EnrollmentsTables } from '../enrollments/tables.ts';
import type { RecognitionTables } from '../recognition/tables.ts';
import type { SyncTables } from '../sync/tables.ts';
import type { UpstreamTables } from '../upstream/tables.ts';

export type Tables = ArtworkTables &
  CatalogTables &
  EnrollmentsTables &
  RecognitionTables &
  SyncTables &
  UpstreamTables;

/** The connection pool or a transaction on it. */
export type Database = Kysely<Tables>;

const CONNECTION_TIMEOUT_MS = 5000;
/** With the system's default of two hours, a host that vanished would block the pool that long. */
const KEEP_ALIVE_DELAY_MS = 10_000;

export function createDatabase(config: Config, logger: Logger): Database {
  const pool = new pg.Pool({
    connectionString: config.databaseUrl,
    max: config.databasePoolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
  });

  // Without listeners a PostgreSQL restart ends the process. The pool reports only idle clients,
  // so a client that is checked out needs a listener of its own.
  pool.on('error', (error) => logger.debug({ reason: error.message }, 'Idle connection removed'));
  pool.on('connect', (client) => {
    client.on('error', (error) =>
      logger.warn({ reason: error.message }, 'Database connection lost'),
    );
  });

  return new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
}
