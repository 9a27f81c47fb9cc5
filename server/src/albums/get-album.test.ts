import { describe, expect, it } from 'vitest';
import { createTrack, VINYL_LP } from '../../dev/upstream/discogs-data.ts';
import { indexAlbum } from '../../test/albums/album-server.ts';
import { CD, createRelease, createRows } from '../../test/albums/factories.ts';
import { startServerForTest } from '../../test/albums/start-for-test.ts';
import { ensureOwnerId } from '../sync/owners.ts';
import { albumSchema } from './schemas.ts';

const UNTIMED_ROWS = createRows('A1 A2 B1');
const TIMED_ROWS = createRows('A1=2:00 A2=2:00 B1=2:00');
const INDEXED_TRACKS = [
  { title: 'Song A1', positionLabel: 'A1', durationMs: 181_500 },
  { title: 'Song A2', positionLabel: 'A2', durationMs: 242_500 },
  { title: 'Song B1', positionLabel: 'B1', durationMs: 303_500 },
];

function getTracks(response: { body: unknown }) {
  return albumSchema.parse(response.body).sides.flatMap((side) => side.tracks);
}

function getDurations(response: { body: unknown }) {
  return getTracks(response).map((track) => track.durationMs);
}

describe('album ids', () => {
  it('returns a pressing with its details and attribution', async () => {
    const { client } = await startServerForTest({ releases: [createRelease()] });
    const { body } = await client.get('/albums/release-10').expect(200);
    expect(body).toMatchObject({
      id: 'release-10',
      sourceId: 10,
      title: 'Harvest',
      format: 'Vinyl, LP, Album',
      catalogNo: 'BRN 7',
      attribution: { text: 'Data provided by Discogs.', url: 'https://www.discogs.com/release/10' },
    });
  });

  it('reports year 0 as unknown', async () => {
    const { client } = await startServerForTest({ releases: [createRelease({ year: 0 })] });
    expect((await client.get('/albums/release-10')).body.year).toBeNull();
  });

  it('failure case 5: two pressings of one master have the same album id', async () => {
    const releases = [10, 11].map((id) => createRelease({ id, master_id: 5 }));
    const { client } = await startServerForTest({ releases });
    const responses = [
      await client.get('/albums/release-10'),
      await client.get('/albums/release-11'),
    ];
    expect(responses.map(({ body }) => body)).toMatchObject([
      { id: 'master-5', sourceId: 10 },
      { id: 'master-5', sourceId: 11 },
    ]);
  });

  it('resolves a master to vinyl when its main release is a CD', async () => {
    const releases = [
      createRelease({ master_id: 5, formats: [CD] }),
      createRelease({ id: 11, master_id: 5 }),
    ];
    const { client } = await startServerForTest({ releases });
    expect((await client.get('/albums/master-5')).body.sourceId).toBe(11);
  });

  it('resolves a master to a retail pressing before an earlier test pressing', async () => {
    const testPressing = { ...VINYL_LP, descriptions: ['LP', 'Test Pressing'] };
    const releases = [CD, testPressing, VINYL_LP].map((format, index) =>
      createRelease({ id: 10 + index, master_id: 5, formats: [format] }),
    );
    const { client } = await startServerForTest({ releases });
    expect((await client.get('/albums/master-5')).body.sourceId).toBe(12);
  });

  it('resolves a master without vinyl to its main release', async () => {
    const { client } = await startServerForTest({
      releases: [createRelease({ master_id: 5, formats: [CD] })],
    });
    expect((await client.get('/albums/master-5')).body.sourceId).toBe(10);
  });

  it('resolves a master to the pressing that the catalog links', async () => {
    const releases = [10, 11].map((id) => createRelease({ id, master_id: 5 }));
    const { client, db } = await startServerForTest({ releases });
    await indexAlbum(db, { discogsMasterId: 5, discogsReleaseId: 11 }, INDEXED_TRACKS);
    expect((await client.get('/albums/master-5')).body.sourceId).toBe(11);
  });

  it("failure case 19: skips a master's deleted release", async () => {
    const releases = [10, 11].map((id) => createRelease({ id, master_id: 5 }));
    const { client, discogs } = await startServerForTest({ releases });
    discogs.intercept('/releases/10', (response) => response.sendStatus(404));
    expect((await client.get('/albums/master-5')).body.sourceId).toBe(11);
  });

  it('keeps a local id valid after the album is linked', async () => {
    const { client, db } = await startServerForTest({
      releases: [createRelease({ master_id: 5 })],
    });
    const localId = await indexAlbum(
      db,
      { discogsMasterId: 5, discogsReleaseId: 10 },
      INDEXED_TRACKS,
    );
    expect((await client.get(`/albums/${localId}`)).body).toMatchObject({
      id: 'master-5',
      sourceId: 10,
    });
  });

  it.each([
    ['release-99', 404],
    ['master-9999999999', 404],
    ['local-00000000-0000-0000-0000-000000000000', 404],
    ['release-0', 400],
    ['local-1', 400],
  ])('answers %s with %i', async (albumId, status) => {
    const { client } = await startServerForTest();
    await client.get(`/albums/${albumId}`).expect(status);
  });
});

