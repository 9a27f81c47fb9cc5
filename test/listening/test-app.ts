import { createTestServices } from '../create-test-services';
import { startRuntime, type RuntimeOptions } from '../start-runtime';
import { createTestRoom } from './test-room';

/** The real runtime in a test room, without screens. */
export async function startTestApp({
  services = createTestServices(),
  settings,
}: RuntimeOptions = {}) {
  const { runtime } = await startRuntime({ services, settings });
  const room = createTestRoom(services);
  await room.advance(0);

  return {
    runtime,
    services,
    room,
    getNowPlaying: () => runtime.listening.nowPlayingStore.getState(),
    getToastMessage: () => runtime.toasts.store.getState().toast?.message,
    listPlays: async () => (await runtime.history.listPlays({ limit: 100 })).plays,
    listCountedAlbumIds: () =>
      runtime.quota.store.getState().recordUses.flatMap((use) => (use.deleted ? [] : use.albumId)),
    setOnline(isOnline: boolean) {
      services.server.isOnline = isOnline;
      services.network.emitChange(isOnline);
    },
  };
}
