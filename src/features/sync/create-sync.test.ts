import { buildNewPlay, listTrackTitles } from '@test/history/test-history';
import { createFakeSyncServer, type FakeSyncServer } from '@test/sync/fake-sync-server';
import { createTestDevice, type TestDevice } from '@test/sync/test-device';

const YEAR_MS = 365 * 86_400_000;
const SYNC_DEADLINE_MS = 30_000;

let server: FakeSyncServer;
let phone: TestDevice;
let tablet: TestDevice;

const waitForSync = () => jest.advanceTimersByTimeAsync(SYNC_DEADLINE_MS);
const getSettings = (device: TestDevice) => device.settings.store.getState();

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-05-20T19:00:00Z') });
  server = createFakeSyncServer();
  phone = await createTestDevice(server);
  tablet = await createTestDevice(server);
  await waitForSync();
});
afterEach(() => jest.clearAllTimers());

describe('plays', () => {
  it('removes a deleted play from another device within 30 s', async () => {
    const playId = await phone.history.recordPlay(buildNewPlay());
    await waitForSync();
    expect(await listTrackTitles(tablet.history)).toEqual(['Low Tide']);

    await phone.history.deletePlay(playId);
    await waitForSync();

    expect(await listTrackTitles(tablet.history)).toEqual([]);
  });

  it('brings a play back on another device when a synced deletion is undone', async () => {
    await phone.history.recordPlay(buildNewPlay());
    const [play] = (await phone.history.listPlays({ limit: 1 })).plays;
    await phone.history.deletePlay(play.id);
    await waitForSync();

    await phone.history.restorePlay(play);
    await waitForSync();

    expect(await listTrackTitles(tablet.history)).toEqual(['Low Tide']);
  });

  it('uploads the queue after a restart', async () => {
    phone.link.state = 'offline';
    await phone.history.recordPlay(buildNewPlay());
    await phone.restart();

    phone.reconnect();
    await waitForSync();

    expect(await listTrackTitles(tablet.history)).toEqual(['Low Tide']);
  });

  it('downloads the history again after its database was lost', async () => {
    await phone.history.recordPlay(buildNewPlay());
    await waitForSync();

    await phone.disk.destroy();
    await waitForSync();

    expect(await listTrackTitles(phone.history)).toEqual(['Low Tide']);
  });

  it('uploads synced plays again to a group that lacks them', async () => {
    await phone.history.recordPlay(buildNewPlay());
    await waitForSync();

    server.replaceGroup();
    const laptop = await createTestDevice(server);
    await waitForSync();

    expect(await listTrackTitles(laptop.history)).toEqual(['Low Tide']);
  });

  it('recovers from a corrupt cursor', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    await tablet.disk.setSyncCursor('garbage');
    await phone.history.recordPlay(buildNewPlay());
    await waitForSync();
    expect(await listTrackTitles(tablet.history)).toEqual(['Low Tide']);
  });

  it('keeps the queue when the sync state is corrupt', async () => {
    await phone.history.recordPlay(buildNewPlay());
    phone.storage.keyValue.values.set('sync', '{"ver');

    await phone.restart();
    await waitForSync();

    expect(await listTrackTitles(tablet.history)).toEqual(['Low Tide']);
  });
});

