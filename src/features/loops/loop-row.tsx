import { YStack } from '@tamagui/stacks';
import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { ICON_SIZE, RADIUS, SPACE } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import { formatDuration } from '@/lib/format';
import { useRuntime } from '@/runtime/runtime-context';

import type { Loop } from './loop';
import { useLoopSource } from './use-loops';

const THUMBNAIL_WIDTH = 96;
const PROBLEM_MESSAGES = {
  missing: 'This video is missing. Delete it and add it again.',
  unplayable: 'This video can’t be played on this device.',
};

export function LoopRow({ loop, onPress }: { loop: Loop; onPress(): void }): ReactElement {
  const { loopMedia } = useRuntime().services;
  const colors = useColors();
  const source = useLoopSource(loop.id);
  const uri = source?.status === 'ready' ? source.uri : null;
  const { data: info } = useQuery({
    queryKey: ['loop-thumbnail', uri],
    queryFn: () => (uri === null ? null : loopMedia.inspectVideo(uri)),
    staleTime: Infinity,
  });
  const problem = source && source.status !== 'ready' ? PROBLEM_MESSAGES[source.status] : null;

  return (
    <Touchable accessibilityHint="Rename or delete" onPress={onPress} style={styles.row}>
      <View aria-hidden style={[styles.thumbnail, { backgroundColor: colors.inset }]}>
        <Icon
          name={problem === null ? 'film-outline' : 'alert-circle-outline'}
          size={ICON_SIZE.lg}
          tone={problem === null ? 'secondaryText' : 'danger'}
        />
        {info && <Image source={info.thumbnail} style={StyleSheet.absoluteFill} />}
      </View>
      <YStack flex={1} gap="$xxs">
        <Text variant="row" numberOfLines={2}>
          {loop.name}
        </Text>
        <Text variant="caption" tone={problem === null ? 'secondaryText' : 'danger'}>
          {problem ?? (loop.durationMs > 0 ? formatDuration(loop.durationMs) : 'Video')}
        </Text>
      </YStack>
      <Icon name="ellipsis-horizontal" tone="secondaryText" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.ms,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.ms,
  },
  thumbnail: {
    width: THUMBNAIL_WIDTH,
    aspectRatio: 16 / 9,
    borderRadius: RADIUS.sm,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
