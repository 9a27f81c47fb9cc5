const POLL_INTERVAL_MS = 10_000;
const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 120_000;

export interface Scheduler {
  start(): void;
  /** Aborts the signal of a running round, and starts no other. */
  stop(): void;
  /** Runs a round after `delayMs`, or after the running one. Does nothing while stopped. */
  requestRound(delayMs: number): void;
  /** Resolves when a round that began after this call has ended. */
  runRoundNow(): Promise<void>;
}

/** Doubles with each failure. The random half keeps devices from returning to a server together. */
function getRetryDelayMs(failureCount: number): number {
  const delayMs = Math.min(MAX_RETRY_DELAY_MS, FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1));
  return (delayMs * (1 + Math.random())) / 2;
}

/** Runs one round at a time. `runRound` resolves with whether it succeeded, and never rejects. */
export function createScheduler(runRound: (signal: AbortSignal) => Promise<boolean>): Scheduler {
  let controller: AbortController | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let runningRound: Promise<void> = Promise.resolve();
  let waitingRound: Promise<void> | null = null;
  let failureCount = 0;

  function requestRound(delayMs: number): void {
    clearTimeout(timer);
    if (controller) timer = setTimeout(() => void runRoundNow(), delayMs);
  }

  async function runAndReschedule(): Promise<void> {
    waitingRound = null;
    if (controller === null) return;
    const { signal } = controller;
    clearTimeout(timer);
    timer = undefined;
    const hasSucceeded = await runRound(signal);
    if (signal.aborted) return;
    failureCount = hasSucceeded ? 0 : failureCount + 1;
    const wasRequestedMeanwhile = timer !== undefined;
    if (wasRequestedMeanwhile) return;
    requestRound(hasSucceeded ? POLL_INTERVAL_MS : getRetryDelayMs(failureCount));
  }

  function runRoundNow(): Promise<void> {
    waitingRound ??= runningRound.then(runAndReschedule);
    runningRound = waitingRound;
    return waitingRound;
  }

  function stop(): void {
    controller?.abort();
    controller = null;
    clearTimeout(timer);
  }

  return {
    start() {
      stop();
      controller = new AbortController();
      failureCount = 0;
      requestRound(0);
    },
    stop,
    requestRound,
    runRoundNow,
  };
}
