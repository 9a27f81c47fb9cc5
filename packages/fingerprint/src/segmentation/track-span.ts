import { FRAME_DURATION_MS } from '../analysis/frame-analyzer.ts';

export interface ExpectedTrack {
  durationMs: number;
  isDurationEstimated: boolean;
}

/** A track with the gap that follows it, so that the durations of a side add up to its length. */
export interface TrackSpan {
  startFrame: number;
  /** Exclusive. */
  endFrame: number;
  /** False when the end was placed by the expected durations, as on a gapless side. */
  isEndInGap: boolean;
}

export interface TrackEnd {
  timeMs: number;
  isInGap: boolean;
}

export const MIN_TRACK_MS = 4000;

export function sumDurationsMs(tracks: ExpectedTrack[]): number {
  return tracks.reduce((sum, { durationMs }) => sum + durationMs, 0);
}

export function hasEstimate(tracks: ExpectedTrack[]): boolean {
  return tracks.some(({ isDurationEstimated }) => isDurationEstimated);
}

/** How far a printed length may be off: by gaps, fades, rounding and a turntable's speed error. */
export function getToleranceMs(tracks: ExpectedTrack[]): number {
  return 8000 + 4000 * tracks.length + 0.04 * sumDurationsMs(tracks);
}

/** Every span gets at least one frame, even when a recording is far shorter than expected. */
export function createSpans(ends: TrackEnd[]): TrackSpan[] {
  const frames = ends.map(({ timeMs }) => Math.round(timeMs / FRAME_DURATION_MS));
  const frameCount = frames[frames.length - 1];
  let endFrame = 0;
  return ends.map(({ isInGap }, index) => {
    const startFrame = endFrame;
    const laterSpanCount = ends.length - 1 - index;
    endFrame = Math.max(startFrame + 1, Math.min(frames[index], frameCount - laterSpanCount));
    return { startFrame, endFrame, isEndInGap: isInGap };
  });
}
