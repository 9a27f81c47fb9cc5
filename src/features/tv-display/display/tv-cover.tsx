import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Artwork } from '@/components/ui/artwork';
import { VinylRecord } from '@/components/vinyl-record';
import { useNowPlaying } from '@/features/listening/use-now-playing';
import { isProgressRunning } from '@/features/now-playing/is-progress-running';
import { WaitingImage } from '@/features/now-playing/waiting-image';
import { useSetting } from '@/features/settings/use-setting';

import { useTvMetrics } from './tv-metrics';

/** Just enough to show the turning label. */
const DISC_OVERHANG_RATIO = 0.39;

interface TvCoverProps {
  maxWidth: number;
  maxHeight: number;
}

/** The record in its sleeve, the plain cover outside vinyl mode, or a turntable before a match. */
export function TvCover({ maxWidth, maxHeight }: TvCoverProps): ReactElement {
  const { unit } = useTvMetrics();
  const nowPlaying = useNowPlaying((state) => state);
  const mode = useSetting('mode');
  const { song, album, side } = nowPlaying;
  const artUrl = album?.artUrl ?? null;
  const size = Math.min(maxWidth, maxHeight);

  if (song === null && album === null) {
    return (
      <View style={{ paddingHorizontal: (maxWidth - size) / 2 }}>
        <WaitingImage size={size} />
      </View>
    );
  }
  if (mode === 'vinyl') {
    return (
      <VinylRecord
        artUrl={artUrl}
        size={Math.min(maxWidth / (1 + DISC_OVERHANG_RATIO), maxHeight)}
        overhangRatio={DISC_OVERHANG_RATIO}
        isPlaying={isProgressRunning(nowPlaying)}
        sideLabel={side?.label ?? null}
      />
    );
  }
  const radius = 2 * unit;
  return (
    <View
      style={{
        borderRadius: radius,
        boxShadow: `0 ${2 * unit}px ${6 * unit}px rgba(0, 0, 0, 0.5)`,
      }}
    >
      <Artwork artUrl={artUrl} size={size} radius={radius} isAnimated />
    </View>
  );
}
