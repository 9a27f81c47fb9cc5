import { XStack, YStack } from '@tamagui/stacks';
import { useState, type ReactElement } from 'react';

import { Artwork } from '@/components/ui/artwork';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { RowGroup } from '@/components/ui/row-group';
import { Text } from '@/components/ui/text';
import { ROW_ARTWORK_SIZE } from '@/constants/layout';
import { useRuntime } from '@/runtime/runtime-context';

import { UPLOAD_STATUS_TEXTS } from './learning-text';
import { isSentAutomatically, type PendingUpload } from './upload-queue';
import { usePendingUploads } from './use-learning';

const getTitle = ({ albumTitle, sideLabel }: PendingUpload): string =>
  `Side ${sideLabel} of ${albumTitle}`;

/** The sides that the server does not have yet. Null when there are none. */
export function PendingUploadGroup(): ReactElement | null {
  const queue = useRuntime().enrollment.uploads;
  const uploads = usePendingUploads();
  const [discardedId, setDiscardedId] = useState<string | null>(null);
  if (uploads.length === 0) return null;

  return (
    <YStack gap="$sm">
      <RowGroup title="Not saved yet">
        {uploads.map((upload) => (
          <XStack key={upload.id} alignItems="center" gap="$ms" padding="$ms" paddingRight="$xs">
            <Artwork artUrl={upload.thumbnailUrl} size={ROW_ARTWORK_SIZE} />
            <YStack flex={1} gap="$xxs">
              <Text variant="row">{getTitle(upload)}</Text>
              <Text
                variant="caption"
                tone={isSentAutomatically(upload) ? 'secondaryText' : 'danger'}
              >
                {UPLOAD_STATUS_TEXTS[upload.status]}
              </Text>
            </YStack>
            <IconButton
              icon="trash-outline"
              label={`Discard ${getTitle(upload)}`}
              tone="secondaryText"
              isPlain
              onPress={() => setDiscardedId(upload.id)}
            />
          </XStack>
        ))}
      </RowGroup>
      <Button
        label="Save now"
        variant="secondary"
        isLoading={uploads.every(({ status }) => status === 'sending')}
        onPress={queue.retryAll}
      />
      <ConfirmSheet
        title="Discard this side?"
        message="Gatefold would need to hear it again to learn it."
        confirmLabel="Discard"
        isOpen={uploads.some(({ id }) => id === discardedId)}
        onConfirm={() => queue.discard(({ id }) => id === discardedId)}
        onClose={() => setDiscardedId(null)}
      />
    </YStack>
  );
}
