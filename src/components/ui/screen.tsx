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
import { useColors } from '@/hooks/use-colors';
import { useEscapeKey } from '@/hooks/use-escape-key';
import { useGoBack } from '@/hooks/use-go-back';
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

interface ScreenProps {
  title: string;
  /** Controls at the end of the header. */
  actions?: ReactNode;
  children: ReactNode;
}

interface FrameOptions {
  /** A column beside the content, for a screen that has checked `useHasTwoColumns()`. */
  aside?: ReactNode;
  isTinted?: boolean;
}

function ScreenFrame({
  header,
  aside,
  isTinted = false,
  children,
}: FrameOptions & { header: ReactNode; children: ReactNode }): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  const backgroundColor = useColors().background;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.frame,
        { backgroundColor, paddingTop: top, paddingLeft: left, paddingRight: right },
      ]}
    >
      {isTinted && <TintedBackground />}
      <XStack
        {...CONTENT_COLUMN_STYLE}
        maxWidth={aside ? MAX_WIDE_CONTENT_WIDTH : MAX_CONTENT_WIDTH}
        alignItems="center"
        gap="$sm"
        paddingVertical="$ms"
      >
        {header}
      </XStack>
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

/** A tab with a large title. Its scrolling content pads its end with `useDockInset()`. */
export function TabScreen({ title, actions, children }: ScreenProps): ReactElement {
  usePageTitle(title);
  const header = (
    <>
      <Text
        variant="largeTitle"
        role="heading"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </Text>
      {actions}
    </>
  );
  return <ScreenFrame header={header}>{children}</ScreenFrame>;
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
        role="heading"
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

/** A screen's scrolling column. A tab passes `useDockInset()` as `bottomInset`. */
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
