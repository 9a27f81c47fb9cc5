import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useNowPlaying } from '@/features/listening/use-now-playing';
import { useSetting } from '@/features/settings/use-setting';
import { joinDetails } from '@/lib/format';

import { TvCover } from './tv-cover';
import { TvDetails } from './tv-details';
import { useTvMetrics } from './tv-metrics';
import { TvProgressBar } from './tv-progress-bar';

const LANDSCAPE_BODY_UNITS = 77;
/** The box that the cover fits into. A record is wider than its sleeve. */
const COVER_BOX_UNITS = {
  landscape: { maxWidth: 89, maxHeight: 70 },
  portrait: { maxWidth: 60, maxHeight: 48 },
};

export function TvNowPlaying(): ReactElement {
  const { unit, isPortrait, marginX, marginY } = useTvMetrics();
  const { album, side, progress } = useNowPlaying((state) => state);
  const isVinyl = useSetting('mode') === 'vinyl';
  const { maxWidth, maxHeight } = COVER_BOX_UNITS[isPortrait ? 'portrait' : 'landscape'];
  const bodyStyle = isPortrait
    ? [styles.portraitBody, { gap: 4 * unit, paddingTop: 8 * unit }]
    : [
        styles.landscapeBody,
        { gap: (isVinyl ? 6 : 9) * unit, height: LANDSCAPE_BODY_UNITS * unit },
      ];
  const pressing =
    isVinyl && !isPortrait && [album?.label, album?.catalogNo].filter(Boolean).join(' ');

  return (
    <View
      style={[
        styles.screen,
        { paddingHorizontal: marginX, paddingVertical: marginY, gap: 4 * unit },
      ]}
    >
      <View style={bodyStyle}>
        <View style={styles.cover}>
          <TvCover maxWidth={maxWidth * unit} maxHeight={maxHeight * unit} />
        </View>
        <TvDetails />
      </View>
      {progress !== null && (
        <TvProgressBar
          progress={progress}
          side={isVinyl ? side : null}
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
