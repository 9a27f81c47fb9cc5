import type { DBSchema, IDBPDatabase } from 'idb';

import type { PendingChange, PlayRow } from './history-storage';

export const SCHEMA_VERSION = 1;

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
  metadata: { key: 'syncCursor' | 'revision'; value: string | null };
}

export type HistoryDatabase = IDBPDatabase<HistorySchema>;

export function createSchema(database: HistoryDatabase): void {
  database.createObjectStore('plays', { keyPath: 'id' }).createIndex('byTime', ['playedAt', 'id']);
  database.createObjectStore('queue');
  database.createObjectStore('metadata');
}
