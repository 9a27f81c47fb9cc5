import { playDetailsSchema, type PlayDetails, type PlayVersion } from './play';
import { normalizeSearchText } from './search-text';
import type { PlayRow } from './storage/history-storage';

export function createSyncedRow({ id, details, updatedAt }: PlayVersion): PlayRow {
  return {
    id,
    details: details && JSON.stringify(details),
    playedAt: details && Date.parse(details.playedAt),
    searchText: details
      ? normalizeSearchText(`${details.trackTitle}\n${details.artist}\n${details.albumTitle}`)
      : '',
    updatedAt,
    pendingChange: null,
  };
}

export function markRowPending(row: PlayRow): PlayRow {
  return { ...row, pendingChange: row.details === null ? 'delete' : 'save' };
}

export function createPendingRow(version: PlayVersion): PlayRow {
  return markRowPending(createSyncedRow(version));
}

/** Returns undefined for a corrupt value. */
export function parsePlayDetails(json: string): PlayDetails | undefined {
  try {
    return playDetailsSchema.parse(JSON.parse(json));
  } catch {
    return undefined;
  }
}
