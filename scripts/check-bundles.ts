// Exports the production bundles of every platform, and checks which source files they hold.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PLATFORMS = ['ios', 'android', 'web'];
const ENTRY_SOURCE = '/src/runtime/start-app.tsx';
const DEV_SOURCE_PATTERN = /^\/(dev|test|e2e|bench|server)\//;
const WEB_SOURCE_PATTERN = /^\/(src|modules)\/.*\.web\.tsx?$/;

function listBundledSources(bundleDirectory: string): string[] {
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName) => JSON.parse(readFileSync(path.join(bundleDirectory, fileName), 'utf8')).sources,
    );
}

function checkBundle(platform: string, sources: string[]): void {
  if (!sources.includes(ENTRY_SOURCE)) {
    throw new Error(`The ${platform} source maps do not list ${ENTRY_SOURCE}`);
  }
  const forbiddenSources = sources.filter(
    (source) =>
      DEV_SOURCE_PATTERN.test(source) || (platform !== 'web' && WEB_SOURCE_PATTERN.test(source)),
  );
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle holds ${forbiddenSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'gatefold-bundles-'));
try {
  execFileSync('npx', ['expo', 'export', '--source-maps', '--output-dir', outputDirectory], {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, EXPO_PUBLIC_API_URL: 'https://gatefold.example' },
  });
  for (const platform of PLATFORMS) {
    checkBundle(
      platform,
      listBundledSources(path.join(outputDirectory, '_expo/static/js', platform)),
    );
  }
} finally {
  rmSync(outputDirectory, { recursive: true });
}
