import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TintedBackground } from '@/components/ui/tinted-background';
import { MAX_FORM_WIDTH, SPACE, TWO_COLUMN_MIN_WIDTH } from '@/constants/layout';
import { useNowPlaying } from '@/features/listening/use-now-playing';
import { useDockInset } from '@/hooks/use-dock-inset';

import { CurrentTrackList } from './current-track-list';
import { HeroImage } from './hero-image';
import { MicrophoneBar } from './microphone-bar';
import { PlayerPanel } from './player-panel';
import { SessionNotices } from './session-notices';
import { WaitingView } from './waiting-view';

const MAX_LAYOUT_WIDTH = 1360;
const MAX_SINGLE_COLUMN_WIDTH = 680;
/** The main picture's largest height, as a fraction of the window's. */
const HERO_HEIGHT_RATIO = { singleColumn: 0.34, twoColumns: 0.58 };

export function NowPlayingScreen(): ReactElement {
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const dockInset = useDockInset({ hasMiniPlayer: false });
  const song = useNowPlaying((nowPlaying) => nowPlaying.song);

  const hasTwoColumns = window.width >= TWO_COLUMN_MIN_WIDTH && window.width > window.height;
  const maxLayoutWidth = hasTwoColumns ? MAX_LAYOUT_WIDTH : MAX_SINGLE_COLUMN_WIDTH;
  const layoutWidth = Math.min(window.width - insets.left - insets.right, maxLayoutWidth);
  const columnWidth = hasTwoColumns ? Math.min(MAX_FORM_WIDTH, layoutWidth * 0.55) : layoutWidth;

  return (
    <YStack flex={1} alignItems="center" paddingTop={insets.top + SPACE.ms}>
      <TintedBackground />
      <XStack flex={1} width={layoutWidth}>
        {hasTwoColumns && (
          <YStack flex={1} alignItems="center" justifyContent="center" paddingBottom={dockInset}>
            <HeroImage
              maxWidth={layoutWidth - columnWidth - 2 * SPACE.xl}
              maxHeight={window.height * HERO_HEIGHT_RATIO.twoColumns}
            />
          </YStack>
        )}
        <YStack width={columnWidth}>
          <YStack paddingHorizontal="$md" zIndex={1}>
            <MicrophoneBar />
          </YStack>
          <ScrollView
            showsVerticalScrollIndicator={false}
            contentContainerStyle={[
              styles.content,
              { paddingBottom: dockInset },
              !song && styles.centeredContent,
            ]}
          >
            {!hasTwoColumns && (
              <YStack alignItems="center" paddingVertical="$sm">
                <HeroImage
                  maxWidth={columnWidth - 2 * SPACE.md}
                  maxHeight={window.height * HERO_HEIGHT_RATIO.singleColumn}
                />
              </YStack>
            )}
            {song ? (
              <>
                <SessionNotices />
                <PlayerPanel song={song} />
                <CurrentTrackList />
              </>
            ) : (
              <WaitingView />
            )}
          </ScrollView>
        </YStack>
      </XStack>
    </YStack>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACE.md, padding: SPACE.md },
  centeredContent: { justifyContent: 'center' },
});
