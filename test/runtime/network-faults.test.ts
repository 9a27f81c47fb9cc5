import { QueryObserver } from '@tanstack/react-query';

import { buildAlbum } from '../factories';
import { createErrorResponse } from '../fake-server';
import { MINUTE_MS, SECOND_MS } from '../listening/test-albums';
import { startTestApp } from '../listening/test-app';
import { addSyncRoutes } from '../sync/add-sync-routes';
import { createFakeSyncServer } from '../sync/fake-sync-server';

const album = buildAlbum();
const PRESSING_ID = `release-${album.sourceId}`;

async function playOffline() {
  const app = await startTestApp();
  app.setOnline(false);
  app.room.dropNeedle(album, 'Low Tide');
  await app.room.advance(20 * SECOND_MS);
  return app;
}

it('says that the server is unreachable when music plays offline', async () => {
  const { getNowPlaying } = await playOffline();

  expect(getNowPlaying().notFoundReason).toBe('serverUnreachable');
});

it('identifies the music when the network returns', async () => {
  const { room, setOnline, getNowPlaying } = await playOffline();

  setOnline(true);
  await room.advance(10 * SECOND_MS);

  expect(getNowPlaying().track?.title).toBe('Low Tide');
});

it('keeps the layout and the bar when the network drops mid-side', async () => {
  const { room, setOnline, getNowPlaying } = await startTestApp();
  room.dropNeedle(album, 'Low Tide');
  await room.advance(11 * SECOND_MS);

  setOnline(false);
  await room.advance(4.5 * MINUTE_MS);

  expect(getNowPlaying()).toMatchObject({
    status: 'notFound',
    track: { title: 'Lantern' },
    progress: { stoppedAtMs: null },
  });
});

it('uploads a play from an offline period when the network returns', async () => {
  const syncServer = createFakeSyncServer();
  const [phone, laptop] = [await startTestApp(), await startTestApp()];
  for (const { services, runtime } of [phone, laptop]) {
    addSyncRoutes(services.server, syncServer);
    runtime.settings.update({ syncOn: true });
  }
  phone.setOnline(false);
  phone.runtime.listening.startTrack(album, 1);
  await jest.advanceTimersByTimeAsync(10 * MINUTE_MS);

  phone.setOnline(true);
  await jest.advanceTimersByTimeAsync(11 * SECOND_MS);

  expect(await laptop.listPlays()).toMatchObject([{ trackTitle: 'First Ferry' }]);
});

it('reloads the notes on screen when the network returns', async () => {
  const { runtime, services, setOnline } = await startTestApp();
  services.server.addAlbum(album);
  setOnline(false);
  const notes = new QueryObserver(runtime.queryClient, runtime.linerNotes.createQuery(PRESSING_ID));
  notes.subscribe(() => {});
  await jest.advanceTimersByTimeAsync(SECOND_MS);

  setOnline(true);
  await jest.advanceTimersByTimeAsync(SECOND_MS);

  expect(notes.getCurrentResult().status).toBe('success');
});

it('saves the notes with the next track after their first fetch failed', async () => {
  const { runtime, services, room } = await startTestApp();
  room.dropNeedle(album, 'Low Tide');
  services.server.setRoute(`GET /albums/${PRESSING_ID}/notes`, () => createErrorResponse(502));
  await room.advance(11 * SECOND_MS);

  room.liftNeedle();
  await room.advance(4 * SECOND_MS);
  room.dropNeedle(album, 'Lantern');
  await room.advance(12 * SECOND_MS);

  expect(await runtime.linerNotes.cache.read(PRESSING_ID)).not.toBeNull();
});
