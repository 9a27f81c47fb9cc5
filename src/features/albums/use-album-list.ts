import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import type { ApiSchemas } from '@/lib/api/api-types';
import { requestWithTimeout } from '@/lib/api/request-data';
import { useSetting } from '@/features/settings/use-setting';
import { useRuntime } from '@/runtime/runtime-context';

import { LOOKUP_TIMEOUT_MS } from './album-queries';

export type AlbumListQuery = UseInfiniteQueryResult<InfiniteData<ApiSchemas['AlbumList']>>;

/** Pages of the search results for `searchText`, or without one, of the pressings of `albumId`. */
export function useAlbumList(searchText: string, albumId: string | null): AlbumListQuery {
  const { api } = useRuntime().services;
  const medium = useSetting('mode') === 'vinyl' ? 'vinyl' : 'any';
  const pressingsId = searchText === '' ? albumId : null;
  return useInfiniteQuery({
    queryKey: ['album-list', searchText, pressingsId, medium],
    enabled: searchText !== '' || pressingsId !== null,
    initialPageParam: 1,
    queryFn: ({ pageParam: page }) =>
      requestWithTimeout(LOOKUP_TIMEOUT_MS, (signal) =>
        pressingsId === null
          ? api.GET('/albums/search', { params: { query: { q: searchText, page } }, signal })
          : api.GET('/albums/{id}/pressings', {
              params: { path: { id: pressingsId }, query: { medium, page } },
              signal,
            }),
      ),
    getNextPageParam: (lastPage) => lastPage.nextPage,
  });
}
