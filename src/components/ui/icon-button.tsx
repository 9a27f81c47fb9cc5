import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';

import { Icon, type IconName } from './icon';
import type { Tone } from './text';
import { Touchable } from './touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  tone?: Tone;
  /** Omits the round background. */
  isPlain?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  tone,
  isPlain = false,
  isDisabled,
}: IconButtonProps): ReactElement {
  const colors = useColors();
  const filledStyle = {
    backgroundColor: colors.glass,
    borderColor: colors.border,
    borderWidth: StyleSheet.hairlineWidth,
  };
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, !isPlain && filledStyle]}
    >
      <Icon name={icon} tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
