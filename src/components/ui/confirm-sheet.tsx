import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { Button } from './button';
import { ErrorText } from './error-text';
import { Sheet } from './sheet';
import { Text } from './text';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  isOpen: boolean;
  isConfirming?: boolean;
  errorMessage?: string;
  onConfirm(): void;
  onClose(): void;
}

/** Asks before a destructive action. */
export function ConfirmSheet({
  message,
  confirmLabel,
  isConfirming,
  errorMessage,
  onConfirm,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <Text tone="secondaryText">{message}</Text>
      {errorMessage !== undefined && <ErrorText message={errorMessage} />}
      <YStack gap="$sm">
        <Button
          label={confirmLabel}
          variant="destructive"
          isLoading={isConfirming}
          onPress={onConfirm}
        />
        <Button label="Cancel" variant="plain" onPress={sheetProps.onClose} />
      </YStack>
    </Sheet>
  );
}