describe('durations', () => {
  it('failure case 6: takes missing durations from the master', async () => {
    const releases = [
      createRelease({ id: 9, master_id: 5, tracklist: TIMED_ROWS }),
      createRelease({ master_id: 5, tracklist: UNTIMED_ROWS }),
    ];
    const { client } = await startServerForTest({ releases });
    expect(getDurations(await client.get('/albums/release-10'))).toEqual([
      120_000, 120_000, 120_000,
    ]);
  });

  it('failure case 6: takes them by title from another pressing when the master has none', async () => {
    const tracklist = [
      createTrack('1', 'Song B1', '3:00'),
      createTrack('2', 'Song A1', '1:00'),
      createTrack('3', 'Song A2', '2:00'),
    ];
    const releases = [
      createRelease({ master_id: 5, tracklist: UNTIMED_ROWS }),
      createRelease({ id: 11, master_id: 5, formats: [CD], tracklist }),
    ];
    const { client } = await startServerForTest({ releases });
    expect(getDurations(await client.get('/albums/release-10'))).toEqual([
      60_000, 120_000, 180_000,
    ]);
  });

  it('failure case 6: flags estimates when no source has durations', async () => {
    const { client } = await startServerForTest({
      releases: [createRelease({ tracklist: UNTIMED_ROWS })],
    });
    const tracks = getTracks(await client.get('/albums/release-10'));
    expect(tracks.map((track) => track.isDurationEstimated)).toEqual([true, true, true]);
  });

  it('estimates when the lookup of the master fails', async () => {
    const releases = [createRelease({ master_id: 5, tracklist: UNTIMED_ROWS })];
    const { client, discogs } = await startServerForTest({ releases });
    discogs.intercept('/masters', (response) => response.sendStatus(500));
    await client.get('/albums/release-10').expect(200);
  });

  it('prefers indexed audio to printed durations, on every pressing', async () => {
    const releases = [10, 11].map((id) => createRelease({ id, master_id: 5 }));
    const { client, db } = await startServerForTest({ releases });
    await indexAlbum(db, { discogsMasterId: 5, discogsReleaseId: 10 }, INDEXED_TRACKS);
    expect(getDurations(await client.get('/albums/release-11'))).toEqual([
      181_500, 242_500, 303_500,
    ]);
  });

  it('matches a differently titled track of the same pressing by position', async () => {
    const { client, db } = await startServerForTest({ releases: [createRelease()] });
    const track = { title: 'Track 1', positionLabel: 'B1', durationMs: 99_000 };
    await indexAlbum(db, { discogsReleaseId: 10 }, [track]);
    expect(getDurations(await client.get('/albums/release-10'))).toEqual([
      180_000, 240_000, 99_000,
    ]);
  });

  it("uses the catalog's duration for a track that an enrollment has not measured", async () => {
    const { client, db } = await startServerForTest({ releases: [createRelease()] });
    const ownerId = await ensureOwnerId(db, client.installHash);
    await indexAlbum(db, { ownerId, discogsReleaseId: 10 }, [{ title: 'Song A1', durationMs: 0 }]);
    await indexAlbum(db, { discogsReleaseId: 10 }, INDEXED_TRACKS);
    expect(getDurations(await client.get('/albums/release-10'))[0]).toBe(181_500);
  });

  it("shows an enrollment's measured durations to its owner only", async () => {
    const { client, createClient, db } = await startServerForTest({ releases: [createRelease()] });
    const ownerId = await ensureOwnerId(db, client.installHash);
    await indexAlbum(db, { ownerId, discogsReleaseId: 10 }, INDEXED_TRACKS);
    expect(getDurations(await client.get('/albums/release-10'))[0]).toBe(181_500);
    expect(getDurations(await createClient().get('/albums/release-10'))[0]).toBe(180_000);
  });
});

