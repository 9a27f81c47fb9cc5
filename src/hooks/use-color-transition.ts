import { startTransition, useEffect, useEffectEvent, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import type { Colors } from '@/constants/colors';
import { ALBUM_TRANSITION_MS } from '@/constants/motion';
import { mixColors } from '@/lib/mix-colors';

/** Each step renders every mounted screen, so the fade has few, and a slow device skips some. */
const STEP_INTERVAL_MS = 100;

/**
 * Fades to each new `targetColors`, which must keep its identity between renders. A change of
 * scheme applies at once, because text halfway between black and white is unreadable.
 */
export function useColorTransition(targetColors: Colors): Colors {
  const [colors, setColors] = useState(targetColors);
  const isImmediate = useReducedMotion() || colors.scheme !== targetColors.scheme;
  if (isImmediate && colors !== targetColors) setColors(targetColors);
  const getCurrentColors = useEffectEvent(() => colors);

  useEffect(() => {
    const startColors = getCurrentColors();
    if (startColors === targetColors) return;
    const startedAtMs = performance.now();
    const timer = setInterval(() => {
      const fraction = (performance.now() - startedAtMs) / ALBUM_TRANSITION_MS;
      if (fraction < 1) {
        startTransition(() => setColors(mixColors(startColors, targetColors, fraction)));
        return;
      }
      // Not a transition, which a busy device could put off for seconds.
      setColors(targetColors);
      clearInterval(timer);
    }, STEP_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [targetColors]);

  return colors;
}
