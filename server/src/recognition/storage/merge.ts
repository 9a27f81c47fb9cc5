import { sql } from 'kysely';
import type { Database } from '../../db/database.ts';
import {
  createPostingValue,
  getFinePitch,
  getPosition,
  type Postings,
} from '../matching/postings.ts';
import { KEY_BITS } from '../matching/triplet-hash.ts';
import { decodeBuckets, MAX_BUCKET_SHIFT } from './bucket-codec.ts';
import {
  aggregatedBuckets,
  createSegment,
  deleteSegments,
  insertPostings,
  type Segment,
} from './segments.ts';
import { toIntegerArray } from './sql.ts';

/** Bounds the memory of a merge and the time for which it blocks the event loop. */
const MIN_POSTINGS_PER_STEP = 50_000;
/** Each step reads from every source, so the thousands of segments of a bulk import take longer steps. */
const POSTINGS_PER_SOURCE_AND_STEP = 100;

interface Move {
  recordingId: number;
  frameCount: number;
  oldPosition: number;
  newPosition: number;
}

interface Layout {
  /** In ascending order of position. */
  movesBySegment: Map<number, Move[]>;
  frameCount: number;
}

/** Lays the recordings of `segmentIds` end to end on a new timeline. */
async function planLayout(trx: Database, segmentIds: number[]): Promise<Layout> {
  const recordings = await trx
    .selectFrom('recordings')
    .selectAll()
    .where('segment_id', '=', sql<number>`any(${segmentIds})`)
    .orderBy('segment_id')
    .orderBy('start_position')
    .orderBy('frame_count')
    .execute();
  const movesBySegment = new Map<number, Move[]>(segmentIds.map((id) => [id, []]));
  let frameCount = 0;
  for (const recording of recordings) {
    movesBySegment.get(recording.segment_id)?.push({
      recordingId: recording.id,
      frameCount: recording.frame_count,
      oldPosition: recording.start_position,
      newPosition: frameCount,
    });
    frameCount += recording.frame_count;
  }
  return { movesBySegment, frameCount };
}

/** Returns the move of the recording at `position`, or undefined when that recording was deleted. */
function findMove(moves: Move[], position: number): Move | undefined {
  let low = 0;
  let high = moves.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (moves[middle].oldPosition <= position) low = middle + 1;
    else high = middle;
  }
  if (low === 0) return undefined;
  const move = moves[low - 1];
  return position < move.oldPosition + move.frameCount ? move : undefined;
}

/** Reads the postings with keys from `startKey` up to `endKey`, with their positions in `layout`. */
async function readMovedPostings(
  trx: Database,
  layout: Layout,
  startKey: number,
  endKey: number,
): Promise<Postings> {
  const { rows } = await sql<{ id: number; bucket_shift: number; buckets: string | null }>`
    select id, bucket_shift, (
      select ${aggregatedBuckets} from index_buckets
      where segment_id = index_segments.id
        and bucket >= ${startKey}::int >> bucket_shift and bucket < ${endKey}::int >> bucket_shift
    ) as buckets
    from index_segments where id = any(${toIntegerArray([...layout.movesBySegment.keys()])})`.execute(
    trx,
  );

  const sources = rows.map((row) => ({
    moves: layout.movesBySegment.get(row.id) ?? [],
    ...decodeBuckets(Buffer.from(row.buckets ?? '', 'base64'), row.bucket_shift),
  }));
  const movedKeys = new Uint32Array(sources.reduce((count, { keys }) => count + keys.length, 0));
  const movedValues = new Uint32Array(movedKeys.length);
  let movedCount = 0;
  for (const { moves, keys, values } of sources) {
    for (let index = 0; index < keys.length; index++) {
      const position = getPosition(values[index]);
      const move = findMove(moves, position);
      if (!move) continue;
      movedKeys[movedCount] = keys[index];
      movedValues[movedCount++] = createPostingValue(
        position - move.oldPosition + move.newPosition,
        getFinePitch(values[index]),
      );
    }
  }
  return { keys: movedKeys.subarray(0, movedCount), values: movedValues.subarray(0, movedCount) };
}

/** Replaces segments of one owner by a single one, without the postings of deleted recordings. */
export async function mergeSegments(
  trx: Database,
  sources: Segment[],
  signal?: AbortSignal,
): Promise<void> {
  const sourceIds = sources.map(({ id }) => id);
  const layout = await planLayout(trx, sourceIds);
  const sourcePostingCount = sources.reduce((sum, source) => sum + source.posting_count, 0);
  const segment = await createSegment(trx, {
    ownerId: sources[0].owner_id,
    postingCount: sourcePostingCount,
    frameCount: layout.frameCount,
  });

  // A step covers whole buckets of every segment.
  const postingsPerStep = Math.max(
    MIN_POSTINGS_PER_STEP,
    POSTINGS_PER_SOURCE_AND_STEP * sources.length,
  );
  const stepBits = Math.max(0, Math.ceil(Math.log2(sourcePostingCount / postingsPerStep)));
  const keysPerStep = 2 ** Math.max(MAX_BUCKET_SHIFT, KEY_BITS - stepBits);
  let postingCount = 0;
  for (let startKey = 0; startKey < 2 ** KEY_BITS; startKey += keysPerStep) {
    signal?.throwIfAborted();
    const postings = await readMovedPostings(trx, layout, startKey, startKey + keysPerStep);
    await insertPostings(trx, segment, postings);
    postingCount += postings.keys.length;
  }

  const moves = [...layout.movesBySegment.values()].flat();
  await sql`
    update recordings set segment_id = ${segment.id}, start_position = moved.start_position
    from unnest(${toIntegerArray(moves.map((move) => move.recordingId))}, ${toIntegerArray(moves.map((move) => move.newPosition))})
      as moved (id, start_position)
    where recordings.id = moved.id`.execute(trx);
  await trx
    .updateTable('index_segments')
    .set({ posting_count: postingCount })
    .where('id', '=', segment.id)
    .execute();
  await deleteSegments(trx, sourceIds);
}
