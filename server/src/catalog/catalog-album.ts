export interface CatalogTrack {
  /** Running number in the album, from 1. */
  position: number;
  /** Side and number, such as "B2". Null when the source names no side. */
  positionLabel: string | null;
  discNumber: number | null;
  title: string;
  artist: string;
  durationMs: number;
  isrc: string | null;
  /** Null on an enrolled album's track that is not learned yet; `durationMs` is then 0 if unknown. */
  recordingId: number | null;
}

export interface CatalogAlbum {
  /** The row's uuid. `getAlbumId` gives the id that the API uses. */
  id: string;
  ownerId: string | null;
  title: string;
  artist: string;
  year: number | null;
  isCompilation: boolean;
  label: string | null;
  catalogNo: string | null;
  discogsReleaseId: number | null;
  discogsMasterId: number | null;
  artworkId: string | null;
  tracks: CatalogTrack[];
}

type AlbumIdentity = Pick<CatalogAlbum, 'id' | 'discogsReleaseId' | 'discogsMasterId'>;

/** Every API id that refers to `album`, the current one first. Linking to Discogs only adds ids. */
export function getAlbumAliases(album: AlbumIdentity): string[] {
  return [
    ...(album.discogsMasterId ? [`master-${album.discogsMasterId}`] : []),
    ...(album.discogsReleaseId ? [`release-${album.discogsReleaseId}`] : []),
    `local-${album.id}`,
  ];
}

export function getAlbumId(album: AlbumIdentity): string {
  return getAlbumAliases(album)[0];
}
