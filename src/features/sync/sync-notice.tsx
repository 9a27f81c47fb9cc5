import type { ReactElement, ReactNode } from 'react';
import { useStore } from 'zustand';

import { Notice } from '@/components/ui/notice';
import { useRuntime } from '@/runtime/runtime-context';

interface SyncNoticeProps {
  /** The control that turns sync on again, for a screen that has no switch. */
  turnOnButton?: ReactNode;
}

/** Explains a problem that will not go away without the user. */
export function SyncNotice({ turnOnButton }: SyncNoticeProps): ReactElement | null {
  const problem = useStore(useRuntime().sync.store, (state) => state.problem);
  if (problem === 'unlinked') {
    return (
      <Notice
        icon="unlink-outline"
        title="Sync was turned off"
        message="Another device unlinked this one or deleted the synced data. Your history is still here. Enter a code to rejoin, or turn on sync to start again."
      >
        {turnOnButton}
      </Notice>
    );
  }
  if (problem === 'storageFull') {
    return (
      <Notice
        icon="server-outline"
        title="Sync storage is full"
        message="New plays stay on this device until there is room. Deleting plays frees some."
        isError
      />
    );
  }
  return null;
}
