import { deleteDB, openDB, type DBSchema, type IDBPDatabase } from 'idb';

import {
  applyRowUpdate,
  type HistoryStorage,
  type LiveRow,
  type PendingChange,
  type PlayRow,
  type RowQuery,
} from './history-storage';
import { searchRowIndex, updateRowIndex, type IndexedRow } from './row-index';
import { createSerialQueue } from './serial-queue';

const SCHEMA_VERSION = 1;

interface HistorySchema extends DBSchema {
  plays: {
    key: string;
    value: PlayRow;
    // IndexedDB leaves a row out of an index when its key is null.
    indexes: { byTime: [number, string]; byPendingChange: PendingChange };
  };
  metadata: { key: 'syncCursor' | 'revision'; value: string | null };
}

type HistoryDatabase = IDBPDatabase<HistorySchema>;

function createSchema(database: HistoryDatabase): void {
  const plays = database.createObjectStore('plays', { keyPath: 'id' });
  plays.createIndex('byTime', ['playedAt', 'id']);
  plays.createIndex('byPendingChange', 'pendingChange');
  database.createObjectStore('metadata');
}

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
        query.terms.length > 0
          ? searchRowIndex(await loadSearchRows(db), query)
          : readPage(db, query),
      ),
    async prepareSearch() {
      await withDatabase(loadSearchRows);
    },
    listPendingRows: (pendingChange, limit) =>
      withDatabase((db) => db.getAllFromIndex('plays', 'byPendingChange', pendingChange, limit)),
    listIds: () => withDatabase((db) => db.getAllKeys('plays')),
    updateRows: (ids, update) =>
      withDatabase(async (db) => {
        const transaction = db.transaction(['plays', 'metadata'], 'readwrite');
        const plays = transaction.objectStore('plays');
        const metadata = transaction.objectStore('metadata');
        const previousRevision = await metadata.get('revision');
        const results = await Promise.all(ids.map((id) => plays.get(id)));
        const storedRows = results.filter((row) => row !== undefined);
        const updatedRows = applyRowUpdate(ids, storedRows, update);
        if (updatedRows.length === 0) return 0;

        const revision = Math.random().toString(36);
        await Promise.all([
          ...updatedRows.map((row) => plays.put(row)),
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
