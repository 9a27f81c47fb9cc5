import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement, ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  MAX_CONTENT_WIDTH,
  MAX_WIDE_CONTENT_WIDTH,
  MIN_TOUCH_SIZE,
  SPACE,
} from '@/constants/layout';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';
import { useEscapeKey } from '@/hooks/use-escape-key';
import { useGoBack } from '@/hooks/use-go-back';
import { useIsLargeScreen } from '@/hooks/use-is-large-screen';
import { usePageTitle } from '@/hooks/use-page-title';

import { IconButton } from './icon-button';
import { Text } from './text';
import { TintedBackground } from './tinted-background';

/** Centres content in a column with the screen's gutter. For a list's `contentContainerStyle` too. */
export const CONTENT_COLUMN_STYLE = {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: 'center',
  paddingHorizontal: SPACE.md,
} as const;

/** The same for a tab, whose content uses the width of a wide screen. */
export const WIDE_COLUMN_STYLE = { ...CONTENT_COLUMN_STYLE, maxWidth: MAX_WIDE_CONTENT_WIDTH };

/** Where the tint ends, as a fraction of the height, on a screen that shows no album. */
const HEADER_TINT_END_FRACTION = 0.3;

export interface ScreenProps {
  title: string;
  /** Controls at the end of the header. */
  actions?: ReactNode;
  children: ReactNode;
}

interface FrameOptions {
  /** A column beside the content, for a screen that has checked `useHasTwoColumns()`. */
  aside?: ReactNode;
  /** Extends the tint from the header over the whole screen. */
  isFullyTinted?: boolean;
}

interface ScreenFrameProps extends FrameOptions {
  header: ReactNode;
  leftInset?: number;
  children: ReactNode;
}

/** The tinted background, safe area and header row that tabs and pushed screens share. */
export function ScreenFrame({
  header,
  aside,
  isFullyTinted = false,
  leftInset,
  children,
}: ScreenFrameProps): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  const headerPadding = useIsLargeScreen() ? SPACE.lg : SPACE.ms;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.frame,
        { paddingTop: top, paddingLeft: leftInset ?? left, paddingRight: right },
      ]}
    >
      <TintedBackground endFraction={isFullyTinted ? undefined : HEADER_TINT_END_FRACTION} />
      <YStack {...WIDE_COLUMN_STYLE} paddingVertical={headerPadding}>
        <XStack minHeight={MIN_TOUCH_SIZE} alignItems="center" gap="$sm">
          {header}
        </XStack>
      </YStack>
      <XStack
        flex={1}
        width="100%"
        maxWidth={aside ? MAX_WIDE_CONTENT_WIDTH : undefined}
        alignSelf="center"
      >
        {aside && (
          <YStack width="40%">
            <ScreenScrollView contentContainerStyle={styles.aside}>{aside}</ScreenScrollView>
          </YStack>
        )}
        <YStack flex={1}>{children}</YStack>
      </XStack>
    </KeyboardAvoidingView>
  );
}

/** A screen pushed over the tabs, with a back button. */
export function StackScreen({
  title,
  actions,
  ...frameProps
}: ScreenProps & FrameOptions): ReactElement {
  const goBack = useGoBack();
  usePageTitle(title);
  useEscapeKey(goBack);
  const header = (
    <>
      <IconButton icon="chevron-back" label="Back" onPress={goBack} />
      <Text
        variant="headline"
        headingLevel={1}
        isCentered
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </Text>
      <XStack minWidth={MIN_TOUCH_SIZE} gap="$sm">
        {actions}
      </XStack>
    </>
  );
  return <ScreenFrame header={header} {...frameProps} />;
}

/** A screen's scrolling column. */
export function ScreenScrollView({
  bottomInset,
  contentContainerStyle,
  ...scrollViewProps
}: ScrollViewProps & { bottomInset?: number; ref?: Ref<ScrollView> }): ReactElement {
  const paddingBottom = useSafeAreaInsets().bottom + SPACE.lg;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        { paddingBottom: bottomInset ?? paddingBottom },
        contentContainerStyle,
      ]}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  title: { flex: 1 },
  aside: { justifyContent: 'center' },
  content: { ...CONTENT_COLUMN_STYLE, flexGrow: 1, gap: SPACE.lg },
});
