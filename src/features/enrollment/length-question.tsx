import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { formatApproximateDuration, formatCount, formatDuration } from '@/lib/format';
import { useRuntime } from '@/runtime/runtime-context';

import { hasPrintedDurations } from './assess-side';
import { FractionBar } from './fraction-bar';
import type { LengthQuestion as Question, SideChoice } from './learning-state';

function LengthRow({
  label,
  time,
  fraction,
  isMuted,
}: {
  label: string;
  time: string;
  fraction: number;
  isMuted?: boolean;
}): ReactElement {
  return (
    <YStack gap="$sm">
      <XStack justifyContent="space-between" gap="$md">
        <Text variant="row">{label}</Text>
        <Text variant="row" tone="secondaryText">
          {time}
        </Text>
      </XStack>
      <FractionBar fraction={fraction} isMuted={isMuted} />
    </YStack>
  );
}

function getExplanation({ side, heardMs, matchingSide }: SideChoice & Question): string {
  if (matchingSide)
    return `What played is as long as side ${matchingSide.label}. The record may have been the other way up.`;
  if (!hasPrintedDurations(side)) {
    return `Gatefold didn’t hear ${formatCount(side.tracks.length, 'separate track')}. The needle may have been lifted, or the tracks run together.`;
  }
  return heardMs < side.durationMs
    ? 'The music stopped early. The needle may have been lifted, or this is another pressing.'
    : 'The music ran on for longer. This may be another side or another pressing.';
}

export function LengthQuestion({ question }: { question: SideChoice & Question }): ReactElement {
  const { answerLengthQuestion: answer } = useRuntime().enrollment;
  const { side, heardMs, finishedTrackCount, matchingSide } = question;
  const longestMs = Math.max(heardMs, side.durationMs);
  const hasLikelierAnswer = matchingSide !== null || finishedTrackCount > 0;
  return (
    <>
      <Text tone="secondaryText">{getExplanation(question)}</Text>
      <Card gap="$md">
        <LengthRow label="Heard" time={formatDuration(heardMs)} fraction={heardMs / longestMs} />
        <LengthRow
          label={`Side ${side.label}`}
          time={formatApproximateDuration(side.durationMs, !hasPrintedDurations(side))}
          fraction={side.durationMs / longestMs}
          isMuted
        />
      </Card>
      <YStack gap="$sm">
        {matchingSide && (
          <Button
            label={`Save as side ${matchingSide.label}`}
            onPress={() => answer('matchingSide')}
          />
        )}
        {finishedTrackCount > 0 && (
          <Button
            label={`Keep ${formatCount(finishedTrackCount, 'finished track')}`}
            variant={matchingSide ? 'secondary' : 'primary'}
            onPress={() => answer('finishedTracks')}
          />
        )}
        <Button
          label={`Save as all of side ${side.label}`}
          variant={hasLikelierAnswer ? 'secondary' : 'primary'}
          onPress={() => answer('wholeSide')}
        />
        <Button label="Discard" variant="destructive" onPress={() => answer('discard')} />
      </YStack>
    </>
  );
}
