import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { indexAlbum, startAlbumServer, type AlbumServer } from '../../test/albums/album-server.ts';
import { createRelease, createRows } from '../../test/albums/factories.ts';
import { startServerForTest } from '../../test/albums/start-for-test.ts';
import {
  createEnrollmentClient,
  TRACK_DURATION_MS,
  TYPED_ALBUM,
  type EnrollmentClient,
} from '../../test/enrollments/enrollment-client.ts';
import type { Album } from '../albums/schemas.ts';
import type { Config } from '../config.ts';
import { DISCOGS_TTL_MS } from '../upstream/discogs-client.ts';

const PRESSING_ID = 'release-10';

let server: AlbumServer;

beforeAll(async () => {
  const release = createRelease({ master_id: 7, tracklist: createRows('A1 A2=4:00 B1=5:00') });
  server = await startAlbumServer({ releases: [release], config: { trustedProxyCount: 1 } });
});
afterAll(() => server.close());

async function createClientWithSideA(): Promise<EnrollmentClient> {
  const client = createEnrollmentClient(server);
  await client.upload(PRESSING_ID, { 1: 'red', 2: 'green' }).expect(200);
  return client;
}

async function getAlbum(client: EnrollmentClient, id: string): Promise<Album> {
  return (await client.http.get(`/albums/${id}`).expect(200)).body;
}

async function linkClients(first: EnrollmentClient, second: EnrollmentClient): Promise<void> {
  await first.register();
  const response = await second.redeem(await first.createCode('link'));
  expect(response.ok).toBe(true);
}

describe('a learned side', () => {
  it('is recognised as the chosen pressing and track', async () => {
    const client = await createClientWithSideA();
    const response = await client.recognize('green').expect(200);
    expect(response.body).toMatchObject({
      albumId: 'master-7',
      sourceId: 10,
      trackPosition: 2,
      isEnrolled: true,
    });
  });

  it('is not recognised for another install', async () => {
    await createClientWithSideA();
    await createEnrollmentClient(server).recognize('green').expect(404);
  });

  it('replaces estimated and printed durations with measured ones', async () => {
    const { sides } = await getAlbum(await createClientWithSideA(), PRESSING_ID);
    const measured = { durationMs: TRACK_DURATION_MS, isDurationEstimated: false };
    expect(sides[0].tracks).toMatchObject([measured, measured]);
  });

  it('leaves the printed durations of the other side', async () => {
    const { sides } = await getAlbum(await createClientWithSideA(), PRESSING_ID);
    expect(sides[1].durationMs).toBe(300_000);
  });

  it('does not change the durations that another install sees', async () => {
    await createClientWithSideA();
    const { sides } = await getAlbum(createEnrollmentClient(server), PRESSING_ID);
    expect(sides[0].tracks[1].durationMs).toBe(240_000);
  });

  it('is listed with the progress of each side and the storage used', async () => {
    const client = await createClientWithSideA();
    expect(await client.list()).toMatchObject({
      enrollments: [
        {
          pressingId: PRESSING_ID,
          title: 'Harvest',
          sides: [
            { label: 'A', trackCount: 2, learnedTrackCount: 2 },
            { label: 'B', trackCount: 1, learnedTrackCount: 0 },
          ],
        },
      ],
      usedMs: 2 * TRACK_DURATION_MS,
    });
  });

  it('no longer matches its earlier audio after it is learned again', async () => {
    const client = await createClientWithSideA();
    await client.upload(PRESSING_ID, { 1: 'blue', 2: 'red' }).expect(200);
    await client.recognize('green').expect(404);
    expect((await client.recognize('red')).body.trackPosition).toBe(2);
  });

  it('keeps its later tracks when an interrupted second attempt replaces the first', async () => {
    const client = await createClientWithSideA();
    await client.upload(PRESSING_ID, { 1: 'blue' }).expect(200);
    await client.recognize('green').expect(200);
  });

  it('is stored once when the same upload arrives twice at once', async () => {
    const client = createEnrollmentClient(server);
    await Promise.all([1, 2].map(() => client.upload(PRESSING_ID, { 1: 'red' }).expect(200)));
    expect(await client.list()).toMatchObject({ enrollments: [{}], usedMs: TRACK_DURATION_MS });
  });
});

