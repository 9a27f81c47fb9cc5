import { getNextBeatAtMs, type AudioSnapshot } from '@/features/visualizer/analysis/audio-snapshot';
import type { AudioAnalysis } from '@/features/visualizer/create-audio-analysis';
import type { Clock } from '@/lib/clock';

/**
 * Clip lengths in beats, repeated. They add up to whole bars, and stay far below 8 bars because
 * the beat grid can run at half the music's tempo.
 */
const CLIP_BEAT_COUNTS = [8, 4, 4, 8, 4, 2, 2];
const REDUCED_MOTION_BEAT_COUNTS = [12];
/** The flash limit: at most three cuts a second. */
const MIN_CUT_INTERVAL_MS = 340;
/** Without a beat grid, a clip ends at the first onset after this duration. */
const MIN_FREE_CLIP_MS = 6000;
/** The length of a clip without a beat grid or an onset: 8 bars at 192 BPM. */
export const MAX_FREE_CLIP_MS = 10_000;
/** A cut this near is final. Otherwise a refined grid could move its beat into the past. */
const COMMIT_WINDOW_MS = 150;

interface CutSchedulerDependencies {
  audioAnalysis: AudioAnalysis;
  clock: Clock;
  isMotionReduced: boolean;
  /** Returns false when the next clip is not loaded yet; the cut then waits for a later beat. */
  tryCut(): boolean;
}

/** Calls `tryCut` on predicted beats until the returned function is called. */
export function startCutScheduler({
  audioAnalysis,
  clock,
  isMotionReduced,
  tryCut,
}: CutSchedulerDependencies): () => void {
  const beatCounts = isMotionReduced ? REDUCED_MOTION_BEAT_COUNTS : CLIP_BEAT_COUNTS;
  let clipIndex = 0;
  let clipStartedAtMs = clock.now();
  let lastAttemptAtMs = clipStartedAtMs;
  let plannedAtMs = Infinity;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function getCutTimeMs({ beatGrid, onsetAtMs }: AudioSnapshot): number {
    const earliestMs = Math.max(clock.now(), lastAttemptAtMs + MIN_CUT_INTERVAL_MS);
    if (beatGrid !== null) {
      const beatCount = beatCounts[clipIndex % beatCounts.length];
      // Half a beat early, so that a shifted grid still selects the intended beat.
      const dueAtMs = clipStartedAtMs + (beatCount - 0.5) * beatGrid.periodMs;
      return getNextBeatAtMs(beatGrid, Math.max(dueAtMs, earliestMs));
    }
    const hasDueOnset = onsetAtMs !== null && onsetAtMs >= clipStartedAtMs + MIN_FREE_CLIP_MS;
    return hasDueOnset ? earliestMs : Math.max(earliestMs, clipStartedAtMs + MAX_FREE_CLIP_MS);
  }

  function planCut(snapshot: AudioSnapshot): void {
    clearTimeout(timer);
    plannedAtMs = getCutTimeMs(snapshot);
    timer = setTimeout(attemptCut, plannedAtMs - clock.now());
  }

  function attemptCut(): void {
    lastAttemptAtMs = clock.now();
    if (tryCut()) {
      clipIndex += 1;
      clipStartedAtMs = lastAttemptAtMs;
    }
    planCut(audioAnalysis.getSnapshot());
  }

  const unsubscribe = audioAnalysis.subscribe((snapshot) => {
    if (plannedAtMs - clock.now() > COMMIT_WINDOW_MS) planCut(snapshot);
  });
  planCut(audioAnalysis.getSnapshot());

  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}
