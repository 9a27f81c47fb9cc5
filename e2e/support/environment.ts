import { existsSync } from 'node:fs';
import path from 'node:path';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];
const CHROMIUM_MACOS_PATHS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

/** The ports of the servers that Playwright starts; `npm run dev` may run at the same time. */
export const API_PORT = 4010;
export const APP_PORT = 8091;

export const API_URL = process.env.E2E_API_URL ?? `http://localhost:${API_PORT}`;
export const APP_URL = process.env.E2E_APP_URL ?? `http://localhost:${APP_PORT}`;

export function findChromium(): string {
  if (process.env.CHROMIUM_PATH) return process.env.CHROMIUM_PATH;

  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const commandPaths = CHROMIUM_COMMANDS.flatMap((command) =>
    directories.map((directory) => path.join(directory, command)),
  );
  const chromiumPath = [...commandPaths, ...CHROMIUM_MACOS_PATHS].find(existsSync);
  if (!chromiumPath) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return chromiumPath;
}

/** Browser tests use a database of their own on the server that DATABASE_URL names. */
export function getScratchDatabaseUrl(): string {
  const url = new URL(
    process.env.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432/gatefold',
  );
  url.pathname += '_e2e';
  return url.href;
}
