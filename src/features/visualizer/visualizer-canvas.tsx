import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FIXED_COLORS } from '@/constants/colors';

export function VisualizerCanvas(_props: { isPaused?: boolean }): ReactElement {
  return <View style={[StyleSheet.absoluteFill, { backgroundColor: FIXED_COLORS.black }]} />;
}
