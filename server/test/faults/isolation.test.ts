import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import type { Enrollment } from '../../src/enrollments/schemas.ts';
import { startAlbumServer, type AlbumServer } from '../albums/album-server.ts';
import { createRelease } from '../albums/factories.ts';
import { createEnrollmentClient, type EnrollmentClient } from '../enrollments/enrollment-client.ts';
import { buildPlay } from '../sync/sync-client.ts';

let server: AlbumServer;
let owner: EnrollmentClient;
let typedAlbum: Enrollment;

beforeAll(async () => {
  server = await startAlbumServer({
    releases: [createRelease()],
    config: { trustedProxyCount: 1 },
  });
  owner = createEnrollmentClient(server);
  await owner.register();
  await owner.push([buildPlay()]).expect(200);
  typedAlbum = await owner.createAlbum();
  await owner.upload(typedAlbum.pressingId, { 1: 'red' }).expect(200);
  await owner.upload('release-10', { 1: 'green' }).expect(200);
});
afterAll(() => server.close());

async function createOtherOwner() {
  const client = createEnrollmentClient(server);
  await client.createAlbum().then(({ id }) => client.http.delete(`/enrollments/${id}`));
  return client;
}

async function createUnlinkedDevice() {
  const client = createEnrollmentClient(server);
  await client.redeem(await owner.createCode('link')).expect(204);
  await owner.http.delete(`/sync/devices/${await client.getDeviceId()}`).expect(204);
  await client.register();
  return client;
}

async function readOwnerData() {
  const devices = (await owner.listDevices()).map(({ id }) => id);
  return { devices, page: await owner.pull(), enrollments: await owner.list() };
}

describe.each([
  ['a new install', async () => createEnrollmentClient(server)],
  ['another owner', createOtherOwner],
  ['a device that was unlinked', createUnlinkedDevice],
])('%s', (_kind, createOtherClient) => {
  let otherClient: EnrollmentClient;
  beforeAll(async () => {
    otherClient = await createOtherClient();
  });

  it.each(['', '/notes', '/pressings', '/track-count'])(
    "gets 404 from /albums/{id}%s for the owner's album",
    async (suffix) => {
      await owner.http.get(`/albums/${typedAlbum.pressingId}${suffix}`).expect(200);
      await otherClient.http.get(`/albums/${typedAlbum.pressingId}${suffix}`).expect(404);
    },
  );

  it.each(['Parish Hall', '%'])('finds no private album by %j', async (q) => {
    const { body } = await otherClient.http.get('/albums/search').query({ q }).expect(200);
    expect(JSON.stringify(body.results)).not.toContain(typedAlbum.id);
  });

  it('gets the printed duration of a track that the owner measured', async () => {
    const { body } = await otherClient.http.get('/albums/release-10').expect(200);
    expect(body.sides[0].tracks[0].durationMs).toBe(180_000);
  });

  it("does not recognise the owner's recording, even with its album as the hint", async () => {
    const hint = { currentAlbumId: typedAlbum.pressingId };
    await owner.recognize('red').send(hint).expect(200);
    await otherClient.recognize('red').send(hint).expect(404);
  });

  it("pulls no records with the owner's cursor", async () => {
    const since = (await owner.pull()).cursor?.replace(/\d+$/, '0');
    expect((await otherClient.pull({ since })).records).toEqual([]);
  });

  it("changes none of the owner's data with the owner's ids", async () => {
    const before = await readOwnerData();
    const [play] = before.page.records;
    await otherClient.upload(typedAlbum.pressingId, { 1: 'blue' }).expect(404);
    await otherClient.upload('release-10', { 1: 'blue' }).expect(200);
    await otherClient.http.delete(`/enrollments/${typedAlbum.id}`).expect(404);
    await otherClient.http.delete(`/sync/devices/${before.devices[0]}`).expect(404);
    await otherClient.push([{ ...buildPlay({ key: play.key }), value: null }]).expect(200);
    await otherClient.http.delete('/sync').expect(204);
    expect(await readOwnerData()).toEqual(before);
  });
});
