import { sql } from 'kysely';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { withImportLock } from '../../src/catalog/import/import-lock.ts';
import { isDatabaseUnavailable } from '../../src/db/errors.ts';
import { migrateToLatest } from '../../src/db/migrate.ts';
import { FIRST_CHECK_DELAY_MS } from '../../src/db/query-watchdog.ts';
import { startDatabaseProxy } from '../database-proxy.ts';
import { createTestSchema } from '../database.ts';
import { startTestServer, type TestServer } from '../test-server.ts';

let schema: Awaited<ReturnType<typeof createTestSchema>>;
let proxy: Awaited<ReturnType<typeof startDatabaseProxy>>;
let server: TestServer;

beforeEach(async () => {
  schema = await createTestSchema();
  proxy = await startDatabaseProxy(schema.databaseUrl);
  server = await startTestServer({
    config: { databaseUrl: proxy.databaseUrl, databasePoolSize: 1 },
  });
});

afterEach(async () => {
  await server.close();
  await proxy.stop();
  await schema.drop();
});

describe('a PostgreSQL that is down', () => {
  it('gives 503 until it is back', async () => {
    const client = server.createClient();
    await proxy.stop();
    await client.get('/health').expect(503);
    await client.get('/albums/search?q=tides').expect(503);
    await proxy.start();
    await client.get('/health').expect(200);
  });

  it('fails an open transaction as unavailable', async () => {
    const transaction = server.db.transaction().execute(async (trx) => {
      await proxy.stop();
      await sql`select 1`.execute(trx);
    });
    await expect(transaction).rejects.toSatisfy(isDatabaseUnavailable);
  });

  it('is named at start-up by its address, without the password', async () => {
    await proxy.stop();
    const databaseUrl = 'postgres://user:secret@db.example/gatefold';
    const config = { ...server.context.config, databaseUrl };
    await expect(migrateToLatest({ ...server.context, config })).rejects.toThrow(
      'postgres://user:***@db.example/gatefold',
    );
  });
});

describe('a PostgreSQL that does not answer', () => {
  it('gives 503 until it answers again', async () => {
    const client = server.createClient();
    proxy.freeze();
    await client.get('/enrollments').expect(503).expect('Retry-After', '5');
    proxy.unfreeze();
    await client.get('/enrollments').expect(200);
  });

  it('fails an import that is starting', async () => {
    proxy.freeze();
    const doNothing = async () => {};
    await expect(withImportLock(proxy.databaseUrl, () => {}, doNothing)).rejects.toSatisfy(
      isDatabaseUnavailable,
    );
  });

  it('does not keep an import from ending', async () => {
    const freeze = async () => proxy.freeze();
    await expect(withImportLock(proxy.databaseUrl, () => {}, freeze)).resolves.toBeUndefined();
  });
});

it('fails a transaction whose connection stalls while PostgreSQL answers on others', async () => {
  const transaction = server.db.transaction().execute(async (trx) => {
    proxy.stallConnections();
    await sql`select 1`.execute(trx);
  });
  await expect(transaction).rejects.toSatisfy(isDatabaseUnavailable);
});

it('lets a long query finish', async () => {
  const seconds = (2 * FIRST_CHECK_DELAY_MS) / 1000;
  await expect(sql`select pg_sleep(${seconds})`.execute(server.db)).resolves.toBeDefined();
});
