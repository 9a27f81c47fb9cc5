import { YStack } from '@tamagui/stacks';
import type { ReactElement, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_COLUMN_STYLE } from '@/components/ui/screen';
import { MAX_BUTTON_WIDTH, SPACE } from '@/constants/layout';

/** Keeps a screen's main action in view below its scrolling content. */
export function ActionFooter({ children }: { children: ReactNode }): ReactElement {
  const paddingBottom = useSafeAreaInsets().bottom + SPACE.md;
  return (
    <YStack
      {...CONTENT_COLUMN_STYLE}
      maxWidth={MAX_BUTTON_WIDTH + 2 * SPACE.md}
      gap="$sm"
      paddingTop="$sm"
      paddingBottom={paddingBottom}
    >
      {children}
    </YStack>
  );
}
