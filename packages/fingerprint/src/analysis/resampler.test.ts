import * as fc from 'fast-check';

import { createResampler } from './resampler.ts';

const OUTPUT_RATE = 8000;

function createSine(frequencyHz: number, sampleRate: number, length = sampleRate) {
  return Float32Array.from({ length }, (_, index) =>
    Math.sin((2 * Math.PI * frequencyHz * index) / sampleRate),
  );
}

function getLargestMagnitude(samples: Float32Array) {
  // The first samples hold the filter's response to the start of the signal.
  return Math.max(...samples.subarray(50).map(Math.abs));
}

describe('createResampler', () => {
  it.each([8000, 11_025, 16_000, 44_100, 48_000, 96_000])(
    'keeps the amplitude and phase of a 1 kHz sine at %i Hz',
    (inputRate) => {
      const output = createResampler(inputRate, OUTPUT_RATE).push(createSine(1000, inputRate));
      const expected = createSine(1000, OUTPUT_RATE);
      expect(
        getLargestMagnitude(output.map((sample, index) => sample - expected[index])),
      ).toBeLessThan(0.01);
    },
  );

  it.each([5500, 9000, 15_000])(
    'attenuates %i Hz, which would alias, by more than 45 dB',
    (frequencyHz) => {
      const output = createResampler(48_000, OUTPUT_RATE).push(createSine(frequencyHz, 48_000));
      expect(20 * Math.log10(getLargestMagnitude(output))).toBeLessThan(-45);
    },
  );

  it('gives the same samples for any buffer sizes', () => {
    const input = createSine(700, 44_100, 3000);
    const expected = [...createResampler(44_100, OUTPUT_RATE).push(input)];
    fc.assert(
      fc.property(fc.array(fc.nat(input.length)), (cuts) => {
        const resampler = createResampler(44_100, OUTPUT_RATE);
        const ends = [...cuts.sort((a, b) => a - b), input.length];
        const output = ends.flatMap((end, index) => [
          ...resampler.push(input.subarray(ends[index - 1] ?? 0, end)),
        ]);
        expect(output).toEqual(expected);
      }),
      { seed: 1, numRuns: 30 },
    );
  });
});
