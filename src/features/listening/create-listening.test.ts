import type { SettingsValues } from '@/features/settings/settings-schema';
import { createRuntime, type Runtime } from '@/runtime/create-runtime';
import { createTestServices } from '@test/create-test-services';
import { buildAlbum, buildMatch, buildSide } from '@test/factories';
import { createErrorResponse } from '@test/fake-server';
import { SECOND_MS } from '@test/listening/test-albums';
import { createTestRoom } from '@test/listening/test-room';
import { createMusic } from '@test/listening/test-sounds';

const album = buildAlbum();
const hitsAlbum = buildAlbum({
  id: 'master-2',
  sourceId: 22,
  title: 'The Hits',
  sides: [buildSide('A', ['Encore', 'Low Tide'])],
});
const AFTER_TRIAL = { firstLaunchAt: '2020-01-01T00:00:00.000Z' };

let runtime: Runtime;

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 4, 20, 19, 0) }));
afterEach(() => runtime.stop());

async function startApp(settings: Partial<SettingsValues> = {}) {
  const services = createTestServices();
  runtime = await createRuntime(services);
  runtime.settings.update({ hasCompletedOnboarding: true, ...settings });
  const room = createTestRoom(services);
  await room.advance(0);
  return { ...services, room };
}

async function startPlaying(settings: Partial<SettingsValues> = {}) {
  const app = await startApp(settings);
  app.room.dropNeedle(album, 'Low Tide');
  await app.room.advance(11 * SECOND_MS);
  return app;
}

const getNowPlaying = () => runtime.listening.nowPlayingStore.getState();
const listPlays = async () => (await runtime.history.listPlays({ limit: 10 })).plays;
const listCountedAlbumIds = () =>
  runtime.quota.store.getState().recordUses.flatMap((use) => (use.deleted ? [] : use.albumId));
const exhaustQuota = () => ['a', 'b', 'c'].forEach((albumId) => runtime.quota.claimRecord(albumId));

describe('microphone', () => {
  it('stays closed until onboarding is complete', async () => {
    const { microphone } = await startApp({ hasCompletedOnboarding: false });
    expect(microphone.openCount).toBe(0);
  });

  it('closes in the background', async () => {
    const { appPresence, microphone } = await startApp();
    appPresence.setInForeground(false);
    expect(microphone.isOpen()).toBe(false);
  });

  it('identifies again on return from the background, without a second play', async () => {
    const { appPresence, room } = await startPlaying();
    appPresence.setInForeground(false);
    await room.advance(10 * SECOND_MS);
    appPresence.setInForeground(true);
    await room.advance(12 * SECOND_MS);
    expect(room.countQueries()).toBe(2);
    expect(await listPlays()).toHaveLength(1);
  });
});

