import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SHADOWS } from '@/constants/colors';
import { MIN_TOUCH_SIZE, RADIUS, SPACE } from '@/constants/layout';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';
import { useColors } from '@/hooks/use-colors';
import { playSelectionHaptic } from '@/lib/haptics';

import { Text } from './text';
import { Touchable } from './touchable';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const colors = useColors();
  const selectedStyle = {
    backgroundColor: colors.scheme === 'dark' ? colors.border : colors.card,
    boxShadow: SHADOWS.control,
  };
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.track }]}
    >
      {options.map((option) => (
        <Touchable
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          onPress={() => {
            playSelectionHaptic();
            onChange(option.value);
          }}
          style={[styles.segment, option.value === value && selectedStyle]}
        >
          <Text
            variant="row"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            numberOfLines={1}
            adjustsFontSizeToFit
            isCentered
            style={option.value !== value && styles.unselectedLabel}
          >
            {option.label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', padding: SPACE.xxs, borderRadius: RADIUS.xl },
  unselectedLabel: { fontWeight: '400' },
  segment: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    borderRadius: RADIUS.xl,
  },
});
