import { sql, type Selectable } from 'kysely';
import type { Database } from '../db/database.ts';
import { getRecordId, mergeBatch, type RecordVersion, type StoredRecord } from './merge-record.ts';
import { MAX_RECORDS_PER_PAGE } from './schemas.ts';
import type { SyncTables } from './tables.ts';

/** What a row and its index entries take besides the key and the value. */
const ROW_OVERHEAD_BYTES = 160;

interface WriteResult {
  superseded: RecordVersion[];
  addedBytes: number;
  groupBytes: number;
}

function toStoredRecord(row: Selectable<SyncTables['sync_records']>): StoredRecord {
  const { kind, key, value, sequence } = row;
  return { kind, key, value, sequence, updatedAt: row.updated_at.getTime() };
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
  const stored = await findRecords(trx, groupId, incoming);
  const previousSequence = await findLastSequence(trx, groupId);
  const { changed, superseded, lastSequence } = mergeBatch(stored, incoming, previousSequence);
  const addedBytes = changed.reduce(
    (sum, record) => sum + getByteCount(record) - getByteCount(stored.get(getRecordId(record))),
    0,
  );

  await upsertRecords(trx, groupId, changed);
  const group = await trx
    .updateTable('sync_groups')
    .set({ last_sequence: lastSequence, stored_bytes: sql`stored_bytes + ${addedBytes}` })
    .where('id', '=', groupId)
    .returning('stored_bytes')
    .executeTakeFirstOrThrow();
  return { superseded, addedBytes, groupBytes: Number(group.stored_bytes) };
}

/** Copies the records that only `fromGroupId` has. Two equal values keep the later time. */
async function copyMissingRecords(
  trx: Database,
  fromGroupId: string,
  toGroupId: string,
): Promise<void> {
  const sequenceOffset = await findLastSequence(trx, toGroupId);
  const lastSequence = sequenceOffset + (await findLastSequence(trx, fromGroupId));
  await sql`
    with written as (
      insert into sync_records as stored (group_id, kind, key, sequence, value, updated_at)
      select ${toGroupId}, kind, key, sequence + ${sequenceOffset}, value, updated_at
      from sync_records where group_id = ${fromGroupId}
      on conflict (group_id, kind, key) do update set updated_at = excluded.updated_at
      where stored.value = excluded.value and stored.updated_at < excluded.updated_at
      returning sequence, ${ROW_OVERHEAD_BYTES} + octet_length(key) + octet_length(value) as byte_count
    )
    update sync_groups
    set last_sequence = ${lastSequence}, stored_bytes = stored_bytes + (
      select coalesce(sum(byte_count), 0) from written where sequence > ${sequenceOffset}
    )
    where id = ${toGroupId}`.execute(trx);
}

/** Lists the records of `fromGroupId` that have another value in `toGroupId`. */
async function listConflicts(
  trx: Database,
  fromGroupId: string,
  toGroupId: string,
): Promise<StoredRecord[]> {
  const { rows } = await sql<Selectable<SyncTables['sync_records']>>`
    select * from sync_records as incoming
    where group_id = ${fromGroupId} and value <> (
      select value from sync_records
      where group_id = ${toGroupId} and kind = incoming.kind and key = incoming.key
    )`.execute(trx);
  return rows.map(toStoredRecord);
}

/** Merges all records of one locked group into another. Only conflicts pass through this process. */
export async function mergeGroupRecords(
  trx: Database,
  fromGroupId: string,
  toGroupId: string,
): Promise<void> {
  const conflicts = await listConflicts(trx, fromGroupId, toGroupId);
  for (let start = 0; start < conflicts.length; start += MAX_RECORDS_PER_PAGE) {
    await writeRecords(trx, toGroupId, conflicts.slice(start, start + MAX_RECORDS_PER_PAGE));
  }
  await copyMissingRecords(trx, fromGroupId, toGroupId);
}
