import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { FIXED_COLORS, SHADOWS } from '@/constants/colors';
import { MAX_FORM_WIDTH, MIN_TOUCH_SIZE, RADIUS, SPACE } from '@/constants/layout';
import { useDockInset } from '@/hooks/use-dock-inset';
import { useRuntime } from '@/runtime/runtime-context';

import { Text } from './text';
import { Touchable } from './touchable';

const MIN_DURATION_MS = 2200;
const DURATION_PER_CHARACTER_MS = 60;
const ACTION_DURATION_MS = 6000;

export function ToastHost(): ReactElement | null {
  const { listening, modalQueue, toasts } = useRuntime();
  // A sheet is drawn above every toast, so the toast waits for it to close.
  const isCovered = useStore(modalQueue.store, (state) => state.presentedId !== null);
  const toast = useStore(toasts.store, (state) => (isCovered ? null : state.toast));
  const hasMiniPlayer = useStore(listening.nowPlayingStore, ({ song }) => song !== null);
  const bottom = useDockInset({ hasMiniPlayer });

  useEffect(() => {
    if (toast === null) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const minDurationMs = toast.action ? ACTION_DURATION_MS : MIN_DURATION_MS;
    const durationMs = Math.max(minDurationMs, toast.message.length * DURATION_PER_CHARACTER_MS);
    const timer = setTimeout(toasts.dismiss, durationMs);
    return () => clearTimeout(timer);
  }, [toast, toasts]);

  if (toast === null) return null;
  const { message, action } = toast;
  return (
    <View style={[styles.host, { bottom }]}>
      <Animated.View role="status" entering={FadeInDown} style={styles.toast}>
        <Text variant="row" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Touchable
            style={styles.action}
            onPress={() => {
              toasts.dismiss();
              action.onPress();
            }}
          >
            <Text variant="row" style={{ color: FIXED_COLORS.toastAction }}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: SPACE.md,
    right: SPACE.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    maxWidth: MAX_FORM_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.xl,
    backgroundColor: FIXED_COLORS.toast,
    boxShadow: SHADOWS.floating,
  },
  message: { flexShrink: 1, paddingVertical: SPACE.ms, color: FIXED_COLORS.white },
  action: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
