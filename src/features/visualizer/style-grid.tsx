import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { ICON_SIZE, RADIUS, SPACE } from '@/constants/layout';
import { ALBUM_TRANSITION_MS } from '@/constants/motion';
import { useIsShowingLoops } from '@/features/loops/use-loops';
import { VISUAL_STYLES, type VisualStyle } from '@/features/settings/settings-schema';
import { useSetting } from '@/features/settings/use-setting';
import { useColors } from '@/hooks/use-colors';
import { useIsLargeScreen } from '@/hooks/use-is-large-screen';
import { playSelectionHaptic } from '@/lib/haptics';
import { useRuntime } from '@/runtime/runtime-context';

import { STYLE_LABELS } from './style-labels';
import { PREVIEW_SIZE, useStylePreviews } from './use-style-previews';

const RING_WIDTH = 2.5;

interface StyleTileProps {
  style: VisualStyle;
  previewUri: string | undefined;
  isLoading: boolean;
  isSelected: boolean;
  onSelect(): void;
}

function StyleTile({
  style,
  previewUri,
  isLoading,
  isSelected,
  onSelect,
}: StyleTileProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      role="radio"
      aria-label={STYLE_LABELS[style]}
      aria-checked={isSelected}
      onPress={onSelect}
      style={styles.tile}
    >
      <View aria-hidden style={[styles.ring, isSelected && { borderColor: colors.accent }]}>
        <View style={[styles.preview, { backgroundColor: colors.inset }]}>
          {isLoading && <ActivityIndicator color={colors.secondaryText} />}
          {previewUri !== undefined && (
            <Image
              source={previewUri}
              alt=""
              cachePolicy="none"
              transition={ALBUM_TRANSITION_MS / 2}
              style={StyleSheet.absoluteFill}
            />
          )}
          {isSelected && (
            <View style={[styles.badge, { backgroundColor: colors.accent }]}>
              <Icon name="checkmark" size={ICON_SIZE.sm} tone="onAccent" />
            </View>
          )}
        </View>
      </View>
      <Text variant="row" tone={isSelected ? 'accent' : 'text'} style={styles.label}>
        {STYLE_LABELS[style]}
      </Text>
    </Touchable>
  );
}

export function StyleGrid({ isVisible }: { isVisible: boolean }): ReactElement {
  const { settings } = useRuntime();
  const selectedStyle = useSetting('visualStyle');
  const isShowingLoops = useIsShowingLoops();
  const previews = useStylePreviews(isVisible);
  const columnCount = useIsLargeScreen() ? 3 : 2;

  function selectStyle(visualStyle: VisualStyle): void {
    playSelectionHaptic();
    // Loops would hide the style that was just chosen.
    settings.update(isShowingLoops ? { visualStyle, useLoops: false } : { visualStyle });
  }

  return (
    <>
      {previews.isError && (
        <Notice
          icon="warning-outline"
          title="The visualizer can’t start"
          message="Check your connection and that graphics acceleration is on. Meanwhile you’ll see the album’s colours."
          isError
        >
          <Button label="Try again" variant="secondary" onPress={() => void previews.refetch()} />
        </Notice>
      )}
      <View role="radiogroup" aria-label="Style" style={styles.grid}>
        {VISUAL_STYLES.map((style) => (
          <View key={style} style={{ width: `${100 / columnCount}%` }}>
            <StyleTile
              style={style}
              previewUri={previews.data?.[style]}
              isLoading={previews.isPending}
              isSelected={style === selectedStyle && !isShowingLoops}
              onSelect={() => selectStyle(style)}
            />
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACE.ms,
    marginHorizontal: -(SPACE.xxs + 2 * RING_WIDTH),
  },
  tile: { gap: SPACE.xxs, paddingHorizontal: SPACE.xxs },
  ring: {
    padding: RING_WIDTH,
    borderWidth: RING_WIDTH,
    borderColor: 'transparent',
    borderRadius: RADIUS.md + 2 * RING_WIDTH,
  },
  preview: {
    aspectRatio: PREVIEW_SIZE.width / PREVIEW_SIZE.height,
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.md,
  },
  badge: {
    position: 'absolute',
    top: SPACE.sm,
    right: SPACE.sm,
    padding: SPACE.xs,
    borderRadius: RADIUS.pill,
  },
  label: { paddingHorizontal: SPACE.sm },
});
