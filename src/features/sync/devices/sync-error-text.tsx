import type { ReactElement } from 'react';

import { ErrorText } from '@/components/ui/error-text';

import { describeSyncError } from '../sync-messages';

export function SyncErrorText({ error }: { error: Error | null }): ReactElement | null {
  return error && <ErrorText message={describeSyncError(error)} />;
}
