import type { Response } from 'express';
import { describe, expect, it } from 'vitest';
import { createCredit } from '../../dev/upstream/discogs-data.ts';
import { indexAlbum } from '../../test/albums/album-server.ts';
import { createRelease, createRows } from '../../test/albums/factories.ts';
import { startServerForTest } from '../../test/albums/start-for-test.ts';
import { linerNotesSchema } from './schemas.ts';

const NOTES_PATH = '/albums/release-10/notes';
const ALBUM_STORY = 'Harvest is an album by Ada Lark, released in 1972.';
const articles = [
  { title: 'Harvest (album)', text: ALBUM_STORY },
  { title: 'Song A2', text: '"Song A2" is a song by Ada Lark.' },
];
const releases = [
  createRelease({
    country: 'UK',
    notes: 'Cut at [l=Barn Mastering].',
    extraartists: [createCredit('Ben Finch', 'Bass', 'A2')],
    identifiers: [
      { type: 'Barcode', value: '012345678905' },
      { type: 'Matrix / Runout', value: 'BRN 7 A-1', description: 'Side A' },
    ],
  }),
];

async function getNotes(options: Parameters<typeof startServerForTest>[0] = {}) {
  const { client } = await startServerForTest({ releases, articles, ...options });
  return linerNotesSchema.parse((await client.get(NOTES_PATH).expect(200)).body);
}

describe('GET /albums/{id}/notes', () => {
  it('names the album and its tracks, so that the notes render alone', async () => {
    expect(await getNotes()).toMatchObject({
      title: 'Harvest',
      artist: 'Ada Lark',
      tracks: [
        { position: 1, positionLabel: 'A1', title: 'Song A1' },
        { position: 2 },
        { position: 3 },
      ],
    });
  });

  it('gives the pressing details', async () => {
    expect((await getNotes()).pressing).toMatchObject({
      label: 'Barn',
      catalogNo: 'BRN 7',
      country: 'UK',
      year: 1972,
      barcode: '012345678905',
      matrixRunouts: [{ value: 'BRN 7 A-1', description: 'Side A' }],
      notes: 'Cut at Barn Mastering.',
    });
  });

  it.each([['7"'], ['12"']])(
    'gives a %s single no story of the album that shares its title',
    async (size) => {
      const formats = [{ name: 'Vinyl', qty: '1', descriptions: [size] }];
      expect((await getNotes({ releases: [createRelease({ formats })] })).albumStory).toBeNull();
    },
  );

  it.each([
    { name: 'The Ada Lark Quintet' },
    { name: 'Ada Lark And Her Orchestra' },
    { name: 'Adelheid Lerche', anv: 'Ada Lark' },
  ])('finds the story of an album that Discogs credits to $name', async (artist) => {
    const notes = await getNotes({ releases: [createRelease({ artists: [artist] })] });
    expect(notes.albumStory).toBe(ALBUM_STORY);
  });

  it('gives the stories with their articles and licence', async () => {
    expect(await getNotes()).toMatchObject({
      albumStory: ALBUM_STORY,
      albumStorySource: {
        url: 'https://en.wikipedia.org/wiki/Harvest_(album)',
        license: 'CC BY-SA 4.0',
      },
      songStories: [{ position: 2, source: { articleTitle: 'Song A2' } }],
    });
  });

  it('attributes both sources', async () => {
    expect((await getNotes()).attributions).toMatchObject([
      { source: 'discogs' },
      { source: 'wikipedia' },
    ]);
  });

  it("finds a reissue's story by the master's year", async () => {
    const pressings = [
      createRelease({ id: 9, master_id: 5 }),
      createRelease({ master_id: 5, year: 2020 }),
    ];
    expect((await getNotes({ releases: pressings })).albumStory).toBe(ALBUM_STORY);
  });

  it('reports no failure when Wikipedia is turned off', async () => {
    const notes = await getNotes({ config: { operatorContact: null } });
    expect(notes).toMatchObject({ albumStory: null, unavailableSources: [] });
  });

  it('failure case 18: asks Wikipedia without the name suffix', async () => {
    const suffixed = createRelease({ artists: [{ name: 'Boris (3)' }] });
    const { client, wikipedia } = await startServerForTest({ releases: [suffixed] });
    await client.get(NOTES_PATH);
    const queries = JSON.stringify(wikipedia.requests.map((request) => request.query));
    expect(queries).toContain('Harvest (Boris album)');
    expect(queries).not.toContain('(3)');
  });

  it('asks Wikipedia for at most 20 leads at a time', async () => {
    const tracklist = createRows(
      Array.from({ length: 12 }, (_, index) => `A${index + 1}`).join(' '),
    );
    const { client, wikipedia } = await startServerForTest({
      releases: [createRelease({ tracklist })],
    });
    await client.get(NOTES_PATH);
    const titleCounts = wikipedia.requests.map(
      ({ query }) => String(query.titles).split('|').length,
    );
    expect(Math.max(...titleCounts)).toBe(20);
  });

  it('repeats no upstream request for 100 concurrent requests across two instances', async () => {
    const server = await startServerForTest({ releases, articles });
    const clients = [server.client, (await server.startSecondInstance()).createClient()];
    await Promise.all(
      Array.from({ length: 100 }, (_, index) => clients[index % 2]!.get(NOTES_PATH).expect(200)),
    );
    const urls = [...server.discogs.requests, ...server.wikipedia.requests].map(
      (request) => request.originalUrl,
    );
    expect(urls).toEqual([...new Set(urls)]);
  });
});

