import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { RADIUS, SPACE } from '@/constants/layout';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';
import type { Progress } from '@/features/listening/now-playing';
import { useColors } from '@/hooks/use-colors';
import type { Track } from '@/lib/api/api-types';
import { formatApproximateDuration, formatDuration } from '@/lib/format';

import { useElapsedMs } from './use-elapsed-ms';

const BAR_HEIGHT = 6;

interface ProgressBarProps {
  progress: Progress;
  /** The side's tracks, each drawn as a segment. Null draws one segment for a single track. */
  tracks: Track[] | null;
  caption?: string;
}

export function ProgressBar({ progress, tracks, caption }: ProgressBarProps): ReactElement {
  const colors = useColors();
  const elapsedMs = useElapsedMs(progress);
  const segments = tracks ?? [{ offsetInSideMs: 0, durationMs: progress.durationMs }];
  const remainingText = formatApproximateDuration(
    progress.durationMs - elapsedMs,
    progress.isDurationEstimated,
  );

  return (
    <YStack gap="$sm">
      <View
        accessible
        role="progressbar"
        aria-label={tracks ? 'Side progress' : 'Track progress'}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round((100 * elapsedMs) / progress.durationMs)}
        aria-valuetext={`${formatDuration(elapsedMs)} played, ${remainingText} left`}
        style={styles.bar}
      >
        {segments.map(({ offsetInSideMs, durationMs }, index) => {
          const fraction = Math.min(Math.max((elapsedMs - offsetInSideMs) / durationMs, 0), 1);
          return (
            <View
              key={index}
              style={[styles.segment, { flex: durationMs, backgroundColor: colors.border }]}
            >
              <View
                style={{ flex: 1, width: `${fraction * 100}%`, backgroundColor: colors.accent }}
              />
            </View>
          );
        })}
      </View>
      <XStack gap="$sm">
        <Text variant="time" tone="secondaryText">
          {formatDuration(elapsedMs)}
        </Text>
        <Text
          variant="time"
          tone="secondaryText"
          isCentered
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.caption}
        >
          {caption}
        </Text>
        <Text variant="time" tone="secondaryText">
          {progress.isDurationEstimated ? `${remainingText} left` : `−${remainingText}`}
        </Text>
      </XStack>
    </YStack>
  );
}

const styles = StyleSheet.create({
  bar: { height: BAR_HEIGHT, flexDirection: 'row', gap: SPACE.xxs },
  segment: { borderRadius: RADIUS.pill, overflow: 'hidden' },
  caption: { flex: 1 },
});
