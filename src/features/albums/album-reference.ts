export interface AlbumReference {
  albumId: string;
  /** The Discogs release id of the pressing, when one is known. */
  sourceId: number | null;
}

/** The `{id}` of the album routes that selects this pressing. */
export function getPressingId({ albumId, sourceId }: AlbumReference): string {
  return sourceId === null ? albumId : `release-${sourceId}`;
}
