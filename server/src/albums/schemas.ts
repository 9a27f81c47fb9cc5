import { z } from 'zod';

const ALBUM_ID_PATTERN =
  /^(?:(?:master|release)-[1-9]\d{0,9}|local-[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})$/;

export const albumParamsSchema = z.object({
  id: z.string().regex(ALBUM_ID_PATTERN, 'must be master-<n>, release-<n> or local-<uuid>'),
});

export const MAX_PAGE = 100;

const pageSchema = z.coerce.number().int().min(1).max(MAX_PAGE).default(1);

export const searchQuerySchema = z.object({
  q: z
    .string()
    .trim()
    .min(1)
    .max(200)
    .regex(/^\P{Cc}*$/u, 'must not contain control characters')
    .describe('Artist, title, catalogue number or barcode.'),
  page: pageSchema,
});

export const pressingsQuerySchema = z.object({
  medium: z
    .enum(['vinyl', 'any'])
    .default('vinyl')
    .describe('`vinyl` lists every medium when the album has no vinyl pressing.'),
  page: pageSchema,
});

export const paletteSchema = z
  .array(z.string().regex(/^#[0-9a-f]{6}$/))
  .length(5)
  .describe('Most dominant colour first. Neutral greys when the album has no artwork.');

export const artworkPathSchema = z.string().nullable().describe('Relative to the server address.');

export const attributionSchema = z
  .object({ source: z.enum(['discogs', 'wikipedia']), text: z.string(), url: z.string() })
  .meta({ id: 'Attribution', description: 'Show `text` beside the data, linked to `url`.' });

export const trackSchema = z
  .object({
    position: z.int().describe('Running number in the album, from 1.'),
    positionLabel: z.string().describe('Printed position, such as "B2".'),
    title: z.string(),
    artist: z.string(),
    durationMs: z.int(),
    isDurationEstimated: z.boolean(),
    isrc: z.string().nullable(),
    offsetInSideMs: z.int(),
  })
  .meta({ id: 'Track' });

export const sideSchema = z
  .object({
    label: z.string().describe('Unique within the album.'),
    durationMs: z.int(),
    tracks: z.array(trackSchema),
  })
  .meta({ id: 'Side' });

export const albumSchema = z
  .object({
    id: z.string().describe('The same for every pressing of one master.'),
    sourceId: z.int().nullable().describe('Discogs release id of the pressing.'),
    title: z.string(),
    artist: z.string(),
    year: z.int().nullable(),
    artUrl: artworkPathSchema,
    thumbnailUrl: artworkPathSchema,
    palette: paletteSchema,
    format: z.string().nullable(),
    label: z.string().nullable(),
    catalogNo: z.string().nullable(),
    rpm: z.number().nullable(),
    attribution: z.union([attributionSchema, z.null()]),
    sides: z.array(sideSchema),
    cachedAt: z.iso.datetime(),
  })
  .meta({ id: 'Album' });

export const albumSummarySchema = z
  .object({
    id: z.string().describe('Selects this pressing in `GET /albums/{id}`.'),
    albumId: z.string().describe('The `id` that the album response will carry.'),
    sourceId: z.int().nullable(),
    title: z.string(),
    artist: z.string(),
    year: z.int().nullable(),
    thumbnailUrl: artworkPathSchema,
    format: z.string().nullable(),
    label: z.string().nullable(),
    catalogNo: z.string().nullable(),
    country: z.string().nullable(),
    trackCount: z.int().nullable().describe('When null, load `GET /albums/{id}/track-count`.'),
  })
  .meta({ id: 'AlbumSummary' });

export const albumListSchema = z
  .object({
    results: z.array(albumSummarySchema),
    nextPage: z.int().nullable(),
    isPartial: z.boolean().describe('Discogs failed, so only catalog albums are listed.'),
    attribution: z.union([attributionSchema, z.null()]),
  })
  .meta({ id: 'AlbumList' });

export const trackCountSchema = z.object({ trackCount: z.int() }).meta({ id: 'TrackCount' });

export type Attribution = z.infer<typeof attributionSchema>;
export type Side = z.infer<typeof sideSchema>;
export type Album = z.infer<typeof albumSchema>;
export type AlbumSummary = z.infer<typeof albumSummarySchema>;
export type AlbumList = z.infer<typeof albumListSchema>;
export type SearchQuery = z.infer<typeof searchQuerySchema>;
export type PressingsQuery = z.infer<typeof pressingsQuerySchema>;
