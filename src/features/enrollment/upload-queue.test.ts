import { createQueryClient } from '@/runtime/create-query-client';
import { createTestServices } from '@test/create-test-services';
import { createMemoryDeviceStorage } from '@test/memory-storage';

import { createUploadQueue, type UploadQueue } from './upload-queue';

const DETAILS = {
  id: 'upload-1',
  pressingId: 'release-1',
  albumTitle: 'Harvest',
  thumbnailUrl: null,
  sideLabel: 'A',
};
const TRACKS = [{ position: 1, reference: 'AAAA' }];
const LONGEST_RETRY_DELAY_MS = 120_000;

let queue: UploadQueue;

beforeEach(() => jest.useFakeTimers());
afterEach(() => queue.stop());

async function startQueue() {
  const { api, server } = createTestServices();
  const storage = createMemoryDeviceStorage();
  const bodies: unknown[] = [];
  const networkListeners: ((isOnline: boolean) => void)[] = [];
  const network = {
    subscribe(listener: (isOnline: boolean) => void) {
      networkListeners.push(listener);
      return () => {};
    },
  };
  const openQueue = () =>
    createUploadQueue({ api, network, storage, queryClient: createQueryClient() });
  const acceptUploads = () =>
    server.setRoute('POST /enrollments', async (request) => bodies.push(await request.json()));
  acceptUploads();
  queue = await openQueue();

  return {
    server,
    storage,
    bodies,
    acceptUploads,
    refuseUploads: (status: number, code: string) =>
      server.setRoute('POST /enrollments', () =>
        Response.json({ error: { code, message: code } }, { status }),
      ),
    async reconnect() {
      server.isOnline = true;
      networkListeners.forEach((listener) => listener(true));
      await jest.advanceTimersByTimeAsync(0);
    },
    async restart() {
      queue.stop();
      queue = await openQueue();
    },
  };
}

async function enqueue(details = DETAILS, tracks = TRACKS) {
  queue.enqueue(details, tracks);
  await jest.advanceTimersByTimeAsync(0);
}

const listStatuses = () => queue.store.getState().uploads.map(({ status }) => status);

it('removes the fingerprints from the device once the server has them', async () => {
  const { storage } = await startQueue();
  await enqueue();
  expect([...storage.keyValue.values.keys()]).toEqual(['enrollment-uploads']);
});

it('sends a side as soon as the network returns', async () => {
  const { server, bodies, reconnect } = await startQueue();
  server.isOnline = false;
  await enqueue();
  await reconnect();
  expect(bodies).toEqual([{ pressingId: 'release-1', tracks: TRACKS }]);
});

it('sends a side that was queued before a restart', async () => {
  const { server, bodies, reconnect, restart } = await startQueue();
  server.isOnline = false;
  await enqueue();
  await restart();
  await reconnect();
  expect(bodies).toEqual([{ pressingId: 'release-1', tracks: TRACKS }]);
});

it.each([429, 503])('retries after status %d', async (status) => {
  const { bodies, acceptUploads, refuseUploads } = await startQueue();
  refuseUploads(status, 'busy');
  await enqueue();
  acceptUploads();
  await jest.advanceTimersByTimeAsync(LONGEST_RETRY_DELAY_MS);
  expect(bodies).toHaveLength(1);
});

it('keeps a side that does not fit, and does not retry it unasked', async () => {
  const { server, refuseUploads } = await startQueue();
  refuseUploads(409, 'enrollment_storage_full');
  await enqueue();
  await jest.advanceTimersByTimeAsync(LONGEST_RETRY_DELAY_MS);
  expect(listStatuses()).toEqual(['storageFull']);
  expect(server.requests).toHaveLength(1);
});

it('sends only the newer of two queued recordings of one side', async () => {
  const { server, bodies, reconnect } = await startQueue();
  const newerTracks = [{ position: 1, reference: 'BBBB' }];
  server.isOnline = false;
  await enqueue();
  await enqueue({ ...DETAILS, id: 'upload-2' }, newerTracks);
  await reconnect();
  expect(bodies).toEqual([{ pressingId: 'release-1', tracks: newerTracks }]);
});

it("sends a side even when the device's storage is full", async () => {
  const { storage, bodies } = await startQueue();
  storage.keyValue.setItem = () => Promise.reject(new Error('disk full'));
  await enqueue();
  expect(bodies).toHaveLength(1);
});

it('sends nothing while it is paused', async () => {
  const { bodies } = await startQueue();
  await queue.runWhilePaused(enqueue);
  expect(bodies).toEqual([]);
});
