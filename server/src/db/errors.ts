const SOCKET_ERROR_CODE =
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|E(HOST|NET)UNREACH)$/;
// SQLSTATE: connection exception, insufficient resources, operator intervention (such as a
// shutdown), I/O error, deadlock, idle transaction timeout, and a read-only standby in a failover.
const UNAVAILABLE_SQL_STATE = /^(08...|53...|57...|58...|40P01|25P03|25006)$/;
// node-postgres gives these errors no code.
const DRIVER_MESSAGE =
  /^(Connection terminated|timeout expired|timeout exceeded when trying to connect)|is not queryable$/;
// SQLSTATE: a NUL character in text or JSON.
const UNSTORABLE_TEXT_SQL_STATES = ['22021', '22P05'];

export function getErrorCode(error: unknown): string {
  return error instanceof Error && 'code' in error ? String(error.code) : '';
}

export function isDatabaseUnavailable(error: unknown): boolean {
  const code = getErrorCode(error);
  return (
    SOCKET_ERROR_CODE.test(code) ||
    UNAVAILABLE_SQL_STATE.test(code) ||
    (error instanceof Error && DRIVER_MESSAGE.test(error.message))
  );
}

export function isUnstorableText(error: unknown): boolean {
  return UNSTORABLE_TEXT_SQL_STATES.includes(getErrorCode(error));
}

/** A failed first connection, with the address that was tried and without its password. */
export class DatabaseConnectionError extends Error {
  constructor(databaseUrl: string, cause: unknown) {
    const address = new URL(databaseUrl);
    if (address.password) address.password = '***';
    address.search = '';
    const reason = (cause instanceof Error && cause.message) || getErrorCode(cause);
    super(
      `Could not connect to PostgreSQL at ${address.href} (${reason}).\n` +
        'Start PostgreSQL, or set DATABASE_URL to its address, for example:\n' +
        '  export DATABASE_URL=postgres://user:password@localhost:5432/gatefold',
      { cause },
    );
  }
}
