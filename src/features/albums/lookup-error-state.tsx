import type { ReactElement } from 'react';

import { RequestErrorState } from '@/components/ui/request-error-state';

export function LookupErrorState(props: { error: Error; onRetry(): void }): ReactElement {
  return (
    <RequestErrorState
      offlineMessage="Finding albums needs a connection."
      failureMessage="The album catalogue isn’t answering right now."
      {...props}
    />
  );
}
