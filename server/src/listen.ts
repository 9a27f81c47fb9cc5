import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Express } from 'express';
import type { Context } from './context.ts';

const DRAIN_TIMEOUT_MS = 10_000;
const IDLE_CHECK_INTERVAL_MS = 50;
// Longer than the 60 s for which common load balancers reuse an idle connection.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

interface RunningServer {
  port: number;
  /** Stops accepting connections, lets open requests finish, then shuts the context down. */
  close(): Promise<void>;
}

export async function listen(app: Express, context: Context): Promise<RunningServer> {
  await context.lifecycle.start();
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, app);
  await once(server.listen(context.config.port), 'listening');

  return {
    port: (server.address() as AddressInfo).port,
    async close() {
      // A keep-alive connection stays open after its last response unless it is closed here.
      const idleCheck = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
      const drainTimeout = setTimeout(() => server.closeAllConnections(), DRAIN_TIMEOUT_MS);
      await once(server.close(), 'close');
      clearInterval(idleCheck);
      clearTimeout(drainTimeout);
      await context.lifecycle.shutdown();
    },
  };
}
