import { useIsFocused, useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Columns } from '@/components/ui/columns';
import { FIXED_COLORS } from '@/constants/colors';
import { RADIUS, SPACE } from '@/constants/layout';
import { LoopLibrary } from '@/features/loops/loop-library';
import { TabScreen, TabScrollView } from '@/features/navigation/tab-screen';
import { useIsLargeScreen } from '@/hooks/use-is-large-screen';

import { Backdrop } from './backdrop';
import { OverlayButton } from './overlay-button';
import { SensitivityGroup } from './sensitivity-group';
import { StyleGrid } from './style-grid';
import { useIsAppVisible } from './use-is-app-visible';

const LIVE_VIEW_ASPECT_RATIO = 16 / 9;
/** Keeps the first row of styles in sight on short screens. */
const MAX_LIVE_VIEW_HEIGHT_FRACTION = 0.38;
const LARGE_SCREEN_COLUMN_RATIO = 1.5;
const SCROLL_EVENT_INTERVAL_MS = 50;

export function VisualizerScreen(): ReactElement {
  const router = useRouter();
  const isFocused = useIsFocused();
  const isVisible = useIsAppVisible() && isFocused;
  const [isLiveViewScrolledOut, setIsLiveViewScrolledOut] = useState(false);
  const isLargeScreen = useIsLargeScreen();
  const window = useWindowDimensions();
  const liveViewHeight = Math.min(
    (window.width - 2 * SPACE.md) / LIVE_VIEW_ASPECT_RATIO,
    window.height * MAX_LIVE_VIEW_HEIGHT_FRACTION,
  );

  return (
    <TabScreen title="Visualizer">
      <TabScrollView
        scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
        onScroll={({ nativeEvent }) =>
          setIsLiveViewScrolledOut(nativeEvent.contentOffset.y > liveViewHeight)
        }
      >
        <Columns
          widthRatio={isLargeScreen ? LARGE_SCREEN_COLUMN_RATIO : 1}
          start={
            <>
              <View style={[styles.liveView, { height: liveViewHeight }]}>
                <Backdrop isPaused={!isVisible || isLiveViewScrolledOut} />
                <OverlayButton
                  icon="expand"
                  label="Full screen"
                  onPress={() => router.push('/visualizer-full-screen')}
                />
              </View>
              <StyleGrid isVisible={isVisible} />
            </>
          }
          end={
            <>
              <SensitivityGroup isVisible={isVisible} />
              <LoopLibrary />
            </>
          }
        />
      </TabScrollView>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  liveView: {
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    padding: SPACE.ms,
    overflow: 'hidden',
    borderRadius: RADIUS.xl,
    backgroundColor: FIXED_COLORS.black,
  },
});
