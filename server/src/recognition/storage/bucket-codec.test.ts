import fc from 'fast-check';
import { expect, it } from 'vitest';
import { KEY_BITS } from '../matching/triplet-hash.ts';
import {
  decodeBuckets,
  encodeBuckets,
  MAX_BUCKET_SHIFT,
  type EncodedBuckets,
} from './bucket-codec.ts';

const postingArbitrary = fc.tuple(
  fc.nat(2 ** KEY_BITS - 1),
  fc.integer({ min: 0, max: 2 ** 32 - 1 }),
);

/** What `aggregatedBuckets` selects from the stored rows. */
function addHeaders({ buckets, boundaries, bytes }: EncodedBuckets) {
  const parts = buckets.flatMap((bucket, index) => {
    const header = Buffer.alloc(8);
    header.writeInt32BE(bucket);
    header.writeInt32BE(boundaries[index + 1] - boundaries[index], 4);
    return [header, bytes.subarray(boundaries[index], boundaries[index + 1])];
  });
  return Buffer.concat(parts);
}

it('decodes the postings that it encoded in key order, at any bucket shift', () => {
  fc.assert(
    fc.property(
      fc.array(postingArbitrary, { size: 'medium' }),
      fc.nat(MAX_BUCKET_SHIFT),
      (postings, bucketShift) => {
        const keys = Uint32Array.from(postings, ([key]) => key);
        const values = Uint32Array.from(postings, ([, value]) => value);
        const decoded = decodeBuckets(
          addHeaders(encodeBuckets({ keys, values }, bucketShift)),
          bucketShift,
        );
        expect([...decoded.keys].map((key, index) => [key, decoded.values[index]])).toEqual(
          postings.toSorted(([a], [b]) => a - b),
        );
      },
    ),
    { seed: 1 },
  );
});
