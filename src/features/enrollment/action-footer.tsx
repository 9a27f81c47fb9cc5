import { YStack } from '@tamagui/stacks';
import type { ReactElement, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_COLUMN_STYLE } from '@/components/ui/screen';
import { MAX_BUTTON_WIDTH, SPACE } from '@/constants/layout';
import { useIsKeyboardVisible } from '@/hooks/use-is-keyboard-visible';
import { useIsShortScreen } from '@/hooks/use-is-short-screen';

/** Keeps a screen's main action in view below its scrolling content. */
export function ActionFooter({ children }: { children: ReactNode }): ReactElement | null {
  const paddingBottom = useSafeAreaInsets().bottom + SPACE.md;
  const isShortScreen = useIsShortScreen();
  // With the keyboard open in landscape, the footer would leave no room for the field.
  if (useIsKeyboardVisible() && isShortScreen) return null;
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
