/** Reduces `text` to lower-case words, without Latin diacritics or punctuation, for comparison. */
export function normalizeText(text: string): string {
  const words = text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .toLowerCase()
    .replace(/['’‘`]/g, '')
    .replace(/[&+]/g, ' and ')
    .replace(/[^\p{L}\p{N}\p{M}]+/gu, ' ')
    .trim();
  // Names such as "!!!" have no letters and must not all compare equal.
  return words || text.trim();
}
