import { deleteAllData } from '@/features/settings/delete-all-data';

import { createLearningRoom, TRACK_SECONDS, UNKNOWN_ALBUM } from '../enrollment/learning-room';
import { buildAlbum, buildLinerNotes, buildMatch, buildSide } from '../factories';
import { createErrorResponse, delayResponse } from '../fake-server';
import { buildEvenAlbum, MINUTE_MS, SECOND_MS } from '../listening/test-albums';
import { startTestApp } from '../listening/test-app';
import { createMusic } from '../listening/test-sounds';
import { EXPIRED_TRIAL } from '../start-runtime';
import { addSyncRoutes } from '../sync/add-sync-routes';
import { createFakeSyncServer } from '../sync/fake-sync-server';

const album = buildAlbum();
const hitsAlbum = buildAlbum({
  id: 'master-2',
  sourceId: 22,
  title: 'The Hits',
  sides: [buildSide('A', ['Encore', 'Low Tide'])],
});

describe('the quota', () => {
  it('allows a counted album whose song is also on one that is not counted', async () => {
    const { runtime, services, room, getNowPlaying } = await startTestApp({
      settings: EXPIRED_TRIAL,
    });
    [hitsAlbum.id, 'b', 'c'].forEach((albumId) => runtime.quota.claimRecord(albumId));
    const otherAlbums = [{ ...hitsAlbum, albumId: hitsAlbum.id }];
    services.server.addAlbum(hitsAlbum);
    services.server.setRoute('POST /recognize', () => buildMatch(album, 2, { otherAlbums }));

    room.dropNeedle(album, 'Low Tide');
    await room.advance(11 * SECOND_MS);

    expect(getNowPlaying().album?.title).toBe('The Hits');
  });

  it('failure case 5: takes one use when the next match names another pressing', async () => {
    const { services, room, listCountedAlbumIds } = await startTestApp({ settings: EXPIRED_TRIAL });
    const matches = [
      buildMatch(album, 1, { matchOffsetMs: 235 * SECOND_MS }),
      buildMatch(album, 2, { sourceId: 12 }),
    ];
    services.server.setRoute('POST /recognize', () => matches.shift());

    room.dropNeedle(album, 'First Ferry');
    await room.advance(30 * SECOND_MS);

    expect(room.countQueries()).toBe(2);
    expect(listCountedAlbumIds()).toEqual([album.id]);
  });

  it('notices a renewal while the app stays open', async () => {
    const { runtime, services } = await startTestApp({ settings: EXPIRED_TRIAL });
    const expiresAt = new Date(Date.now() + MINUTE_MS).toISOString();
    runtime.subscription.store.setState({ active: true, plan: 'monthly', expiresAt });
    await services.billing.purchase('monthly');

    await jest.advanceTimersByTimeAsync(3 * MINUTE_MS);

    expect(runtime.quota.getStatus(Date.now()).kind).toBe('subscribed');
  });
});

describe('history', () => {
  it('lists a track once when two linked devices follow it', async () => {
    const syncServer = createFakeSyncServer();
    const devices = [await startTestApp(), await startTestApp()];
    for (const { services, runtime } of devices) {
      addSyncRoutes(services.server, syncServer);
      runtime.settings.update({ syncOn: true });
      runtime.listening.startTrack(album, 1);
    }

    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    const histories = await Promise.all(devices.map(({ listPlays }) => listPlays()));
    expect(histories.map((plays) => plays.length)).toEqual([1, 1]);
  });

  const compilation = buildAlbum({ artist: 'Various' });

  it('failure case 17: stores the artist of the track on a compilation', async () => {
    const { services, room, listPlays } = await startTestApp();
    services.server.setRoute('POST /recognize', () => buildMatch(album, 2, { artist: 'Various' }));

    room.dropNeedle(compilation, 'Low Tide');
    await room.advance(11 * SECOND_MS);

    expect(await listPlays()).toMatchObject([{ artist: 'The Quiet Hours' }]);
  });

  it('takes the printed title and artist when the album loads late', async () => {
    const { services, room, listPlays } = await startTestApp();
    const tags = { trackTitle: 'Low Tide - 2015 Remaster', artist: 'Various' };
    services.server.setRoute('POST /recognize', () => buildMatch(album, 2, tags));
    room.dropNeedle(compilation, 'Low Tide');
    services.server.setRoute(`GET /albums/release-${album.sourceId}`, () =>
      createErrorResponse(502),
    );
    await room.advance(20 * SECOND_MS);

    services.server.addAlbum(compilation);
    await room.advance(30 * SECOND_MS);

    expect(await listPlays()).toMatchObject([
      { trackTitle: 'Low Tide', artist: 'The Quiet Hours' },
    ]);
  });

  it('keeps an earlier play on its pressing when another pressing is started later', async () => {
    const { runtime, room, listPlays } = await startTestApp();
    runtime.listening.startTrack(album, 1);
    await room.advance(30 * SECOND_MS);

    runtime.listening.startSide({ ...album, sourceId: 12 }, 'A', { isEnrolling: false });
    await room.advance(SECOND_MS);

    expect(await listPlays()).toMatchObject([{ sourceId: album.sourceId }]);
  });
});

