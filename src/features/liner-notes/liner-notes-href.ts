import type { Href } from 'expo-router';

import type { AlbumReference } from '@/features/albums/album-reference';

export function getLinerNotesHref(
  { albumId, sourceId }: AlbumReference,
  trackPosition?: number,
): Href {
  return {
    pathname: '/liner-notes',
    params: { albumId, sourceId: sourceId ?? undefined, trackPosition },
  };
}
