import type { LiveRow, PageKey, PlayRow, RowQuery } from './history-storage';

export type IndexedRow = PlayRow & LiveRow;

function compareNewestFirst(first: PageKey, second: PageKey): number {
  if (first.id === second.id) return second.playedAt - first.playedAt;
  return second.playedAt - first.playedAt || (first.id < second.id ? 1 : -1);
}

function isLiveRow(row: PlayRow): row is IndexedRow {
  return row.playedAt !== null;
}

/** Returns a copy of `index`, an in-memory list of live rows, that includes `changedRows`. */
export function updateRowIndex(index: IndexedRow[], changedRows: PlayRow[]): IndexedRow[] {
  const changedIds = new Set(changedRows.map((row) => row.id));
  return changedRows
    .filter(isLiveRow)
    .concat(index.filter((row) => !changedIds.has(row.id)))
    .sort(compareNewestFirst);
}

export function searchRowIndex(index: IndexedRow[], { terms, after, limit }: RowQuery): LiveRow[] {
  const matches: LiveRow[] = [];
  for (const row of index) {
    if (matches.length === limit) break;
    if (after && compareNewestFirst(row, after) <= 0) continue;
    if (terms.every((term) => row.searchText.includes(term))) matches.push(row);
  }
  return matches;
}
