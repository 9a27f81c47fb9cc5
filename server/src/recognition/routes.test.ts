import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { createCraftedQueries } from '../../bench/support/crafted-queries.ts';
import {
  createSampleFingerprint,
  getReference,
  indexAlbum,
  TRACK_DURATION_MS,
} from '../../test/recognition/music.ts';
import { startTestServer, type TestServer } from '../../test/test-server.ts';
import { encodeQuery } from '../fingerprint.ts';
import { ensureOwnerId } from '../sync/owners.ts';
import { compactIndex } from './index.ts';

const UNINDEXED_SEED = 90;

let server: TestServer;
let studioAlbumId: string;
let compilationId: string;

beforeAll(async () => {
  server = await startTestServer();
  compilationId = (
    await indexAlbum(server.db, [4, 3], {
      title: 'Best of the Pilots',
      year: 2006,
      isCompilation: true,
    })
  ).albumId;
  studioAlbumId = (await indexAlbum(server.db, [1, 2, 3], { year: 1978 })).albumId;
  await compactIndex(server.db);
});
afterAll(() => server.close());

function recognize(fingerprint: string, fields: object = {}, client = server.createClient()) {
  return client.post('/recognize').send({ fingerprint, mode: 'vinyl', ...fields });
}

describe('POST /recognize', () => {
  it('names the album and track of a sample heard in a room', async () => {
    const { body } = await recognize(createSampleFingerprint(2)).expect(200);
    expect(body).toMatchObject({
      albumId: studioAlbumId,
      albumTitle: 'Slow Ferry',
      artist: 'The Pilots',
      trackPosition: 2,
      trackTitle: 'Tune 2',
      trackDurationMs: TRACK_DURATION_MS,
      isEnrolled: false,
      otherAlbums: [],
    });
  });

  it('gives the track position at the end of the sample', async () => {
    const { body } = await recognize(createSampleFingerprint(2, { startSeconds: 12 }));
    expect(Math.abs(body.matchOffsetMs - 22_000)).toBeLessThan(100);
  });

  it('failure case 2: matches a track played 2.5% fast, with the offset in reference time', async () => {
    const { body } = await recognize(
      createSampleFingerprint(1, { startSeconds: 8, speedRatio: 1.025 }),
    );
    expect(body.trackTitle).toBe('Tune 1');
    expect(Math.abs(body.matchOffsetMs - 18_250)).toBeLessThan(100);
  });

  it.each([0.96, 1, 1.04])('measures the speed ratio %d', async (speedRatio) => {
    const { body } = await recognize(createSampleFingerprint(1, { speedRatio }));
    expect(Math.abs(body.speedRatio - speedRatio)).toBeLessThan(0.001);
  });

  it('matches a sample that starts before the track', async () => {
    const { body } = await recognize(createSampleFingerprint(2, { startSeconds: -3 }));
    expect(body).toMatchObject({ trackTitle: 'Tune 2', matchOffsetMs: expect.closeTo(7000, -2.3) });
  });

  it('failure case 1: prefers the studio album and offers the compilation', async () => {
    const { body } = await recognize(createSampleFingerprint(3));
    expect(body).toMatchObject({
      albumId: studioAlbumId,
      trackPosition: 3,
      otherAlbums: [{ albumId: compilationId }],
    });
  });

  it('answers 404 for unindexed music on the same instruments', async () => {
    const { body } = await recognize(createSampleFingerprint(UNINDEXED_SEED)).expect(404);
    expect(body.error.code).toBe('no_match');
  });

  it('answers 404 for a fingerprint without peaks', async () => {
    await recognize(encodeQuery({ frameCount: 0, peaks: [] }), {
      currentAlbumId: studioAlbumId,
    }).expect(404);
  });

  it('answers 404 for crafted fingerprints of the largest size', async () => {
    for (const fingerprint of Object.values(createCraftedQueries(getReference(1)))) {
      await recognize(fingerprint, { currentAlbumId: studioAlbumId }).expect(404);
    }
  });

  it.each(['not base64', 'AAAA', 'CQEAAAAA'])(
    'answers 400 for the fingerprint %j',
    async (fingerprint) => {
      const { body } = await recognize(fingerprint).expect(400);
      expect(body.error.code).toBe('invalid_fingerprint');
    },
  );

  it('answers 413 for a body above 8 KB', async () => {
    await recognize('A'.repeat(8200)).expect(413);
  });
});

describe('POST /recognize with hints', () => {
  it('prefers the current album among those that hold the track', async () => {
    const { body } = await recognize(createSampleFingerprint(3), { currentAlbumId: compilationId });
    expect(body).toMatchObject({ albumId: compilationId, trackPosition: 2 });
  });

  it('gives the position of a sample from beyond the opening of a track', async () => {
    const { body } = await recognize(createSampleFingerprint(2, { startSeconds: 19 }), {
      currentAlbumId: studioAlbumId,
    });
    expect(Math.abs(body.matchOffsetMs - 29_000)).toBeLessThan(100);
  });

  it('finds a track of another album', async () => {
    const { body } = await recognize(createSampleFingerprint(4), { currentAlbumId: studioAlbumId });
    expect(body.albumId).toBe(compilationId);
  });

  it('finds a track after the speed changed', async () => {
    const { body } = await recognize(createSampleFingerprint(1, { speedRatio: 0.97 }), {
      currentAlbumId: studioAlbumId,
      speedRatio: 1.03,
    });
    expect(body.trackTitle).toBe('Tune 1');
  });

  it('ignores an unknown album id', async () => {
    await recognize(createSampleFingerprint(1), { currentAlbumId: 'local-nothing' }).expect(200);
  });
});

describe('POST /recognize with private recordings', () => {
  const PRIVATE_SEED = 5;
  let ownerClient: ReturnType<TestServer['createClient']>;
  let privateAlbumId: string;

  beforeAll(async () => {
    ownerClient = server.createClient();
    const ownerId = await ensureOwnerId(server.db, ownerClient.installHash);
    privateAlbumId = (await indexAlbum(server.db, [PRIVATE_SEED], { ownerId })).albumId;
  });

  it('matches them for their owner', async () => {
    const { body } = await recognize(createSampleFingerprint(PRIVATE_SEED), {}, ownerClient);
    expect(body).toMatchObject({ albumId: privateAlbumId, isEnrolled: true });
  });

  it('still matches public recordings for their owner', async () => {
    await recognize(createSampleFingerprint(1), {}, ownerClient).expect(200);
  });

  it('hides them from another install, even one that names the album', async () => {
    await recognize(createSampleFingerprint(PRIVATE_SEED), {
      currentAlbumId: privateAlbumId,
    }).expect(404);
  });
});
