import { once } from 'node:events';
import net, { type AddressInfo } from 'node:net';
import { sql } from 'kysely';
import { afterEach, beforeEach, expect, it } from 'vitest';
import { createTestSchema } from '../../test/database.ts';
import { startTestServer, type TestServer } from '../../test/test-server.ts';
import { isDatabaseUnavailable } from './errors.ts';
import { migrateToLatest } from './migrate.ts';

/** A TCP proxy in front of PostgreSQL. Stopping it looks like a restart of the database. */
async function startProxy(databaseUrl: string) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets: net.Socket[] = [];
  const proxy = net.createServer((client) => {
    const database = net.connect(target);
    client.on('error', () => database.destroy()).pipe(database);
    database.on('error', () => client.destroy()).pipe(client);
    sockets.push(client, database);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  const { port } = proxy.address() as AddressInfo;
  url.host = `127.0.0.1:${port}`;

  return {
    databaseUrl: url.href,
    start: () => once(proxy.listen(port, '127.0.0.1'), 'listening'),
    async stop() {
      for (const socket of sockets) socket.destroy();
      await once(proxy.close(), 'close');
    },
  };
}

let schema: Awaited<ReturnType<typeof createTestSchema>>;
let proxy: Awaited<ReturnType<typeof startProxy>>;
let server: TestServer;

beforeEach(async () => {
  schema = await createTestSchema();
  proxy = await startProxy(schema.databaseUrl);
  server = await startTestServer({ config: { databaseUrl: proxy.databaseUrl } });
});

afterEach(async () => {
  await server.close();
  await proxy.stop();
  await schema.drop();
});

it('answers 503 while PostgreSQL is down and recovers afterwards', async () => {
  const client = server.createClient();
  await proxy.stop();
  await client.get('/health').expect(503);
  await client.get('/albums/search?q=tides').expect(503);
  await proxy.start();
  await client.get('/health').expect(200);
});

it('reports a connection lost inside a transaction as unavailability', async () => {
  const transaction = server.db.transaction().execute(async (trx) => {
    await proxy.stop();
    await sql`select 1`.execute(trx);
  });
  await expect(transaction).rejects.toSatisfy(isDatabaseUnavailable);
});

it('names the address that it tried, without the password', async () => {
  await proxy.stop();
  const config = {
    ...server.context.config,
    databaseUrl: 'postgres://user:secret@db.example/gatefold',
  };
  await expect(migrateToLatest({ ...server.context, config })).rejects.toThrow(
    'postgres://user:***@db.example/gatefold',
  );
});
