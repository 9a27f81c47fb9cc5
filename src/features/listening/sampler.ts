import {
  createQueryBuilder,
  FRAME_DURATION_MS,
  type AnalysisFrame,
  type QueryBuilder,
} from '@gatefold/fingerprint';

import { GATE_WINDOW_MS, SAMPLE_DURATION_MS } from './session/timing';

const GATE_FRAME_COUNT = Math.ceil(GATE_WINDOW_MS / FRAME_DURATION_MS);
const SAMPLE_FRAME_COUNT = Math.floor(SAMPLE_DURATION_MS / FRAME_DURATION_MS);
/** Frames of the backlog to process with each buffer. All at once would stall a phone's UI. */
const CATCH_UP_FRAME_COUNT = 3;

export interface Sampler {
  /**
   * Adds `frames` to the sample of `queryId`, and returns the fingerprint once it is complete.
   * With a null `queryId` it only keeps the last 3 s of frames, and computes no peaks.
   */
  push(frames: AnalysisFrame[], queryId: number | null): string | null;
}

interface Sample {
  queryId: number;
  builder: QueryBuilder;
  backlog: AnalysisFrame[];
  frameCount: number;
}

export function createSampler(): Sampler {
  let recentFrames: AnalysisFrame[] = [];
  let sample: Sample | null = null;

  return {
    push(frames, queryId) {
      recentFrames = recentFrames.concat(frames).slice(-GATE_FRAME_COUNT);
      if (queryId === null) {
        sample = null;
        return null;
      }
      if (sample?.queryId === queryId) sample.backlog.push(...frames);
      else {
        sample = {
          queryId,
          builder: createQueryBuilder(),
          backlog: [...recentFrames],
          frameCount: 0,
        };
      }

      const { builder, backlog } = sample;
      const isComplete = sample.frameCount + backlog.length >= SAMPLE_FRAME_COUNT;
      const batch = backlog.splice(0, isComplete ? Infinity : frames.length + CATCH_UP_FRAME_COUNT);
      batch.forEach((frame) => builder.push(frame));
      sample.frameCount += batch.length;
      return isComplete ? builder.finish() : null;
    },
  };
}
