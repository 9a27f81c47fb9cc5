import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

/** On desktop the navigator only covers an inactive tab, which the Tab key would still reach. */
export function TabScene({ children }: { children: ReactNode }): ReactElement {
  const inert = !useIsFocused();
  return (
    <View style={styles.scene} {...Platform.select({ web: { inert } })}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ scene: { flex: 1 } });
