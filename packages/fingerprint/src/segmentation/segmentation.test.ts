import * as fc from 'fast-check';

import {
  concatenateSounds,
  createMelody,
  createNoise,
  SOUND_SAMPLE_RATE,
} from '../../test/room-sounds.ts';
import { createFrameAnalyzer, FRAME_DURATION_MS } from '../analysis/frame-analyzer.ts';
import { getReferenceFrameCount } from '../reference.ts';
import { findFinishedTracks } from './finished-tracks.ts';
import { FRAMES_PER_LEVEL, LEVEL_DURATION_MS } from './levels.ts';
import { createSideRecorder } from './side-recorder.ts';
import { isWholeSide, splitSide } from './split-side.ts';
import type { ExpectedTrack, TrackSpan } from './track-span.ts';

const createLevels = (seconds: number, levelDb: number): number[] =>
  new Array(Math.round((1000 * seconds) / LEVEL_DURATION_MS)).fill(levelDb);
const createMusic = (seconds: number) => createLevels(seconds, -25);
const createGap = (seconds: number) => createLevels(seconds, -55);

/** Music and gaps in turn, each given in seconds. */
function createSide(...seconds: number[]): number[] {
  return seconds.flatMap((length, index) =>
    index % 2 === 0 ? createMusic(length) : createGap(length),
  );
}

const createPrinted = (...seconds: number[]): ExpectedTrack[] =>
  seconds.map((length) => ({ durationMs: 1000 * length, isDurationEstimated: false }));
const createEstimated = (count: number): ExpectedTrack[] =>
  new Array(count).fill({ durationMs: 240_000, isDurationEstimated: true });

const getEndSeconds = (spans: TrackSpan[]): number[] =>
  spans.map(({ endFrame }) => Math.round((endFrame * FRAME_DURATION_MS) / 1000));

describe('splitSide', () => {
  it('starts each track where the gap before it ends', () => {
    const spans = splitSide(createSide(100, 3, 300, 4, 50), createEstimated(3));
    expect(getEndSeconds(spans)).toEqual([103, 407, 457]);
  });

  it('divides a gapless side by the printed durations, at the speed of the turntable', () => {
    const spans = splitSide(createSide(612), createPrinted(100, 300, 200));
    expect(getEndSeconds(spans)).toEqual([102, 408, 612]);
  });

  it('uses the gaps of a side on which only some tracks run together', () => {
    const spans = splitSide(createSide(100, 4, 500), createPrinted(100, 300, 200));
    expect(getEndSeconds(spans)).toEqual([104, 404, 604]);
  });

  it('prefers the gap at a printed end to a longer rest within a track', () => {
    const spans = splitSide(createSide(60, 5, 135, 2, 200), createPrinted(200, 200));
    expect(getEndSeconds(spans)).toEqual([202, 402]);
  });

  it('does not cut a gapless side at a rest far from a printed end', () => {
    const spans = splitSide(createSide(60, 2, 338), createPrinted(200, 200));
    expect(getEndSeconds(spans)).toEqual([200, 400]);
  });

  it('finds every gap although one duration is misprinted', () => {
    const spans = splitSide(createSide(200, 3, 260, 3, 200), createPrinted(200, 200, 200));
    expect(getEndSeconds(spans)).toEqual([203, 466, 666]);
  });

  it('prefers a lone gap to one among the many rests of a track', () => {
    const spans = splitSide(createSide(100, 1.5, 60, 1.3, 20, 3, 20, 1.3, 100), createEstimated(2));
    expect(getEndSeconds(spans)[0]).toBe(102);
  });

  it('prefers a silent gap to a longer quiet passage', () => {
    const levelsDb = [...createMusic(200), ...createLevels(20, -45), ...createSide(100, 3, 100)];
    expect(getEndSeconds(splitSide(levelsDb, createEstimated(2)))).toEqual([323, 423]);
  });

  it('covers any side with one non-empty span for each track', () => {
    const track = fc.record({
      durationMs: fc.integer({ min: 1000, max: 900_000 }),
      isDurationEstimated: fc.boolean(),
    });
    const side = fc.array(fc.integer({ min: 1, max: 60 }), { minLength: 1, maxLength: 12 });
    const property = fc.property(
      side,
      fc.array(track, { minLength: 1, maxLength: 8 }),
      (seconds, tracks) => {
        const levelsDb = createSide(...seconds);
        const spans = splitSide(levelsDb, tracks);
        expect(spans.map(({ startFrame }) => startFrame)).toEqual([
          0,
          ...spans.slice(0, -1).map(({ endFrame }) => endFrame),
        ]);
        expect(spans.filter(({ startFrame, endFrame }) => endFrame > startFrame)).toHaveLength(
          tracks.length,
        );
        expect(spans.at(-1)?.endFrame).toBe(levelsDb.length * FRAMES_PER_LEVEL);
      },
    );
    fc.assert(property, { seed: 1, numRuns: 300 });
  });
});

