import { activateKeepAwakeAsync, deactivateKeepAwake, isAvailableAsync } from 'expo-keep-awake';

import type { AppPresence } from './app-presence';

const KEEP_AWAKE_TAG = 'listening';

export function createDeviceAppPresence(): AppPresence {
  let shouldKeepAwake = false;
  let hasWakeLock = false;
  let lastUpdate = Promise.resolve();

  // The browser releases a wake lock when the page is hidden, and grants none until it is visible.
  async function updateWakeLock(): Promise<void> {
    const needsWakeLock = shouldKeepAwake && !document.hidden && (await isAvailableAsync());
    if (needsWakeLock === hasWakeLock) return;
    await (needsWakeLock ? activateKeepAwakeAsync : deactivateKeepAwake)(KEEP_AWAKE_TAG);
    hasWakeLock = needsWakeLock;
  }

  function queueUpdate(): Promise<void> {
    lastUpdate = lastUpdate
      .then(updateWakeLock)
      .catch((error: unknown) => console.warn('Wake lock request failed', error));
    return lastUpdate;
  }

  document.addEventListener('visibilitychange', () => void queueUpdate());

  return {
    // A window that is covered, even by its own TV display, counts as hidden but must keep listening.
    isInForeground: () => true,
    subscribe: () => () => undefined,
    setKeepAwake(isEnabled) {
      shouldKeepAwake = isEnabled;
      return queueUpdate();
    },
  };
}
