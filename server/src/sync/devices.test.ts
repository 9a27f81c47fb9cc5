import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import {
  buildPlay,
  buildPlays,
  buildSetting,
  createLinkedClients,
  createSyncClient,
} from '../../test/sync/sync-client.ts';
import { createTestClock } from '../../test/test-clock.ts';
import { startTestServer, type TestServer } from '../../test/test-server.ts';
import { LINK_CODE_LIFETIME_SECONDS } from './link-service.ts';
import { ensureOwnerId, findOwnerId } from './owners.ts';

const clock = createTestClock();
let server: TestServer;

beforeAll(async () => {
  server = await startTestServer({ clock, config: { trustedProxyCount: 1 } });
});
afterAll(() => server.close());

async function createUnlinkedPair() {
  const [remaining, unlinked] = await createLinkedClients(server);
  await remaining.push([buildPlay()]);
  await remaining.http.delete(`/sync/devices/${await unlinked.getDeviceId()}`).expect(204);
  return { remaining, unlinked };
}

async function getStoredBytes(installHash: string) {
  const group = await server.db
    .selectFrom('sync_groups')
    .select('stored_bytes')
    .where('id', '=', await findOwnerId(server.db, installHash))
    .executeTakeFirstOrThrow();
  return group.stored_bytes;
}

describe('link codes', () => {
  it('merges the histories of both devices', async () => {
    const [host, guest] = [createSyncClient(server), createSyncClient(server)];
    const plays = [buildPlay(), buildPlay()];
    await host.push([plays[0]]);
    await guest.push([plays[1]]);

    await guest.redeem(await host.createCode('link')).expect(204);

    expect(await guest.pullKeys()).toEqual(plays.map(({ key }) => key).sort());
  });

  it('keeps a play deleted that the other group still has', async () => {
    const [host, guest] = [createSyncClient(server), createSyncClient(server)];
    const play = buildPlay();
    await host.push([play]);
    await guest.push([{ ...play, value: null }]);

    await guest.redeem(await host.createCode('link'));

    expect(await host.pullValues()).toEqual([null]);
  });

  it("sends the redeemer's plays to a device that was up to date", async () => {
    const [host, guest] = [createSyncClient(server), createSyncClient(server)];
    const play = buildPlay();
    await host.push(buildPlays(3));
    await guest.push([play]);
    const { cursor } = await host.pull();

    await guest.redeem(await host.createCode('link'));

    expect((await host.pull({ since: cursor })).records).toEqual([play]);
  });

  it("sends a larger redeemer's plays to a device that was up to date", async () => {
    const [host, guest] = [createSyncClient(server), createSyncClient(server)];
    await host.push([buildPlay()]);
    await guest.push(buildPlays(3));
    const { cursor } = await host.pull();

    await guest.redeem(await host.createCode('link'));

    expect((await host.pull({ since: cursor })).records).toHaveLength(4);
  });

  it('keeps the later time of a setting that both groups have', async () => {
    const [host, guest] = [createSyncClient(server), createSyncClient(server)];
    const laterSetting = buildSetting('mode', 'cd', '2026-03-01T10:00:00.000Z');
    await host.push([buildSetting('mode', 'cd', '2026-03-01T09:00:00.000Z')]);
    await guest.push([laterSetting]);

    await guest.redeem(await host.createCode('link'));

    expect((await host.pull()).records).toEqual([laterSetting]);
  });

  it('counts the storage of a play that both groups have once', async () => {
    const [host, guest, reference] = [1, 2, 3].map(() => createSyncClient(server));
    const [sharedPlay, ...hostPlays] = buildPlays(3);
    const guestPlay = buildPlay({ albumTitle: '東京' });
    await host.push([{ ...sharedPlay, updatedAt: '2026-03-01T09:00:00.000Z' }, ...hostPlays]);
    await guest.push([sharedPlay, guestPlay]);
    await reference.push([sharedPlay, guestPlay, ...hostPlays]);

    await guest.redeem(await host.createCode('link'));

    expect(await getStoredBytes(host.http.installHash)).toBe(
      await getStoredBytes(reference.http.installHash),
    );
  });

  it("restarts the download of a device that moved with the redeemer's group", async () => {
    const host = createSyncClient(server);
    const [guest, companion] = await createLinkedClients(server);
    const play = buildPlay();
    await host.push([play]);
    const { cursor } = await companion.pull();

    await guest.redeem(await host.createCode('link'));

    expect(await companion.pull({ since: cursor })).toMatchObject({
      records: [play],
      isFullSync: true,
    });
  });

  it('ignores case, separators and letters that look like digits', async () => {
    const code = await createSyncClient(server).createCode('link');
    const typedCode = code
      .toLowerCase()
      .replace('-', ' ')
      .replaceAll('0', 'o')
      .replaceAll('1', 'l');
    await createSyncClient(server).redeem(typedCode).expect(204);
  });

  it('refuses a used code', async () => {
    const code = await createSyncClient(server).createCode('link');
    await createSyncClient(server).redeem(code).expect(204);
    await createSyncClient(server).redeem(code).expect(404);
  });

  it('refuses an expired code', async () => {
    const code = await createSyncClient(server).createCode('link');
    clock.advance(LINK_CODE_LIFETIME_SECONDS * 1000);
    await createSyncClient(server).redeem(code).expect(404);
  });

  it('does not spend a code that is entered on its own device', async () => {
    const host = createSyncClient(server);
    const code = await host.createCode('link');
    await host.redeem(code).expect(409);
    await createSyncClient(server).redeem(code).expect(204);
  });
});

