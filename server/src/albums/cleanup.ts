import { deleteUnusedArtwork } from '../artwork/repository.ts';
import type { Context } from '../context.ts';
import { schedulePeriodicTask } from '../periodic-task.ts';

const CLEANUP_INTERVAL_MS = 30 * 60 * 1000;

/** Discogs' terms forbid keeping its data longer than the service needs it. */
export function scheduleCacheCleanup(context: Context): void {
  schedulePeriodicTask(context, {
    name: 'cache cleanup',
    intervalMs: CLEANUP_INTERVAL_MS,
    async run() {
      await context.upstream.cache.deleteExpired();
      await deleteUnusedArtwork(context.db);
    },
  });
}
