import { YStack } from '@tamagui/stacks';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CONTROL_HEIGHT, ICON_SIZE, RADIUS, SPACE } from '@/constants/layout';
import { MAX_TITLE_FONT_SCALE } from '@/constants/typography';
import { useColors } from '@/hooks/use-colors';

import { Icon, type IconName } from './icon';
import { SwitchIndicator } from './switch-indicator';
import { Text } from './text';
import { Touchable } from './touchable';

const ICON_TILE_SIZE = 32;

interface RowContentProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
}

function RowContent({ title, subtitle, icon }: RowContentProps): ReactElement {
  const colors = useColors();
  const hasRoomForIcon = useWindowDimensions().fontScale <= MAX_TITLE_FONT_SCALE;
  return (
    <>
      {icon && hasRoomForIcon && (
        <View style={[styles.iconTile, { backgroundColor: colors.accentSoft }]}>
          <Icon name={icon} tone="accent" />
        </View>
      )}
      <YStack flex={1} gap="$xxs">
        <Text variant="row">{title}</Text>
        {subtitle !== undefined && (
          <Text variant="caption" tone="secondaryText">
            {subtitle}
          </Text>
        )}
      </YStack>
    </>
  );
}

interface RowProps extends RowContentProps {
  /** Replaces the chevron that a pressable row ends with. */
  accessory?: ReactNode;
  onPress?(): void;
}

export function Row({ accessory, onPress, ...content }: RowProps): ReactElement {
  if (onPress === undefined) {
    return (
      <View style={styles.row}>
        <RowContent {...content} />
        {accessory}
      </View>
    );
  }
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <RowContent {...content} />
      {accessory ?? <Icon name="chevron-forward" size={ICON_SIZE.sm} tone="secondaryText" />}
    </Touchable>
  );
}

interface SwitchRowProps extends RowContentProps {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function SwitchRow({ isOn, onChange, ...content }: SwitchRowProps): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-label={content.title}
      aria-checked={isOn}
      accessibilityHint={content.subtitle}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <RowContent {...content} />
      <SwitchIndicator isOn={isOn} />
    </Touchable>
  );
}

interface RadioRowProps extends RowContentProps {
  isSelected: boolean;
  onSelect(): void;
}

export function RadioRow({ isSelected, onSelect, ...content }: RadioRowProps): ReactElement {
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onSelect} style={styles.row}>
      <RowContent {...content} />
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={ICON_SIZE.lg}
        tone={isSelected ? 'accent' : 'secondaryText'}
      />
    </Touchable>
  );
}

export function DestructiveRow({
  title,
  onPress,
}: {
  title: string;
  onPress(): void;
}): ReactElement {
  return (
    <Touchable onPress={onPress} style={[styles.row, styles.centeredRow]}>
      <Text variant="row" tone="danger" isCentered>
        {title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.ms,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.ms,
    borderRadius: RADIUS.lg,
  },
  centeredRow: { justifyContent: 'center' },
  iconTile: {
    width: ICON_TILE_SIZE,
    height: ICON_TILE_SIZE,
    borderRadius: SPACE.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
