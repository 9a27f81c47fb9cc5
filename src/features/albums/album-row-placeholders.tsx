import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useColors } from '@/hooks/use-colors';

import { ROW_COVER_SIZE } from './album-row';

const ROW_OPACITIES = [1, 0.7, 0.4, 0.2];
const LINE_WIDTHS = ['55%', '80%', '40%'] as const;

/** The outline of the rows that are loading. */
export function AlbumRowPlaceholders(): ReactElement {
  const fill = { backgroundColor: useColors().border, borderRadius: '$sm' } as const;
  return (
    <View accessible role="progressbar" aria-label="Finding albums">
      {ROW_OPACITIES.map((opacity) => (
        <XStack key={opacity} opacity={opacity} alignItems="center" gap="$ms" padding="$sm">
          <YStack {...fill} width={ROW_COVER_SIZE} height={ROW_COVER_SIZE} />
          <YStack flex={1} gap="$sm">
            {LINE_WIDTHS.map((width) => (
              <YStack key={width} {...fill} width={width} height="$ms" />
            ))}
          </YStack>
        </XStack>
      ))}
    </View>
  );
}
