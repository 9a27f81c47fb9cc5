import { YStack } from '@tamagui/stacks';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type NativeScrollEvent } from 'react-native';

import { CONTENT_COLUMN_STYLE, ScreenScrollView } from '@/components/ui/screen';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { SPACE } from '@/constants/layout';
import type { LinerNotes } from '@/lib/api/api-types';
import { useRuntime } from '@/runtime/runtime-context';

import { LinerNotesContent } from './liner-notes-content';
import { getNotesSections } from './notes-sections';
import { TrackCard } from './track-card';
import { useNotesScroll } from './use-notes-scroll';

const SCROLL_EVENT_INTERVAL_MS = 16;

interface NotesReaderProps {
  notes: LinerNotes;
  header: ReactNode;
  /** The track to open at. */
  trackPosition?: number;
}

function getScrollFraction(event: NativeScrollEvent): number {
  const scrollRange = event.contentSize.height - event.layoutMeasurement.height;
  return scrollRange > 0 ? Math.min(Math.max(event.contentOffset.y / scrollRange, 0), 1) : 0;
}

/** The scrolling notes with shortcuts to their sections. It reports its scroll position to the TV. */
export function NotesReader({ notes, header, trackPosition }: NotesReaderProps): ReactElement {
  const { remoteStore } = useRuntime().linerNotes;
  const openingTrack = notes.tracks.find(({ position }) => position === trackPosition);
  const sections = getNotesSections(notes);
  const {
    scrollViewRef,
    contentViewRef,
    currentSection,
    isPositioned,
    registerAnchor,
    measureAnchors,
    scrollToSection,
    handleScroll,
  } = useNotesScroll(sections, openingTrack?.position);
  // The track's card is shown alone until the notes around it have been laid out.
  const isPreviewing = openingTrack !== undefined && !isPositioned;

  return (
    <>
      {sections.length > 1 && (
        <YStack {...CONTENT_COLUMN_STYLE} paddingBottom="$sm">
          <SegmentedControl
            label="Section"
            options={sections.map((section) => ({ value: section, label: section }))}
            value={currentSection}
            onChange={scrollToSection}
          />
        </YStack>
      )}
      <YStack flex={1} overflow="hidden">
        <ScreenScrollView
          ref={scrollViewRef}
          testID="liner-notes-scroll"
          scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
          onScroll={({ nativeEvent }) => {
            handleScroll(nativeEvent);
            remoteStore.setState({ scrollFraction: getScrollFraction(nativeEvent) });
          }}
          onContentSizeChange={(_width, height) => void measureAnchors(height)}
          style={isPreviewing && styles.hidden}
          contentContainerStyle={styles.content}
        >
          <View ref={contentViewRef} collapsable={false}>
            <LinerNotesContent
              notes={notes}
              header={header}
              highlightedPosition={openingTrack?.position}
              onAnchorRef={registerAnchor}
            />
          </View>
        </ScreenScrollView>
        {isPreviewing && (
          <YStack
            aria-hidden
            {...CONTENT_COLUMN_STYLE}
            position="absolute"
            top="$sm"
            pointerEvents="none"
          >
            <TrackCard notes={notes} track={openingTrack} isHighlighted />
          </YStack>
        )}
      </YStack>
    </>
  );
}

const styles = StyleSheet.create({ content: { paddingTop: SPACE.sm }, hidden: { opacity: 0 } });
