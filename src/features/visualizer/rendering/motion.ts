import {
  BANDS,
  getNextBeatAtMs,
  SILENT_SNAPSHOT,
  SPECTRUM_LENGTH,
  WAVEFORM_LENGTH,
  type AudioSnapshot,
} from '../analysis/audio-snapshot';

/** Phases wrap here to keep 32-bit floats precise. Shaders multiply them only by multiples of 0.01. */
export const PHASE_PERIOD = 200 * Math.PI;
/** At most three flashes a second (WCAG 2.3.1). */
const MIN_PULSE_INTERVAL_MS = 340;

/** The microphone has stalled when a snapshot is older than this. */
const SNAPSHOT_TIMEOUT_MS = 600;
const REDUCED_MOTION_SPEED = 0.15;

/** Time constants in seconds. */
const LEVEL_RESPONSE = { attack: 0.03, release: 0.16 };
const REDUCED_LEVEL_RESPONSE = { attack: 1.5, release: 1.5 };
const ENERGY_RESPONSE = { attack: 0.8, release: 1.6 };
const PULSE_DECAY_SECONDS = 0.18;

interface Response {
  attack: number;
  release: number;
}

/** Two low-pass stages in series, which turn a 10 Hz staircase into a curve without corners. */
interface Envelope {
  intermediate: number[];
  values: number[];
}

/** The audio as it is drawn: continuous values that change on every frame. */
export interface Motion {
  time: number;
  /** Advances faster with `energy`. */
  travel: number;
  /** Each advances faster with its band's level. */
  phases: number[];
  levels: Envelope;
  spectrum: Envelope;
  waveform: Envelope;
  /** The slow mean of the levels. */
  energy: Envelope;
  /** Rises on a beat and decays. Only this and `energy` may change the brightness of a large area. */
  pulse: Envelope;
  pulseAgeMs: number;
  snapshotCreatedAtMs: number;
  snapshotAgeMs: number;
}

function createEnvelope(length: number): Envelope {
  'worklet';
  return { intermediate: new Array(length).fill(0), values: new Array(length).fill(0) };
}

function followTargets(
  { intermediate, values }: Envelope,
  targets: number[],
  { attack, release }: Response,
  seconds: number,
): void {
  'worklet';
  const attackRate = 1 - Math.exp(-seconds / attack);
  const releaseRate = 1 - Math.exp(-seconds / release);
  for (let index = 0; index < values.length; index++) {
    const difference = targets[index] - intermediate[index];
    intermediate[index] += difference * (difference > 0 ? attackRate : releaseRate);
    values[index] += (intermediate[index] - values[index]) * attackRate;
  }
}

/** Slow swells that stand in for music while nothing is audible. */
function getDriftAudio(time: number): Pick<AudioSnapshot, 'levels' | 'spectrum' | 'waveform'> {
  'worklet';
  return {
    levels: {
      bass: 0.16 + 0.08 * Math.sin(0.5 * time),
      mid: 0.16 + 0.08 * Math.sin(0.37 * time + 2),
      treble: 0.12 + 0.06 * Math.sin(0.29 * time + 4),
    },
    spectrum: Array.from(
      { length: SPECTRUM_LENGTH },
      (_, index) => 0.3 + 0.2 * Math.sin(0.8 * index - 0.6 * time),
    ),
    waveform: Array.from(
      { length: WAVEFORM_LENGTH },
      (_, index) => 0.6 * Math.sin(0.3 * index + 0.7 * time) * Math.sin(0.07 * index - 0.3 * time),
    ),
  };
}

/** A predicted beat is drawn on time; an onset is only known after the microphone's latency. */
function isPulseDue(motion: Motion, audio: AudioSnapshot, elapsedMs: number): boolean {
  'worklet';
  if (motion.pulseAgeMs < MIN_PULSE_INTERVAL_MS) return false;
  if (audio.beatGrid === null) return audio.onsetAtMs !== null && motion.snapshotAgeMs === 0;
  const nowMs = audio.createdAtMs + motion.snapshotAgeMs;
  return getNextBeatAtMs(audio.beatGrid, nowMs) < nowMs + 1.5 * elapsedMs;
}

