import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_FORM_WIDTH, MAX_WIDE_CONTENT_WIDTH, SPACE } from '@/constants/layout';
import { useHasTwoColumns } from '@/hooks/use-has-two-columns';

import { IconButton } from './icon-button';
import { ScreenScrollView } from './screen';
import { Text } from './text';
import { TintedBackground } from './tinted-background';

const MAX_MESSAGE_WIDTH = 320;
const MIN_IMAGE_SIZE = 64;
const MAX_IMAGE_SIZE = 220;
/** What the text and controls need in one column, and in the image's column of two. */
const RESERVED_HEIGHTS = { oneColumn: 600, twoColumns: 240 };

interface IntroScreenProps {
  title: string;
  message: string;
  renderImage(size: number): ReactNode;
  /** Adds a Close button. */
  onClose?(): void;
  children: ReactNode;
}

/** A picture and a headline above a short form, or beside it on a wide screen. */
export function IntroScreen({
  title,
  message,
  renderImage,
  onClose,
  children,
}: IntroScreenProps): ReactElement {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const hasTwoColumns = useHasTwoColumns();
  const reservedHeight = RESERVED_HEIGHTS[hasTwoColumns ? 'twoColumns' : 'oneColumn'];
  const freeHeight = useWindowDimensions().height - top - bottom - reservedHeight;

  const introduction = (
    <YStack alignItems="center" gap="$xs">
      <YStack paddingBottom="$ms">
        {renderImage(Math.min(Math.max(freeHeight, MIN_IMAGE_SIZE), MAX_IMAGE_SIZE))}
      </YStack>
      <Text variant="largeTitle" headingLevel={1} isCentered>
        {title}
      </Text>
      <Text tone="secondaryText" isCentered style={styles.message}>
        {message}
      </Text>
    </YStack>
  );

  return (
    <YStack flex={1} alignItems="center" paddingTop={top} paddingLeft={left} paddingRight={right}>
      <TintedBackground />
      {onClose && (
        <YStack position="absolute" top={top + SPACE.ms} right={right + SPACE.md} zIndex={1}>
          <IconButton icon="close" label="Close" onPress={onClose} />
        </YStack>
      )}
      <XStack flex={1} width="100%" maxWidth={MAX_WIDE_CONTENT_WIDTH}>
        {hasTwoColumns && (
          <YStack width="45%">
            <ScreenScrollView contentContainerStyle={styles.column}>
              {introduction}
            </ScreenScrollView>
          </YStack>
        )}
        <YStack flex={1}>
          <ScreenScrollView
            bottomInset={bottom + SPACE.md}
            contentContainerStyle={[styles.column, hasTwoColumns && onClose && styles.belowClose]}
          >
            {!hasTwoColumns && introduction}
            {children}
          </ScreenScrollView>
        </YStack>
      </XStack>
    </YStack>
  );
}

const styles = StyleSheet.create({
  column: {
    maxWidth: MAX_FORM_WIDTH,
    justifyContent: 'center',
    gap: SPACE.md,
    paddingTop: SPACE.md,
  },
  belowClose: { paddingTop: SPACE.xxl },
  message: { maxWidth: MAX_MESSAGE_WIDTH },
});
