import { expect, it } from 'vitest';
import { prepareQuery } from './prepared-query.ts';
import { createProbes } from './probes.ts';

const STRENGTH = 160;

function createChord(time: number, pitches: number[]) {
  return pitches.map((pitch) => ({ time, pitch, strength: STRENGTH }));
}

it('probes a triplet of whole semitones before an equally strong one that is out of tune', () => {
  const peaks = [...createChord(0, [1000, 1350, 1725]), ...createChord(64, [1000, 1400, 1700])];
  const query = prepareQuery({ frameCount: 96, peaks });

  const [probe] = createProbes(query.peaks, { peaksPerBlock: 3, targetCount: 2, probeCount: 1 });

  expect(probe.triplet.anchor.time).toBe(64);
});
