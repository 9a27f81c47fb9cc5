import fc from 'fast-check';
import type { RawArtist, RawTrack } from '../../dev/upstream/discogs-data.ts';

export const FUZZ_OPTIONS = { seed: 3345, numRuns: 500 };

function joinFragments(fragments: string[], maxLength: number) {
  return fc.array(fc.constantFrom(...fragments), { maxLength }).map((items) => items.join(''));
}

const positionArbitrary = fc.oneof(
  joinFragments(
    ['A', 'B', 'AA', 'CD', 'DVD', 'LP', 'II', '1', '2', '10', 'a', 'b', '.', '-', ' '],
    4,
  ),
  fc.string({ unit: 'binary', maxLength: 5 }),
);

const creditArbitrary: fc.Arbitrary<RawArtist> = fc.record({
  name: fc.constantFrom('Ada', 'Ben (2)', 'Cleo', '坂本'),
  role: fc.oneof(joinFragments(['Bass', 'Producer', ', ', '[', ']', ' '], 6), fc.string()),
  tracks: fc
    .array(fc.oneof(positionArbitrary, fc.constantFrom(' to ', ', ', '-', ' Onwards', ' except ')))
    .map((items) => items.join('')),
});

export const creditsArbitrary = fc.array(creditArbitrary, { maxLength: 3 });

const rowFields = {
  type_: fc.constantFrom(undefined, 'track' as const, 'track' as const, 'heading' as const),
  position: positionArbitrary,
  title: fc.string(),
  duration: fc.oneof(fc.constantFrom('', '0:00', '0:01', '3:20', '116:00', '1:02:03'), fc.string()),
  extraartists: creditsArbitrary,
};

export const tracklistArbitrary: fc.Arbitrary<RawTrack[]> = fc.array(
  fc.oneof(
    { weight: 4, arbitrary: fc.record(rowFields) },
    fc.record({ ...rowFields, sub_tracks: fc.array(fc.record(rowFields), { maxLength: 4 }) }),
  ),
  { maxLength: 14 },
);
