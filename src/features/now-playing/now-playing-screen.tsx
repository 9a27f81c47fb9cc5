import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TintedBackground } from '@/components/ui/tinted-background';
import { CONTROL_HEIGHT, MAX_FORM_WIDTH, SPACE } from '@/constants/layout';
import { useNowPlaying } from '@/features/listening/use-now-playing';
import { useDockInset } from '@/hooks/use-dock-inset';
import { useHasTwoColumns } from '@/hooks/use-has-two-columns';
import { usePageTitle } from '@/hooks/use-page-title';
import { joinDetails } from '@/lib/format';

import { CurrentTrackList } from './current-track-list';
import { HeroImage } from './hero-image';
import { MicrophoneBar } from './microphone-bar';
import { PlayerPanel } from './player-panel';
import { SessionNotices } from './session-notices';
import { WaitingView } from './waiting-view';

const MAX_LAYOUT_WIDTHS = { oneColumn: 680, twoColumns: 1440 };
const MAX_HERO_HEIGHT = 560;
const MIN_HERO_HEIGHT = 96;
/** The picture's largest height, as a fraction of the window's. */
const MAX_HERO_HEIGHT_RATIO = { oneColumn: 0.4, twoColumns: 0.62 };
/** With a song, the picture leaves this much for the microphone bar and the player panel. */
const CONTROLS_HEIGHT = 320;

export function NowPlayingScreen(): ReactElement {
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const dockInset = useDockInset({ hasMiniPlayer: false });
  const hasTwoColumns = useHasTwoColumns();
  const song = useNowPlaying((nowPlaying) => nowPlaying.song);
  usePageTitle(song ? joinDetails([song.title, song.artist]) : 'Now Playing');

  const layout = hasTwoColumns ? 'twoColumns' : 'oneColumn';
  const safeWidth = window.width - 2 * Math.max(insets.left, insets.right);
  const layoutWidth = hasTwoColumns
    ? Math.min(safeWidth * 0.96, MAX_LAYOUT_WIDTHS.twoColumns)
    : Math.min(safeWidth, MAX_LAYOUT_WIDTHS.oneColumn);
  const columnWidth = hasTwoColumns ? Math.min(MAX_FORM_WIDTH, layoutWidth * 0.56) : layoutWidth;
  const maxHeroHeight = Math.min(window.height * MAX_HERO_HEIGHT_RATIO[layout], MAX_HERO_HEIGHT);
  const heightAboveControls = window.height - insets.top - dockInset - CONTROLS_HEIGHT;

  return (
    <YStack flex={1} alignItems="center" paddingTop={insets.top + SPACE.ms}>
      <TintedBackground />
      <XStack flex={1} width={layoutWidth}>
        {hasTwoColumns && (
          <YStack flex={1} alignItems="center" justifyContent="center" paddingBottom={dockInset}>
            <HeroImage
              width={layoutWidth - columnWidth - 2 * SPACE.lg}
              minHeight={MIN_HERO_HEIGHT}
              maxHeight={maxHeroHeight}
            />
          </YStack>
        )}
        <YStack width={columnWidth}>
          <YStack paddingHorizontal="$md" zIndex={1}>
            <MicrophoneBar />
          </YStack>
          <ScrollView
            showsVerticalScrollIndicator={false}
            style={styles.scrollView}
            contentContainerStyle={[styles.content, { paddingBottom: dockInset }]}
          >
            {!hasTwoColumns && (
              <HeroImage
                width={columnWidth - 2 * SPACE.md}
                minHeight={Math.max(song ? heightAboveControls : 0, MIN_HERO_HEIGHT)}
                maxHeight={maxHeroHeight}
              />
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
  // Starts behind the middle of the microphone bar, which hides the edge that content is cut at.
  scrollView: { marginTop: -CONTROL_HEIGHT / 2 },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.md,
    paddingTop: CONTROL_HEIGHT / 2 + SPACE.md,
  },
});
