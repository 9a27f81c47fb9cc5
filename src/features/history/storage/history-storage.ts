export type PendingChange = 'save' | 'delete';

export interface PlayRow {
  id: string;
  /** `PlayDetails` as JSON. Null for a tombstone, like `playedAt`. */
  details: string | null;
  playedAt: number | null;
  searchText: string;
  updatedAt: number;
  /** The change that the server has not acknowledged. These rows are the upload queue. */
  pendingChange: PendingChange | null;
}

export interface PageKey {
  playedAt: number;
  id: string;
}

export type LiveRow = PageKey & { details: string };

export interface RowQuery {
  /** Normalized substrings that `searchText` must all contain. */
  terms: string[];
  /** The last row of the previous page. */
  after: PageKey | null;
  limit: number;
}

/** Returns the row to store under `id`, or null to leave it as it is. */
export type RowUpdate = (id: string, row: PlayRow | undefined) => PlayRow | null;

/** Opens on first use, and again after a failed open. Calls take effect in the order made. */
export interface HistoryStorage {
  /** Lists rows other than tombstones, by descending `playedAt`, then descending `id`. */
  listLiveRows(query: RowQuery): Promise<LiveRow[]>;
  listPendingRows(pendingChange: PendingChange, limit: number): Promise<PlayRow[]>;
  /** Includes tombstones. */
  listIds(): Promise<string[]>;
  /** Reads, updates and writes the rows atomically. Returns the number of rows written. */
  updateRows(ids: string[], update: RowUpdate): Promise<number>;
  /** The cursor is stored with the rows, so that a lost database is downloaded again. */
  getSyncCursor(): Promise<string | null>;
  setSyncCursor(cursor: string | null): Promise<void>;
  /** Deletes the database, even one that cannot be opened. */
  destroy(): Promise<void>;
}

export function applyRowUpdate(ids: string[], rows: PlayRow[], update: RowUpdate): PlayRow[] {
  const rowsById = new Map(rows.map((row) => [row.id, row]));
  return ids.flatMap((id) => update(id, rowsById.get(id)) ?? []);
}