describe('settings and record uses', () => {
  it('keeps edits of different settings on two devices', async () => {
    phone.settings.update({ mode: 'cd' });
    tablet.settings.update({ visualStyle: 'particleField' });
    await waitForSync();
    expect(getSettings(phone)).toMatchObject({ mode: 'cd', visualStyle: 'particleField' });
  });

  it('keeps micOn and useLoops on the device', async () => {
    phone.settings.update({ micOn: false, useLoops: true });
    await waitForSync();
    expect(getSettings(tablet)).toMatchObject({ micOn: true, useLoops: false });
  });

  it("does not let a new device's defaults replace a choice", async () => {
    phone.settings.update({ mode: 'radio' });
    await waitForSync();
    const laptop = await createTestDevice(server, { clockErrorMs: YEAR_MS });
    await waitForSync();
    expect([phone, laptop].map((device) => getSettings(device).mode)).toEqual(['radio', 'radio']);
  });

  it('gives a new device the earliest firstLaunchAt', async () => {
    const laptop = await createTestDevice(server);
    await waitForSync();
    expect(getSettings(laptop).firstLaunchAt).toBe('2027-05-20T19:00:00.000Z');
  });

  it.each([YEAR_MS, -YEAR_MS])(
    'orders offline edits by true time with a clock error of %d ms',
    async (errorMs) => {
      phone.clock.errorMs = errorMs;
      phone.link.state = 'offline';
      phone.settings.update({ mode: 'cd' });
      await waitForSync();
      tablet.settings.update({ mode: 'radio', visualStyle: 'particleField' });
      await waitForSync();
      phone.settings.update({ visualStyle: 'fractalFlames' });

      phone.reconnect();
      await waitForSync();

      expect(getSettings(tablet)).toMatchObject({ mode: 'radio', visualStyle: 'fractalFlames' });
    },
  );

  it('moves a record use on the other device too', async () => {
    phone.quota.store.setState({ trial: { checkedAtMs: 0, remainingMs: 0 } });
    phone.quota.claimRecord('master-1');
    await waitForSync();

    phone.quota.moveRecordUse('master-1', 'master-2');
    await waitForSync();

    const uses = tablet.quota.store.getState().recordUses.filter((use) => !use.deleted);
    expect(uses.map((use) => use.albumId)).toEqual(['master-2']);
  });
});

describe('failures', () => {
  it('sends no request while sync is off', async () => {
    const laptop = await createTestDevice(server, { syncOn: false });
    await laptop.history.recordPlay(buildNewPlay());
    laptop.reconnect();
    await waitForSync();
    expect(laptop.link.requests).toEqual([]);
  });

  it('backs off while offline', async () => {
    phone.link.state = 'offline';
    await jest.advanceTimersByTimeAsync(600_000);
    phone.link.requests = [];
    await jest.advanceTimersByTimeAsync(600_000);
    expect(phone.link.requests.length).toBeLessThanOrEqual(10);
  });

  it('syncs at once when the network returns', async () => {
    phone.link.state = 'offline';
    await jest.advanceTimersByTimeAsync(600_000);
    phone.reconnect();
    await jest.advanceTimersByTimeAsync(1);
    expect(phone.sync.store.getState().problem).toBeNull();
  });

  it('turns sync off with a notice at a 401 and keeps the history', async () => {
    await phone.history.recordPlay(buildNewPlay());
    phone.link.state = 'unlinked';
    await phone.restart();
    await waitForSync();

    expect(getSettings(phone).syncOn).toBe(false);
    expect(phone.sync.store.getState().problem).toBe('unlinked');
    expect(await listTrackTitles(phone.history)).toEqual(['Low Tide']);
  });

  it('syncs again when the user turns it on after a 401', async () => {
    phone.link.state = 'unlinked';
    await waitForSync();
    phone.settings.update({ syncOn: true });
    await waitForSync();
    expect(phone.sync.store.getState().problem).toBeNull();
  });

  it('keeps downloading, without repeating the upload, while the storage is full', async () => {
    phone.link.state = 'storageFull';
    await phone.history.recordPlay(buildNewPlay());
    await waitForSync();
    phone.link.requests = [];
    await waitForSync();

    expect(new Set(phone.link.requests)).toEqual(new Set(['pull']));
    expect(phone.sync.store.getState().problem).toBe('storageFull');
  });

  it('uploads nothing after deleteRemoteData', async () => {
    await phone.history.recordPlay(buildNewPlay());
    await phone.sync.deleteRemoteData();
    await waitForSync();
    expect(phone.link.requests.at(-1)).toBe('delete');
  });

  it('stays on when deleteRemoteData fails', async () => {
    phone.link.state = 'offline';
    await expect(phone.sync.deleteRemoteData()).rejects.toThrow('Offline');
    expect(getSettings(phone).syncOn).toBe(true);
  });
});
