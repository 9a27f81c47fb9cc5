import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { CONTROL_HEIGHT, RADIUS, SPACE } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const VARIANTS = {
  primary: { fill: 'accent', tone: 'onAccent' },
  secondary: { fill: 'accentSoft', tone: 'accent' },
  destructive: { fill: 'dangerSoft', tone: 'danger' },
  plain: { fill: null, tone: 'accent' },
} as const;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  isDisabled = false,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { fill, tone } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled}
      onPress={isLoading ? undefined : onPress}
      style={[styles.button, fill && { backgroundColor: colors[fill] }]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[tone]} />
      ) : (
        icon && <Icon name={icon} tone={tone} />
      )}
      <Text variant="row" tone={tone} isCentered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.xl,
  },
  label: { flexShrink: 1 },
});
