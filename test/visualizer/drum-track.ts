import { ANALYSIS_SAMPLE_RATE } from '@gatefold/fingerprint';

/** One bar of sixteenth notes for each drum: `x` is a hit and `o` a soft hit. */
export const DRUM_PATTERNS = {
  rock: { kick: 'x.......x.o.....', snare: '....x.......x...', hiHat: 'x.x.x.x.x.x.x.x.' },
  disco: { kick: 'x...x...x...x...', snare: '....x.......x...', hiHat: 'o.x.o.x.o.x.o.x.' },
  funk: { kick: 'x..o....x.o.....', snare: '....x..o....x...', hiHat: 'xoxoxoxoxoxoxoxo' },
  sparse: { kick: 'x.......x.......', snare: '....x.......x...', hiHat: '................' },
} as const;

export interface DrumTrackOptions {
  bpm: number;
  durationMs: number;
  pattern?: keyof typeof DRUM_PATTERNS;
  /** The drums' RMS level over that of the room noise. */
  signalToNoiseDb?: number;
  seed?: number;
}

export interface DrumTrack {
  /** Mono, at `ANALYSIS_SAMPLE_RATE`. */
  samples: Float32Array;
  beatTimesMs: number[];
}

const HIT_DURATION_SECONDS = 0.35;
const TIMING_JITTER_MS = 6;
const REFLECTIONS = [
  { delayMs: 17, gain: 0.35 },
  { delayMs: 43, gain: 0.25 },
  { delayMs: 79, gain: 0.18 },
];

/** Returns a seeded generator of uniform values in [-1, 1). */
export function createNoiseSource(seed: number): () => number {
  let state = Math.imul(seed, 2654435761);
  return () => {
    state = (Math.imul(state, 1664525) + 1013904223) | 0;
    return state / 2 ** 31;
  };
}

function synthesizeHit(drum: string, getNoise: () => number): Float32Array {
  let previousNoise = 0;
  return Float32Array.from({ length: HIT_DURATION_SECONDS * ANALYSIS_SAMPLE_RATE }, (_, index) => {
    const seconds = index / ANALYSIS_SAMPLE_RATE;
    const noise = getNoise();
    const highPassedNoise = noise - previousNoise;
    previousNoise = noise;
    if (drum === 'kick') {
      const cycles = 52 * seconds + 2.5 * (1 - Math.exp(-30 * seconds));
      return 0.3 * Math.sin(2 * Math.PI * cycles) * Math.exp(-14 * seconds);
    }
    if (drum === 'snare') {
      return (
        (0.18 * noise + 0.12 * Math.sin(2 * Math.PI * 190 * seconds)) * Math.exp(-22 * seconds)
      );
    }
    return 0.05 * highPassedNoise * Math.exp(-60 * seconds);
  });
}

function mixInto(output: Float32Array, input: Float32Array, startMs: number, gain: number): void {
  const startIndex = Math.round((startMs * ANALYSIS_SAMPLE_RATE) / 1000);
  const count = Math.min(input.length, output.length - startIndex);
  for (let index = 0; index < count; index++) output[startIndex + index] += gain * input[index];
}

function computeRms(samples: Float32Array): number {
  return Math.sqrt(samples.reduce((sum, sample) => sum + sample * sample, 0) / samples.length);
}

/** Generates low-pass noise with a white floor, at an RMS level of `rms`. */
export function generateRoomNoise(sampleCount: number, rms: number, seed: number): Float32Array {
  const getNoise = createNoiseSource(seed);
  let rumble = 0;
  const samples = Float32Array.from({ length: sampleCount }, () => {
    rumble += 0.1 * (getNoise() - rumble);
    return rumble + 0.12 * getNoise();
  });
  const gain = rms / computeRms(samples);
  return samples.map((sample) => sample * gain);
}

/** Generates drums with uneven timing and velocity, early reflections and room noise. */
export function generateDrumTrack({
  bpm,
  durationMs,
  pattern = 'rock',
  signalToNoiseDb = 10,
  seed = 1,
}: DrumTrackOptions): DrumTrack {
  const getNoise = createNoiseSource(seed);
  const periodMs = 60_000 / bpm;
  const firstBeatMs = 300 + 200 * getNoise();
  const beatCount = Math.ceil(durationMs / periodMs);
  const drums = new Float32Array((durationMs * ANALYSIS_SAMPLE_RATE) / 1000);

  for (const [drum, steps] of Object.entries(DRUM_PATTERNS[pattern])) {
    const hit = synthesizeHit(drum, getNoise);
    for (let step = 0; step < 4 * beatCount; step++) {
      const symbol = steps[step % steps.length];
      if (symbol === '.') continue;
      const startMs = firstBeatMs + (step * periodMs) / 4 + TIMING_JITTER_MS * getNoise();
      mixInto(drums, hit, startMs, (symbol === 'x' ? 1 : 0.5) * (1 + 0.15 * getNoise()));
    }
  }

  const noiseRms = computeRms(drums) / 10 ** (signalToNoiseDb / 20);
  const samples = generateRoomNoise(drums.length, noiseRms, seed + 1);
  mixInto(samples, drums, 0, 1);
  for (const { delayMs, gain } of REFLECTIONS) mixInto(samples, drums, delayMs, gain);
  const beatTimesMs = Array.from({ length: beatCount }, (_, beat) => firstBeatMs + beat * periodMs);
  return { samples, beatTimesMs };
}
