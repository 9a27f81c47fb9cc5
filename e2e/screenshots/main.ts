import { spawnSync } from 'node:child_process';
import path from 'node:path';

import { parseOptions, USAGE } from './options';

const args = process.argv.slice(2);
try {
  parseOptions(args);
} catch (error) {
  console.error(`${(error as Error).message}\n${USAGE}`);
  process.exit(2);
}

// Playwright starts and stops the servers. It takes no custom arguments, hence the variable.
const { status } = spawnSync(
  process.execPath,
  [
    require.resolve('@playwright/test/cli'),
    'test',
    `--config=${path.join(__dirname, 'playwright.config.ts')}`,
  ],
  { stdio: 'inherit', env: { ...process.env, CAPTURE_ARGUMENTS: JSON.stringify(args) } },
);
process.exit(status ?? 1);
