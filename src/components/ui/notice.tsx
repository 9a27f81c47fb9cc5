import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement, ReactNode } from 'react';

import { ICON_SIZE } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/use-announcement';

import { Card } from './card';
import { Icon, type IconName } from './icon';
import { Text } from './text';

interface NoticeProps {
  icon: IconName;
  title: string;
  message?: string;
  isError?: boolean;
  /** Buttons below the message. */
  children?: ReactNode;
}

/** A card that explains a condition and offers what to do next. */
export function Notice({
  icon,
  title,
  message,
  isError = false,
  children,
}: NoticeProps): ReactElement {
  useAnnouncement(isError ? title : undefined);
  return (
    <Card gap="$ms" aria-live="polite">
      <XStack gap="$ms" alignItems={message === undefined ? 'center' : 'flex-start'}>
        <Icon name={icon} size={ICON_SIZE.lg} tone={isError ? 'danger' : 'accent'} />
        <YStack flex={1} gap="$xxs">
          <Text variant="row">{title}</Text>
          {message !== undefined && (
            <Text variant="caption" tone="secondaryText">
              {message}
            </Text>
          )}
        </YStack>
      </XStack>
      {children}
    </Card>
  );
}
