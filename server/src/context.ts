import { pino, type Logger } from 'pino';
import { systemClock, type Clock } from './clock.ts';
import type { Config } from './config.ts';
import { createDatabase, type Database } from './db/database.ts';
import { createLifecycle, type Lifecycle } from './lifecycle.ts';
import { createUpstream, type Upstream } from './upstream/upstream.ts';

export interface BaseContext {
  config: Config;
  db: Database;
  logger: Logger;
  clock: Clock;
  lifecycle: Lifecycle;
}

export interface Context extends BaseContext {
  upstream: Upstream;
}

export type ContextOverrides = Partial<Pick<Context, 'db' | 'logger' | 'clock' | 'upstream'>>;

/** Builds the server's dependencies. Opens no connection; `lifecycle.shutdown()` releases them. */
export function createContext(config: Config, overrides: ContextOverrides = {}): Context {
  const lifecycle = createLifecycle();
  const logger = overrides.logger ?? pino({ level: config.logLevel });
  const db = overrides.db ?? createDatabase(config, logger);
  if (!overrides.db) lifecycle.onShutdown(() => db.destroy());

  const base = { config, db, logger, clock: overrides.clock ?? systemClock, lifecycle };
  return { ...base, upstream: overrides.upstream ?? createUpstream(base) };
}
