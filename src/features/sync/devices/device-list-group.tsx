import { useMutation, type UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { LoadingState } from '@/components/ui/loading-state';
import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { useNow } from '@/hooks/use-now';
import { useRuntime } from '@/runtime/runtime-context';

import type { DeviceList, LinkedDevice } from '../sync-api';
import { describeSyncError, formatTimeAgo } from '../sync-messages';

const REFRESH_INTERVAL_MS = 30_000;

function getDeviceName(device: LinkedDevice): string {
  return device.name ?? 'Unnamed device';
}

function describeActivity({ isCurrent, lastSeenAt }: LinkedDevice, nowMs: number): string {
  if (isCurrent) return 'This device';
  return lastSeenAt ? `Synced ${formatTimeAgo(Date.parse(lastSeenAt), nowMs)}` : 'Not synced yet';
}

interface UnlinkSheetProps {
  device: LinkedDevice;
  onUnlinked(): Promise<unknown>;
  onClose(): void;
}

function UnlinkSheet({ device, onUnlinked, onClose }: UnlinkSheetProps): ReactElement {
  const { sync } = useRuntime();
  const unlinking = useMutation({
    async mutationFn() {
      if (device.isCurrent) return sync.leaveGroup(device.id);
      await sync.unlinkDevice(device.id);
      await onUnlinked();
    },
    onSuccess: onClose,
  });
  return (
    <ConfirmSheet
      isOpen
      title={`Unlink ${device.isCurrent ? 'this device' : getDeviceName(device)}?`}
      message="It stops syncing and keeps the history it has. Learned records stay with the devices that remain linked."
      confirmLabel="Unlink"
      isConfirming={unlinking.isPending}
      errorMessage={unlinking.error ? describeSyncError(unlinking.error) : undefined}
      onConfirm={() => unlinking.mutate()}
      onClose={onClose}
    />
  );
}

export function DeviceListGroup({ list }: { list: UseQueryResult<DeviceList> }): ReactElement {
  const nowMs = useNow(REFRESH_INTERVAL_MS);
  const [deviceToUnlink, setDeviceToUnlink] = useState<LinkedDevice | null>(null);

  if (list.data === undefined) {
    if (list.error === null) return <LoadingState label="Loading your devices" />;
    return (
      <Notice
        icon="cloud-offline-outline"
        title="Couldn’t load your devices"
        message={describeSyncError(list.error)}
        isError
      >
        <Button label="Try again" variant="secondary" onPress={() => void list.refetch()} />
      </Notice>
    );
  }

  const devices = [...list.data.devices].sort(
    (first, second) => Number(second.isCurrent) - Number(first.isCurrent),
  );
  return (
    <>
      <RowGroup title="Your devices">
        {devices.map((device) => (
          <Row
            key={device.id}
            icon={device.platform === 'desktop' ? 'laptop-outline' : 'phone-portrait-outline'}
            title={getDeviceName(device)}
            subtitle={describeActivity(device, nowMs)}
            accessory={
              devices.length > 1 && (
                <IconButton
                  icon="remove-circle-outline"
                  label={`Unlink ${device.isCurrent ? 'this device' : getDeviceName(device)}`}
                  tone="danger"
                  isPlain
                  onPress={() => setDeviceToUnlink(device)}
                />
              )
            }
          />
        ))}
      </RowGroup>
      {deviceToUnlink && (
        <UnlinkSheet
          device={deviceToUnlink}
          onUnlinked={list.refetch}
          onClose={() => setDeviceToUnlink(null)}
        />
      )}
    </>
  );
}
