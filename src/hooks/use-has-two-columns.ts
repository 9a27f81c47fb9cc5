import { useWindowDimensions } from 'react-native';

import { TWO_COLUMN_MIN_WIDTH } from '@/constants/layout';

export function useHasTwoColumns(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= TWO_COLUMN_MIN_WIDTH && width > height;
}
