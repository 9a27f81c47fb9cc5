import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import type { Settings } from '@/features/settings/create-settings';
import type { Clock } from '@/lib/clock';
import { openPersistedStore, type DeviceStorage } from '@/lib/persisted-store';

import {
  getDefaultLoopName,
  getFileExtension,
  loopNameSchema,
  loopSchema,
  type Loop,
  type LoopSource,
} from './loop';
import type { LoopMedia, PickedVideo } from './loop-media';

export interface ImportFailure {
  loopName: string;
  reason: 'unplayable' | 'storageFull' | 'copyFailed';
}

export interface Loops {
  store: StoreApi<{ loops: Loop[] }>;
  /** By loop id. Resolved again at each start, never stored. */
  sourceStore: StoreApi<Record<string, LoopSource | undefined>>;
  /** Opens the picker and copies the chosen videos. Returns those that were not added. */
  importVideos(): Promise<ImportFailure[]>;
  renameLoop(id: string, name: string): void;
  deleteLoop(loop: Loop): Promise<void>;
  markUnplayable(id: string): void;
  deleteLocalData(): Promise<void>;
}

interface LoopsDependencies {
  loopMedia: LoopMedia;
  storage: DeviceStorage;
  settings: Settings;
  clock: Clock;
}

export async function createLoops({
  loopMedia,
  storage,
  settings,
  clock,
}: LoopsDependencies): Promise<Loops> {
  const store = await openPersistedStore<{ loops: Loop[] }>(storage, {
    key: 'loops',
    version: 1,
    schema: z.object({ loops: z.array(loopSchema) }),
    initialState: { loops: [] },
  });
  const sourceStore = createStore<Record<string, LoopSource | undefined>>(() => ({}));

  async function resolveSource({ id, fileName }: Loop): Promise<void> {
    const uri = await loopMedia.getVideoUri(fileName).catch((error: unknown) => {
      console.warn(`Could not read ${fileName}`, error);
      return null;
    });
    sourceStore.setState({ [id]: uri === null ? { status: 'missing' } : { status: 'ready', uri } });
  }

  function setLoops(loops: Loop[]): void {
    store.setState({ loops });
    if (loops.length === 0) settings.update({ useLoops: false });
  }

  async function importVideo(video: PickedVideo): Promise<ImportFailure | null> {
    const loopName = getDefaultLoopName(video.fileName);
    try {
      const info = await loopMedia.inspectVideo(video.uri);
      if (info === null) return { loopName, reason: 'unplayable' };
      const id = randomUUID();
      const fileName = `${id}${getFileExtension(video.uri)}`;
      if ((await loopMedia.saveVideo(video.uri, fileName)) === 'storageFull') {
        return { loopName, reason: 'storageFull' };
      }
      const addedAt = new Date(clock.now()).toISOString();
      const loop = { id, name: loopName, fileName, durationMs: info.durationMs, addedAt };
      await resolveSource(loop);
      setLoops([...store.getState().loops, loop]);
      return null;
    } catch (error) {
      console.warn(`Could not copy ${video.uri}`, error);
      return { loopName, reason: 'copyFailed' };
    }
  }

  await Promise.all(store.getState().loops.map(resolveSource));

  return {
    store,
    sourceStore,
    async importVideos() {
      const failures: ImportFailure[] = [];
      // One at a time: phones have few hardware decoders.
      for (const video of await loopMedia.pickVideos()) {
        const failure = await importVideo(video);
        if (failure !== null) failures.push(failure);
        await loopMedia.releasePickedVideo(video.uri);
      }
      return failures;
    },
    renameLoop(id, name) {
      const changes = { name: loopNameSchema.parse(name) };
      setLoops(
        store.getState().loops.map((loop) => (loop.id === id ? { ...loop, ...changes } : loop)),
      );
    },
    async deleteLoop({ id, fileName }) {
      await loopMedia.deleteVideo(fileName);
      setLoops(store.getState().loops.filter((loop) => loop.id !== id));
    },
    markUnplayable: (id) => sourceStore.setState({ [id]: { status: 'unplayable' } }),
    async deleteLocalData() {
      await loopMedia.deleteAllVideos();
      setLoops([]);
    },
  };
}
