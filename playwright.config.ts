import { defineConfig, type PlaywrightTestConfig } from '@playwright/test';

import {
  API_PORT,
  API_URL,
  APP_PORT,
  APP_URL,
  findChromium,
  getScratchDatabaseUrl,
} from './e2e/support/environment';

type WebServer = Exclude<PlaywrightTestConfig['webServer'], unknown[] | undefined>;

const apiServer: WebServer = {
  command: 'npm run db:drop && npm run dev',
  cwd: 'server',
  url: `${API_URL}/health`,
  env: {
    DATABASE_URL: getScratchDatabaseUrl(),
    PORT: String(API_PORT),
    LOG_LEVEL: 'warn',
    // Empty values keep a developer's credentials, and so the real services, out of the tests.
    DISCOGS_TOKEN: '',
    OPERATOR_CONTACT: '',
  },
  timeout: 180_000,
  gracefulShutdown: { signal: 'SIGTERM', timeout: 15_000 },
};

// The dev entry is exported, because tests need its sandbox billing.
const appServer: WebServer = {
  command: [
    'setup-skia-web dev/public',
    'expo export dev --platform web',
    `sirv dev/dist --single --quiet --port ${APP_PORT}`,
  ]
    .map((command) => `npx ${command}`)
    .join(' && '),
  url: APP_URL,
  env: { EXPO_PUBLIC_API_URL: API_URL, EXPO_NO_TELEMETRY: '1' },
  timeout: 900_000,
};

export default defineConfig({
  testDir: 'e2e',
  testMatch: '**/*.spec.ts',
  // The microphone plays in real time, so tests must not compete for the CPU.
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: { baseURL: APP_URL, launchOptions: { executablePath: findChromium() } },
  webServer: [
    ...(process.env.E2E_API_URL ? [] : [apiServer]),
    ...(process.env.E2E_APP_URL ? [] : [appServer]),
  ],
});
