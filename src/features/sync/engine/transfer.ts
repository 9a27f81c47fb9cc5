import type { PlayReplica } from '@/features/history/play-replica';
import { ApiError } from '@/lib/api/request-data';
import type { Clock } from '@/lib/clock';

import type { SyncApi } from '../sync-api';
import type { Replica } from './replica';

const UPLOAD_BATCH_SIZE = 1000;

export interface Transfer {
  syncApi: Pick<SyncApi, 'pullRecords' | 'pushRecords'>;
  cursorStorage: Pick<PlayReplica, 'getCursor' | 'setCursor'>;
  replicas: Replica[];
  clock: Clock;
}

async function pullPage(
  { syncApi, cursorStorage }: Transfer,
  cursor: string | null,
): ReturnType<SyncApi['pullRecords']> {
  try {
    return await syncApi.pullRecords(cursor);
  } catch (error) {
    // The server cannot read a corrupt cursor. Without one, the next round downloads everything.
    if (error instanceof ApiError && error.status === 400) await cursorStorage.setCursor(null);
    throw error;
  }
}

/** Stores each page before its cursor, so an interrupted download repeats a page and skips none. */
export async function downloadChanges(transfer: Transfer, signal: AbortSignal): Promise<void> {
  const { cursorStorage, replicas } = transfer;
  let cursor = await cursorStorage.getCursor();
  while (!signal.aborted) {
    const page = await pullPage(transfer, cursor);
    for (const replica of replicas) {
      if (page.isFullSync && !signal.aborted) await replica.queueAll();
      if (!signal.aborted) await replica.applyRemote(page.records);
    }
    if (page.cursor !== cursor && !signal.aborted) await cursorStorage.setCursor(page.cursor);
    if (!page.hasMore) return;
    cursor = page.cursor;
  }
}

async function uploadReplica(
  { syncApi, clock }: Transfer,
  replica: Replica,
  signal: AbortSignal,
): Promise<void> {
  for (;;) {
    const records = await replica.listPending(UPLOAD_BATCH_SIZE);
    if (records.length === 0 || signal.aborted) return;
    const { superseded } = await syncApi.pushRecords(records, new Date(clock.now()).toISOString());
    if (signal.aborted) return;
    await replica.acknowledge(records, superseded);
  }
}

/** Returns whether the server had room for everything. What it refused stays queued. */
export async function uploadChanges(transfer: Transfer, signal: AbortSignal): Promise<boolean> {
  let isComplete = true;
  for (const replica of transfer.replicas) {
    try {
      await uploadReplica(transfer, replica, signal);
    } catch (error) {
      if (!(error instanceof ApiError && error.status === 409)) throw error;
      isComplete = false;
    }
  }
  return isComplete;
}
