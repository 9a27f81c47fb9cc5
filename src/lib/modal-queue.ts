import { Platform } from 'react-native';
import { createStore, type StoreApi } from 'zustand';

/** Longer than the animation with which iOS dismisses a modal. */
const DISMISSAL_DURATION_MS = Platform.OS === 'ios' ? 450 : 0;

export interface ModalQueue {
  store: StoreApi<{ presentedId: string | null }>;
  /** Presents `id` after the modals before it. Returns the function that closes or withdraws it. */
  enqueue(id: string): () => void;
}

/**
 * Presents one modal at a time. iOS drops a modal that is presented while another one is open or
 * closing, and React Native then leaves its invisible view over the screen.
 */
export function createModalQueue(dismissalDurationMs = DISMISSAL_DURATION_MS): ModalQueue {
  const store = createStore<{ presentedId: string | null }>(() => ({ presentedId: null }));
  let waitingIds: string[] = [];
  let isDismissing = false;

  function presentNext(): void {
    if (isDismissing || store.getState().presentedId !== null) return;
    store.setState({ presentedId: waitingIds.shift() ?? null });
  }

  function finishDismissal(): void {
    isDismissing = false;
    presentNext();
  }

  function remove(id: string): void {
    waitingIds = waitingIds.filter((waitingId) => waitingId !== id);
    if (store.getState().presentedId !== id) return;
    isDismissing = true;
    store.setState({ presentedId: null });
    if (dismissalDurationMs > 0) setTimeout(finishDismissal, dismissalDurationMs);
    else finishDismissal();
  }

  return {
    store,
    enqueue(id) {
      waitingIds.push(id);
      presentNext();
      return () => remove(id);
    },
  };
}
