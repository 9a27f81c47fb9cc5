import { YStack } from '@tamagui/stacks';
import type { ReactElement, ReactNode } from 'react';

import type { IconName } from './icon';
import { SleeveIllustration } from './sleeve-illustration';
import { Text } from './text';

const MAX_TEXT_WIDTH = 320;

interface EmptyStateProps {
  /** Printed on the illustration's sleeve. */
  icon: IconName;
  title: string;
  message: string;
  /** 1 on a screen without a title. */
  headingLevel?: 1 | 2;
  /** Buttons below the message. */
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
  return (
    <YStack flexGrow={1} alignItems="center" justifyContent="center" gap="$lg" padding="$lg">
      <SleeveIllustration icon={icon} />
      <YStack maxWidth={MAX_TEXT_WIDTH} gap="$sm">
        <Text variant="section" headingLevel={headingLevel} isCentered>
          {title}
        </Text>
        <Text tone="secondaryText" isCentered>
          {message}
        </Text>
      </YStack>
      {children && <YStack gap="$sm">{children}</YStack>}
    </YStack>
  );
}
