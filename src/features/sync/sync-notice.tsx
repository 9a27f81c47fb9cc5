import type { ComponentProps, ReactElement } from 'react';
import { useStore } from 'zustand';

import { Notice } from '@/components/ui/notice';
import { useRuntime } from '@/runtime/runtime-context';

import type { SyncProblem } from './sync-state';

const NOTICES: Partial<Record<SyncProblem, ComponentProps<typeof Notice>>> = {
  unlinked: {
    icon: 'unlink-outline',
    title: 'Sync was turned off',
    message:
      'Another device unlinked this one or deleted the synced data. Your history is still here. ' +
      'Turn sync on to start again, or enter a code to rejoin.',
  },
  storageFull: {
    icon: 'server-outline',
    title: 'Sync storage is full',
    message: 'New plays stay on this device until there is room. Deleting plays frees some.',
    isError: true,
  },
};

/** Explains a problem that will not go away without the user. */
export function SyncNotice(): ReactElement | null {
  const problem = useStore(useRuntime().sync.store, (state) => state.problem);
  const notice = problem && NOTICES[problem];
  return notice ? <Notice {...notice} /> : null;
}
