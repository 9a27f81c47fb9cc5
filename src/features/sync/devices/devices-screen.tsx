import { format } from 'date-fns';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { ScreenScrollView, StackScreen } from '@/components/ui/screen';
import { useSetting } from '@/features/settings/use-setting';
import { useRuntime } from '@/runtime/runtime-context';

import { SyncNotice } from '../sync-notice';
import { DeviceListGroup } from './device-list-group';
import { LinkCodeSheet } from './link-code-sheet';
import { RecoveryCodeSheet } from './recovery-code-sheet';
import { RedeemCodeSheet } from './redeem-code-sheet';
import { useDeviceList } from './use-device-list';

const LIST_REFRESH_INTERVAL_MS = 15_000;

type SheetName = 'showLinkCode' | 'enterLinkCode' | 'showRecoveryCode' | 'enterRecoveryCode';

function TurnOnButton(): ReactElement {
  const { settings } = useRuntime();
  const turnOnSync = (): void => settings.update({ syncOn: true });
  return <Button label="Turn on sync" variant="secondary" onPress={turnOnSync} />;
}

function SyncOffNotice(): ReactElement {
  return (
    <Notice
      icon="cloud-offline-outline"
      title="Sync is off"
      message="New plays stay on this device. Linking or restoring turns sync on."
    >
      <TurnOnButton />
    </Notice>
  );
}

export function DevicesScreen(): ReactElement {
  const isSyncOn = useSetting('syncOn');
  const wasUnlinked = useStore(useRuntime().sync.store, (state) => state.problem === 'unlinked');
  const list = useDeviceList({ enabled: isSyncOn, refetchInterval: LIST_REFRESH_INTERVAL_MS });
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const recoveryCodeCreatedAt = isSyncOn ? list.data?.recoveryCodeCreatedAt : null;

  return (
    <StackScreen title="Devices">
      <ScreenScrollView>
        <SyncNotice turnOnButton={<TurnOnButton />} />
        {isSyncOn ? <DeviceListGroup list={list} /> : !wasUnlinked && <SyncOffNotice />}
        <RowGroup
          title="Link"
          footer="Linked devices share history, settings, learned records and the month’s free records. The mic switch and your loops stay on each device."
        >
          <Row
            icon="add-circle-outline"
            title="Link another device"
            subtitle="Show a code to enter there"
            onPress={() => setOpenSheet('showLinkCode')}
          />
          <Row
            icon="keypad-outline"
            title="Enter a link code"
            subtitle="Join a device that shows one"
            onPress={() => setOpenSheet('enterLinkCode')}
          />
        </RowGroup>
        <RowGroup title="Recovery">
          <Row
            icon="key-outline"
            title={recoveryCodeCreatedAt ? 'Replace your recovery code' : 'Get a recovery code'}
            subtitle={
              recoveryCodeCreatedAt
                ? `Created ${format(recoveryCodeCreatedAt, 'd MMMM yyyy')}`
                : 'For a reinstall or a lost phone'
            }
            onPress={() => setOpenSheet('showRecoveryCode')}
          />
          <Row
            icon="refresh-outline"
            title="Restore from a recovery code"
            onPress={() => setOpenSheet('enterRecoveryCode')}
          />
        </RowGroup>
      </ScreenScrollView>
      <LinkCodeSheet isOpen={openSheet === 'showLinkCode'} onClose={closeSheet} />
      <RedeemCodeSheet kind="link" isOpen={openSheet === 'enterLinkCode'} onClose={closeSheet} />
      <RecoveryCodeSheet isOpen={openSheet === 'showRecoveryCode'} onClose={closeSheet} />
      <RedeemCodeSheet
        kind="recovery"
        isOpen={openSheet === 'enterRecoveryCode'}
        onClose={closeSheet}
      />
    </StackScreen>
  );
}
