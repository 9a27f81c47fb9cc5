import { AndroidHaptics, performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';

/** On Android `selectionAsync` needs the VIBRATE permission and ignores the touch feedback setting. */
export function playSelectionHaptic(): void {
  void (Platform.OS === 'android'
    ? performAndroidHapticsAsync(AndroidHaptics.Clock_Tick)
    : selectionAsync());
}
