import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { buildPlays, createAddress, createSyncClient } from '../../test/sync/sync-client.ts';
import { createTestClock } from '../../test/test-clock.ts';
import { startTestServer, type TestServer } from '../../test/test-server.ts';
import { deleteExpiredRows, GUESS_LIMITS } from './limits.ts';

const WRONG_CODE = 'AAAA-AAAA';
// One play counts as about 400 bytes.
const config = { trustedProxyCount: 1, syncGroupLimitBytes: 5000, syncDailyLimitBytesPerIp: 8000 };
const clock = createTestClock();
let server: TestServer;
let secondInstance: TestServer;

beforeAll(async () => {
  server = await startTestServer({ clock, config });
  const { databaseUrl } = server.context.config;
  secondInstance = await startTestServer({
    clock,
    config: { ...config, databaseUrl, syncTotalLimitBytes: 1 },
  });
});
beforeEach(() => clock.advance(GUESS_LIMITS.windowMs));
afterAll(async () => {
  await secondInstance.close();
  await server.close();
});

async function countCheckedGuesses(count: number, guess: () => PromiseLike<{ status: number }>) {
  const responses = await Promise.all(Array.from({ length: count }, guess));
  return responses.filter(({ status }) => status !== 429).length;
}

async function exhaustGlobalLimit() {
  await createSyncClient(server).redeem(WRONG_CODE);
  await server.db
    .updateTable('sync_usage_counters')
    .set({ amount: GUESS_LIMITS.global })
    .where('key', '=', 'global-guess')
    .execute();
}

describe('guess limits', () => {
  it('limits parallel guesses of one install', async () => {
    const client = createSyncClient(server);
    const count = await countCheckedGuesses(15, () => client.redeem(WRONG_CODE));
    expect(count).toBe(GUESS_LIMITS.perInstall);
  });

  it('limits one address across install ids and server instances', async () => {
    const address = createAddress();
    const counts = await Promise.all(
      [server, secondInstance].map((instance) =>
        countCheckedGuesses(20, () => createSyncClient(instance, address).redeem(WRONG_CODE)),
      ),
    );
    expect(counts[0] + counts[1]).toBe(GUESS_LIMITS.perIp);
  });

  it('refuses even a correct link code above the global limit', async () => {
    const code = await createSyncClient(server).createCode('link');
    await exhaustGlobalLimit();
    await createSyncClient(server).redeem(code).expect(429).expect('Retry-After', '3600');
  });

  it('accepts a recovery code above the global limit', async () => {
    const code = await createSyncClient(server).createCode('recovery');
    await exhaustGlobalLimit();
    await createSyncClient(server).redeem(code).expect(204);
  });

  it('allows guesses again in the next window', async () => {
    const client = createSyncClient(server);
    await countCheckedGuesses(GUESS_LIMITS.perInstall, () => client.redeem(WRONG_CODE));
    clock.advance(GUESS_LIMITS.windowMs);
    await client.redeem(WRONG_CODE).expect(404);
  });

  it('does not count correct codes', async () => {
    const client = createSyncClient(server);
    const code = await client.createCode('recovery');
    for (let count = 0; count <= GUESS_LIMITS.perInstall; count += 1) {
      await client.redeem(code).expect(204);
    }
  });
});

describe('storage limits', () => {
  it('stores nothing of an upload that would overfill the group', async () => {
    const client = createSyncClient(server);
    const response = await client.push(buildPlays(20)).expect(409);
    expect(response.body.error.code).toBe('group_storage_full');
    expect(await client.pullKeys()).toEqual([]);
  });

  it('makes room in a group when plays are deleted', async () => {
    const client = createSyncClient(server);
    const [stored, added] = [buildPlays(12), buildPlays(3)];
    await client.push(stored).expect(200);
    await client.push(added).expect(409);

    await client.push(stored.map((play) => ({ ...play, value: null }))).expect(200);

    await client.push(added).expect(200);
  });

  it('limits what one address stores across groups', async () => {
    const address = createAddress();
    await createSyncClient(server, address).push(buildPlays(12)).expect(200);
    await createSyncClient(server, address).push(buildPlays(12)).expect(429);
  });

  it('refuses new plays when the server is full', async () => {
    const response = await createSyncClient(secondInstance).push(buildPlays(1)).expect(409);
    expect(response.body.error.code).toBe('server_storage_full');
  });
});

it('deletes expired link codes and keeps recovery codes', async () => {
  const client = createSyncClient(server);
  await client.createCode('link');
  await client.createCode('recovery');
  clock.advance(GUESS_LIMITS.windowMs);

  await deleteExpiredRows(server.context);

  const kinds = await server.db.selectFrom('sync_codes').select('kind').distinct().execute();
  expect(kinds).toEqual([{ kind: 'recovery' }]);
});
