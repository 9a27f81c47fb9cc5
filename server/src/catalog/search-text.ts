import { normalizeText } from '../text.ts';

interface SearchableAlbum {
  title: string;
  artist: string;
  catalogNo?: string | null;
  barcode?: string | null;
}

export function createSearchText({ title, artist, catalogNo, barcode }: SearchableAlbum): string {
  // Without spaces, "SHVL 804" is found by "shvl804" as well as by "shvl" and "804".
  const codes = [catalogNo, barcode].map((code) => normalizeText(code ?? '').replaceAll(' ', ''));
  return [normalizeText(artist), normalizeText(title), ...codes].join(' ').trim();
}

/** Returns a LIKE pattern for each word of `query`. */
export function createSearchPatterns(query: string): string[] {
  const words = normalizeText(query).split(' ').filter(Boolean);
  return words.map((word) => `%${word.replace(/[\\%_]/g, '\\$&')}%`);
}
