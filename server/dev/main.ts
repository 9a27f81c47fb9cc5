import { pino } from 'pino';
import pretty from 'pino-pretty';
import { createApp } from '../src/app.ts';
import { importLibrary } from '../src/catalog/import/import-library.ts';
import { loadConfig, type Config } from '../src/config.ts';
import { createContext, type Context } from '../src/context.ts';
import { migrateToLatest } from '../src/db/migrate.ts';
import { listen } from '../src/listen.ts';
import { runMain, waitForShutdownSignal } from '../src/process.ts';
import { DEFAULT_DATABASE_URL, ensureDatabase } from './database.ts';
import { generateFixtureLibrary, INDEXED_LIBRARY_DIRECTORY } from './fixtures/library.ts';
import { createFixtureRouter } from './fixtures/router.ts';
import { startUpstreamStandIns } from './upstream/index.ts';

/** The stand-ins answer for the fixture albums, and forward the rest to a service that has credentials. */
async function createDevContext(config: Config): Promise<Context> {
  const standIns = await startUpstreamStandIns({
    discogsUrl: config.discogsToken ? config.discogsBaseUrl : null,
    wikipediaUrl: config.operatorContact ? config.wikipediaBaseUrl : null,
  });
  const logFormat = pretty({ singleLine: true, ignore: 'pid,hostname,req.id', sync: true });
  const context = createContext(
    {
      ...config,
      discogsBaseUrl: standIns.discogsBaseUrl,
      discogsToken: config.discogsToken ?? 'stand-in',
      wikipediaBaseUrl: standIns.wikipediaBaseUrl,
      operatorContact: config.operatorContact ?? 'dev@example.com',
    },
    { logger: pino({ level: config.logLevel }, logFormat) },
  );
  context.lifecycle.onShutdown(standIns.close);
  return context;
}

async function indexFixtureAlbums(context: Context): Promise<void> {
  console.log('Preparing the fixture albums. The first start takes a few seconds longer.');
  await generateFixtureLibrary();
  const report = await importLibrary(context, INDEXED_LIBRARY_DIRECTORY);
  for (const file of report.skippedFiles) context.logger.warn(file, 'Fixture file skipped');
  for (const album of report.unlinkedAlbums) context.logger.warn(album, 'Fixture album not linked');
}

await runMain(async () => {
  const databaseUrl = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
  const config = loadConfig({ ...process.env, DATABASE_URL: databaseUrl });
  await ensureDatabase(databaseUrl);

  const context = await createDevContext(config);
  await migrateToLatest(context);
  await indexFixtureAlbums(context);

  const server = await listen(createApp(context, [createFixtureRouter()]), context);
  if (!config.discogsToken || !config.operatorContact) {
    console.log(
      'Set DISCOGS_TOKEN and OPERATOR_CONTACT to look up real albums beside the fixtures.',
    );
  }
  // scripts/dev.mts waits for this line.
  console.log(`Gatefold server ready at http://localhost:${server.port}`);

  await waitForShutdownSignal();
  await server.close();
});
