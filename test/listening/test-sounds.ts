import {
  createMelody,
  createSpeech,
  SOUND_SAMPLE_RATE,
} from '../../packages/fingerprint/test/room-sounds';

// Read once, because a global is slow to look up in Jest's sandbox and this runs for every sample.
const { round } = Math;

export const TEST_SAMPLE_RATE = SOUND_SAMPLE_RATE;

/** Returns the sample at `seconds` from the start of the sound. */
export type Sound = (seconds: number) => number;

const TALK_LOOP_SECONDS = 30;
const MUSIC_LOOP_SECONDS = 60;
const ROOT_HZ = 220;

export const SILENCE: Sound = () => 0;

const melodiesByName = new Map<string, Sound>();

/** Each `name` gives another tune in the same key. */
export function createMusic(name: string, levelDb = -20): Sound {
  const seed = [...name].reduce((sum, character) => (31 * sum + character.charCodeAt(0)) % 1e6, 7);
  const melody =
    melodiesByName.get(name) ?? loopSamples(createMelody(MUSIC_LOOP_SECONDS, 0, ROOT_HZ, seed));
  melodiesByName.set(name, melody);
  const gain = 10 ** (levelDb / 20);
  return (seconds) => gain * melody(seconds);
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
