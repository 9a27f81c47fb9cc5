import { useEffect, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { GlassPanel } from '@/components/ui/glass-panel';
import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { ICON_SIZE, SPACE, TAB_BAR_HEIGHT, TAB_RAIL_WIDTH } from '@/constants/layout';
import { SPRINGS } from '@/constants/motion';
import { useColors } from '@/hooks/use-colors';

export const TABS: { routeName: string; label: string; icon: IconName; selectedIcon: IconName }[] =
  [
    { routeName: 'index', label: 'Now Playing', icon: 'disc-outline', selectedIcon: 'disc' },
    {
      routeName: 'visualizer',
      label: 'Visualizer',
      icon: 'sparkles-outline',
      selectedIcon: 'sparkles',
    },
    { routeName: 'history', label: 'History', icon: 'time-outline', selectedIcon: 'time' },
    {
      routeName: 'settings',
      label: 'Settings',
      icon: 'settings-outline',
      selectedIcon: 'settings',
    },
  ];

const DRAG_THRESHOLD = 10;
const LAST_TAB_INDEX = TABS.length - 1;
const BAR_RADIUS = TAB_BAR_HEIGHT / 2;

interface TabBarProps {
  /** The bar's width, or its height when it is vertical. */
  length: number;
  isVertical?: boolean;
  selectedIndex: number;
  onSelect(index: number): void;
}

export function TabBar({
  length,
  isVertical = false,
  selectedIndex,
  onSelect,
}: TabBarProps): ReactElement {
  const colors = useColors();
  const tabLength = (length - 2 * SPACE.xs) / TABS.length;
  /** A fractional tab index. */
  const indicatorIndex = useSharedValue(selectedIndex);

  useEffect(() => {
    indicatorIndex.set(withSpring(selectedIndex, SPRINGS.tabBar));
  }, [indicatorIndex, selectedIndex]);

  const pan = isVertical
    ? Gesture.Pan().activeOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    : Gesture.Pan().activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD]);
  const drag = pan
    // With a mouse, the end of a drag is also a click on the tab where it began.
    .enabled(Platform.OS !== 'web')
    .onUpdate(({ x, y }) => {
      'worklet';
      indicatorIndex.set(clamp((isVertical ? y : x) / tabLength - 0.5, 0, LAST_TAB_INDEX));
    })
    .onEnd(() => {
      'worklet';
      const index = Math.round(indicatorIndex.get());
      indicatorIndex.set(withSpring(index, SPRINGS.tabBar));
      scheduleOnRN(onSelect, index);
    });
  const indicatorStyle = useAnimatedStyle(() => {
    const offset = indicatorIndex.get() * tabLength;
    return { transform: [isVertical ? { translateY: offset } : { translateX: offset }] };
  });
  const indicatorSize = isVertical
    ? { width: TAB_RAIL_WIDTH - 2 * SPACE.xs, height: tabLength }
    : { width: tabLength, height: TAB_BAR_HEIGHT - 2 * SPACE.xs };

  return (
    <GestureDetector gesture={drag}>
      <GlassPanel
        role="tablist"
        collapsable={false}
        radius={BAR_RADIUS}
        style={isVertical ? [styles.rail, { height: length }] : [styles.bar, { width: length }]}
      >
        <Animated.View
          style={[
            styles.indicator,
            indicatorSize,
            { backgroundColor: colors.accentSoft },
            indicatorStyle,
          ]}
        />
        {TABS.map(({ routeName, label, icon, selectedIcon }, index) => {
          const isSelected = index === selectedIndex;
          const tone = isSelected ? 'accent' : 'secondaryText';
          return (
            <Touchable
              key={routeName}
              role="tab"
              aria-label={label}
              aria-selected={isSelected}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={label}
              onPress={() => onSelect(index)}
              style={styles.tab}
            >
              <Icon name={isSelected ? selectedIcon : icon} size={ICON_SIZE.lg} tone={tone} />
              <Text variant="label" tone={tone} numberOfLines={1} allowFontScaling={false}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </GlassPanel>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  bar: { height: TAB_BAR_HEIGHT, flexDirection: 'row', padding: SPACE.xs },
  rail: { width: TAB_RAIL_WIDTH, padding: SPACE.xs },
  indicator: {
    position: 'absolute',
    top: SPACE.xs,
    left: SPACE.xs,
    borderRadius: BAR_RADIUS - SPACE.xs,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xxs,
    borderRadius: BAR_RADIUS - SPACE.xs,
  },
});
