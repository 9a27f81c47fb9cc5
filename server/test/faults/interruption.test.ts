import { sql, type RawBuilder } from 'kysely';
import type { Test } from 'supertest';
import { afterAll, beforeAll, expect, it, vi } from 'vitest';
import { createEnrollmentClient } from '../enrollments/enrollment-client.ts';
import { buildPlays } from '../sync/sync-client.ts';
import { startTestServer, type TestServer } from '../test-server.ts';

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer({ config: { trustedProxyCount: 1 } });
});
afterAll(() => server.close());

/**
 * Lets `request` run until it waits for `lock`, then ends its database connection, as the death of
 * PostgreSQL or of the server does.
 */
async function interruptRequest(request: Test, lock: RawBuilder<unknown>) {
  await server.db.transaction().execute(async (trx) => {
    await lock.execute(trx);
    const { rows } = await sql<{ pid: number }>`select pg_backend_pid() as pid`.execute(trx);
    const terminateWaiter = async () => {
      const terminated = await sql`
        select pg_terminate_backend(pid) from pg_stat_activity
        where ${rows[0].pid} = any(pg_blocking_pids(pid))`.execute(server.db);
      expect(terminated.rows).toHaveLength(1);
    };
    await Promise.all([
      request.expect(503).expect('Retry-After', '5'),
      vi.waitFor(terminateWaiter, { timeout: 20_000 }),
    ]);
  });
}

it('stores none of an interrupted sync upload', async () => {
  const client = createEnrollmentClient(server);
  await client.register();
  await interruptRequest(client.push(buildPlays(3)), sql`lock table sync_usage_counters`);
  expect(await client.pullKeys()).toEqual([]);
});

it('keeps the learned tracks when learning a side again is interrupted', async () => {
  const client = createEnrollmentClient(server);
  const { pressingId } = await client.createAlbum();
  await client.upload(pressingId, { 1: 'red' }).expect(200);
  const before = await client.list();
  const upload = client.upload(pressingId, { 1: 'green', 2: 'blue' });
  await interruptRequest(upload, sql`select from enrollments for update`);
  expect(await client.list()).toEqual(before);
});

it('keeps the link code and the history when linking is interrupted', async () => {
  const [first, second] = [createEnrollmentClient(server), createEnrollmentClient(server)];
  await second.push(buildPlays(3)).expect(200);
  const code = await first.createCode('link');
  await interruptRequest(second.redeem(code), sql`select from sync_codes for update`);
  await second.redeem(code).expect(204);
  expect(await first.pullKeys()).toHaveLength(3);
});
