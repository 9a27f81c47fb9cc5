import { queryOptions, type UseQueryOptions } from '@tanstack/react-query';

import type { ApiClient } from '@/lib/api/api-client';
import type { Album } from '@/lib/api/api-types';
import { requestWithTimeout } from '@/lib/api/request-data';

/** Longer than a recognition's, because the server may wait for Discogs and Wikipedia. */
export const LOOKUP_TIMEOUT_MS = 25_000;

export function createAlbumQuery(
  api: ApiClient,
  id: string,
): UseQueryOptions<Album, Error, Album, string[]> {
  return queryOptions({
    queryKey: ['album', id],
    queryFn: () =>
      requestWithTimeout(LOOKUP_TIMEOUT_MS, (signal) =>
        api.GET('/albums/{id}', { params: { path: { id } }, signal }),
      ),
  });
}
