import { deleteUnusedArtwork } from '../artwork/repository.ts';
import type { Context } from '../context.ts';

const CLEANUP_INTERVAL_MS = 30 * 60 * 1000;

/** Discogs' terms forbid keeping its data longer than the service needs it. */
export function scheduleCacheCleanup({ db, lifecycle, logger, upstream }: Context): void {
  async function cleanUp(): Promise<void> {
    try {
      await upstream.cache.deleteExpired();
      await deleteUnusedArtwork(db);
    } catch (error) {
      logger.warn({ err: error }, 'Cache cleanup failed');
    }
  }

  lifecycle.onStart(async () => {
    await cleanUp();
    const timer = setInterval(() => void cleanUp(), CLEANUP_INTERVAL_MS);
    lifecycle.onShutdown(() => clearInterval(timer));
  });
}
