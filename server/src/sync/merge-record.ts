// This module imports nothing, so that the app's convergence test can run it too.

export type RecordKind = 'play' | 'recordUse' | 'setting';

export interface RecordVersion {
  kind: RecordKind;
  key: string;
  /** JSON text. */
  value: string;
  /** Milliseconds since the Unix epoch, by the server's clock. */
  updatedAt: number;
}

export type StoredRecord = RecordVersion & { sequence: number };

interface MergeResult {
  changed: StoredRecord[];
  /** Stored records that won against an incoming one with another value. */
  superseded: StoredRecord[];
  lastSequence: number;
}

const TOMBSTONE = 'null';

export function getRecordId({ kind, key }: RecordVersion): string {
  return `${kind}/${key}`;
}

/**
 * Converts an edit time from a device's clock to the server's. `sentAt` is the device's time at
 * upload, so only the age of the edit is trusted. The result is never in the future, and 0, which
 * marks a value that was not edited, stays 0.
 */
export function convertToServerTime(updatedAt: number, sentAt: number, receivedAt: number): number {
  if (updatedAt <= 0) return 0;
  const ageMs = Math.max(0, sentAt - updatedAt);
  return Math.max(1, receivedAt - ageMs);
}

/** A tie keeps `stored`. */
function isReplacedBy(stored: RecordVersion, incoming: RecordVersion): boolean {
  if (incoming.kind === 'play') {
    if (stored.value === TOMBSTONE) return false;
    if (incoming.value === TOMBSTONE) return true;
  }
  if (incoming.kind === 'setting' && incoming.key === 'firstLaunchAt') {
    return Date.parse(JSON.parse(incoming.value)) < Date.parse(JSON.parse(stored.value));
  }
  return incoming.updatedAt > stored.updatedAt;
}

/** Merges `incoming` into `storedById`, numbering new values from `previousSequence + 1`. */
export function mergeBatch(
  storedById: ReadonlyMap<string, StoredRecord>,
  incoming: RecordVersion[],
  previousSequence: number,
): MergeResult {
  const changedById = new Map<string, StoredRecord>();
  const superseded: StoredRecord[] = [];
  let lastSequence = previousSequence;

  for (const record of incoming) {
    const id = getRecordId(record);
    const stored = changedById.get(id) ?? storedById.get(id);
    if (stored && !isReplacedBy(stored, record)) {
      if (stored.value !== record.value) superseded.push(stored);
    } else if (stored?.value === record.value) {
      // A retried upload keeps its sequence number, so no device downloads it twice.
      changedById.set(id, { ...record, sequence: stored.sequence });
    } else {
      lastSequence += 1;
      changedById.set(id, { ...record, sequence: lastSequence });
    }
  }
  return { changed: [...changedById.values()], superseded, lastSequence };
}
