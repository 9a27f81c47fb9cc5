import { z } from 'zod';
import {
  artworkPathSchema,
  attributionSchema,
  paletteSchema,
  trackSchema,
} from '../albums/schemas.ts';

export const CREDIT_GROUPS = ['performer', 'writer', 'engineer', 'producer', 'other'] as const;

export const creditSchema = z
  .object({
    name: z.string(),
    creditedAs: z.string().nullable().describe('The name on the sleeve, when it differs.'),
    group: z.enum(CREDIT_GROUPS),
    role: z.string().describe('One role with its detail, such as "Guitar (Slide)".'),
    instrument: z.string().nullable().describe('Instrument or voice, such as "Guitar".'),
    trackPositions: z
      .array(z.int())
      .describe('Every track the credit covers. Empty when it covers none of `tracks`.'),
    isAlbumWide: z.boolean(),
    tracksLabel: z
      .string()
      .nullable()
      .describe('Printed positions, such as "A1, A3 to B5". Null when `isAlbumWide`.'),
  })
  .meta({ id: 'Credit' });

export const storySourceSchema = z
  .object({
    articleTitle: z.string(),
    url: z.string(),
    license: z.string(),
    licenseUrl: z.string(),
  })
  .meta({ id: 'StorySource' });

const storyTextSchema = z
  .string()
  .describe('Markdown with only paragraphs and headings. Upstream text is escaped.');

export const songStorySchema = z
  .object({ position: z.int(), text: storyTextSchema, source: storySourceSchema })
  .meta({ id: 'SongStory' });

const identifierSchema = z
  .object({ value: z.string(), description: z.string().nullable() })
  .meta({ id: 'PressingIdentifier' });

export const pressingDetailsSchema = z
  .object({
    label: z.string().nullable(),
    catalogNo: z.string().nullable(),
    country: z.string().nullable(),
    year: z.int().nullable(),
    format: z.string().nullable(),
    barcode: z.string().nullable(),
    matrixRunouts: z.array(identifierSchema),
    companies: z.array(z.object({ role: z.string(), name: z.string() })),
    notes: z.string().nullable().describe('Release notes as plain text.'),
  })
  .meta({ id: 'PressingDetails' });

export const linerNotesSchema = z
  .object({
    albumId: z.string(),
    sourceId: z.int().nullable(),
    title: z.string(),
    artist: z.string(),
    year: z.int().nullable(),
    artUrl: artworkPathSchema,
    palette: paletteSchema,
    tracks: z.array(
      z
        .object(
          trackSchema.pick({ position: true, positionLabel: true, title: true, artist: true })
            .shape,
        )
        .meta({ id: 'LinerNotesTrack' }),
    ),
    credits: z.array(creditSchema).describe('Ordered by group.'),
    albumStory: storyTextSchema.nullable(),
    albumStorySource: z.union([storySourceSchema, z.null()]),
    songStories: z.array(songStorySchema),
    pressing: z.union([pressingDetailsSchema, z.null()]),
    attributions: z.array(attributionSchema),
    unavailableSources: z
      .array(attributionSchema.shape.source)
      .describe('Sources that failed. A later request can return more.'),
    fetchedAt: z.iso.datetime(),
  })
  .meta({ id: 'LinerNotes' });

export type CreditGroup = (typeof CREDIT_GROUPS)[number];
export type Credit = z.infer<typeof creditSchema>;
export type StorySource = z.infer<typeof storySourceSchema>;
export type SongStory = z.infer<typeof songStorySchema>;
export type PressingDetails = z.infer<typeof pressingDetailsSchema>;
export type LinerNotes = z.infer<typeof linerNotesSchema>;
