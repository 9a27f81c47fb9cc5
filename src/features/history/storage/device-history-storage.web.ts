import type { HistoryStorage } from './history-storage';
import { createIndexedDbHistoryStorage } from './indexed-db-history-storage';

export function createDeviceHistoryStorage(): HistoryStorage {
  // Without the grant a browser that is short of disk space may evict the history. A refusal needs
  // no handling, and `navigator.storage` is missing on an origin that is not secure.
  void navigator.storage?.persist();
  return createIndexedDbHistoryStorage('gatefold-history');
}
