import { useQuery } from '@tanstack/react-query';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Backdrop } from '@/features/visualizer/backdrop';
import { useRuntime } from '@/runtime/runtime-context';

import { CoverMosaic } from './cover-mosaic';
import { useTvMetrics } from './tv-metrics';
import { TV_COLORS } from './tv-theme';

const MOSAIC_COVER_COUNT = 28;
/** A wall of fewer covers repeats too visibly, so the visualizer shows instead. */
const MIN_MOSAIC_COVER_COUNT = 2;
const SCRIM_COLORS = [TV_COLORS.clearScrim, TV_COLORS.scrim] as const;

function useRecentArtUrls(): string[] {
  const { history } = useRuntime();
  const revision = useStore(history.store, (state) => state.revision);
  const { data = [] } = useQuery({
    queryKey: ['recent-art-urls', revision],
    queryFn: () => history.getRecentArtUrls(MOSAIC_COVER_COUNT),
    placeholderData: (previousUrls) => previousUrls,
  });
  return data;
}

export function TvBackdrop({ isIdle }: { isIdle: boolean }): ReactElement {
  const artUrls = useRecentArtUrls();
  return isIdle && artUrls.length >= MIN_MOSAIC_COVER_COUNT ? (
    <CoverMosaic artUrls={artUrls} />
  ) : (
    <Backdrop />
  );
}

/** Darkens the backdrop behind the text, and leaves it bright around the cover. */
export function TvScrim(): ReactElement {
  const { isPortrait } = useTvMetrics();
  return (
    <>
      {!isPortrait && (
        <LinearGradient
          colors={SCRIM_COLORS}
          locations={[0.1, 0.52]}
          start={{ x: 0, y: 0.5 }}
          end={{ x: 1, y: 0.5 }}
          style={StyleSheet.absoluteFill}
        />
      )}
      <LinearGradient
        colors={SCRIM_COLORS}
        locations={isPortrait ? [0.1, 0.45] : [0.66, 0.9]}
        style={StyleSheet.absoluteFill}
      />
    </>
  );
}
