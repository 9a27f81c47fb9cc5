import type { QueryClient } from '@tanstack/react-query';
import { z } from 'zod';

import type { ApiClient } from '@/lib/api/api-client';
import type { Album } from '@/lib/api/api-types';
import { ApiError } from '@/lib/api/request-data';
import { openPersistedStore, type DeviceStorage } from '@/lib/persisted-store';

import { createAlbumQuery } from './album-queries';
import { getPressingId, type AlbumReference } from './album-reference';

const MAX_CHOICE_COUNT = 5000;

const choicesSchema = z.object({
  /** Newest first. */
  choices: z.array(z.object({ albumId: z.string(), sourceId: z.number().nullable() })),
});

export interface AlbumLibrary {
  /** Loads the pressing that the user chose for this album, or else the given one. */
  loadAlbum(reference: AlbumReference): Promise<Album>;
  /** Returns the candidate that the user chose most recently, or else the first. */
  chooseCandidate<Candidate extends { albumId: string }>(candidates: Candidate[]): Candidate;
  rememberChoice(album: Album): void;
  deleteLocalData(): void;
}

export async function createAlbumLibrary(
  api: ApiClient,
  queryClient: QueryClient,
  storage: DeviceStorage,
): Promise<AlbumLibrary> {
  const store = await openPersistedStore(storage, {
    key: 'album-choices',
    version: 1,
    schema: choicesSchema,
    initialState: { choices: [] },
  });

  const fetchAlbum = (reference: AlbumReference): Promise<Album> =>
    queryClient.fetchQuery(createAlbumQuery(api, getPressingId(reference)));

  const getOtherChoices = (albumId: string): AlbumReference[] =>
    store.getState().choices.filter((choice) => choice.albumId !== albumId);

  return {
    async loadAlbum(reference) {
      const choice = store.getState().choices.find(({ albumId }) => albumId === reference.albumId);
      if (choice === undefined) return fetchAlbum(reference);
      try {
        return await fetchAlbum(choice);
      } catch (error) {
        const isPressingDeleted = error instanceof ApiError && error.status === 404;
        if (!isPressingDeleted) throw error;
        store.setState({ choices: getOtherChoices(choice.albumId) });
        return fetchAlbum(reference);
      }
    },
    chooseCandidate(candidates) {
      const candidatesById = new Map(candidates.map((candidate) => [candidate.albumId, candidate]));
      const choice = store.getState().choices.find(({ albumId }) => candidatesById.has(albumId));
      return (choice && candidatesById.get(choice.albumId)) ?? candidates[0];
    },
    rememberChoice({ id, sourceId }) {
      const choices = [{ albumId: id, sourceId }, ...getOtherChoices(id)];
      store.setState({ choices: choices.slice(0, MAX_CHOICE_COUNT) });
    },
    deleteLocalData: () => store.setState({ choices: [] }),
  };
}
