import { useState, type KeyboardEvent, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { FIXED_COLORS, SHADOWS } from '@/constants/colors';
import { MIN_TOUCH_SIZE, RADIUS } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import { playSelectionHaptic } from '@/lib/haptics';

const TRACK_HEIGHT = 6;
const THUMB_SIZE = 20;
/** A drag starts after this much horizontal movement, so that a vertical one still scrolls. */
const DRAG_THRESHOLD = 6;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const STEPS_BY_KEY: Partial<Record<string, number>> = {
  ArrowRight: 1,
  ArrowUp: 1,
  ArrowLeft: -1,
  ArrowDown: -1,
  PageUp: 5,
  PageDown: -5,
  End: Infinity,
  Home: -Infinity,
};

interface SliderProps {
  label: string;
  /** From 0 to `max`. */
  value: number;
  max: number;
  stepCount: number;
  /** What a screen reader says for `value`. */
  valueText: string;
  onChange(value: number): void;
}

export function Slider({
  label,
  value,
  max,
  stepCount,
  valueText,
  onChange,
}: SliderProps): ReactElement {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const currentStep = Math.round((value / max) * stepCount);
  const percent = `${(100 * value) / max}%` as const;

  function selectStep(step: number): void {
    const clampedStep = Math.min(Math.max(step, 0), stepCount);
    if (clampedStep === currentStep) return;
    playSelectionHaptic();
    onChange((clampedStep * max) / stepCount);
  }

  function handleTouch({ x }: { x: number }): void {
    selectStep(Math.round(((x - THUMB_SIZE / 2) / (width - THUMB_SIZE)) * stepCount));
  }

  function handleKeyDown(event: KeyboardEvent): void {
    const steps = STEPS_BY_KEY[event.key];
    if (steps === undefined) return;
    event.preventDefault();
    selectStep(currentStep + steps);
  }

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onStart(handleTouch)
    .onUpdate(handleTouch);
  const tap = Gesture.Tap().runOnJS(true).maxDistance(DRAG_THRESHOLD).onStart(handleTouch);

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={label}
        // Phones accept only whole numbers here, so the range is in steps.
        aria-valuemin={0}
        aria-valuemax={stepCount}
        aria-valuenow={currentStep}
        aria-valuetext={valueText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          selectStep(currentStep + (nativeEvent.actionName === 'increment' ? 1 : -1))
        }
        tabIndex={0}
        {...Platform.select({ web: { onKeyDown: handleKeyDown } })}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.touchArea}
      >
        <View style={[styles.track, { backgroundColor: colors.inset }]}>
          <View style={[styles.track, { width: percent, backgroundColor: colors.accent }]} />
        </View>
        <View style={styles.thumbRange}>
          <View style={[styles.thumb, { left: percent, borderColor: colors.border }]} />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  touchArea: { height: MIN_TOUCH_SIZE, justifyContent: 'center', cursor: 'pointer' },
  track: { height: TRACK_HEIGHT, borderRadius: RADIUS.pill },
  thumbRange: { position: 'absolute', left: 0, right: THUMB_SIZE, height: THUMB_SIZE },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADIUS.pill,
    borderWidth: StyleSheet.hairlineWidth,
    backgroundColor: FIXED_COLORS.white,
    boxShadow: SHADOWS.control,
  },
});
