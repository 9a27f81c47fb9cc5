import { XStack } from '@tamagui/stacks';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { RADIUS, SPACE } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import { useScale } from '@/hooks/use-scale';

export function NotesCard({
  isHighlighted = false,
  children,
}: {
  isHighlighted?: boolean;
  children: ReactNode;
}): ReactElement {
  const scale = useScale();
  const colors = useColors();
  return (
    <Card
      gap={SPACE.sm * scale}
      padding={SPACE.md * scale}
      borderRadius={RADIUS.lg * scale}
      borderWidth={scale}
      borderColor={isHighlighted ? colors.accent : 'transparent'}
    >
      {children}
    </Card>
  );
}

/** A term and its description, side by side. */
export function DefinitionRow({
  term,
  description,
}: {
  term: string;
  description: string;
}): ReactElement {
  return (
    <XStack gap={SPACE.ms * useScale()} alignItems="baseline">
      <Text variant="row" style={styles.column}>
        {term}
      </Text>
      <Text variant="caption" tone="secondaryText" selectable style={styles.column}>
        {description}
      </Text>
    </XStack>
  );
}

const styles = StyleSheet.create({ column: { flex: 1 } });
