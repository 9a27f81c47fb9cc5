import {
  applyRowUpdate,
  type HistoryStorage,
  type LiveRow,
  type PlayRow,
} from '@/features/history/storage/history-storage';
import { compareNewestFirst } from '@/features/history/storage/search-blocks';

export function createMemoryHistoryStorage(): HistoryStorage {
  const rows = new Map<string, PlayRow>();
  let syncCursor: string | null = null;

  return {
    listLiveRows: async ({ terms, after, limit }) =>
      [...rows.values()]
        .filter((row): row is PlayRow & LiveRow => row.playedAt !== null)
        .filter((row) => terms.every((term) => row.searchText.includes(term)))
        .filter((row) => after === null || compareNewestFirst(row, after) > 0)
        .sort(compareNewestFirst)
        .slice(0, limit),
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
