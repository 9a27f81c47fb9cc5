import { XStack, YStack } from '@tamagui/stacks';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { ActionButton } from '@/components/ui/action-button';
import { Text } from '@/components/ui/text';
import { MAX_BUTTON_WIDTH } from '@/constants/layout';
import { useLearning } from '@/features/enrollment/use-learning';
import { useNowPlaying } from '@/features/listening/use-now-playing';
import { useSetting } from '@/features/settings/use-setting';
import { ShowOnTvAction } from '@/features/tv-display/show-on-tv-action';
import { useIsLargeScreen } from '@/hooks/use-is-large-screen';
import { useRuntime } from '@/runtime/runtime-context';

import { SessionNotices } from './session-notices';
import { StatusActions } from './status-actions';
import { getStatusText } from './status-text';

const MAX_TEXT_WIDTH = 300;
const MAX_LARGE_TEXT_WIDTH = 360;

function WaitingActions(): ReactElement {
  const router = useRouter();
  const { listening } = useRuntime();
  const { nextSide, isAwaitingFlip, notFoundReason } = useNowPlaying((state) => state);
  return (
    <XStack width={MAX_TEXT_WIDTH} maxWidth="100%" alignSelf="center">
      {nextSide && !isAwaitingFlip && (
        <ActionButton
          icon="sync-outline"
          label="Flipped"
          isRound
          onPress={() => listening.flipSide()}
        />
      )}
      {notFoundReason === 'noMatch' ? (
        <ActionButton
          icon="refresh-outline"
          label="Listen again"
          isRound
          onPress={() => listening.retryRecognition()}
        />
      ) : (
        <ActionButton
          icon="search-outline"
          label="Find an album"
          isRound
          onPress={() => router.push('/album-picker')}
        />
      )}
      <ShowOnTvAction isRound />
    </XStack>
  );
}

/** The text and controls of the states that have no song. */
export function WaitingView(): ReactElement {
  const { listening } = useRuntime();
  const nowPlaying = useNowPlaying((state) => state);
  const mode = useSetting('mode');
  const hasAccess = useStore(listening.microphoneStore, ({ access }) => access === 'granted');
  const { title, message } = getStatusText(nowPlaying, mode);
  const isLargeScreen = useIsLargeScreen();
  // The learning banner says what to do next in place of these two states.
  const isReplacedByBanner =
    useLearning().phase !== 'inactive' && ['idle', 'listening'].includes(nowPlaying.status);
  return (
    <YStack width="100%" maxWidth={MAX_BUTTON_WIDTH} alignSelf="center" gap="$md" paddingTop="$sm">
      {hasAccess && !isReplacedByBanner && (
        <>
          <YStack
            maxWidth={isLargeScreen ? MAX_LARGE_TEXT_WIDTH : MAX_TEXT_WIDTH}
            alignSelf="center"
            gap="$xs"
          >
            <Text variant={isLargeScreen ? 'largeTitle' : 'title'} headingLevel={1} isCentered>
              {title}
            </Text>
            <Text tone="secondaryText" isCentered>
              {message}
            </Text>
          </YStack>
          <StatusActions />
        </>
      )}
      <SessionNotices />
      <WaitingActions />
    </YStack>
  );
}
