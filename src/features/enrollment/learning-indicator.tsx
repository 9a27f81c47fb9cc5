import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Ripples } from '@/components/ui/ripples';
import { RADIUS } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';

const SIZE = 40;
const MAX_RIPPLE_SCALE = 1.55;

/** The badge of the learning banner. It sends out ripples while `isActive`. */
export function LearningIndicator({
  icon,
  isActive,
}: {
  icon: IconName;
  isActive: boolean;
}): ReactElement {
  const backgroundColor = useColors().accent;
  return (
    <View aria-hidden>
      {isActive && <Ripples size={SIZE} maxScale={MAX_RIPPLE_SCALE} />}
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
});