describe('isWholeSide', () => {
  it('accepts gaps and a 3% speed error on top of the printed length', () => {
    expect(isWholeSide(createSide(309, 5, 309, 5, 309), createPrinted(300, 300, 300))).toBe(true);
  });

  it.each([500, 1100])('rejects %d s for a side printed as 900 s', (seconds) => {
    expect(isWholeSide(createSide(seconds), createPrinted(300, 300, 300))).toBe(false);
  });

  it('accepts any length of an untimed side that has a gap after each track', () => {
    expect(isWholeSide(createSide(40, 3, 50, 3, 60), createEstimated(3))).toBe(true);
  });

  it('rejects an untimed side that has too few gaps', () => {
    expect(isWholeSide(createSide(360, 3, 360), createEstimated(3))).toBe(false);
  });
});

describe('findFinishedTracks', () => {
  const isPlaying = { hasMusicStopped: false };

  it.each([
    ['printed', createPrinted(100, 200, 300)],
    ['estimated', createEstimated(3)],
  ])('leaves out the track that was playing when durations are %s', (_name, tracks) => {
    const spans = findFinishedTracks(createSide(100, 3, 200, 3, 40), tracks, isPlaying);
    expect(getEndSeconds(spans)).toEqual([103, 306]);
  });

  it('ends the tracks of a gapless side at their printed durations', () => {
    const spans = findFinishedTracks(createSide(350), createPrinted(100, 200, 300), isPlaying);
    expect(getEndSeconds(spans)).toEqual([100, 300]);
  });

  it('keeps a track when the needle was lifted in the gap after it', () => {
    const spans = findFinishedTracks(createSide(100), createPrinted(100, 200), {
      hasMusicStopped: true,
    });
    expect(getEndSeconds(spans)).toEqual([100]);
  });

  it('finds nothing in a recording without levels', () => {
    expect(findFinishedTracks([], createPrinted(5), { hasMusicStopped: true })).toEqual([]);
  });
});

describe('createSideRecorder', () => {
  function recordSide(...sounds: Float32Array[]) {
    const recorder = createSideRecorder();
    const frames = createFrameAnalyzer(SOUND_SAMPLE_RATE).push(concatenateSounds(sounds));
    frames.forEach((frame) => recorder.push(frame));
    return recorder.getRecording(frames.length);
  }

  it('records levels that tell a quiet opening from the noise of the gap', () => {
    const { levelsDb } = recordSide(
      createMelody(10, -25),
      createNoise(3, -50),
      createMelody(4, -50),
      createMelody(8, -25),
    );
    expect(getEndSeconds(splitSide(levelsDb, createEstimated(2)))[0]).toBe(13);
  });

  it('records a reference as long as its levels', () => {
    const { reference, levelsDb } = recordSide(createMelody(3, -25));
    expect(getReferenceFrameCount(reference)).toBe(levelsDb.length * FRAMES_PER_LEVEL);
  });
});
