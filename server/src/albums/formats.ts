import type { DiscogsFormat } from '../upstream/discogs-schemas.ts';

const RECORD_FORMAT_NAMES = new Set(['Vinyl', 'Shellac', 'Acetate', 'Flexi-disc', 'Lathe Cut']);
const PACKAGING_FORMAT_NAMES = new Set(['Box Set', 'All Media']);
const ALBUM_DESCRIPTIONS = ['LP', 'Album', 'Mini-Album', 'EP', 'Compilation'];
const SINGLE_DESCRIPTIONS = ['Single', 'Maxi-Single', '7"'];
const MAX_SINGLE_TRACK_COUNT = 4;

export function isRecordFormat(formatName: string): boolean {
  return RECORD_FORMAT_NAMES.has(formatName);
}

/** Returns the format name of each disc, in order. A set of files counts as one disc. */
export function listDiscFormats(formats: DiscogsFormat[]): string[] {
  return formats
    .filter(({ name }) => !PACKAGING_FORMAT_NAMES.has(name))
    .flatMap(({ name, qty }) => Array<string>(name === 'File' ? 1 : qty).fill(name));
}

/** Counts the discs that play on a turntable. */
export function countRecords(formats: DiscogsFormat[]): number {
  return listDiscFormats(formats).filter(isRecordFormat).length;
}

/** Many 12" singles carry no description but their size, so their few tracks tell. */
export function isSingle(formats: DiscogsFormat[], trackCount: number): boolean {
  const descriptions = formats.flatMap((format) => format.descriptions);
  const hasAny = (names: string[]): boolean => names.some((name) => descriptions.includes(name));
  if (hasAny(ALBUM_DESCRIPTIONS)) return false;
  return hasAny(SINGLE_DESCRIPTIONS) || (hasAny(['12"']) && trackCount <= MAX_SINGLE_TRACK_COUNT);
}

/** Returns text such as "2×Vinyl, LP, Album + CD". */
export function describeFormats(formats: DiscogsFormat[]): string | null {
  const descriptions = formats.map(({ name, qty, descriptions, text }) =>
    [name === 'All Media' ? '' : qty > 1 ? `${qty}×${name}` : name, ...descriptions, text]
      .filter(Boolean)
      .join(', '),
  );
  return [...new Set(descriptions)].filter(Boolean).join(' + ') || null;
}

/** Returns the first record's stated speed, or the usual one for its kind. */
export function getRpm(formats: DiscogsFormat[]): number | null {
  const record = formats.find((format) => isRecordFormat(format.name));
  if (!record) return null;
  const statedRpm = /^(\d+).* RPM$/m.exec(record.descriptions.join('\n'))?.[1];
  if (statedRpm) return statedRpm === '33' ? 33.33 : Number(statedRpm);
  if (record.name === 'Shellac') return 78;
  if (record.descriptions.includes('LP')) return 33.33;
  return record.descriptions.includes('7"') ? 45 : null;
}

/** Reads the year from "1982" or "1993-00-00". Returns null for "0" and "". */
export function parseYear(date: string): number | null {
  return Number(/^\d{4}/.exec(date)?.[0]) || null;
}

export function parseCatalogNo(catno: string | undefined): string | null {
  return !catno || catno.toLowerCase() === 'none' ? null : catno;
}
