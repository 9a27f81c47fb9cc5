import { isVariousArtists, normalizeArtist } from '../albums/names.ts';
import { getTitleKey } from '../albums/title-matching.ts';
import { normalizeText } from '../text.ts';
import type { WikipediaPage } from '../upstream/wikipedia-client.ts';

export interface AlbumSubject {
  title: string;
  /** The credited artist, then each member of a joint credit. */
  artists: string[];
  /** Of the first release, when known. */
  year: number | null;
}

export interface SongSubject {
  position: number;
  title: string;
  artists: string[];
  writers: string[];
}

type SubjectKind = 'album' | 'song';

const KIND_PATTERNS: [SubjectKind | 'other', RegExp][] = [
  ['album', /\b(?:album|ep|extended play|soundtrack|mixtape|box set|compilation)\b/],
  ['song', /\b(?:song|single|instrumental|composition|ballad|standard|track|tune|hymn)\b/],
  ['other', /\b(?:films?|movie|novel|book|series|episode|game|tour|musical|discography|list)\b/],
];
const COPULA_PATTERN = /\b(?:is|was|are|were) (?:an?|the|\w+s) /;
/** The subject's own noun comes before these words; other works are named after them. */
const DEFINITION_END_PATTERN =
  /\b(?:by|from|of|for|in|to|on|with|about|who|whose|that|which|known|formed)\b/;
/** Clauses of a first sentence that name people other than the work's artist. */
const OTHER_CREDIT_PATTERN =
  /\b(?:(?<!and )(?:produced|engineered|mixed) by|tribute\b[^,;]*? to) [^,;]*/g;

export function mentionsName(text: string, names: string[]): boolean {
  const words = ` ${normalizeText(text)} `;
  return names.some((name) => {
    const key = normalizeArtist(name);
    if (key === '') return false;
    return /[\p{L}\p{N}]/u.test(key) ? words.includes(` ${key} `) : text.includes(key);
  });
}

