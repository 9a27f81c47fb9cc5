import { createVideoPlayer } from 'expo-video';

import { createDeviceLoopMedia } from './device-loop-media';
import { INSPECTION_TIMEOUT_MS } from './loop-media';

jest.mock('expo-file-system', () => ({ Directory: class {}, Paths: {} }));
// This player never becomes ready, so an inspection lasts until its timeout.
jest.mock('expo-video', () => ({
  createVideoPlayer: jest.fn(() => ({ addListener() {}, replaceAsync() {}, release() {} })),
}));

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

function inspectTwoVideos() {
  const loopMedia = createDeviceLoopMedia();
  void loopMedia.inspectVideo('file:///rain.mp4');
  void loopMedia.inspectVideo('file:///snow.mp4');
}

it('holds one decoder at a time', async () => {
  inspectTwoVideos();
  await jest.advanceTimersByTimeAsync(INSPECTION_TIMEOUT_MS - 1);
  expect(createVideoPlayer).toHaveBeenCalledTimes(1);
});

it('inspects the next video after a timeout', async () => {
  inspectTwoVideos();
  await jest.advanceTimersByTimeAsync(INSPECTION_TIMEOUT_MS);
  expect(createVideoPlayer).toHaveBeenCalledTimes(2);
});
