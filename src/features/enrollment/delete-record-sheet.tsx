import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { ApiError, isOfflineError, requestWithTimeout } from '@/lib/api/request-data';
import { useRuntime } from '@/runtime/runtime-context';

import {
  ENROLLMENT_TIMEOUT_MS,
  refreshEnrollmentQueries,
  type LearnedRecord,
} from './enrollment-queries';

function describeFailure(error: Error): string {
  return isOfflineError(error)
    ? 'You’re offline. Deleting needs a connection.'
    : 'It wasn’t deleted. Try again in a moment.';
}

export function DeleteRecordSheet({
  record,
  onClose,
}: {
  record: LearnedRecord;
  onClose(): void;
}): ReactElement {
  const { services, queryClient, enrollment } = useRuntime();
  const { uploads } = enrollment;

  async function deleteRecord(): Promise<void> {
    const params = { path: { id: record.id } };
    await requestWithTimeout(ENROLLMENT_TIMEOUT_MS, (signal) =>
      services.api.DELETE('/enrollments/{id}', { params, signal }),
    ).catch((error: unknown) => {
      const wasDeletedElsewhere = error instanceof ApiError && error.status === 404;
      if (!wasDeletedElsewhere) throw error;
    });
    uploads.discard(({ pressingId }) => pressingId === record.pressingId);
  }

  const deletion = useMutation({
    mutationFn: () => uploads.runWhilePaused(deleteRecord),
    async onSuccess() {
      // The deletion may have made room for a side that did not fit.
      uploads.retryAll();
      await refreshEnrollmentQueries(queryClient);
      onClose();
    },
  });

  return (
    <ConfirmSheet
      title={`Delete “${record.title}”?`}
      message="Gatefold stops recognising it, on your linked devices too. Your history stays."
      confirmLabel="Delete"
      isOpen
      isConfirming={deletion.isPending}
      errorMessage={deletion.error ? describeFailure(deletion.error) : undefined}
      onConfirm={() => deletion.mutate()}
      onClose={onClose}
    />
  );
}
