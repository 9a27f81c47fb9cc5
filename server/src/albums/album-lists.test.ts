import { describe, expect, it } from 'vitest';
import { indexAlbum } from '../../test/albums/album-server.ts';
import { CD, createRelease } from '../../test/albums/factories.ts';
import { startServerForTest } from '../../test/albums/start-for-test.ts';
import { ensureOwnerId } from '../sync/owners.ts';
import { albumListSchema } from './schemas.ts';

const TRACKS = [{ title: 'Song A1', durationMs: 180_000 }];

function getIds(response: { body: unknown }) {
  return albumListSchema.parse(response.body).results.map((result) => result.id);
}

describe('GET /albums/search', () => {
  it('describes each hit', async () => {
    const releases = [createRelease({ master_id: 5, artists: [{ name: 'Ada Lark (2)' }] })];
    const { client } = await startServerForTest({ releases });
    expect((await client.get('/albums/search?q=harvest')).body.results).toMatchObject([
      {
        id: 'release-10',
        albumId: 'master-5',
        title: 'Harvest',
        artist: 'Ada Lark',
        year: 1972,
        format: 'Vinyl, LP, Album',
        label: 'Barn',
        trackCount: null,
      },
    ]);
  });

  it('lists vinyl before other media', async () => {
    const releases = [createRelease({ formats: [CD] }), createRelease({ id: 11 })];
    const { client } = await startServerForTest({ releases });
    expect(getIds(await client.get('/albums/search?q=harvest'))).toEqual([
      'release-11',
      'release-10',
    ]);
  });

  it.each([
    ['0 12345 67890 5', 'barcode', '012345678905'],
    ['BRN 7', 'catno', 'BRN 7'],
  ])('searches %j in the %s field', async (q, field, expected) => {
    const { client, discogs } = await startServerForTest();
    await client.get('/albums/search').query({ q }).expect(200);
    expect(discogs.requests.map((request) => request.query[field])).toContain(expected);
  });

  it('pages through the hits', async () => {
    const releases = Array.from({ length: 51 }, (_, index) => createRelease({ id: index + 1 }));
    const { client } = await startServerForTest({ releases });
    const { nextPage } = (await client.get('/albums/search?q=harvest')).body;
    const { body } = await client.get(`/albums/search?q=harvest&page=${nextPage}`);
    expect(body).toMatchObject({ results: [{ id: 'release-51' }], nextPage: null });
  });

  it('includes a track count once it is loaded', async () => {
    const { client } = await startServerForTest({ releases: [createRelease()] });
    await client.get('/albums/release-10/track-count').expect(200, { trackCount: 3 });
    expect((await client.get('/albums/search?q=harvest')).body.results[0].trackCount).toBe(3);
  });

  it('failure case 19: leaves out a hit that is known to be deleted', async () => {
    const releases = [createRelease(), createRelease({ id: 11 })];
    const { client, discogs } = await startServerForTest({ releases });
    discogs.intercept('/releases/10', (response) => response.sendStatus(404));
    await client.get('/albums/release-10/track-count').expect(404);
    expect(getIds(await client.get('/albums/search?q=harvest'))).toEqual(['release-11']);
  });

  it('lists an indexed pressing first, and once', async () => {
    const { client, db } = await startServerForTest({
      releases: [createRelease(), createRelease({ id: 11 })],
    });
    await indexAlbum(db, { discogsReleaseId: 11 }, TRACKS);
    expect(getIds(await client.get('/albums/search?q=harvest'))).toEqual([
      'release-11',
      'release-10',
    ]);
  });

  it('finds a private album for its owner only, without Discogs', async () => {
    const { client, createClient, db } = await startServerForTest({
      config: { discogsToken: null },
    });
    const localId = await indexAlbum(
      db,
      { ownerId: await ensureOwnerId(db, client.installHash) },
      TRACKS,
    );
    expect(getIds(await client.get('/albums/search?q=lark'))).toEqual([localId]);
    expect(getIds(await createClient().get('/albums/search?q=lark'))).toEqual([]);
  });

  it('marks the list as partial when Discogs fails', async () => {
    const { client, db, discogs } = await startServerForTest();
    discogs.intercept('/', (response) => response.sendStatus(500));
    const id = await indexAlbum(db, {}, TRACKS);
    expect((await client.get('/albums/search?q=lark')).body).toMatchObject({
      results: [{ id }],
      isPartial: true,
    });
  });

  it('answers 502, not an empty list, when Discogs fails and nothing is indexed', async () => {
    const { client, discogs } = await startServerForTest();
    discogs.intercept('/', (response) => response.sendStatus(500));
    await client.get('/albums/search?q=lark').expect(502);
  });

  it.each(['', 'q=%20', 'q=a%00', 'q=a&q=b', 'q=a&page=0'])(
    'rejects the query %j',
    async (query) => {
      const { client } = await startServerForTest();
      await client.get(`/albums/search?${query}`).expect(400);
    },
  );
});

describe('GET /albums/{id}/pressings', () => {
  const releases = [
    createRelease({ master_id: 5 }),
    createRelease({ id: 11, master_id: 5, formats: [CD] }),
    createRelease({ id: 12, master_id: 5 }),
    createRelease({ id: 20, master_id: 6, formats: [CD] }),
    createRelease({ id: 30 }),
  ];

  it.each([
    ['the vinyl pressings of a master', 'master-5/pressings', ['release-10', 'release-12']],
    ['the siblings of a release', 'release-11/pressings', ['release-10', 'release-12']],
    [
      'every medium on request',
      'master-5/pressings?medium=any',
      ['release-10', 'release-11', 'release-12'],
    ],
    ['other media when there is no vinyl', 'master-6/pressings', ['release-20']],
    ['a release without a master alone', 'release-30/pressings', ['release-30']],
  ])('lists %s', async (_kind, path, expected) => {
    const { client } = await startServerForTest({ releases });
    expect(getIds(await client.get(`/albums/${path}`))).toEqual(expected);
  });

  it('lists an unlinked import alone', async () => {
    const { client, db } = await startServerForTest();
    const localId = await indexAlbum(db, {}, TRACKS);
    expect(getIds(await client.get(`/albums/${localId}/pressings`))).toEqual([localId]);
  });

  it('answers 404 for an unknown master', async () => {
    const { client } = await startServerForTest();
    await client.get('/albums/master-5/pressings').expect(404);
  });
});
