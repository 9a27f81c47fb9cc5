import path from 'node:path';
import { Piscina } from 'piscina';
import type { FingerprintTask, TrackAudio } from './fingerprint-worker.ts';

export type FingerprintPool = Piscina<FingerprintTask, TrackAudio>;

export function createFingerprintPool(threadCount: number): FingerprintPool {
  // ".ts" when run from source, ".js" in the build.
  const extension = path.extname(import.meta.filename);
  return new Piscina({
    filename: new URL(`./fingerprint-worker${extension}`, import.meta.url).href,
    name: 'fingerprintFile',
    execArgv: extension === '.ts' ? ['--import', import.meta.resolve('tsx')] : [],
    minThreads: 0,
    maxThreads: threadCount,
    idleTimeout: Infinity,
  });
}
