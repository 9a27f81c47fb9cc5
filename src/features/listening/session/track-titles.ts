import type { Track } from '@/lib/api/api-types';

const BRACKETED_QUALIFIER = /[([]([^)\]]*)[)\]]/g;
const SUFFIX_SEPARATOR = /\s[-–—]\s/;
/** Qualifiers that describe an edition or a credit, and so do not tell two recordings apart. */
const EDITION_QUALIFIER =
  /remaster|^(feat|ft|featuring) |^(album|lp|original|studio)( version| mix| take)?$|^(bonus track|explicit|\d{4})$/;
const MIN_SIMILARITY = 0.8;

interface ParsedTitle {
  whole: string;
  base: string;
  qualifierWords: string[];
}

export function normalizeName(name: string): string {
  return name
    .normalize('NFKD')
    .replace(/[\u0300-\u036f'’`.]/g, '')
    .toLowerCase()
    .replace(/[&+]/g, ' and ')
    .replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ')
    .trim();
}

function parseTitle(title: string): ParsedTitle {
  const bracketed = [...title.matchAll(BRACKETED_QUALIFIER)].map((match) => match[1]);
  const [base, ...suffixes] = title.replace(BRACKETED_QUALIFIER, ' ').split(SUFFIX_SEPARATOR);
  const qualifierWords = [...bracketed, ...suffixes]
    .map(normalizeName)
    .filter((qualifier) => !EDITION_QUALIFIER.test(qualifier))
    .flatMap((qualifier) => qualifier.split(' '));
  // A title such as "?" or "(Untitled)" would otherwise have an empty base.
  const whole = normalizeName(title) || title.trim();
  return { whole, base: normalizeName(base) || whole, qualifierWords };
}

/** The Dice coefficient of two lists: 1 for the same items, 0 for none in common. */
function computeOverlap(first: string[], second: string[]): number {
  const firstSet = new Set(first);
  const secondSet = new Set(second);
  if (firstSet.size + secondSet.size === 0) return 1;
  const sharedCount = [...firstSet].filter((item) => secondSet.has(item)).length;
  return (2 * sharedCount) / (firstSet.size + secondSet.size);
}

function listBigrams(text: string): string[] {
  return Array.from(text, (_, index) => text.slice(index, index + 2));
}

/** "Part 1" and "Part 2" are spelled almost alike, but are different tracks. */
function extractNumbers(text: string): string {
  return (text.match(/\d+|\b[ivx]+$/g) ?? []).join();
}

/** 3 for equal titles, 1 to 2 for equal bases by their qualifiers, below 1 for a near spelling. */
function scoreTitles(first: ParsedTitle, second: ParsedTitle): number {
  if (first.whole === second.whole) return 3;
  if (first.base === second.base) {
    return 1 + computeOverlap(first.qualifierWords, second.qualifierWords);
  }
  if (extractNumbers(first.base) !== extractNumbers(second.base)) return 0;
  const similarity = computeOverlap(listBigrams(first.base), listBigrams(second.base));
  return similarity >= MIN_SIMILARITY ? similarity : 0;
}

export function isSameSongTitle(first: string, second: string): boolean {
  return scoreTitles(parseTitle(first), parseTitle(second)) > 0;
}

/** Returns the track that best fits `title`; among equals, the one nearest to `nearPosition`. */
export function findTrackByTitle(
  tracks: Track[],
  title: string,
  nearPosition: number | null,
): Track | null {
  const parsedTitle = parseTitle(title);
  const ranked = tracks
    .map((track) => ({
      track,
      score: scoreTitles(parsedTitle, parseTitle(track.title)),
      distance: Math.abs(track.position - (nearPosition ?? 0)),
    }))
    .filter(({ score }) => score > 0)
    .sort((first, second) => second.score - first.score || first.distance - second.distance);
  return ranked[0]?.track ?? null;
}
