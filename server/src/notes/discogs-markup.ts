import { cleanName } from '../albums/names.ts';

const ENTITY_NAMES: Record<string, string> = { a: 'artist', l: 'label', r: 'release', m: 'master' };

const FORMATTING_TAG_PATTERN =
  /\[(?:\/?(?:b|i|u|s|q|quote|code|url|img)|(?:url|img|quote)=[^\]]*|[gt]=?[\d.]+)\]/gi;
/** "[a=Name]" or "[l=Name]". A name can hold one pair of brackets. */
const NAME_REFERENCE_PATTERN = /\[[al]=((?:[^[\]]|\[[^[\]]*\])+)\]/gi;
/** "[l270508]", "[r=4878030]" or "[m=https://www.discogs.com/master/50683-Title]". */
const ID_REFERENCE_PATTERN = /\[([alrm])(?:=?|=[^\]]*\/(?:release|master)\/)(\d+)(?:-[^\]]*)?\]/gi;
/** Lower case only: "[A1]" is a track position. */
const ID_PREFIX_PATTERN = /^\[(?:[alrm]|[RM]=)/;

/**
 * Converts Discogs markup to plain text. Other brackets, such as "[66:10]", stay.
 * A reference by id becomes its name in `labelNames`, or else "Discogs release 4878030".
 */
export function stripDiscogsMarkup(text: string, labelNames: Map<number, string>): string {
  function describeReference(reference: string, kind: string, id: string): string {
    if (!ID_PREFIX_PATTERN.test(reference)) return reference;
    const name = kind === 'l' ? labelNames.get(Number(id)) : undefined;
    return name ?? `Discogs ${ENTITY_NAMES[kind.toLowerCase()]} ${id}`;
  }

  return text
    .replace(FORMATTING_TAG_PATTERN, '')
    .replace(NAME_REFERENCE_PATTERN, (_reference, name: string) => cleanName(name))
    .replace(ID_REFERENCE_PATTERN, describeReference)
    .replace(/\r\n?/g, '\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}
