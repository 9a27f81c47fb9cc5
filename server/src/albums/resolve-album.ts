import { findCatalogAlbums, getAlbumId, type CatalogAlbum } from '../catalog/index.ts';
import type { Context } from '../context.ts';
import { HttpError } from '../http/errors.ts';
import type { Cached } from '../upstream/cache.ts';
import type { DiscogsClient } from '../upstream/discogs-client.ts';
import type { DiscogsRelease, DiscogsVersion } from '../upstream/discogs-schemas.ts';
import { catchUpstreamError, UpstreamError } from '../upstream/errors.ts';
import type { Priority } from '../upstream/request-budget.ts';
import { countRecords, isRecordFormat, parseYear } from './formats.ts';
import { getCatalogTracks } from './catalog-tracks.ts';
import { getDiscogsAlbumId, getReleaseArtist, getReleaseTracklist } from './release.ts';
import type { ListedTrack } from './tracklist/parse-tracklist.ts';

const MAX_VERSION_ATTEMPT_COUNT = 4;
/** Pressings that often come first by date, and that few collectors own. */
const RARE_FORMAT_PATTERN = /\b(?:Test Pressing|Promo|Unofficial Release|Sampler|Single Sided)\b/;

export interface AlbumRequest {
  albumId: string;
  /** The viewer's sync group, whose enrollments count as indexed audio. */
  ownerId: string | null;
  priority: Priority;
}

/** One pressing from Discogs or, without one, an album of the catalog. */
export interface ResolvedAlbum {
  id: string;
  sourceId: number | null;
  title: string;
  artist: string;
  year: number | null;
  tracks: ListedTrack[];
  release: DiscogsRelease | null;
  /** The viewer's indexed copies of this album, their own first. */
  catalogAlbums: CatalogAlbum[];
  /** Set when the catalog's tracks stand in for a pressing that Discogs failed to deliver. */
  discogsError: UpstreamError | null;
  fetchedAt: Date;
}

export function parseDiscogsId(albumId: string, kind: 'master' | 'release'): number | null {
  return albumId.startsWith(`${kind}-`) ? Number(albumId.slice(kind.length + 1)) : null;
}

export function createNotFoundError(albumId: string): HttpError {
  return new HttpError(404, 'album_not_found', `No album has the id ${albumId}.`);
}

export function createDiscogsDisabledError(): UpstreamError {
  const message = 'DISCOGS_TOKEN is not set, so only indexed albums are available.';
  return new UpstreamError({ kind: 'disabled', message });
}

/** Yields the master's releases, most suitable first, making each request only when it is needed. */
async function* listCandidateIds(
  discogs: DiscogsClient,
  masterId: number,
  linkedIds: number[],
  priority: Priority,
): AsyncGenerator<number> {
  yield* linkedIds;
  const master = await discogs.getMaster(masterId, priority);
  if (!master) return;
  if (master.main_release) yield master.main_release;
  const { versions } = await discogs.listVersions(
    masterId,
    { isVinylOnly: true, page: 1 },
    priority,
  );
  const getRank = ({ format }: DiscogsVersion): number => Number(RARE_FORMAT_PATTERN.test(format));
  yield* versions
    .filter((version) => version.major_formats.some(isRecordFormat))
    .sort((a, b) => getRank(a) - getRank(b))
    .slice(0, MAX_VERSION_ATTEMPT_COUNT)
    .map((version) => version.id);
}

async function findMasterRelease(
  discogs: DiscogsClient,
  masterId: number,
  linkedIds: number[],
  priority: Priority,
): Promise<Cached<DiscogsRelease | null> | null> {
  let otherMedium: Cached<DiscogsRelease | null> | null = null;
  for await (const releaseId of listCandidateIds(discogs, masterId, linkedIds, priority)) {
    const candidate = await discogs.getRelease(releaseId, priority);
    if (!candidate.value?.tracklist.length) continue;
    if (countRecords(candidate.value.formats) > 0) return candidate;
    otherMedium ??= candidate;
  }
  return otherMedium;
}

async function findRelease(
  discogs: DiscogsClient | null,
  { albumId, priority }: AlbumRequest,
  catalogAlbums: CatalogAlbum[],
): Promise<Cached<DiscogsRelease | null> | null> {
  const [catalogAlbum] = catalogAlbums;
  const discogsId =
    albumId.startsWith('local-') && catalogAlbum ? getAlbumId(catalogAlbum) : albumId;
  if (discogsId.startsWith('local-')) return null;
  if (!discogs) throw createDiscogsDisabledError();

  const releaseId = parseDiscogsId(discogsId, 'release');
  if (releaseId) return discogs.getRelease(releaseId, priority);
  const linkedIds = catalogAlbums.flatMap((album) => album.discogsReleaseId ?? []);
  return findMasterRelease(
    discogs,
    Number(parseDiscogsId(discogsId, 'master')),
    linkedIds,
    priority,
  );
}

function resolveFromCatalog(
  catalogAlbums: CatalogAlbum[],
  discogsError: UpstreamError | null,
  fetchedAt: Date,
): ResolvedAlbum {
  // An enrollment can hold a single side, so the most complete copy gives the layout.
  const album = catalogAlbums.reduce((best, other) =>
    other.tracks.length > best.tracks.length ? other : best,
  );
  return {
    id: getAlbumId(album),
    sourceId: album.discogsReleaseId,
    title: album.title,
    artist: album.artist,
    year: album.year,
    tracks: getCatalogTracks(album),
    release: null,
    catalogAlbums,
    discogsError,
    fetchedAt,
  };
}

export async function resolveAlbum(
  context: Context,
  request: AlbumRequest,
): Promise<ResolvedAlbum> {
  const { db, clock, logger, upstream } = context;
  const { albumId, ownerId } = request;
  const requestedAlbums = await findCatalogAlbums(db, albumId, ownerId);
  const result = await catchUpstreamError(findRelease(upstream.discogs, request, requestedAlbums));

  if (result instanceof UpstreamError) {
    if (requestedAlbums.length === 0 || result.failure.kind === 'deferred') throw result;
    const hasFailed = result.failure.kind !== 'disabled';
    if (hasFailed) logger.warn({ albumId, reason: result.message }, 'Using the catalog layout');
    return resolveFromCatalog(requestedAlbums, hasFailed ? result : null, clock.now());
  }

  const release = result?.value;
  const tracks = release ? getReleaseTracklist(release).tracks : [];
  if (!release || tracks.length === 0) {
    if (requestedAlbums.length > 0) return resolveFromCatalog(requestedAlbums, null, clock.now());
    if (!release) throw createNotFoundError(albumId);
    throw new UpstreamError({ kind: 'failed', message: `Discogs lists no tracks for ${albumId}.` });
  }

  const id = getDiscogsAlbumId(release.id, release.master_id);
  const siblingAlbums = id === albumId ? [] : await findCatalogAlbums(db, id, ownerId);
  const catalogAlbums = [...requestedAlbums, ...siblingAlbums].sort(
    (a, b) => Number(b.ownerId !== null) - Number(a.ownerId !== null),
  );
  return {
    id,
    sourceId: release.id,
    title: release.title,
    artist: getReleaseArtist(release),
    year: release.year ?? parseYear(release.released),
    tracks,
    release,
    catalogAlbums,
    discogsError: null,
    fetchedAt: result.fetchedAt,
  };
}
