export type Medium = 'record' | 'audio' | 'video' | 'unknown';

/** A printed position, such as "B4.a" (side B, number 4, part "a") or "CD2-7". */
export interface Position {
  medium: Medium;
  /** "CD2" or "2"; empty when the position names no disc. */
  disc: string;
  side: string | null;
  number: number | null;
  /** The subdivision of one track; empty for a whole track. */
  part: string;
}

const MEDIUM_PREFIXES: [Medium, RegExp][] = [
  [
    'video',
    /^(?:DVD[AV]?|BRD?|BD|Blu-?ray|VHS|VCD|Video|Data|Enhanced|CD[ -]?(?:ROM|Extra))(?![a-z])/i,
  ],
  ['audio', /^(?:CDR?|SACD|HDCD|MC|Cass(?:ette)?|Tape|Bonus)(?![a-z])/i],
  ['audio', /^(?:File|MP3|FLAC|WAV|USB|DL|Download|Digital)(?![a-z])/i],
  ['record', /^(?:LP|EP|Vinyl|(?:7|10|12)["”])(?![a-z])/i],
  ['unknown', /^Dis[ck](?![a-z])/i],
];
const SIDE_WORD_PATTERN = /\b(?:side|face|seite|lado|cara|lato)\b/i;
const SIDE_NAME_PATTERN = /^(?:[a-z]|\d{1,2}|[ivx]+|one|two|three|four|five|six|seven|eight)$/i;
const NUMBER_FIRST_PATTERN = /^(\d+)-?([A-Z])$/;
const ROMAN_NUMERAL_PATTERN = /^X{0,2}(?:IX|IV|V?I{0,3})$/;
const ROMAN_DIGIT_VALUES: Record<string, number> = { I: 1, V: 5, X: 10 };
/** Cyrillic and Greek sleeves mix their own capitals with the Latin ones that look the same. */
const LATIN_LOOKALIKES: Record<string, string> = { А: 'A', В: 'B', С: 'C', Α: 'A', Β: 'B' };

export function parseRomanNumeral(text: string): number | null {
  if (text === '' || !ROMAN_NUMERAL_PATTERN.test(text)) return null;
  const values = Array.from(text, (digit) => ROMAN_DIGIT_VALUES[digit] ?? 0);
  return values.reduce(
    (sum, value, index) => sum + (value < (values[index + 1] ?? 0) ? -value : value),
    0,
  );
}

function cleanPart(text: string): string {
  return text.replace(/^[\s.\-(]+|[\s.)*]+$/g, '').toLowerCase();
}

function parseSided(text: string): Pick<Position, 'side' | 'number' | 'part'> | null {
  const [, romanSide, numeral = ''] = /^([A-H])[ .-]?([IVX]{1,4})$/.exec(text) ?? [];
  const romanNumber = parseRomanNumeral(numeral);
  if (romanSide && romanNumber) return { side: romanSide, number: romanNumber, part: '' };

  // A side is a word ("This"), capitals ("A", "AA") or one lower-case letter before a number.
  const match = /^(\p{Lu}\p{Ll}{2,}|\p{Lu}+|\p{Ll}(?=\d))[ .-]*(\d*)(.*)$/su.exec(text);
  if (!match) return null;
  const [, side = '', number, rest = ''] = match;
  return {
    side: side.length === 1 ? side.toUpperCase() : side,
    number: number ? Number(number) : null,
    part: cleanPart(rest),
  };
}

export function parsePosition(printedPosition: string): Position | null {
  let text = printedPosition
    .normalize('NFKC')
    .replace(/[АВСΑΒ]/g, (letter) => LATIN_LOOKALIKES[letter] ?? letter)
    .replace(SIDE_WORD_PATTERN, '')
    .replace(/\b(?:hidden|track)\b/gi, '')
    .replace(/^[\s(]+|[\s.]+$/g, '');

  // "Bd" and "Cd" are part d of a side, not a Blu-ray disc or a CD.
  const isSidePart = /^(?:[A-H][a-z]|B[a-z]\d)$/.test(text);
  const [medium, prefixPattern] =
    MEDIUM_PREFIXES.find(([, pattern]) => !isSidePart && pattern.test(text)) ?? [];
  const prefix = prefixPattern?.exec(text)?.[0] ?? '';
  text = text.slice(prefix.length).replace(/^[\s.-]+/, '');

  // "1.1" is a part of track 1, but "CD1.1" and "1.A1" name a disc.
  const discPattern = prefix
    ? /^(\d+)[ ./-]+(?=[\d\p{Lu}])/u
    : /^(\d+)(?:[/-](?=\d)|[.-]?(?=[A-Z]\d))/;
  const [discText = '', discNumber = ''] = discPattern.exec(text) ?? [];
  const disc = prefix.toUpperCase() + discNumber;
  text = text.slice(discText.length);

  const [, number, rest = ''] = /^(\d+)(.*)$/s.exec(text) ?? [];
  if (number) {
    const part = cleanPart(rest);
    return { medium: medium ?? 'unknown', disc, side: null, number: Number(number), part };
  }
  const sided = parseSided(text);
  if (sided) return { medium: medium ?? 'record', disc, ...sided };
  return medium ? { medium, disc, side: null, number: null, part: '' } : null;
}

/** Returns the printed form of the whole track that `position` belongs to: "B4" for "B4.a". */
export function formatTrackPosition({ disc, side, number }: Position): string {
  return [disc, `${side ?? ''}${number ?? ''}`].filter(Boolean).join('-');
}

/** True for a title such as "Side One", "B-Side" or "Side 2: The Night". */
export function isSideTitle(title: string): boolean {
  const [name = ''] = title.split(/[:(]| [-–] /);
  const sideName = name.replace(SIDE_WORD_PATTERN, '').replace(/^[\s-]+|[\s.-]+$/g, '');
  return SIDE_WORD_PATTERN.test(name) && SIDE_NAME_PATTERN.test(sideName);
}

/** Returns "A" to "Z", then "AA", "AB" and so on. */
export function getSideLabel(sideIndex: number): string {
  const letter = String.fromCharCode(65 + (sideIndex % 26));
  return sideIndex < 26 ? letter : getSideLabel(Math.floor(sideIndex / 26) - 1) + letter;
}

/**
 * Rewrites numbering schemes that one position alone does not reveal: "I, II, III",
 * "1A, 2A, 1B", and "1.1, 1.2, 2.1" as disc and track. `positions` are a whole tracklist's.
 */
export function createPositionNormalizer(positions: string[]): (position: string) => string {
  const printed = positions.filter(Boolean);
  const isScheme = (pattern: RegExp): boolean =>
    printed.length > 1 && printed.every((position) => pattern.test(position));

  if (isScheme(ROMAN_NUMERAL_PATTERN) && printed.includes('II')) {
    return (position) => String(parseRomanNumeral(position) ?? position);
  }
  if (isScheme(NUMBER_FIRST_PATTERN)) {
    // "1A, 1B, 2A, 2B" is a box of singles, whose numbers count discs.
    const letters = printed.map((position) => position.at(-1)).join('');
    const template = letters.startsWith('ABA') ? '$2' : '$2$1';
    return (position) => position.replace(NUMBER_FIRST_PATTERN, template);
  }
  if (isScheme(/^\d+\.\d+$/)) return (position) => position.replace('.', '-');
  if (isScheme(/^[a-z]$/)) return (position) => position.toUpperCase();
  return (position) => position;
}
