import type { Response } from 'express';
import pMap from 'p-map';
import { describe, expect, it } from 'vitest';
import { createCredit } from '../../dev/upstream/discogs-data.ts';
import { albumSchema } from '../../src/albums/schemas.ts';
import { createRelease, createRows } from '../albums/factories.ts';
import { startServerForTest } from '../albums/start-for-test.ts';
import { createEnrollmentClient } from '../enrollments/enrollment-client.ts';
import { listMutations } from './mutations.ts';

const BAD_UPSTREAM_VALUES = [null, {}, 'a\0\ud800', Number.MAX_SAFE_INTEGER];
const config = { upstreamTimeoutMs: 1000, trustedProxyCount: 1 };
const releases = [createRelease()];
const articles = [{ title: 'Harvest (album)', text: 'Harvest is an album by Ada Lark.' }];

const FAULTS: [string, number, (response: Response) => void][] = [
  ['stops in the middle of its body', 504, (response) => response.write('{"id":')],
  ['closes the connection', 502, (response) => response.destroy()],
  ['sends bytes that are not text', 502, (response) => response.send(Buffer.from([0xff, 0, 0xfe]))],
  ['sends JSON of another shape', 502, (response) => response.json([null])],
  ['redirects', 502, (response) => response.redirect('/elsewhere')],
];

describe.each(FAULTS)('a service that %s', (_kind, status, answer) => {
  it(`gives ${status} for an album until Discogs recovers`, async () => {
    const { client, discogs } = await startServerForTest({ releases, config });
    discogs.intercept('/', answer);
    await client.get('/albums/release-10').expect(status);
    discogs.restore();
    await client.get('/albums/release-10').expect(200);
  });

  it('gives notes without a story until Wikipedia recovers', async () => {
    const { client, wikipedia } = await startServerForTest({ releases, articles, config });
    const getNotes = async () => (await client.get('/albums/release-10/notes').expect(200)).body;
    wikipedia.intercept('/', answer);
    expect(await getNotes()).toMatchObject({ albumStory: null, unavailableSources: ['wikipedia'] });
    wikipedia.restore();
    await expect.poll(async () => (await getNotes()).albumStory).toBe(articles[0].text);
  });
});

it('serves and enrolls a release with any one bad field, or answers 502', async () => {
  const server = await startServerForTest({
    config: { trustedProxyCount: 1, operatorContact: null },
  });
  const { id, ...release } = createRelease({
    master_id: 5,
    tracklist: createRows('A1=3:00'),
    extraartists: [createCredit('Ben Finch', 'Bass', 'A1')],
  });
  const mutations = listMutations(release, BAD_UPSTREAM_VALUES);
  server.discogs.intercept('/releases/', (response, request) => {
    const id = Number(request.path.split('/').at(-1));
    response.set({ 'X-Discogs-Ratelimit': '6000', 'X-Discogs-Ratelimit-Remaining': '5999' });
    response.json({ ...(mutations[id - 1].result as object), id });
  });

  async function listStatuses(albumId: string) {
    const client = createEnrollmentClient(server);
    const album = await client.http.get(`/albums/${albumId}`);
    if (!album.ok) return [album.status];
    albumSchema.parse(album.body);
    const notes = await client.http.get(`/albums/${albumId}/notes`);
    return [notes.status, (await client.upload(albumId, { 1: 'red' })).status];
  }

  const results = await pMap(
    mutations,
    async ({ path, value }, index) => ({
      path,
      value,
      statuses: await listStatuses(`release-${index + 1}`),
    }),
    { concurrency: 4 },
  );
  const isExpected = (status: number) => status === 200 || status === 502;
  expect(results.filter(({ statuses }) => !statuses.every(isExpected))).toEqual([]);
});
