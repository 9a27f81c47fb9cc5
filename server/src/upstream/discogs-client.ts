import type { z } from 'zod';
import type { BaseContext } from '../context.ts';
import { createCacheKey, type Cached, type UpstreamCache } from './cache.ts';
import {
  masterSchema,
  releaseSchema,
  searchPageSchema,
  versionPageSchema,
  type DiscogsMaster,
  type DiscogsRelease,
  type DiscogsSearchPage,
  type DiscogsVersionPage,
} from './discogs-schemas.ts';
import {
  createUrl,
  createUserAgent,
  getRetryAfterSeconds,
  parseJsonBody,
  requireOk,
  sendRequest,
} from './http.ts';
import { createRequestBudget, type Priority } from './request-budget.ts';

/** Discogs' terms forbid showing data that is more than six hours old. */
export const DISCOGS_TTL_MS = 6 * 60 * 60 * 1000;

const DOCUMENTED_REQUEST_LIMIT = 60;
const MAX_REPORTED_REQUEST_LIMIT = 10_000;
const PAGE_SIZE = 50;

export type DiscogsSearch = Partial<
  Record<'q' | 'artist' | 'release_title' | 'catno' | 'barcode' | 'format', string>
> & { page?: number };

export interface VersionFilter {
  isVinylOnly: boolean;
  page: number;
}

/** Every lookup is cached, a 404 too. Null stands for 404; other failures throw `UpstreamError`. */
export interface DiscogsClient {
  getRelease(id: number, priority: Priority): Promise<Cached<DiscogsRelease | null>>;
  getMaster(id: number, priority: Priority): Promise<DiscogsMaster | null>;
  /** Earliest pressings first. */
  listVersions(
    masterId: number,
    filter: VersionFilter,
    priority: Priority,
  ): Promise<DiscogsVersionPage>;
  searchReleases(search: DiscogsSearch, priority: Priority): Promise<DiscogsSearchPage>;
  /** Returns what is known about `ids` without a request. */
  findCachedReleases(ids: number[]): Promise<Map<number, DiscogsRelease | null>>;
  /** True for the hosts that `downloadImage` sends the token to. */
  isImageUrl(url: string): boolean;
  /** Not cached, and outside the request budget. */
  downloadImage(url: string): Promise<Buffer | null>;
}

function getReleaseKey(id: number): string {
  return `discogs-release:${id}`;
}

export function createDiscogsClient(
  context: BaseContext,
  cache: UpstreamCache,
  token: string,
): DiscogsClient {
  const { discogsBaseUrl, operatorContact, upstreamTimeoutMs } = context.config;
  const budget = createRequestBudget(context, 'Discogs', DOCUMENTED_REQUEST_LIMIT);
  const requestOptions = {
    timeoutMs: upstreamTimeoutMs,
    headers: {
      Authorization: `Discogs token=${token}`,
      'User-Agent': createUserAgent(operatorContact),
    },
  };

  async function followRateLimitHeaders(headers: Headers): Promise<void> {
    const limit = Number.parseInt(headers.get('X-Discogs-Ratelimit') ?? '');
    const remaining = Number.parseInt(headers.get('X-Discogs-Ratelimit-Remaining') ?? '');
    if (!(limit > 0) || Number.isNaN(remaining)) return;
    const cappedLimit = Math.min(limit, MAX_REPORTED_REQUEST_LIMIT);
    await budget.reportUsage(cappedLimit, Math.max(0, remaining));
  }

  function getJson<Schema extends z.ZodType>(
    key: string,
    url: URL,
    schema: Schema,
    priority: Priority,
  ): Promise<Cached<z.output<Schema> | null>> {
    return cache.getOrLoad(key, DISCOGS_TTL_MS, async () => {
      await budget.acquire(priority);
      const response = await sendRequest('Discogs', url, requestOptions);
      if (response.status === 429) throw await budget.block(getRetryAfterSeconds(response.headers));
      await followRateLimitHeaders(response.headers);
      return response.status === 404 ? null : parseJsonBody('Discogs', response, schema);
    });
  }

  function isImageUrl(url: string): boolean {
    if (!URL.canParse(url)) return false;
    const { protocol, hostname, origin } = new URL(url);
    const isDiscogsHost = protocol === 'https:' && hostname.endsWith('.discogs.com');
    return isDiscogsHost || origin === new URL(discogsBaseUrl).origin;
  }

  return {
    isImageUrl,

    getRelease(id, priority) {
      const url = createUrl(discogsBaseUrl, `/releases/${id}`);
      return getJson(getReleaseKey(id), url, releaseSchema, priority);
    },

    async getMaster(id, priority) {
      const url = createUrl(discogsBaseUrl, `/masters/${id}`);
      return (await getJson(`discogs-master:${id}`, url, masterSchema, priority)).value;
    },

    async listVersions(masterId, { isVinylOnly, page }, priority) {
      const url = createUrl(discogsBaseUrl, `/masters/${masterId}/versions`, {
        ...(isVinylOnly && { format: 'Vinyl' }),
        sort: 'released',
        sort_order: 'asc',
        per_page: String(PAGE_SIZE),
        page: String(page),
      });
      const key = createCacheKey('discogs-versions', [masterId, isVinylOnly, page]);
      const { value } = await getJson(key, url, versionPageSchema, priority);
      return value ?? { pagination: { pages: 0 }, versions: [] };
    },

    async searchReleases({ page = 1, ...terms }, priority) {
      const query = { ...terms, type: 'release', per_page: String(PAGE_SIZE), page: String(page) };
      const url = createUrl(discogsBaseUrl, '/database/search', query);
      const key = createCacheKey('discogs-search', url.search.toLowerCase());
      const { value } = await getJson(key, url, searchPageSchema, priority);
      return {
        pagination: value?.pagination ?? { pages: 0 },
        results: value?.results.filter((hit) => hit.type === 'release' || hit.type === '') ?? [],
      };
    },

    async findCachedReleases(ids) {
      const releases = await cache.findMany<DiscogsRelease | null>(ids.map(getReleaseKey));
      return new Map(
        ids.flatMap((id) => {
          const release = releases.get(getReleaseKey(id));
          return release === undefined ? [] : [[id, release] as const];
        }),
      );
    },

    async downloadImage(url) {
      if (!isImageUrl(url)) return null;
      const response = await sendRequest('Discogs', new URL(url), requestOptions);
      if (response.status === 404) return null;
      requireOk('Discogs', response);
      return response.body;
    },
  };
}