/** Returns what the first sentence says of its subject: "third studio album by ...". */
function getPredicate(page: WikipediaPage): string {
  const opening = page.lead.split('\n')[0] ?? '';
  // The title can hold the verb too, as in "This Is the Sea".
  const title = page.title.replace(/ \([^()]*\)$/, '');
  const titleIndex = opening.indexOf(title);
  const text =
    titleIndex >= 0 && titleIndex < 3 ? opening.slice(titleIndex + title.length) : opening;
  const copula = COPULA_PATTERN.exec(text);
  if (!copula) return '';
  // A full stop after an initial or a title, as in "B. B. King" or "Dr. John", ends no sentence.
  const predicate = text.slice(copula.index + copula[0].length);
  return predicate.split(/(?<!\b(?:[A-Z]|Dr|Mr|Mrs|Ms|St|Jr|Sr|Bros|No))\.\s+(?=[A-Z"])/)[0] ?? '';
}

function getKind(page: WikipediaPage): SubjectKind | 'other' | null {
  for (const description of [page.shortDescription, getPredicate(page)]) {
    const definition = normalizeText(description).split(DEFINITION_END_PATTERN)[0] ?? '';
    const kind = KIND_PATTERNS.find(([, pattern]) => pattern.test(definition))?.[0];
    if (kind) return kind;
  }
  return null;
}

/** True when the description or first sentence names one of `artists` as the work's own. */
export function isByArtist(page: WikipediaPage, artists: string[]): boolean {
  // A tribute album's first sentence names the honoured artist too; its description does not.
  const describedArtist = / by (.+)$/.exec(page.shortDescription)?.[1];
  if (describedArtist && mentionsName(describedArtist, artists)) return true;
  if (describedArtist && getKind(page) === 'album') return false;
  return mentionsName(getPredicate(page).replace(OTHER_CREDIT_PATTERN, ''), artists);
}

export function hasTitle(page: WikipediaPage, title: string): boolean {
  const pageTitles = [page.title, page.title.replace(/ \([^()]*\)$/, '')];
  return pageTitles.some((pageTitle) => getTitleKey(pageTitle) === getTitleKey(title));
}

/** A redirect can lead to another name of the work, or to a related work such as its A-side. */
function isKnownAs(page: WikipediaPage, title: string): boolean {
  const isRomanized = /(?!\p{Script=Latin})\p{L}/u.test(title);
  const namesInLead = page.lead.split(COPULA_PATTERN)[0] ?? '';
  return hasTitle(page, title) || isRomanized || mentionsName(namesInLead, [title]);
}

function getQualifiedTitles(title: string, artists: string[], kind: string): string[] {
  const names = artists.slice(0, 2).flatMap((artist) => [artist, artist.replace(/^The /, '')]);
  return [...new Set(names)].map((name) => `${title} (${name} ${kind})`);
}

/** Discogs capitalises every word; Wikipedia leaves short words in lower case. */
function toWikipediaCase(title: string): string {
  return title.replace(
    /(?<=[^:(] )(?:A|An|And|As|At|But|By|For|From|In|Into|Nor|Of|On|Or|The|To|With)(?= [^(])/g,
    (word) => word.toLowerCase(),
  );
}

/** Most specific first. */
export function listAlbumTitles({ title, artists, year }: AlbumSubject): string[] {
  const name = toWikipediaCase(title);
  return [
    ...(year ? [`${name} (${year} album)`] : []),
    ...getQualifiedTitles(name, artists, 'album'),
    ...['album', 'EP', 'soundtrack'].map((kind) => `${name} (${kind})`),
    name,
    title,
  ];
}

export function listSongTitles({ title, artists }: SongSubject): string[] {
  const name = toWikipediaCase(title);
  return [...getQualifiedTitles(name, artists, 'song'), `${name} (song)`, name, title];
}

function getYear(page: WikipediaPage): number | null {
  const year =
    /^\d{4}/.exec(page.shortDescription) ?? /(?<=released\b[^.]*)\b\d{4}\b/.exec(page.lead);
  return year && Number(year[0]);
}

function hasAlbumArtist(page: WikipediaPage, album: AlbumSubject): boolean {
  if (!album.artists.some(isVariousArtists)) return isByArtist(page, album.artists);
  // "Various" identifies little, so the year must be known on both sides.
  const description = `${page.shortDescription} ${getPredicate(page)}`;
  return (
    Boolean(album.year && getYear(page)) && /\b(?:various artists|soundtrack)\b/i.test(description)
  );
}

/** Returns the one page about this album, or null when there is none or several could be. */
export function chooseAlbumPage(pages: WikipediaPage[], album: AlbumSubject): WikipediaPage | null {
  const candidates = pages.filter((page) => {
    const year = getYear(page);
    // A release in another country can fall into the next year.
    const hasYear = !year || !album.year || Math.abs(year - album.year) <= 1;
    return (
      !page.fragment &&
      getKind(page) === 'album' &&
      isKnownAs(page, album.title) &&
      hasAlbumArtist(page, album) &&
      hasYear
    );
  });
  const distinct = [...new Map(candidates.map((page) => [page.title, page])).values()];
  const sameYear = distinct.filter((page) => album.year && getYear(page) === album.year);
  const best = sameYear.length > 0 ? sameYear : distinct;
  return best.length === 1 ? (best[0] ?? null) : null;
}

/** Returns the pages that describe a song, this artist's first. The others may be its original. */
export function listSongPages(pages: WikipediaPage[], song: SongSubject): WikipediaPage[] {
  const songPages = pages.filter(
    (page) => getKind(page) === 'song' && (page.fragment !== null || isKnownAs(page, song.title)),
  );
  return [...new Map(songPages.map((page) => [page.title, page])).values()].sort(
    (a, b) => Number(isByArtist(b, song.artists)) - Number(isByArtist(a, song.artists)),
  );
}
