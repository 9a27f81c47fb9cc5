import { useWindowDimensions } from 'react-native';

import { MAX_BAR_FONT_SCALE } from '@/constants/typography';

/** True when the device's text is too large to be set side by side. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_BAR_FONT_SCALE;
}
