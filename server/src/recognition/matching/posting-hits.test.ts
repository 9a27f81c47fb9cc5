import fc from 'fast-check';
import { expect, it } from 'vitest';
import { collectHits, sortProbes } from './posting-hits.ts';
import { createPostingValue } from './postings.ts';
import type { Probe } from './probes.ts';
import { getAnchorPitch } from './triplet-hash.ts';

const distinctKeys = fc.uniqueArray(fc.nat(60));

function createProbe(key: number): Probe {
  const anchor = { pitch: getAnchorPitch(key, 0) };
  return { key, cost: 0, triplet: { anchor } as Probe['triplet'] };
}

it('finds exactly the postings of probed keys, in whatever order their keys arrive', () => {
  fc.assert(
    fc.property(distinctKeys, distinctKeys, (probeKeys, postingKeys) => {
      const keys = Uint32Array.from(postingKeys);
      const values = keys.map((key) => createPostingValue(key, 0));

      const hits = collectHits(sortProbes(probeKeys.map(createProbe)), { keys, values }, 100);

      const expectedPositions = postingKeys.filter((key) => probeKeys.includes(key));
      expect([...hits.positions.subarray(0, hits.count)]).toEqual(expectedPositions);
    }),
    { seed: 1, numRuns: 500 },
  );
});
