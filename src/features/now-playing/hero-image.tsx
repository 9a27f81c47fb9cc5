import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Artwork } from '@/components/ui/artwork';
import { DISC_OVERHANG_RATIO, VinylRecord } from '@/components/vinyl-record';
import { SHADOWS } from '@/constants/colors';
import { RADIUS } from '@/constants/layout';
import { useNowPlaying } from '@/features/listening/use-now-playing';
import { useSetting } from '@/features/settings/use-setting';

import { isProgressRunning } from './is-progress-running';
import { WaitingImage } from './waiting-image';

function SessionImage({ width, height }: { width: number; height: number }): ReactElement {
  const nowPlaying = useNowPlaying((state) => state);
  const mode = useSetting('mode');
  const { song, album, side } = nowPlaying;
  const artUrl = album?.artUrl ?? null;
  const squareSize = Math.min(width, height);

  if (song === null && album === null) return <WaitingImage size={squareSize} />;
  if (mode !== 'vinyl') {
    return (
      <View style={styles.cover}>
        <Artwork artUrl={artUrl} size={squareSize} radius={RADIUS.md} isAnimated />
      </View>
    );
  }
  return (
    <VinylRecord
      artUrl={artUrl}
      size={Math.min(width / (1 + DISC_OVERHANG_RATIO), height)}
      isPlaying={isProgressRunning(nowPlaying)}
      sideLabel={side?.label ?? null}
    />
  );
}

interface HeroImageProps {
  width: number;
  minHeight: number;
  maxHeight: number;
}

/** The main picture. It takes the height that its column has to spare, up to `maxHeight`. */
export function HeroImage({ width, minHeight, maxHeight }: HeroImageProps): ReactElement {
  const mode = useSetting('mode');
  const hasRecord = useNowPlaying(({ song, album }) => song !== null || album !== null);
  const [measuredHeight, setMeasuredHeight] = useState<number | null>(null);
  const aspectRatio = hasRecord && mode === 'vinyl' ? 1 + DISC_OVERHANG_RATIO : 1;
  const heightLimit = Math.min(maxHeight, width / aspectRatio);
  return (
    <View
      style={{
        flexGrow: 1,
        width,
        minHeight: Math.min(minHeight, heightLimit),
        maxHeight: heightLimit,
      }}
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen behind another one has no size on desktop.
        if (layout.height > 0) setMeasuredHeight(layout.height);
      }}
    >
      {measuredHeight !== null && (
        <View style={styles.frame}>
          <SessionImage width={width} height={Math.min(measuredHeight, heightLimit)} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  cover: { borderRadius: RADIUS.md, boxShadow: SHADOWS.cover },
});
