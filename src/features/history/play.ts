import { z } from 'zod';

import { LISTENING_MODES } from '@/features/settings/settings-schema';

// The server refuses longer text, and one refused play would block the upload queue.
const MAX_TEXT_LENGTH = 300;
const textSchema = z.string().transform((text) => text.slice(0, MAX_TEXT_LENGTH));

export const playDetailsSchema = z.object({
  playedAt: z.iso.datetime(),
  trackTitle: textSchema,
  artist: textSchema,
  albumId: textSchema,
  sourceId: z.int().nullable(),
  albumTitle: textSchema,
  artUrl: textSchema.nullable(),
  mode: z.enum(LISTENING_MODES),
});

export type PlayDetails = z.infer<typeof playDetailsSchema>;
export type Play = PlayDetails & { id: string };

/** `playedAt` is in milliseconds since the Unix epoch, as `Clock.now()` returns it. */
export type NewPlay = Omit<PlayDetails, 'playedAt'> & { playedAt: number };

export type PlayAlbumFields = Pick<PlayDetails, 'albumId' | 'sourceId' | 'albumTitle' | 'artUrl'> &
  Partial<Pick<PlayDetails, 'trackTitle' | 'artist'>>;

/** One version of a play, as sync exchanges it. `details` is null for a tombstone. */
export interface PlayVersion {
  id: string;
  details: PlayDetails | null;
  updatedAt: number;
}
