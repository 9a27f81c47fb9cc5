import type { StoreApi } from 'zustand';

import { createScheduler, type Scheduler } from '@/lib/scheduler';

import { classifyError, type SyncState } from '../sync-state';
import { downloadChanges, uploadChanges, type Transfer } from './transfer';

const UPLOAD_DEBOUNCE_MS = 1000;
const LAST_SYNC_RESOLUTION_MS = 30_000;

export interface SyncEngine extends Scheduler {
  notifyLocalChange(): void;
}

interface SyncEngineDependencies {
  transfer: Transfer;
  store: StoreApi<SyncState>;
  completeRegistration(): Promise<void>;
  onUnlinked(): void;
}

export function createSyncEngine(dependencies: SyncEngineDependencies): SyncEngine {
  const { transfer, store, completeRegistration, onUnlinked } = dependencies;
  // Polls skip an upload that the server has no room for, until something may have changed that.
  let isUploadPaused = false;

  function recordSuccess(): void {
    const { lastSyncedAt, problem } = store.getState();
    const now = transfer.clock.now();
    const newProblem = isUploadPaused ? 'storageFull' : null;
    // The store is persisted, so an idle poll should not write it every time.
    const isRecent =
      lastSyncedAt !== null && Math.abs(now - lastSyncedAt) < LAST_SYNC_RESOLUTION_MS;
    if (!isRecent || problem !== newProblem) {
      store.setState({ lastSyncedAt: now, problem: newProblem });
    }
  }

  async function runRound(signal: AbortSignal): Promise<boolean> {
    try {
      await completeRegistration();
      await downloadChanges(transfer, signal);
      if (!isUploadPaused) isUploadPaused = !(await uploadChanges(transfer, signal));
      if (!signal.aborted) recordSuccess();
      return true;
    } catch (error) {
      if (signal.aborted) return false;
      const problem = classifyError(error);
      if (problem === 'unlinked') onUnlinked();
      else store.setState({ problem });
      if (problem === 'failed') console.warn('Sync round failed', error);
      return false;
    }
  }

  const scheduler = createScheduler(runRound);
  return {
    ...scheduler,
    start() {
      isUploadPaused = false;
      scheduler.start();
    },
    runRoundNow() {
      isUploadPaused = false;
      return scheduler.runRoundNow();
    },
    notifyLocalChange() {
      isUploadPaused = false;
      scheduler.requestRound(UPLOAD_DEBOUNCE_MS);
    },
  };
}
