import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Icon, type IconName } from '@/components/ui/icon';
import { useLearning } from '@/features/enrollment/use-learning';
import type { SessionStatus } from '@/features/listening/now-playing';
import { useNowPlaying } from '@/features/listening/use-now-playing';
import { STATUS_LABELS } from '@/features/now-playing/status-text';
import { useRuntime } from '@/runtime/runtime-context';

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

function useStatusBadge(): { icon: IconName; label: string } {
  const status = useNowPlaying((nowPlaying) => nowPlaying.status);
  const access = useStore(
    useRuntime().listening.microphoneStore,
    (microphone) => microphone.access,
  );
  const { phase } = useLearning();
  if (phase === 'waiting' || phase === 'recording') return { icon: 'bulb', label: 'Learning' };
  if (status === 'idle' && access !== 'granted') return { icon: 'mic-off', label: 'No microphone' };
  return { icon: STATUS_ICONS[status], label: STATUS_LABELS[status] };
}

export function TvStatusPill(): ReactElement {
  const { unit } = useTvMetrics();
  const { icon, label } = useStatusBadge();
  return (
    <View
      style={[
        styles.pill,
        { gap: unit, height: 4.8 * unit, paddingHorizontal: 1.8 * unit, borderRadius: 2.4 * unit },
      ]}
    >
      <Icon name={icon} size={2.4 * unit} tone="accent" />
      <TvText variant="overline">{label}</TvText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { flexDirection: 'row', alignItems: 'center', backgroundColor: TV_COLORS.fill },
});
