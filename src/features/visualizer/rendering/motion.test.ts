import { buildAudio } from '@test/visualizer/software-graphics';

import { SILENT_SNAPSHOT, type AudioSnapshot } from '../analysis/audio-snapshot';
import { advanceMotion, createMotion } from './motion';

const FRAME_MS = 1000 / 60;
const BUFFER_MS = 100;

/** Runs 60 frames a second against snapshots that arrive every 100 ms. */
function recordMotion(
  durationMs: number,
  getAudio: (createdAtMs: number) => AudioSnapshot,
  isMotionReduced = false,
) {
  const motion = createMotion(0);
  return Array.from({ length: Math.round(durationMs / FRAME_MS) }, (_, index) => {
    const timeMs = index * FRAME_MS;
    const createdAtMs = BUFFER_MS * Math.floor(timeMs / BUFFER_MS + 1e-9);
    advanceMotion(motion, getAudio(createdAtMs), FRAME_MS, isMotionReduced);
    const [bass] = motion.levels.values;
    return { timeMs, bass, travel: motion.travel, isPulseStart: motion.pulseAgeMs === 0 };
  });
}

function getPulseTimesMs(frames: ReturnType<typeof recordMotion>): number[] {
  return frames.filter(({ isPulseStart }) => isPulseStart).map(({ timeMs }) => timeMs);
}

const buildOnsetAudio = (createdAtMs: number) => ({
  ...buildAudio(createdAtMs),
  onsetAtMs: createdAtMs,
});

it('spreads a jump in level over several frames', () => {
  const frames = recordMotion(1000, (timeMs) => buildAudio(timeMs, { bass: timeMs < 500 ? 0 : 1 }));
  const changes = frames.slice(1).map(({ bass }, index) => bass - frames[index].bass);

  expect(Math.max(...changes)).toBeLessThan(0.25);
});

it('reaches most of a new level within one buffer', () => {
  const frames = recordMotion(BUFFER_MS, (timeMs) => buildAudio(timeMs, { bass: 1 }));

  expect(frames.at(-1)!.bass).toBeGreaterThan(0.8);
});

it('pulses on the predicted beats', () => {
  const beatGrid = { beatAtMs: 230, periodMs: 500 };
  const frames = recordMotion(2000, (timeMs) => ({ ...buildAudio(timeMs), beatGrid }));
  const errorsMs = getPulseTimesMs(frames).map((timeMs, beat) => timeMs - (230 + 500 * beat));

  expect(errorsMs.map((errorMs) => Math.abs(errorMs) < 30)).toEqual([true, true, true, true]);
});

it('pulses at most three times a second when every buffer has an onset', () => {
  const pulseTimesMs = getPulseTimesMs(recordMotion(3000, buildOnsetAudio));
  const intervalsMs = pulseTimesMs.slice(1).map((timeMs, index) => timeMs - pulseTimesMs[index]);

  expect(intervalsMs.length).toBeGreaterThan(0);
  expect(Math.min(...intervalsMs)).toBeGreaterThan(1000 / 3);
});

it('does not pulse with reduced motion', () => {
  expect(getPulseTimesMs(recordMotion(2000, buildOnsetAudio, true))).toEqual([]);
});

it('travels at under a fifth of the speed with reduced motion', () => {
  const normal = recordMotion(2000, buildAudio).at(-1)!;
  const reduced = recordMotion(2000, buildAudio, true).at(-1)!;

  expect(reduced.travel).toBeLessThan(normal.travel / 5);
});

it('drifts more slowly with the microphone off than with music', () => {
  const drifting = recordMotion(5000, () => SILENT_SNAPSHOT).at(-1)!;

  expect(drifting.travel).toBeGreaterThan(0);
  expect(drifting.travel).toBeLessThan(recordMotion(5000, buildAudio).at(-1)!.travel);
});

it('returns to the drift when snapshots stop arriving', () => {
  const frames = recordMotion(2000, () => buildAudio(1, { bass: 1 }));

  expect(frames.at(-1)!.bass).toBeLessThan(0.3);
});
