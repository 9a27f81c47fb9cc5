import { YStack } from '@tamagui/stacks';
import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useStore } from 'zustand';

import { Icon } from '@/components/ui/icon';
import { Row, SwitchRow } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { useSetting } from '@/features/settings/use-setting';
import { useColors } from '@/hooks/use-colors';
import { useNow } from '@/hooks/use-now';
import { joinDetails } from '@/lib/format';
import { useRuntime } from '@/runtime/runtime-context';

import { formatTimeAgo } from './sync-messages';
import { SyncNotice } from './sync-notice';
import type { SyncState } from './sync-state';

const REFRESH_INTERVAL_MS = 30_000;

function describeStatus({ lastSyncedAt, problem }: SyncState, nowMs: number): string {
  const status = joinDetails([
    problem === 'offline' && 'Offline, changes will be sent later',
    problem === 'failed' && 'Couldn’t sync, trying again',
    lastSyncedAt !== null && `Last synced ${formatTimeAgo(lastSyncedAt, nowMs)}`,
  ]);
  return status || 'Syncing for the first time…';
}

function SyncNowRow(): ReactElement {
  const { sync } = useRuntime();
  const colors = useColors();
  const state = useStore(sync.store);
  const nowMs = useNow(REFRESH_INTERVAL_MS);
  const round = useMutation({ mutationFn: sync.syncNow });
  return (
    <Row
      icon={state.problem === null ? 'cloud-done-outline' : 'cloud-offline-outline'}
      title="Sync now"
      subtitle={describeStatus(state, nowMs)}
      accessory={
        round.isPending ? (
          <ActivityIndicator color={colors.accent} aria-label="Syncing" />
        ) : (
          <Icon name="refresh" tone="accent" />
        )
      }
      onPress={() => round.mutate()}
    />
  );
}

export function SyncSettingsGroup(): ReactElement {
  const { settings } = useRuntime();
  const router = useRouter();
  const isSyncOn = useSetting('syncOn');
  return (
    <YStack gap="$ms">
      <RowGroup title="Sync">
        <SwitchRow
          icon="cloud-outline"
          title="Cloud sync"
          subtitle="History and settings on all your devices"
          isOn={isSyncOn}
          onChange={(syncOn) => settings.update({ syncOn })}
        />
        {isSyncOn && <SyncNowRow />}
        <Row
          icon="phone-portrait-outline"
          title="Devices"
          subtitle="Link a device, or restore from a code"
          onPress={() => router.push('/devices')}
        />
      </RowGroup>
      <SyncNotice />
    </YStack>
  );
}
