import { useMutation } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { LoadingState } from '@/components/ui/loading-state';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useNow } from '@/hooks/use-now';
import { formatDuration } from '@/lib/format';
import { useRuntime } from '@/runtime/runtime-context';

import { CodeDisplay } from './code-display';
import { SyncErrorText } from './sync-error-text';
import { DEVICE_LIST_KEY, useDeviceList } from './use-device-list';

const COUNTDOWN_INTERVAL_MS = 1000;
const DEVICE_POLL_INTERVAL_MS = 2000;

interface Invitation {
  code: string;
  expiresAtMs: number;
  /** The devices that were linked before the code existed. */
  knownDeviceIds: string[];
}

interface InvitationViewProps {
  invitation: Invitation;
  onRenew(): void;
  onClose(): void;
}

function InvitationView({ invitation, onRenew, onClose }: InvitationViewProps): ReactElement {
  const remainingMs = invitation.expiresAtMs - useNow(COUNTDOWN_INTERVAL_MS);
  const list = useDeviceList({
    enabled: remainingMs > 0,
    refetchInterval: DEVICE_POLL_INTERVAL_MS,
  });
  const newDevice = list.data?.devices.find(({ id }) => !invitation.knownDeviceIds.includes(id));

  if (newDevice) {
    return (
      <>
        <Notice
          icon="checkmark-circle"
          title={`${newDevice.name ?? 'Your device'} is linked`}
          message="Both histories are being combined. New plays will show up on each device."
        />
        <Button label="Done" onPress={onClose} />
      </>
    );
  }
  if (remainingMs <= 0) {
    return (
      <>
        <Text tone="secondaryText">That code has expired.</Text>
        <Button label="Get a new code" onPress={onRenew} />
      </>
    );
  }
  return (
    <>
      <Text tone="secondaryText">
        On your other device, open Settings, then Devices, and choose “Enter a link code”.
      </Text>
      <CodeDisplay code={invitation.code} />
      <Text variant="time" tone="secondaryText" isCentered>
        Works once · Expires in {formatDuration(remainingMs)}
      </Text>
    </>
  );
}

function LinkCodeContent({ onClose }: { onClose(): void }): ReactElement {
  const { sync, services, queryClient } = useRuntime();
  const { data, error, mutate } = useMutation({
    async mutationFn(): Promise<Invitation> {
      const { code, expiresInSeconds } = await sync.createLinkCode();
      const expiresAtMs = services.clock.now() + expiresInSeconds * 1000;
      const list = await sync.listDevices();
      queryClient.setQueryData(DEVICE_LIST_KEY, list);
      return { code, expiresAtMs, knownDeviceIds: list.devices.map(({ id }) => id) };
    },
  });
  useEffect(() => mutate(), [mutate]);

  if (data) return <InvitationView invitation={data} onRenew={() => mutate()} onClose={onClose} />;
  if (error === null) return <LoadingState label="Getting a code" />;
  return (
    <>
      <SyncErrorText error={error} />
      <Button label="Try again" onPress={() => mutate()} />
    </>
  );
}

export function LinkCodeSheet(props: { isOpen: boolean; onClose(): void }): ReactElement {
  return (
    <Sheet title="Link another device" {...props}>
      <LinkCodeContent onClose={props.onClose} />
    </Sheet>
  );
}
