import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Artwork } from '@/components/ui/artwork';
import { SleeveIllustration } from '@/components/ui/sleeve-illustration';
import { SHADOWS } from '@/constants/colors';
import { useRuntime } from '@/runtime/runtime-context';

const RADIUS_RATIO = 0.06;
/** From back to front. `offset` is a fraction of the size. */
const COVER_POSITIONS = [
  { offset: -0.46, angle: -9, scale: 0.8 },
  { offset: 0.46, angle: 9, scale: 0.8 },
  { offset: 0, angle: 0, scale: 1 },
];

/** The last three covers that the user played, fanned out. A shorter history gets an illustration. */
export function RecentCovers({ size }: { size: number }): ReactElement {
  const { history } = useRuntime();
  const { data: artUrls = [], isPending } = useQuery({
    queryKey: ['paywall-art-urls'],
    queryFn: () => history.getRecentArtUrls(COVER_POSITIONS.length),
    gcTime: 0,
  });
  if (isPending) return <View style={{ height: size }} />;
  if (artUrls.length < COVER_POSITIONS.length) {
    return <SleeveIllustration icon="infinite" size={size} />;
  }
  const radius = size * RADIUS_RATIO;
  return (
    <View style={{ width: size, height: size }}>
      {COVER_POSITIONS.map(({ offset, angle, scale }, index) => (
        <View
          key={offset}
          style={[
            styles.cover,
            { borderRadius: radius },
            { transform: [{ translateX: offset * size }, { rotate: `${angle}deg` }, { scale }] },
          ]}
        >
          <Artwork
            artUrl={artUrls[COVER_POSITIONS.length - 1 - index]}
            size={size}
            radius={radius}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { position: 'absolute', boxShadow: SHADOWS.floating },
});
