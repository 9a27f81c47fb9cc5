import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  createCredit,
  createHeading,
  type RawArtist,
  type RawTrack,
} from '../../dev/upstream/discogs-data.ts';
import {
  creditsArbitrary,
  FUZZ_OPTIONS,
  tracklistArbitrary,
} from '../../test/albums/arbitraries.ts';
import { createIndexRow, createRows, parseRelease } from '../../test/albums/factories.ts';
import { cleanName } from '../albums/names.ts';
import { getReleaseTracklist } from '../albums/release.ts';
import { buildCredits } from './credits.ts';

const ROWS = 'A1 A2 A3 B1 B2 B3';

function getCredits(extraartists: RawArtist[], tracklist: RawTrack[] = createRows(ROWS)) {
  const release = parseRelease({ extraartists, tracklist });
  return buildCredits(release, getReleaseTracklist(release));
}

describe('roles', () => {
  it.each([
    ['Guitar [Slide]', 'performer', 'Guitar'],
    ['Hurdy Gurdy', 'performer', 'Hurdy Gurdy'],
    ['Recorder', 'performer', 'Recorder'],
    ['Conductor', 'performer', null],
    ['Written-By', 'writer', null],
    ['Lyrics By', 'writer', null],
    ['Engineer [Assistant To Producer]', 'engineer', null],
    ['Lacquer Cut By', 'engineer', null],
    ['Executive-Producer', 'producer', null],
    ['Production Manager', 'other', null],
    ['Photography By', 'other', null],
    ['', 'other', null],
  ])('files %j under %s with the instrument %j', (role, group, instrument) => {
    expect(getCredits([createCredit('Ada', role)])).toMatchObject([{ group, instrument }]);
  });

  it('splits roles only on commas outside brackets', () => {
    const credits = getCredits([createCredit('Ada', 'Arranged By, Conductor [Strings, Horns]')]);
    expect(credits.map((credit) => credit.role)).toEqual([
      'Conductor (Strings, Horns)',
      'Arranged By',
    ]);
  });

  it('keeps the name as credited beside the canonical one', () => {
    const credits = getCredits([{ ...createCredit('Aki Mori (2)', 'Piano'), anv: '森あき' }]);
    expect(credits).toMatchObject([{ name: 'Aki Mori', creditedAs: '森あき' }]);
  });

  it('keeps namesakes apart', () => {
    expect(getCredits([createCredit('Ada', 'Bass'), createCredit('Ada (2)', 'Bass')])).toHaveLength(
      2,
    );
  });
});

describe('track ranges', () => {
  it.each([
    ['', ROWS, [1, 2, 3, 4, 5, 6]],
    ['A1, A3 to B2', ROWS, [1, 3, 4, 5]],
    ['A2-B1', ROWS, [2, 3, 4]],
    ['B1-3', ROWS, [4, 5, 6]],
    ['A2, B', ROWS, [2, 4, 5, 6]],
    ['Side A', ROWS, [1, 2, 3]],
    ['a1 & b1', ROWS, [1, 4]],
    ['2, 4 to 5', ROWS, [2, 4, 5]],
    ['B2 Onwards', ROWS, [5, 6]],
    ['All except A2, B', ROWS, [1, 3]],
    ['A1, Z9', ROWS, [1]],
    ['1-2', '1-1 1-2 1-3 2-1', [2]],
    ['1-2', '1 2 3', [1, 2]],
    ['1-2 to 2-1', '1-1 1-2 1-3 2-1 2-2', [2, 3, 4]],
    ['CD1-1 - CD1-2', 'CD1-1 CD1-2 CD1-3', [1, 2]],
    ['CD2', 'CD1-1 CD2-1 CD2-2', [2, 3]],
    ['B1', 'A1 B1a B1b', [2]],
    ['B1b', 'A1 B1.a B1.b', [2]],
  ])('resolves %j on %s', (tracks, rows, trackPositions) => {
    const credits = getCredits([createCredit('Ada', 'Bass', tracks)], createRows(rows));
    expect(credits).toMatchObject([{ trackPositions }]);
  });

  it('keeps a credit for a bundled CD, with its printed range', () => {
    const credits = getCredits([createCredit('Ada', 'Bass', 'CD1')], createRows('A1 B1 CD1'));
    expect(credits).toMatchObject([{ trackPositions: [], isAlbumWide: false, tracksLabel: 'CD1' }]);
  });

  it("merges one person's release and track credits", () => {
    const tracklist = createRows(ROWS).map((row) =>
      row.position === 'A1' ? { ...row, extraartists: [createCredit('Ada', 'Bass')] } : row,
    );
    const credits = getCredits([createCredit('Ada', 'Bass', 'A3 to B2')], tracklist);
    expect(credits).toMatchObject([{ tracksLabel: 'A1, A3 to B2' }]);
  });

  it("applies an index row's credit to its movements", () => {
    const concerto = {
      ...createIndexRow('Concerto', '', 'B1 B2'),
      extraartists: [createCredit('Ada', 'Oboe')],
    };
    expect(getCredits([], [...createRows('A1'), concerto])).toMatchObject([
      { trackPositions: [2, 3] },
    ]);
  });

  it("applies a heading's credit up to the next heading", () => {
    const heading = { ...createHeading('Live'), extraartists: [createCredit('Ada', 'Oboe')] };
    expect(getCredits([], [heading, ...createRows('A1 A2 # B1')])).toMatchObject([
      { trackPositions: [1, 2] },
    ]);
  });
});

describe('properties', () => {
  it('drops no credited person, for any tracklist', () => {
    const property = fc.property(creditsArbitrary, tracklistArbitrary, (credits, rows) => {
      const allRows = rows.flatMap((row) => [row, ...(row.sub_tracks ?? [])]);
      const artists = [...credits, ...allRows.flatMap((row) => row.extraartists ?? [])];
      expect(new Set(getCredits(credits, rows).map((credit) => credit.name))).toEqual(
        new Set(artists.map((artist) => cleanName(artist.name))),
      );
    });
    fc.assert(property, FUZZ_OPTIONS);
  });

  it('refers only to existing tracks, for any range text', () => {
    const property = fc.property(creditsArbitrary, tracklistArbitrary, (credits, tracklist) => {
      const positions = getReleaseTracklist(parseRelease({ tracklist })).tracks.map(
        (track) => track.position,
      );
      for (const { trackPositions } of getCredits(credits, tracklist)) {
        expect(trackPositions).toEqual(
          positions.filter((position) => trackPositions.includes(position)),
        );
      }
    });
    fc.assert(property, FUZZ_OPTIONS);
  });

  it('resolves its own tracksLabel to the same tracks', () => {
    const property = fc.property(fc.subarray(ROWS.split(' '), { minLength: 1 }), (labels) => {
      const [credit] = getCredits([createCredit('Ada', 'Bass', labels.join(', '))]);
      expect(getCredits([createCredit('Ada', 'Bass', credit?.tracksLabel ?? '')])).toEqual([
        credit,
      ]);
    });
    fc.assert(property, FUZZ_OPTIONS);
  });
});
