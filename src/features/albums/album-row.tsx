import { YStack } from '@tamagui/stacks';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Artwork } from '@/components/ui/artwork';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { ICON_SIZE, RADIUS, SPACE } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import type { AlbumSummary } from '@/lib/api/api-types';
import { requestWithTimeout } from '@/lib/api/request-data';
import { formatCount, joinDetails } from '@/lib/format';
import { useRuntime } from '@/runtime/runtime-context';

import { LOOKUP_TIMEOUT_MS } from './album-queries';

export const ROW_COVER_SIZE = 72;

/** Discogs lists carry no track count. The request is aborted when its row scrolls away. */
function useTrackCount({ id, trackCount }: AlbumSummary): number | undefined {
  const { api } = useRuntime().services;
  const countQuery = useQuery({
    queryKey: ['track-count', id],
    enabled: trackCount === null,
    queryFn: ({ signal: querySignal }) =>
      requestWithTimeout(LOOKUP_TIMEOUT_MS, (timeoutSignal) => {
        const signal = AbortSignal.any([querySignal, timeoutSignal]);
        return api.GET('/albums/{id}/track-count', { params: { path: { id } }, signal });
      }),
  });
  return trackCount ?? countQuery.data?.trackCount;
}

interface AlbumRowProps {
  album: AlbumSummary;
  isCurrent: boolean;
  isLoading: boolean;
  onPress(): void;
}

export function AlbumRow({ album, isCurrent, isLoading, onPress }: AlbumRowProps): ReactElement {
  const colors = useColors();
  const trackCount = useTrackCount(album);
  const detailLines = [
    joinDetails([album.label, album.catalogNo, album.country]),
    joinDetails([trackCount && formatCount(trackCount, 'track'), album.format]),
  ].filter((line) => line !== '');
  return (
    <Touchable
      isCurrent={isCurrent}
      aria-busy={isLoading}
      onPress={onPress}
      style={[styles.row, isCurrent && { backgroundColor: colors.accentSoft }]}
    >
      <Artwork artUrl={album.thumbnailUrl} size={ROW_COVER_SIZE} />
      <YStack flex={1}>
        <Text variant="row" tone={isCurrent ? 'accent' : 'text'} numberOfLines={2}>
          {album.title}
        </Text>
        <Text variant="caption" numberOfLines={2}>
          {joinDetails([album.artist, album.year])}
        </Text>
        {detailLines.map((line) => (
          <Text key={line} variant="caption" tone="secondaryText" numberOfLines={2}>
            {line}
          </Text>
        ))}
      </YStack>
      {isLoading && <ActivityIndicator aria-hidden color={colors.accent} />}
      {isCurrent && <Icon name="checkmark-circle" size={ICON_SIZE.lg} tone="accent" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.ms,
    padding: SPACE.sm,
    marginBottom: SPACE.xs,
    borderRadius: RADIUS.md,
  },
});
