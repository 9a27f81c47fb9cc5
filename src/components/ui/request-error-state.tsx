import type { ReactElement } from 'react';

import { isOfflineError } from '@/lib/api/request-data';

import { Button } from './button';
import { EmptyState } from './empty-state';

interface RequestErrorStateProps {
  error: Error;
  offlineMessage: string;
  failureMessage: string;
  onRetry(): void;
}

/** Fills a screen whose request failed, and tells a missing connection from a server failure. */
export function RequestErrorState({
  error,
  offlineMessage,
  failureMessage,
  onRetry,
}: RequestErrorStateProps): ReactElement {
  const content = isOfflineError(error)
    ? ({ icon: 'cloud-offline', title: 'You’re offline', message: offlineMessage } as const)
    : ({ icon: 'alert', title: 'That didn’t load', message: failureMessage } as const);
  return (
    <EmptyState {...content}>
      <Button label="Try again" variant="secondary" onPress={onRetry} />
    </EmptyState>
  );
}
