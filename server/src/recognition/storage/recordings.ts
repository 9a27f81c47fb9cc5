import { sql } from 'kysely';
import type { Database } from '../../db/database.ts';
import { decodeReference, type Fingerprint } from '../../fingerprint.ts';
import { hashReference } from '../matching/triplet-hash.ts';
import { insertChunks } from './chunks.ts';
import { createSegment, deleteSegments, insertPostings, lockOwnerSegments } from './segments.ts';
import { withTransaction } from './sql.ts';

export interface NewRecording {
  /** The result of `createReferenceBuilder().finish()` or `sliceReference`. */
  reference: Uint8Array;
  /** Null for the public catalog. */
  ownerId: string | null;
}

/** Writes a segment that holds one recording, and returns its id. */
export async function createRecordingSegment(
  trx: Database,
  { peaks, frameCount }: Fingerprint,
  ownerId: string | null,
): Promise<number> {
  const postings = hashReference(peaks);
  const segment = await createSegment(trx, {
    ownerId,
    postingCount: postings.keys.length,
    frameCount,
  });
  await insertPostings(trx, segment, postings);
  return segment.id;
}

/**
 * Stores a recording, which is searchable from the commit on, and returns its id.
 * It gets a segment of its own, so the cost does not depend on the size of the index.
 *
 * @throws FingerprintFormatError
 */
export async function addRecording(
  db: Database,
  { reference, ownerId }: NewRecording,
): Promise<number> {
  const fingerprint = decodeReference(reference);
  return withTransaction(db, async (trx) => {
    const segmentId = await createRecordingSegment(trx, fingerprint, ownerId);
    const { id } = await trx
      .insertInto('recordings')
      .values({
        owner_id: ownerId,
        frame_count: fingerprint.frameCount,
        segment_id: segmentId,
        start_position: 0,
      })
      .returning('id')
      .executeTakeFirstOrThrow();
    await insertChunks(trx, id, reference);
    return id;
  });
}

/** Deletes recordings with their peaks, and the segments that hold no other recording. */
export async function removeRecordings(db: Database, recordingIds: number[]): Promise<void> {
  const isRemoved = sql<boolean>`id = any(${recordingIds})`;
  await withTransaction(db, async (trx) => {
    const owners = await trx
      .selectFrom('recordings')
      .select('owner_id')
      .distinct()
      .where(isRemoved)
      .orderBy('owner_id')
      .execute();
    for (const owner of owners) await lockOwnerSegments(trx, owner.owner_id);

    const { rows: segments } = await sql<{ id: number }>`
      with removed as (delete from recordings where ${isRemoved} returning segment_id, frame_count)
      update index_segments
      set removed_frame_count = removed_frame_count + totals.frame_count
      from (select segment_id, sum(frame_count) as frame_count from removed group by segment_id) as totals
      where id = totals.segment_id
      returning id`.execute(trx);
    const { rows: emptySegments } = await sql<{ id: number }>`
      select changed.id from unnest(${segments.map(({ id }) => id)}::int[]) as changed (id)
      where not exists (select from recordings where segment_id = changed.id)`.execute(trx);
    await deleteSegments(
      trx,
      emptySegments.map(({ id }) => id),
    );
  });
}

/** Gives all recordings of one owner to another. No posting is rewritten. */
export async function transferRecordings(
  db: Database,
  fromOwnerId: string,
  toOwnerId: string,
): Promise<void> {
  await withTransaction(db, async (trx) => {
    await lockOwnerSegments(trx, fromOwnerId);
    for (const table of ['recordings', 'index_segments'] as const) {
      await trx
        .updateTable(table)
        .set({ owner_id: toOwnerId })
        .where('owner_id', '=', fromOwnerId)
        .execute();
    }
  });
}
