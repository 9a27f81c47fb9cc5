import { YStack } from '@tamagui/stacks';
import { useRouter } from 'expo-router';
import { useEffect, useRef, type ReactElement } from 'react';
import { View } from 'react-native';

import { WIDE_COLUMN_STYLE } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { VirtualList } from '@/components/ui/virtual-list';
import type { VirtualListHandle } from '@/components/ui/virtual-list-props';
import { getLinerNotesHref } from '@/features/liner-notes/liner-notes-href';
import { useDockInset } from '@/hooks/use-dock-inset';
import { useNow } from '@/hooks/use-now';
import { useRuntime } from '@/runtime/runtime-context';

import { formatDayTitle, groupPlaysByDay, type HistoryItem } from './day-sections';
import type { Play } from './play';
import { PlayListRow } from './play-list-row';

const DAY_TITLE_REFRESH_INTERVAL_MS = 60_000;

interface PlayListProps {
  /** A new search scrolls the list to its top. */
  search: string;
  plays: Play[];
  hasDeleteButtons: boolean;
  onEndReached(): void;
}

function DayHeading({ dayStartMs }: { dayStartMs: number }): ReactElement {
  const nowMs = useNow(DAY_TITLE_REFRESH_INTERVAL_MS);
  return (
    <YStack paddingTop="$md" paddingBottom="$sm" paddingHorizontal="$xs">
      <Text variant="headline" headingLevel={2}>
        {formatDayTitle(dayStartMs, nowMs)}
      </Text>
    </YStack>
  );
}

export function PlayList({
  search,
  plays,
  hasDeleteButtons,
  onEndReached,
}: PlayListProps): ReactElement {
  const { history, toasts } = useRuntime();
  const router = useRouter();
  const paddingBottom = useDockInset();
  const listRef = useRef<VirtualListHandle>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [search]);

  async function deletePlay(play: Play): Promise<boolean> {
    try {
      await history.deletePlay(play.id);
    } catch (error) {
      console.warn(`Play ${play.id} was not deleted`, error);
      toasts.show({ message: 'Couldn’t delete that play. Try again.' });
      return false;
    }
    toasts.show({
      message: `Deleted “${play.trackTitle}”`,
      action: { label: 'Undo', onPress: () => void history.restorePlay(play) },
    });
    return true;
  }

  function renderItem({ item }: { item: HistoryItem }): ReactElement {
    return (
      <View style={WIDE_COLUMN_STYLE}>
        {item.type === 'day' ? (
          <DayHeading dayStartMs={item.dayStartMs} />
        ) : (
          <PlayListRow
            play={item.play}
            isFirstOfDay={item.isFirstOfDay}
            isLastOfDay={item.isLastOfDay}
            hasDeleteButton={hasDeleteButtons}
            onOpen={(play) => router.push(getLinerNotesHref(play))}
            onDelete={deletePlay}
          />
        )}
      </View>
    );
  }

  return (
    <VirtualList
      ref={listRef}
      data={groupPlaysByDay(plays)}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      onEndReached={onEndReached}
      onEndReachedThreshold={2}
      contentContainerStyle={{ paddingBottom }}
    />
  );
}
