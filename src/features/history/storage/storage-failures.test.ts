import 'fake-indexeddb/auto';

import { openDB } from 'idb';

import { createMemoryHistoryStorage } from '@test/history/memory-history-storage';
import { createSqlJsFile } from '@test/history/sql-js-file';
import { buildNewPlay, createTestHistory, listTrackTitles } from '@test/history/test-history';

import { createSyncedRow } from '../play-row';
import { createIndexedDbHistoryStorage } from './indexed-db-history-storage';
import { createSqliteHistoryStorage, type SqliteFile } from './sqlite-history-storage';

const openHistory = (file: SqliteFile) =>
  createTestHistory({ historyStorage: createSqliteHistoryStorage(file) });

afterEach(() => jest.useRealTimers());

describe('SQLite', () => {
  const CORRUPT_BYTES = new Uint8Array(4096).fill(7);

  it('writes one row for one play', async () => {
    const file = await createSqlJsFile();
    const history = openHistory(file);
    const countChanges = () =>
      Number(file.getDatabase().exec('SELECT total_changes()')[0].values[0][0]);
    await Promise.all([1, 2, 3].map(() => history.recordPlay(buildNewPlay())));
    const previousCount = countChanges();

    await history.recordPlay(buildNewPlay());

    expect(countChanges() - previousCount).toBe(1);
  });

  it('keeps every row of a batch that stops halfway', async () => {
    const file = await createSqlJsFile();
    const history = openHistory(file);
    await Promise.all([1, 2, 3].map(() => history.recordPlay(buildNewPlay())));
    file.getDatabase().exec(`
      CREATE TRIGGER interrupt AFTER INSERT ON plays
      WHEN (SELECT count(*) FROM plays WHERE details IS NULL) = 2
      BEGIN SELECT RAISE(ABORT, 'interrupted'); END`);

    await expect(history.deleteAllPlays()).rejects.toThrow('interrupted');

    expect(await listTrackTitles(openHistory(file))).toHaveLength(3);
  });

  it('reports a corrupt file and does not delete it', async () => {
    const file = { ...(await createSqlJsFile(CORRUPT_BYTES)), delete: jest.fn() };
    await expect(listTrackTitles(openHistory(file))).rejects.toThrow('not a database');
    expect(file.delete).not.toHaveBeenCalled();
  });

  it('replaces a corrupt file when the user deletes all data', async () => {
    const history = openHistory(await createSqlJsFile(CORRUPT_BYTES));
    await history.deleteLocalData();
    expect(await listTrackTitles(history)).toEqual([]);
  });

  it('refuses a file from a newer version of the app', async () => {
    const file = await createSqlJsFile();
    file.getDatabase().exec('PRAGMA user_version = 2');
    await expect(listTrackTitles(openHistory(file))).rejects.toThrow('version 2 is newer');
  });
});

it('finds a play that another window stored in IndexedDB', async () => {
  const [first, second] = [1, 2].map(() =>
    createTestHistory({ historyStorage: createIndexedDbHistoryStorage('shared') }),
  );
  await listTrackTitles(first, 'tide');

  await second.recordPlay(buildNewPlay());

  expect(await listTrackTitles(first, 'tide')).toEqual(['Low Tide']);
});

it('finds a play that schema version 1 stored in IndexedDB', async () => {
  const details = { ...buildNewPlay(), playedAt: '2026-03-01T12:00:00Z' };
  const database = await openDB('version-1', 1, {
    upgrade(db) {
      db.createObjectStore('plays', { keyPath: 'id' }).createIndex('byTime', ['playedAt', 'id']);
      db.createObjectStore('queue');
      db.createObjectStore('metadata');
    },
  });
  await database.put('plays', createSyncedRow({ id: 'play-1', details, updatedAt: 1 }));
  database.close();

  const history = createTestHistory({ historyStorage: createIndexedDbHistoryStorage('version-1') });

  expect(await listTrackTitles(history, 'tide')).toEqual(['Low Tide']);
});

it('reports a failed write once and stores its plays when the storage works again', async () => {
  jest.useFakeTimers();
  const historyStorage = createMemoryHistoryStorage();
  const reportFault = jest.fn();
  const history = createTestHistory({ historyStorage, storage: { reportFault } });
  const updateRows = jest
    .spyOn(historyStorage, 'updateRows')
    .mockRejectedValue(new Error('Disk full'));
  await history.recordPlay(buildNewPlay({ trackTitle: 'First', playedAt: 1 }));
  await history.recordPlay(buildNewPlay({ trackTitle: 'Second', playedAt: 2 }));

  updateRows.mockRestore();
  await jest.runOnlyPendingTimersAsync();

  expect(reportFault).toHaveBeenCalledTimes(1);
  expect(await listTrackTitles(history)).toEqual(['Second', 'First']);
});
