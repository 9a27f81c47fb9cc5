import { deleteDB, openDB } from 'idb';

import { createSerialQueue } from '@/lib/serial-queue';

import {
  applyRowUpdate,
  type HistoryStorage,
  type LiveRow,
  type PlayRow,
  type RowQuery,
  type RowUpdate,
} from './history-storage';
import {
  SCHEMA_VERSION,
  upgradeSchema,
  type HistoryDatabase,
  type HistorySchema,
  type QueueKey,
} from './indexed-db-schema';
import { listBlockEdits, searchBlocks, type SearchBlock } from './search-blocks';

/** `getAll` only reads forwards, so a cursor finds the page's oldest key. Stepping is far slower. */
async function readPage(db: HistoryDatabase, { after, limit }: RowQuery): Promise<LiveRow[]> {
  const index = db.transaction('plays').store.index('byTime');
  const upperKey = after ? [after.playedAt, after.id] : [Infinity];
  const newest = await index.openKeyCursor(IDBKeyRange.upperBound(upperKey, true), 'prev');
  const firstOfNextPage = await newest?.advance(limit);
  const lowerKey = firstOfNextPage?.key ?? [-Infinity];
  const rows = await index.getAll(IDBKeyRange.bound(lowerKey, upperKey, true, true));
  return rows.reverse() as LiveRow[];
}

function getQueueKeys(rows: PlayRow[]): QueueKey[] {
  return rows.flatMap(({ pendingChange, id }): QueueKey[] =>
    pendingChange ? [[pendingChange, id]] : [],
  );
}

async function updateRows(db: HistoryDatabase, ids: string[], update: RowUpdate): Promise<number> {
  const transaction = db.transaction(['plays', 'queue', 'searchBlocks', 'metadata'], 'readwrite');
  const plays = transaction.objectStore('plays');
  const queue = transaction.objectStore('queue');
  const blocks = transaction.objectStore('searchBlocks');
  const results = await Promise.all(ids.map((id) => plays.get(id)));
  const storedRows = results.filter((row) => row !== undefined);
  const updatedRows = applyRowUpdate(ids, storedRows, update);
  if (updatedRows.length === 0) return 0;

  const updatedIds = new Set(updatedRows.map((row) => row.id));
  const replacedRows = storedRows.filter((row) => updatedIds.has(row.id));
  const blockEdits = listBlockEdits(replacedRows, updatedRows);
  const revision = Math.random().toString(36);
  await Promise.all([
    ...updatedRows.map((row) => plays.put(row)),
    ...getQueueKeys(replacedRows).map((key) => queue.delete(key)),
    ...getQueueKeys(updatedRows).map((key) => queue.put(null, key)),
    ...blockEdits.map(async ({ key, apply }) => blocks.put(apply(await blocks.get(key)), key)),
    blockEdits.length > 0 && transaction.objectStore('metadata').put(revision, 'revision'),
    transaction.done,
  ]);
  return updatedRows.length;
}

export function createIndexedDbHistoryStorage(databaseName: string): HistoryStorage {
  const enqueue = createSerialQueue();
  let database: HistoryDatabase | null = null;
  let searchCache: { revision: string | null | undefined; blocks: SearchBlock[] } | null = null;

  function closeDatabase(): void {
    database?.close();
    database = null;
    searchCache = null;
  }

  function withDatabase<Result>(task: (db: HistoryDatabase) => Promise<Result>): Promise<Result> {
    return enqueue(async () => {
      database ??= await openDB<HistorySchema>(databaseName, SCHEMA_VERSION, {
        upgrade(_database, oldVersion, _newVersion, transaction) {
          upgradeSchema(transaction, oldVersion).catch((error: unknown) =>
            console.warn(`History upgrade from schema version ${oldVersion} failed`, error),
          );
        },
        blocking: closeDatabase,
        terminated: closeDatabase,
      });
      return task(database);
    });
  }

  async function searchRows(db: HistoryDatabase, query: RowQuery): Promise<LiveRow[]> {
    const transaction = db.transaction(['plays', 'searchBlocks', 'metadata']);
    const revision = await transaction.objectStore('metadata').get('revision');
    if (searchCache === null || searchCache.revision !== revision) {
      const blocks = await transaction.objectStore('searchBlocks').getAll();
      searchCache = { revision, blocks: blocks.reverse() };
    }
    const plays = transaction.objectStore('plays');
    const keys = searchBlocks(searchCache.blocks, query);
    return (await Promise.all(keys.map(({ id }) => plays.get(id)))) as LiveRow[];
  }

  return {
    listLiveRows: (query) =>
      withDatabase((db) => (query.terms.length > 0 ? searchRows(db, query) : readPage(db, query))),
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
    updateRows: (ids, update) => withDatabase((db) => updateRows(db, ids, update)),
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
