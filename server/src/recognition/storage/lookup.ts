import { sql } from 'kysely';
import type { Database } from '../../db/database.ts';
import type { Postings } from '../matching/postings.ts';
import { HASH_VERSION } from '../matching/triplet-hash.ts';
import { decodeBuckets, getPostingSize } from './bucket-codec.ts';
import { CHUNK_FRAME_COUNT, type Chunk } from './chunks.ts';
import { aggregatedBuckets, type Segment } from './segments.ts';
import { hasOwner, toIntegerArray } from './sql.ts';

/** Compaction keeps an owner below this number. During a bulk import the smallest segments wait for it. */
const MAX_SEGMENTS_PER_OWNER = 32;
/** A segment up to this size (12 hours) is read without the limit, which it does not reach and whose ranking takes time. */
const MAX_UNLIMITED_POSTING_COUNT = 4_000_000;

interface BucketsRow {
  buckets: string | null;
}

export interface SegmentSpan {
  segmentId: number;
  /** Selects the recording. */
  position: number;
  startPosition: number;
  endPosition: number;
}

export interface RecordingExcerpt {
  recordingId: number;
  /** The position of the recording's first frame on the segment's timeline. */
  startPosition: number;
  chunks: Chunk[];
}

/** Returns the public segments and those of `ownerId`. */
export async function findVisibleSegments(
  db: Database,
  ownerId: string | null,
): Promise<Segment[]> {
  const selections = [...new Set([null, ownerId])].map(
    (owner) => sql`(
      select * from index_segments where ${hasOwner(owner)} and hash_version = ${HASH_VERSION}
      order by frame_count desc limit ${MAX_SEGMENTS_PER_OWNER})`,
  );
  return (await sql<Segment>`${sql.join(selections, sql` union all `)}`.execute(db)).rows;
}

/**
 * Reads the buckets that hold `keys`, which must be ascending. When they hold more than
 * `maxPostingCount` postings it leaves out the largest: a common key costs most and says least.
 */
export async function readPostings(
  db: Database,
  segment: Segment,
  keys: Uint32Array,
  maxPostingCount: number,
): Promise<Postings> {
  const buckets = keys
    .map((key) => key >>> segment.bucket_shift)
    .filter((bucket, index, all) => bucket !== all[index - 1]);
  // The subqueries hide both values from the planner. It would estimate each array element, and it takes
  // a segment that is newer than its statistics for a few rows, which it scans and compares with every element.
  const probedRows = sql`
    select bucket, postings, length(postings) as size from index_buckets
    where segment_id = (select ${segment.id}::int) and bucket = any((select ${toIntegerArray(buckets)})::int[])`;
  const maxSize = maxPostingCount * getPostingSize(segment.bucket_shift);
  const statement =
    segment.posting_count <= MAX_UNLIMITED_POSTING_COUNT
      ? sql<BucketsRow>`select ${aggregatedBuckets} as buckets from (${probedRows}) as probed`
      : sql<BucketsRow>`
          with probed as materialized (${probedRows}),
          totals as (select size, sum(sum(size)) over (order by size) as total_size from probed group by size)
          select ${aggregatedBuckets} as buckets from probed
          where size <= (select max(size) from totals where total_size <= ${maxSize})`;
  const { rows } = await statement.execute(db);
  return decodeBuckets(Buffer.from(rows[0].buckets ?? '', 'base64'), segment.bucket_shift);
}

/** Returns the part of a recording that each span covers, or undefined where the recording was deleted. */
export async function readExcerpts(
  db: Database,
  spans: SegmentSpan[],
): Promise<(RecordingExcerpt | undefined)[]> {
  const columns = (['segmentId', 'position', 'startPosition', 'endPosition'] as const).map((name) =>
    toIntegerArray(spans.map((span) => Math.round(span[name]))),
  );
  const { rows } = await sql<Chunk & { span_number: string; id: number; start_position: number }>`
    select span_number, recording.id, recording.start_position, chunk.start_frame, chunk.reference
    from unnest(${sql.join(columns)}) with ordinality as span (segment_id, position, start_position, end_position, span_number)
    cross join lateral (
      select id, start_position, frame_count from recordings
      where segment_id = span.segment_id and start_position <= span.position and frame_count > 0
      order by start_position desc limit 1
    ) as recording
    cross join lateral (
      select start_frame, reference from recording_chunks
      where recording_id = recording.id
        and start_frame > span.start_position - recording.start_position - ${CHUNK_FRAME_COUNT}
        and start_frame <= span.end_position - recording.start_position
      order by start_frame
    ) as chunk
    where span.position < recording.start_position + recording.frame_count`.execute(db);

  const excerpts = new Array<RecordingExcerpt | undefined>(spans.length).fill(undefined);
  for (const row of rows) {
    const spanIndex = Number(row.span_number) - 1;
    excerpts[spanIndex] ??= { recordingId: row.id, startPosition: row.start_position, chunks: [] };
    excerpts[spanIndex].chunks.push(row);
  }
  return excerpts;
}
