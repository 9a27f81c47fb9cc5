import type { PostgresPool, PostgresPoolClient } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';

export const FIRST_CHECK_DELAY_MS = 2000;
const MAX_CHECK_DELAY_MS = 30_000;

/** True unless PostgreSQL does not answer, or says that process `pid` has nothing to do. */
async function isBackendWorking(monitorPool: pg.Pool, pid: number | undefined): Promise<boolean> {
  try {
    const { rowCount } = await monitorPool.query(
      `select from pg_stat_activity
       where pid = $1 and (state not like 'idle%' or state_change > now() - interval '1 second')`,
      [pid],
    );
    return rowCount === 1;
  } catch (error) {
    // A refusal, such as "too many clients", is an answer.
    return error instanceof pg.DatabaseError;
  }
}

/**
 * Wraps `pool` so that no query waits forever on a frozen server or a dead connection. A fixed
 * timeout would also end migrations and index compaction. Instead, PostgreSQL is asked through
 * `monitorPool` whether it still works on a slow query. If not, the query fails with its connection.
 */
export function watchQueries(pool: pg.Pool, monitorPool: pg.Pool, logger: Logger): PostgresPool {
  const backendPids = new WeakMap<pg.PoolClient, number>();

  async function runQuery(
    client: pg.PoolClient,
    text: string,
    parameters?: unknown[],
  ): Promise<pg.QueryResult> {
    let isPending = true;
    let timer = setTimeout(() => void checkQuery(FIRST_CHECK_DELAY_MS), FIRST_CHECK_DELAY_MS);

    async function checkQuery(previousDelayMs: number): Promise<void> {
      const isWorking = await isBackendWorking(monitorPool, backendPids.get(client));
      if (!isPending) return;
      if (isWorking) {
        const delayMs = Math.min(2 * previousDelayMs, MAX_CHECK_DELAY_MS);
        timer = setTimeout(() => void checkQuery(delayMs), delayMs);
      } else {
        logger.warn('Closing a database connection that does not answer');
        await client.end();
      }
    }

    try {
      return await client.query(text, parameters);
    } finally {
      isPending = false;
      clearTimeout(timer);
    }
  }

  async function connect(): Promise<PostgresPoolClient> {
    const client = await pool.connect();
    try {
      if (!backendPids.has(client)) {
        const { rows } = await runQuery(client, 'select pg_backend_pid() as pid');
        backendPids.set(client, rows[0].pid);
      }
    } catch (error) {
      client.release(true);
      throw error;
    }
    // Kysely's type also has an overload for cursors, which the dialect is not configured with.
    const query = (text: string, parameters: unknown[]): Promise<pg.QueryResult> =>
      runQuery(client, text, parameters);
    return { query: query as unknown as PostgresPoolClient['query'], release: client.release };
  }

  async function end(): Promise<void> {
    await pool.end();
    await monitorPool.end();
  }

  return { connect, end };
}
