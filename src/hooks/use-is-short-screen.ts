import { useWindowDimensions } from 'react-native';

const MAX_SHORT_HEIGHT = 480;

/** True on a phone in landscape. */
export function useIsShortScreen(): boolean {
  return useWindowDimensions().height <= MAX_SHORT_HEIGHT;
}
