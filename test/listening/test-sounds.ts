import { createSpeech, SOUND_SAMPLE_RATE } from '../../packages/fingerprint/test/room-sounds';

// Read once, because a global is slow to look up in Jest's sandbox and these run for every sample.
const { floor, imul, min, round, sin, PI } = Math;

export const TEST_SAMPLE_RATE = SOUND_SAMPLE_RATE;

/** Returns the sample at `seconds` from the start of the sound. */
export type Sound = (seconds: number) => number;

const TALK_LOOP_SECONDS = 30;
const NOTE_SECONDS = 0.4;
const SCALE_SEMITONES = [0, 2, 3, 5, 7, 8, 10];
/** The RMS level of `createMusic` at a gain of 1. */
const MUSIC_LEVEL_DB = -4.5;

/** A repeatable number from 0 to 1 for each pair of integers. */
function hashToUnit(seed: number, index: number): number {
  const mixed = imul(seed ^ imul(index, 0x9e3779b1), 0x85ebca6b);
  return (imul(mixed ^ (mixed >>> 15), 0xc2b2ae35) >>> 0) / 2 ** 32;
}

export const SILENCE: Sound = () => 0;

/** Three voices on a scale. Each `name` gives another tune. */
export function createMusic(name: string, levelDb = -20): Sound {
  const seed = [...name].reduce((sum, character) => imul(sum, 31) + character.charCodeAt(0), 7);
  const gain = 10 ** ((levelDb - MUSIC_LEVEL_DB) / 20);
  let chord = { index: -1, frequencies: [0] };

  return (seconds) => {
    const index = floor(seconds / NOTE_SECONDS);
    if (index !== chord.index) {
      const frequencies = [220, 440, 880].map((rootHz, voice) => {
        const degree = floor(hashToUnit(seed, 3 * index + voice) * SCALE_SEMITONES.length);
        return rootHz * 2 ** ((SCALE_SEMITONES[degree] + (seed & 3)) / 12);
      });
      chord = { index, frequencies };
    }
    const noteSeconds = seconds - index * NOTE_SECONDS;
    const envelope = min(1, 200 * noteSeconds) * (1 - 2 * noteSeconds);
    let sample = 0;
    for (const frequency of chord.frequencies) {
      const phase = 2 * PI * frequency * noteSeconds;
      sample += 0.7 * sin(phase) + 0.3 * sin(2 * phase);
    }
    return gain * envelope * sample;
  };
}

/** Repeats `samples`, which are at `TEST_SAMPLE_RATE`. */
function loopSamples(samples: Float32Array): Sound {
  return (seconds) => samples[round(seconds * TEST_SAMPLE_RATE) % samples.length];
}

export function createTalk(): Sound {
  return loopSamples(createSpeech(TALK_LOOP_SECONDS, -26));
}

export function renderSound(sound: Sound, startMs: number, durationMs: number): Float32Array {
  const startSeconds = startMs / 1000;
  return new Float32Array((durationMs * TEST_SAMPLE_RATE) / 1000).map((_, index) =>
    sound(startSeconds + index / TEST_SAMPLE_RATE),
  );
}
