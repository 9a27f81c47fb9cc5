import type { SyncApi, SyncRecord } from '@/features/sync/sync-api';
import { ApiError } from '@/lib/api/request-data';

import {
  convertToServerTime,
  getRecordId,
  mergeBatch,
  type StoredRecord,
} from '../../server/src/sync/merge-record';

/** Small, so that a few plays take several pages. */
const PAGE_SIZE = 3;

export type Connection = 'online' | 'offline' | 'losingResponses' | 'unlinked' | 'storageFull';

function toSyncRecord({ kind, key, value, updatedAt }: StoredRecord) {
  const time = new Date(updatedAt).toISOString();
  return { kind, key, value: JSON.parse(value), updatedAt: time } as SyncRecord;
}

/** One sync group in memory. It merges with the server's own code. */
export function createFakeSyncServer() {
  const recordsById = new Map<string, StoredRecord>();
  let lastSequence = 0;
  let groupId = 1;

  function pullRecords(cursor: string | null) {
    if (cursor !== null && !/^\d+\.\d+$/.test(cursor)) throw new ApiError('Bad cursor', 400);
    const [cursorGroupId, cursorSequence] = (cursor ?? '').split('.').map(Number);
    const isFullSync = cursorGroupId !== groupId;
    const afterSequence = isFullSync ? 0 : cursorSequence;
    const newRecords = [...recordsById.values()]
      .filter(({ sequence }) => sequence > afterSequence)
      .sort((first, second) => first.sequence - second.sequence);
    const page = newRecords.slice(0, PAGE_SIZE);
    return {
      records: page.map(toSyncRecord),
      cursor: `${groupId}.${page.at(-1)?.sequence ?? afterSequence}`,
      hasMore: newRecords.length > PAGE_SIZE,
      isFullSync,
    };
  }

  function pushRecords(records: SyncRecord[], sentAt: string) {
    const incoming = records.map((record) => ({
      ...record,
      value: JSON.stringify(record.value),
      updatedAt: convertToServerTime(Date.parse(record.updatedAt), Date.parse(sentAt), Date.now()),
    }));
    const result = mergeBatch(recordsById, incoming, lastSequence);
    for (const record of result.changed) recordsById.set(getRecordId(record), record);
    lastSequence = result.lastSequence;
    return { superseded: result.superseded.map(toSyncRecord) };
  }

  function replaceGroup() {
    recordsById.clear();
    groupId += 1;
  }

  function connect() {
    const link = { state: 'online' as Connection, requests: [] as string[] };

    async function respond<Result>(name: string, handle: () => Result): Promise<Result> {
      link.requests.push(name);
      if (link.state === 'offline') throw new ApiError('Offline', null);
      if (link.state === 'unlinked' && name === 'register') link.state = 'online';
      if (link.state === 'unlinked') throw new ApiError('Unlinked', 401, 'device_unlinked');
      if (link.state === 'storageFull' && name === 'push') throw new ApiError('Full', 409);
      const result = handle();
      if (link.state === 'losingResponses' && name === 'push') throw new ApiError('Lost', null);
      return result;
    }

    const syncApi: SyncApi = {
      pullRecords: (cursor) => respond('pull', () => pullRecords(cursor)),
      pushRecords: (records, sentAt) => respond('push', () => pushRecords(records, sentAt)),
      deleteGroup: () => respond('delete', replaceGroup),
      registerDevice: () => respond('register', () => undefined),
      listDevices: () => respond('list', () => ({ devices: [], recoveryCodeCreatedAt: null })),
      unlinkDevice: () => respond('unlink', () => undefined),
      createLinkCode: () => respond('link', () => ({ code: 'AAAA-AAAA', expiresInSeconds: 600 })),
      createRecoveryCode: () => respond('recovery', () => ({ code: 'AAAA' })),
      redeemCode: () => respond('redeem', () => undefined),
    };
    return { link, syncApi };
  }

  return { connect, replaceGroup };
}

export type FakeSyncServer = ReturnType<typeof createFakeSyncServer>;
