import type { ReactElement } from 'react';
import { Linking, StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, SPACE } from '@/constants/layout';

import { Text } from './text';
import { Touchable } from './touchable';

/** Opens `url` in the browser. */
export function ExternalLink({ label, url }: { label: string; url: string }): ReactElement {
  return (
    <Touchable role="link" onPress={() => void Linking.openURL(url)} style={styles.link}>
      <Text variant="caption" tone="secondaryText" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    alignSelf: 'flex-start',
    flexShrink: 1,
    // The label has no padding, so an inner focus ring would cross it.
    outlineOffset: SPACE.xxs,
  },
  label: { textDecorationLine: 'underline' },
});
