/** Seeded synthetic sounds for the gate and the side splitter. All are mono at `SOUND_SAMPLE_RATE`. */
export const SOUND_SAMPLE_RATE = 8000;

// Reading a global is slow in Jest's sandbox.
const { exp, sin, PI } = Math;

const PENTATONIC_STEPS = [0, 2, 4, 7, 9, 12, 14, 16, 19];

function createRandom(seed: number): () => number {
  let state = (seed * 7919 + 1) % 2147483647;
  return () => (state = (state * 48271) % 2147483647) / 2147483647;
}

function createBuffer(seconds: number): Float32Array {
  return new Float32Array(Math.round(seconds * SOUND_SAMPLE_RATE));
}

/** Adds `render(seconds since the start)` to `samples` for `seconds`. */
function addEvent(
  samples: Float32Array,
  startSeconds: number,
  seconds: number,
  render: (elapsedSeconds: number) => number,
): void {
  const startIndex = Math.round(startSeconds * SOUND_SAMPLE_RATE);
  const endIndex = Math.min(samples.length, startIndex + seconds * SOUND_SAMPLE_RATE);
  for (let index = startIndex; index < endIndex; index++) {
    samples[index] += render((index - startIndex) / SOUND_SAMPLE_RATE);
  }
}

function sumHarmonics(cycles: number, count: number): number {
  let sum = 0;
  for (let harmonic = 1; harmonic <= count; harmonic++) {
    sum += sin(2 * PI * harmonic * cycles) / harmonic;
  }
  return sum;
}

function setLevel(samples: Float32Array, levelDb: number): Float32Array {
  const rms = Math.sqrt(samples.reduce((sum, sample) => sum + sample * sample, 0) / samples.length);
  const gain = 10 ** (levelDb / 20) / rms;
  return samples.map((sample) => sample * gain);
}

export function concatenateSounds(sounds: Float32Array[]): Float32Array {
  const samples = new Float32Array(sounds.reduce((length, sound) => length + sound.length, 0));
  let startIndex = 0;
  for (const sound of sounds) {
    samples.set(sound, startIndex);
    startIndex += sound.length;
  }
  return samples;
}

export function createNoise(seconds: number, levelDb: number): Float32Array {
  const random = createRandom(1);
  return setLevel(
    createBuffer(seconds).map(() => random() - 0.5),
    levelDb,
  );
}

/** Adds noise 25 dB below `samples`, as any room does, and sets the level. */
function addRoomNoise(samples: Float32Array, levelDb: number): Float32Array {
  const noise = createNoise(samples.length / SOUND_SAMPLE_RATE, levelDb - 25);
  return setLevel(samples, levelDb).map((sample, index) => sample + noise[index]);
}

/** Two voices of random pentatonic notes above `rootHz`. */
export function createMelody(
  seconds: number,
  levelDb: number,
  rootHz = 220,
  seed = Math.round(rootHz),
): Float32Array {
  const random = createRandom(seed);
  const samples = createBuffer(seconds);
  for (const noteSeconds of [0.3, 0.6]) {
    for (let start = 0; start < seconds; start += noteSeconds) {
      const step = PENTATONIC_STEPS[Math.floor(random() * PENTATONIC_STEPS.length)];
      const frequencyHz = rootHz * 2 ** (step / 12);
      addEvent(
        samples,
        start,
        noteSeconds,
        (time) => sumHarmonics(frequencyHz * time, 4) * exp(-2 * time),
      );
    }
  }
  return addRoomNoise(samples, levelDb);
}

/** Unpitched hits, four a second. */
export function createDrums(seconds: number, levelDb: number): Float32Array {
  const random = createRandom(2);
  const samples = createBuffer(seconds);
  for (let index = 0; index < seconds * 4; index++) {
    const gain = index % 2 === 0 ? 1 : 0.4;
    addEvent(samples, index / 4, 0.25, (time) => gain * (random() - 0.5) * exp(-14 * time));
  }
  return addRoomNoise(samples, levelDb);
}

/** Syllables of random length whose pitch glides, with pauses between them. */
export function createSpeech(seconds: number, levelDb: number): Float32Array {
  const random = createRandom(3);
  const samples = createBuffer(seconds);
  for (let start = 0; start < seconds;) {
    const length = 0.1 + 0.2 * random();
    const frequencyHz = 110 + 80 * random();
    const glideHz = 200 * (random() - 0.5);
    addEvent(samples, start, length, (time) => {
      const cycles = (frequencyHz + (glideHz * time) / 2) * time;
      return sumHarmonics(cycles, 12) * sin((PI * time) / length);
    });
    start += length + 0.3 * random() ** 2;
  }
  return addRoomNoise(samples, levelDb);
}

/** The constant partials of a motor. */
export function createHum(seconds: number, levelDb: number): Float32Array {
  const samples = createBuffer(seconds);
  addEvent(samples, 0, seconds, (time) => sumHarmonics(120 * time, 10));
  return addRoomNoise(samples, levelDb);
}
