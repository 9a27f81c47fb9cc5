import { XStack } from '@tamagui/stacks';
import type { ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import Animated, { SlideInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_FORM_WIDTH, RADIUS, SPACE, TWO_COLUMN_MIN_WIDTH } from '@/constants/layout';
import { ColorsContext, useColors } from '@/hooks/use-colors';
import { useIsPresented } from '@/hooks/use-is-presented';

import { IconButton } from './icon-button';
import { Text } from './text';

const ENTER_DURATION_MS = 240;

interface SheetProps {
  title: string;
  isOpen: boolean;
  onClose(): void;
  children: ReactNode;
}

/** A bottom sheet on phones, and a centred dialog on wide screens. */
export function Sheet({ title, isOpen, onClose, children }: SheetProps): ReactElement {
  const screenColors = useColors();
  // Dark surfaces get lighter as they rise, so that the sheet and the cards in it both stand out.
  const colors =
    screenColors.scheme === 'dark'
      ? { ...screenColors, background: screenColors.card, card: screenColors.inset }
      : screenColors;
  const isPresented = useIsPresented(isOpen);
  const insets = useSafeAreaInsets();
  const isDialog = useWindowDimensions().width >= TWO_COLUMN_MIN_WIDTH;
  return (
    <Modal
      visible={isPresented}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.scrim,
          {
            backgroundColor: colors.scrim,
            paddingTop: insets.top + SPACE.md,
            paddingLeft: insets.left,
            paddingRight: insets.right,
          },
          isDialog && styles.dialogScrim,
        ]}
      >
        {/* Not a Pressable, which would take the keyboard's focus on desktop. */}
        <View
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
          style={StyleSheet.absoluteFill}
        />
        <Animated.View
          onAccessibilityEscape={onClose}
          entering={isDialog ? undefined : SlideInDown.duration(ENTER_DURATION_MS)}
          style={[
            styles.sheet,
            { backgroundColor: colors.background, borderColor: colors.border },
            isDialog && styles.dialog,
          ]}
        >
          <XStack alignItems="center" paddingLeft="$lg" paddingRight="$ms" paddingTop="$ms">
            <Text variant="headline" headingLevel={2} style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label="Close" tone="secondaryText" isPlain onPress={onClose} />
          </XStack>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.content,
              !isDialog && { paddingBottom: insets.bottom + SPACE.lg },
            ]}
          >
            <ColorsContext value={colors}>{children}</ColorsContext>
          </ScrollView>
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end' },
  dialogScrim: { justifyContent: 'center', alignItems: 'center' },
  sheet: { flexShrink: 1, borderTopLeftRadius: RADIUS.xxl, borderTopRightRadius: RADIUS.xxl },
  dialog: {
    width: MAX_FORM_WIDTH,
    borderRadius: RADIUS.xxl,
    borderWidth: StyleSheet.hairlineWidth,
    marginBottom: SPACE.md,
  },
  title: { flex: 1 },
  content: { gap: SPACE.md, padding: SPACE.lg, paddingTop: SPACE.sm },
});
