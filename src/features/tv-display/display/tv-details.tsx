import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLearning, useLearningStatus } from '@/features/enrollment/use-learning';
import { useNowPlaying } from '@/features/listening/use-now-playing';
import { useSetting } from '@/features/settings/use-setting';

import { FadeInView } from './fade-in-view';
import { selectTvContent } from './tv-content';
import { TvCredits } from './tv-credits';
import { useTvMetrics } from './tv-metrics';
import { TvStatusPill } from './tv-status-pill';
import { TvText } from './tv-text';
import { getTitleVariant } from './tv-theme';
import { TvTrackList } from './tv-track-list';

/** The column beside the cover: status, title, artist, album, tracks and credits. */
export function TvDetails(): ReactElement {
  const { unit } = useTvMetrics();
  const nowPlaying = useNowPlaying((state) => state);
  const mode = useSetting('mode');
  const learningStatus = useLearningStatus();
  // A result stays until the remote dismisses it, and must not hide the next record's states.
  const isLearningCurrent = useLearning().phase !== 'finished' || nowPlaying.status === 'sideEnded';
  const { location, title, artist, details, tracks, currentPosition } = selectTvContent(
    nowPlaying,
    mode,
    isLearningCurrent ? learningStatus : null,
  );
  const { song } = nowPlaying;
  const titleVariant = getTitleVariant(title);

  return (
    <View style={[styles.column, { gap: 2.2 * unit }]}>
      <View style={[styles.statusRow, { gap: 2 * unit }]}>
        <TvStatusPill />
        <TvText variant="overline" tone="secondaryText" style={styles.location}>
          {location}
        </TvText>
      </View>
      <FadeInView key={title} style={{ gap: 0.5 * unit }}>
        <TvText
          role="heading"
          variant={titleVariant}
          numberOfLines={titleVariant === 'hero' ? 2 : 3}
        >
          {title}
        </TvText>
        {artist !== '' && (
          <TvText variant="headline" tone="accent" numberOfLines={2}>
            {artist}
          </TvText>
        )}
        {details !== '' && (
          <TvText tone="secondaryText" numberOfLines={tracks.length > 0 && artist !== '' ? 1 : 3}>
            {details}
          </TvText>
        )}
      </FadeInView>
      {tracks.length > 0 && (
        <TvTrackList
          tracks={tracks}
          currentPosition={currentPosition}
          hasPositionLabels={mode === 'vinyl'}
        />
      )}
      {song !== null && currentPosition !== null && (
        <TvCredits key={currentPosition} album={song} trackPosition={currentPosition} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, justifyContent: 'center' },
  statusRow: { flexDirection: 'row', alignItems: 'center' },
  location: { flex: 1 },
});
