import { sql, type RawBuilder, type Selectable } from 'kysely';
import type { Database } from '../../db/database.ts';
import type { Postings } from '../matching/postings.ts';
import { HASH_VERSION } from '../matching/triplet-hash.ts';
import type { IndexSegmentsTable } from '../tables.ts';
import { chooseBucketShift, encodeBuckets } from './bucket-codec.ts';
import { toIntegerArray } from './sql.ts';

export type Segment = Selectable<IndexSegmentsTable>;

export interface NewSegment {
  ownerId: string | null;
  postingCount: number;
  frameCount: number;
}

/** The selected buckets as one base64 value for `decodeBuckets`. The driver's cost is per row, and hex is larger. */
export const aggregatedBuckets = sql<string | null>`
  encode(string_agg(int4send(bucket) || int4send(length(postings)) || postings, ''), 'base64')`;

export function createSegment(
  db: Database,
  { ownerId, postingCount, frameCount }: NewSegment,
): Promise<Segment> {
  return db
    .insertInto('index_segments')
    .values({
      owner_id: ownerId,
      hash_version: HASH_VERSION,
      bucket_shift: chooseBucketShift(postingCount),
      posting_count: postingCount,
      frame_count: frameCount,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** All postings of one bucket must arrive in one call. */
export async function insertPostings(
  db: Database,
  segment: Segment,
  postings: Postings,
): Promise<void> {
  const { buckets, boundaries, bytes } = encodeBuckets(postings, segment.bucket_shift);
  await sql`
    insert into index_buckets (segment_id, bucket, postings)
    select ${segment.id}, bucket, substring(${bytes}::bytea from start_index + 1 for end_index - start_index)
    from unnest(${toIntegerArray(buckets)}, ${toIntegerArray(boundaries.slice(0, -1))}, ${toIntegerArray(boundaries.slice(1))})
      as encoded (bucket, start_index, end_index)`.execute(db);
}

export async function deleteSegments(db: Database, segmentIds: number[]): Promise<void> {
  await db
    .deleteFrom('index_buckets')
    .where('segment_id', '=', sql<number>`any(${segmentIds})`)
    .execute();
  await db
    .deleteFrom('index_segments')
    .where('id', '=', sql<number>`any(${segmentIds})`)
    .execute();
}

/** Serializes the transactions that change the existing segments of one owner. */
export async function lockOwnerSegments(trx: Database, ownerId: string | null): Promise<void> {
  await sql`select pg_advisory_xact_lock(${getLockKey(ownerId)})`.execute(trx);
}

export async function tryLockOwnerSegments(
  trx: Database,
  ownerId: string | null,
): Promise<boolean> {
  const { rows } = await sql<{ is_locked: boolean }>`
    select pg_try_advisory_xact_lock(${getLockKey(ownerId)}) as is_locked`.execute(trx);
  return rows[0].is_locked;
}

// Advisory locks belong to the database, so the table's oid keeps schemas apart.
function getLockKey(ownerId: string | null): RawBuilder<unknown> {
  return sql`'index_segments'::regclass::oid::int, hashtext(${ownerId ?? 'public'})`;
}
