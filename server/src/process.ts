import { ConfigError } from './config.ts';
import { DatabaseConnectionError, getErrorCode, isDatabaseUnavailable } from './db/errors.ts';

/** A mistake in the command's arguments. */
export class UsageError extends Error {}

function describeFailure(error: unknown): unknown {
  if (!(error instanceof Error)) return error;
  if (getErrorCode(error) === 'EADDRINUSE') return `${error.message}. Set PORT to a free port.`;
  if (isDatabaseUnavailable(error)) {
    return `PostgreSQL became unavailable (${error.message}). Run the command again.`;
  }
  const isOperatorError = [ConfigError, DatabaseConnectionError, UsageError].some(
    (errorClass) => error instanceof errorClass,
  );
  return isOperatorError ? error.message : error;
}

/** Runs an entry point. A failure that the operator can fix is printed without a stack trace. */
export async function runMain(main: () => Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    console.error(describeFailure(error));
    process.exit(1);
  }
}

/** Resolves at the first SIGINT or SIGTERM. Later ones are ignored: npm forwards Ctrl-C a second time. */
export function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => {
    process.on('SIGINT', resolve);
    process.on('SIGTERM', resolve);
  });
}
