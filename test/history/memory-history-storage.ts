import {
  applyRowUpdate,
  type HistoryStorage,
  type PlayRow,
} from '@/features/history/storage/history-storage';
import { searchRowIndex, updateRowIndex } from '@/features/history/storage/row-index';

export function createMemoryHistoryStorage(): HistoryStorage {
  const rows = new Map<string, PlayRow>();
  let syncCursor: string | null = null;

  return {
    listLiveRows: async (query) => searchRowIndex(updateRowIndex([], [...rows.values()]), query),
    listPendingRows: async (pendingChange, limit) =>
      [...rows.values()].filter((row) => row.pendingChange === pendingChange).slice(0, limit),
    listIds: async () => [...rows.keys()],
    async updateRows(ids, update) {
      const storedRows = ids.flatMap((id) => rows.get(id) ?? []);
      const updatedRows = applyRowUpdate(ids, storedRows, update);
      for (const row of updatedRows) rows.set(row.id, row);
      return updatedRows.length;
    },
    getSyncCursor: async () => syncCursor,
    async setSyncCursor(cursor) {
      syncCursor = cursor;
    },
    async destroy() {
      rows.clear();
      syncCursor = null;
    },
  };
}
