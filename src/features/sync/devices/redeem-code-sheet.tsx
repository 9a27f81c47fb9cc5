import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useRuntime } from '@/runtime/runtime-context';

import { describeSyncError } from '../sync-messages';
import { normalizeCode, validateCode, type CodeKind } from './code-format';

const MAX_INPUT_LENGTH = 60;

const TEXTS = {
  link: {
    title: 'Enter a link code',
    explanation:
      'On your other device, open Settings, then Devices, and choose “Link another device”. ' +
      'The histories of both devices are combined.',
    label: 'Link code',
    placeholder: 'XXXX-XXXX',
    submitLabel: 'Link this device',
    successMessage: 'Linked. Your history is on its way.',
  },
  recovery: {
    title: 'Restore from a recovery code',
    explanation:
      'Your history, settings and learned records come back, and join what is on this device.',
    label: 'Recovery code',
    placeholder: 'XXXX-XXXX-XXXX-…',
    submitLabel: 'Restore',
    successMessage: 'Restored. Your history is on its way.',
  },
};

interface RedeemCodeSheetProps {
  kind: CodeKind;
  isOpen: boolean;
  onClose(): void;
}

export function RedeemCodeSheet({ kind, isOpen, onClose }: RedeemCodeSheetProps): ReactElement {
  const { sync, toasts, queryClient } = useRuntime();
  const texts = TEXTS[kind];
  // The input outlives the sheet, so a tap beside it does not lose a half-typed code.
  const [input, setInput] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const redemption = useMutation({
    mutationFn: sync.redeemCode,
    onError: (error) => setErrorMessage(describeSyncError(error)),
    onSuccess() {
      setInput('');
      onClose();
      toasts.show({ message: texts.successMessage });
      // The new group has other devices and other learned records.
      void queryClient.invalidateQueries();
    },
  });

  function submitCode(): void {
    const message = validateCode(input, kind);
    setErrorMessage(message);
    if (message === undefined && !redemption.isPending) redemption.mutate(normalizeCode(input));
  }

  return (
    <Sheet title={texts.title} isOpen={isOpen} onClose={onClose}>
      <Text tone="secondaryText">{texts.explanation}</Text>
      <TextField
        label={texts.label}
        placeholder={texts.placeholder}
        value={input}
        errorMessage={errorMessage}
        onChangeText={(text) => {
          setInput(text);
          setErrorMessage(undefined);
        }}
        onSubmitEditing={submitCode}
        maxLength={MAX_INPUT_LENGTH}
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        enterKeyHint="go"
      />
      <Button label={texts.submitLabel} isLoading={redemption.isPending} onPress={submitCode} />
    </Sheet>
  );
}
