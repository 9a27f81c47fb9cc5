import type { SettingsValues } from '@/features/settings/settings-schema';
import { buildAlbum, buildMatch, buildSide } from '@test/factories';
import { createErrorResponse, delayResponse } from '@test/fake-server';
import { SECOND_MS } from '@test/listening/test-albums';
import { startTestApp } from '@test/listening/test-app';
import { createMusic } from '@test/listening/test-sounds';
import { EXPIRED_TRIAL } from '@test/start-runtime';

const album = buildAlbum();
const hitsAlbum = buildAlbum({
  id: 'master-2',
  sourceId: 22,
  title: 'The Hits',
  sides: [buildSide('A', ['Encore', 'Low Tide'])],
});

const otherAlbum = buildAlbum({ id: 'master-3', sides: [buildSide('A', ['Encore'])] });

let app: Awaited<ReturnType<typeof startTestApp>>;

async function startApp(settings: Partial<SettingsValues> = {}) {
  app = await startTestApp({ settings });
  return { ...app.services, room: app.room };
}

async function startPlaying(settings: Partial<SettingsValues> = {}) {
  const context = await startApp(settings);
  app.room.dropNeedle(album, 'Low Tide');
  await app.room.advance(11 * SECOND_MS);
  return context;
}

const exhaustQuota = () =>
  ['a', 'b', 'c'].forEach((albumId) => app.runtime.quota.claimRecord(albumId));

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
    expect(await app.listPlays()).toHaveLength(1);
  });
});

describe('recognition', () => {
  it('shows the album 11 s after the music starts', async () => {
    await startPlaying();
    expect(app.getNowPlaying()).toMatchObject({ status: 'playing', album: { id: album.id } });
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
    expect(app.getNowPlaying()).toMatchObject(expected);
  });

  it('failure case 8: aborts a stalled request at 8 s and takes no quota for its late answer', async () => {
    const { room, server } = await startApp(EXPIRED_TRIAL);
    const signals: AbortSignal[] = [];
    room.dropNeedle(album, 'Low Tide');
    server.setRoute('POST /recognize', ({ signal }) => {
      signals.push(signal);
      return delayResponse(buildMatch(album, 2), 9 * SECOND_MS);
    });
    await room.advance(22 * SECOND_MS);
    expect(signals[0].aborted).toBe(true);
    expect(app.listCountedAlbumIds()).toEqual([]);
  });

  it('failure case 7: plays on without a query while the level hovers around the gate', async () => {
    const { room } = await startPlaying();
    const statuses = new Set<string>();
    app.runtime.listening.nowPlayingStore.subscribe(({ status }) => statuses.add(status));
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
    app.runtime.listening.nowPlayingStore.subscribe(({ status }) => statuses.add(status));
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
    expect(app.getNowPlaying().track?.title).toBe('Lantern');
  });

  it('failure case 1: prefers the album that the user chose earlier', async () => {
    const { room, server } = await startApp();
    const { id: albumId, sourceId, title, artist, year } = hitsAlbum;
    const otherAlbums = [{ albumId, sourceId, title, artist, year }];
    app.runtime.albums.rememberChoice(hitsAlbum);
    server.addAlbum(hitsAlbum);
    room.dropNeedle(album, 'Low Tide');
    server.setRoute('POST /recognize', () => buildMatch(album, 2, { otherAlbums }));
    await room.advance(11 * SECOND_MS);
    expect(app.getNowPlaying().album?.title).toBe('The Hits');
  });

  it('stays on the corrected album when the server repeats the wrong match', async () => {
    const { room } = await startPlaying();
    app.runtime.listening.beginCorrection();
    app.runtime.listening.startTrack(otherAlbum, 1);
    await room.advance(12 * SECOND_MS);
    expect(app.getNowPlaying()).toMatchObject({ status: 'playing', album: { id: otherAlbum.id } });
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
    expect(await app.listPlays()).toMatchObject([
      { trackTitle: 'Low Tide', sourceId, artUrl, mode: 'vinyl' },
    ]);
  });

  it('writes the play when the lookup fails, and adds the cover after the retry', async () => {
    const { room, server } = await startApp();
    room.dropNeedle(album, 'Low Tide');
    server.setRoute(`GET /albums/release-${album.sourceId}`, () => createErrorResponse(502));
    await room.advance(20 * SECOND_MS);
    expect(await app.listPlays()).toMatchObject([{ artUrl: null }]);
    server.addAlbum(album);
    await room.advance(30 * SECOND_MS);
    expect(await app.listPlays()).toMatchObject([{ artUrl: album.artUrl }]);
  });

  it('corrects the play after "Wrong album?"', async () => {
    const { room } = await startPlaying();
    app.runtime.listening.changeAlbum(hitsAlbum);
    await room.advance(10 * SECOND_MS);
    expect(await app.listPlays()).toMatchObject([
      { trackTitle: 'Low Tide', albumTitle: 'The Hits' },
    ]);
  });

  it('replaces the play when the user corrects it to a track of another album', async () => {
    const { room } = await startPlaying();
    app.runtime.listening.beginCorrection();
    app.runtime.listening.startTrack(otherAlbum, 1);
    await room.advance(SECOND_MS);
    expect(await app.listPlays()).toMatchObject([{ trackTitle: 'Encore' }]);
  });

  it('deletes the wrong play when the user stops the record to learn the right album', async () => {
    const { room } = await startPlaying();
    app.runtime.listening.beginCorrection();
    room.liftNeedle();
    await room.advance(21 * SECOND_MS);
    app.runtime.listening.startSide(otherAlbum, 'A', { isEnrolling: true });
    await room.advance(SECOND_MS);
    expect(await app.listPlays()).toEqual([]);
  });

  it('keeps the play when the user starts another album without "Wrong album?"', async () => {
    const { room } = await startPlaying();
    app.runtime.listening.startSide(otherAlbum, 'A', { isEnrolling: true });
    await room.advance(SECOND_MS);
    expect(await app.listPlays()).toMatchObject([{ trackTitle: 'Low Tide' }]);
  });

  it('keeps the play when the user cancels the correction', async () => {
    const { room } = await startPlaying();
    const endCorrection = app.runtime.listening.beginCorrection();
    endCorrection();
    app.runtime.listening.startSide(otherAlbum, 'A', { isEnrolling: true });
    await room.advance(SECOND_MS);
    expect(await app.listPlays()).toMatchObject([{ trackTitle: 'Low Tide' }]);
  });
});

