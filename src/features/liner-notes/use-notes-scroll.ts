import { useRef, useState, type RefObject } from 'react';
import type { NativeScrollEvent, ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { NotesAnchor, NotesSection } from './notes-sections';

/** A section is current from when its heading is this close to the top. */
const SECTION_LEAD = 48;
const POSITION_TOLERANCE = 2;

interface NotesScroll {
  scrollViewRef: RefObject<ScrollView | null>;
  contentViewRef: RefObject<View | null>;
  currentSection: NotesSection;
  registerAnchor(anchor: NotesAnchor, view: View | null): void;
  measureAnchors(contentHeight: number): void;
  scrollToSection(section: NotesSection): void;
  handleScroll(event: NativeScrollEvent): void;
}

/** Opens the notes at `trackPosition`, scrolls to sections, and tracks the one in view. */
export function useNotesScroll(sections: NotesSection[], trackPosition?: number): NotesScroll {
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const contentViewRef = useRef<View>(null);
  const anchorViews = useRef(new Map<NotesAnchor, View | null>());
  const anchorOffsets = useRef(new Map<NotesAnchor, number>());
  const measuredContentHeight = useRef(0);
  /** Kept in view while saved notes give way to fresh ones, until the user scrolls. */
  const pinnedTrack = useRef(trackPosition);
  const [currentSection, setCurrentSection] = useState(trackPosition ? 'Songs' : sections[0]);
  const chosenSection = useRef<NotesSection | null>(trackPosition ? 'Songs' : null);

  const getOffset = (anchor: NotesAnchor): number => anchorOffsets.current.get(anchor) ?? Infinity;

  function measureAnchors(contentHeight: number): void {
    measuredContentHeight.current = contentHeight;
    const contentView = contentViewRef.current;
    if (contentView === null) return;
    anchorViews.current.forEach((view, anchor) =>
      view?.measureLayout(contentView, (_x, y) => {
        anchorOffsets.current.set(anchor, y);
        if (anchor === pinnedTrack.current) scrollViewRef.current?.scrollTo({ y, animated: false });
      }),
    );
  }

  function scrollToSection(section: NotesSection): void {
    pinnedTrack.current = undefined;
    chosenSection.current = section;
    setCurrentSection(section);
    const y = anchorOffsets.current.get(section) ?? 0;
    scrollViewRef.current?.scrollTo({ y, animated: !isMotionReduced });
  }

  function handleScroll({
    contentOffset,
    contentSize,
    layoutMeasurement,
  }: NativeScrollEvent): void {
    // The offsets are out of date until `measureAnchors` has seen the new layout.
    if (Math.abs(contentSize.height - measuredContentHeight.current) > POSITION_TOLERANCE) return;
    const maxOffset = contentSize.height - layoutMeasurement.height;
    const isAt = (offset: number): boolean =>
      Math.abs(contentOffset.y - Math.min(offset, maxOffset)) <= POSITION_TOLERANCE;

    // A mouse wheel sends no drag event, so any move away from the track counts as the user's.
    if (pinnedTrack.current !== undefined) {
      if (isAt(getOffset(pinnedTrack.current))) return;
      pinnedTrack.current = undefined;
    }
    // The last sections may be too short to reach the top.
    const chosen = chosenSection.current;
    if (chosen !== null && isAt(getOffset(chosen))) return setCurrentSection(chosen);
    const reachedSections = sections.filter(
      (section) => isAt(maxOffset) || getOffset(section) <= contentOffset.y + SECTION_LEAD,
    );
    setCurrentSection(reachedSections.at(-1) ?? sections[0]);
  }

  return {
    scrollViewRef,
    contentViewRef,
    currentSection,
    registerAnchor: (anchor, view) => void anchorViews.current.set(anchor, view),
    measureAnchors,
    scrollToSection,
    handleScroll,
  };
}
