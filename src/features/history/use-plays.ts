import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import { useRuntime } from '@/runtime/runtime-context';

import type { PlayPage } from './create-history';
import type { PageKey } from './storage/history-storage';

const PLAYS_PER_PAGE = 50;
const PLAYS_KEY = ['plays'];

/** The plays that match `search`, a page at a time. Reloads when the history changes. */
export function usePlays(search: string): UseInfiniteQueryResult<InfiniteData<PlayPage>> {
  const { history, queryClient } = useRuntime();

  useEffect(
    () =>
      history.store.subscribe(async () => {
        // Invalidation alone would let a first load that began before the change finish.
        await queryClient.cancelQueries({ queryKey: PLAYS_KEY });
        await queryClient.invalidateQueries({ queryKey: PLAYS_KEY });
      }),
    [history, queryClient],
  );

  return useInfiniteQuery({
    queryKey: [...PLAYS_KEY, search],
    queryFn: ({ pageParam }) =>
      history.listPlays({ search, after: pageParam, limit: PLAYS_PER_PAGE }),
    initialPageParam: null as PageKey | null,
    getNextPageParam: (page) => page.nextKey,
    placeholderData: keepPreviousData,
    staleTime: 0,
    gcTime: 0,
  });
}
