import { BlurView } from 'expo-blur';
import { useKeepAwake } from 'expo-keep-awake';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { EdgeInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Backdrop } from '@/features/visualizer/backdrop';
import { useRuntime } from '@/runtime/runtime-context';

import { BurnInShift } from './burn-in-shift';
import { CoverMosaic } from './cover-mosaic';
import { TvIdle } from './tv-idle';
import { TvLinerNotes } from './tv-liner-notes';
import { getTvMetrics, TvMetricsContext, type TvMetrics } from './tv-metrics';
import { TvNowPlaying } from './tv-now-playing';
import { TvScrim } from './tv-scrim';
import { TV_COLORS } from './tv-theme';
import { useMosaicArtUrls } from './use-mosaic-art-urls';
import { useTvBackground } from './use-tv-background';

const NOTES_BLUR_INTENSITY = 100;

function TvLayers(): ReactElement {
  const openAlbum = useStore(useRuntime().linerNotes.remoteStore, (remote) => remote.openAlbum);
  const mosaicArtUrls = useMosaicArtUrls();
  return (
    <>
      {mosaicArtUrls === null ? <Backdrop /> : <CoverMosaic artUrls={mosaicArtUrls} />}
      {openAlbum === null ? (
        <>
          {mosaicArtUrls === null && <TvScrim />}
          <BurnInShift>{mosaicArtUrls === null ? <TvNowPlaying /> : <TvIdle />}</BurnInShift>
        </>
      ) : (
        <BlurView tint="dark" intensity={NOTES_BLUR_INTENSITY} style={StyleSheet.absoluteFill}>
          <BurnInShift>
            <TvLinerNotes album={openAlbum} />
          </BurnInShift>
        </BlurView>
      )}
    </>
  );
}

/** The TV display. It fills its parent, and needs `AppProviders` with the dark scheme but no router. */
export function TvDisplayView({ insets }: { insets?: EdgeInsets }): ReactElement {
  // Measured, because on phones the window dimensions are those of the device.
  const [metrics, setMetrics] = useState<TvMetrics | null>(null);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useTvBackground();
  return (
    <View
      testID="tv-display"
      style={styles.display}
      onLayout={({ nativeEvent: { layout } }) =>
        setMetrics(getTvMetrics(layout.width, layout.height, insets))
      }
    >
      {metrics !== null && metrics.unit > 0 && (
        <TvMetricsContext value={metrics}>
          <TvLayers />
        </TvMetricsContext>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  display: { flex: 1, overflow: 'hidden', backgroundColor: TV_COLORS.background },
});
