import { YStack } from '@tamagui/stacks';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useSetting } from '@/features/settings/use-setting';
import { useRuntime } from '@/runtime/runtime-context';

import { CodeDisplay } from './code-display';
import { SyncErrorText } from './sync-error-text';
import { DEVICE_LIST_KEY, useDeviceList } from './use-device-list';

const FILE_NAME = 'gatefold-recovery-code.txt';

function NewCode({ code, onClose }: { code: string; onClose(): void }): ReactElement {
  const { fileSharing } = useRuntime().services;
  const text = `Gatefold recovery code\n${code}\n\nEnter it under Settings, Devices.\n`;
  const saving = useMutation({
    mutationFn: () => fileSharing.shareFile({ name: FILE_NAME, mimeType: 'text/plain', text }),
  });
  return (
    <>
      <Text tone="secondaryText">
        Write it down or save it away from this device. It is shown only once, and anyone who has it
        can see your history.
      </Text>
      <CodeDisplay code={code} />
      <SyncErrorText error={saving.error} />
      <YStack gap="$sm">
        <Button
          label="Save as a file"
          icon="share-outline"
          variant="secondary"
          onPress={() => saving.mutate()}
        />
        <Button label="I’ve saved it" onPress={onClose} />
      </YStack>
    </>
  );
}

function RecoveryCodeContent({ onClose }: { onClose(): void }): ReactElement {
  const { sync, queryClient } = useRuntime();
  const isSyncOn = useSetting('syncOn');
  const hasNoCode = useDeviceList({ enabled: isSyncOn }).data?.recoveryCodeCreatedAt === null;
  const creation = useMutation({
    mutationFn: sync.createRecoveryCode,
    gcTime: 0,
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: DEVICE_LIST_KEY }),
  });

  if (creation.data !== undefined) return <NewCode code={creation.data} onClose={onClose} />;
  return (
    <>
      <Text tone="secondaryText">
        {isSyncOn
          ? 'Gatefold has no accounts. After a reinstall or on a new phone, this code brings back your history, settings and learned records.'
          : 'Gatefold has no accounts. After a reinstall or on a new phone, this code brings back your learned records. Turn on sync to include your history and settings.'}
      </Text>
      {!hasNoCode && <Text tone="secondaryText">Any earlier recovery code stops working.</Text>}
      <SyncErrorText error={creation.error} />
      <Button
        label="Create a recovery code"
        icon="key-outline"
        isLoading={creation.isPending}
        onPress={() => creation.mutate()}
      />
    </>
  );
}

export function RecoveryCodeSheet(props: { isOpen: boolean; onClose(): void }): ReactElement {
  return (
    <Sheet title="Recovery code" {...props}>
      <RecoveryCodeContent onClose={props.onClose} />
    </Sheet>
  );
}
