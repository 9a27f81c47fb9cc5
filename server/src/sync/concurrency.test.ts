import { sql } from 'kysely';
import { afterAll, beforeAll, expect, it, vi } from 'vitest';
import {
  buildPlay,
  buildPlays,
  createLinkedClients,
  createSyncClient,
} from '../../test/sync/sync-client.ts';
import { startTestServer, type TestServer } from '../../test/test-server.ts';
import { ensureOwnerId, lockOwnerId } from './owners.ts';
import { writeRecords } from './record-repository.ts';

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer({ config: { trustedProxyCount: 1, databasePoolSize: 10 } });
});
afterAll(() => server.close());

async function waitForBlockedQuery() {
  await vi.waitFor(async () => {
    const { rows } = await sql`
      select from pg_stat_activity
      where wait_event_type = 'Lock' and application_name = current_setting('application_name')
    `.execute(server.db);
    expect(rows).toHaveLength(1);
  }, 10_000);
}

it('does not move a cursor past a write that began first and commits last', async () => {
  const [writer, reader] = await createLinkedClients(server);
  const [slowPlay, fastPlay] = [buildPlay(), buildPlay()];
  const trx = await server.db.startTransaction().execute();
  const slowRecord = { ...slowPlay, value: JSON.stringify(slowPlay.value), updatedAt: 1 };
  await writeRecords(trx, await lockOwnerId(trx, writer.http.installHash), [slowRecord]);
  const fastUpload = Promise.resolve(writer.push([fastPlay]).expect(200));
  await waitForBlockedQuery();

  const before = await reader.pull();
  await trx.commit().execute();
  await fastUpload;
  const after = await reader.pull({ since: before.cursor });

  const keys = [...before.records, ...after.records].map(({ key }) => key);
  expect(keys).toEqual([slowPlay.key, fastPlay.key]);
});

it('shows a polling reader every row of eight concurrent writers exactly once', async () => {
  const [writer, reader] = await createLinkedClients(server);
  const batchesByWriter = Array.from({ length: 8 }, (_, writerIndex) =>
    Array.from({ length: 10 }, () => buildPlays(1 + writerIndex * 3)),
  );
  let isWriting = true;
  const writing = Promise.all(
    batchesByWriter.map(async (batches) => {
      for (const batch of batches) await writer.push(batch).expect(200);
    }),
  ).finally(() => (isWriting = false));

  const keys: string[] = [];
  let since: string | null = null;
  for (let isDone = false; !isDone;) {
    const hadWriters = isWriting;
    const page = await reader.pull({ since, limit: 50 });
    keys.push(...page.records.map(({ key }) => key));
    since = page.cursor;
    isDone = !hadWriters && !page.hasMore;
  }

  await writing;
  expect(keys.sort()).toEqual(
    batchesByWriter
      .flat(2)
      .map(({ key }) => key)
      .sort(),
  );
});

it('loses no upload that runs while its group is merged', async () => {
  const [host, guest] = [createSyncClient(server), createSyncClient(server)];
  const code = await host.createCode('link');
  const plays = buildPlays(12);
  const uploadPlay = (play: (typeof plays)[number]) => guest.push([play]).expect(200);

  await Promise.all([
    ...plays.slice(0, 4).map(uploadPlay),
    guest.redeem(code).expect(204),
    ...plays.slice(4).map(uploadPlay),
  ]);

  expect(await host.pullKeys()).toEqual(plays.map(({ key }) => key).sort());
});

it('lets one of five concurrent redemptions of a link code succeed', async () => {
  const code = await createSyncClient(server).createCode('link');

  const responses = await Promise.all(
    Array.from({ length: 5 }, () => createSyncClient(server).redeem(code)),
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([204, 404, 404, 404, 404]);
});

it("links two devices that redeem each other's codes at once", async () => {
  const [first, second] = [createSyncClient(server), createSyncClient(server)];
  const codes = [await first.createCode('recovery'), await second.createCode('recovery')];

  await Promise.all([first.redeem(codes[1]).expect(204), second.redeem(codes[0]).expect(204)]);

  expect(await first.listDevices()).toHaveLength(2);
});

it('creates one group for concurrent first requests of an install', async () => {
  const { installHash } = server.createClient();

  const ownerIds = await Promise.all(
    Array.from({ length: 6 }, () => ensureOwnerId(server.db, installHash)),
  );

  expect(new Set(ownerIds).size).toBe(1);
});
