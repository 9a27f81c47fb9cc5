import { XStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { ICON_SIZE, RADIUS, SPACE } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';

import type { Plan } from './billing';
import { PLAN_TEXTS } from './quota-text';

/** Cards that would be narrower than this, times the font scale, wrap onto their own rows. */
const MIN_WIDTH = 140;

interface PlanCardProps {
  plan: Plan;
  isSelected: boolean;
  onSelect(): void;
}

export function PlanCard({ plan, isSelected, onSelect }: PlanCardProps): ReactElement {
  const colors = useColors();
  const flexBasis = MIN_WIDTH * useWindowDimensions().fontScale;
  const { name, period } = PLAN_TEXTS[plan.id];
  const borderColor = isSelected ? colors.accent : colors.card;
  return (
    <Touchable
      role="radio"
      aria-label={`${name}, ${plan.price} a ${period}`}
      aria-checked={isSelected}
      onPress={onSelect}
      style={[styles.card, { flexBasis, borderColor, backgroundColor: colors.card }]}
    >
      <XStack alignItems="center" justifyContent="space-between" paddingBottom="$xs">
        <Text variant="row">{name}</Text>
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={ICON_SIZE.lg}
          tone={isSelected ? 'accent' : 'secondaryText'}
        />
      </XStack>
      <Text variant="title">{plan.price}</Text>
      <Text variant="caption" tone="secondaryText">{`a ${period}`}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexShrink: 1, padding: SPACE.md, borderWidth: 2, borderRadius: RADIUS.lg },
});
