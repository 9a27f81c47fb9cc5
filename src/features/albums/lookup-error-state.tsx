import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { isOfflineError } from '@/lib/api/request-data';

export function LookupErrorState({
  error,
  onRetry,
}: {
  error: Error;
  onRetry(): void;
}): ReactElement {
  const retryButton = <Button label="Try again" variant="secondary" onPress={onRetry} />;
  return isOfflineError(error) ? (
    <EmptyState
      icon="cloud-offline"
      title="You’re offline"
      message="Finding albums needs a connection."
    >
      {retryButton}
    </EmptyState>
  ) : (
    <EmptyState
      icon="alert"
      title="That didn’t load"
      message="The album catalogue isn’t answering right now."
    >
      {retryButton}
    </EmptyState>
  );
}
