import { describe, expect, it, onTestFinished } from 'vitest';
import {
  createEnrollmentClient,
  createReference,
  TRACK_DURATION_MS,
  TYPED_ALBUM,
} from '../../test/enrollments/enrollment-client.ts';
import { createAddress } from '../../test/sync/sync-client.ts';
import { startTestServer, type TestServer } from '../../test/test-server.ts';
import type { Config } from '../config.ts';
import { encodeBase64, encodeReference } from '../fingerprint.ts';

async function startServer(config: Partial<Config> = {}): Promise<TestServer> {
  const server = await startTestServer({ config: { trustedProxyCount: 1, ...config } });
  onTestFinished(server.close);
  return server;
}

async function createClientWithAlbum(server: TestServer, address?: string) {
  const client = createEnrollmentClient(server, address);
  return { client, pressingId: (await client.createAlbum()).pressingId };
}

const createSilentReference = (frameCount: number) =>
  encodeBase64(encodeReference({ frameCount, peaks: [] }));

describe('storage limits', () => {
  it("refuses a whole side that would exceed the owner's limit", async () => {
    const server = await startServer({ enrollmentLimitMs: TRACK_DURATION_MS });
    const { client, pressingId } = await createClientWithAlbum(server);
    const response = await client.upload(pressingId, { 1: 'red', 2: 'green' }).expect(409);
    expect(response.body.error.code).toBe('enrollment_storage_full');
    expect((await client.list()).usedMs).toBe(0);
  });

  it('lets an owner at the limit learn a side again', async () => {
    const server = await startServer({ enrollmentLimitMs: TRACK_DURATION_MS });
    const { client, pressingId } = await createClientWithAlbum(server);
    await client.upload(pressingId, { 1: 'red' }).expect(200);
    await client.upload(pressingId, { 1: 'green' }).expect(200);
  });

  it("refuses any owner when the server's storage is full", async () => {
    const server = await startServer({ enrollmentTotalLimitMs: TRACK_DURATION_MS });
    const [first, second] = [
      await createClientWithAlbum(server),
      await createClientWithAlbum(server),
    ];
    await first.client.upload(first.pressingId, { 1: 'red' }).expect(200);
    const response = await second.client.upload(second.pressingId, { 1: 'red' }).expect(409);
    expect(response.body.error.code).toBe('server_storage_full');
  });

  it('counts new installs on one address against one daily limit', async () => {
    const server = await startServer({ enrollmentDailyLimitMsPerIp: 15 * 60_000 });
    const address = createAddress();
    await createClientWithAlbum(server, address);
    const { http } = createEnrollmentClient(server, address);
    await http.post('/enrollments/albums').send(TYPED_ALBUM).expect(429);
  });
});

describe('bad input', () => {
  const reference = createReference('red');

  it.each([
    ['invalid_fingerprint', 'text that is not base64', [{ position: 1, reference: '?' }]],
    [
      'invalid_fingerprint',
      'a truncated reference',
      [{ position: 1, reference: reference.slice(0, 40) }],
    ],
    [
      'invalid_fingerprint',
      'an empty reference',
      [{ position: 1, reference: createSilentReference(0) }],
    ],
    [
      'side_too_long',
      'a two-hour track',
      [{ position: 1, reference: createSilentReference(225_000) }],
    ],
    ['unknown_track', 'a position that the album lacks', [{ position: 9, reference }]],
    ['invalid_request', 'a repeated position', [1, 1].map((position) => ({ position, reference }))],
    ['invalid_request', 'no tracks', []],
  ])('answers %s for %s', async (code, _name, tracks) => {
    const { client, pressingId } = await createClientWithAlbum(await startServer());
    const response = await client.http
      .post('/enrollments')
      .send({ pressingId, tracks })
      .expect(400);
    expect(response.body.error.code).toBe(code);
  });

  it('answers 400 for a typed-in album with an empty side', async () => {
    const { http } = createEnrollmentClient(await startServer());
    await http
      .post('/enrollments/albums')
      .send({ ...TYPED_ALBUM, sides: [{ tracks: [] }] })
      .expect(400);
  });
});