describe('recovery codes', () => {
  it('restores the group on each new install, however much later', async () => {
    const original = createSyncClient(server);
    const play = buildPlay();
    await original.push([play]);
    const code = await original.createCode('recovery');
    clock.advance(1000 * 86_400_000);

    for (const reinstall of [createSyncClient(server), createSyncClient(server)]) {
      await reinstall.redeem(code).expect(204);
      expect(await reinstall.pullKeys()).toEqual([play.key]);
    }
  });

  it('refuses a code that was replaced', async () => {
    const owner = createSyncClient(server);
    const code = await owner.createCode('recovery');
    await owner.createCode('recovery');
    await createSyncClient(server).redeem(code).expect(404);
  });

  it('accepts a code whose group was merged into another', async () => {
    const guest = createSyncClient(server);
    const code = await guest.createCode('recovery');
    await guest.redeem(await createSyncClient(server).createCode('link'));
    await createSyncClient(server).redeem(code).expect(204);
  });

  it('stores neither the code nor the install id', async () => {
    const owner = createSyncClient(server);
    const code = await owner.createCode('recovery');

    const rows = await server.db.selectFrom(['sync_codes', 'sync_devices']).selectAll().execute();

    const storedText = JSON.stringify(rows).replaceAll('-', '');
    expect(storedText).not.toContain(code.replaceAll('-', ''));
    expect(storedText).not.toContain(owner.http.installId.replaceAll('-', ''));
  });
});

describe('unlinking', () => {
  it('answers 401 to the unlinked device', async () => {
    const { unlinked } = await createUnlinkedPair();
    await unlinked.http.get('/sync').expect(401);
    await unlinked.push([buildPlay()]).expect(401);
    await unlinked.http.get('/sync/devices').expect(401);
    await unlinked.http.post('/sync/link-codes').expect(401);
    await unlinked.http.post('/sync/recovery-codes').expect(401);
  });

  it('gives an unlinked device an empty group when it registers again', async () => {
    const { unlinked } = await createUnlinkedPair();
    await unlinked.register();
    expect(await unlinked.pullKeys()).toEqual([]);
  });

  it('still answers 401 after an enrollment gave the device a new group', async () => {
    const { unlinked } = await createUnlinkedPair();
    await ensureOwnerId(server.db, unlinked.http.installHash);
    await unlinked.http.get('/sync').expect(401);
  });

  it('lets an unlinked device return with a new code', async () => {
    const { remaining, unlinked } = await createUnlinkedPair();
    await unlinked.redeem(await remaining.createCode('link')).expect(204);
    expect(await unlinked.pullKeys()).toHaveLength(1);
  });

  it('cancels a link code that the unlinked device created', async () => {
    const [remaining, unlinked] = await createLinkedClients(server);
    const code = await unlinked.createCode('link');
    await remaining.http.delete(`/sync/devices/${await unlinked.getDeviceId()}`);
    await unlinked.redeem(code).expect(404);
  });

  it("cannot unlink another group's device", async () => {
    const [owner] = await createLinkedClients(server);
    const [stranger] = await createLinkedClients(server);
    await stranger.http.delete(`/sync/devices/${await owner.getDeviceId()}`).expect(404);
  });

  it('refuses to unlink the only device', async () => {
    const client = createSyncClient(server);
    await client.register();
    await client.http.delete(`/sync/devices/${await client.getDeviceId()}`).expect(409);
  });
});

describe('DELETE /sync', () => {
  it('answers 401 to every device of the group afterwards', async () => {
    const clients = await createLinkedClients(server);
    await clients[0].http.delete('/sync').expect(204);
    for (const client of clients) await client.push([buildPlay()]).expect(401);
  });

  it('removes the records and the recovery code', async () => {
    const client = createSyncClient(server);
    const play = buildPlay();
    await client.push([play]);
    const code = await client.createCode('recovery');

    await client.http.delete('/sync');

    const query = server.db.selectFrom('sync_records').selectAll().where('key', '=', play.key);
    expect(await query.execute()).toEqual([]);
    await createSyncClient(server).redeem(code).expect(404);
  });

  it('leaves the former group of an unlinked device alone', async () => {
    const { remaining, unlinked } = await createUnlinkedPair();
    await unlinked.http.delete('/sync').expect(204);
    expect(await remaining.pullKeys()).toHaveLength(1);
  });

  it('creates no group for an install that has none', async () => {
    const { http } = createSyncClient(server);
    await http.delete('/sync').expect(204);
    expect(await findOwnerId(server.db, http.installHash)).toBeNull();
  });
});
