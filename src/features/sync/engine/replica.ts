import type { SyncRecord } from '../sync-api';

/** A local copy of some kinds of record. It ignores records of other kinds. */
export interface Replica {
  listPending(limit: number): Promise<SyncRecord[]>;
  /** Removes `uploaded` from the queue, and stores the records that won against them. */
  acknowledge(uploaded: SyncRecord[], superseded: SyncRecord[]): Promise<void>;
  applyRemote(records: SyncRecord[]): Promise<void>;
  /** Queues every record, for a sync group that may not have them. */
  queueAll(): Promise<void>;
}
