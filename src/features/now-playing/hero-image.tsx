import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Artwork } from '@/components/ui/artwork';
import { DISC_OVERHANG_RATIO, VinylRecord } from '@/components/vinyl-record';
import { SHADOWS } from '@/constants/colors';
import { RADIUS } from '@/constants/layout';
import { useNowPlaying } from '@/features/listening/use-now-playing';
import { useSetting } from '@/features/settings/use-setting';

import { isProgressRunning } from './is-progress-running';
import { Turntable } from './turntable';

interface HeroImageProps {
  maxWidth: number;
  maxHeight: number;
}

/** The main picture: a turntable until a song is known, then the record or its cover. */
export function HeroImage({ maxWidth, maxHeight }: HeroImageProps): ReactElement {
  const nowPlaying = useNowPlaying((state) => state);
  const mode = useSetting('mode');
  const { status, song, album, side } = nowPlaying;
  const artUrl = album?.artUrl ?? null;
  const squareSize = Math.min(maxWidth, maxHeight);

  if (song === null && album === null) {
    return (
      <Turntable size={squareSize} isActive={status === 'listening' || status === 'identifying'} />
    );
  }
  if (mode !== 'vinyl') {
    return (
      <View style={{ borderRadius: RADIUS.md, boxShadow: SHADOWS.cover }}>
        <Artwork artUrl={artUrl} size={squareSize} radius={RADIUS.md} isAnimated />
      </View>
    );
  }
  return (
    <VinylRecord
      artUrl={artUrl}
      size={Math.min(maxWidth / (1 + DISC_OVERHANG_RATIO), maxHeight)}
      isPlaying={isProgressRunning(nowPlaying)}
      sideLabel={side?.label ?? null}
    />
  );
}
