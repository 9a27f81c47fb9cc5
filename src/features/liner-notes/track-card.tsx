import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { Text } from '@/components/ui/text';
import { SPACE } from '@/constants/layout';
import { useScale } from '@/hooks/use-scale';
import type { LinerNotes } from '@/lib/api/api-types';

import { CreditList } from './credit-cards';
import { getTrackCredits } from './credit-lines';
import { NotesCard } from './notes-card';
import { Story } from './story';

interface TrackCardProps {
  notes: LinerNotes;
  track: LinerNotes['tracks'][number];
  isHighlighted: boolean;
}

export function TrackCard({ notes, track, isHighlighted }: TrackCardProps): ReactElement {
  const story = notes.songStories.find(({ position }) => position === track.position);
  const credits = getTrackCredits(notes.credits, track.position);
  const scale = useScale();
  return (
    <NotesCard isHighlighted={isHighlighted}>
      <XStack gap={SPACE.ms * scale} alignItems="baseline">
        <Text variant="headline" tone="accent">
          {track.positionLabel}
        </Text>
        <YStack flex={1}>
          <Text variant="headline" headingLevel={3}>
            {track.title}
          </Text>
          {track.artist !== notes.artist && (
            <Text variant="caption" tone="secondaryText">
              {track.artist}
            </Text>
          )}
        </YStack>
      </XStack>
      {credits.length > 0 && <CreditList credits={credits} hasTrackLabels={false} />}
      {story && <Story text={story.text} source={story.source} />}
    </NotesCard>
  );
}
