import { NEUTRAL_PALETTE } from '../artwork/image.ts';
import { findArtwork, getArtworkPath, type Artwork } from '../artwork/repository.ts';
import { loadDiscogsArtwork } from '../artwork/service.ts';
import type { Context } from '../context.ts';
import { catchUpstreamError, UpstreamError } from '../upstream/errors.ts';
import { resolveDurations } from './durations.ts';
import { describeFormats, getRpm, parseCatalogNo } from './formats.ts';
import { cleanName } from './names.ts';
import { createReleaseAttribution, getCoverUrl } from './release.ts';
import type { ResolvedAlbum } from './resolve-album.ts';
import type { Album } from './schemas.ts';
import { layoutSides } from './tracklist/layout-sides.ts';

/** An imported cover is usually sharper than Discogs' 600 px, but may show another edition. */
async function findCover(context: Context, album: ResolvedAlbum): Promise<Artwork | null> {
  const illustratedAlbums = album.catalogAlbums.filter(({ artworkId }) => artworkId);
  const samePressing = illustratedAlbums.find((other) => other.discogsReleaseId === album.sourceId);
  const coverUrl = album.release && getCoverUrl(album.release);
  if (!samePressing && coverUrl) {
    const cover = await catchUpstreamError(loadDiscogsArtwork(context, coverUrl));
    if (cover instanceof UpstreamError) {
      context.logger.warn({ albumId: album.id, reason: cover.message }, 'Cover download failed');
    } else if (cover) {
      return cover;
    }
  }
  const artworkId = (samePressing ?? illustratedAlbums[0])?.artworkId;
  return artworkId ? findArtwork(context.db, artworkId) : null;
}

export async function getAlbumArt(
  context: Context,
  album: ResolvedAlbum,
): Promise<Pick<Album, 'artUrl' | 'thumbnailUrl' | 'palette'>> {
  const cover = await findCover(context, album);
  return {
    artUrl: getArtworkPath(cover?.id, 'full'),
    thumbnailUrl: getArtworkPath(cover?.id, 'thumbnail'),
    palette: cover?.palette ?? NEUTRAL_PALETTE,
  };
}

/** Adds durations, sides and artwork to `album`. */
export async function buildAlbum(context: Context, album: ResolvedAlbum): Promise<Album> {
  const [tracks, art] = await Promise.all([
    resolveDurations(context, album),
    getAlbumArt(context, album),
  ]);
  const { release, catalogAlbums } = album;
  const formats = release?.formats ?? [];
  const label = release
    ? release.labels[0]
    : { name: catalogAlbums[0]?.label ?? '', catno: catalogAlbums[0]?.catalogNo ?? '' };
  return {
    id: album.id,
    sourceId: album.sourceId,
    title: album.title,
    artist: album.artist,
    year: album.year,
    ...art,
    format: describeFormats(formats),
    label: cleanName(label?.name ?? '') || null,
    catalogNo: parseCatalogNo(label?.catno),
    rpm: getRpm(formats),
    attribution: release && createReleaseAttribution(release),
    sides: layoutSides(tracks, formats),
    cachedAt: album.fetchedAt.toISOString(),
  };
}
