import path from 'node:path';

import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

const PROJECT_DIRECTORY = path.join(__dirname, '../..');

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: 'capture.ts',
  outputDir: path.join(PROJECT_DIRECTORY, 'test-results/screenshots'),
  fullyParallel: true,
  workers: 2,
  timeout: 900_000,
  webServer: [baseConfig.webServer ?? []].flat().map((server) => ({
    ...server,
    cwd: path.join(PROJECT_DIRECTORY, server.cwd ?? ''),
  })),
});
