import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Artwork } from '@/components/ui/artwork';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { ICON_SIZE, SPACE } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import { joinDetails } from '@/lib/format';

import type { LearnedRecord } from './enrollment-queries';

const ARTWORK_SIZE = 64;

type LearnedSide = LearnedRecord['sides'][number];

function SideChip({ label, trackCount, learnedTrackCount }: LearnedSide): ReactElement {
  const colors = useColors();
  const isLearned = learnedTrackCount === trackCount;
  return (
    <XStack
      role="img"
      aria-label={`Side ${label}: ${learnedTrackCount} of ${trackCount} tracks learned`}
      alignItems="center"
      gap="$xxs"
      paddingHorizontal="$sm"
      paddingVertical="$xxs"
      borderRadius="$pill"
      backgroundColor={isLearned ? colors.accentSoft : colors.inset}
    >
      {isLearned && <Icon name="checkmark" size={ICON_SIZE.sm} tone="accent" />}
      <Text variant="time" tone={isLearned ? 'accent' : 'secondaryText'}>
        {joinDetails([`Side ${label}`, !isLearned && `${learnedTrackCount}/${trackCount}`])}
      </Text>
    </XStack>
  );
}

interface LearnedRecordRowProps {
  record: LearnedRecord;
  onPress(): void;
  onDelete(): void;
}

export function LearnedRecordRow({
  record,
  onPress,
  onDelete,
}: LearnedRecordRowProps): ReactElement {
  const { title, artist, year, sides } = record;
  return (
    <Card
      flexDirection="row"
      alignItems="center"
      padding="$ms"
      paddingRight="$xs"
      marginBottom="$sm"
    >
      <Touchable
        accessibilityHint="Choose a side to learn"
        onPress={onPress}
        style={styles.details}
      >
        <Artwork artUrl={record.thumbnailUrl} size={ARTWORK_SIZE} />
        <YStack flex={1} gap="$xxs">
          <Text variant="row" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" tone="secondaryText" numberOfLines={1}>
            {joinDetails([artist, year])}
          </Text>
          <XStack flexWrap="wrap" gap="$xs" paddingTop="$xxs">
            {sides.map((side) => (
              <SideChip key={side.label} {...side} />
            ))}
          </XStack>
        </YStack>
      </Touchable>
      <IconButton
        icon="trash-outline"
        label={`Delete ${title}`}
        tone="secondaryText"
        isPlain
        onPress={onDelete}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  details: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.ms },
});