describe('while Discogs fails', () => {
  /** The pressing has two tracks on side A. Its import lacks the first one. */
  async function startServerWithImport(config?: Partial<Config>) {
    const ownServer = await startServerForTest({ releases: [createRelease()], config });
    await indexAlbum(ownServer.db, { discogsReleaseId: 10 }, [
      { title: 'Song A2', durationMs: 240_000 },
      { title: 'Song B1', durationMs: 300_000 },
    ]);
    const failDiscogs = () => ownServer.discogs.intercept('/', (response) => response.destroy());
    return { ...ownServer, failDiscogs, client: createEnrollmentClient(ownServer) };
  }

  it("the first side of an imported pressing is not stored in the import's track order", async () => {
    const { client, discogs, failDiscogs } = await startServerWithImport();
    failDiscogs();
    await client.upload(PRESSING_ID, { 1: 'red' }).expect(502);
    discogs.restore();
    await client.upload(PRESSING_ID, { 1: 'red' }).expect(200);
    expect((await client.recognize('red')).body.trackTitle).toBe('Song A1');
  });

  it("a refused upload uses none of the address's daily limit", async () => {
    const { client, discogs, failDiscogs } = await startServerWithImport({
      enrollmentDailyLimitMsPerIp: 600_000,
    });
    failDiscogs();
    await client.upload(PRESSING_ID, { 1: 'red' }).expect(502);
    discogs.restore();
    await client.upload(PRESSING_ID, { 1: 'red' }).expect(200);
  });

  it('a later side is stored', async () => {
    const { client, clock, failDiscogs } = await startServerWithImport();
    await client.upload(PRESSING_ID, { 1: 'red' }).expect(200);
    clock.advance(DISCOGS_TTL_MS);
    failDiscogs();
    await client.upload(PRESSING_ID, { 3: 'blue' }).expect(200);
  });
});

describe('a typed-in album', () => {
  it('is laid out with its typed durations before anything is learned', async () => {
    const client = createEnrollmentClient(server);
    const { sides } = await getAlbum(client, (await client.createAlbum()).pressingId);
    expect(sides).toMatchObject([
      {
        label: 'A',
        tracks: [{ positionLabel: 'A1', durationMs: 185_000 }, { isDurationEstimated: true }],
      },
      { label: 'B', tracks: [{ positionLabel: 'B1', position: 3 }] },
    ]);
  });

  it('is recognised under its own id', async () => {
    const client = createEnrollmentClient(server);
    const { pressingId } = await client.createAlbum();
    await client.upload(pressingId, { 3: 'red' }).expect(200);
    const { body } = await client.recognize('red');
    expect(body).toMatchObject({
      albumId: pressingId,
      albumTitle: TYPED_ALBUM.title,
      trackPosition: 3,
    });
  });

  it('cannot be learned by another install', async () => {
    const { pressingId } = await createEnrollmentClient(server).createAlbum();
    await createEnrollmentClient(server).upload(pressingId, { 1: 'red' }).expect(404);
  });
});

describe('deleting', () => {
  it('ends the recognition of the record', async () => {
    const client = await createClientWithSideA();
    const [{ id }] = (await client.list()).enrollments;
    await client.http.delete(`/enrollments/${id}`).expect(204);
    await client.recognize('red').expect(404);
  });

  it("answers 404 for another install's record", async () => {
    const [{ id }] = (await (await createClientWithSideA()).list()).enrollments;
    await createEnrollmentClient(server).http.delete(`/enrollments/${id}`).expect(404);
  });

  it('all data removes the learned records', async () => {
    const client = await createClientWithSideA();
    await client.http.delete('/sync').expect(204);
    expect((await client.list()).enrollments).toEqual([]);
  });
});

describe('linking devices', () => {
  it('brings the learned records of the joining device along', async () => {
    const other = createEnrollmentClient(server);
    await linkClients(other, await createClientWithSideA());
    await other.recognize('green').expect(200);
  });

  it('merges two enrollments of one pressing', async () => {
    const other = createEnrollmentClient(server);
    await other.upload(PRESSING_ID, { 2: 'green', 3: 'blue' }).expect(200);
    await linkClients(other, await createClientWithSideA());
    expect(await other.list()).toMatchObject({ enrollments: [{}], usedMs: 3 * TRACK_DURATION_MS });
  });
});
