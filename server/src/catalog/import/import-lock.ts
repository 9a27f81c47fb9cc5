import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import { CONNECTION_TIMEOUT_MS } from '../../db/database.ts';

/** With the system's default of two hours, a wait for the lock would outlast a host that vanished. */
const KEEP_ALIVE_DELAY_MS = 10_000;

/**
 * Runs `action` while no other import runs on this schema. The lock belongs to a connection, so
 * PostgreSQL releases it when the process is killed.
 */
export async function withImportLock<Result>(
  databaseUrl: string,
  onWait: () => void,
  action: () => Promise<Result>,
): Promise<Result> {
  const lockId = "hashtext('catalog_import:' || current_schema())";
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
  });
  await client.connect();
  const connectionLoss = new Promise<never>((_resolve, reject) => client.on('error', reject));

  async function runLocked(): Promise<Result> {
    const { rows } = await client.query(`select pg_try_advisory_lock(${lockId}) as is_locked`);
    if (!rows[0].is_locked) {
      onWait();
      await client.query(`select pg_advisory_lock(${lockId})`);
    }
    return action();
  }

  try {
    return await Promise.race([runLocked(), connectionLoss]);
  } finally {
    // A frozen server never acknowledges the close.
    await Promise.race([client.end(), sleep(CONNECTION_TIMEOUT_MS, undefined, { ref: false })]);
  }
}
