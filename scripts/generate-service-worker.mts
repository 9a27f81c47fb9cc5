import path from 'node:path';

import { generateSW } from 'workbox-build';

const MAX_FILE_SIZE_BYTES = 16 * 1024 * 1024;

const outputDirectory = process.argv[2];
if (outputDirectory === undefined)
  throw new Error('Usage: generate-service-worker <output_directory>');

// No skipWaiting: a new build starts once every window has closed, so the TV window and its
// opener always run the same bundle.
const { count, warnings } = await generateSW({
  globDirectory: outputDirectory,
  globPatterns: ['**/*.{html,js,css,wasm,png,ico}', '**/Ionicons*.ttf', 'manifest.json'],
  // The default ignores node_modules, under which Expo exports the assets of packages.
  globIgnores: [],
  maximumFileSizeToCacheInBytes: MAX_FILE_SIZE_BYTES,
  navigateFallback: '/index.html',
  inlineWorkboxRuntime: true,
  sourcemap: false,
  swDest: path.join(outputDirectory, 'service-worker.js'),
});
if (warnings.length > 0) throw new Error(`Workbox reported: ${warnings.join('\n')}`);
console.log(`service-worker.js precaches ${count} files`);
