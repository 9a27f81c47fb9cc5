import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { useColors } from '@/hooks/use-colors';

const HEIGHT = 6;

/** Decorative: the text beside it states the value. */
export function FractionBar({
  fraction,
  isMuted = false,
}: {
  fraction: number;
  isMuted?: boolean;
}): ReactElement {
  const colors = useColors();
  return (
    <YStack aria-hidden height={HEIGHT} borderRadius="$pill" backgroundColor={colors.border}>
      <YStack
        height={HEIGHT}
        width={`${100 * Math.min(1, fraction)}%`}
        minWidth={fraction > 0 ? HEIGHT : 0}
        borderRadius="$pill"
        backgroundColor={isMuted ? colors.secondaryText : colors.accent}
      />
    </YStack>
  );
}
