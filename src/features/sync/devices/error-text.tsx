import type { ReactElement } from 'react';

import { Text } from '@/components/ui/text';

import { describeSyncError } from '../sync-messages';

export function ErrorText({ error }: { error: Error | null }): ReactElement | null {
  if (error === null) return null;
  return (
    <Text tone="danger" role="alert">
      {describeSyncError(error)}
    </Text>
  );
}
