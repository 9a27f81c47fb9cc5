import type { Caller } from './caller.ts';
import { recordDeviceActivity } from './device-service.ts';
import { consumeStorage, type SyncContext } from './limits.ts';
import { findGroupId, withCallerGroup } from './membership.ts';
import { convertToServerTime, type RecordVersion } from './merge-record.ts';
import { findLastSequence, listRecords, writeRecords } from './record-repository.ts';
import type { PullQuery, PushRequest, PushResult, SyncPage, SyncRecord } from './schemas.ts';

function toSyncRecord({ kind, key, value, updatedAt }: RecordVersion): SyncRecord {
  const time = new Date(updatedAt).toISOString();
  return { kind, key, value: JSON.parse(value), updatedAt: time } as SyncRecord;
}

export function pushRecords(
  context: SyncContext,
  caller: Caller,
  request: PushRequest,
): Promise<PushResult> {
  const receivedAt = context.clock.now().getTime();
  const sentAt = request.sentAt ? Date.parse(request.sentAt) : receivedAt;
  const incoming = request.records.map(({ kind, key, value, updatedAt }) => ({
    kind,
    key,
    value: JSON.stringify(value),
    updatedAt: convertToServerTime(Date.parse(updatedAt), sentAt, receivedAt),
  }));

  return withCallerGroup(context, caller, async (trx, groupId) => {
    const result = await writeRecords(trx, groupId, incoming);
    if (result.addedBytes > 0) await consumeStorage({ ...context, db: trx }, caller, result);
    return { superseded: result.superseded.map(toSyncRecord) };
  });
}

export async function pullRecords(
  context: SyncContext,
  caller: Caller,
  { since = '', limit }: PullQuery,
): Promise<SyncPage> {
  const { db } = context;
  const groupId = await findGroupId(db, caller.installHash);
  if (groupId === null) return { records: [], cursor: null, hasMore: false, isFullSync: true };
  await recordDeviceActivity(context, caller);

  // A cursor of another group follows a merge. One from the future follows a restored backup.
  const [cursorGroupId, cursorSequence] = since.split('.');
  const isFullSync =
    cursorGroupId !== groupId || Number(cursorSequence) > (await findLastSequence(db, groupId));
  const afterSequence = isFullSync ? 0 : Number(cursorSequence);

  const rows = await listRecords(db, groupId, afterSequence, limit + 1);
  const records = rows.slice(0, limit);
  return {
    records: records.map(toSyncRecord),
    cursor: `${groupId}.${records.at(-1)?.sequence ?? afterSequence}`,
    hasMore: rows.length > limit,
    isFullSync,
  };
}
