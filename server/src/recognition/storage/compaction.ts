import type { Database } from '../../db/database.ts';
import { groupBy } from '../../group-by.ts';
import { HASH_VERSION } from '../matching/triplet-hash.ts';
import { decodeChunks, readChunks } from './chunks.ts';
import { selectSegmentsToMerge } from './merge-policy.ts';
import { mergeSegments } from './merge.ts';
import { createRecordingSegment } from './recordings.ts';
import { deleteSegments, tryLockOwnerSegments, type Segment } from './segments.ts';
import { hasOwner } from './sql.ts';

function isOutdated(segment: Segment): boolean {
  return segment.hash_version < HASH_VERSION;
}

/** Hashes the recordings of `segment` again from their stored peaks. */
async function rehashSegment(trx: Database, segment: Segment, signal?: AbortSignal): Promise<void> {
  const recordings = await trx
    .selectFrom('recordings')
    .selectAll()
    .where('segment_id', '=', segment.id)
    .execute();
  for (const { id, frame_count: frameCount } of recordings) {
    signal?.throwIfAborted();
    const chunksByRecording = await readChunks(trx, [id], frameCount);
    const peaks = decodeChunks(chunksByRecording.get(id) ?? []);
    const segmentId = await createRecordingSegment(trx, { peaks, frameCount }, segment.owner_id);
    await trx
      .updateTable('recordings')
      .set({ segment_id: segmentId, start_position: 0 })
      .where('id', '=', id)
      .execute();
  }
  await deleteSegments(trx, [segment.id]);
}

/** Does one rehash or merge. Returns false when none is due or another transaction holds the owner's lock. */
async function runCompactionStep(
  trx: Database,
  ownerId: string | null,
  signal?: AbortSignal,
): Promise<boolean> {
  if (!(await tryLockOwnerSegments(trx, ownerId))) return false;
  const segments = await trx
    .selectFrom('index_segments')
    .selectAll()
    .where(hasOwner(ownerId))
    .where('hash_version', '<=', HASH_VERSION)
    .execute();

  const outdatedSegment = segments.find(isOutdated);
  if (outdatedSegment) {
    await rehashSegment(trx, outdatedSegment, signal);
    return true;
  }
  const sources = selectSegmentsToMerge(segments);
  if (sources.length > 0) await mergeSegments(trx, sources, signal);
  return sources.length > 0;
}

async function findOwnersToCompact(db: Database): Promise<(string | null)[]> {
  const allSegments = await db.selectFrom('index_segments').selectAll().execute();
  return [...groupBy(allSegments, (segment) => segment.owner_id)]
    .filter(
      ([, segments]) => segments.some(isOutdated) || selectSegmentsToMerge(segments).length > 0,
    )
    .map(([ownerId]) => ownerId);
}

/**
 * Merges small segments, because a query's cost grows with their number. Call it after a bulk import.
 * Queries and `addRecording` continue meanwhile, and several processes may call it at once.
 * `signal` rolls the running merge back.
 */
export async function compactIndex(db: Database, signal?: AbortSignal): Promise<void> {
  for (const ownerId of await findOwnersToCompact(db)) {
    let hasChanged = true;
    while (hasChanged)
      hasChanged = await db.transaction().execute((trx) => runCompactionStep(trx, ownerId, signal));
  }
}
