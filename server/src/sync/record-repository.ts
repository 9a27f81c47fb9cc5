import { sql, type Selectable } from 'kysely';
import type { Database } from '../db/database.ts';
import { mergeRecord, type RecordVersion } from './merge-record.ts';
import type { SyncTables } from './tables.ts';

/** What a row and its index entries take besides the key and the value. */
const ROW_OVERHEAD_BYTES = 160;

export type StoredRecord = RecordVersion & { sequence: number };

export interface WriteResult {
  /** Stored records that won against an incoming one with another value. */
  superseded: RecordVersion[];
  addedBytes: number;
  groupBytes: number;
}

function toStoredRecord(row: Selectable<SyncTables['sync_records']>): StoredRecord {
  const { kind, key, value, sequence } = row;
  return { kind, key, value, sequence, updatedAt: row.updated_at.getTime() };
}

function getRecordId({ kind, key }: RecordVersion): string {
  return `${kind}/${key}`;
}

function getByteCount(record: RecordVersion | undefined): number {
  return record ? ROW_OVERHEAD_BYTES + Buffer.byteLength(record.key + record.value) : 0;
}

export async function findLastSequence(db: Database, groupId: string): Promise<number> {
  const group = await db
    .selectFrom('sync_groups')
    .select('last_sequence')
    .where('id', '=', groupId)
    .executeTakeFirst();
  return group?.last_sequence ?? 0;
}

export async function listRecords(
  db: Database,
  groupId: string,
  afterSequence: number,
  limit: number,
): Promise<StoredRecord[]> {
  const rows = await db
    .selectFrom('sync_records')
    .selectAll()
    .where('group_id', '=', groupId)
    .where('sequence', '>', afterSequence)
    .orderBy('sequence')
    .limit(limit)
    .execute();
  return rows.map(toStoredRecord);
}

async function findRecords(
  db: Database,
  groupId: string,
  records: RecordVersion[],
): Promise<Map<string, StoredRecord>> {
  // LIMIT forces an index lookup per key. As a join, the planner scans a group that has just grown.
  const { rows } = await sql<Selectable<SyncTables['sync_records']>>`
    select stored.*
    from unnest(${records.map(({ kind }) => kind)}::text[], ${records.map(({ key }) => key)}::text[])
      as incoming (kind, key),
    lateral (
      select * from sync_records
      where group_id = ${groupId} and kind = incoming.kind and key = incoming.key limit 1
    ) as stored`.execute(db);
  return new Map(rows.map(toStoredRecord).map((record) => [getRecordId(record), record]));
}

async function upsertRecords(
  db: Database,
  groupId: string,
  records: StoredRecord[],
): Promise<void> {
  await sql`
    insert into sync_records (group_id, kind, key, sequence, value, updated_at)
    select ${groupId}, * from unnest(
      ${records.map(({ kind }) => kind)}::text[],
      ${records.map(({ key }) => key)}::text[],
      ${records.map(({ sequence }) => sequence)}::integer[],
      ${records.map(({ value }) => value)}::text[],
      ${records.map(({ updatedAt }) => new Date(updatedAt).toISOString())}::timestamptz[]
    )
    on conflict (group_id, kind, key) do update
    set sequence = excluded.sequence, value = excluded.value, updated_at = excluded.updated_at
  `.execute(db);
}

/**
 * Merges `incoming` into a group. `trx` must hold the group's lock: sequence numbers then become
 * visible in ascending order, so a cursor never passes a row that commits later.
 */
export async function writeRecords(
  trx: Database,
  groupId: string,
  incoming: RecordVersion[],
): Promise<WriteResult> {
  const records = await findRecords(trx, groupId, incoming);
  const changedRecords = new Map<string, StoredRecord>();
  const superseded: RecordVersion[] = [];
  let lastSequence = await findLastSequence(trx, groupId);
  let addedBytes = 0;

  for (const record of incoming) {
    const id = getRecordId(record);
    const stored = records.get(id);
    const hasSameValue = stored?.value === record.value;
    if (stored && mergeRecord(stored, record) === stored) {
      if (!hasSameValue) superseded.push(stored);
      continue;
    }
    // A retried upload keeps its sequence number, so no device downloads it twice.
    if (!hasSameValue) lastSequence += 1;
    const changed = { ...record, sequence: hasSameValue ? stored.sequence : lastSequence };
    records.set(id, changed);
    changedRecords.set(id, changed);
    addedBytes += getByteCount(changed) - getByteCount(stored);
  }

  await upsertRecords(trx, groupId, [...changedRecords.values()]);
  const group = await trx
    .updateTable('sync_groups')
    .set({ last_sequence: lastSequence, stored_bytes: sql`stored_bytes + ${addedBytes}` })
    .where('id', '=', groupId)
    .returning('stored_bytes')
    .executeTakeFirstOrThrow();
  return { superseded, addedBytes, groupBytes: Number(group.stored_bytes) };
}
