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
import { watchQueries } from './query-watchdog.ts';

export type Tables = ArtworkTables &
  CatalogTables &
  EnrollmentsTables &
  RecognitionTables &
  SyncTables &
  UpstreamTables;

/** The connection pool or a transaction on it. */
export type Database = Kysely<Tables>;

export const CONNECTION_TIMEOUT_MS = 5000;
/** Makes PostgreSQL release the locks of a transaction whose connection died without a reset. */
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;

function createPool(options: pg.PoolConfig, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // An idle connection to a frozen server never finishes closing.
    allowExitOnIdle: true,
    ...options,
  });

  // Without listeners a PostgreSQL restart ends the process. The pool reports only idle clients,
  // so a client that is checked out needs a listener of its own.
  pool.on('error', (error) => logger.debug({ reason: error.message }, 'Idle connection removed'));
  pool.on('connect', (client) => {
    client.on('error', (error) =>
      logger.warn({ reason: error.message }, 'Database connection lost'),
    );
  });
  return pool;
}

export function createDatabase(config: Config, logger: Logger): Database {
  const connectionString = config.databaseUrl;
  const queryPool = createPool(
    {
      connectionString,
      max: config.databasePoolSize,
      idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    },
    logger,
  );
  const monitorPool = createPool(
    { connectionString, max: 1, query_timeout: CONNECTION_TIMEOUT_MS },
    logger,
  );
  const pool = watchQueries(queryPool, monitorPool, logger);
  return new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
}
