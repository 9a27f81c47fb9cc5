import { YStack } from '@tamagui/stacks';
import type { ReactElement, ReactNode } from 'react';

import { useHasLargeText } from '@/hooks/use-has-large-text';
import { useHasTwoColumns } from '@/hooks/use-has-two-columns';

interface ColumnsProps {
  start: ReactNode;
  end: ReactNode;
  /** The width of `start` relative to the width of `end`. */
  widthRatio?: number;
}

/** Two columns on a wide screen, else `start` above `end`. A rotation remounts neither. */
export function Columns({ start, end, widthRatio = 1 }: ColumnsProps): ReactElement {
  const hasLargeText = useHasLargeText();
  const isRow = useHasTwoColumns() && !hasLargeText;
  return (
    <YStack flexDirection={isRow ? 'row' : 'column'} gap="$lg">
      <YStack flex={isRow ? widthRatio : undefined} gap="$lg">
        {start}
      </YStack>
      <YStack flex={isRow ? 1 : undefined} gap="$lg">
        {end}
      </YStack>
    </YStack>
  );
}
