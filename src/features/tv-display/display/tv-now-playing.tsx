import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useNowPlaying } from '@/features/listening/use-now-playing';
import { useSetting } from '@/features/settings/use-setting';
import { joinDetails } from '@/lib/format';

import { DISC_OVERHANG_RATIO, TvCover } from './tv-cover';
import { TvDetails } from './tv-details';
import { useTvMetrics } from './tv-metrics';
import { TvProgressBar } from './tv-progress-bar';

const LAYOUT_UNITS = {
  landscape: { cover: 66, body: 74, columnGap: 6 },
  portrait: { cover: 46, columnGap: 4 },
};

export function TvNowPlaying(): ReactElement {
  const { unit, isPortrait, marginX, marginY } = useTvMetrics();
  const { album, side, progress } = useNowPlaying((state) => state);
  const mode = useSetting('mode');
  const { cover, columnGap } = LAYOUT_UNITS[isPortrait ? 'portrait' : 'landscape'];
  const bodyStyle = isPortrait
    ? styles.portraitBody
    : [styles.landscapeBody, { height: LAYOUT_UNITS.landscape.body * unit }];
  const pressing =
    mode === 'vinyl' && !isPortrait && [album?.label, album?.catalogNo].filter(Boolean).join(' ');

  return (
    <View
      style={[
        styles.screen,
        { paddingHorizontal: marginX, paddingVertical: marginY, gap: 5 * unit },
      ]}
    >
      <View style={[bodyStyle, { gap: columnGap * unit }]}>
        <View
          style={[styles.cover, !isPortrait && { width: cover * (1 + DISC_OVERHANG_RATIO) * unit }]}
        >
          <TvCover size={cover * unit} />
        </View>
        <TvDetails />
      </View>
      {progress !== null && (
        <TvProgressBar
          progress={progress}
          side={mode === 'vinyl' ? side : null}
          caption={joinDetails([pressing, album?.attribution?.text])}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'center' },
  landscapeBody: { flexDirection: 'row' },
  portraitBody: { flex: 1 },
  cover: { alignItems: 'center', justifyContent: 'center' },
});
