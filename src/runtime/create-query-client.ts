import { QueryClient } from '@tanstack/react-query';

const STALE_TIME_MS = 10 * 60 * 1000;

/** Requests run and fail while offline, so that screens can say so; each screen offers its own retry. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: STALE_TIME_MS },
      mutations: { networkMode: 'always' },
    },
  });
}

/** Retries the failed queries that a screen is showing. */
export function refetchFailedQueries(queryClient: QueryClient): Promise<void> {
  return queryClient.refetchQueries({
    type: 'active',
    predicate: ({ state }) => state.status === 'error',
  });
}
