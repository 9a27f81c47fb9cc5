import { listTracks } from '@/features/albums/list-tracks';
import type { Album, Side, Track } from '@/lib/api/api-types';

import { buildAlbum, buildSide } from '../factories';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;

interface AlbumOptions extends Partial<Omit<Album, 'sides'>> {
  /** Track titles by side label. */
  titlesBySide?: Record<string, string[]>;
  trackDurationMs?: number;
  isDurationEstimated?: boolean;
}

/** Builds an album of equally long tracks. By default each track's title is its printed position. */
export function buildEvenAlbum({
  titlesBySide = { A: ['A1', 'A2', 'A3', 'A4'], B: ['B1', 'B2'] },
  trackDurationMs = 4 * MINUTE_MS,
  isDurationEstimated = false,
  ...overrides
}: AlbumOptions = {}): Album {
  let trackCount = 0;
  const sides = Object.entries(titlesBySide).map(([label, titles]): Side => {
    const tracks = buildSide(label, titles, trackCount + 1).tracks.map((track, index) => ({
      ...track,
      durationMs: trackDurationMs,
      isDurationEstimated,
      offsetInSideMs: index * trackDurationMs,
    }));
    trackCount += tracks.length;
    return { label, durationMs: tracks.length * trackDurationMs, tracks };
  });
  return buildAlbum({ sides, ...overrides });
}

export function findTrack(album: Album, title: string): Track {
  const track = listTracks(album).find((item) => item.title === title);
  if (track === undefined) throw new Error(`Album "${album.title}" has no track "${title}"`);
  return track;
}
