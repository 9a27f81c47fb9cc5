import { YStack } from '@tamagui/stacks';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { Notice } from '@/components/ui/notice';
import { WIDE_COLUMN_STYLE } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { TWO_COLUMN_MIN_WIDTH } from '@/constants/layout';
import { TabScreen } from '@/features/navigation/tab-screen';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { formatCount } from '@/lib/format';

import { ClearAllButton, ExportButton, HeaderButton } from './history-actions';
import { HistoryPlaceholder } from './history-placeholder';
import { PlayList } from './play-list';
import { usePlays } from './use-plays';

const SEARCH_DEBOUNCE_MS = 120;
const MAX_SEARCH_LENGTH = 100;

export function HistoryScreen(): ReactElement {
  const isWide = useWindowDimensions().width >= TWO_COLUMN_MIN_WIDTH;
  const [isEditing, setIsEditing] = useState(false);
  const [input, setInput] = useState('');
  const search = useDebouncedValue(input.trim(), SEARCH_DEBOUNCE_MS);
  const query = usePlays(search);

  const pages = query.isError ? [] : (query.data?.pages ?? []);
  const plays = pages.flatMap((page) => page.plays);
  const corruptCount = pages.reduce((count, page) => count + page.corruptCount, 0);
  // While the first page of a new search loads, `pages` still holds the previous one's.
  const hasControls = plays.length > 0 || input !== '' || search !== '' || query.isPlaceholderData;
  const canDelete = isWide || isEditing;

  function resetControls(): void {
    setIsEditing(false);
    setInput('');
  }

  const actions = hasControls && (
    <>
      {(isWide || !isEditing) && <ExportButton />}
      {canDelete && <ClearAllButton onCleared={resetControls} />}
      {!isWide && (
        <HeaderButton
          label={isEditing ? 'Done' : 'Edit'}
          onPress={() => setIsEditing(!isEditing)}
        />
      )}
    </>
  );

  return (
    <TabScreen title="History" actions={actions}>
      <YStack {...WIDE_COLUMN_STYLE} gap="$sm" paddingBottom="$sm">
        {hasControls && (
          <SearchField
            label="Search tracks, artists and albums"
            value={input}
            maxLength={MAX_SEARCH_LENGTH}
            onChange={setInput}
          />
        )}
        {corruptCount > 0 && (
          <Notice
            icon="warning-outline"
            title={`${formatCount(corruptCount, 'play')} couldn’t be read`}
            message="The rest of your history is not affected."
            isError
          />
        )}
      </YStack>
      {plays.length > 0 ? (
        <PlayList
          search={search}
          plays={plays}
          hasDeleteButtons={canDelete}
          onEndReached={() =>
            query.hasNextPage && void query.fetchNextPage({ cancelRefetch: false })
          }
        />
      ) : (
        <HistoryPlaceholder
          status={query.isPlaceholderData ? 'pending' : query.status}
          search={search}
          onRetry={() => void query.refetch()}
        />
      )}
    </TabScreen>
  );
}
