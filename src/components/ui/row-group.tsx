import { YStack } from '@tamagui/stacks';
import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useColors } from '@/hooks/use-colors';

import { Card } from './card';
import { Text } from './text';

interface RowGroupProps {
  title?: string;
  footer?: string;
  children: ReactNode;
}

/** A card of rows with inset separators. */
export function RowGroup({ title, footer, children }: RowGroupProps): ReactElement {
  const colors = useColors();
  return (
    <YStack gap="$sm">
      {title !== undefined && (
        <YStack paddingHorizontal="$md">
          <Text variant="overline" tone="secondaryText" headingLevel={2}>
            {title}
          </Text>
        </YStack>
      )}
      <Card padding={0} overflow="hidden">
        {Children.toArray(children).map((row, index) => (
          <Fragment key={(row as ReactElement).key}>
            {index > 0 && (
              <YStack
                height={StyleSheet.hairlineWidth}
                marginLeft="$md"
                backgroundColor={colors.border}
              />
            )}
            {row}
          </Fragment>
        ))}
      </Card>
      {footer !== undefined && (
        <YStack paddingHorizontal="$md">
          <Text variant="caption" tone="secondaryText">
            {footer}
          </Text>
        </YStack>
      )}
    </YStack>
  );
}
