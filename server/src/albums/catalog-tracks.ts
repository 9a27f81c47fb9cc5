import type { CatalogAlbum } from '../catalog/index.ts';
import { cleanName } from './names.ts';
import type { ListedTrack } from './tracklist/parse-tracklist.ts';
import { parsePosition } from './tracklist/position.ts';
import { getPrintedLabels } from './tracklist/side-labels.ts';

/** Lists an imported or enrolled album's tracks with the positions that `/recognize` reports. */
export function getCatalogTracks(album: CatalogAlbum): ListedTrack[] {
  const positions = album.tracks.map((track) => parsePosition(track.positionLabel ?? ''));
  const sideLabels = getPrintedLabels(positions);
  return album.tracks.map((track, index) => ({
    position: track.position,
    positionLabel: track.positionLabel ?? String(track.position),
    title: track.title,
    artist: cleanName(track.artist),
    sideLabel: sideLabels?.[index] ?? positions[index]?.side ?? null,
    disc: String(track.discNumber ?? 1),
    durationMs: track.durationMs > 0 ? track.durationMs : null,
    durationHintMs: null,
    isrc: track.isrc,
  }));
}
