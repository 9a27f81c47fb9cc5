import fc from 'fast-check';
import { expect, it } from 'vitest';
import { MAX_STRENGTH, PITCH_LIMIT } from '../../fingerprint.ts';
import { getFinePitch } from './postings.ts';
import { prepareQuery } from './prepared-query.ts';
import { createProbes } from './probes.ts';
import { MAX_PITCH_SHIFT } from './speed.ts';
import { getAnchorPitch, hashReference, KEY_BITS } from './triplet-hash.ts';
import { MAX_DELAY_FRAMES, MAX_INTERVAL_CENTS } from './triplets.ts';

const FUZZ_OPTIONS = { seed: 1, numRuns: 500 };
const ANCHOR_TIME = 30;
const PROBE_LIMITS = { peaksPerBlock: 3, targetCount: 2, probeCount: 100 };

const delayArbitrary = fc.integer({ min: 1 - MAX_DELAY_FRAMES, max: MAX_DELAY_FRAMES - 1 });
const tripletArbitrary = fc
  .tuple(
    fc.integer({ min: MAX_PITCH_SHIFT, max: 4000 }),
    fc.integer({ min: 30, max: 800 }),
    fc.integer({ min: 30, max: 800 }),
    delayArbitrary,
    delayArbitrary,
  )
  .map(([pitch, firstInterval, secondInterval, firstDelay, secondDelay]) => [
    { time: ANCHOR_TIME, pitch, strength: MAX_STRENGTH },
    { time: ANCHOR_TIME + firstDelay, pitch: pitch + firstInterval, strength: MAX_STRENGTH },
    {
      time: ANCHOR_TIME + secondDelay,
      pitch: pitch + firstInterval + secondInterval,
      strength: MAX_STRENGTH,
    },
  ]);

it('probes the key of a triplet at any supported pitch shift', () => {
  fc.assert(
    fc.property(
      tripletArbitrary,
      fc.integer({ min: 1 - MAX_PITCH_SHIFT, max: MAX_PITCH_SHIFT - 1 }),
      (peaks, pitchShift) => {
        const query = prepareQuery({
          frameCount: 64,
          peaks: peaks.map((peak) => ({ ...peak, pitch: peak.pitch + pitchShift })),
        });
        expect(createProbes(query.peaks, PROBE_LIMITS).map(({ key }) => key)).toContain(
          hashReference(peaks).keys[0],
        );
      },
    ),
    FUZZ_OPTIONS,
  );
});

it("stores an anchor's pitch to within 4 cents", () => {
  fc.assert(
    fc.property(tripletArbitrary, (peaks) => {
      const { keys, values } = hashReference(peaks);
      expect(
        Math.abs(getAnchorPitch(keys[0], getFinePitch(values[0])) - peaks[0].pitch),
      ).toBeLessThan(4);
    }),
    FUZZ_OPTIONS,
  );
});

it('fits the widest triplet into KEY_BITS', () => {
  const pitch = PITCH_LIMIT - MAX_INTERVAL_CENTS;
  const peaks = [
    { time: 0, pitch, strength: MAX_STRENGTH },
    { time: MAX_DELAY_FRAMES - 0.125, pitch: PITCH_LIMIT - 31, strength: MAX_STRENGTH },
    { time: MAX_DELAY_FRAMES - 0.125, pitch: PITCH_LIMIT - 1, strength: MAX_STRENGTH },
  ];
  expect(hashReference(peaks).keys[0]).toBeLessThan(2 ** KEY_BITS);
});
