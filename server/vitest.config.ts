import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { dedupe: ['fft.js'] },
  test: {
    include: ['{src,dev,test,bench}/**/*.test.ts'],
    globalSetup: 'test/global-setup.ts',
    // Modules hold no state, and loading the whole app again for each file is slow.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
