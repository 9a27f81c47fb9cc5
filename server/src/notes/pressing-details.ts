import { describeFormats, parseCatalogNo, parseYear } from '../albums/formats.ts';
import { cleanName } from '../albums/names.ts';
import type { DiscogsRelease } from '../upstream/discogs-schemas.ts';
import { stripDiscogsMarkup } from './discogs-markup.ts';
import type { PressingDetails } from './schemas.ts';

export function buildPressingDetails(release: DiscogsRelease): PressingDetails {
  const labelNames = new Map(
    [...release.labels, ...release.companies].flatMap(({ id, name }) =>
      id ? [[id, cleanName(name)] as const] : [],
    ),
  );
  const [label] = release.labels;
  return {
    label: cleanName(label?.name ?? '') || null,
    catalogNo: parseCatalogNo(label?.catno),
    country: release.country || null,
    year: release.year ?? parseYear(release.released),
    format: describeFormats(release.formats),
    barcode: release.identifiers.find(({ type }) => type === 'Barcode')?.value || null,
    // Values are transcribed etchings, in which brackets are literal.
    matrixRunouts: release.identifiers
      .filter(({ type, value }) => type === 'Matrix / Runout' && value !== '')
      .map(({ value, description }) => ({
        value,
        description: stripDiscogsMarkup(description, labelNames) || null,
      })),
    companies: release.companies.map((company) => ({
      role: company.entity_type_name,
      name: cleanName(company.name),
    })),
    notes: stripDiscogsMarkup(release.notes, labelNames) || null,
  };
}
