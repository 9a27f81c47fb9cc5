import { YStack } from '@tamagui/stacks';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_COLUMN_STYLE, StackScreen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { Text } from '@/components/ui/text';
import { VirtualList } from '@/components/ui/virtual-list';
import { SPACE } from '@/constants/layout';
import { useNowPlaying } from '@/features/listening/use-now-playing';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import type { AlbumSummary } from '@/lib/api/api-types';

import { AlbumListFooter } from './album-list-footer';
import { getPressingId } from './album-reference';
import { AlbumRow } from './album-row';
import { useAlbumList } from './use-album-list';
import { useChooseAlbum } from './use-choose-album';
import { useOtherAlbums } from './use-other-albums';

const SEARCH_DEBOUNCE_MS = 280;
const MAX_SEARCH_LENGTH = 200;

/** A section's heading, or an album. */
type PickerItem = string | AlbumSummary;

function createSection(heading: string, albums: AlbumSummary[]): PickerItem[] {
  return albums.length === 0 ? [] : [heading, ...albums];
}

export function AlbumPickerScreen(): ReactElement {
  const [inputText, setInputText] = useState('');
  const searchText = useDebouncedValue(inputText.trim(), SEARCH_DEBOUNCE_MS);
  const paddingBottom = useSafeAreaInsets().bottom + SPACE.lg;
  const isLearning = useLocalSearchParams<{ purpose?: string }>().purpose === 'learn';
  // After Not found, the song on screen is no longer the one that is playing.
  const song = useNowPlaying(({ status, song }) =>
    isLearning || status === 'notFound' ? null : song,
  );
  const otherAlbums = useOtherAlbums();
  const listQuery = useAlbumList(searchText, song?.albumId ?? null);
  const { chooseAlbum, pendingId } = useChooseAlbum({ hasCurrentSong: song !== null, isLearning });

  const listedAlbums = listQuery.data?.pages.flatMap((page) => page.results) ?? [];
  const items =
    song && searchText === ''
      ? [
          ...createSection(`“${song.title}” is also on`, otherAlbums),
          ...createSection('Pressings', listedAlbums),
        ]
      : listedAlbums;

  function renderItem({ item }: { item: PickerItem }): ReactElement {
    if (typeof item === 'string') {
      return (
        <YStack padding="$sm" paddingTop="$md">
          <Text variant="overline" tone="secondaryText" headingLevel={2}>
            {item}
          </Text>
        </YStack>
      );
    }
    return (
      <AlbumRow
        album={item}
        isCurrent={song !== null && item.id === getPressingId(song)}
        isLoading={item.id === pendingId}
        onPress={() => chooseAlbum(item.id)}
      />
    );
  }

  return (
    <StackScreen title={isLearning ? 'Choose the record to learn' : 'Choose the album'}>
      <YStack {...CONTENT_COLUMN_STYLE} paddingBottom="$sm">
        <SearchField
          label="Artist, title, cat. no. or barcode"
          value={inputText}
          maxLength={MAX_SEARCH_LENGTH}
          autoFocus={song === null}
          onChange={setInputText}
        />
      </YStack>
      <YStack {...CONTENT_COLUMN_STYLE} flex={1} paddingHorizontal="$sm">
        <VirtualList
          data={items}
          renderItem={renderItem}
          getItemType={(item) => typeof item}
          contentContainerStyle={{ paddingBottom }}
          onEndReached={() => {
            if (listQuery.hasNextPage && !listQuery.isFetching) void listQuery.fetchNextPage();
          }}
          ListFooterComponent={<AlbumListFooter listQuery={listQuery} hasRows={items.length > 0} />}
        />
      </YStack>
    </StackScreen>
  );
}
