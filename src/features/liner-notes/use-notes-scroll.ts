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
  /** False until the notes have been scrolled to `trackPosition`. */
  isPositioned: boolean;
  registerAnchor(anchor: NotesAnchor, view: View | null): void;
  measureAnchors(contentHeight: number): Promise<void>;
  scrollToSection(section: NotesSection): void;
  handleScroll(event: NativeScrollEvent): void;
}

/** Returns each mounted anchor's offset from the top of `contentView`. */
async function measureOffsets(
  anchorViews: Map<NotesAnchor, View | null>,
  contentView: View,
): Promise<Map<NotesAnchor, number>> {
  const offsets = new Map<NotesAnchor, number>();
  const measurements = [...anchorViews].map(
    ([anchor, view]) =>
      view &&
      new Promise<void>((resolve) => {
        const storeOffset = (_x: number, y: number): void => {
          offsets.set(anchor, y);
          resolve();
        };
        view.measureLayout(contentView, storeOffset, resolve);
      }),
  );
  await Promise.all(measurements);
  return offsets;
}

/** Opens the notes at `trackPosition`, scrolls to sections, and tracks the one in view. */
export function useNotesScroll(sections: NotesSection[], trackPosition?: number): NotesScroll {
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const contentViewRef = useRef<View>(null);
  const anchorViews = useRef(new Map<NotesAnchor, View | null>());
  const anchorOffsets = useRef(new Map<NotesAnchor, number>());
  const measuredContentHeight = useRef(0);
  /** Kept in view through a rotation or a refresh of the notes, until the user scrolls. */
  const pinnedAnchor = useRef<NotesAnchor | undefined>(trackPosition);
  const [isPositioned, setIsPositioned] = useState(trackPosition === undefined);
  const [currentSection, setCurrentSection] = useState(trackPosition ? 'Songs' : sections[0]);
  const chosenSection = useRef<NotesSection | null>(trackPosition ? 'Songs' : null);

  const getOffset = (anchor: NotesAnchor): number => anchorOffsets.current.get(anchor) ?? Infinity;

  async function measureAnchors(contentHeight: number): Promise<void> {
    const contentView = contentViewRef.current;
    if (contentView === null) return;
    anchorOffsets.current = await measureOffsets(anchorViews.current, contentView);
    measuredContentHeight.current = contentHeight;
    const y = pinnedAnchor.current && anchorOffsets.current.get(pinnedAnchor.current);
    if (y === undefined) return;
    scrollViewRef.current?.scrollTo({ y, animated: false });
    setIsPositioned(true);
  }

  function scrollToSection(section: NotesSection): void {
    pinnedAnchor.current = undefined;
    setIsPositioned(true);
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
    if (!isPositioned) return;
    // The offsets are out of date until `measureAnchors` has seen the new layout.
    if (Math.abs(contentSize.height - measuredContentHeight.current) > POSITION_TOLERANCE) return;
    const maxOffset = contentSize.height - layoutMeasurement.height;
    const isAt = (offset: number): boolean =>
      Math.abs(contentOffset.y - Math.min(offset, maxOffset)) <= POSITION_TOLERANCE;

    // A mouse wheel sends no drag event, so any move away from the anchor counts as the user's.
    if (pinnedAnchor.current !== undefined) {
      if (isAt(getOffset(pinnedAnchor.current))) return;
      pinnedAnchor.current = undefined;
    }
    // The last sections may be too short to reach the top.
    const chosen = chosenSection.current;
    if (chosen !== null && isAt(getOffset(chosen))) {
      pinnedAnchor.current = chosen;
      return setCurrentSection(chosen);
    }
    const reachedSections = sections.filter(
      (section) => isAt(maxOffset) || getOffset(section) <= contentOffset.y + SECTION_LEAD,
    );
    setCurrentSection(reachedSections.at(-1) ?? sections[0]);
  }

  return {
    scrollViewRef,
    contentViewRef,
    currentSection,
    isPositioned,
    registerAnchor: (anchor, view) => void anchorViews.current.set(anchor, view),
    measureAnchors,
    scrollToSection,
    handleScroll,
  };
}
