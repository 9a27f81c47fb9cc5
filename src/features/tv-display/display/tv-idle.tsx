import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useNowPlaying } from '@/features/listening/use-now-playing';
import { getStatusText } from '@/features/now-playing/status-text';
import { useSetting } from '@/features/settings/use-setting';

import { FadeInView } from './fade-in-view';
import { useTvMetrics } from './tv-metrics';
import { TvStatusPill } from './tv-status-pill';
import { TvText } from './tv-text';

/** The caption over the mosaic. It can stay up for hours, so none of it is full white. */
export function TvIdle(): ReactElement {
  const { unit, marginX, marginY } = useTvMetrics();
  const nowPlaying = useNowPlaying((state) => state);
  const { title, message } = getStatusText(nowPlaying, useSetting('mode'));
  return (
    <FadeInView
      style={[
        styles.caption,
        { paddingHorizontal: marginX, paddingBottom: marginY + 2 * unit, gap: 1.2 * unit },
      ]}
    >
      <TvStatusPill />
      <TvText role="heading" variant="hero" tone="secondaryText" numberOfLines={2}>
        {title}
      </TvText>
      <TvText tone="secondaryText" numberOfLines={2}>
        {message}
      </TvText>
    </FadeInView>
  );
}

const styles = StyleSheet.create({
  caption: { flex: 1, justifyContent: 'flex-end', alignItems: 'flex-start' },
});
