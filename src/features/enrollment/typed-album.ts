import { z } from 'zod';

import type { ApiSchemas } from '@/lib/api/api-types';

// These limits are those of the server's `TypedAlbum` schema.
export const MAX_TEXT_LENGTH = 200;
export const MAX_SIDE_COUNT = 12;
const MAX_TRACKS_PER_SIDE = 60;
const MAX_TRACK_MS = 3_600_000;
const YEAR_RANGE = { min: 1880, max: 2100 };

/** "1. ", "2) " or "A3 ", as on a sleeve. A bare number may be part of the title. */
const NUMBERING_PATTERN = /^(?:[A-L]\d{1,2}[.)]?|\d{1,2}[.)])\s+/;
const DURATION_PATTERN = /\s+[-–(]?\s*(\d{1,2}):([0-5]\d)\)?$/;

export const typedAlbumFieldsSchema = z.object({
  title: z.string(),
  artist: z.string(),
  year: z.string(),
  /** One track a line. */
  sides: z.array(z.string()),
});

export type TypedAlbumFields = z.infer<typeof typedAlbumFieldsSchema>;
type TypedAlbum = ApiSchemas['TypedAlbum'];
type TypedTrack = TypedAlbum['sides'][number]['tracks'][number];

export interface TypedAlbumErrors {
  title?: string;
  artist?: string;
  year?: string;
  sides: (string | undefined)[];
}

export const EMPTY_FIELDS: TypedAlbumFields = { title: '', artist: '', year: '', sides: ['', ''] };

export function getSideLabel(sideIndex: number): string {
  return String.fromCharCode('A'.charCodeAt(0) + sideIndex);
}

function cleanText(text: string): string {
  return text.replace(/[\s\u0000-\u001f\u007f-\u009f]+/g, ' ').trim();
}

function parseTrack(line: string): TypedTrack {
  const text = line.replace(NUMBERING_PATTERN, '');
  const [, minutes = '0', seconds = '0'] = DURATION_PATTERN.exec(text) ?? [];
  const durationMs = 1000 * (60 * Number(minutes) + Number(seconds));
  return { title: text.replace(DURATION_PATTERN, ''), durationMs: durationMs || null };
}

export function parseTracks(text: string): TypedTrack[] {
  return text.split('\n').map(cleanText).filter(Boolean).map(parseTrack);
}

function getSideError(tracks: TypedTrack[], isRequired: boolean): string | undefined {
  if (isRequired && tracks.length === 0) return 'Enter at least one track.';
  if (tracks.length > MAX_TRACKS_PER_SIDE)
    return `A side holds up to ${MAX_TRACKS_PER_SIDE} tracks.`;
  if (tracks.some(({ title }) => title.length > MAX_TEXT_LENGTH))
    return 'Put each track on a line of its own.';
  if (tracks.some(({ durationMs }) => (durationMs ?? 0) > MAX_TRACK_MS))
    return 'A track can last up to an hour.';
  return undefined;
}

/** Returns the album, or null with a message for each field that needs a change. Trailing sides may be empty. */
export function parseTypedAlbum(fields: TypedAlbumFields): {
  album: TypedAlbum | null;
  errors: TypedAlbumErrors;
} {
  const title = cleanText(fields.title);
  const artist = cleanText(fields.artist);
  const year = fields.year.trim() === '' ? null : Number(fields.year);
  const isYearValid =
    year === null || (Number.isInteger(year) && year >= YEAR_RANGE.min && year <= YEAR_RANGE.max);
  const tracksBySide = fields.sides.map(parseTracks);
  const sideCount = Math.max(
    1,
    tracksBySide.map((tracks) => tracks.length > 0).lastIndexOf(true) + 1,
  );

  const errors = {
    title: title === '' ? 'Enter the album’s title.' : undefined,
    artist: artist === '' ? 'Enter the artist.' : undefined,
    year: isYearValid ? undefined : 'Enter a year such as 1974.',
    sides: tracksBySide.map((tracks, index) => getSideError(tracks, index < sideCount)),
  };
  const hasError = [errors.title, errors.artist, errors.year, ...errors.sides].some(Boolean);
  const sides = tracksBySide.slice(0, sideCount).map((tracks) => ({ tracks }));
  return { album: hasError ? null : { title, artist, year, sides }, errors };
}
