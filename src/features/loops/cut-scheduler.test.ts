import { collectSnapshots, getBeatErrorMs } from '@test/visualizer/analysis-harness';
import { generateDrumTrack } from '@test/visualizer/drum-track';

import { SILENT_SNAPSHOT, type AudioSnapshot } from '@/features/visualizer/analysis/audio-snapshot';

import { MAX_FREE_CLIP_MS, startCutScheduler } from './cut-scheduler';

interface ReplayOptions {
  durationMs: number;
  isMotionReduced?: boolean;
  isNextClipReady?(nowMs: number): boolean;
}

/** Publishes each snapshot at its `createdAtMs` and returns the times of the cuts. */
function collectCutTimesMs(
  snapshots: AudioSnapshot[],
  { durationMs, isMotionReduced = false, isNextClipReady = () => true }: ReplayOptions,
): number[] {
  jest.setSystemTime(0);
  const cutTimesMs: number[] = [];
  let currentSnapshot = SILENT_SNAPSHOT;
  const stop = startCutScheduler({
    clock: { now: () => Date.now() },
    isMotionReduced,
    audioAnalysis: {
      getSnapshot: () => currentSnapshot,
      subscribe(listener) {
        for (const snapshot of snapshots) {
          setTimeout(() => {
            currentSnapshot = snapshot;
            listener(snapshot);
          }, snapshot.createdAtMs);
        }
        return () => jest.clearAllTimers();
      },
    },
    tryCut() {
      if (!isNextClipReady(Date.now())) return false;
      cutTimesMs.push(Date.now());
      return true;
    },
  });
  jest.advanceTimersByTime(durationMs);
  stop();
  return cutTimesMs;
}

function createGridSnapshots(periodMs: number, durationMs: number): AudioSnapshot[] {
  return Array.from({ length: durationMs / 100 }, (_, index) => ({
    ...SILENT_SNAPSHOT,
    createdAtMs: index * 100,
    beatGrid: { beatAtMs: 0, periodMs },
  }));
}

function getClipDurationsMs(cutTimesMs: number[]): number[] {
  return cutTimesMs.map((timeMs, index) => timeMs - (cutTimesMs[index - 1] ?? 0));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe.each([70, 90, 110, 130, 150, 170])('on noisy drums at %i BPM', (bpm) => {
  const durationMs = 60_000;
  const beatMs = 60_000 / bpm;
  let beatTimesMs: number[];
  let snapshots: AudioSnapshot[];

  beforeAll(() => {
    const track = generateDrumTrack({ bpm, durationMs, seed: bpm });
    beatTimesMs = track.beatTimesMs;
    snapshots = collectSnapshots(track.samples);
  });

  it('places at least 90% of cuts within 50 ms of a beat', () => {
    const errorsMs = collectCutTimesMs(snapshots, { durationMs }).map((timeMs) =>
      Math.abs(getBeatErrorMs(timeMs, beatTimesMs)),
    );
    expect(
      errorsMs.filter((errorMs) => errorMs <= 50).length / errorsMs.length,
    ).toBeGreaterThanOrEqual(0.9);
  });

  it('keeps each clip between 1 beat and 8 bars', () => {
    const clipDurationsMs = getClipDurationsMs(collectCutTimesMs(snapshots, { durationMs }));
    expect(clipDurationsMs.length).toBeGreaterThan(5);
    expect(Math.min(...clipDurationsMs)).toBeGreaterThanOrEqual(beatMs);
    expect(Math.max(...clipDurationsMs)).toBeLessThanOrEqual(32 * beatMs);
  });
});

it('cuts at most three times a second on a grid of 600 BPM', () => {
  const cutTimesMs = collectCutTimesMs(createGridSnapshots(100, 10_000), { durationMs: 10_000 });
  expect(Math.min(...getClipDurationsMs(cutTimesMs))).toBeGreaterThan(1000 / 3);
});

it('waits for a later beat while the next clip is not ready', () => {
  const cutTimesMs = collectCutTimesMs(createGridSnapshots(500, 6000), {
    durationMs: 6000,
    isNextClipReady: (nowMs) => nowMs > 4700,
  });
  expect(cutTimesMs).toEqual([5000]);
});

it('uses only three-bar clips when motion is reduced', () => {
  const cutTimesMs = collectCutTimesMs(createGridSnapshots(500, 20_000), {
    durationMs: 20_000,
    isMotionReduced: true,
  });
  expect(cutTimesMs).toEqual([6000, 12_000, 18_000]);
});

it('cuts on an onset when the music has no beat grid', () => {
  const snapshots = [2000, 7000].map((timeMs) => ({
    ...SILENT_SNAPSHOT,
    createdAtMs: timeMs,
    onsetAtMs: timeMs,
  }));
  const [firstCutMs] = collectCutTimesMs(snapshots, { durationMs: 9000 });
  expect(firstCutMs).toBeCloseTo(7000, -1);
});

it('changes the clip at a fixed interval with the microphone off', () => {
  const cutTimesMs = collectCutTimesMs([], { durationMs: 2.5 * MAX_FREE_CLIP_MS });
  expect(cutTimesMs).toEqual([MAX_FREE_CLIP_MS, 2 * MAX_FREE_CLIP_MS]);
});
