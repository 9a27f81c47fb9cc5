import { createStore, type StoreApi } from 'zustand';

import type { Toasts } from '@/lib/toasts';

import type { ExternalDisplay, ExternalDisplayEvent } from './external-display';

export type TvHelpTopic = 'noScreen' | 'popupBlocked' | 'failed';

export interface TvDisplayState {
  isPresenting: boolean;
  /** Why the last request did not reach a TV; null while the help sheet is closed. */
  helpTopic: TvHelpTopic | null;
}

export interface TvDisplay {
  store: StoreApi<TvDisplayState>;
  toggle(): Promise<void>;
  closeHelp(): void;
  /**
   * Presents on a screen as soon as it connects, and calls `onDisconnect` when the screen that
   * showed the display is removed. Returns the function that stops watching.
   */
  watchScreens(onDisconnect: () => void): () => void;
}

interface TvDisplayDependencies {
  externalDisplay: ExternalDisplay;
  toasts: Toasts;
}

export function createTvDisplay({ externalDisplay, toasts }: TvDisplayDependencies): TvDisplay {
  const store = createStore<TvDisplayState>(() => ({ isPresenting: false, helpTopic: null }));
  let isRequestPending = false;

  async function present(): Promise<void> {
    if (isRequestPending || store.getState().isPresenting) return;
    isRequestPending = true;
    try {
      const outcome = await externalDisplay.present();
      if (outcome === 'noScreen' || outcome === 'popupBlocked') {
        store.setState({ helpTopic: outcome });
        return;
      }
      store.setState({ isPresenting: true, helpTopic: null });
      if (outcome === 'presentedUnplaced')
        toasts.show({ message: 'Drag the new window to your TV' });
    } catch (error) {
      console.warn('externalDisplay.present failed', error);
      store.setState({ helpTopic: 'failed' });
    } finally {
      isRequestPending = false;
    }
  }

  async function dismiss(): Promise<void> {
    store.setState({ isPresenting: false });
    await externalDisplay.dismiss();
  }

  function handleEvent(event: ExternalDisplayEvent, onDisconnect: () => void): void {
    if (event === 'connected') {
      void present();
      return;
    }
    const wasPresenting = store.getState().isPresenting;
    store.setState({ isPresenting: false });
    if (event === 'disconnected' && wasPresenting) {
      toasts.show({ message: 'TV disconnected' });
      onDisconnect();
    }
  }

  return {
    store,
    toggle: () => (store.getState().isPresenting ? dismiss() : present()),
    closeHelp: () => store.setState({ helpTopic: null }),
    watchScreens: (onDisconnect) =>
      externalDisplay.subscribe((event) => handleEvent(event, onDisconnect)),
  };
}
