import { YStack } from '@tamagui/stacks';
import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { ExternalLink } from '@/components/ui/external-link';
import { RadioRow, Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { ScreenScrollView } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { SPACE } from '@/constants/layout';
import { AlbumHeader } from '@/features/albums/album-header';
import { getPressingId } from '@/features/albums/album-reference';
import { describePressing } from '@/features/albums/describe-pressing';
import { useSetting } from '@/features/settings/use-setting';
import { useHasTwoColumns } from '@/hooks/use-has-two-columns';
import type { Album, Side } from '@/lib/api/api-types';
import { formatApproximateDuration, formatCount, joinDetails } from '@/lib/format';
import { useRuntime } from '@/runtime/runtime-context';

import { ActionFooter } from './action-footer';
import { hasPrintedDurations } from './assess-side';
import { useLearnedRecords } from './enrollment-queries';
import { usePendingUploads } from './use-learning';

/** Returns how many tracks of a side are learned, or are waiting to be uploaded. */
function useLearnedTrackCounter(album: Album): (side: Side) => number {
  const pressingId = getPressingId({ albumId: album.id, sourceId: album.sourceId });
  const record = useLearnedRecords().data?.enrollments.find(
    (other) => other.pressingId === pressingId,
  );
  const uploads = usePendingUploads().filter((upload) => upload.pressingId === pressingId);
  return ({ label }) =>
    Math.max(
      record?.sides.find((side) => side.label === label)?.learnedTrackCount ?? 0,
      ...uploads.filter((upload) => upload.sideLabel === label).map((upload) => upload.trackCount),
    );
}

function getSideTitle({ label, tracks }: Side, learnedTrackCount: number): string {
  const progress =
    learnedTrackCount === tracks.length
      ? 'Learned'
      : `${learnedTrackCount} of ${tracks.length} learned`;
  return joinDetails([`Side ${label}`, learnedTrackCount > 0 && progress]);
}

function describeSide(side: Side): string {
  const duration = formatApproximateDuration(side.durationMs, !hasPrintedDurations(side));
  return joinDetails([
    formatCount(side.tracks.length, 'track'),
    duration,
    `Starts with “${side.tracks[0].title}”`,
  ]);
}

function getStartNote(isRelearning: boolean, isMicOn: boolean, isVinyl: boolean): string {
  const notes = [
    isRelearning && 'This replaces what Gatefold learned of the side before.',
    !isMicOn && 'This turns the mic on.',
    !isVinyl && 'This switches to Vinyl mode.',
  ];
  return notes.filter(Boolean).join(' ');
}

export function SideChooser({ album }: { album: Album }): ReactElement {
  const router = useRouter();
  const { albums, enrollment } = useRuntime();
  const hasTwoColumns = useHasTwoColumns();
  const countLearnedTracks = useLearnedTrackCounter(album);
  const [chosenLabel, setChosenLabel] = useState<string | null>(null);
  const selectedSide =
    album.sides.find(({ label }) => label === chosenLabel) ??
    album.sides.find((side) => countLearnedTracks(side) < side.tracks.length) ??
    album.sides[0];
  const startNote = getStartNote(
    countLearnedTracks(selectedSide) > 0,
    useSetting('micOn'),
    useSetting('mode') === 'vinyl',
  );

  function startLearning(): void {
    albums.rememberChoice(album);
    router.dismissTo('/');
    enrollment.learnSide({ album, side: selectedSide });
  }

  return (
    <>
      <ScreenScrollView bottomInset={SPACE.md}>
        {!hasTwoColumns && <AlbumHeader {...album} details={describePressing(album)} />}
        <YStack role="radiogroup" aria-label="Side to learn">
          <RowGroup title="Which side?">
            {album.sides.map((side) => (
              <RadioRow
                key={side.label}
                title={getSideTitle(side, countLearnedTracks(side))}
                subtitle={describeSide(side)}
                isSelected={side === selectedSide}
                onSelect={() => setChosenLabel(side.label)}
              />
            ))}
          </RowGroup>
        </YStack>
        <RowGroup title="How it works">
          <Row
            icon="disc-outline"
            title="Play the side from the start"
            subtitle="Tap the button first, then drop the needle."
          />
          <Row
            icon="phone-portrait-outline"
            title="Leave Gatefold open"
            subtitle="Near the speakers, in a quiet room, works best."
          />
          <Row
            icon="finger-print-outline"
            title="No sound is saved"
            subtitle="Only fingerprints, and only for you and your linked devices."
          />
        </RowGroup>
        {album.attribution && (
          <ExternalLink label={album.attribution.text} url={album.attribution.url} />
        )}
      </ScreenScrollView>
      <ActionFooter>
        {startNote !== '' && (
          <Text variant="caption" tone="secondaryText" isCentered>
            {startNote}
          </Text>
        )}
        <Button label={`Learn side ${selectedSide.label}`} icon="bulb" onPress={startLearning} />
      </ActionFooter>
    </>
  );
}
