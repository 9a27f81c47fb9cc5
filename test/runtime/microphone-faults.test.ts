import { createLearningRoom, TRACK_SECONDS, UNKNOWN_ALBUM } from '../enrollment/learning-room';
import { buildAlbum } from '../factories';
import { SECOND_MS } from '../listening/test-albums';
import { startTestApp } from '../listening/test-app';
import type { FakeMicrophone } from '../listening/fake-microphone';

const album = buildAlbum();

/** The system stops the buffers and reports nothing. */
async function revokeAccess(microphone: FakeMicrophone) {
  microphone.permission = 'denied';
  await jest.advanceTimersByTimeAsync(4 * SECOND_MS);
}

describe('when access is revoked while a record plays', () => {
  async function revokeWhilePlaying() {
    const app = await startTestApp();
    app.room.dropNeedle(album, 'Low Tide');
    await app.room.advance(11 * SECOND_MS);
    await revokeAccess(app.services.microphone);
    return app;
  }

  it('closes the stream and reports the refusal', async () => {
    const { runtime } = await revokeWhilePlaying();

    expect(runtime.listening.microphoneStore.getState()).toEqual({
      access: 'denied',
      isCapturing: false,
    });
  });

  it('keeps the bar running', async () => {
    const { room, getNowPlaying } = await revokeWhilePlaying();

    await room.advance(30 * SECOND_MS);

    expect(getNowPlaying()).toMatchObject({ status: 'playing', progress: { stoppedAtMs: null } });
  });

  it('identifies again once access is restored', async () => {
    const { room, services, getNowPlaying } = await revokeWhilePlaying();
    await room.advance(5 * SECOND_MS);

    services.microphone.permission = 'granted';
    room.dropNeedle(album, 'Night Watch');
    await room.advance(13 * SECOND_MS);

    expect(getNowPlaying().track?.title).toBe('Night Watch');
  });
});

it('keeps the finished tracks when access is revoked while a side is learned', async () => {
  const { runtime, services } = await startTestApp();
  const room = createLearningRoom(services);
  runtime.enrollment.learnSide({ album: UNKNOWN_ALBUM, side: UNKNOWN_ALBUM.sides[0] });
  await room.playTracks(TRACK_SECONDS, 20);

  await revokeAccess(services.microphone);

  expect(room.uploads).toMatchObject([{ tracks: [{ position: 1 }] }]);
});

it('reports an unavailable microphone when the permission prompt fails', async () => {
  const { runtime, services } = await startTestApp({ settings: { micOn: false } });
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  jest.spyOn(services.microphone, 'requestPermission').mockRejectedValue(new Error('No activity'));

  await runtime.listening.requestMicrophoneAccess();

  expect(runtime.listening.microphoneStore.getState().access).toBe('unavailable');
});
