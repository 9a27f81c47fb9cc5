import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { promisify } from 'node:util';
import express, { type RequestHandler } from 'express';
import { ARTICLES } from './articles.ts';
import { createDiscogsStandIn } from './discogs-stand-in.ts';
import { createFixtureReleases } from './fixture-releases.ts';
import { createStressReleases } from './stress-releases.ts';
import { createWikipediaStandIn } from './wikipedia-stand-in.ts';

interface LoopbackServer {
  url: string;
  close(): Promise<void>;
}

interface UpstreamStandIns {
  discogsBaseUrl: string;
  wikipediaBaseUrl: string;
  close(): Promise<void>;
}

export async function serveOnLoopback(...handlers: RequestHandler[]): Promise<LoopbackServer> {
  const server = express().use(handlers).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async close() {
      const closed = promisify(server.close).call(server);
      server.closeAllConnections();
      await closed;
    },
  };
}

/** `realUrls` are the services that get every request about another album; null answers "none". */
export async function startUpstreamStandIns(realUrls: {
  discogsUrl: string | null;
  wikipediaUrl: string | null;
}): Promise<UpstreamStandIns> {
  const releases = [...createFixtureReleases(), ...createStressReleases()];
  const discogs = await serveOnLoopback(createDiscogsStandIn(releases, realUrls.discogsUrl));
  const wikipedia = await serveOnLoopback(createWikipediaStandIn(ARTICLES, realUrls.wikipediaUrl));
  return {
    discogsBaseUrl: discogs.url,
    wikipediaBaseUrl: wikipedia.url,
    async close() {
      await Promise.all([discogs.close(), wikipedia.close()]);
    },
  };
}
