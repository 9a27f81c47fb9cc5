import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CONTROL_HEIGHT, ICON_SIZE, MIN_TOUCH_SIZE, RADIUS, SPACE } from '@/constants/layout';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';
import { useColors } from '@/hooks/use-colors';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface ActionButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  isActive?: boolean;
  /** Sets the icon on a round fill, for a button outside a panel. */
  isRound?: boolean;
}

/** An icon above its label. A row of them shares its width equally. */
export function ActionButton({
  icon,
  label,
  onPress,
  isActive = false,
  isRound = false,
}: ActionButtonProps): ReactElement {
  const colors = useColors();
  const tone = isActive ? 'accent' : 'text';
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.button, isActive && { backgroundColor: colors.accentSoft }]}
    >
      <View style={isRound && [styles.circle, { backgroundColor: colors.accentSoft }]}>
        <Icon name={icon} size={ICON_SIZE.lg} tone={isRound ? 'accent' : tone} />
      </View>
      <Text variant="label" tone={tone} isCentered maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    gap: SPACE.xs,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.md,
  },
  circle: {
    width: CONTROL_HEIGHT,
    height: CONTROL_HEIGHT,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
