import { findCatalogAlbums, searchCatalogAlbums, type CatalogAlbum } from '../catalog/index.ts';
import type { Context } from '../context.ts';
import type { DiscogsClient, DiscogsSearch } from '../upstream/discogs-client.ts';
import { catchUpstreamError, UpstreamError } from '../upstream/errors.ts';
import { isRecordFormat } from './formats.ts';
import { createDiscogsAttribution } from './release.ts';
import {
  createDiscogsDisabledError,
  createNotFoundError,
  parseDiscogsId,
} from './resolve-album.ts';
import {
  MAX_PAGE,
  type AlbumList,
  type AlbumSummary,
  type PressingsQuery,
  type SearchQuery,
} from './schemas.ts';
import {
  describeRelease,
  describeSearchHit,
  describeVersion,
  summarizeCatalogAlbum,
  summarizeDiscogsRows,
  type DiscogsRow,
} from './summaries.ts';

const BARCODE_PATTERN = /^\d{8}$|^\d{12,14}$/;
/** Up to four short groups that include a number: "SHVL 804", "CLAY LP 3", "2-47001". */
const CATALOG_NO_PATTERN = /^(?=.*\d)[a-z\d]{1,10}(?:[ ./-][a-z\d]{1,8}){0,3}$/i;

interface DiscogsPage {
  rows: DiscogsRow[];
  pageCount: number;
  /** The page of the Discogs site that shows the same list. */
  sitePath: string;
}

/** Puts catalog albums first, with the details of Discogs' row for the same pressing. */
function mergeSummaries(indexed: AlbumSummary[], listed: AlbumSummary[]): AlbumSummary[] {
  const summaries = new Map(indexed.map((summary) => [summary.id, summary]));
  for (const summary of listed) {
    const thumbnailUrl = summaries.get(summary.id)?.thumbnailUrl ?? summary.thumbnailUrl;
    summaries.set(summary.id, { ...summary, thumbnailUrl });
  }
  return [...summaries.values()];
}

/** Combines both sources. When Discogs fails, catalog albums are still listed if there are any. */
async function buildList(
  { db, logger, upstream: { discogs } }: Context,
  catalogAlbums: CatalogAlbum[],
  page: number,
  loadPage: (discogs: DiscogsClient) => Promise<DiscogsPage | null>,
): Promise<AlbumList> {
  const indexed = page === 1 ? catalogAlbums.map(summarizeCatalogAlbum) : [];
  const catalogList = { results: mergeSummaries(indexed, []), nextPage: null, attribution: null };
  const discogsPage = discogs && (await catchUpstreamError(loadPage(discogs)));
  if (!discogs || !discogsPage) return { ...catalogList, isPartial: false };
  if (discogsPage instanceof UpstreamError) {
    if (indexed.length === 0) throw discogsPage;
    logger.warn({ reason: discogsPage.message }, 'Listing catalog albums only');
    return { ...catalogList, isPartial: true };
  }

  const listed = await summarizeDiscogsRows(db, discogs, discogsPage.rows);
  const repeatedIds = new Set(
    page === 1 ? [] : catalogAlbums.map((album) => album.discogsReleaseId),
  );
  return {
    results: mergeSummaries(indexed, listed).filter(({ sourceId }) => !repeatedIds.has(sourceId)),
    nextPage: page < Math.min(discogsPage.pageCount, MAX_PAGE) ? page + 1 : null,
    isPartial: false,
    attribution: createDiscogsAttribution(discogsPage.sitePath),
  };
}

/** A code is also searched as text, because "1999" or "Blink 182" can be a title or an artist. */
function getCodeSearch(text: string): DiscogsSearch | null {
  const digits = text.replace(/[ -]/g, '');
  if (BARCODE_PATTERN.test(digits)) return { barcode: digits };
  return CATALOG_NO_PATTERN.test(text) && !/^\d{1,4}$/.test(text) ? { catno: text } : null;
}

async function searchDiscogs(
  discogs: DiscogsClient,
  { q, page }: SearchQuery,
): Promise<DiscogsPage> {
  const codeSearch = page === 1 ? getCodeSearch(q) : null;
  const [codePage, textPage] = await Promise.all([
    codeSearch && discogs.searchReleases(codeSearch, 'interactive'),
    discogs.searchReleases({ q, page }, 'interactive'),
  ]);
  const hits = [codePage?.results ?? [], textPage.results].flatMap((results) =>
    results.toSorted(
      (a, b) => Number(b.format.some(isRecordFormat)) - Number(a.format.some(isRecordFormat)),
    ),
  );
  return {
    rows: hits.map(describeSearchHit),
    pageCount: textPage.pagination.pages,
    sitePath: `/search/?${new URLSearchParams({ q, type: 'release' })}`,
  };
}

export async function searchAlbums(
  context: Context,
  query: SearchQuery,
  ownerId: string | null,
): Promise<AlbumList> {
  const catalogAlbums = await searchCatalogAlbums(context.db, query.q, ownerId);
  return buildList(context, catalogAlbums, query.page, (discogs) => searchDiscogs(discogs, query));
}

async function listVersions(
  discogs: DiscogsClient,
  masterId: number,
  { medium, page }: PressingsQuery,
): Promise<DiscogsPage | null> {
  const master = await discogs.getMaster(masterId, 'interactive');
  if (!master) return null;
  const firstVinylPage =
    medium === 'vinyl'
      ? await discogs.listVersions(masterId, { isVinylOnly: true, page: 1 }, 'interactive')
      : null;
  const filter = { isVinylOnly: Boolean(firstVinylPage?.versions.length), page };
  const { versions, pagination } = await discogs.listVersions(masterId, filter, 'interactive');
  return {
    rows: versions.map((version) => describeVersion(version, master)),
    pageCount: pagination.pages,
    sitePath: `/master/${masterId}`,
  };
}

export async function listPressings(
  context: Context,
  albumId: string,
  query: PressingsQuery,
  ownerId: string | null,
): Promise<AlbumList> {
  const catalogAlbums = await findCatalogAlbums(context.db, albumId, ownerId);
  const masterId = parseDiscogsId(albumId, 'master') ?? catalogAlbums[0]?.discogsMasterId;
  const releaseId = parseDiscogsId(albumId, 'release') ?? catalogAlbums[0]?.discogsReleaseId;

  const list = await buildList(context, catalogAlbums, query.page, async (discogs) => {
    if (masterId) return listVersions(discogs, masterId, query);
    const release = releaseId && (await discogs.getRelease(releaseId, 'interactive')).value;
    if (!release) return null;
    if (release.master_id) return listVersions(discogs, release.master_id, query);
    const rows = query.page === 1 ? [describeRelease(release)] : [];
    return { rows, pageCount: 1, sitePath: `/release/${release.id}` };
  });
  if (catalogAlbums.length > 0 || list.attribution) return list;
  const isDiscogsId = Boolean(masterId ?? releaseId);
  throw isDiscogsId && !context.upstream.discogs
    ? createDiscogsDisabledError()
    : createNotFoundError(albumId);
}