describe('a side that is being learned', () => {
  it.each(['cd', 'radio'] as const)('is finished after a change to %s mode', async (mode) => {
    const { runtime, services } = await startTestApp();
    const room = createLearningRoom(services);
    runtime.enrollment.learnSide({ album: UNKNOWN_ALBUM, side: UNKNOWN_ALBUM.sides[0] });
    await room.playTracks(TRACK_SECONDS);

    runtime.settings.update({ mode });
    await room.playTracks(TRACK_SECONDS + 4);
    await room.playSilence(10);

    expect(room.uploads).toMatchObject([{ tracks: [{ position: 1 }, { position: 2 }] }]);
  });
});

it('replaces estimated durations when a record is replayed right after it was learned', async () => {
  const estimatedAlbum = buildEvenAlbum({ trackDurationMs: MINUTE_MS, isDurationEstimated: true });
  const measuredAlbum = buildEvenAlbum();
  const { runtime, services, room, getNowPlaying } = await startTestApp();
  runtime.listening.startTrack(estimatedAlbum, 1);
  await room.advance(25 * SECOND_MS);
  services.server.setRoute('POST /recognize', () =>
    buildMatch(measuredAlbum, 2, { isEnrolled: true }),
  );

  room.dropNeedle(measuredAlbum, 'A2');
  await room.advance(11 * SECOND_MS);

  expect(getNowPlaying().progress).toMatchObject({
    durationMs: measuredAlbum.sides[0].durationMs,
    isDurationEstimated: false,
  });
});

describe('a side that was chosen and never played', () => {
  async function abandonSide() {
    const app = await startTestApp();
    app.runtime.enrollment.learnSide({ album, side: album.sides[0] });
    await app.room.advance(SECOND_MS);
    jest.setSystemTime(Date.now() + 60 * MINUTE_MS);
    await app.room.advance(SECOND_MS);
    return app;
  }

  it('lets the screen lock', async () => {
    expect((await abandonSide()).services.appPresence.isKeptAwake()).toBe(false);
  });

  it('is not started by other music an hour later', async () => {
    const { room, listPlays } = await abandonSide();

    room.startSound(createMusic('Radio jingle'));
    await room.advance(10 * SECOND_MS);

    expect(await listPlays()).toEqual([]);
  });
});

describe('"Delete all data"', () => {
  it('is not undone by a download that was under way', async () => {
    const syncServer = createFakeSyncServer();
    const [phone, laptop] = [await startTestApp(), await startTestApp()];
    addSyncRoutes(laptop.services.server, syncServer);
    laptop.runtime.settings.update({ syncOn: true });
    laptop.runtime.listening.startTrack(album, 1);
    await jest.advanceTimersByTimeAsync(2 * SECOND_MS);
    const page = await syncServer.connect().syncApi.pullRecords(null);
    addSyncRoutes(phone.services.server, syncServer);
    phone.services.server.setRoute('GET /sync', () => delayResponse(page, 5 * SECOND_MS));
    phone.runtime.settings.update({ syncOn: true });
    await jest.advanceTimersByTimeAsync(SECOND_MS);

    await deleteAllData(phone.runtime);
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(await phone.listPlays()).toEqual([]);
  });

  it('is not undone by notes that were being fetched', async () => {
    const { runtime, services } = await startTestApp();
    const pressingId = `release-${album.sourceId}`;
    addSyncRoutes(services.server, createFakeSyncServer());
    services.server.setRoute(`GET /albums/${pressingId}/notes`, () =>
      delayResponse(buildLinerNotes(album), 5 * SECOND_MS),
    );
    runtime.listening.startTrack(album, 1);

    await deleteAllData(runtime);
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(await runtime.linerNotes.cache.read(pressingId)).toBeNull();
  });
});
