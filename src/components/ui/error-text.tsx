import type { ReactElement } from 'react';

import { useAnnouncement } from '@/hooks/use-announcement';

import { Text } from './text';

/** The error beside a field or a button. Screen readers read it when it appears. */
export function ErrorText({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <Text variant="caption" tone="danger" role="alert" aria-live="assertive">
      {message}
    </Text>
  );
}
