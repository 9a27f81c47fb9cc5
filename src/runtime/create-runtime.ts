import type { QueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { createAlbumLibrary, type AlbumLibrary } from '@/features/albums/create-album-library';
import { createQuota, type Quota } from '@/features/billing/create-quota';
import { createSubscription, type Subscription } from '@/features/billing/create-subscription';
import { createEnrollment, type Enrollment } from '@/features/enrollment/create-enrollment';
import { createHistory, type History } from '@/features/history/create-history';
import { removeDuplicatePlays } from '@/features/history/duplicate-plays';
import {
  createLinerNotes,
  type LinerNotesLibrary,
} from '@/features/liner-notes/create-liner-notes';
import { createListening } from '@/features/listening/create-listening';
import type { Listening } from '@/features/listening/listening';
import { createLoops, type Loops } from '@/features/loops/create-loops';
import { createSettings, type Settings } from '@/features/settings/create-settings';
import { createSync, type Sync } from '@/features/sync/create-sync';
import { getDeviceProfile } from '@/features/sync/device-profile';
import { createSyncApi } from '@/features/sync/sync-api';
import { createTvDisplay, type TvDisplay } from '@/features/tv-display/create-tv-display';
import {
  createAudioAnalysis,
  type AudioAnalysis,
} from '@/features/visualizer/create-audio-analysis';
import type { DeviceStorage } from '@/lib/persisted-store';
import { createModalQueue, type ModalQueue } from '@/lib/modal-queue';
import { createToasts, type Toasts } from '@/lib/toasts';

import { createDeviceStorage } from './create-device-storage';
import { createQueryClient, refetchFailedQueries } from './create-query-client';
import type { Services } from './services';

/** The running app: every feature's state and actions, shared by the device's and the TV's roots. */
export interface Runtime {
  services: Services;
  storage: DeviceStorage;
  queryClient: QueryClient;
  toasts: Toasts;
  modalQueue: ModalQueue;
  settings: Settings;
  subscription: Subscription;
  quota: Quota;
  albums: AlbumLibrary;
  history: History;
  listening: Listening;
  enrollment: Enrollment;
  linerNotes: LinerNotesLibrary;
  sync: Sync;
  audioAnalysis: AudioAnalysis;
  loops: Loops;
  tvDisplay: TvDisplay;
  stop(): void;
}

/** Loads the stored state and starts the features, each after those that it depends on. */
export async function createRuntime(services: Services): Promise<Runtime> {
  const { api, appPresence, clock, externalDisplay, historyStorage, loopMedia, network } = services;
  const toasts = createToasts();
  const storage = createDeviceStorage(services.keyValueStorage, toasts);
  const queryClient = createQueryClient();
  const unsubscribeFromNetwork = network.subscribe((isOnline) => {
    if (isOnline) void refetchFailedQueries(queryClient);
  });

  const settings = await createSettings(storage, clock);
  const subscription = await createSubscription(services.billing, storage, appPresence, clock);
  const quota = await createQuota({
    storage,
    clock,
    settings,
    entitlementStore: subscription.store,
  });
  const albums = await createAlbumLibrary(api, queryClient, storage);
  const loops = await createLoops({ loopMedia, storage, settings, clock });
  const history = createHistory({ historyStorage, storage, clock, createId: randomUUID });
  const stopRemovingDuplicates = removeDuplicatePlays(history);
  const listening = createListening({ services, settings, albums, quota, history });
  const { nowPlayingStore } = listening;
  const enrollment = await createEnrollment({
    api,
    network,
    queryClient,
    storage,
    settings,
    listening,
    createId: randomUUID,
  });
  const linerNotes = await createLinerNotes({ api, clock, storage, queryClient, nowPlayingStore });
  const sync = await createSync({
    syncApi: createSyncApi(api),
    device: getDeviceProfile(),
    history,
    settings,
    quota,
    storage,
    clock,
    network,
    appPresence,
    toasts,
  });

  return {
    services,
    storage,
    queryClient,
    toasts,
    modalQueue: createModalQueue(),
    settings,
    subscription,
    quota,
    albums,
    history,
    listening,
    enrollment,
    linerNotes,
    sync,
    audioAnalysis: createAudioAnalysis({ listening, settings, clock }),
    loops,
    tvDisplay: createTvDisplay({ externalDisplay, toasts }),
    stop() {
      [sync, linerNotes, enrollment, listening, history, subscription].forEach((feature) =>
        feature.stop(),
      );
      stopRemovingDuplicates();
      unsubscribeFromNetwork();
      queryClient.clear();
    },
  };
}
