import { setTimeout } from 'node:timers/promises';
import type { BaseContext } from '../context.ts';
import { compactIndex } from './storage/compaction.ts';

const COMPACTION_INTERVAL_MS = 30_000;

async function compactPeriodically(
  { db, logger }: BaseContext,
  signal: AbortSignal,
): Promise<void> {
  while (!signal.aborted) {
    try {
      await setTimeout(COMPACTION_INTERVAL_MS, undefined, { signal });
      await compactIndex(db, signal);
    } catch (error) {
      if (!signal.aborted) logger.error({ err: error }, 'Index compaction failed');
    }
  }
}

/** Merges the segments that enrollments and running imports add, for as long as the server runs. */
export function registerBackgroundCompaction(context: BaseContext): void {
  context.lifecycle.onStart(() => {
    const controller = new AbortController();
    const compaction = compactPeriodically(context, controller.signal);
    context.lifecycle.onShutdown(async () => {
      controller.abort();
      await compaction;
    });
  });
}