describe('recognition', () => {
  it('shows the album 11 s after the music starts', async () => {
    await startPlaying();
    expect(getNowPlaying()).toMatchObject({ status: 'playing', album: { id: album.id } });
  });

  it('sends a fingerprint and the mode in under 8 KB', async () => {
    const { room, server } = await startApp({ mode: 'cd' });
    let body = '';
    room.dropNeedle(album, 'Low Tide');
    server.setRoute('POST /recognize', async (request) => void (body = await request.text()));
    await room.advance(11 * SECOND_MS);
    expect(JSON.parse(body)).toEqual({ fingerprint: expect.any(String), mode: 'cd' });
    expect(body.length).toBeLessThan(8000);
  });

  it.each([
    [404, { status: 'notFound', notFoundReason: 'noMatch' }],
    [503, { status: 'notFound', notFoundReason: 'serverUnreachable' }],
    [429, { status: 'listening' }],
  ])('maps HTTP %i to %j', async (status, expected) => {
    const { room, server } = await startApp();
    room.dropNeedle(album, 'Low Tide');
    server.setRoute('POST /recognize', () => createErrorResponse(status));
    await room.advance(20 * SECOND_MS);
    expect(getNowPlaying()).toMatchObject(expected);
  });

  it('failure case 8: aborts a stalled request at 8 s and takes no quota for its late answer', async () => {
    const { room, server } = await startApp(AFTER_TRIAL);
    const signals: AbortSignal[] = [];
    room.dropNeedle(album, 'Low Tide');
    server.setRoute('POST /recognize', ({ signal }) => {
      signals.push(signal);
      return new Promise((resolve) => setTimeout(resolve, 9 * SECOND_MS, buildMatch(album, 2)));
    });
    await room.advance(22 * SECOND_MS);
    expect(signals[0].aborted).toBe(true);
    expect(listCountedAlbumIds()).toEqual([]);
  });

  it('failure case 7: plays on without a query while the level hovers around the gate', async () => {
    const { room } = await startPlaying();
    const statuses = new Set<string>();
    runtime.listening.nowPlayingStore.subscribe(({ status }) => statuses.add(status));
    for (let step = 0; step < 12; step++) {
      room.replaceSound(createMusic('Low Tide', step % 2 === 0 ? -44 : -46));
      await room.advance(4 * SECOND_MS);
    }
    expect(statuses.size).toBe(0);
    expect(room.countQueries()).toBe(1);
  });

  it('failure case 7: stays in Playing across a 4 s gap, with one query a track', async () => {
    const { room, server } = await startApp();
    const statuses = new Set<string>();
    room.dropNeedle(album, 'Low Tide');
    const matchOffsetMs = 230 * SECOND_MS;
    const matches = [buildMatch(album, 2, { matchOffsetMs }), buildMatch(album, 3)];
    server.setRoute('POST /recognize', () => matches.shift());
    await room.advance(20 * SECOND_MS);
    runtime.listening.nowPlayingStore.subscribe(({ status }) => statuses.add(status));
    room.liftNeedle();
    await room.advance(4 * SECOND_MS);
    room.dropNeedle(album, 'Lantern');
    await room.advance(30 * SECOND_MS);
    expect([...statuses]).toEqual(['playing']);
    expect(room.countQueries()).toBe(2);
  });

  it('failure case 9: identifies the new track after a needle move of 3.2 s', async () => {
    const { room } = await startPlaying();
    room.liftNeedle();
    await room.advance(3.2 * SECOND_MS);
    room.dropNeedle(album, 'Lantern');
    await room.advance(12 * SECOND_MS);
    expect(getNowPlaying().track?.title).toBe('Lantern');
  });

  it('failure case 1: prefers the album that the user chose earlier', async () => {
    const { room, server } = await startApp();
    const { id: albumId, sourceId, title, artist, year } = hitsAlbum;
    const otherAlbums = [{ albumId, sourceId, title, artist, year }];
    runtime.albums.rememberChoice(hitsAlbum);
    server.addAlbum(hitsAlbum);
    room.dropNeedle(album, 'Low Tide');
    server.setRoute('POST /recognize', () => buildMatch(album, 2, { otherAlbums }));
    await room.advance(11 * SECOND_MS);
    expect(getNowPlaying().album?.title).toBe('The Hits');
  });

  it('keeps the screen awake from the music until Idle', async () => {
    const { appPresence, room } = await startPlaying();
    expect(appPresence.isKeptAwake()).toBe(true);
    room.liftNeedle();
    await room.advance(21 * SECOND_MS);
    expect(appPresence.isKeptAwake()).toBe(false);
  });
});

describe('history', () => {
  it('writes a play with the pressing and the cover', async () => {
    await startPlaying();
    const { sourceId, artUrl } = album;
    expect(await listPlays()).toMatchObject([
      { trackTitle: 'Low Tide', sourceId, artUrl, mode: 'vinyl' },
    ]);
  });

  it('writes the play when the lookup fails, and adds the cover after the retry', async () => {
    const { room, server } = await startApp();
    room.dropNeedle(album, 'Low Tide');
    server.setRoute(`GET /albums/release-${album.sourceId}`, () => createErrorResponse(502));
    await room.advance(20 * SECOND_MS);
    expect(await listPlays()).toMatchObject([{ artUrl: null }]);
    server.addAlbum(album);
    await room.advance(30 * SECOND_MS);
    expect(await listPlays()).toMatchObject([{ artUrl: album.artUrl }]);
  });

  it('corrects the play after "Wrong album?"', async () => {
    const { room } = await startPlaying();
    runtime.listening.changeAlbum(hitsAlbum);
    await room.advance(10 * SECOND_MS);
    expect(await listPlays()).toMatchObject([{ trackTitle: 'Low Tide', albumTitle: 'The Hits' }]);
  });
});

describe('quota', () => {
  it('moves the record use after "Wrong album?"', async () => {
    await startPlaying(AFTER_TRIAL);
    runtime.listening.changeAlbum(hitsAlbum);
    expect(listCountedAlbumIds()).toEqual([hitsAlbum.id]);
  });

  it('changes nothing when the chosen album lacks the song', async () => {
    await startPlaying(AFTER_TRIAL);
    const otherAlbum = buildAlbum({ id: 'master-3', sides: [buildSide('A', ['Encore'])] });
    expect(runtime.listening.changeAlbum(otherAlbum)).toBe(false);
    expect(listCountedAlbumIds()).toEqual([album.id]);
  });

  it('refuses a manual session over the limit', async () => {
    await startApp(AFTER_TRIAL);
    exhaustQuota();
    expect(runtime.listening.startTrack(album, 1)).toBe(false);
    expect(await listPlays()).toEqual([]);
  });

  it('shows the refused album at once after a purchase', async () => {
    const { room } = await startApp(AFTER_TRIAL);
    exhaustQuota();
    room.dropNeedle(album, 'Low Tide');
    await room.advance(11 * SECOND_MS);
    expect(getNowPlaying().status).toBe('limitReached');

    runtime.subscription.store.setState({ active: true, plan: 'monthly', expiresAt: null });
    await room.advance(0);
    expect(getNowPlaying()).toMatchObject({ status: 'playing', track: { title: 'Low Tide' } });
    expect(room.countQueries()).toBe(1);
  });
});
