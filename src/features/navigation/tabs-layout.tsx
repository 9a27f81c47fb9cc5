import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { usePaywallPrompt } from '@/features/billing/use-paywall-prompt';
import { useHasTwoColumns } from '@/hooks/use-has-two-columns';
import { playSelectionHaptic } from '@/lib/haptics';

import { Dock } from './dock';
import { TABS } from './tab-bar';
import { TabScene } from './tab-scene';

export function TabsLayout(): ReactElement {
  usePaywallPrompt();
  // The dock floats, so this only sets the order for the keyboard and screen readers.
  const tabBarPosition = useHasTwoColumns() ? 'left' : 'bottom';
  return (
    <Tabs
      screenOptions={{ headerShown: false, tabBarPosition }}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      tabBar={({ state, navigation }) => (
        <Dock
          selectedIndex={state.index}
          onSelect={(index) => {
            playSelectionHaptic();
            navigation.navigate(TABS[index].routeName);
          }}
        />
      )}
    >
      {TABS.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}