describe('quota', () => {
  it('moves the record use when the user corrects it to a track of another album', async () => {
    await startPlaying(EXPIRED_TRIAL);
    app.runtime.listening.beginCorrection();
    app.runtime.listening.startTrack(otherAlbum, 1);
    expect(app.listCountedAlbumIds()).toEqual([otherAlbum.id]);
  });

  it('moves the record use after "Wrong album?"', async () => {
    await startPlaying(EXPIRED_TRIAL);
    app.runtime.listening.changeAlbum(hitsAlbum);
    expect(app.listCountedAlbumIds()).toEqual([hitsAlbum.id]);
  });

  it('changes nothing when the chosen album lacks the song', async () => {
    await startPlaying(EXPIRED_TRIAL);
    expect(app.runtime.listening.changeAlbum(otherAlbum)).toBe(false);
    expect(app.listCountedAlbumIds()).toEqual([album.id]);
  });

  it('refuses a manual session over the limit', async () => {
    await startApp(EXPIRED_TRIAL);
    exhaustQuota();
    expect(app.runtime.listening.startTrack(album, 1)).toBe(false);
    expect(await app.listPlays()).toEqual([]);
  });

  it('shows the refused album at once after a purchase', async () => {
    const { room } = await startApp(EXPIRED_TRIAL);
    exhaustQuota();
    room.dropNeedle(album, 'Low Tide');
    await room.advance(11 * SECOND_MS);
    expect(app.getNowPlaying().status).toBe('limitReached');

    app.runtime.subscription.store.setState({ active: true, plan: 'monthly', expiresAt: null });
    await room.advance(0);
    expect(app.getNowPlaying()).toMatchObject({ status: 'playing', track: { title: 'Low Tide' } });
    expect(room.countQueries()).toBe(1);
  });
});
