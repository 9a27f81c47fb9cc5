import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { LoadingState } from '@/components/ui/loading-state';
import { TabScrollView } from '@/features/navigation/tab-screen';

interface HistoryPlaceholderProps {
  status: 'pending' | 'error' | 'success';
  search: string;
  onRetry(): void;
}

function renderState({ status, search, onRetry }: HistoryPlaceholderProps): ReactElement {
  if (status === 'pending') return <LoadingState label="Loading your history" />;
  if (status === 'error') {
    return (
      <EmptyState
        icon="alert"
        title="Couldn’t open your history"
        message="Nothing has been deleted. Check that this device has free storage, then try again."
      >
        <Button label="Try again" variant="secondary" onPress={onRetry} />
      </EmptyState>
    );
  }
  if (search !== '') {
    return (
      <EmptyState
        icon="search"
        title="No matching plays"
        message={`No track, artist or album in your history matches “${search}”.`}
      />
    );
  }
  return (
    <EmptyState
      icon="time"
      title="Nothing played yet"
      message="Put a record on. Every song that Gatefold recognises is kept here, day by day."
    />
  );
}

/** What History shows when it has no rows. */
export function HistoryPlaceholder(props: HistoryPlaceholderProps): ReactElement {
  return <TabScrollView>{renderState(props)}</TabScrollView>;
}
