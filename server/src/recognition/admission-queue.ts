import pLimit from 'p-limit';
import { HttpError } from '../http/errors.ts';

const RETRY_AFTER_SECONDS = 2;

export interface AdmissionLimits {
  concurrency: number;
  maxWaitingCount: number;
  maxWaitMs: number;
}

export type AdmissionQueue = <Result>(task: () => Promise<Result>) => Promise<Result>;

function createOverloadError(): HttpError {
  return new HttpError(503, 'overloaded', 'Too many recognitions are waiting.', {
    retryAfterSeconds: RETRY_AFTER_SECONDS,
  });
}

/** Runs a few tasks at a time. A task fails with 503 when the queue is full or its turn comes too late. */
export function createAdmissionQueue({
  concurrency,
  maxWaitingCount,
  maxWaitMs,
}: AdmissionLimits): AdmissionQueue {
  const limit = pLimit(concurrency);
  return async (task) => {
    if (limit.activeCount + limit.pendingCount >= concurrency + maxWaitingCount)
      throw createOverloadError();
    const queuedAt = performance.now();
    return limit(() => {
      if (performance.now() - queuedAt > maxWaitMs) throw createOverloadError();
      return task();
    });
  };
}
