import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import type { SessionStatus } from '@/features/listening/now-playing';
import { useNowPlaying } from '@/features/listening/use-now-playing';
import { STATUS_LABELS } from '@/features/now-playing/status-text';

import { useTvMetrics } from './tv-metrics';
import { TvText } from './tv-text';
import { TV_COLORS } from './tv-theme';

const STATUS_ICONS: Record<SessionStatus, IconName> = {
  idle: 'mic',
  listening: 'mic',
  identifying: 'finger-print',
  playing: 'musical-notes',
  sideEnded: 'sync',
  notFound: 'help-circle',
  micOff: 'mic-off',
  limitReached: 'lock-closed',
};

export function TvStatusPill(): ReactElement {
  const { unit } = useTvMetrics();
  const status = useNowPlaying((nowPlaying) => nowPlaying.status);
  return (
    <View
      style={[
        styles.pill,
        { gap: unit, height: 4.8 * unit, paddingHorizontal: 1.8 * unit, borderRadius: 2.4 * unit },
      ]}
    >
      <Icon name={STATUS_ICONS[status]} size={2.4 * unit} tone="accent" />
      <TvText variant="overline">{STATUS_LABELS[status]}</TvText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { flexDirection: 'row', alignItems: 'center', backgroundColor: TV_COLORS.fill },
});
