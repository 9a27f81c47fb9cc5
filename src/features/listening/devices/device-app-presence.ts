import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';

import type { AppPresence } from './app-presence';

const KEEP_AWAKE_TAG = 'listening';

export function createDeviceAppPresence(): AppPresence {
  return {
    // 'inactive' counts as foreground: iOS reports it under Control Centre, where mirroring starts.
    isInForeground: () => AppState.currentState !== 'background',
    subscribe(listener) {
      const subscription = AppState.addEventListener('change', listener);
      return () => subscription.remove();
    },
    setKeepAwake: (isEnabled) =>
      isEnabled ? activateKeepAwakeAsync(KEEP_AWAKE_TAG) : deactivateKeepAwake(KEEP_AWAKE_TAG),
  };
}
