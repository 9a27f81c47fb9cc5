import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { Icon, type IconName } from '@/components/ui/icon';
import { RADIUS } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';

const SIZE = 40;
const RIPPLE_DURATION_MS = 1600;
const RIPPLE_DELAYS_MS = [0, RIPPLE_DURATION_MS / 2];
const RIPPLE_GROWTH = 0.55;

function Ripple({ delayMs }: { delayMs: number }): ReactElement {
  const backgroundColor = useColors().accent;
  const phase = useSharedValue(0);
  useEffect(() => {
    const expansion = withTiming(1, {
      duration: RIPPLE_DURATION_MS,
      easing: Easing.out(Easing.quad),
    });
    phase.set(withDelay(delayMs, withRepeat(expansion, -1)));
  }, [phase, delayMs]);
  const rippleStyle = useAnimatedStyle(() => ({
    opacity: 0.5 * (1 - phase.get()),
    transform: [{ scale: 1 + RIPPLE_GROWTH * phase.get() }],
  }));
  return <Animated.View style={[styles.circle, styles.ripple, { backgroundColor }, rippleStyle]} />;
}

/** The badge of the learning banner. It sends out ripples while `isActive`. */
export function LearningIndicator({
  icon,
  isActive,
}: {
  icon: IconName;
  isActive: boolean;
}): ReactElement {
  const backgroundColor = useColors().accent;
  const hasRipples = !useReducedMotion() && isActive;
  return (
    <View aria-hidden>
      {hasRipples && RIPPLE_DELAYS_MS.map((delayMs) => <Ripple key={delayMs} delayMs={delayMs} />)}
      <View style={[styles.circle, { backgroundColor }]}>
        <Icon name={icon} tone="onAccent" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: SIZE,
    height: SIZE,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ripple: { position: 'absolute' },
});
