import { getAlbumAliases, type CatalogAlbum } from './catalog-album.ts';

/**
 * Orders the albums that hold one song by how likely each is on the turntable: the current album,
 * the user's own enrollment, then the original studio album ahead of compilations and reissues.
 */
export function rankAlbums(albums: CatalogAlbum[], currentAlbumId?: string | null): CatalogAlbum[] {
  const isCurrent = (album: CatalogAlbum): boolean =>
    getAlbumAliases(album).some((alias) => alias === currentAlbumId);
  const getYear = (album: CatalogAlbum): number => album.year ?? Number.MAX_SAFE_INTEGER;

  return albums.toSorted(
    (first, second) =>
      Number(isCurrent(second)) - Number(isCurrent(first)) ||
      Number(second.ownerId !== null) - Number(first.ownerId !== null) ||
      Number(first.isCompilation) - Number(second.isCompilation) ||
      getYear(first) - getYear(second) ||
      // An album goes ahead of its single.
      second.tracks.length - first.tracks.length,
  );
}
