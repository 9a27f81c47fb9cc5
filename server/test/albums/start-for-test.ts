import { onTestFinished } from 'vitest';
import { startAlbumServer } from './album-server.ts';

/** Starts a server that closes when the current test ends. */
export async function startServerForTest(options?: Parameters<typeof startAlbumServer>[0]) {
  const server = await startAlbumServer(options);
  onTestFinished(server.close);
  return server;
}
