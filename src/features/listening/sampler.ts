import {
  createQueryBuilder,
  FRAME_DURATION_MS,
  type AnalysisFrame,
  type QueryBuilder,
} from '@gatefold/fingerprint';

import type { SamplingQuery } from './session/session';
import { MAX_LEAD_IN_MS, SAMPLE_DURATION_MS } from './session/timing';

/** Frames of the lead-in to process with each buffer. All at once would stall a phone's UI. */
const CATCH_UP_FRAME_COUNT = 5;

export interface Sampler {
  /**
   * Adds `frames` to the sample of `query`, and returns the fingerprint once it is complete.
   * With a null `query` it only keeps the latest frames for a lead-in, and computes no peaks.
   */
  push(frames: AnalysisFrame[], query: SamplingQuery | null): string | null;
}

interface Sample {
  queryId: number;
  builder: QueryBuilder;
  /** Frames that the builder has yet to receive. */
  backlog: AnalysisFrame[];
  processedCount: number;
}

function countFrames(durationMs: number): number {
  return Math.floor(durationMs / FRAME_DURATION_MS);
}

export function createSampler(): Sampler {
  let recentFrames: AnalysisFrame[] = [];
  let sample: Sample | null = null;

  function startSample({ id, leadInMs }: SamplingQuery): Sample {
    const backlog = recentFrames.slice(-countFrames(leadInMs));
    return { queryId: id, builder: createQueryBuilder(), backlog, processedCount: 0 };
  }

  return {
    push(frames, query) {
      recentFrames = recentFrames.concat(frames).slice(-countFrames(MAX_LEAD_IN_MS));
      if (query === null) {
        sample = null;
        return null;
      }
      if (sample?.queryId === query.id) sample.backlog.push(...frames);
      else sample = startSample(query);

      const { builder, backlog } = sample;
      const isComplete = sample.processedCount + backlog.length >= countFrames(SAMPLE_DURATION_MS);
      const batch = backlog.splice(0, isComplete ? Infinity : frames.length + CATCH_UP_FRAME_COUNT);
      batch.forEach((frame) => builder.push(frame));
      sample.processedCount += batch.length;
      return isComplete ? builder.finish() : null;
    },
  };
}
