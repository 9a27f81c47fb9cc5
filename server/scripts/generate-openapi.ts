// Writes openapi.json. With --check it writes nothing and fails when the file is stale.
import { readFile, writeFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { loadConfig } from '../src/config.ts';
import { createContext } from '../src/context.ts';
import { createOpenApiDocument } from '../src/http/openapi.ts';
import { createRoutes } from '../src/routes.ts';

const { values } = parseArgs({ options: { check: { type: 'boolean' } } });
const documentUrl = new URL('../openapi.json', import.meta.url);

// No handler runs, so nothing connects to this address.
const config = loadConfig({ DATABASE_URL: 'postgres://localhost/unused', LOG_LEVEL: 'silent' });
const context = createContext(config);
const document = `${JSON.stringify(createOpenApiDocument(createRoutes(context)), null, 2)}\n`;
await context.lifecycle.shutdown();

if (!values.check) {
  await writeFile(documentUrl, document);
} else if (document !== (await readFile(documentUrl, 'utf8'))) {
  console.error('server/openapi.json is stale. Run `npm run generate:api`.');
  process.exitCode = 1;
}
