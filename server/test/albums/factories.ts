import sharp from 'sharp';
import {
  createHeading,
  createTrack,
  VINYL_LP,
  type RawTrack,
  type StandInRelease,
} from '../../dev/upstream/discogs-data.ts';
import { releaseSchema } from '../../src/upstream/discogs-schemas.ts';

export const CD = { name: 'CD', qty: '1', descriptions: ['Album'] };

/** Turns "# A1=3:00 A2" into a heading, a timed track and an untimed one, titled "Song A1" etc. */
export function createRows(notation: string): RawTrack[] {
  return notation.split(' ').map((token) => {
    const [position = '', duration] = token.split('=');
    return token === '#'
      ? createHeading('Heading')
      : createTrack(position, `Song ${position}`, duration);
  });
}

export function createIndexRow(title: string, duration: string, subTracks: string): RawTrack {
  return { type_: 'index', position: '', title, duration, sub_tracks: createRows(subTracks) };
}

export function createRelease(overrides: Partial<StandInRelease> = {}): StandInRelease {
  return {
    id: 10,
    title: 'Harvest',
    artists: [{ name: 'Ada Lark' }],
    year: 1972,
    labels: [{ name: 'Barn', catno: 'BRN 7' }],
    formats: [VINYL_LP],
    tracklist: createRows('A1=3:00 A2=4:00 B1=5:00'),
    ...overrides,
  };
}

export function parseRelease(overrides: Partial<StandInRelease> = {}) {
  return releaseSchema.parse(createRelease(overrides));
}

export function createImage(color: string, sizePx = 64) {
  return sharp({ create: { width: sizePx, height: sizePx, channels: 3, background: color } })
    .png()
    .toBuffer();
}
