import { XStack, YStack } from '@tamagui/stacks';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { ActionButton } from '@/components/ui/action-button';
import { Text } from '@/components/ui/text';
import { useNowPlaying } from '@/features/listening/use-now-playing';
import { useSetting } from '@/features/settings/use-setting';
import { ShowOnTvAction } from '@/features/tv-display/show-on-tv-action';
import { useRuntime } from '@/runtime/runtime-context';

import { SessionNotices } from './session-notices';
import { StatusActions } from './status-actions';
import { getStatusText } from './status-text';

/** The text and controls of the states that have no song. */
export function WaitingView(): ReactElement {
  const router = useRouter();
  const { listening } = useRuntime();
  const nowPlaying = useNowPlaying((state) => state);
  const mode = useSetting('mode');
  const hasAccess = useStore(listening.microphoneStore, ({ access }) => access === 'granted');
  const { title, message } = getStatusText(nowPlaying, mode);
  return (
    <>
      {hasAccess && (
        <>
          <YStack gap="$sm" paddingHorizontal="$md">
            <Text variant="title" role="heading" isCentered>
              {title}
            </Text>
            <Text tone="secondaryText" isCentered>
              {message}
            </Text>
          </YStack>
          <StatusActions status={nowPlaying.status} />
        </>
      )}
      <SessionNotices />
      <XStack paddingHorizontal="$xl">
        {nowPlaying.nextSide && !nowPlaying.isAwaitingFlip && (
          <ActionButton icon="sync-outline" label="Flipped" onPress={() => listening.flipSide()} />
        )}
        {nowPlaying.status !== 'notFound' && (
          <ActionButton
            icon="search-outline"
            label="Find an album"
            onPress={() => router.push('/album-picker')}
          />
        )}
        <ShowOnTvAction />
      </XStack>
    </>
  );
}
