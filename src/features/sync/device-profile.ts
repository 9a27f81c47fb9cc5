import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { DeviceProfile } from './sync-api';

const MAX_NAME_LENGTH = 60;
const DEFAULT_NAMES = { ios: 'iPhone', android: 'Android phone', desktop: 'Computer' };

/** How this device appears in the device list. On desktop the name is the browser's. */
export function getDeviceProfile(): DeviceProfile {
  const platform = Platform.OS === 'ios' || Platform.OS === 'android' ? Platform.OS : 'desktop';
  const name = Constants.deviceName?.trim().slice(0, MAX_NAME_LENGTH) || DEFAULT_NAMES[platform];
  return { name, platform };
}
