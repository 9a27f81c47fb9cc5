/** Lower case without Latin accents or punctuation, for comparing and searching names. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFKD')
    .replaceAll(/[\u0300-\u036f'’]/g, '')
    .toLowerCase()
    .replaceAll('&', ' and ')
    .replaceAll(/[^\p{L}\p{M}\p{N}]+/gu, ' ')
    .trim();
}

interface SearchableAlbum {
  title: string;
  artist: string;
  catalogNo?: string | null;
  barcode?: string | null;
}

export function createSearchText({ title, artist, catalogNo, barcode }: SearchableAlbum): string {
  // Without spaces, "SHVL 804" is found by "shvl804" as well as by "shvl" and "804".
  const codes = [catalogNo, barcode].map((code) => normalizeText(code ?? '').replaceAll(' ', ''));
  return [normalizeText(`${artist} ${title}`), ...codes].join(' ').trim();
}
