import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Track } from '@/lib/api/api-types';
import { formatApproximateDuration } from '@/lib/format';

import { getVisibleRows } from './track-window';
import { useTvMetrics } from './tv-metrics';
import { TvText } from './tv-text';
import { TV_COLORS } from './tv-theme';

const ROW_HEIGHT_UNITS = 5.2;
const ROW_PADDING_UNITS = 1.8;
/** The measured height is rounded to pixels. */
const ROUNDING_TOLERANCE = 1;

interface TvTrackListProps {
  tracks: Track[];
  currentPosition: number | null;
  /** Shows printed positions ("B2") in place of running numbers. */
  hasPositionLabels: boolean;
}

/** Shrinks to the free height. A long list shows the rows around the current track. */
export function TvTrackList({
  tracks,
  currentPosition,
  hasPositionLabels,
}: TvTrackListProps): ReactElement {
  const { unit } = useTvMetrics();
  const [height, setHeight] = useState(0);
  const currentIndex = tracks.findIndex(({ position }) => position === currentPosition);
  const maxRowCount = Math.floor((height + ROUNDING_TOLERANCE) / (ROW_HEIGHT_UNITS * unit));
  const rowStyle = {
    height: ROW_HEIGHT_UNITS * unit,
    gap: ROW_PADDING_UNITS * unit,
    paddingHorizontal: ROW_PADDING_UNITS * unit,
    marginHorizontal: -ROW_PADDING_UNITS * unit,
    borderRadius: 1.4 * unit,
  };

  return (
    <View
      testID="tv-track-list"
      style={[styles.list, { height: tracks.length * ROW_HEIGHT_UNITS * unit }]}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      <View style={StyleSheet.absoluteFill}>
        {getVisibleRows(tracks, currentIndex, maxRowCount).map((track) => {
          const isCurrent = track.position === currentPosition;
          const tone = isCurrent ? 'text' : 'secondaryText';
          return (
            <View
              key={track.position}
              testID={isCurrent ? 'tv-current-track' : undefined}
              style={[styles.row, rowStyle, isCurrent && styles.currentRow]}
            >
              <TvText variant="caption" tone={tone} isTabular style={{ minWidth: 4 * unit }}>
                {hasPositionLabels ? track.positionLabel : track.position}
              </TvText>
              <TvText variant={isCurrent ? 'strongBody' : 'body'} tone={tone} style={styles.title}>
                {track.title}
              </TvText>
              <TvText variant="caption" tone={tone} isTabular>
                {formatApproximateDuration(track.durationMs, track.isDurationEstimated)}
              </TvText>
            </View>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  currentRow: { backgroundColor: TV_COLORS.fill },
  title: { flex: 1 },
});