export function createMotion(startTime: number): Motion {
  'worklet';
  return {
    time: startTime,
    travel: startTime,
    phases: BANDS.map(() => startTime),
    levels: createEnvelope(BANDS.length),
    spectrum: createEnvelope(SPECTRUM_LENGTH),
    waveform: createEnvelope(WAVEFORM_LENGTH),
    energy: createEnvelope(1),
    pulse: createEnvelope(1),
    pulseAgeMs: Infinity,
    snapshotCreatedAtMs: 0,
    snapshotAgeMs: 0,
  };
}

/** Mutates `motion` by `elapsedMs`, and returns the seconds of animation time that passed. */
export function advanceMotion(
  motion: Motion,
  snapshot: AudioSnapshot,
  elapsedMs: number,
  isMotionReduced: boolean,
): number {
  'worklet';
  const isNewSnapshot = snapshot.createdAtMs !== motion.snapshotCreatedAtMs;
  motion.snapshotCreatedAtMs = snapshot.createdAtMs;
  motion.snapshotAgeMs = isNewSnapshot ? 0 : motion.snapshotAgeMs + elapsedMs;
  const audio = motion.snapshotAgeMs > SNAPSHOT_TIMEOUT_MS ? SILENT_SNAPSHOT : snapshot;

  const seconds = elapsedMs / 1000;
  const { levels, spectrum, waveform } = audio.isAudible ? audio : getDriftAudio(motion.time);
  const levelTargets = BANDS.map((band) => levels[band]);
  const meanLevel = (levels.bass + levels.mid + levels.treble) / BANDS.length;
  const response = isMotionReduced ? REDUCED_LEVEL_RESPONSE : LEVEL_RESPONSE;
  followTargets(motion.levels, levelTargets, response, seconds);
  followTargets(motion.spectrum, spectrum, response, seconds);
  followTargets(motion.waveform, waveform, { ...response, release: response.attack }, seconds);
  followTargets(motion.energy, [meanLevel], ENERGY_RESPONSE, seconds);

  const [energy] = motion.energy.values;
  motion.pulseAgeMs += elapsedMs;
  if (!isMotionReduced && isPulseDue(motion, audio, elapsedMs)) motion.pulseAgeMs = 0;
  const pulse = Math.min(1, 3 * energy) * Math.exp(-motion.pulseAgeMs / 1000 / PULSE_DECAY_SECONDS);
  followTargets(motion.pulse, [pulse], { attack: 0.015, release: 0.015 }, seconds);

  const step = isMotionReduced ? seconds * REDUCED_MOTION_SPEED : seconds;
  motion.time = (motion.time + step) % PHASE_PERIOD;
  motion.travel = (motion.travel + step * (0.3 + 1.4 * energy)) % PHASE_PERIOD;
  motion.phases = motion.phases.map(
    (phase, index) => (phase + step * (0.15 + 1.5 * motion.levels.values[index])) % PHASE_PERIOD,
  );
  return step;
}

/** Moves the envelopes straight to `snapshot`, so that the first frame does not start from zero. */
export function settleMotion(motion: Motion, snapshot: AudioSnapshot): void {
  'worklet';
  const { levels, spectrum, waveform } = snapshot.isAudible ? snapshot : getDriftAudio(motion.time);
  const levelTargets = BANDS.map((band) => levels[band]);
  followTargets(motion.levels, levelTargets, LEVEL_RESPONSE, Infinity);
  followTargets(motion.spectrum, spectrum, LEVEL_RESPONSE, Infinity);
  followTargets(motion.waveform, waveform, LEVEL_RESPONSE, Infinity);
}
