import { expect, it } from 'vitest';
import { MAX_STRENGTH } from '../../fingerprint.ts';
import { measureTuning } from './tuning.ts';

function createPeaks(firstPitch: number, stepCents: number, peakCount = 50) {
  return Array.from({ length: peakCount }, (_, index) => ({
    time: index,
    pitch: firstPitch + index * stepCents,
    strength: MAX_STRENGTH,
  }));
}

it('is near 1 for semitones, wherever their grid starts', () => {
  expect(measureTuning(createPeaks(37, 100))).toBeGreaterThan(0.95);
});

it('is near 0 for pitches that spread over the semitone', () => {
  expect(measureTuning(createPeaks(0, 62))).toBeLessThan(0.05);
});

it('is 0 without peaks', () => {
  expect(measureTuning([])).toBe(0);
});
