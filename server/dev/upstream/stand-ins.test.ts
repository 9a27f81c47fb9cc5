import { describe, expect, it, onTestFinished } from 'vitest';
import { findMatchingRelease } from '../../src/albums/release-matching.ts';
import { createRelease } from '../../test/albums/factories.ts';
import { startTestServer } from '../../test/test-server.ts';
import { FIXTURE_ALBUMS } from '../fixtures/albums.ts';
import { createDiscogsStandIn } from './discogs-stand-in.ts';
import { serveOnLoopback, startUpstreamStandIns } from './index.ts';
import { createWikipediaStandIn } from './wikipedia-stand-in.ts';

async function startServer(realUrl: string | null = null) {
  const { close, ...baseUrls } = await startUpstreamStandIns({
    discogsUrl: realUrl,
    wikipediaUrl: realUrl,
  });
  onTestFinished(close);
  const server = await startTestServer({
    config: { ...baseUrls, discogsToken: 'x', operatorContact: 'x' },
  });
  onTestFinished(server.close);
  return { ...server, client: server.createClient() };
}

/** A second pair of stand-ins plays the real services. */
async function startServerWithRealServices() {
  const real = await serveOnLoopback(
    createWikipediaStandIn(
      [{ title: 'Marmalade', text: 'Marmalade is an album by Ada Lark.' }],
      null,
    ),
    createDiscogsStandIn([createRelease({ title: 'Marmalade' })], null),
  );
  onTestFinished(real.close);
  return startServer(real.url);
}

describe.each(FIXTURE_ALBUMS)('$title', (album) => {
  it('links to its original pressing', async () => {
    const { context } = await startServer();
    expect(await findMatchingRelease(context.upstream.discogs!, album)).toEqual({
      releaseId: album.discogsReleaseId,
      masterId: album.discogsMasterId,
    });
  });

  it('has notes with a story and a cover', async () => {
    const { client } = await startServer();
    const { body } = await client.get(`/albums/master-${album.discogsMasterId}/notes`);
    expect(body).toMatchObject({
      albumStory: expect.stringContaining(album.title),
      artUrl: expect.any(String),
    });
  });
});

describe('stress releases', () => {
  it('are all found by a search and lay out', async () => {
    const { client } = await startServer();
    const { results } = (await client.get('/albums/search?q=stress')).body;
    expect(results).toHaveLength(6);
    for (const { id } of results) await client.get(`/albums/${id}`).expect(200);
  });

  it('include one with 115 credits', async () => {
    const { client } = await startServer();
    expect((await client.get('/albums/release-2000002001/notes')).body.credits).toHaveLength(115);
  });
});

describe('with real services', () => {
  it('lists real hits beside the fixtures', async () => {
    const { client } = await startServerWithRealServices();
    const { results } = (await client.get('/albums/search?q=marmalade')).body;
    expect(new Set(results.map(({ artist }: { artist: string }) => artist))).toEqual(
      new Set(['Odile Varga Quintet', 'Ada Lark']),
    );
  });

  it('forwards lookups of other albums', async () => {
    const { client } = await startServerWithRealServices();
    const { body } = await client.get('/albums/release-10/notes');
    expect(body.albumStory).toBe('Marmalade is an album by Ada Lark.');
  });
});
