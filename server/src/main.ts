import { createApp } from './app.ts';
import { loadConfig } from './config.ts';
import { createContext } from './context.ts';
import { migrateToLatest } from './db/migrate.ts';
import { listen } from './listen.ts';
import { runMain, waitForShutdownSignal } from './process.ts';

await runMain(async () => {
  const context = createContext(loadConfig(process.env));
  const { config, logger } = context;
  if (!config.discogsToken) {
    logger.warn(
      'Discogs is off: without DISCOGS_TOKEN only indexed albums are served, without credits',
    );
  }
  if (!config.operatorContact) {
    logger.warn('Wikipedia is off: without OPERATOR_CONTACT liner notes have no stories');
  }

  await migrateToLatest(context);
  const server = await listen(createApp(context), context);
  logger.info({ port: server.port }, 'Server started');

  logger.info({ signal: await waitForShutdownSignal() }, 'Shutting down');
  await server.close();
});
