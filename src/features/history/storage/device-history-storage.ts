import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { HistoryStorage } from './history-storage';
import { createSqliteHistoryStorage } from './sqlite-history-storage';

const FILE_NAME = 'history.db';

export function createDeviceHistoryStorage(): HistoryStorage {
  return createSqliteHistoryStorage({
    open: () => openDatabaseAsync(FILE_NAME),
    async delete() {
      // deleteDatabaseAsync throws for a missing file. Opening creates it and reads nothing.
      const database = await openDatabaseAsync(FILE_NAME);
      await database.closeAsync();
      await deleteDatabaseAsync(FILE_NAME);
    },
  });
}