describe('when one source fails', () => {
  it.each<[string, (response: Response) => unknown]>([
    ['an error inside a 200', (response) => response.json({ error: { code: 'maxlag' } })],
    ['an HTML 503', (response) => response.status(503).send('<html></html>')],
    ['unrelated JSON', (response) => response.json([1])],
    ['a 429', (response) => response.sendStatus(429)],
    ['nothing', () => undefined],
  ])('keeps the credits when Wikipedia answers %s', async (_kind, respond) => {
    const { client, wikipedia } = await startServerForTest({
      releases,
      config: { upstreamTimeoutMs: 1000 },
    });
    wikipedia.intercept('/', respond);
    const { body } = await client.get(NOTES_PATH).expect(200);
    expect(body).toMatchObject({
      credits: [{ name: 'Ben Finch' }],
      unavailableSources: ['wikipedia'],
    });
  });

  it('asks Wikipedia again only after its Retry-After time', async () => {
    const { client, clock, wikipedia } = await startServerForTest({ releases, articles });
    wikipedia.intercept('/', (response) => response.set('Retry-After', '30').sendStatus(429));
    await client.get(NOTES_PATH);
    wikipedia.restore();
    expect((await client.get(NOTES_PATH)).body.albumStory).toBeNull();
    clock.advance(30_000);
    expect((await client.get(NOTES_PATH)).body.albumStory).toBe(ALBUM_STORY);
  });

  it('keeps the album story when the song lookup fails', async () => {
    const { client, wikipedia } = await startServerForTest({ releases, articles });
    wikipedia.intercept('/', (response, { query }, next) =>
      String(query.titles).includes('Song') ? response.sendStatus(500) : next(),
    );
    const { body } = await client.get(NOTES_PATH);
    expect(body).toMatchObject({ albumStory: ALBUM_STORY, unavailableSources: ['wikipedia'] });
  });

  it('keeps the story of an indexed album when Discogs fails', async () => {
    const { client, db, discogs } = await startServerForTest({ articles });
    discogs.intercept('/', (response) => response.sendStatus(500));
    await indexAlbum(db, { discogsReleaseId: 10 }, [{ title: 'Song A1', durationMs: 1000 }]);
    const { body } = await client.get(NOTES_PATH).expect(200);
    expect(body).toMatchObject({
      albumStory: ALBUM_STORY,
      pressing: null,
      unavailableSources: ['discogs'],
    });
  });
});
