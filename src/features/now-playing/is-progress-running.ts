import type { NowPlaying } from '@/features/listening/now-playing';

export function isProgressRunning({ progress, status }: NowPlaying): boolean {
  return progress !== null && progress.stoppedAtMs === null && status !== 'sideEnded';
}
