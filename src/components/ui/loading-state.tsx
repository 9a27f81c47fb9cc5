import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import Animated from 'react-native-reanimated';

import { useRotationStyle } from '@/hooks/use-rotation-style';

import { Text } from './text';
import { VinylDisc } from './vinyl-disc';

const DISC_SIZE = 72;
const ROTATION_PERIOD_MS = 1800;

/** A turning record above `label`, in place of content that is on its way. */
export function LoadingState({ label }: { label: string }): ReactElement {
  const rotationStyle = useRotationStyle(true, ROTATION_PERIOD_MS);
  return (
    <YStack flexGrow={1} alignItems="center" justifyContent="center" gap="$md" padding="$xl">
      <Animated.View role="progressbar" aria-label={label} style={rotationStyle}>
        <VinylDisc size={DISC_SIZE} />
      </Animated.View>
      <Text tone="secondaryText" isCentered>
        {label}
      </Text>
    </YStack>
  );
}
