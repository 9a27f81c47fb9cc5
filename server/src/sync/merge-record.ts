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

const TOMBSTONE = 'null';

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

/** Returns the version to keep. A tie keeps `stored`. */
export function mergeRecord(
  stored: RecordVersion | undefined,
  incoming: RecordVersion,
): RecordVersion {
  if (stored === undefined) return incoming;
  if (incoming.kind === 'play') {
    if (stored.value === TOMBSTONE) return stored;
    if (incoming.value === TOMBSTONE) return incoming;
  }
  if (incoming.kind === 'setting' && incoming.key === 'firstLaunchAt') {
    const isEarlier = Date.parse(JSON.parse(incoming.value)) < Date.parse(JSON.parse(stored.value));
    return isEarlier ? incoming : stored;
  }
  return incoming.updatedAt > stored.updatedAt ? incoming : stored;
}
