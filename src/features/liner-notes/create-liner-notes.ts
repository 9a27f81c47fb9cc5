import { queryOptions, type QueryClient, type UseQueryOptions } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand';

import { LOOKUP_TIMEOUT_MS } from '@/features/albums/album-queries';
import { getPressingId, type AlbumReference } from '@/features/albums/album-reference';
import type { NowPlaying } from '@/features/listening/now-playing';
import type { ApiClient } from '@/lib/api/api-client';
import type { LinerNotes } from '@/lib/api/api-types';
import { requestWithTimeout } from '@/lib/api/request-data';
import type { Clock } from '@/lib/clock';
import type { DeviceStorage } from '@/lib/persisted-store';

import { openNotesCache, type NotesCache } from './notes-cache';

/** What the Liner Notes screen shows, for the TV display to follow. */
export interface NotesRemoteState {
  openAlbum: AlbumReference | null;
  /** From 0 at the top to 1 at the end. */
  scrollFraction: number;
}

export interface LinerNotesLibrary {
  remoteStore: StoreApi<NotesRemoteState>;
  cache: NotesCache;
  /** A query that fetches the notes and saves them on the device. */
  createQuery(pressingId: string): UseQueryOptions<LinerNotes, Error, LinerNotes, string[]>;
  deleteLocalData(): Promise<void>;
  stop(): void;
}

interface LinerNotesDependencies {
  api: ApiClient;
  clock: Clock;
  storage: DeviceStorage;
  queryClient: QueryClient;
  nowPlayingStore: StoreApi<NowPlaying>;
}

export async function createLinerNotes({
  api,
  clock,
  storage,
  queryClient,
  nowPlayingStore,
}: LinerNotesDependencies): Promise<LinerNotesLibrary> {
  const cache = await openNotesCache(storage);
  /** Tells a request that began before `deleteLocalData` not to save its notes. */
  let deletionCount = 0;

  async function saveNotes(pressingId: string, notes: LinerNotes): Promise<void> {
    const savedSourceFailures = (await cache.read(pressingId))?.notes.unavailableSources;
    const isLessComplete =
      notes.unavailableSources.length > (savedSourceFailures?.length ?? Infinity);
    if (!isLessComplete) await cache.write(pressingId, { notes, savedAtMs: clock.now() });
  }

  const createQuery: LinerNotesLibrary['createQuery'] = (pressingId) =>
    queryOptions({
      queryKey: ['liner-notes', pressingId],
      async queryFn() {
        const initialDeletionCount = deletionCount;
        const notes = await requestWithTimeout(LOOKUP_TIMEOUT_MS, (signal) =>
          api.GET('/albums/{id}/notes', { params: { path: { id: pressingId } }, signal }),
        );
        if (deletionCount !== initialDeletionCount) return notes;
        await saveNotes(pressingId, notes).catch((error) =>
          storage.reportFault('writeFailed', error),
        );
        return notes;
      },
    });

  const stop = nowPlayingStore.subscribe(({ album, song }, previous) => {
    if (album === null) return;
    const query = createQuery(getPressingId({ albumId: album.id, sourceId: album.sourceId }));
    const isRetryDue =
      song !== previous.song && queryClient.getQueryState(query.queryKey)?.status === 'error';
    if (album !== previous.album || isRetryDue) void queryClient.prefetchQuery(query);
  });

  const remoteStore = createStore<NotesRemoteState>(() => ({ openAlbum: null, scrollFraction: 0 }));
  return {
    remoteStore,
    cache,
    createQuery,
    deleteLocalData() {
      deletionCount++;
      return cache.clear();
    },
    stop,
  };
}
