import { XStack, YStack } from '@tamagui/stacks';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ExternalLink } from '@/components/ui/external-link';
import { Notice } from '@/components/ui/notice';

import { AlbumRowPlaceholders } from './album-row-placeholders';
import { LookupErrorState } from './lookup-error-state';
import type { AlbumListQuery } from './use-album-list';

/** What follows the picker's rows: the list's loading, error and empty states, and its credit. */
export function AlbumListFooter({
  listQuery,
  hasRows,
}: {
  listQuery: AlbumListQuery;
  hasRows: boolean;
}): ReactElement {
  const router = useRouter();
  const retry = (): void => void listQuery.refetch();
  const typeInButton = (
    <Button
      label="Type in an album"
      icon="create-outline"
      variant="secondary"
      onPress={() => router.push('/learn')}
    />
  );

  if (listQuery.isFetching) return <AlbumRowPlaceholders />;
  if (listQuery.error) return <LookupErrorState error={listQuery.error} onRetry={retry} />;
  if (!listQuery.data) {
    return (
      <EmptyState
        icon="search"
        title="Which record is it?"
        message="The catalogue number or barcode on the sleeve finds your exact pressing."
      >
        {typeInButton}
      </EmptyState>
    );
  }
  const { attribution, isPartial } = listQuery.data.pages[0];
  if (!hasRows && !isPartial) {
    return (
      <EmptyState
        icon="search"
        title="No albums found"
        message="Try fewer words, or type the album in and let Gatefold learn it."
      >
        {typeInButton}
      </EmptyState>
    );
  }
  return (
    <YStack gap="$ms" padding="$sm" paddingTop="$md">
      {isPartial && (
        <Notice
          icon="cloud-offline-outline"
          title="Some albums are missing"
          message="Discogs isn’t answering right now."
        >
          <Button label="Try again" variant="secondary" onPress={retry} />
        </Notice>
      )}
      <XStack justifyContent="center">{typeInButton}</XStack>
      {attribution && (
        <XStack justifyContent="center">
          <ExternalLink label={attribution.text} url={attribution.url} />
        </XStack>
      )}
    </YStack>
  );
}
