import type { Response } from 'express';
import { describe, expect, it } from 'vitest';
import type { AlbumServer } from '../../test/albums/album-server.ts';
import { createRelease } from '../../test/albums/factories.ts';
import { startServerForTest } from '../../test/albums/start-for-test.ts';
import { DISCOGS_TTL_MS } from './discogs-client.ts';

const releases = Array.from({ length: 20 }, (_, index) => createRelease({ id: index + 1 }));

function reportRateLimit({ discogs }: AlbumServer, limit: number, remaining: number) {
  discogs.intercept('/releases', (response, request) =>
    response
      .set({ 'X-Discogs-Ratelimit': limit, 'X-Discogs-Ratelimit-Remaining': remaining })
      .json(createRelease({ id: Number(request.path.split('/').at(-1)) })),
  );
}

describe('requests', () => {
  it("sends the token and the operator's contact in headers", async () => {
    const { client, discogs } = await startServerForTest({ releases });
    await client.get('/albums/release-1');
    expect(discogs.requests[0]?.headers).toMatchObject({
      authorization: 'Discogs token=test-token',
      'user-agent': 'Gatefold/1.0 (operator@example.com)',
    });
  });

  it.each<[string, number, (response: Response) => unknown]>([
    ['an HTML 403', 502, (response) => response.status(403).send('<html>Blocked</html>')],
    ['HTML inside a 200', 502, (response) => response.send('<html></html>')],
    [
      'an error inside a 200',
      502,
      (response) => response.json({ message: 'Query time exceeded.' }),
    ],
    ['an empty body', 502, (response) => response.end()],
    [
      'a wrongly typed field',
      502,
      (response) => response.json({ id: 1, title: 'X', tracklist: 7 }),
    ],
    [
      'a release without tracks',
      502,
      (response) => response.json(createRelease({ tracklist: [] })),
    ],
    ['a redirect', 502, (response) => response.redirect('/releases/2')],
    ['a dropped connection', 502, (response) => response.destroy()],
    ['a 429', 503, (response) => response.status(429).send('\n')],
    ['no answer', 504, () => undefined],
    ['a body that never ends', 504, (response) => response.write('{')],
  ])('turns %s into a %i', async (_kind, status, respond) => {
    const config = status === 504 ? { upstreamTimeoutMs: 100 } : {};
    const { client, discogs } = await startServerForTest({ releases, config });
    discogs.intercept('/releases/1', respond);
    await client.get('/albums/release-1').expect(status);
  });

  it('stores text that holds NUL or a lone surrogate', async () => {
    const { client } = await startServerForTest({
      releases: [createRelease({ title: 'A\0B\ud800' })],
    });
    expect((await client.get('/albums/release-10')).body.title).toBe('AB');
  });
});

