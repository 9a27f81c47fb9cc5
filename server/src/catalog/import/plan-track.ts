import path from 'node:path';
import { normalizeText } from '../../text.ts';
import type { AudioFile } from './audio-file.ts';
import { parsePath, type PathMetadata } from './path-metadata.ts';
import { mergePositions, type TrackPosition } from './track-position.ts';

export interface PlannedTrack {
  file: AudioFile;
  pathMetadata: PathMetadata;
  title: string;
  /** Null when only the album names an artist. */
  artist: string | null;
  position: TrackPosition;
  /** Equal for two copies of one track, and sorts in playing order. */
  key: string;
}

function resolvePosition(fromTags: TrackPosition, fromPath: TrackPosition): TrackPosition {
  // MP3 and M4A taggers allow only numbers, so a vinyl rip often has "B2" in its file name alone.
  const isPathMoreExact = fromPath.side !== null && fromTags.side === null;
  const position = isPathMoreExact
    ? mergePositions(fromPath, fromTags)
    : mergePositions(fromTags, fromPath);
  // Discs that were ripped one by one are each tagged as disc 1.
  return { ...position, disc: fromPath.disc ?? position.disc };
}

function createTrackKey({ disc, side, number }: TrackPosition, name: string): string {
  const key = [disc ?? 1, side ?? '', number ?? 'last', normalizeText(name)].join(' ');
  return key.replaceAll(/\d+/g, (digits) => digits.padStart(6, '0'));
}

/** Combines a file's tags with what its path says. */
export function planTrack(file: AudioFile, rootDirectory: string): PlannedTrack {
  const pathMetadata = parsePath(file.path, rootDirectory);
  const position = resolvePosition(file.tags.position, pathMetadata.position);
  const title = file.tags.title ?? pathMetadata.title;
  const sortName = position.number === null ? path.parse(file.path).name : title;

  return {
    file,
    pathMetadata,
    title,
    artist: file.tags.artist ?? pathMetadata.artist,
    position,
    key: createTrackKey(position, sortName),
  };
}
