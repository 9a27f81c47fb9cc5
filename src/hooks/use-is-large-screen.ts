import { useWindowDimensions } from 'react-native';

import { TWO_COLUMN_MIN_WIDTH } from '@/constants/layout';

/** True on a tablet or a desktop, and false on a phone in either orientation. */
export function useIsLargeScreen(): boolean {
  const { width, height } = useWindowDimensions();
  return Math.min(width, height) >= TWO_COLUMN_MIN_WIDTH;
}
