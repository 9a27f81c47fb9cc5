import type { HistoryStorage, RowUpdate } from './history-storage';

const BATCH_SIZE = 1000;

/** Updates every row, in batches that bound memory use and let other calls run between them. */
export async function updateAllRows(storage: HistoryStorage, update: RowUpdate): Promise<void> {
  const ids = await storage.listIds();
  for (let start = 0; start < ids.length; start += BATCH_SIZE) {
    await storage.updateRows(ids.slice(start, start + BATCH_SIZE), update);
  }
}
