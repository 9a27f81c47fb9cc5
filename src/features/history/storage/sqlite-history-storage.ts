import { createSerialQueue } from '@/lib/serial-queue';

import { applyRowUpdate, type HistoryStorage, type LiveRow, type PlayRow } from './history-storage';

type SqlValue = string | number | null;

/** The part of expo-sqlite's `SQLiteDatabase` that the storage uses. */
export interface SqliteDatabase {
  execAsync(source: string): Promise<void>;
  runAsync(source: string, params: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(source: string, params: SqlValue[]): Promise<Row[]>;
  closeAsync(): Promise<void>;
}

export interface SqliteFile {
  open(): Promise<SqliteDatabase>;
  delete(): Promise<void>;
}

const SCHEMA_VERSION = 1;

// plays_by_time includes search_text, so a search reads the table only for the rows that match.
const CREATE_SCHEMA = `
  PRAGMA journal_mode = WAL;
  BEGIN;
  CREATE TABLE plays (
    id TEXT PRIMARY KEY,
    details TEXT,
    played_at INTEGER,
    search_text TEXT NOT NULL,
    updated_at INTEGER NOT NULL,
    pending_change TEXT
  );
  CREATE INDEX plays_by_time ON plays (played_at, id, search_text) WHERE played_at IS NOT NULL;
  CREATE INDEX plays_by_pending_change ON plays (pending_change) WHERE pending_change IS NOT NULL;
  CREATE TABLE metadata (key TEXT PRIMARY KEY, value TEXT);
  PRAGMA user_version = ${SCHEMA_VERSION};
  COMMIT;`;

const SELECT_ROWS = `
  SELECT id, details, played_at AS playedAt, search_text AS searchText,
    updated_at AS updatedAt, pending_change AS pendingChange
  FROM plays`;

// One statement writes a whole batch: it is atomic and crosses to native code once.
const UPSERT_ROWS = `
  INSERT OR REPLACE INTO plays (id, details, played_at, search_text, updated_at, pending_change)
  SELECT value ->> 'id', value ->> 'details', value ->> 'playedAt', value ->> 'searchText',
    value ->> 'updatedAt', value ->> 'pendingChange'
  FROM json_each(?)`;

async function openDatabase(file: SqliteFile): Promise<SqliteDatabase> {
  const database = await file.open();
  try {
    const [{ user_version: version }] = await database.getAllAsync<{ user_version: number }>(
      'PRAGMA user_version',
      [],
    );
    if (version > SCHEMA_VERSION) {
      throw new Error(`History schema version ${version} is newer than ${SCHEMA_VERSION}`);
    }
    if (version === 0) await database.execAsync(CREATE_SCHEMA);
    return database;
  } catch (error) {
    await database.closeAsync();
    throw error;
  }
}

export function createSqliteHistoryStorage(file: SqliteFile): HistoryStorage {
  const enqueue = createSerialQueue();
  let database: SqliteDatabase | null = null;

  function withDatabase<Result>(task: (db: SqliteDatabase) => Promise<Result>): Promise<Result> {
    return enqueue(async () => {
      database ??= await openDatabase(file);
      return task(database);
    });
  }

  function selectRows<Row>(source: string, params: SqlValue[] = []): Promise<Row[]> {
    return withDatabase((db) => db.getAllAsync<Row>(source, params));
  }

  return {
    listLiveRows({ terms, after, limit }) {
      const conditions = [
        'played_at IS NOT NULL',
        ...terms.map(() => 'instr(search_text, ?) > 0'),
        ...(after ? ['(played_at, id) < (?, ?)'] : []),
      ];
      return selectRows<LiveRow>(
        `SELECT id, played_at AS playedAt, details FROM plays WHERE ${conditions.join(' AND ')}
         ORDER BY played_at DESC, id DESC LIMIT ?`,
        [...terms, ...(after ? [after.playedAt, after.id] : []), limit],
      );
    },
    listPendingRows: (pendingChange, limit) =>
      selectRows<PlayRow>(`${SELECT_ROWS} WHERE pending_change = ? LIMIT ?`, [
        pendingChange,
        limit,
      ]),
    async listIds() {
      const rows = await selectRows<{ id: string }>('SELECT id FROM plays');
      return rows.map((row) => row.id);
    },
    updateRows: (ids, update) =>
      withDatabase(async (db) => {
        const rows = await db.getAllAsync<PlayRow>(
          `${SELECT_ROWS} WHERE id IN (SELECT value FROM json_each(?))`,
          [JSON.stringify(ids)],
        );
        const updatedRows = applyRowUpdate(ids, rows, update);
        if (updatedRows.length > 0) await db.runAsync(UPSERT_ROWS, [JSON.stringify(updatedRows)]);
        return updatedRows.length;
      }),
    async getSyncCursor() {
      const rows = await selectRows<{ value: string | null }>(
        "SELECT value FROM metadata WHERE key = 'syncCursor'",
      );
      return rows[0]?.value ?? null;
    },
    setSyncCursor: (cursor) =>
      withDatabase(async (db) => {
        await db.runAsync("INSERT OR REPLACE INTO metadata VALUES ('syncCursor', ?)", [cursor]);
      }),
    destroy: () =>
      enqueue(async () => {
        await database?.closeAsync();
        database = null;
        await file.delete();
      }),
  };
}
