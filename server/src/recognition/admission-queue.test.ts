import { afterEach, expect, it, vi } from 'vitest';
import { createAdmissionQueue } from './admission-queue.ts';

const LIMITS = { concurrency: 1, maxWaitingCount: 1, maxWaitMs: 1000 };
const OVERLOAD_ERROR = { status: 503, code: 'overloaded', retryAfterSeconds: 2 };

afterEach(() => vi.useRealTimers());

async function createBlockedQueue() {
  const runAdmitted = createAdmissionQueue(LIMITS);
  let unblock = () => {};
  const blocker = new Promise<void>((resolve) => (unblock = resolve));
  await new Promise<void>((notifyStarted) => {
    void runAdmitted(() => {
      notifyStarted();
      return blocker;
    });
  });
  return { runAdmitted, unblock };
}

it('runs a waiting task when a slot is free', async () => {
  const { runAdmitted, unblock } = await createBlockedQueue();
  const result = runAdmitted(async () => 'done');
  unblock();
  expect(await result).toBe('done');
});

it('rejects with 503 at once when the queue is full', async () => {
  const { runAdmitted } = await createBlockedQueue();
  void runAdmitted(async () => 'waiting');
  await expect(runAdmitted(async () => 'extra')).rejects.toMatchObject(OVERLOAD_ERROR);
});

it('rejects a task that waited longer than maxWaitMs', async () => {
  vi.useFakeTimers();
  const { runAdmitted, unblock } = await createBlockedQueue();
  const result = runAdmitted(async () => 'late');
  vi.advanceTimersByTime(LIMITS.maxWaitMs + 1);
  unblock();
  await expect(result).rejects.toMatchObject(OVERLOAD_ERROR);
});

it('frees the slot of a task that failed', async () => {
  const runAdmitted = createAdmissionQueue(LIMITS);
  await expect(runAdmitted(() => Promise.reject(new Error('task failed')))).rejects.toThrow(
    'task failed',
  );
  expect(await runAdmitted(async () => 'done')).toBe('done');
});
