import { useId, useLayoutEffect } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '@/runtime/runtime-context';

/** Queues a modal while `isOpen`, and returns true once no other modal is ahead of it. */
export function useIsPresented(isOpen: boolean): boolean {
  const { modalQueue } = useRuntime();
  const id = useId();
  useLayoutEffect(() => (isOpen ? modalQueue.enqueue(id) : undefined), [modalQueue, id, isOpen]);
  return useStore(modalQueue.store, ({ presentedId }) => presentedId === id);
}
