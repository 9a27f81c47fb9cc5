import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Has VoiceOver read each new `text`. Android and desktop use `aria-live`, which iOS ignores. */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (text === undefined || Platform.OS !== 'ios') return;
    AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
  }, [text]);
}
