import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/hooks/use-colors';

export function Separator({ inset = 0 }: { inset?: number }): ReactElement {
  const backgroundColor = useColors().border;
  return <View style={{ height: StyleSheet.hairlineWidth, marginLeft: inset, backgroundColor }} />;
}
