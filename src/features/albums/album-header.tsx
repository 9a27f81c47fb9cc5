import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Artwork } from '@/components/ui/artwork';
import { Text } from '@/components/ui/text';
import { SHADOWS } from '@/constants/colors';
import { RADIUS, SPACE } from '@/constants/layout';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { useScale } from '@/hooks/use-scale';

const COVER_SIZE = 112;

export interface AlbumHeaderProps {
  artUrl: string | null;
  title: string;
  artist: string;
  details: string;
}

export function AlbumHeader({ artUrl, title, artist, details }: AlbumHeaderProps): ReactElement {
  const scale = useScale();
  const isStacked = useHasLargeText() && scale === 1;
  return (
    <XStack
      flexDirection={isStacked ? 'column' : 'row'}
      alignItems={isStacked ? 'flex-start' : 'center'}
      gap={SPACE.md * scale}
    >
      <View style={{ borderRadius: RADIUS.sm, boxShadow: SHADOWS.floating }}>
        <Artwork artUrl={artUrl} size={COVER_SIZE * scale} />
      </View>
      <YStack flex={isStacked ? undefined : 1} gap={SPACE.xxs * scale}>
        <Text variant="section" headingLevel={2}>
          {title}
        </Text>
        <Text variant="row" tone="accent">
          {artist}
        </Text>
        <Text variant="caption" tone="secondaryText">
          {details}
        </Text>
      </YStack>
    </XStack>
  );
}
