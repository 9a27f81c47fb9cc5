import { VINYL_LP, type RawTrack } from '../../dev/upstream/discogs-data.ts';
import { getReleaseTracklist } from '../../src/albums/release.ts';
import { layoutSides } from '../../src/albums/tracklist/layout-sides.ts';
import { createRows, parseRelease } from './factories.ts';

export function getSides(rows: string | RawTrack[], formats = [VINYL_LP]) {
  const tracklist = typeof rows === 'string' ? createRows(rows) : rows;
  const release = parseRelease({ tracklist, formats });
  return layoutSides(getReleaseTracklist(release).tracks, release.formats);
}

/** Returns each side's label and track count: "A:2 B:3". */
export function summarizeSides(rows: string | RawTrack[], formats = [VINYL_LP]) {
  return getSides(rows, formats)
    .map((side) => `${side.label}:${side.tracks.length}`)
    .join(' ');
}
