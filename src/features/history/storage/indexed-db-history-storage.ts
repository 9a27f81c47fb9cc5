import { deleteDB, openDB } from 'idb';

import { createSerialQueue } from '@/lib/serial-queue';

import {
  applyRowUpdate,
  type HistoryStorage,
  type LiveRow,
  type PlayRow,
  type RowQuery,
} from './history-storage';
import {
  createSchema,
  SCHEMA_VERSION,
  type HistoryDatabase,
  type HistorySchema,
  type QueueKey,
} from './indexed-db-schema';
import { searchRowIndex, updateRowIndex, type IndexedRow } from './row-index';

async function readPage(db: HistoryDatabase, { after, limit }: RowQuery): Promise<LiveRow[]> {
  const range = after && IDBKeyRange.upperBound([after.playedAt, after.id], true);
  const rows: LiveRow[] = [];
  let cursor = await db.transaction('plays').store.index('byTime').openCursor(range, 'prev');
  while (cursor && rows.length < limit) {
    rows.push(cursor.value as IndexedRow);
    cursor = await cursor.continue();
  }
  return rows;
}

function getQueueKeys(rows: PlayRow[]): QueueKey[] {
  return rows.flatMap(({ pendingChange, id }): QueueKey[] =>
    pendingChange ? [[pendingChange, id]] : [],
  );
}

export function createIndexedDbHistoryStorage(databaseName: string): HistoryStorage {
  const enqueue = createSerialQueue();
  let database: HistoryDatabase | null = null;
  // IndexedDB has no substring query, so a search scans this copy. Every write stores a new
  // revision, which tells a window that another window has made its copy stale.
  let searchCache: { revision: string | null | undefined; rows: IndexedRow[] } | null = null;

  function closeDatabase(): void {
    database?.close();
    database = null;
    searchCache = null;
  }

  function withDatabase<Result>(task: (db: HistoryDatabase) => Promise<Result>): Promise<Result> {
    return enqueue(async () => {
      database ??= await openDB<HistorySchema>(databaseName, SCHEMA_VERSION, {
        upgrade: createSchema,
        blocking: closeDatabase,
        terminated: closeDatabase,
      });
      return task(database);
    });
  }

  async function loadSearchRows(db: HistoryDatabase): Promise<IndexedRow[]> {
    const transaction = db.transaction(['plays', 'metadata']);
    const revision = await transaction.objectStore('metadata').get('revision');
    if (searchCache === null || searchCache.revision !== revision) {
      const rows = await transaction.objectStore('plays').getAll();
      searchCache = { revision, rows: updateRowIndex([], rows) };
    }
    return searchCache.rows;
  }

  return {
    listLiveRows: (query) =>
      withDatabase(async (db) =>
        query.terms.length > 0 || searchCache !== null
          ? searchRowIndex(await loadSearchRows(db), query)
          : readPage(db, query),
      ),
    async prepareSearch() {
      await withDatabase(loadSearchRows);
    },
    listPendingRows: (pendingChange, limit) =>
      withDatabase(async (db) => {
        const transaction = db.transaction(['plays', 'queue']);
        // An array sorts after every string.
        const range = IDBKeyRange.bound([pendingChange], [pendingChange, []]);
        const keys = await transaction.objectStore('queue').getAllKeys(range, limit);
        const plays = transaction.objectStore('plays');
        const rows = await Promise.all(keys.map(([, id]) => plays.get(id)));
        return rows.filter((row) => row !== undefined);
      }),
    listIds: () => withDatabase((db) => db.getAllKeys('plays')),
    updateRows: (ids, update) =>
      withDatabase(async (db) => {
        const transaction = db.transaction(['plays', 'queue', 'metadata'], 'readwrite');
        const plays = transaction.objectStore('plays');
        const queue = transaction.objectStore('queue');
        const metadata = transaction.objectStore('metadata');
        const previousRevision = await metadata.get('revision');
        const results = await Promise.all(ids.map((id) => plays.get(id)));
        const storedRows = results.filter((row) => row !== undefined);
        const updatedRows = applyRowUpdate(ids, storedRows, update);
        if (updatedRows.length === 0) return 0;

        const updatedIds = new Set(updatedRows.map((row) => row.id));
        const replacedRows = storedRows.filter((row) => updatedIds.has(row.id));
        const revision = Math.random().toString(36);
        await Promise.all([
          ...updatedRows.map((row) => plays.put(row)),
          ...getQueueKeys(replacedRows).map((key) => queue.delete(key)),
          ...getQueueKeys(updatedRows).map((key) => queue.put(null, key)),
          metadata.put(revision, 'revision'),
          transaction.done,
        ]);
        if (searchCache !== null && searchCache.revision === previousRevision) {
          searchCache = { revision, rows: updateRowIndex(searchCache.rows, updatedRows) };
        }
        return updatedRows.length;
      }),
    getSyncCursor: () =>
      withDatabase(async (db) => (await db.get('metadata', 'syncCursor')) ?? null),
    setSyncCursor: (cursor) =>
      withDatabase(async (db) => {
        await db.put('metadata', cursor, 'syncCursor');
      }),
    destroy: () =>
      enqueue(() => {
        closeDatabase();
        return deleteDB(databaseName);
      }),
  };
}
