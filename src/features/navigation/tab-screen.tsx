import { useIsFocused, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View, type ScrollViewProps } from 'react-native';

import {
  ScreenFrame,
  ScreenScrollView,
  WIDE_COLUMN_STYLE,
  type ScreenProps,
} from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { MIN_TOUCH_SIZE } from '@/constants/layout';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';
import { MiniPlayer } from '@/features/now-playing/mini-player';
import { useDockInset, useRailInset } from '@/hooks/use-dock-inset';
import { useHasTwoColumns } from '@/hooks/use-has-two-columns';
import { usePageTitle } from '@/hooks/use-page-title';

const MINI_PLAYER_WIDTH_RATIO = 0.34;
const MAX_MINI_PLAYER_WIDTH = 400;

function HeaderMiniPlayer(): ReactElement | null {
  const router = useRouter();
  const width = useWindowDimensions().width * MINI_PLAYER_WIDTH_RATIO;
  if (!useIsFocused()) return null;
  return (
    <View style={styles.miniPlayer}>
      <MiniPlayer
        width={Math.min(width, MAX_MINI_PLAYER_WIDTH)}
        onPress={() => router.navigate('/')}
      />
    </View>
  );
}

/** A tab with a large title. On a wide screen its header holds the mini player too. */
export function TabScreen({ title, actions, children }: ScreenProps): ReactElement {
  const railInset = useRailInset();
  const hasTwoColumns = useHasTwoColumns();
  usePageTitle(title);
  const header = (
    <>
      <Text
        variant="largeTitle"
        headingLevel={1}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </Text>
      {actions}
      {hasTwoColumns && <HeaderMiniPlayer />}
    </>
  );
  return (
    <ScreenFrame header={header} leftInset={railInset}>
      {children}
    </ScreenFrame>
  );
}

/** A tab's scrolling column, which ends clear of the tab bar and the mini player. */
export function TabScrollView(props: ScrollViewProps): ReactElement {
  return (
    <ScreenScrollView
      bottomInset={useDockInset()}
      contentContainerStyle={WIDE_COLUMN_STYLE}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  // Overflows into the header's padding, so that the content stays in place when a song starts.
  miniPlayer: { height: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