describe('without Discogs', () => {
  const config = { discogsToken: null };

  it('lays out an imported album by its printed positions', async () => {
    const { client, db } = await startServerForTest({ config });
    const { body } = await client.get(`/albums/${await indexAlbum(db, {}, INDEXED_TRACKS)}`);
    expect(body.sides).toMatchObject([
      { label: 'A', durationMs: 424_000 },
      { label: 'B', durationMs: 303_500 },
    ]);
  });

  it('keeps apart the sides of two imported discs that both start at A', async () => {
    const { client, db } = await startServerForTest({ config });
    const albumId = await indexAlbum(db, {}, [...INDEXED_TRACKS, ...INDEXED_TRACKS]);
    const { sides } = albumSchema.parse((await client.get(`/albums/${albumId}`)).body);
    expect(sides.map(({ label }) => label)).toEqual(['A', 'B', 'A (2)', 'B (2)']);
  });

  it('splits an imported album without positions at the midpoint', async () => {
    const { client, db } = await startServerForTest({ config });
    const tracks = [600, 200, 200, 200].map((seconds) => ({
      title: 'Song',
      durationMs: seconds * 1000,
    }));
    const { body } = await client.get(`/albums/${await indexAlbum(db, {}, tracks)}`);
    expect(body.sides).toMatchObject([{ durationMs: 600_000 }, { durationMs: 600_000 }]);
  });

  it('serves a linked album under its Discogs id', async () => {
    const { client, db } = await startServerForTest({ config });
    await indexAlbum(db, { discogsMasterId: 5, discogsReleaseId: 10 }, INDEXED_TRACKS);
    expect((await client.get('/albums/master-5')).body).toMatchObject({
      id: 'master-5',
      attribution: null,
    });
  });

  it('answers 503 for an album that is not indexed', async () => {
    const { client } = await startServerForTest({ config });
    const { body } = await client.get('/albums/release-10').expect(503);
    expect(body.error.code).toBe('upstream_disabled');
  });

  it('hides a private album from other installs', async () => {
    const { client, createClient, db } = await startServerForTest({ config });
    const ownerId = await ensureOwnerId(db, client.installHash);
    const localId = await indexAlbum(db, { ownerId }, INDEXED_TRACKS);
    await client.get(`/albums/${localId}`).expect(200);
    await createClient().get(`/albums/${localId}`).expect(404);
  });

  it('falls back to the indexed tracks when Discogs fails', async () => {
    const { client, db, discogs } = await startServerForTest();
    discogs.intercept('/', (response) => response.sendStatus(500));
    await indexAlbum(db, { discogsMasterId: 5, discogsReleaseId: 10 }, INDEXED_TRACKS);
    expect(getTracks(await client.get('/albums/master-5'))).toHaveLength(3);
  });
});
