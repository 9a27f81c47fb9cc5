import { useQueries } from '@tanstack/react-query';

import { useNowPlaying } from '@/features/listening/use-now-playing';
import type { AlbumSummary } from '@/lib/api/api-types';
import { useRuntime } from '@/runtime/runtime-context';

import { createAlbumQuery } from './album-queries';
import { getPressingId } from './album-reference';
import { listTracks } from './list-tracks';

/** The other albums that hold the current recording. Art and pressing details fill in as they load. */
export function useOtherAlbums(): AlbumSummary[] {
  const { api } = useRuntime().services;
  const otherAlbums = useNowPlaying((nowPlaying) => nowPlaying.otherAlbums);
  const albumQueries = useQueries({
    queries: otherAlbums.map((candidate) => createAlbumQuery(api, getPressingId(candidate))),
  });
  return otherAlbums.map((candidate, index) => {
    const album = albumQueries[index].data;
    return {
      ...candidate,
      id: getPressingId(candidate),
      thumbnailUrl: album?.thumbnailUrl ?? null,
      format: album?.format ?? null,
      label: album?.label ?? null,
      catalogNo: album?.catalogNo ?? null,
      country: null,
      trackCount: album ? listTracks(album).length : null,
    };
  });
}
