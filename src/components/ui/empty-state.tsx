import { YStack } from '@tamagui/stacks';
import type { ReactElement, ReactNode } from 'react';

import { useIsLargeScreen } from '@/hooks/use-is-large-screen';
import { useIsShortScreen } from '@/hooks/use-is-short-screen';

import type { IconName } from './icon';
import { SleeveIllustration } from './sleeve-illustration';
import { Text } from './text';

const MAX_TEXT_WIDTH = 320;
const LARGE_ILLUSTRATION_SIZE = 160;

interface EmptyStateProps {
  /** Printed on the illustration's sleeve. */
  icon: IconName;
  title: string;
  message: string;
  /** 1 on a screen without a title. */
  headingLevel?: 1 | 2;
  /** A button below the message. */
  children?: ReactNode;
}

/** Fills a screen that has nothing to show: empty, failed or offline. */
export function EmptyState({
  icon,
  title,
  message,
  headingLevel = 2,
  children,
}: EmptyStateProps): ReactElement {
  const isRow = useIsShortScreen();
  const illustrationSize = useIsLargeScreen() ? LARGE_ILLUSTRATION_SIZE : undefined;
  return (
    <YStack
      flexGrow={1}
      flexDirection={isRow ? 'row' : 'column'}
      alignItems="center"
      justifyContent="center"
      gap="$lg"
      padding="$lg"
    >
      <SleeveIllustration icon={icon} size={illustrationSize} />
      <YStack flexShrink={isRow ? 1 : 0} maxWidth={MAX_TEXT_WIDTH} alignItems="center" gap="$lg">
        <YStack alignSelf="stretch" gap="$sm">
          <Text variant="section" headingLevel={headingLevel} isCentered>
            {title}
          </Text>
          <Text tone="secondaryText" isCentered>
            {message}
          </Text>
        </YStack>
        {children}
      </YStack>
    </YStack>
  );
}
