import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  createHeading,
  createTrack,
  formatDuration,
  VINYL_LP,
  type RawTrack,
} from '../../../dev/upstream/discogs-data.ts';
import { FUZZ_OPTIONS, tracklistArbitrary } from '../../../test/albums/arbitraries.ts';
import { CD, createIndexRow, createRows, parseRelease } from '../../../test/albums/factories.ts';
import { getSides, summarizeSides } from '../../../test/albums/sides.ts';
import { getReleaseTracklist } from '../release.ts';
import { sideSchema } from '../schemas.ts';
import { parseDuration, sumDurations } from './duration.ts';

describe('printed sides', () => {
  it('failure case 11: AA is the other side of A', () => {
    expect(summarizeSides('A1 AA2 AA3')).toBe('A:1 AA:2');
  });

  it('failure case 12: a bare letter starts its own side', () => {
    expect(summarizeSides('A B1 B2 C D1 D2')).toBe('A:1 B:2 C:1 D:2');
  });

  it('failure case 13: headings are not tracks and add no time', () => {
    const sides = getSides('# A1=1:00 A2=2:00 # B1=3:00 B2=4:00');
    expect(sides.map((side) => [side.tracks.length, side.durationMs])).toEqual([
      [2, 180_000],
      [2, 420_000],
    ]);
  });

  it('failure case 16: a bundled CD makes no side', () => {
    expect(summarizeSides('A1 A2 B1 B2 CD1 CD2')).toBe('A:2 B:2');
  });

  it.each([
    ['sides beyond D', 'A B C D E1 E2 F J10', 'A:1 B:1 C:1 D:1 E:2 F:1 J:1'],
    ['separators', 'A-1 A.2 B-1', 'A:2 B:1'],
    ['lower-case letters', 'a1 a2 b1', 'A:2 B:1'],
    ['numbers before letters', '1A 2A 1B', 'A:2 B:1'],
    ['Roman track numbers', 'AI AII BI', 'A:2 B:1'],
    ['words as sides', 'This1 This2 That', 'This:2 That:1'],
    ['Cyrillic letters', 'А1 A2 Б1', 'A:2 Б:1'],
    ['disc prefixes', 'LP-A1 LP-B1 CD-1 DVD-1', 'A:1 B:1'],
    ['discs that restart at A', 'LP1-A1 LP1-B1 LP2-A1 LP2-A2 LP2-B1', 'A:1 B:1 A (2):2 B (2):1'],
    ['a row out of order', 'A1 B1 A2', 'A:2 B:1'],
    ['a numbered CD beside the record', '1-1 1-2 A1 B1 BR1-1', 'A:1 B:1'],
    ['a cassette beside the record', 'A1 B1 MC-A1 MC-B1', 'A:1 B:1'],
    ['a bonus single that restarts at A', 'A1 A2 B1 A B', 'A:2 B:1 A (2):1 B (2):1'],
    ['a box of singles', '1A 1B 2A 2B', 'A:1 B:1 A (2):1 B (2):1'],
    ['disc numbers before the letters', '1A1 1A2 1B1 2C1', 'A:2 B:1 C:1'],
    ['a download beside the record', 'A1 B1 Download1', 'A:1 B:1'],
    ['a track labelled as hidden', 'A1 B1 Hidden', 'A:1 B:2'],
    ['a hidden track without a position', 'A1 B1 =0:30', 'A:1 B:2'],
  ])('reads %s', (_kind, rows, expected) => {
    expect(summarizeSides(rows)).toBe(expected);
  });

  it('takes an untyped row without position or duration for a heading', () => {
    const rows = createRows('# A B').map((row) => ({ ...row, type_: undefined }));
    expect(summarizeSides(rows)).toBe('A:1 B:1');
  });

  it.each<[string, RawTrack]>([
    ['an index row without children', { ...createTrack('', 'Part One'), type_: 'index' }],
    ['a side title that is typed as a track', createTrack('', 'Side One')],
  ])('takes %s for a heading', (_kind, row) => {
    expect(summarizeSides([row, ...createRows('A B')])).toBe('A:1 B:1');
  });

  it("keeps a bundled CD's first work off the last side", () => {
    const rows = [...createRows('A B'), createIndexRow('Sonata', '', '2-1 2-2')];
    expect(summarizeSides(rows)).toBe('A:1 B:1');
  });

  it('restarts offsets on each side while positions run on', () => {
    const tracks = getSides('A1=1:00 A2=2:00 B1=3:00').flatMap((side) => side.tracks);
    expect(tracks).toMatchObject([
      { position: 1, positionLabel: 'A1', offsetInSideMs: 0 },
      { position: 2, positionLabel: 'A2', offsetInSideMs: 60_000 },
      { position: 3, positionLabel: 'B1', offsetInSideMs: 0 },
    ]);
  });
});

