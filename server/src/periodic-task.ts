import type { BaseContext } from './context.ts';

interface PeriodicTask {
  name: string;
  intervalMs: number;
  run(): Promise<void>;
}

/** Runs a task at start-up and then every `intervalMs`. A failed run is logged, and the next one retries. */
export function schedulePeriodicTask(
  { lifecycle, logger }: Pick<BaseContext, 'lifecycle' | 'logger'>,
  { name, intervalMs, run }: PeriodicTask,
): void {
  const runAndLog = (): Promise<void> =>
    run().catch((error: unknown) =>
      logger.warn({ task: name, err: error }, 'Periodic task failed'),
    );

  lifecycle.onStart(async () => {
    await runAndLog();
    const timer = setInterval(() => void runAndLog(), intervalMs);
    lifecycle.onShutdown(() => clearInterval(timer));
  });
}
