import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Artwork } from '@/components/ui/artwork';
import { VinylRecord } from '@/components/vinyl-record';
import { useNowPlaying } from '@/features/listening/use-now-playing';
import { isProgressRunning } from '@/features/now-playing/is-progress-running';
import { Turntable } from '@/features/now-playing/turntable';
import { useSetting } from '@/features/settings/use-setting';

import { useTvMetrics } from './tv-metrics';

export const DISC_OVERHANG_RATIO = 0.24;

/** The record in its sleeve, the plain cover outside vinyl mode, or a turntable before a match. */
export function TvCover({ size }: { size: number }): ReactElement {
  const { unit } = useTvMetrics();
  const nowPlaying = useNowPlaying((state) => state);
  const mode = useSetting('mode');
  const { status, song, album, side } = nowPlaying;
  const artUrl = album?.artUrl ?? null;

  if (song === null && album === null) {
    return <Turntable size={size} isActive={status === 'listening' || status === 'identifying'} />;
  }
  if (mode === 'vinyl') {
    return (
      <VinylRecord
        artUrl={artUrl}
        size={size}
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
