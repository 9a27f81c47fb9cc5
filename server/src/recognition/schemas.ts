import { z } from 'zod';
import { MAX_QUERY_LENGTH } from '../fingerprint.ts';

export const recognitionRequestSchema = z
  .object({
    fingerprint: z
      .string()
      .min(1)
      .max(MAX_QUERY_LENGTH)
      .describe('Base64 spectral peaks of about 10 s of sound.'),
    mode: z.enum(['vinyl', 'cd', 'radio', 'playlist']),
    currentAlbumId: z
      .string()
      .max(100)
      .optional()
      .describe(
        'The album that is playing. It is searched first and wins among albums that hold the recording.',
      ),
    speedRatio: z
      .number()
      .min(0.5)
      .max(2)
      .optional()
      .describe('The speedRatio of the last match. It narrows the search of the current album.'),
  })
  .meta({ id: 'RecognitionRequest' });

export const recognitionMatchSchema = z
  .object({
    albumId: z.string(),
    sourceId: z.int().nullable(),
    trackPosition: z.int().describe('The running number of the track in the album, from 1.'),
    matchOffsetMs: z.int().describe('The position in the track at the end of the sample.'),
    confidence: z.number().min(0).max(1),
    trackTitle: z.string(),
    artist: z.string(),
    albumTitle: z.string(),
    trackDurationMs: z.int(),
    speedRatio: z.number().describe('Playback speed relative to the indexed recording.'),
    isEnrolled: z.boolean().describe('True when the recording is an enrollment of this install.'),
    otherAlbums: z
      .array(
        z.object({
          albumId: z.string(),
          sourceId: z.int().nullable(),
          title: z.string(),
          artist: z.string(),
          year: z.int().nullable(),
        }),
      )
      .describe('The other albums that hold this recording.'),
  })
  .meta({ id: 'RecognitionMatch' });

export type RecognitionRequest = z.infer<typeof recognitionRequestSchema>;
export type RecognitionMatch = z.infer<typeof recognitionMatchSchema>;
