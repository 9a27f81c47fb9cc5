import { Router } from 'express';
import { normalizeText } from '../../src/text.ts';
import { forwardRequest, getQueryParameters, relayResponse } from './forward.ts';

export interface StandInArticle {
  title: string;
  shortDescription?: string;
  /** Plain text with `== Heading ==` lines. */
  text: string;
  isDisambiguation?: boolean;
  /** Titles that redirect here. "Title#Heading" redirects to a section. */
  redirects?: string[];
}

interface QueryResult {
  pages: { title: string; missing?: boolean }[];
  redirects?: { from: string; to: string; tofragment?: string }[];
}

function toPage(
  article: StandInArticle,
  parameters: URLSearchParams,
): QueryResult['pages'][number] {
  const page = {
    ns: 0,
    title: article.title,
    extract: parameters.has('exintro') ? article.text.split(/\n+==/)[0] : article.text,
    pageprops: {
      'wikibase-shortdesc': article.shortDescription,
      ...(article.isDisambiguation && { disambiguation: '' }),
    },
  };
  return page;
}

function searchArticles(articles: StandInArticle[], parameters: URLSearchParams): QueryResult {
  const search = (parameters.get('gsrsearch') ?? '').replace(/hastemplate:"[^"]*"/, '');
  const words = normalizeText(search).split(' ');
  const hits = articles.filter(({ title, text }) =>
    words.every((word) => normalizeText(`${title} ${text}`).includes(word)),
  );
  return { pages: hits.map((article, index) => ({ ...toPage(article, parameters), index })) };
}

function lookUpTitles(articles: StandInArticle[], parameters: URLSearchParams): QueryResult {
  const titles = parameters.get('titles')?.split('|') ?? [];
  const redirects = articles
    .flatMap(({ title, redirects = [] }) =>
      redirects.map((redirect) => {
        const [from = '', tofragment] = redirect.split('#');
        return { from, to: title, tofragment };
      }),
    )
    .filter(({ from }) => titles.includes(from));
  const targets = titles.map((title) => redirects.find(({ from }) => from === title)?.to ?? title);
  const pages = [...new Set(targets)].map((title) => {
    const article = articles.find((candidate) => candidate.title === title);
    return article ? toPage(article, parameters) : { ns: 0, title, missing: true };
  });
  return { pages, redirects };
}

/** Serves `articles` through the MediaWiki API. With `realUrl`, other titles are forwarded. */
export function createWikipediaStandIn(articles: StandInArticle[], realUrl: string | null): Router {
  return Router().get('/w/api.php', async (request, response) => {
    const parameters = getQueryParameters(request);
    const query = parameters.has('gsrsearch')
      ? searchArticles(articles, parameters)
      : lookUpTitles(articles, parameters);
    // One request concerns one album, so it is either an invented one's or a real one's.
    if (realUrl && query.pages.every((page) => page.missing)) {
      return relayResponse(await forwardRequest(realUrl, request), response);
    }
    response.json({ batchcomplete: true, ...(query.pages.length > 0 && { query }) });
  });
}
