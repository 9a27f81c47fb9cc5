import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  formatPositionLabel,
  parseDiscName,
  parseDiscTag,
  parseTrackTag,
  splitDiscSuffix,
} from './track-position.ts';

it.each([
  ['3', { disc: null, side: null, number: 3 }],
  ['03/12', { disc: null, side: null, number: 3 }],
  ['3 of 12', { disc: null, side: null, number: 3 }],
  ['2-03', { disc: 2, side: null, number: 3 }],
  ['B2', { disc: null, side: 'B', number: 2 }],
  ['b-02/10', { disc: null, side: 'B', number: 2 }],
  ['AA', { disc: null, side: 'AA', number: null }],
  ['bonus', { disc: null, side: null, number: null }],
])('parses the track tag %s', (tag, expected) => {
  expect(parseTrackTag(tag)).toEqual(expected);
});

it.each([
  ['2/3', { disc: 2, side: null }],
  ['Side B', { disc: null, side: 'B' }],
])('parses the disc tag %s', (tag, expected) => {
  expect(parseDiscTag(tag)).toMatchObject(expected);
});

it('reads side 2 as side B', () => {
  expect(parseDiscName('Side 2')?.side).toBe('B');
});

it.each(['Discovery', 'Sideways', 'Side by Side', 'Disco 2000'])(
  'does not take %s for a disc',
  (name) => {
    expect(parseDiscName(name)).toBeNull();
  },
);

it.each(['Tides (Disc 2)', 'Tides [CD2]', 'Tides - Disc 2', 'Tides, disc 2 of 3'])(
  'splits the disc from %s',
  (name) => {
    expect(splitDiscSuffix(name)).toMatchObject({ title: 'Tides', position: { disc: 2 } });
  },
);

it('parses every position label that it formats', () => {
  const positions = fc.record({
    disc: fc.constant(null),
    side: fc.constantFrom('A', 'B', 'F', 'AA'),
    number: fc.option(fc.integer({ min: 1, max: 99 })),
  });
  fc.assert(
    fc.property(positions, (position) => {
      expect(parseTrackTag(formatPositionLabel(position)!)).toEqual(position);
    }),
    { seed: 1 },
  );
});
