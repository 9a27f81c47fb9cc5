import { sql } from 'kysely';
import type { Database } from '../db/database.ts';
import type { Fingerprint } from '../fingerprint.ts';
import { getFinePitch, getPosition } from './matching/postings.ts';
import { convertPitchShiftToSpeedRatio, MAX_PITCH_SHIFT } from './matching/speed.ts';
import { createProbes, getPostingPitch, type Probe } from './matching/triplet-hash.ts';
import { decodeBuckets } from './storage/bucket-codec.ts';
import { aggregatedBuckets } from './storage/segments.ts';
import { hasOwner, toIntegerArray } from './storage/sql.ts';

export interface RecordingAlignment {
  recordingId: number;
  endFrame: number;
  speedRatio: number;
  confidence: number;
}

const MIN_VOTE_COUNT = 12;

export async function searchIndex(
  db: Database,
  query: Fingerprint,
  ownerId: string | null,
): Promise<RecordingAlignment[]> {
  const probes = new Map<number, Probe>(
    createProbes(query.peaks).map((probe) => [probe.key, probe]),
  );
  const segments = await db
    .selectFrom('index_segments')
    .selectAll()
    .where((eb) => eb.or([hasOwner(null), hasOwner(ownerId)]))
    .execute();
  const alignments: RecordingAlignment[] = [];
  for (const segment of segments) {
    const buckets = toIntegerArray([...probes.keys()].map((key) => key >> segment.bucket_shift));
    const { rows } = await sql<{
      buckets: string | null;
    }>`select ${aggregatedBuckets} as buckets from index_buckets where segment_id = ${segment.id} and bucket = any(${buckets})`.execute(
      db,
    );
    const { keys, values } = decodeBuckets(
      Buffer.from(rows[0].buckets ?? '', 'base64'),
      segment.bucket_shift,
    );
    const cells = new Map<number, number[][]>();
    keys.forEach((key, index) => {
      const probe = probes.get(key);
      if (!probe) return;
      const shift = probe.triplet[0].pitch - getPostingPitch(probe, getFinePitch(values[index]));
      if (Math.abs(shift) > MAX_PITCH_SHIFT) return;
      const position = getPosition(values[index]);
      const end =
        position +
        convertPitchShiftToSpeedRatio(shift) * (query.frameCount - probe.triplet[0].time);
      const cell = Math.round(end / 6);
      cells.set(cell, [...(cells.get(cell) ?? []), [position, end, shift]]);
    });
    const [votes = []] = [...cells.values()].sort((a, b) => b.length - a.length);
    if (votes.length < MIN_VOTE_COUNT) continue;
    const [position, end, shift] = [0, 1, 2].map(
      (column) => votes.reduce((sum, vote) => sum + vote[column], 0) / votes.length,
    );
    const recording = await db
      .selectFrom('recordings')
      .selectAll()
      .where('segment_id', '=', segment.id)
      .where('start_position', '<=', Math.round(position))
      .orderBy('start_position', 'desc')
      .executeTakeFirst();
    if (recording)
      alignments.push({
        recordingId: recording.id,
        endFrame: end - recording.start_position,
        speedRatio: convertPitchShiftToSpeedRatio(shift),
        confidence: votes.length / (votes.length + MIN_VOTE_COUNT),
      });
  }
  return alignments.sort((a, b) => b.confidence - a.confidence).slice(0, 1);
}
