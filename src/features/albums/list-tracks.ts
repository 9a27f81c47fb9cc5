import type { Album, Track } from '@/lib/api/api-types';

export function listTracks(album: Album): Track[] {
  return album.sides.flatMap((side) => side.tracks);
}
