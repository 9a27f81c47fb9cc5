import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useNow } from '@/hooks/use-now';

import { useTvMetrics } from './tv-metrics';

const SHIFT_INTERVAL_MS = 60_000;
const SHIFT_RADIUS_UNITS = 0.5;
const POSITION_COUNT = 12;

/** Moves its children to the next point of a small circle each minute. */
export function BurnInShift({ children }: { children: ReactNode }): ReactElement {
  const radius = SHIFT_RADIUS_UNITS * useTvMetrics().unit;
  const positionIndex = Math.floor(useNow(SHIFT_INTERVAL_MS) / SHIFT_INTERVAL_MS) % POSITION_COUNT;
  const angle = (2 * Math.PI * positionIndex) / POSITION_COUNT;
  // Whole pixels keep text sharp.
  const transform = [
    { translateX: Math.round(radius * Math.cos(angle)) },
    { translateY: Math.round(radius * Math.sin(angle)) },
  ];
  return (
    <View testID="burn-in-shift" style={[StyleSheet.absoluteFill, { transform }]}>
      {children}
    </View>
  );
}
