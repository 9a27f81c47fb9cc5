import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '@/components/ui/text';
import { FIXED_COLORS } from '@/constants/colors';
import { MIN_TOUCH_SIZE, RADIUS, SPACE } from '@/constants/layout';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';
import { useIsShowingLoops } from '@/features/loops/use-loops';
import { VISUAL_STYLES } from '@/features/settings/settings-schema';
import { useSetting } from '@/features/settings/use-setting';
import { useGoBack } from '@/hooks/use-go-back';
import { playSelectionHaptic } from '@/lib/haptics';
import { useRuntime } from '@/runtime/runtime-context';

import { OVERLAY_FILL, OverlayButton } from './overlay-button';
import { STYLE_LABELS } from './style-labels';

const STYLE_NAME_WIDTH = 190;

export function FullScreenControls({ onInteraction }: { onInteraction(): void }): ReactElement {
  const { settings } = useRuntime();
  const style = useSetting('visualStyle');
  const isShowingLoops = useIsShowingLoops();
  const goBack = useGoBack();
  const insets = useSafeAreaInsets();
  const insetStyle = {
    top: insets.top,
    right: insets.right,
    bottom: insets.bottom,
    left: insets.left,
  };

  function shiftStyle(offset: number): void {
    const index = VISUAL_STYLES.indexOf(style) + offset + VISUAL_STYLES.length;
    playSelectionHaptic();
    settings.update({ visualStyle: VISUAL_STYLES[index % VISUAL_STYLES.length] });
    onInteraction();
  }

  return (
    <View style={[styles.controls, insetStyle]}>
      <OverlayButton icon="close" label="Close" onPress={goBack} />
      {!isShowingLoops && (
        <View style={styles.switcher}>
          <OverlayButton
            icon="chevron-back"
            label="Previous style"
            onPress={() => shiftStyle(-1)}
          />
          <View style={styles.name}>
            <Text
              variant="row"
              aria-live="polite"
              isCentered
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              style={styles.nameText}
            >
              {STYLE_LABELS[style]}
            </Text>
          </View>
          <OverlayButton icon="chevron-forward" label="Next style" onPress={() => shiftStyle(1)} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    justifyContent: 'space-between',
    padding: SPACE.md,
    pointerEvents: 'box-none',
  },
  switcher: { flexDirection: 'row', alignSelf: 'center', gap: SPACE.sm, marginBottom: SPACE.sm },
  name: {
    width: STYLE_NAME_WIDTH,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: OVERLAY_FILL,
  },
  nameText: { color: FIXED_COLORS.white },
});
