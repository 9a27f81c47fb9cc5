import { XStack } from '@tamagui/stacks';
import { useRef, type ReactElement, type ReactNode } from 'react';
import {
  StyleSheet,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollView,
} from 'react-native';

import { CONTENT_COLUMN_STYLE, ScreenScrollView } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { MIN_TOUCH_SIZE, RADIUS, SPACE } from '@/constants/layout';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';
import { useColors } from '@/hooks/use-colors';
import type { LinerNotes } from '@/lib/api/api-types';
import { useRuntime } from '@/runtime/runtime-context';

import { LinerNotesContent } from './liner-notes-content';
import { getNotesSections, type NotesAnchor } from './notes-sections';

const SCROLL_EVENT_INTERVAL_MS = 16;

interface NotesReaderProps {
  notes: LinerNotes;
  notices: ReactNode;
  /** The track to open at. */
  trackPosition?: number;
}

/** The scrolling notes with shortcuts to their sections. It reports its scroll position to the TV. */
export function NotesReader({ notes, notices, trackPosition }: NotesReaderProps): ReactElement {
  const colors = useColors();
  const { remoteStore } = useRuntime().linerNotes;
  const scrollView = useRef<ScrollView>(null);
  const contentView = useRef<View>(null);
  const anchorViews = useRef(new Map<NotesAnchor, View | null>());
  /** Kept in view while saved notes give way to fresh ones, until the user scrolls. */
  const pinnedAnchor = useRef<NotesAnchor | undefined>(trackPosition);
  const sections = getNotesSections(notes);

  function scrollToAnchor(anchor: NotesAnchor | undefined, animated: boolean): void {
    pinnedAnchor.current = anchor;
    if (anchor === undefined || contentView.current === null) return;
    anchorViews.current.get(anchor)?.measureLayout(contentView.current, (_x, y) => {
      scrollView.current?.scrollTo({ y, animated });
    });
  }

  function reportScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const scrollRange = nativeEvent.contentSize.height - nativeEvent.layoutMeasurement.height;
    const fraction = scrollRange > 0 ? nativeEvent.contentOffset.y / scrollRange : 0;
    remoteStore.setState({ scrollFraction: Math.min(Math.max(fraction, 0), 1) });
  }

  return (
    <>
      {sections.length > 1 && (
        <XStack {...CONTENT_COLUMN_STYLE} gap="$sm" paddingBottom="$sm">
          {sections.map((section) => (
            <Touchable
              key={section}
              aria-label={`Go to ${section}`}
              onPress={() => scrollToAnchor(section, true)}
              style={[styles.shortcut, { backgroundColor: colors.accentSoft }]}
            >
              <Text
                variant="row"
                tone="accent"
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              >
                {section}
              </Text>
            </Touchable>
          ))}
        </XStack>
      )}
      <ScreenScrollView
        ref={scrollView}
        testID="liner-notes-scroll"
        scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
        onScroll={reportScroll}
        onScrollBeginDrag={() => (pinnedAnchor.current = undefined)}
        onContentSizeChange={() => scrollToAnchor(pinnedAnchor.current, false)}
        contentContainerStyle={styles.content}
      >
        <View ref={contentView} collapsable={false}>
          <LinerNotesContent
            notes={notes}
            notices={notices}
            highlightedPosition={trackPosition}
            onAnchorRef={(anchor, view) => void anchorViews.current.set(anchor, view)}
          />
        </View>
      </ScreenScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  shortcut: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  content: { paddingTop: SPACE.sm },
});
