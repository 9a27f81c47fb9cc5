import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { FIXED_COLORS } from '@/constants/colors';
import { MIN_TOUCH_SIZE, RADIUS } from '@/constants/layout';

/** Dark enough for white text at 4.5:1 over a white frame. */
export const OVERLAY_FILL = 'rgba(0, 0, 0, 0.6)';

interface OverlayButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
}

/** A round button that stays legible over any frame, in both colour schemes. */
export function OverlayButton({ icon, label, onPress }: OverlayButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon name={icon} color={FIXED_COLORS.white} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: OVERLAY_FILL,
  },
});
