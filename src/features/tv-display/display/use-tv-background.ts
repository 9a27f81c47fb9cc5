import { getBackgroundColorAsync, setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';

import { TV_COLORS } from './tv-theme';

/** Makes the root view black while mounted, so that no light edge shows on a resize or rotation. */
export function useTvBackground(): void {
  useEffect(() => {
    const previousColor = getBackgroundColorAsync();
    void setBackgroundColorAsync(TV_COLORS.background);
    return () => void previousColor.then(setBackgroundColorAsync);
  }, []);
}
