import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { DestructiveRow } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { ApiError } from '@/lib/api/request-data';
import { useRuntime } from '@/runtime/runtime-context';

import { deleteAllData } from './delete-all-data';

const CONSEQUENCES = [
  'This deletes your history, saved liner notes, video loops and learned records from this device and from the server. It can’t be undone.',
  'Linked devices stop syncing and keep their own copy.',
  'The start of your trial and this month’s record count are kept.',
].join('\n\n');

function describeFailure(error: Error): string {
  return error instanceof ApiError
    ? 'Gatefold couldn’t reach the server, so nothing on this device was deleted. Try again when you’re online.'
    : 'Some data on this device couldn’t be deleted. Try again.';
}

export function DeleteDataGroup(): ReactElement {
  const runtime = useRuntime();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useMutation({
    mutationFn: () => deleteAllData(runtime),
    onSuccess() {
      setIsConfirming(false);
      runtime.toasts.show({ message: 'All data deleted' });
    },
  });
  return (
    <>
      <RowGroup>
        <DestructiveRow title="Delete all data" onPress={() => setIsConfirming(true)} />
      </RowGroup>
      <ConfirmSheet
        title="Delete all data?"
        message={CONSEQUENCES}
        confirmLabel="Delete everything"
        isOpen={isConfirming}
        isConfirming={deletion.isPending}
        errorMessage={deletion.error ? describeFailure(deletion.error) : undefined}
        onConfirm={() => deletion.mutate()}
        onClose={() => {
          setIsConfirming(false);
          deletion.reset();
        }}
      />
    </>
  );
}
