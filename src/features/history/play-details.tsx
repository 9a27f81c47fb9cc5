import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { SPACE } from '@/constants/layout';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { useIsLargeScreen } from '@/hooks/use-is-large-screen';

import type { Play } from './play';

// Shared, because creating a formatter costs more than rendering a row.
const TIME_FORMAT = new Intl.DateTimeFormat([], { timeStyle: 'short' });

/** A play's track, artist, album and time: table columns on a large screen, else stacked. */
export function PlayDetails({ play }: { play: Play }): ReactElement {
  const hasLargeText = useHasLargeText();
  const isTable = useIsLargeScreen() && !hasLargeText;
  const detailProps = {
    variant: isTable ? 'body' : 'caption',
    numberOfLines: hasLargeText ? 2 : 1,
    style: isTable && styles.fill,
  } as const;
  return (
    <View style={[styles.fill, !hasLargeText && styles.row]}>
      <View style={[!hasLargeText && styles.fill, isTable && styles.row]}>
        <Text variant="row" numberOfLines={2} style={isTable && styles.titleColumn}>
          {play.trackTitle}
        </Text>
        <Text {...detailProps}>{play.artist}</Text>
        <Text {...detailProps} tone="secondaryText">
          {play.albumTitle}
        </Text>
      </View>
      <Text variant="time" tone="secondaryText" style={isTable && styles.timeColumn}>
        {TIME_FORMAT.format(new Date(play.playedAt))}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.ms },
  titleColumn: { flex: 1.3 },
  timeColumn: { minWidth: SPACE.xxl, textAlign: 'right' },
});
