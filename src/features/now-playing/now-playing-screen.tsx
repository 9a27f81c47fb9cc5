import { XStack, YStack } from '@tamagui/stacks';
import { useState, type ReactElement } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TintedBackground } from '@/components/ui/tinted-background';
import { CONTROL_HEIGHT, MAX_FORM_WIDTH, SPACE } from '@/constants/layout';
import { useNowPlaying } from '@/features/listening/use-now-playing';
import { useDockInset, useRailInset } from '@/hooks/use-dock-inset';
import { useHasTwoColumns } from '@/hooks/use-has-two-columns';
import { useIsLargeScreen } from '@/hooks/use-is-large-screen';
import { usePageTitle } from '@/hooks/use-page-title';
import { joinDetails } from '@/lib/format';

import { CurrentTrackList } from './current-track-list';
import { HeroImage } from './hero-image';
import { MicrophoneBar } from './microphone-bar';
import { PlayerPanel } from './player-panel';
import { SessionNotices } from './session-notices';
import { WaitingView } from './waiting-view';

const MAX_LAYOUT_WIDTHS = { oneColumn: 680, twoColumns: 1440 };
const COLUMN_WIDTH_RATIO = 0.56;
const MAX_HERO_HEIGHT = 560;
const MIN_HERO_HEIGHT = 96;
/** The picture's largest height, as a fraction of the window's. */
const MAX_HERO_HEIGHT_RATIO = { oneColumn: 0.4, twoColumns: 0.7 };
/** The microphone bar, and the gaps above and below the picture. */
const HERO_SURROUND_HEIGHT = CONTROL_HEIGHT + 2 * SPACE.md;
/** The player panel's usual height, which applies until it has been measured. */
const INITIAL_CONTROLS_HEIGHT = 228;

export function NowPlayingScreen(): ReactElement {
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const dockInset = useDockInset({ hasMiniPlayer: false });
  const railInset = useRailInset();
  const isLargeScreen = useIsLargeScreen();
  const paddingTop = insets.top + (isLargeScreen ? SPACE.lg : SPACE.ms);
  const [controlsHeight, setControlsHeight] = useState(INITIAL_CONTROLS_HEIGHT);
  const hasTwoColumns = useHasTwoColumns();
  const song = useNowPlaying((nowPlaying) => nowPlaying.song);
  usePageTitle(song ? joinDetails([song.title, song.artist]) : 'Now Playing');

  const layoutName = hasTwoColumns ? 'twoColumns' : 'oneColumn';
  const safeWidth = window.width - railInset - insets.right;
  const layoutWidth = Math.min(
    safeWidth - (isLargeScreen ? 2 * SPACE.md : 0),
    MAX_LAYOUT_WIDTHS[layoutName],
  );
  const columnWidth = hasTwoColumns
    ? Math.min(MAX_FORM_WIDTH, layoutWidth * COLUMN_WIDTH_RATIO)
    : layoutWidth;
  const maxHeroHeight = Math.min(
    window.height * MAX_HERO_HEIGHT_RATIO[layoutName],
    MAX_HERO_HEIGHT,
  );
  const heightAboveControls =
    window.height - paddingTop - HERO_SURROUND_HEIGHT - controlsHeight - dockInset;

  function measureControls({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen behind another one has no size on desktop.
    if (layout.height > 0) setControlsHeight(layout.height);
  }

  return (
    <YStack
      flex={1}
      alignItems="center"
      paddingTop={paddingTop}
      paddingLeft={railInset}
      paddingRight={insets.right}
    >
      <TintedBackground />
      <XStack flex={1} width={layoutWidth}>
        {hasTwoColumns && (
          <YStack
            flex={1}
            alignItems="center"
            paddingLeft="$md"
            justifyContent="center"
            paddingBottom={paddingTop}
          >
            <HeroImage
              width={layoutWidth - columnWidth - 2 * SPACE.md}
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
                <View style={styles.controls} onLayout={measureControls}>
                  <SessionNotices />
                  <PlayerPanel song={song} />
                </View>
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
  controls: { gap: SPACE.md },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.md,
    paddingTop: CONTROL_HEIGHT / 2 + SPACE.md,
  },
});
