import type { BaseContext } from '../context.ts';
import { createUpstreamCache, type UpstreamCache } from './cache.ts';
import { createDiscogsClient, type DiscogsClient } from './discogs-client.ts';
import { createWikipediaClient, type WikipediaClient } from './wikipedia-client.ts';

/** The clients that all features of one server instance share. One without credentials is null. */
export interface Upstream {
  cache: UpstreamCache;
  discogs: DiscogsClient | null;
  wikipedia: WikipediaClient | null;
}

export function createUpstream(context: BaseContext): Upstream {
  const { discogsToken, operatorContact } = context.config;
  const cache = createUpstreamCache(context);
  return {
    cache,
    discogs: discogsToken ? createDiscogsClient(context, cache, discogsToken) : null,
    wikipedia: operatorContact ? createWikipediaClient(context, cache, operatorContact) : null,
  };
}
