import type { CatalogAlbum } from '../catalog/index.ts';
import { cleanName } from './names.ts';
import type { ListedTrack } from './tracklist/parse-tracklist.ts';
import { parsePosition } from './tracklist/position.ts';

/** Lists an imported or enrolled album's tracks with the positions that `/recognize` reports. */
export function getCatalogTracks(album: CatalogAlbum): ListedTrack[] {
  return album.tracks.map((track) => ({
    position: track.position,
    positionLabel: track.positionLabel ?? String(track.position),
    title: track.title,
    artist: cleanName(track.artist),
    sideLabel: parsePosition(track.positionLabel ?? '')?.side ?? null,
    disc: String(track.discNumber ?? 1),
    durationMs: track.durationMs > 0 ? track.durationMs : null,
    durationHintMs: null,
    isrc: track.isrc,
  }));
}