describe('cache', () => {
  it('makes one lookup for 100 concurrent requests', async () => {
    const { client, discogs } = await startServerForTest({ releases });
    await Promise.all(
      Array.from({ length: 100 }, () => client.get('/albums/release-1').expect(200)),
    );
    expect(discogs.requests).toHaveLength(1);
  });

  it('makes one lookup for 100 concurrent requests across two instances', async () => {
    const server = await startServerForTest({ releases });
    const clients = [server.client, (await server.startSecondInstance()).createClient()];
    server.discogs.intercept('/', (_response, _request, next) => setTimeout(next, 200));
    await Promise.all(
      Array.from({ length: 100 }, (_, index) =>
        clients[index % 2]!.get('/albums/release-1').expect(200),
      ),
    );
    expect(server.discogs.requests).toHaveLength(1);
  });

  it('shares a failure with an instance that waits for the same lookup', async () => {
    const server = await startServerForTest({ releases, config: { upstreamTimeoutMs: 1500 } });
    const clients = [server.client, (await server.startSecondInstance()).createClient()];
    server.discogs.intercept('/', () => undefined);
    await Promise.all(clients.map((client) => client.get('/albums/release-1').expect(504)));
    expect(server.discogs.requests).toHaveLength(1);
  });

  it('takes over the lease of an instance that stopped', async () => {
    const { client, db, startSecondInstance } = await startServerForTest({ releases });
    const otherClient = (await startSecondInstance()).createClient();
    await otherClient.get('/albums/release-1');
    const abandoned = {
      value: null,
      expires_at: new Date(0),
      lease_expires_at: new Date(Date.now() + 100),
    };
    await db.updateTable('upstream_cache').set(abandoned).execute();
    await client.get('/albums/release-1').expect(200);
  });

  it('does not cache a failure', async () => {
    const { client, discogs } = await startServerForTest({ releases });
    discogs.intercept('/', (response) => response.sendStatus(500));
    await client.get('/albums/release-1').expect(502);
    discogs.restore();
    await client.get('/albums/release-1').expect(200);
  });

  it('failure case 19: does not request a deleted release again after 30 s', async () => {
    const { client, clock, discogs } = await startServerForTest();
    await client.get('/albums/release-10').expect(404);
    clock.advance(30_000);
    await client.get('/albums/release-10').expect(404);
    expect(discogs.requests).toHaveLength(1);
  });

  it('refreshes data after six hours', async () => {
    const { client, clock, discogs } = await startServerForTest({ releases });
    await client.get('/albums/release-1');
    clock.advance(DISCOGS_TTL_MS);
    await client.get('/albums/release-1');
    expect(discogs.countRequests('/releases/1')).toBe(2);
  });

  it('never serves data older than six hours, even when Discogs is down', async () => {
    const { client, clock, discogs } = await startServerForTest({ releases });
    await client.get('/albums/release-1');
    clock.advance(DISCOGS_TTL_MS);
    discogs.intercept('/', (response) => response.sendStatus(500));
    await client.get('/albums/release-1').expect(502);
  });

  it('deletes expired entries only', async () => {
    const { client, clock, context, db } = await startServerForTest({ releases });
    await client.get('/albums/release-1');
    clock.advance(DISCOGS_TTL_MS);
    await client.get('/albums/release-2');
    await context.upstream.cache.deleteExpired();
    expect(await db.selectFrom('upstream_cache').select('value').execute()).toMatchObject([
      { value: { id: 2 } },
    ]);
  });
});

describe('request budget', () => {
  it.each([
    ['60 s without Retry-After', {}, 60],
    ['the Retry-After time', { 'Retry-After': '20' }, 20],
  ])('pauses after a 429 for %s', async (_kind, headers, seconds) => {
    const { client, clock, discogs } = await startServerForTest({ releases });
    discogs.intercept('/releases/1', (response) => response.status(429).set(headers).end());
    await client.get('/albums/release-1');
    await client.get('/albums/release-2').expect(503).expect('Retry-After', String(seconds));
    clock.advance(seconds * 1000);
    await client.get('/albums/release-2').expect(200);
  });

  it('stops when the headers report no remaining requests', async () => {
    const server = await startServerForTest();
    reportRateLimit(server, 60, 0);
    await server.client.get('/albums/release-1').expect(200);
    await server.client.get('/albums/release-2').expect(503);
  });

  it('exceeds 60 requests a minute when the headers allow it', async () => {
    const { client } = await startServerForTest();
    for (let id = 1; id <= 70; id++) await client.get(`/albums/release-${id}`).expect(404);
  });

  it('is shared by all instances', async () => {
    const server = await startServerForTest();
    const clients = [server.client, (await server.startSecondInstance()).createClient()];
    reportRateLimit(server, 5, 4);
    await server.client.get('/albums/release-100');
    await Promise.all(releases.map(({ id }) => clients[id % 2]!.get(`/albums/release-${id}`)));
    expect(server.discogs.requests).toHaveLength(5);
  });

  it('defers track counts while the playing album still loads', async () => {
    const server = await startServerForTest();
    reportRateLimit(server, 60, 30);
    await server.client.get('/albums/release-1');
    const { body } = await server.client.get('/albums/release-2/track-count').expect(503);
    expect(body.error.code).toBe('upstream_deferred');
    await server.client.get('/albums/release-2').expect(200);
  });

  it('loads the playing album when it joins a deferred lookup', async () => {
    const server = await startServerForTest();
    reportRateLimit(server, 60, 30);
    await server.client.get('/albums/release-1');
    const discogs = server.context.upstream.discogs!;
    const results = await Promise.allSettled([
      discogs.getRelease(2, 'background'),
      discogs.getRelease(2, 'playing'),
    ]);
    expect(results.map((result) => result.status)).toEqual(['rejected', 'fulfilled']);
  });
});
