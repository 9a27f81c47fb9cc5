import { getArtworkId, getArtworkPath, registerArtworkUrls } from '../artwork/repository.ts';
import { getAlbumId, type CatalogAlbum } from '../catalog/index.ts';
import type { Database } from '../db/database.ts';
import type { DiscogsClient } from '../upstream/discogs-client.ts';
import type {
  DiscogsMaster,
  DiscogsRelease,
  DiscogsSearchHit,
  DiscogsVersion,
} from '../upstream/discogs-schemas.ts';
import { describeFormats, parseCatalogNo, parseYear } from './formats.ts';
import { cleanName, splitSearchTitle } from './names.ts';
import {
  getCoverUrl,
  getDiscogsAlbumId,
  getReleaseArtist,
  getReleaseTracklist,
} from './release.ts';
import type { AlbumSummary } from './schemas.ts';

/** A row of a Discogs list, before its thumbnail and track count are looked up. */
export type DiscogsRow = Omit<AlbumSummary, 'id' | 'sourceId' | 'thumbnailUrl' | 'trackCount'> & {
  sourceId: number;
  imageUrl: string;
};

export function describeSearchHit(hit: DiscogsSearchHit): DiscogsRow {
  return {
    albumId: getDiscogsAlbumId(hit.id, hit.master_id),
    sourceId: hit.id,
    ...splitSearchTitle(hit.title),
    year: parseYear(hit.year),
    format: [...new Set(hit.format)].join(', ') || null,
    label: cleanName(hit.label[0] ?? '') || null,
    catalogNo: parseCatalogNo(hit.catno),
    country: hit.country || null,
    imageUrl: hit.thumb,
  };
}

export function describeVersion(version: DiscogsVersion, master: DiscogsMaster): DiscogsRow {
  return {
    albumId: getDiscogsAlbumId(version.id, master.id),
    sourceId: version.id,
    title: version.title || master.title,
    artist: getReleaseArtist(master),
    year: parseYear(version.released),
    format: [version.major_formats.join(' + '), version.format].filter(Boolean).join(', ') || null,
    label: cleanName(version.label) || null,
    catalogNo: parseCatalogNo(version.catno),
    country: version.country || null,
    imageUrl: version.thumb,
  };
}

export function describeRelease(release: DiscogsRelease): DiscogsRow {
  return {
    albumId: getDiscogsAlbumId(release.id, release.master_id),
    sourceId: release.id,
    title: release.title,
    artist: getReleaseArtist(release),
    year: release.year ?? parseYear(release.released),
    format: describeFormats(release.formats),
    label: cleanName(release.labels[0]?.name ?? '') || null,
    catalogNo: parseCatalogNo(release.labels[0]?.catno),
    country: release.country || null,
    imageUrl: getCoverUrl(release) ?? '',
  };
}

/** Adds cached track counts, and leaves out repeated rows and releases known to be deleted. */
export async function summarizeDiscogsRows(
  db: Database,
  discogs: DiscogsClient,
  rows: DiscogsRow[],
): Promise<AlbumSummary[]> {
  const releases = await discogs.findCachedReleases(rows.map((row) => row.sourceId));
  const liveRows = rows
    .filter((row, index) => rows.findIndex((other) => other.sourceId === row.sourceId) === index)
    .filter((row) => releases.get(row.sourceId) !== null);
  const imageUrls = liveRows.map((row) => row.imageUrl).filter((url) => discogs.isImageUrl(url));
  await registerArtworkUrls(db, imageUrls);

  return liveRows.map(({ imageUrl, ...row }) => {
    const release = releases.get(row.sourceId);
    const artworkId = imageUrls.includes(imageUrl) ? getArtworkId(imageUrl) : null;
    return {
      id: `release-${row.sourceId}`,
      ...row,
      thumbnailUrl: getArtworkPath(artworkId, 'thumbnail'),
      trackCount: release ? getReleaseTracklist(release).tracks.length : null,
    };
  });
}

export function summarizeCatalogAlbum(album: CatalogAlbum): AlbumSummary {
  return {
    id: album.discogsReleaseId ? `release-${album.discogsReleaseId}` : getAlbumId(album),
    albumId: getAlbumId(album),
    sourceId: album.discogsReleaseId,
    title: album.title,
    artist: album.artist,
    year: album.year,
    thumbnailUrl: getArtworkPath(album.artworkId, 'thumbnail'),
    format: null,
    label: album.label,
    catalogNo: album.catalogNo,
    country: null,
    // A linked album is laid out from its pressing, which can have more tracks than are indexed.
    trackCount: album.discogsReleaseId ? null : album.tracks.length,
  };
}
