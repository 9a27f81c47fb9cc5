import { XStack } from '@tamagui/stacks';
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Artwork } from '@/components/ui/artwork';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, ROW_ARTWORK_SIZE, SPACE } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';

import type { Play } from './play';
import { PlayDetails } from './play-details';

const SWIPE_TO_DELETE_DISTANCE = 96;
const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

interface PlayListRowProps {
  play: Play;
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
  hasDeleteButton: boolean;
  onOpen(play: Play): void;
  /** Resolves with whether the play was deleted. */
  onDelete(play: Play): Promise<boolean>;
}

function DeleteBackdrop(): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.deleteBackdrop, { backgroundColor: colors.danger }]}>
      <Icon name="trash" tone="onAccent" />
    </View>
  );
}

export function PlayListRow(props: PlayListRowProps): ReactElement {
  const { play, isFirstOfDay, isLastOfDay, hasDeleteButton, onOpen, onDelete } = props;
  const colors = useColors();
  const swipeableRef = useRef<SwipeableMethods>(null);
  // With a mouse, the end of a swipe is also a click.
  const isSwipingRef = useRef(false);

  // The list recycles a swiped row for another play.
  useEffect(() => {
    if (isSwipingRef.current) swipeableRef.current?.reset();
    isSwipingRef.current = false;
  }, [play.id]);

  async function deleteSwipedPlay(): Promise<void> {
    if (!(await onDelete(play))) swipeableRef.current?.close();
  }

  return (
    <View style={[styles.clip, isFirstOfDay && styles.firstRow, isLastOfDay && styles.lastRow]}>
      <Swipeable
        ref={swipeableRef}
        rightThreshold={SWIPE_TO_DELETE_DISTANCE}
        overshootRight={false}
        renderRightActions={() => <DeleteBackdrop />}
        onSwipeableOpenStartDrag={() => (isSwipingRef.current = true)}
        onSwipeableClose={() => (isSwipingRef.current = false)}
        onSwipeableWillOpen={() => void deleteSwipedPlay()}
      >
        <XStack alignItems="center" backgroundColor={colors.card}>
          {!isFirstOfDay && <View style={[styles.separator, { backgroundColor: colors.border }]} />}
          <Touchable
            accessibilityHint="Opens the liner notes"
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={() => void onDelete(play)}
            onPress={() => !isSwipingRef.current && onOpen(play)}
            style={[styles.content, hasDeleteButton && styles.contentBeforeButton]}
          >
            <Artwork artUrl={play.artUrl} size={ROW_ARTWORK_SIZE} />
            <PlayDetails play={play} />
          </Touchable>
          {hasDeleteButton && (
            <IconButton
              icon="trash-outline"
              label={`Delete ${play.trackTitle}`}
              tone="danger"
              isPlain
              onPress={() => void onDelete(play)}
            />
          )}
        </XStack>
      </Swipeable>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
  firstRow: { borderTopLeftRadius: RADIUS.lg, borderTopRightRadius: RADIUS.lg },
  lastRow: { borderBottomLeftRadius: RADIUS.lg, borderBottomRightRadius: RADIUS.lg },
  separator: {
    position: 'absolute',
    top: 0,
    right: 0,
    left: ROW_ARTWORK_SIZE + 2 * SPACE.ms,
    height: StyleSheet.hairlineWidth,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.ms,
    padding: SPACE.ms,
  },
  contentBeforeButton: { paddingRight: SPACE.xs },
  deleteBackdrop: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: SPACE.lg,
  },
});
