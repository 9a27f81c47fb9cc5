import { z } from 'zod';
import { removeUnstorableCharacters } from './http.ts';

// Discogs omits or nulls most fields somewhere.
const textSchema = z
  .string()
  .nullish()
  .transform((text) => removeUnstorableCharacters(text ?? '').trim());

const MAX_DISC_COUNT = 1000;

// Ids and years are stored in `integer` columns.
const idSchema = z.int32().positive();

// Discogs writes a missing master or an unknown year as 0.
const optionalIdSchema = idSchema.nullable().catch(null);
const yearSchema = z.int().min(1).max(9999).nullable().catch(null);

function createListSchema<Item extends z.ZodType>(itemSchema: Item): z.ZodType<z.output<Item>[]> {
  return z
    .array(itemSchema)
    .nullish()
    .transform((items) => items ?? []);
}

const artistSchema = z.object({
  name: textSchema,
  anv: textSchema,
  join: textSchema,
  role: textSchema,
  tracks: textSchema,
});

const subTrackSchema = z.object({
  type_: textSchema,
  position: textSchema,
  title: textSchema,
  duration: textSchema,
  artists: createListSchema(artistSchema),
  extraartists: createListSchema(artistSchema),
});

const trackSchema = subTrackSchema.extend({ sub_tracks: createListSchema(subTrackSchema) });

const formatSchema = z.object({
  name: textSchema,
  qty: z.coerce.number().int().min(1).max(MAX_DISC_COUNT).catch(1),
  descriptions: createListSchema(textSchema),
  text: textSchema,
});

const commonFields = {
  id: idSchema,
  title: textSchema.pipe(z.string().min(1)),
  year: yearSchema,
  artists: createListSchema(artistSchema),
  tracklist: createListSchema(trackSchema),
  images: createListSchema(z.object({ type: textSchema, uri: textSchema })),
};

export const releaseSchema = z.object({
  ...commonFields,
  uri: textSchema,
  master_id: optionalIdSchema,
  country: textSchema,
  released: textSchema,
  notes: textSchema,
  extraartists: createListSchema(artistSchema),
  formats: createListSchema(formatSchema),
  labels: createListSchema(
    z.object({ name: textSchema, catno: textSchema, id: z.int().nullish() }),
  ),
  companies: createListSchema(
    z.object({ name: textSchema, entity_type_name: textSchema, id: z.int().nullish() }),
  ),
  identifiers: createListSchema(
    z.object({ type: textSchema, value: textSchema, description: textSchema }),
  ),
});

export const masterSchema = z.object({ ...commonFields, main_release: optionalIdSchema });

const paginationSchema = z.object({ pages: z.int() }).catch({ pages: 1 });

const versionSchema = z.object({
  id: idSchema,
  title: textSchema,
  major_formats: createListSchema(textSchema),
  format: textSchema,
  label: textSchema,
  catno: textSchema,
  country: textSchema,
  released: textSchema,
  thumb: textSchema,
});

export const versionPageSchema = z.object({
  pagination: paginationSchema,
  versions: z.array(versionSchema),
});

const searchHitSchema = z.object({
  id: idSchema,
  type: textSchema,
  title: textSchema,
  master_id: optionalIdSchema,
  year: z.coerce.string().catch(''),
  format: createListSchema(textSchema),
  label: createListSchema(textSchema),
  catno: textSchema,
  country: textSchema,
  thumb: textSchema,
});

export const searchPageSchema = z.object({
  pagination: paginationSchema,
  results: z.array(searchHitSchema),
});

export type DiscogsArtist = z.output<typeof artistSchema>;
export type DiscogsSubTrack = z.output<typeof subTrackSchema>;
export type DiscogsTrack = z.output<typeof trackSchema>;
export type DiscogsFormat = z.output<typeof formatSchema>;
export type DiscogsRelease = z.output<typeof releaseSchema>;
export type DiscogsMaster = z.output<typeof masterSchema>;
export type DiscogsVersion = z.output<typeof versionSchema>;
export type DiscogsVersionPage = z.output<typeof versionPageSchema>;
export type DiscogsSearchHit = z.output<typeof searchHitSchema>;
export type DiscogsSearchPage = z.output<typeof searchPageSchema>;
