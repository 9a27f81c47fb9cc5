import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useNowPlaying } from '@/features/listening/use-now-playing';
import { useRuntime } from '@/runtime/runtime-context';

const MAX_COVER_COUNT = 40;
/** A wall of fewer covers repeats too visibly, so the visualizer shows instead. */
const MIN_COVER_COUNT = 3;

/** The covers for the idle mosaic, or null when the mosaic does not show. */
export function useMosaicArtUrls(): string[] | null {
  const { history } = useRuntime();
  const revision = useStore(history.store, (state) => state.revision);
  const isIdle = useNowPlaying(
    ({ status, song }) => song === null && (status === 'idle' || status === 'micOff'),
  );
  const { data: artUrls = [] } = useQuery({
    queryKey: ['recent-art-urls', revision],
    queryFn: () => history.getRecentArtUrls(MAX_COVER_COUNT),
    placeholderData: (previousUrls) => previousUrls,
  });
  return isIdle && artUrls.length >= MIN_COVER_COUNT ? artUrls : null;
}
