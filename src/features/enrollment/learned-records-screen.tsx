import { YStack } from '@tamagui/stacks';
import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { LoadingState } from '@/components/ui/loading-state';
import { IconButton } from '@/components/ui/icon-button';
import { RequestErrorState } from '@/components/ui/request-error-state';
import { CONTENT_COLUMN_STYLE, ScreenScrollView, StackScreen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { Text } from '@/components/ui/text';
import { VirtualList } from '@/components/ui/virtual-list';
import { SPACE } from '@/constants/layout';
import { LEARN_PICKER_HREF } from '@/features/albums/album-picker-href';
import type { ApiSchemas } from '@/lib/api/api-types';
import { formatCount } from '@/lib/format';

import { DeleteRecordSheet } from './delete-record-sheet';
import { useLearnedRecords, type LearnedRecord } from './enrollment-queries';
import { FractionBar } from './fraction-bar';
import { LearnedRecordRow } from './learned-record-row';
import { PendingUploadGroup } from './pending-upload-group';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const TYPICAL_ALBUM_MS = 45 * MINUTE_MS;
/** A shorter list fits on the screen without a search. */
const MIN_SEARCHED_RECORD_COUNT = 8;

type RecordList = ApiSchemas['EnrollmentList'];

function formatPlayingTime(durationMs: number): string {
  return durationMs < HOUR_MS
    ? formatCount(Math.ceil(durationMs / MINUTE_MS), 'minute')
    : formatCount(Math.round(durationMs / HOUR_MS), 'hour');
}

function StorageCard({ enrollments, usedMs, limitMs }: RecordList): ReactElement {
  return (
    <Card gap="$sm">
      <Text variant="section">{formatCount(enrollments.length, 'record')}</Text>
      <FractionBar fraction={usedMs / limitMs} />
      <Text variant="caption" tone="secondaryText">
        {formatPlayingTime(usedMs)} of {formatPlayingTime(limitMs)} used. That’s room for about{' '}
        {formatCount(Math.round(limitMs / TYPICAL_ALBUM_MS), 'album')} in all.
      </Text>
    </Card>
  );
}

function LearnedRecordList({ list }: { list: RecordList }): ReactElement {
  const router = useRouter();
  const paddingBottom = useSafeAreaInsets().bottom + SPACE.lg;
  const [search, setSearch] = useState('');
  const [deletedRecord, setDeletedRecord] = useState<LearnedRecord | null>(null);
  const records = list.enrollments.filter(({ title, artist }) =>
    `${artist} ${title}`.toLowerCase().includes(search.trim().toLowerCase()),
  );
  const hasSearch = search !== '' || list.enrollments.length >= MIN_SEARCHED_RECORD_COUNT;

  return (
    <YStack {...CONTENT_COLUMN_STYLE} flex={1}>
      <VirtualList
        data={records}
        keyExtractor={({ id }) => id}
        contentContainerStyle={{ paddingBottom }}
        ListHeaderComponent={
          <YStack gap="$lg" paddingBottom="$md">
            <StorageCard {...list} />
            <PendingUploadGroup />
            {hasSearch && (
              <SearchField label="Search learned records" value={search} onChange={setSearch} />
            )}
          </YStack>
        }
        ListEmptyComponent={
          <Text tone="secondaryText" isCentered>
            No learned record matches. Try another word.
          </Text>
        }
        renderItem={({ item }) => (
          <LearnedRecordRow
            record={item}
            onPress={() =>
              router.push({ pathname: '/learn', params: { albumId: item.pressingId } })
            }
            onDelete={() => setDeletedRecord(item)}
          />
        )}
      />
      {deletedRecord && (
        <DeleteRecordSheet record={deletedRecord} onClose={() => setDeletedRecord(null)} />
      )}
    </YStack>
  );
}

export function LearnedRecordsScreen(): ReactElement {
  const router = useRouter();
  const { data: list, error, refetch } = useLearnedRecords();
  const openPicker = (): void => router.push(LEARN_PICKER_HREF);
  const addButton = <IconButton icon="add" label="Learn a record" onPress={openPicker} />;

  return (
    <StackScreen title="Learned records" actions={addButton}>
      {list && list.enrollments.length > 0 ? (
        <LearnedRecordList list={list} />
      ) : (
        <ScreenScrollView>
          <PendingUploadGroup />
          {list ? (
            <EmptyState
              icon="bulb"
              title="No learned records yet"
              message={`When Gatefold doesn’t know a record, play it once and it will. There’s room for ${formatPlayingTime(list.limitMs)} of music.`}
            >
              <Button label="Find a record to learn" icon="search" onPress={openPicker} />
            </EmptyState>
          ) : error ? (
            <RequestErrorState
              error={error}
              offlineMessage="The list of learned records needs a connection."
              failureMessage="Gatefold isn’t answering right now."
              onRetry={() => void refetch()}
            />
          ) : (
            <LoadingState label="Loading your records" />
          )}
        </ScreenScrollView>
      )}
    </StackScreen>
  );
}
