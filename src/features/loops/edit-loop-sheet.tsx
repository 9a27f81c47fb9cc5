import { YStack } from '@tamagui/stacks';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { ErrorText } from '@/components/ui/error-text';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useRuntime } from '@/runtime/runtime-context';

import { loopNameSchema, type Loop } from './loop';

export function EditLoopSheet({ loop, onClose }: { loop: Loop; onClose(): void }): ReactElement {
  const { loops } = useRuntime();
  const [name, setName] = useState(loop.name);
  const [nameError, setNameError] = useState<string>();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const deletion = useMutation({ mutationFn: () => loops.deleteLoop(loop), onSuccess: onClose });

  function saveName(): void {
    const result = loopNameSchema.safeParse(name);
    if (!result.success) {
      setNameError(result.error.issues[0].message);
      return;
    }
    loops.renameLoop(loop.id, result.data);
    onClose();
  }

  // One sheet holds both steps: iOS cannot present a modal while another is closing.
  if (isConfirmingDelete) {
    return (
      <Sheet title={`Delete “${loop.name}”?`} isOpen onClose={onClose}>
        <Text tone="secondaryText">
          This removes Gatefold’s copy. Your original video stays where it is.
        </Text>
        {deletion.isError && <ErrorText message="The loop couldn’t be deleted. Try again." />}
        <YStack gap="$sm">
          <Button
            label="Delete"
            variant="destructive"
            isLoading={deletion.isPending}
            onPress={() => deletion.mutate()}
          />
          <Button label="Cancel" variant="plain" onPress={() => setIsConfirmingDelete(false)} />
        </YStack>
      </Sheet>
    );
  }

  return (
    <Sheet title="Edit loop" isOpen onClose={onClose}>
      <TextField
        label="Name"
        value={name}
        errorMessage={nameError}
        returnKeyType="done"
        selectTextOnFocus
        onChangeText={(text) => {
          setName(text);
          setNameError(undefined);
        }}
        onSubmitEditing={saveName}
      />
      <YStack gap="$sm">
        <Button label="Save" onPress={saveName} />
        <Button
          label="Delete loop"
          variant="destructive"
          onPress={() => setIsConfirmingDelete(true)}
        />
      </YStack>
    </Sheet>
  );
}
