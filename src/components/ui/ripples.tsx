import { useEffect, type ReactElement } from 'react';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useColors } from '@/hooks/use-colors';

const DURATION_MS = 2400;
const DELAYS_MS = [0, 800, 1600];

interface RipplesProps {
  size: number;
  /** The scale at which a ripple has faded out. */
  maxScale: number;
}

function Ripple({ size, maxScale, delayMs }: RipplesProps & { delayMs: number }): ReactElement {
  const backgroundColor = useColors().accent;
  const phase = useSharedValue(0);
  useEffect(() => {
    const expansion = withTiming(1, { duration: DURATION_MS, easing: Easing.out(Easing.quad) });
    phase.set(withDelay(delayMs, withRepeat(expansion, -1)));
  }, [phase, delayMs]);
  const rippleStyle = useAnimatedStyle(() => ({
    opacity: 0.3 * (1 - phase.get()),
    transform: [{ scale: 1 + (maxScale - 1) * phase.get() }],
  }));
  return (
    <Animated.View
      style={[
        { position: 'absolute', width: size, height: size, borderRadius: size, backgroundColor },
        rippleStyle,
      ]}
    />
  );
}

/** Circles that spread from the centre of their parent. Reduced motion omits them. */
export function Ripples(props: RipplesProps): ReactElement[] | null {
  if (useReducedMotion()) return null;
  return DELAYS_MS.map((delayMs) => <Ripple key={delayMs} delayMs={delayMs} {...props} />);
}
