import { YStack, type YStackProps } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { useColors } from '@/hooks/use-colors';

export function Card(stackProps: YStackProps): ReactElement {
  const colors = useColors();
  return <YStack backgroundColor={colors.card} borderRadius="$lg" padding="$md" {...stackProps} />;
}
