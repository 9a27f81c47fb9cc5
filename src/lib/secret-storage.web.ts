import AsyncStorage from '@react-native-async-storage/async-storage';

import type { SecretStorage } from './install-id';

/** Browsers have no keychain; storage is private to the app's origin. */
export const secretStorage: SecretStorage = AsyncStorage;