describe('tracklists without sides', () => {
  it('splits at the boundary nearest to half the duration', () => {
    expect(summarizeSides('1=20:00 2=5:00 3=5:00 4=9:00', [CD])).toBe('A:1 B:3');
  });

  it.each([
    ['one track', '1=50:00', [CD], 'A:1'],
    ['Roman numerals', 'I II III IV', [CD], 'A:2 B:2'],
    ['two CDs', '1-1 1-2 2-1 2-2', [CD], 'A:1 B:1 C:1 D:1'],
    ['two CDs numbered with dots', '1.1 1.2 2.1 2.2', [CD], 'A:1 B:1 C:1 D:1'],
    ['a CD with a DVD', 'CD-1 CD-2 DVD-1', [CD], 'A:1 B:1'],
    ['a word among numbers', '1 2 3 Outro', [CD], 'A:2 B:2'],
    ['a numbered double LP', '1 2 3 4 5 6 7 8', [{ ...VINYL_LP, qty: '2' }], 'A:2 B:2 C:2 D:2'],
    ['a hidden track among numbers', '1 2 3 Hidden', [CD], 'A:2 B:2'],
    ['discs named by a word', 'Disc1-1 Disc1-2 Disc2-1 Disc2-2', [CD], 'A:1 B:1 C:1 D:1'],
    ['a CD with a data track', '1 2 CD-ROM', [CD], 'A:1 B:1'],
    ['a numbered LP with a CD', '1 2 CD1 CD2', [VINYL_LP, CD], 'A:1 B:1'],
    ['a CD and an LP that are numbered as discs', '1-1 2-1 2-2 2-3 2-4', [CD, VINYL_LP], 'A:2 B:2'],
    ['numbers that restart on the other side', '1 2 3 1', [VINYL_LP], 'A:3 B:1'],
    ['one LP with numbered sides', '1-1 1-2 1-3 2-1', [VINYL_LP], 'A:3 B:1'],
  ])('lays out %s', (_kind, rows, formats, expected) => {
    expect(summarizeSides(rows, formats)).toBe(expected);
  });

  it('takes the sides from headings that name them', () => {
    const rows = [
      ...[createHeading('Side One'), ...createRows('1 2 3')],
      ...[createHeading('Side Two: Night'), ...createRows('4')],
    ];
    expect(summarizeSides(rows)).toBe('A:3 B:1');
  });

  it('reads dotted numbers as discs beside an index row', () => {
    const rows = [...createRows('1.1 1.2'), createIndexRow('Sonata', '', '2.1 2.2')];
    expect(summarizeSides(rows, [CD])).toBe('A:1 B:1 C:1 D:1');
  });
});

describe('estimates', () => {
  it('fills an untimed LP side to 20 minutes', () => {
    expect(getSides('A1 A2 A3 A4 B1').map((side) => side.durationMs)).toEqual([
      1_200_000, 1_200_000,
    ]);
  });

  it('gives a 7" side 4 minutes', () => {
    const single = { ...VINYL_LP, descriptions: ['7"'] };
    expect(getSides('A B', [single])[0]?.durationMs).toBe(240_000);
  });

  it('uses the median when most tracks are timed', () => {
    expect(getSides('A1=2:00 A2 B1=2:30 B2=9:00')[0]?.tracks[1]?.durationMs).toBe(150_000);
  });
});

describe('artists', () => {
  it('failure case 17: a compilation track has its own artist', () => {
    const artists = [
      { name: 'Ada (2)', join: 'Feat.' },
      { name: 'Ben', join: ',' },
    ];
    const tracklist = [{ ...createTrack('A1', 'Opener'), artists }];
    const release = parseRelease({ artists: [{ name: 'Various' }], tracklist });
    expect(getReleaseTracklist(release).tracks[0]?.artist).toBe('Ada Feat. Ben');
  });
});

describe('parseDuration', () => {
  it.each([
    ['3:07', 187_000],
    ['116:00', 6_960_000],
    ['1:02:03', 3_723_000],
    ['0:00', null],
    ['soon', null],
  ])('parses %j as %j', (text, expected) => {
    expect(parseDuration(text)).toBe(expected);
  });
});

describe('properties', () => {
  it('gives any tracklist uniquely labelled sides of consecutive, timed tracks', () => {
    const property = fc.property(tracklistArbitrary, (rows) => {
      const sides = sideSchema.array().parse(getSides(rows));
      const tracks = sides.flatMap((side) => side.tracks);
      expect(tracks.map((track) => track.position)).toEqual(tracks.map((_, index) => index + 1));
      expect(tracks.filter((track) => track.durationMs <= 0)).toEqual([]);
      expect(new Set(sides.map((side) => side.label)).size).toBe(sides.length);
      for (const side of sides) expect(side.durationMs).toBe(sumDurations(side.tracks));
    });
    fc.assert(property, FUZZ_OPTIONS);
  });

  it('recovers generated sides from among headings, parts and a bundled CD', () => {
    const trackArbitrary = fc.record({
      seconds: fc.integer({ min: 1, max: 3000 }),
      isSuite: fc.boolean(),
    });
    const sidesArbitrary = fc.array(fc.array(trackArbitrary, { minLength: 1 }), { minLength: 1 });
    const property = fc.property(sidesArbitrary, (sides) => {
      const rows = sides.flatMap((tracks, sideIndex) => [
        ...createRows('#'),
        ...tracks.map(({ seconds, isSuite }, index) => {
          const position = `${String.fromCharCode(65 + sideIndex)}${index + 1}`;
          const duration = formatDuration(seconds * 1000);
          return isSuite
            ? createIndexRow('Suite', duration, `${position}.a ${position}.b`)
            : createTrack(position, 'Song', duration);
        }),
      ]);
      const laidOut = getSides([...rows, ...createRows('CD1-1 CD1-2')]);
      expect(laidOut.map((side) => side.tracks.map((track) => track.durationMs / 1000))).toEqual(
        sides.map((tracks) => tracks.map((track) => track.seconds)),
      );
    });
    fc.assert(property, FUZZ_OPTIONS);
  });
});
