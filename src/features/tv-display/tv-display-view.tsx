import type { ReactElement } from 'react';
import { View } from 'react-native';

export function TvDisplayView(): ReactElement {
  return <View testID="tv-display" />;
}
