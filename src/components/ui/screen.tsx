import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement, ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, MIN_TOUCH_SIZE, SPACE } from '@/constants/layout';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';
import { useColors } from '@/hooks/use-colors';
import { useGoBack } from '@/hooks/use-go-back';

import { IconButton } from './icon-button';
import { Text } from './text';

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

function ScreenFrame({
  header,
  children,
}: {
  header: ReactNode;
  children: ReactNode;
}): ReactElement {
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
      <XStack {...CONTENT_COLUMN_STYLE} alignItems="center" gap="$sm" paddingVertical="$ms">
        {header}
      </XStack>
      <YStack flex={1}>{children}</YStack>
    </KeyboardAvoidingView>
  );
}

/** A tab with a large title. Its scrolling content pads its end with `useDockInset()`. */
export function TabScreen({ title, actions, children }: ScreenProps): ReactElement {
  const header = (
    <>
      <Text
        variant="largeTitle"
        role="heading"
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
export function StackScreen({ title, actions, children }: ScreenProps): ReactElement {
  const goBack = useGoBack();
  const header = (
    <>
      <IconButton icon="chevron-back" label="Back" onPress={goBack} />
      <Text variant="headline" role="heading" isCentered numberOfLines={2} style={styles.title}>
        {title}
      </Text>
      <XStack minWidth={MIN_TOUCH_SIZE} gap="$sm">
        {actions}
      </XStack>
    </>
  );
  return <ScreenFrame header={header}>{children}</ScreenFrame>;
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
  content: { ...CONTENT_COLUMN_STYLE, flexGrow: 1, gap: SPACE.lg },
});
