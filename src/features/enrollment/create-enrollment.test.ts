import { deleteAllData } from '@/features/settings/delete-all-data';
import type { Runtime } from '@/runtime/create-runtime';
import { createTestServices } from '@test/create-test-services';
import {
  createLearningRoom,
  GAP_SECONDS,
  TRACK_SECONDS,
  UNKNOWN_ALBUM,
} from '@test/enrollment/learning-room';
import { EXPIRED_TRIAL, startRuntime } from '@test/start-runtime';

const album = UNKNOWN_ALBUM;
const [sideA] = album.sides;
const FIRST_TRACK = { 1: TRACK_SECONDS + GAP_SECONDS };
const IDLE_SECONDS = 22;

let runtime: Runtime;

async function startApp() {
  const services = createTestServices();
  runtime = (await startRuntime({ services })).runtime;
  const room = createLearningRoom(services);
  await room.advance(0);

  async function restart() {
    runtime = (await startRuntime({ services })).runtime;
    await room.advance(0);
  }
  return { ...services, room, restart };
}

/** Chooses side A and plays tunes of these lengths. */
async function startLearning(...lengthsSeconds: number[]) {
  const app = await startApp();
  runtime.enrollment.learnSide({ album, side: sideA });
  await app.room.playTracks(...lengthsSeconds);
  return app;
}

const getLearning = () => runtime.enrollment.store.getState().learning;

describe('a side that plays to its end', () => {
  it('is uploaded as one fingerprint for each track, with measured durations', async () => {
    const { room } = await startLearning(TRACK_SECONDS, TRACK_SECONDS + 4);
    await room.playSilence(10);
    expect(room.listUploadedSeconds()).toEqual([{ ...FIRST_TRACK, 2: TRACK_SECONDS + 4 }]);
  });

  it('is split by its printed durations when it has no gaps', async () => {
    const { room } = await startLearning(2 * TRACK_SECONDS);
    await room.playSilence(10);
    expect(room.listUploadedSeconds()).toEqual([{ 1: TRACK_SECONDS, 2: TRACK_SECONDS }]);
  });

  it('writes history from its first play', async () => {
    await startLearning(TRACK_SECONDS, 10);
    const { plays } = await runtime.history.listPlays({ limit: 10 });
    expect(plays.map(({ trackTitle }) => trackTitle)).toEqual(['Lantern', 'First Ferry']);
  });

  it('does not keep the next record from being identified', async () => {
    const { room } = await startLearning(TRACK_SECONDS, TRACK_SECONDS);
    await room.playSilence(10);
    await room.playTracks(15);
    expect(room.countQueries()).toBeGreaterThan(0);
  });
});

describe('an interruption in the second track', () => {
  it('keeps the first track when the needle is lifted', async () => {
    const { room } = await startLearning(TRACK_SECONDS, 6);
    await room.playSilence(IDLE_SECONDS);
    expect(room.listUploadedSeconds()).toEqual([FIRST_TRACK]);
  });

  it('ends learning at once when the mic is switched off', async () => {
    await startLearning(TRACK_SECONDS, 6);
    runtime.settings.update({ micOn: false });
    expect(getLearning()).toMatchObject({ phase: 'finished', learnedTrackCount: 1 });
  });

  it('keeps the first track when a call takes the microphone', async () => {
    const { room, microphone } = await startLearning(TRACK_SECONDS, 6);
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    microphone.isAvailable = false;
    await jest.advanceTimersByTimeAsync(5000);
    expect(room.listUploadedSeconds()).toEqual([FIRST_TRACK]);
  });

  it('keeps the first track when the app is killed', async () => {
    const { room, restart } = await startLearning(TRACK_SECONDS, 12);
    await restart();
    expect(room.listUploadedSeconds()).toEqual([FIRST_TRACK]);
  });

  it('keeps the first track when the user starts another album', async () => {
    const { room } = await startLearning(TRACK_SECONDS, 6);
    runtime.listening.startTrack({ ...album, id: 'master-9' }, 1);
    await room.advance(0);
    expect(room.listUploadedSeconds()).toEqual([FIRST_TRACK]);
  });
});

describe('a side of unexpected length', () => {
  async function playShortSide() {
    const app = await startLearning(15);
    await app.room.playSilence(IDLE_SECONDS);
    return app;
  }

  it('is not uploaded before the user answers', async () => {
    const { room } = await playShortSide();
    expect(getLearning().phase).toBe('asking');
    expect(room.uploads).toEqual([]);
  });

  it('is asked about again after a restart', async () => {
    await (await playShortSide()).restart();
    expect(getLearning().phase).toBe('asking');
  });

  it('is uploaded when the user confirms it', async () => {
    const { room } = await playShortSide();
    runtime.enrollment.answerLengthQuestion('wholeSide');
    await room.advance(0);
    expect(room.uploads[0].tracks).toHaveLength(2);
  });

  it('is gone for good when the user discards it', async () => {
    const { restart } = await playShortSide();
    runtime.enrollment.answerLengthQuestion('discard');
    await restart();
    expect(getLearning().phase).toBe('inactive');
  });

  it('is not lost by starting another side', async () => {
    await playShortSide();
    runtime.enrollment.learnSide({ album, side: album.sides[1] });
    expect(getLearning()).toMatchObject({ phase: 'asking', side: sideA });
  });
});

it('stores nothing about music before the user chooses to learn', async () => {
  const { room, keyValueStorage } = await startApp();
  await room.playTracks(25);
  expect(keyValueStorage.values.has('enrollment-draft')).toBe(false);
});

it('stops waiting for the needle when the mic is switched off', async () => {
  await startLearning();
  runtime.settings.update({ micOn: false });
  expect(getLearning().phase).toBe('inactive');
});

it('does not learn an album that the quota refuses', async () => {
  await startApp();
  runtime.settings.update(EXPIRED_TRIAL);
  ['a', 'b', 'c'].forEach((albumId) => runtime.quota.claimRecord(albumId));
  runtime.enrollment.learnSide({ album, side: sideA });
  expect(getLearning().phase).toBe('inactive');
});

it('uploads nothing after "Delete all data" in the middle of a side', async () => {
  const { room, server, restart } = await startLearning(TRACK_SECONDS, 12);
  server.setRoute('DELETE /sync', () => new Response(null, { status: 204 }));
  await deleteAllData(runtime);
  await restart();
  expect(room.uploads).toEqual([]);
});
