import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { RADIUS, SPACE } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { useScale } from '@/hooks/use-scale';

const HIGHLIGHT_WIDTH = 2;

interface NotesCardProps {
  title?: string;
  isHighlighted?: boolean;
  children: ReactNode;
}

export function NotesCard({ title, isHighlighted, children }: NotesCardProps): ReactElement {
  const scale = useScale();
  const colors = useColors();
  return (
    <Card
      gap={SPACE.ms * scale}
      padding={(SPACE.md - HIGHLIGHT_WIDTH) * scale}
      borderRadius={RADIUS.lg * scale}
      borderWidth={HIGHLIGHT_WIDTH * scale}
      borderColor={isHighlighted ? colors.accent : colors.card}
    >
      {title !== undefined && (
        <Text variant="overline" tone="accent" headingLevel={3}>
          {title}
        </Text>
      )}
      {children}
    </Card>
  );
}

interface DefinitionListProps {
  entries: { term: string; description: string }[];
  /** The column that is set in bold. */
  emphasis: 'term' | 'description';
}

const PLAIN_TEXT = { variant: 'caption', tone: 'secondaryText' } as const;
const BOLD_TEXT = { variant: 'row' } as const;

/** Terms beside their descriptions, or above them when the device's text is large. */
export function DefinitionList({ entries, emphasis }: DefinitionListProps): ReactElement {
  const scale = useScale();
  const isStacked = useHasLargeText() && scale === 1;
  const [termText, descriptionText] =
    emphasis === 'term' ? [BOLD_TEXT, PLAIN_TEXT] : [PLAIN_TEXT, BOLD_TEXT];
  const separatedStyle = {
    marginTop: SPACE.sm * scale,
    paddingTop: SPACE.sm * scale,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: useColors().border,
  };
  const rowStyle = !isStacked && [styles.row, { gap: SPACE.md * scale }];
  return (
    <View>
      {entries.map(({ term, description }, index) => (
        <View key={index} accessible style={[rowStyle, index > 0 && separatedStyle]}>
          <Text {...termText} style={!isStacked && styles.term}>
            {term}
          </Text>
          <Text {...descriptionText} selectable style={!isStacked && styles.description}>
            {description}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'baseline' },
  term: { maxWidth: '65%' },
  description: { flex: 1, textAlign: 'right' },
});
