import * as fc from 'fast-check';

import { parseTracks, parseTypedAlbum } from './typed-album';

const FIELDS = { title: ' Harvest ', artist: 'Ada Lark', year: '', sides: ['One\nTwo', 'Three'] };

describe('parseTracks', () => {
  it.each([
    ['Low Tide', 'Low Tide', null],
    ['Low Tide 3:45', 'Low Tide', 225_000],
    ['A2 Low Tide (12:05)', 'Low Tide', 725_000],
    ['2. Low Tide - 0:59', 'Low Tide', 59_000],
    ['99 Lanterns', '99 Lanterns', null],
    ['5:15', '5:15', null],
  ])('reads "%s"', (line, title, durationMs) => {
    expect(parseTracks(line)).toEqual([{ title, durationMs }]);
  });

  it('skips blank lines', () => {
    expect(parseTracks('\nOne\r\n \nTwo\n')).toHaveLength(2);
  });

  it('gives every track a title without control characters', () => {
    const text = fc.string({ unit: fc.constantFrom(...'A1.)(-: 05\n\t\u0007é') });
    const property = fc.property(text, (value) =>
      parseTracks(value).every(({ title }) => title.trim() !== '' && !/\p{Cc}/u.test(title)),
    );
    fc.assert(property, { seed: 1, numRuns: 2000 });
  });
});

describe('parseTypedAlbum', () => {
  it('accepts an album without a year', () => {
    expect(parseTypedAlbum(FIELDS).album).toMatchObject({ title: 'Harvest', year: null });
  });

  it('drops empty sides at the end', () => {
    expect(parseTypedAlbum({ ...FIELDS, sides: ['One', '', ''] }).album?.sides).toHaveLength(1);
  });

  it('rejects an empty side before a filled one', () => {
    expect(parseTypedAlbum({ ...FIELDS, sides: ['', 'One'] }).errors.sides).toEqual([
      'Enter at least one track.',
      undefined,
    ]);
  });

  it.each(['74', '19x4'])('rejects the year "%s"', (year) => {
    expect(parseTypedAlbum({ ...FIELDS, year }).album).toBeNull();
  });
});
