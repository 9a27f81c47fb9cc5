import { useMutation } from '@tanstack/react-query';
import { format } from 'date-fns';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { Text, type Tone } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { MIN_TOUCH_SIZE, RADIUS, SPACE } from '@/constants/layout';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';
import { useSetting } from '@/features/settings/use-setting';
import { useColors } from '@/hooks/use-colors';
import { useRuntime } from '@/runtime/runtime-context';

import { createHistoryCsv } from './history-csv';

interface HeaderButtonProps {
  label: string;
  tone?: Tone;
  onPress(): void;
}

export function HeaderButton({ label, tone, onPress }: HeaderButtonProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors.glass, borderColor: colors.border }]}
    >
      <Text variant="row" tone={tone} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {label}
      </Text>
    </Touchable>
  );
}

export function ExportButton(): ReactElement {
  const { history, services, toasts } = useRuntime();
  const sharing = useMutation({
    mutationFn: async () =>
      services.fileSharing.shareFile({
        name: `gatefold-history-${format(services.clock.now(), 'yyyy-MM-dd')}.csv`,
        mimeType: 'text/csv',
        text: await createHistoryCsv(history),
      }),
    onError: () => toasts.show({ message: 'Couldn’t export your history. Try again.' }),
  });
  return (
    <IconButton
      icon="share-outline"
      label="Export as CSV"
      isDisabled={sharing.isPending}
      onPress={() => sharing.mutate()}
    />
  );
}

export function ClearAllButton({ onCleared }: { onCleared(): void }): ReactElement {
  const { history } = useRuntime();
  const isSyncOn = useSetting('syncOn');
  const [isConfirmationOpen, setIsConfirmationOpen] = useState(false);
  const clearing = useMutation({
    mutationFn: history.deleteAllPlays,
    onSuccess() {
      setIsConfirmationOpen(false);
      onCleared();
    },
  });
  return (
    <>
      <HeaderButton label="Clear all" tone="danger" onPress={() => setIsConfirmationOpen(true)} />
      <ConfirmSheet
        isOpen={isConfirmationOpen}
        title="Clear your whole history?"
        message={`Every play is deleted${isSyncOn ? ', here and on your linked devices' : ''}. This can’t be undone.`}
        confirmLabel="Delete every play"
        isConfirming={clearing.isPending}
        errorMessage={clearing.isError ? 'Some plays couldn’t be deleted. Try again.' : undefined}
        onConfirm={() => clearing.mutate()}
        onClose={() => setIsConfirmationOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.pill,
    borderWidth: StyleSheet.hairlineWidth,
  },
});
