import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { Text } from '@/components/ui/text';
import { VinylRecord } from '@/components/vinyl-record';
import { LONG_TITLE_LENGTH } from '@/constants/typography';
import { useHasTwoColumns } from '@/hooks/use-has-two-columns';

import type { AlbumHeaderProps } from './album-header';

const COVER_HEIGHT_RATIOS = { oneColumn: 0.22, twoColumns: 0.38 };
const MAX_COVER_SIZE = 280;

/** The sleeve with its record and titles, centred at the top of a screen or in its own column. */
export function AlbumHero({ artUrl, title, artist, details }: AlbumHeaderProps): ReactElement {
  const heightRatio = COVER_HEIGHT_RATIOS[useHasTwoColumns() ? 'twoColumns' : 'oneColumn'];
  const size = Math.min(useWindowDimensions().height * heightRatio, MAX_COVER_SIZE);
  return (
    <YStack alignItems="center" gap="$md">
      <VinylRecord artUrl={artUrl} size={size} isPlaying={false} sideLabel={null} />
      <YStack gap="$xxs" paddingHorizontal="$sm">
        <Text
          variant={title.length > LONG_TITLE_LENGTH ? 'section' : 'title'}
          headingLevel={2}
          isCentered
        >
          {title}
        </Text>
        <Text variant="headline" tone="accent" isCentered>
          {artist}
        </Text>
        <Text variant="caption" tone="secondaryText" isCentered>
          {details}
        </Text>
      </YStack>
    </YStack>
  );
}
