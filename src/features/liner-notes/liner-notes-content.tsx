import { useDeferredValue, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { ExternalLink } from '@/components/ui/external-link';
import { Text } from '@/components/ui/text';
import { SPACE } from '@/constants/layout';
import { AlbumHeader } from '@/features/albums/album-header';
import { useScale } from '@/hooks/use-scale';
import type { LinerNotes } from '@/lib/api/api-types';

import { CreditCards } from './credit-cards';
import { describeAlbum } from './describe-album';
import { NotesCard } from './notes-card';
import type { NotesAnchor, NotesSection } from './notes-sections';
import { PressingCards } from './pressing-cards';
import { Story } from './story';
import { TrackCard } from './track-card';

const INITIAL_CREDIT_COUNT = 24;

interface LinerNotesContentProps {
  notes: LinerNotes;
  /** Defaults to the album's cover and titles. */
  header?: ReactNode;
  highlightedPosition?: number;
  /** Receives the view of each anchor, or null when it unmounts. */
  onAnchorRef?(anchor: NotesAnchor, view: View | null): void;
}

/** The notes as one column, for the device and, within a `ScaleContext`, for the TV. */
export function LinerNotesContent({
  notes,
  header,
  highlightedPosition,
  onAnchorRef,
}: LinerNotesContentProps): ReactElement {
  const scale = useScale();
  // The first render fills one screen, and the rest follows in a background render.
  const isComplete = useDeferredValue(true, false);
  // Notes that open at a track start with no credits, since `NotesReader` previews that track.
  const initialCreditCount = highlightedPosition === undefined ? INITIAL_CREDIT_COUNT : 0;
  const credits = isComplete ? notes.credits : notes.credits.slice(0, initialCreditCount);
  const gap = SPACE.ms * scale;

  const renderAnchor = (anchor: NotesAnchor, content: ReactNode): ReactElement => (
    <View
      key={anchor}
      ref={(view) => onAnchorRef?.(anchor, view)}
      collapsable={false}
      style={{ gap }}
    >
      {content}
    </View>
  );
  const renderSection = (section: NotesSection, content: ReactNode): ReactElement =>
    renderAnchor(
      section,
      <>
        <Text variant="section" headingLevel={2}>
          {section}
        </Text>
        {content}
      </>,
    );

  return (
    <View style={{ gap: SPACE.lg * scale }}>
      {header ?? <AlbumHeader {...notes} details={describeAlbum(notes)} />}
      {credits.length > 0 && renderSection('Credits', <CreditCards credits={credits} />)}
      {isComplete &&
        notes.albumStory !== null &&
        renderSection(
          'Story',
          <NotesCard>
            <Story text={notes.albumStory} source={notes.albumStorySource} />
          </NotesCard>,
        )}
      {isComplete &&
        renderSection(
          'Songs',
          notes.tracks.map((track) =>
            renderAnchor(
              track.position,
              <TrackCard
                notes={notes}
                track={track}
                isHighlighted={track.position === highlightedPosition}
              />,
            ),
          ),
        )}
      {isComplete &&
        notes.pressing !== null &&
        renderSection('Pressing', <PressingCards pressing={notes.pressing} />)}
      {notes.attributions
        .filter(({ source }) => source === 'discogs')
        .map(({ text, url }) => (
          <ExternalLink key={url} label={text} url={url} />
        ))}
    </View>
  );
}
