import { createSerialQueue } from './serial-queue';

const RETRY_DELAY_MS = 30_000;

export interface RetryingWriter {
  /** Runs `write` after earlier failed writes. Resolves after one attempt, also a failed one. */
  submit(write: () => Promise<void>): Promise<void>;
  /** Drops the failed writes and their timer. */
  clear(): void;
}

/** Keeps failed writes in memory and retries them in order. Reports the first failure of a run. */
export function createRetryingWriter(reportFailure: (error: unknown) => void): RetryingWriter {
  const enqueue = createSerialQueue();
  let writes: (() => Promise<void>)[] = [];
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isFailing = false;

  async function flushWrites(): Promise<void> {
    clearTimeout(retryTimer);
    try {
      while (writes.length > 0) {
        const [write] = writes;
        await write();
        writes = writes.filter((other) => other !== write);
      }
      isFailing = false;
    } catch (error) {
      if (!isFailing) reportFailure(error);
      isFailing = true;
      retryTimer = setTimeout(() => void enqueue(flushWrites), RETRY_DELAY_MS);
    }
  }

  return {
    submit(write) {
      writes.push(write);
      return enqueue(flushWrites);
    },
    clear() {
      clearTimeout(retryTimer);
      writes = [];
    },
  };
}
