import { sql } from 'kysely';
import type { Database } from '../../db/database.ts';
import {
  decodeReference,
  getReferenceFrameCount,
  sliceReference,
  type Peak,
} from '../../fingerprint.ts';
import { groupBy } from '../../group-by.ts';

/** About 8 s, which keeps a chunk below the 2 KB at which PostgreSQL moves a value out of its row. */
export const CHUNK_FRAME_COUNT = 256;

export interface Chunk {
  start_frame: number;
  reference: Uint8Array;
}

export async function insertChunks(
  db: Database,
  recordingId: number,
  reference: Uint8Array,
): Promise<void> {
  const chunkCount = Math.ceil(getReferenceFrameCount(reference) / CHUNK_FRAME_COUNT);
  const rows = Array.from({ length: chunkCount }, (_, chunkIndex) => {
    const startFrame = chunkIndex * CHUNK_FRAME_COUNT;
    const slice = sliceReference(reference, startFrame, startFrame + CHUNK_FRAME_COUNT);
    return { recording_id: recordingId, start_frame: startFrame, reference: Buffer.from(slice) };
  });
  if (rows.length > 0) await db.insertInto('recording_chunks').values(rows).execute();
}

/** Returns the peaks of `chunks`, with times that count from the start of the recording. */
export function decodeChunks(chunks: Chunk[]): Peak[] {
  const peaks: Peak[] = [];
  for (const chunk of chunks) {
    for (const peak of decodeReference(chunk.reference).peaks) {
      peak.time += chunk.start_frame;
      peaks.push(peak);
    }
  }
  return peaks;
}

/** Returns the chunks of each recording that start before `endFrame`, in time order. */
export async function readChunks(
  db: Database,
  recordingIds: number[],
  endFrame: number,
): Promise<Map<number, Chunk[]>> {
  const rows = await db
    .selectFrom('recording_chunks')
    .selectAll()
    .where('recording_id', '=', sql<number>`any(${recordingIds})`)
    .where('start_frame', '<', endFrame)
    .orderBy('recording_id')
    .orderBy('start_frame')
    .execute();
  return groupBy(rows, (row) => row.recording_id);
}
