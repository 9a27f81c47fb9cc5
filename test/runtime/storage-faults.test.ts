import { DAY_MS } from '@/features/billing/quota-rules';
import { deleteAllData } from '@/features/settings/delete-all-data';

import type { TestServices } from '../create-test-services';
import { createLearningRoom, TRACK_SECONDS, UNKNOWN_ALBUM } from '../enrollment/learning-room';
import { buildAlbum } from '../factories';
import { MINUTE_MS, SECOND_MS } from '../listening/test-albums';
import { startTestApp } from '../listening/test-app';
import { EXPIRED_TRIAL, TEST_START_TIME } from '../start-runtime';
import { addSyncRoutes } from '../sync/add-sync-routes';
import { createFakeSyncServer } from '../sync/fake-sync-server';

const album = buildAlbum();
const STORED_KEYS = [
  'album-choices',
  'enrollment-draft',
  'enrollment-preferences',
  'enrollment-uploads',
  'entitlement',
  'liner-notes-index',
  'loops',
  'quota',
  'settings',
  'sync',
  'sync-edits',
];

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));

/** Makes every write fail. Returns the function that frees the storage. */
function fillStorage({ keyValueStorage, historyStorage }: TestServices): () => void {
  const error = new Error('No space left on device');
  const spies = [
    jest.spyOn(keyValueStorage, 'setItem').mockRejectedValue(error),
    jest.spyOn(historyStorage, 'updateRows').mockRejectedValue(error),
  ];
  return () => spies.forEach((spy) => spy.mockRestore());
}

function corruptValue({ keyValueStorage }: TestServices, key: string): void {
  keyValueStorage.values.set(key, '{"version":1,"sta');
}

describe('with full storage', () => {
  async function playOnFullStorage() {
    const app = await startTestApp({ settings: EXPIRED_TRIAL });
    const freeStorage = fillStorage(app.services);
    app.room.dropNeedle(album, 'Low Tide');
    await app.room.advance(11 * SECOND_MS);
    return { ...app, freeStorage };
  }

  async function restartAfterFreeing() {
    const { services, room, freeStorage } = await playOnFullStorage();
    freeStorage();
    await room.advance(31 * SECOND_MS);
    return startTestApp({ services });
  }

  it('still shows the record', async () => {
    expect((await playOnFullStorage()).getNowPlaying().track?.title).toBe('Low Tide');
  });

  it('asks the user to free some', async () => {
    expect((await playOnFullStorage()).getToastMessage()).toMatch(/Free up some storage/);
  });

  it('saves the play once there is room', async () => {
    const { listPlays } = await restartAfterFreeing();

    expect(await listPlays()).toMatchObject([{ trackTitle: 'Low Tide' }]);
  });

  it('saves the record use once there is room', async () => {
    expect((await restartAfterFreeing()).listCountedAlbumIds()).toEqual([album.id]);
  });

  it('does not repeat the message with every sync', async () => {
    const { runtime, services, getToastMessage } = await startTestApp();
    addSyncRoutes(services.server, createFakeSyncServer());
    runtime.settings.update({ syncOn: true });
    await jest.advanceTimersByTimeAsync(SECOND_MS);
    fillStorage(services);
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    runtime.toasts.dismiss();
    await jest.advanceTimersByTimeAsync(5 * MINUTE_MS);

    expect(getToastMessage()).toBeUndefined();
  });

  it('saves a side that was learned offline once there is room', async () => {
    const { runtime, services, setOnline } = await startTestApp();
    const room = createLearningRoom(services);
    setOnline(false);
    const freeStorage = fillStorage(services);
    runtime.enrollment.learnSide({ album: UNKNOWN_ALBUM, side: UNKNOWN_ALBUM.sides[1] });
    await room.playTracks(TRACK_SECONDS);
    await room.playSilence(10);
    freeStorage();
    await room.playSilence(31);

    services.server.isOnline = true;
    await startTestApp({ services });

    expect(room.uploads).toHaveLength(1);
  });

  it('starts although a corrupt value cannot be set aside', async () => {
    const { services } = await startTestApp();
    corruptValue(services, 'loops');
    fillStorage(services);

    await expect(startTestApp({ services })).resolves.toBeDefined();
  });
});

describe('with a corrupt stored value', () => {
  async function restartWithCorruptValue(key: string) {
    const { runtime, services, room } = await startTestApp({ settings: EXPIRED_TRIAL });
    runtime.listening.startTrack(album, 1);
    await room.advance(0);
    const otherValues = [...services.keyValueStorage.values].filter(([other]) => other !== key);
    corruptValue(services, key);
    return { ...(await startTestApp({ services })), otherValues };
  }

  it.each(STORED_KEYS)('reports the damage to %s', async (key) => {
    expect((await restartWithCorruptValue(key)).getToastMessage()).toMatch(/damaged/);
  });

  it.each(STORED_KEYS)('changes no value other than %s', async (key) => {
    const { services, otherValues } = await restartWithCorruptValue(key);

    expect([...services.keyValueStorage.values]).toEqual(expect.arrayContaining(otherValues));
  });

  it.each(['settings', 'quota'])('keeps the end of the trial when it is %s', async (key) => {
    const { services } = await startTestApp();
    jest.setSystemTime(Date.now() + 5 * DAY_MS);
    corruptValue(services, key);

    const { runtime } = await startTestApp({ services });

    const endsAtMs = TEST_START_TIME.getTime() + 7 * DAY_MS;
    expect(runtime.quota.getStatus(Date.now())).toEqual({ kind: 'trial', endsAtMs });
  });

  it('removes the copy that was set aside with "Delete all data"', async () => {
    const { runtime, services } = await restartWithCorruptValue('album-choices');
    addSyncRoutes(services.server, createFakeSyncServer());

    await deleteAllData(runtime);

    expect(services.keyValueStorage.values.has('album-choices.corrupt')).toBe(false);
  });

  it('removes notes that lost their index with "Delete all data"', async () => {
    const { runtime, services, room } = await startTestApp();
    addSyncRoutes(services.server, createFakeSyncServer());
    services.server.addAlbum(album);
    runtime.listening.startTrack(album, 1);
    await room.advance(SECOND_MS);
    corruptValue(services, 'liner-notes-index');
    const restarted = await startTestApp({ services });

    await deleteAllData(restarted.runtime);

    expect(await runtime.linerNotes.cache.read(`release-${album.sourceId}`)).toBeNull();
  });
});
