import type { Postings } from '../matching/postings.ts';
import { sortIndexesByKey } from '../matching/radix-sort.ts';
import { KEY_BITS } from '../matching/triplet-hash.ts';

/*
 * A bucket holds the postings whose keys differ only in their low `bucketShift` bits, in key order.
 * A posting is its value (u32, little-endian) followed by those bits in 0 to 2 bytes.
 */
export const MAX_BUCKET_SHIFT = 16;
const VALUE_SIZE = 4;
/** A query reads most of a segment below this size whatever its buckets, so it gets few rows, which are quick to write. */
const SMALL_SEGMENT_POSTING_COUNT = 100_000;
/** `select` puts the bucket number and the byte length (big-endian int4) before each bucket. */
const HEADER_SIZE = 8;

export interface EncodedBuckets {
  buckets: number[];
  /** Where each bucket starts in `bytes`, followed by the length of `bytes`. */
  boundaries: number[];
  bytes: Buffer;
}

/** Allows about as many buckets as postings. Keys are skewed, so a bucket in use holds 4 to 10. */
export function chooseBucketShift(postingCount: number): number {
  if (postingCount < SMALL_SEGMENT_POSTING_COUNT) return MAX_BUCKET_SHIFT;
  const bucketBits = Math.round(Math.log2(postingCount));
  return Math.max(0, KEY_BITS - bucketBits);
}

export function getPostingSize(bucketShift: number): number {
  return VALUE_SIZE + Math.ceil(bucketShift / 8);
}

export function encodeBuckets({ keys, values }: Postings, bucketShift: number): EncodedBuckets {
  const postingSize = getPostingSize(bucketShift);
  const lowKeyMask = (1 << bucketShift) - 1;
  const bytes = Buffer.alloc(keys.length * postingSize);
  const buckets: number[] = [];
  const boundaries: number[] = [];

  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const order = sortIndexesByKey(keys);
  for (let rank = 0, previousBucket = -1; rank < order.length; rank++) {
    const key = keys[order[rank]];
    const byteIndex = rank * postingSize;
    if (key >>> bucketShift !== previousBucket) {
      previousBucket = key >>> bucketShift;
      buckets.push(previousBucket);
      boundaries.push(byteIndex);
    }
    view.setUint32(byteIndex, values[order[rank]], true);
    if (bucketShift > 0) bytes[byteIndex + VALUE_SIZE] = key & lowKeyMask;
    if (bucketShift > 8) bytes[byteIndex + VALUE_SIZE + 1] = (key & lowKeyMask) >>> 8;
  }
  return { buckets, boundaries: [...boundaries, bytes.length], bytes };
}

/** Decodes consecutive buckets, each after its header. */
export function decodeBuckets(bytes: Buffer, bucketShift: number): Postings {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const postingSize = getPostingSize(bucketShift);
  const keys = new Uint32Array(Math.floor(bytes.length / postingSize));
  const values = new Uint32Array(keys.length);
  let postingCount = 0;

  for (let byteIndex = 0; byteIndex < bytes.length;) {
    const firstKey = view.getInt32(byteIndex) << bucketShift;
    const endIndex = byteIndex + HEADER_SIZE + view.getInt32(byteIndex + 4);
    for (byteIndex += HEADER_SIZE; byteIndex < endIndex; byteIndex += postingSize) {
      let key = firstKey;
      if (bucketShift > 0) key |= bytes[byteIndex + VALUE_SIZE];
      if (bucketShift > 8) key |= bytes[byteIndex + VALUE_SIZE + 1] << 8;
      keys[postingCount] = key;
      values[postingCount++] = view.getUint32(byteIndex, true);
    }
  }
  return { keys: keys.subarray(0, postingCount), values: values.subarray(0, postingCount) };
}
