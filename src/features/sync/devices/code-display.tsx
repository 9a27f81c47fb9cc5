import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { Text } from '@/components/ui/text';
import { SPACE } from '@/constants/layout';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';
import { useColors } from '@/hooks/use-colors';

const GROUPS_PER_LINE = 3;

function wrapCode(code: string): string {
  const groups = code.split('-');
  const lines = [groups.slice(0, GROUPS_PER_LINE), groups.slice(GROUPS_PER_LINE)];
  return lines
    .map((line) => line.join('-'))
    .join('\n')
    .trim();
}

export function CodeDisplay({ code }: { code: string }): ReactElement {
  const colors = useColors();
  const text = wrapCode(code);
  return (
    <YStack backgroundColor={colors.inset} borderRadius="$lg" paddingVertical="$lg">
      <Text
        testID="sync-code"
        variant={text.includes('\n') ? 'section' : 'largeTitle'}
        // Spaces make a screen reader spell the code.
        aria-label={[...code.replaceAll('-', '')].join(' ')}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        selectable
        isCentered
        style={styles.code}
      >
        {text}
      </Text>
    </YStack>
  );
}

const styles = StyleSheet.create({
  code: {
    fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
    letterSpacing: SPACE.xxs,
  },
});
