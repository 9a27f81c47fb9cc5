import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { createApp } from '../src/app.ts';
import { loadConfig, type Config } from '../src/config.ts';
import { createContext, type Context, type ContextOverrides } from '../src/context.ts';
import { migrateToLatest } from '../src/db/migrate.ts';
import { hashInstallId, INSTALL_ID_HEADER } from '../src/http/install-id.ts';
import { listen } from '../src/listen.ts';
import { createTestSchema, withSchemaLock } from './database.ts';

export interface TestOptions extends ContextOverrides {
  /** With `databaseUrl`, the context shares that schema, as a second server instance would. */
  config?: Partial<Config>;
}

/** A context on a new, migrated schema. `context.lifecycle.shutdown()` drops the schema. */
export async function createTestContext({
  config,
  ...overrides
}: TestOptions = {}): Promise<Context> {
  const schema = config?.databaseUrl ? undefined : await createTestSchema();
  const defaults = loadConfig({
    DATABASE_URL: schema?.databaseUrl ?? config?.databaseUrl,
    DATABASE_POOL_SIZE: '5',
    PORT: '0',
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'silent',
    RATE_LIMIT_PER_MINUTE: '1000000',
    RECOGNIZE_RATE_LIMIT_PER_MINUTE: '1000000',
  });

  const context = createContext({ ...defaults, ...config }, overrides);
  if (schema) context.lifecycle.onShutdown(schema.drop);
  await withSchemaLock(() => migrateToLatest(context));
  return context;
}

/** The real app, listening on a free port. Call it in `beforeAll`, and `close` in `afterAll`. */
export async function startTestServer(options: TestOptions = {}) {
  const context = await createTestContext(options);
  const server = await listen(createApp(context), context);
  const url = `http://localhost:${server.port}`;

  /** A supertest agent that sends one install id with every request. */
  function createClient(installId: string = randomUUID()) {
    const agent = supertest.agent(url).set(INSTALL_ID_HEADER, installId);
    return Object.assign(agent, { installId, installHash: hashInstallId(installId) });
  }

  return { context, db: context.db, url, createClient, close: server.close };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
