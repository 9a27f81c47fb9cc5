import { XStack, YStack } from '@tamagui/stacks';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useStore } from 'zustand';

import { ActionButton } from '@/components/ui/action-button';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';

import { AlbumChooser } from './album-chooser';
import type { DevTurntable } from './create-dev-turntable';
import type { Cue, FixturePlayerState } from './fixture-player';

const SPEED_OPTIONS = [
  { value: 0.97, label: '−3%' },
  { value: 1, label: 'Exact' },
  { value: 1.012, label: '+1.2%' },
  { value: 1.03, label: '+3%' },
];

function describeNeedle(needle: FixturePlayerState['needle'], { side, track }: Cue): string {
  switch (needle) {
    case 'down':
      return `Playing ${track.positionLabel}, ${track.title}`;
    case 'loading':
      return `Loading side ${side.label}…`;
    case 'failed':
      return `Side ${side.label} didn’t load. Is the dev server running?`;
    case 'lifted':
      return `The needle is off side ${side.label}`;
  }
}

interface TurntableControlsProps {
  turntable: DevTurntable;
  /** Called when music starts or stops, so that the sheet can make way for the app. */
  onNeedleMove(): void;
}

export function TurntableControls({
  turntable,
  onNeedleMove,
}: TurntableControlsProps): ReactElement {
  const { player, library } = turntable;
  const { cue, needle, speedRatio } = useStore(player.store);
  const albumsQuery = useQuery({ queryKey: ['dev-fixtures'], queryFn: library.listAlbums });

  async function closeAfter(move: Promise<void> | void): Promise<void> {
    await move;
    if (player.store.getState().needle !== 'failed') onNeedleMove();
  }

  if (albumsQuery.isPending) return <ActivityIndicator aria-label="Loading the sample albums" />;
  if (albumsQuery.isError) {
    return (
      <Notice
        icon="cloud-offline-outline"
        title="The sample albums didn’t load"
        message="They come from the dev server. Check that npm run dev is running."
        isError
      >
        <Button label="Try again" variant="secondary" onPress={() => void albumsQuery.refetch()} />
      </Notice>
    );
  }

  return (
    <YStack gap="$md">
      {cue !== null && (
        <Notice
          icon="disc-outline"
          title={describeNeedle(needle, cue)}
          isError={needle === 'failed'}
        >
          <XStack>
            {needle === 'down' && (
              <ActionButton
                icon="arrow-up-outline"
                label="Lift the needle"
                onPress={() => void closeAfter(player.liftNeedle())}
              />
            )}
            <ActionButton
              icon="sync-outline"
              label="Flip the record"
              onPress={() => void closeAfter(player.flip())}
            />
          </XStack>
        </Notice>
      )}
      <AlbumChooser
        albums={albumsQuery.data}
        playingCue={needle === 'down' ? cue : null}
        onPlay={(nextCue) => void closeAfter(player.play(nextCue))}
      />
      <YStack gap="$sm">
        <YStack paddingHorizontal="$md">
          <Text variant="overline" tone="secondaryText" role="heading">
            Turntable speed
          </Text>
        </YStack>
        <SegmentedControl
          label="Turntable speed"
          options={SPEED_OPTIONS}
          value={speedRatio}
          onChange={(value) => player.store.setState({ speedRatio: value })}
        />
      </YStack>
    </YStack>
  );
}
