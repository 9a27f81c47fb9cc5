import type { DBSchema, IDBPDatabase, IDBPTransaction, StoreNames } from 'idb';

import type { PendingChange, PlayRow } from './history-storage';
import { listBlockEdits, type SearchBlock } from './search-blocks';

export const SCHEMA_VERSION = 2;

export type QueueKey = [pendingChange: PendingChange, id: string];

export interface HistorySchema extends DBSchema {
  plays: {
    key: string;
    value: PlayRow;
    // IndexedDB leaves tombstones out of this index, because their playedAt is null.
    indexes: { byTime: [number, string] };
  };
  // Not an index of plays: Chromium removes outdated index entries lazily, so each poll would scan
  // every play that has been uploaded.
  queue: { key: QueueKey; value: null };
  searchBlocks: { key: number; value: SearchBlock };
  // 'revision' changes with the search blocks, which tells every window that its copy is stale.
  metadata: { key: 'syncCursor' | 'revision'; value: string | null };
}

export type HistoryDatabase = IDBPDatabase<HistorySchema>;

type UpgradeTransaction = IDBPTransaction<
  HistorySchema,
  StoreNames<HistorySchema>[],
  'versionchange'
>;

function createVersion1({ db }: UpgradeTransaction): void {
  db.createObjectStore('plays', { keyPath: 'id' }).createIndex('byTime', ['playedAt', 'id']);
  db.createObjectStore('queue');
  db.createObjectStore('metadata');
}

async function addSearchBlocks(transaction: UpgradeTransaction): Promise<void> {
  const blocks = transaction.db.createObjectStore('searchBlocks');
  const edits = listBlockEdits([], await transaction.objectStore('plays').getAll());
  await Promise.all(edits.map(({ key, apply }) => blocks.put(apply(undefined), key)));
}

/** A failed request aborts `transaction`, which keeps `oldVersion` and fails the opening. */
export async function upgradeSchema(
  transaction: UpgradeTransaction,
  oldVersion: number,
): Promise<void> {
  if (oldVersion < 1) createVersion1(transaction);
  if (oldVersion < 2) await addSearchBlocks(transaction);
}
