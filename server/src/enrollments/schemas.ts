import { z } from 'zod';
import { albumParamsSchema, artworkPathSchema } from '../albums/schemas.ts';

const MAX_SIDE_COUNT = 12;
const MAX_TRACKS_PER_SIDE = 60;
export const MAX_SIDE_DURATION_MS = 3_600_000;

const textSchema = z
  .string()
  .trim()
  .min(1)
  .max(200)
  .regex(/^\P{Cc}*$/u, 'must not contain control characters');

const typedTrackSchema = z.object({
  title: textSchema,
  durationMs: z.int().positive().max(MAX_SIDE_DURATION_MS).nullable(),
});

export const typedAlbumSchema = z
  .object({
    title: textSchema,
    artist: textSchema,
    year: z.int().min(1880).max(2100).nullable(),
    sides: z
      .array(z.object({ tracks: z.array(typedTrackSchema).min(1).max(MAX_TRACKS_PER_SIDE) }))
      .min(1)
      .max(MAX_SIDE_COUNT)
      .describe('They are labelled A, B, C and so on.'),
  })
  .meta({ id: 'TypedAlbum' });

export const sideUploadSchema = z
  .object({
    pressingId: albumParamsSchema.shape.id,
    tracks: z
      .array(
        z.object({
          position: z.int32().positive().describe('`Track.position` on that pressing.'),
          reference: z.string().describe('The base64 reference fingerprint, never audio.'),
        }),
      )
      .min(1)
      .max(MAX_TRACKS_PER_SIDE)
      .refine(
        (tracks) => new Set(tracks.map(({ position }) => position)).size === tracks.length,
        'must not repeat a position',
      ),
  })
  .meta({ id: 'SideUpload' });

export const enrollmentSchema = z
  .object({
    id: z.guid(),
    pressingId: z.string().describe('Selects this pressing in `GET /albums/{id}`.'),
    title: z.string(),
    artist: z.string(),
    year: z.int().nullable(),
    thumbnailUrl: artworkPathSchema,
    sides: z.array(
      z.object({ label: z.string(), trackCount: z.int(), learnedTrackCount: z.int() }),
    ),
    learnedDurationMs: z.int(),
    updatedAt: z.iso.datetime(),
  })
  .meta({ id: 'Enrollment' });

export const enrollmentListSchema = z
  .object({
    enrollments: z.array(enrollmentSchema).describe('The most recently changed first.'),
    usedMs: z.int().describe('The playing time of all learned tracks.'),
    limitMs: z.int(),
  })
  .meta({ id: 'EnrollmentList' });

export type TypedAlbum = z.infer<typeof typedAlbumSchema>;
export type SideUpload = z.infer<typeof sideUploadSchema>;
export type Enrollment = z.infer<typeof enrollmentSchema>;
export type EnrollmentList = z.infer<typeof enrollmentListSchema>;
