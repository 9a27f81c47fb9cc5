import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { Text } from '@/components/ui/text';
import type { LinerNotes } from '@/lib/api/api-types';
import { joinDetails } from '@/lib/format';

import { createCreditLines, getTrackCredits } from './credit-lines';
import { NotesCard } from './notes-card';
import { Story } from './story';

interface TrackCardProps {
  notes: LinerNotes;
  track: LinerNotes['tracks'][number];
  isHighlighted: boolean;
}

export function TrackCard({ notes, track, isHighlighted }: TrackCardProps): ReactElement {
  const story = notes.songStories.find(({ position }) => position === track.position);
  const creditLines = createCreditLines(getTrackCredits(notes.credits, track.position), {
    hasTrackLabels: false,
  });
  return (
    <NotesCard isHighlighted={isHighlighted}>
      <YStack>
        <Text variant="overline" tone="accent">
          {joinDetails([track.positionLabel, track.artist !== notes.artist && track.artist])}
        </Text>
        <Text variant="headline" role="heading">
          {track.title}
        </Text>
      </YStack>
      {creditLines.length > 0 && (
        <YStack>
          {creditLines.map(({ name, roles }) => (
            <Text key={name} variant="caption" tone="secondaryText">
              <Text variant="caption">{name}</Text>
              {`  ${roles}`}
            </Text>
          ))}
        </YStack>
      )}
      {story && <Story text={story.text} source={story.source} />}
    </NotesCard>
  );
}
