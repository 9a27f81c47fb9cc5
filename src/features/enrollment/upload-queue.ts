import type { QueryClient } from '@tanstack/react-query';
import { z } from 'zod';
import type { StoreApi } from 'zustand';

import type { ApiClient } from '@/lib/api/api-client';
import type { ApiSchemas } from '@/lib/api/api-types';
import { ApiError, requestWithTimeout } from '@/lib/api/request-data';
import type { Network } from '@/lib/network';
import {
  openPersistedStore,
  readStoredValue,
  removeStoredValues,
  writeStoredValue,
  type DeviceStorage,
  type StoredFormat,
} from '@/lib/persisted-store';
import { createRetryingWriter } from '@/lib/retrying-writer';
import { createScheduler } from '@/lib/scheduler';

import { refreshEnrollmentQueries } from './enrollment-queries';

const UPLOAD_TIMEOUT_MS = 60_000;
const TRACKS_KEY_PREFIX = 'enrollment-upload.';

const pendingUploadSchema = z.object({
  id: z.string(),
  pressingId: z.string(),
  albumTitle: z.string(),
  thumbnailUrl: z.string().nullable(),
  sideLabel: z.string(),
  trackCount: z.int(),
  /** The first two are sent without the user; the others wait for `retryAll`. */
  status: z.enum(['sending', 'retrying', 'storageFull', 'serverFull', 'rejected']),
});

export type PendingUpload = z.infer<typeof pendingUploadSchema>;
type UploadTracks = ApiSchemas['SideUpload']['tracks'];

export interface UploadQueue {
  /** Oldest first. */
  store: StoreApi<{ uploads: PendingUpload[] }>;
  enqueue(upload: Omit<PendingUpload, 'status' | 'trackCount'>, tracks: UploadTracks): void;
  retryAll(): void;
  discard(isDiscarded: (upload: PendingUpload) => boolean): void;
  /** Runs `task` once no upload is in flight, and starts none until it has ended. */
  runWhilePaused(task: () => Promise<unknown>): Promise<void>;
  deleteLocalData(): Promise<void>;
  stop(): void;
}

interface UploadQueueDependencies {
  api: ApiClient;
  network: Network;
  queryClient: QueryClient;
  storage: DeviceStorage;
}

/** Each side has a key of its own, because Android limits the size of one stored value. */
function getTracksFormat(uploadId: string): StoredFormat<UploadTracks> {
  const schema = z.array(z.object({ position: z.int(), reference: z.string() }));
  return { key: TRACKS_KEY_PREFIX + uploadId, version: 1, schema };
}

function getFailureStatus(error: unknown): PendingUpload['status'] {
  if (!(error instanceof ApiError) || error.status === null) return 'retrying';
  if (error.code === 'enrollment_storage_full') return 'storageFull';
  if (error.code === 'server_storage_full') return 'serverFull';
  return error.status === 400 || error.status === 404 ? 'rejected' : 'retrying';
}

export function isSentAutomatically({ status }: PendingUpload): boolean {
  return status === 'sending' || status === 'retrying';
}

export async function createUploadQueue(
  dependencies: UploadQueueDependencies,
): Promise<UploadQueue> {
  const { api, network, queryClient, storage } = dependencies;
  const store = await openPersistedStore(storage, {
    key: 'enrollment-uploads',
    version: 1,
    schema: z.object({ uploads: z.array(pendingUploadSchema) }),
    initialState: { uploads: [] },
  });
  // Also in memory, so that a side is uploaded even when the device's storage is full.
  const tracksById = new Map<string, UploadTracks>();
  const reportFailure = (error: unknown): void => storage.reportFault('writeFailed', error);
  const writer = createRetryingWriter(reportFailure);
  let isPaused = false;

  async function saveTracks(id: string): Promise<void> {
    const tracks = tracksById.get(id);
    if (tracks) await writeStoredValue(storage, getTracksFormat(id), tracks);
  }

  function discard(isDiscarded: (upload: PendingUpload) => boolean): void {
    const { uploads } = store.getState();
    store.setState({ uploads: uploads.filter((upload) => !isDiscarded(upload)) });
    for (const { id } of uploads.filter(isDiscarded)) {
      tracksById.delete(id);
      storage.keyValue.removeItem(getTracksFormat(id).key).catch(reportFailure);
    }
  }

  function setStatus(id: string, status: PendingUpload['status']): void {
    const { uploads } = store.getState();
    store.setState({
      uploads: uploads.map((upload) => (upload.id === id ? { ...upload, status } : upload)),
    });
  }

  async function sendUpload({ id, pressingId }: PendingUpload): Promise<void> {
    try {
      const tracks = tracksById.get(id) ?? (await readStoredValue(storage, getTracksFormat(id)));
      if (tracks === null) return setStatus(id, 'rejected');
      await requestWithTimeout(UPLOAD_TIMEOUT_MS, (signal) =>
        api.POST('/enrollments', { body: { pressingId, tracks }, signal }),
      );
      discard((upload) => upload.id === id);
      void refreshEnrollmentQueries(queryClient);
    } catch (error) {
      setStatus(id, getFailureStatus(error));
    }
  }

  const scheduler = createScheduler(async (signal) => {
    for (const upload of store.getState().uploads.filter(isSentAutomatically)) {
      const isQueued = store.getState().uploads.some(({ id }) => id === upload.id);
      if (isQueued && !isPaused && !signal.aborted) await sendUpload(upload);
    }
    return !store.getState().uploads.some(({ status }) => status === 'retrying');
  });
  const unsubscribe = network.subscribe((isOnline) => isOnline && scheduler.requestRound(0));
  scheduler.start();

  return {
    store,
    discard,
    enqueue(details, tracks) {
      const upload: PendingUpload = { ...details, trackCount: tracks.length, status: 'sending' };
      discard(
        (older) =>
          older.pressingId === upload.pressingId &&
          older.sideLabel === upload.sideLabel &&
          older.trackCount <= upload.trackCount,
      );
      tracksById.set(upload.id, tracks);
      void writer.submit(() => saveTracks(upload.id));
      store.setState({ uploads: [...store.getState().uploads, upload] });
      scheduler.requestRound(0);
    },
    retryAll() {
      store.getState().uploads.forEach(({ id }) => setStatus(id, 'sending'));
      scheduler.requestRound(0);
    },
    async runWhilePaused(task) {
      isPaused = true;
      try {
        await scheduler.runRoundNow();
        await task();
      } finally {
        isPaused = false;
      }
    },
    deleteLocalData() {
      discard(() => true);
      return removeStoredValues(storage, (key) => key.startsWith(TRACKS_KEY_PREFIX));
    },
    stop() {
      writer.clear();
      unsubscribe();
      scheduler.stop();
    },
  };
}
