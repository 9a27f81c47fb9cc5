import { groupBy } from '../group-by.ts';
import { normalizeText } from '../text.ts';

const QUALIFIER_PATTERN = /\s*[([][^()[\]]*[)\]]|\s[-–—]\s.*$/g;
/** Qualifiers that describe the same performance. */
const EDITION_PATTERN =
  /\b(?:re-?master\w*|mono|stereo|(?:album|lp|studio) (?:version|take)|studio|bonus|explicit|deluxe|expanded|edition|anniversary|feat|featuring|ft)\b/i;
/** Qualifiers that name another performance or a part, which has another duration. */
const VERSION_PATTERN =
  /\b(?:live|demo|remix|mix|edit|take|version|instrumental|acoustic|reprise|part|pt|dub|session|rehearsal|alternate|outtake)\b/i;

/** Removes qualifiers such as " - 2015 Remaster" and keeps those such as "(Demo)". */
export function stripEditionQualifiers(title: string): string {
  const stripped = title.replace(QUALIFIER_PATTERN, (qualifier) => {
    const remainder = qualifier.replace(EDITION_PATTERN, '').replace(/\bversion\b/i, '');
    return EDITION_PATTERN.test(qualifier) && !VERSION_PATTERN.test(remainder) ? '' : qualifier;
  });
  return stripped.trim() || title;
}

function stripSubtitles(title: string): string {
  const stripped = stripEditionQualifiers(title).replace(QUALIFIER_PATTERN, (qualifier) =>
    VERSION_PATTERN.test(qualifier) ? qualifier : '',
  );
  return stripped.trim() || title;
}

export function getTitleKey(title: string): string {
  return normalizeText(stripEditionQualifiers(title));
}

const KEY_FUNCTIONS_STRICTEST_FIRST = [
  normalizeText,
  getTitleKey,
  (title: string): string => normalizeText(stripSubtitles(title)),
];

/**
 * Returns, for each of `targets`, the item of `sources` with the same title, or undefined.
 * Each source is used once, and repeated titles pair up in order.
 */
export function matchByTitle<Source extends { title: string }>(
  targets: { title: string }[],
  sources: Source[],
): (Source | undefined)[] {
  const matches: (Source | undefined)[] = targets.map(() => undefined);
  let unmatchedSources = sources;
  for (const getKey of KEY_FUNCTIONS_STRICTEST_FIRST) {
    if (unmatchedSources.length === 0 || !matches.includes(undefined)) break;
    const sourcesByKey = groupBy(unmatchedSources, (source) => getKey(source.title));
    targets.forEach((target, index) => {
      matches[index] ??= sourcesByKey.get(getKey(target.title))?.shift();
    });
    const matchedSources = new Set(matches);
    unmatchedSources = unmatchedSources.filter((source) => !matchedSources.has(source));
  }
  return matches;
}
