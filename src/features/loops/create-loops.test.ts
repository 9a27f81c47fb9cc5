import { createFakeLoopMedia, createPickedVideo } from '@test/loops/fake-loop-media';
import { createMemoryKeyValueStorage } from '@test/memory-storage';

import { createSettings } from '@/features/settings/create-settings';
import { systemClock as clock } from '@/lib/clock';

import { createLoops } from './create-loops';

async function setUpLoops(...fileNames: string[]) {
  const storage = { keyValue: createMemoryKeyValueStorage(), reportFault: jest.fn() };
  const settings = await createSettings(storage, clock);
  const loopMedia = createFakeLoopMedia();
  loopMedia.pickedVideos = fileNames.map(createPickedVideo);
  const openLoops = () => createLoops({ loopMedia, storage, settings, clock });
  return { loops: await openLoops(), loopMedia, settings, openLoops };
}

it('names a loop after its file', async () => {
  const { loops } = await setUpLoops('Night drive.MOV');
  await loops.importVideos();
  expect(loops.store.getState().loops).toMatchObject([{ name: 'Night drive', durationMs: 12_000 }]);
});

it('keeps the file extension in the copy', async () => {
  const { loops, loopMedia } = await setUpLoops('Night drive.MOV');
  await loops.importVideos();
  expect([...loopMedia.savedFileNames]).toEqual([expect.stringMatching(/\.mov$/)]);
});

it('restores loops and their sources after a restart', async () => {
  const { loops, openLoops } = await setUpLoops('rain.mp4');
  await loops.importVideos();
  const restartedLoops = await openLoops();
  const [loop] = restartedLoops.store.getState().loops;
  expect(restartedLoops.sourceStore.getState()[loop.id]).toEqual({
    status: 'ready',
    uri: `file:///loops/${loop.fileName}`,
  });
});

it('marks a loop as missing when its file is gone', async () => {
  const { loops, loopMedia, openLoops } = await setUpLoops('rain.mp4');
  await loops.importVideos();
  loopMedia.savedFileNames.clear();
  expect(Object.values((await openLoops()).sourceStore.getState())).toEqual([
    { status: 'missing' },
  ]);
});

it('skips an unplayable video and adds the others', async () => {
  const { loops } = await setUpLoops('corrupt.mp4', 'rain.mp4');
  expect(await loops.importVideos()).toEqual([{ loopName: 'corrupt', reason: 'unplayable' }]);
  expect(loops.store.getState().loops).toMatchObject([{ name: 'rain' }]);
});

it('adds no loop when storage is full', async () => {
  const { loops, loopMedia } = await setUpLoops('rain.mp4');
  loopMedia.isStorageFull = true;
  expect(await loops.importVideos()).toEqual([{ loopName: 'rain', reason: 'storageFull' }]);
  expect(loops.store.getState().loops).toEqual([]);
});

it('deletes the file with its loop', async () => {
  const { loops, loopMedia } = await setUpLoops('rain.mp4');
  await loops.importVideos();
  await loops.deleteLoop(loops.store.getState().loops[0]);
  expect(loopMedia.savedFileNames.size).toBe(0);
});

it('turns useLoops off when the last loop is deleted', async () => {
  const { loops, settings } = await setUpLoops('rain.mp4');
  await loops.importVideos();
  settings.update({ useLoops: true });
  await loops.deleteLoop(loops.store.getState().loops[0]);
  expect(settings.store.getState().useLoops).toBe(false);
});

it('removes every loop and file in deleteLocalData', async () => {
  const { loops, loopMedia } = await setUpLoops('rain.mp4', 'snow.mp4');
  await loops.importVideos();
  await loops.deleteLocalData();
  expect([loops.store.getState().loops.length, loopMedia.savedFileNames.size]).toEqual([0, 0]);
});

it.each(['rain.mp4', 'corrupt.mp4'])('frees the picker’s copy of %s', async (fileName) => {
  const { loops, loopMedia } = await setUpLoops(fileName);
  await loops.importVideos();
  expect(loopMedia.releasedUris).toEqual([createPickedVideo(fileName).uri]);
});
