import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getElapsedMs, type Progress } from '@/features/listening/now-playing';
import { useNow } from '@/hooks/use-now';
import type { Side } from '@/lib/api/api-types';
import { formatApproximateDuration, formatDuration } from '@/lib/format';

import { useTvMetrics } from './tv-metrics';
import { TvText } from './tv-text';
import { TV_COLORS } from './tv-theme';
import { useTvAccent } from './use-tv-accent';

const REFRESH_INTERVAL_MS = 250;

interface TvProgressBarProps {
  progress: Progress;
  /** Splits the bar into one segment a track. Null when the bar follows a single track. */
  side: Side | null;
  caption: string;
}

export function TvProgressBar({ progress, side, caption }: TvProgressBarProps): ReactElement {
  const { unit } = useTvMetrics();
  const accent = useTvAccent();
  const elapsedMs = getElapsedMs(progress, useNow(REFRESH_INTERVAL_MS));
  const segments = side?.tracks ?? [{ offsetInSideMs: 0, durationMs: progress.durationMs }];
  const remainingText = formatApproximateDuration(
    progress.durationMs - elapsedMs,
    progress.isDurationEstimated,
  );

  return (
    <View style={{ gap: 1.4 * unit }}>
      <View
        accessible
        role="progressbar"
        aria-label={side === null ? 'Track progress' : `Side ${side.label} progress`}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round((100 * elapsedMs) / progress.durationMs)}
        style={[styles.row, { gap: 0.6 * unit, height: unit }]}
      >
        {segments.map(({ offsetInSideMs, durationMs }, index) => {
          const fraction = Math.min(Math.max((elapsedMs - offsetInSideMs) / durationMs, 0), 1);
          return (
            <View key={index} style={[styles.segment, { flex: durationMs, borderRadius: unit }]}>
              <View
                style={[styles.fill, { width: `${100 * fraction}%`, backgroundColor: accent }]}
              />
            </View>
          );
        })}
      </View>
      <View style={styles.row}>
        <TvText variant="caption" isTabular style={styles.elapsed}>
          {formatDuration(elapsedMs)}
        </TvText>
        <TvText variant="caption" tone="secondaryText">
          {caption}
        </TvText>
        <TvText variant="caption" isTabular style={styles.remaining}>
          −{remainingText}
        </TvText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  segment: { overflow: 'hidden', backgroundColor: TV_COLORS.barTrack },
  fill: { height: '100%' },
  elapsed: { flex: 1 },
  remaining: { flex: 1, textAlign: 'right' },
});
