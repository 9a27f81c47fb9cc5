import { useQuery } from '@tanstack/react-query';

import { getPressingId, type AlbumReference } from '@/features/albums/album-reference';
import type { LinerNotes } from '@/lib/api/api-types';
import { isOfflineError } from '@/lib/api/request-data';
import { useRuntime } from '@/runtime/runtime-context';

export type LinerNotesResult = { retry(): void } & (
  | { status: 'loading' | 'offline' | 'failed' }
  /** `savedAtMs` is null unless the notes come from the device's cache. */
  | { status: 'loaded'; notes: LinerNotes; savedAtMs: number | null }
);

/** Shows the saved notes at once, and replaces them when the server answers. */
export function useLinerNotes(reference: AlbumReference): LinerNotesResult {
  const { linerNotes } = useRuntime();
  const pressingId = getPressingId(reference);
  const serverQuery = useQuery(linerNotes.createQuery(pressingId));
  const cacheQuery = useQuery({
    queryKey: ['saved-liner-notes', pressingId],
    queryFn: () => linerNotes.cache.read(pressingId),
    gcTime: 0,
  });
  const retry = (): void => void serverQuery.refetch();

  if (serverQuery.data)
    return { status: 'loaded', notes: serverQuery.data, savedAtMs: null, retry };
  if (cacheQuery.data) return { status: 'loaded', ...cacheQuery.data, retry };
  if (serverQuery.isPending || cacheQuery.isPending) return { status: 'loading', retry };
  return { status: isOfflineError(serverQuery.error) ? 'offline' : 'failed', retry };
}
