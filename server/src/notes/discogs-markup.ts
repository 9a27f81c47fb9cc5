import { cleanName } from '../albums/names.ts';

const ENTITY_DESCRIPTIONS: Record<string, string> = {
  a: 'an artist listed on Discogs',
  l: 'a company listed on Discogs',
  r: 'another release',
  m: 'another album',
};

/**
 * Converts Discogs markup to plain text. Other brackets, such as "[66:10]", stay.
 * A reference by id gets its name from `labelNames`, or else a description.
 */
export function stripDiscogsMarkup(text: string, labelNames: Map<number, string>): string {
  return text
    .replace(
      /\[(?:\/?(?:b|i|u|s|q|quote|code|url|img)|(?:url|img|quote)=[^\]]*|[gt]=?[\d.]+)\]/gi,
      '',
    )
    .replace(/\[([al])=((?:[^[\]]|\[[^[\]]*\])+)\]/gi, (_, _kind, name: string) => cleanName(name))
    .replace(
      /\[([alrm])=?(\d+)\]|\[([rm])=[^\]]*\]/gi,
      (_, idKind?: string, id?: string, kind?: string) => {
        const entity = (idKind ?? kind ?? '').toLowerCase();
        const name = entity === 'l' ? labelNames.get(Number(id)) : undefined;
        return name ?? ENTITY_DESCRIPTIONS[entity] ?? '';
      },
    )
    .replace(/\r\n?/g, '\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}
