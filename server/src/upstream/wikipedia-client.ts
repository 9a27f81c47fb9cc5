import pLimit from 'p-limit';
import type { BaseContext } from '../context.ts';
import { createCacheKey, type UpstreamCache } from './cache.ts';
import { UpstreamError } from './errors.ts';
import {
  createUrl,
  createUserAgent,
  getRetryAfterSeconds,
  parseJsonBody,
  sendRequest,
} from './http.ts';
import { createRequestBudget } from './request-budget.ts';
import {
  responseSchema,
  type WikipediaQuery,
  type WikipediaQueryPage,
} from './wikipedia-schemas.ts';

const REQUEST_LIMIT_PER_MINUTE = 200;
/** TextExtracts returns at most 20 leads for one request. */
const TITLE_BATCH_SIZE = 20;
const SEARCH_RESULT_COUNT = 8;
const MAX_LAG_SECONDS = 5;
const MAX_QUEUED_REQUEST_COUNT = 20;
/** Long enough for a lookup that failed halfway to resume. Finished stories have their own entry. */
const RESPONSE_TTL_MS = 60 * 60 * 1000;
const LEAD_PARAMETERS = { prop: 'extracts|pageprops', exintro: '1', explaintext: '1' };

export interface WikipediaPage {
  title: string;
  /** Plain text before the first heading. */
  lead: string;
  /** Such as "1997 studio album by Radiohead"; can be empty. */
  shortDescription: string;
  /** The section that a redirect points at. */
  fragment: string | null;
}

/** Missing and disambiguation pages are left out. Failures throw `UpstreamError`. */
export interface WikipediaClient {
  /** Returns pages by requested title, after normalisation and redirects. */
  getPages(titles: string[]): Promise<Map<string, WikipediaPage>>;
  searchPages(search: string): Promise<WikipediaPage[]>;
  /** Returns the whole article as plain text with `== Heading ==` lines, or "" when missing. */
  getArticleText(title: string): Promise<string>;
}

function isArticle(page: WikipediaQueryPage): boolean {
  return !page.missing && !page.invalid && page.pageprops?.disambiguation === undefined;
}

function toPage(page: WikipediaQueryPage, fragment: string | null): WikipediaPage {
  const shortDescription = page.pageprops?.['wikibase-shortdesc'] ?? '';
  return { title: page.title, lead: page.extract, shortDescription, fragment };
}

function findPage(query: WikipediaQuery, requestedTitle: string): WikipediaPage | null {
  const title = query.normalized.find(({ from }) => from === requestedTitle)?.to ?? requestedTitle;
  const redirect = query.redirects.find(({ from }) => from === title);
  const page = query.pages.find((candidate) => candidate.title === (redirect?.to ?? title));
  return page && isArticle(page) ? toPage(page, redirect?.tofragment ?? null) : null;
}

/** "|" would split the batch, and "#" would cut the title short. */
function isValidTitle(title: string): boolean {
  return /^[^|#<>[\]{}\p{Cc}]{1,200}$/u.test(title);
}

export function createWikipediaClient(
  context: BaseContext,
  cache: UpstreamCache,
  operatorContact: string,
): WikipediaClient {
  const { wikipediaBaseUrl, upstreamTimeoutMs } = context.config;
  const budget = createRequestBudget(context, 'Wikipedia', REQUEST_LIMIT_PER_MINUTE);
  const headers = { 'User-Agent': createUserAgent(operatorContact) };
  // Wikimedia asks clients to send one request at a time.
  const runSerially = pLimit(1);

  async function requestQuery(parameters: Record<string, string>): Promise<WikipediaQuery> {
    await budget.acquire('playing');
    const url = createUrl(wikipediaBaseUrl, '/w/api.php', {
      action: 'query',
      format: 'json',
      formatversion: '2',
      maxlag: String(MAX_LAG_SECONDS),
      ...parameters,
    });
    const response = await sendRequest('Wikipedia', url, { headers, timeoutMs: upstreamTimeoutMs });
    if (response.status === 429) throw await budget.block(getRetryAfterSeconds(response.headers));

    const body = parseJsonBody('Wikipedia', response, responseSchema);
    if ('query' in body) return body.query;
    if (body.error.code === 'maxlag' || body.error.code === 'ratelimited') {
      throw await budget.block(getRetryAfterSeconds(response.headers, MAX_LAG_SECONDS));
    }
    const message = `Wikipedia answered with the error code "${body.error.code}".`;
    throw new UpstreamError({ kind: 'failed', message });
  }

  async function getQuery(parameters: Record<string, string>): Promise<WikipediaQuery> {
    const key = createCacheKey('wikipedia-query', parameters);
    const { value } = await cache.getOrLoad(key, RESPONSE_TTL_MS, async () => {
      if (runSerially.pendingCount >= MAX_QUEUED_REQUEST_COUNT) {
        const message = `${MAX_QUEUED_REQUEST_COUNT} Wikipedia requests are already queued.`;
        throw new UpstreamError({ kind: 'rate_limited', message });
      }
      return runSerially(() => requestQuery(parameters));
    });
    return value;
  }

  return {
    async getPages(titles) {
      const validTitles = [...new Set(titles.filter(isValidTitle))];
      const pages = new Map<string, WikipediaPage>();
      for (let start = 0; start < validTitles.length; start += TITLE_BATCH_SIZE) {
        const batch = validTitles.slice(start, start + TITLE_BATCH_SIZE);
        const query = await getQuery({
          ...LEAD_PARAMETERS,
          redirects: '1',
          titles: batch.join('|'),
        });
        for (const title of batch) {
          const page = findPage(query, title);
          if (page) pages.set(title, page);
        }
      }
      return pages;
    },

    async searchPages(search) {
      const query = await getQuery({
        ...LEAD_PARAMETERS,
        generator: 'search',
        gsrsearch: search,
        gsrlimit: String(SEARCH_RESULT_COUNT),
      });
      return query.pages
        .filter(isArticle)
        .sort((a, b) => (a.index ?? 0) - (b.index ?? 0))
        .map((page) => toPage(page, null));
    },

    async getArticleText(title) {
      const query = await getQuery({ prop: 'extracts', explaintext: '1', titles: title });
      return query.pages.find((page) => page.title === title)?.extract ?? '';
    },
  };
}
