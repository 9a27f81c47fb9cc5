import { queryOptions, type UseQueryOptions } from '@tanstack/react-query';

import type { ApiClient } from '@/lib/api/api-client';
import type { Album } from '@/lib/api/api-types';
import { requestData } from '@/lib/api/request-data';
import { runWithTimeout } from '@/lib/api/run-with-timeout';

/** Longer than a recognition's, because the server may wait for Discogs and Wikipedia. */
export const LOOKUP_TIMEOUT_MS = 25_000;

export function createAlbumQuery(
  api: ApiClient,
  id: string,
): UseQueryOptions<Album, Error, Album, string[]> {
  return queryOptions({
    queryKey: ['album', id],
    queryFn: () =>
      runWithTimeout(LOOKUP_TIMEOUT_MS, (signal) =>
        requestData(api.GET('/albums/{id}', { params: { path: { id } }, signal })),
      ),
  });
}
