import * as SecureStore from 'expo-secure-store';

import type { SecretStorage } from './install-id';

// A backup restored onto a second phone must not give it the first phone's identity.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secretStorage: SecretStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
};
