import { getElapsedMs, type Progress } from '@/features/listening/now-playing';
import { useNow } from '@/hooks/use-now';

const REFRESH_INTERVAL_MS = 500;

/** Only the components that draw progress call this, so lists do not re-render as time passes. */
export function useElapsedMs(progress: Progress): number {
  return getElapsedMs(progress, useNow(REFRESH_INTERVAL_MS));
}
