export interface Resampler {
  /** Returns the output samples that `samples` completes. */
  push(samples: Float32Array): Float32Array;
}

/** Filter length in periods of the lower sample rate. The cost is proportional to it. */
const FILTER_PERIOD_COUNT = 12;
/** Output times are rounded to this many steps per output period. */
const PHASES_PER_OUTPUT_PERIOD = 512;
const MAX_AMPLITUDE = 1e6;

/** Returns a Hamming-windowed sinc with unit gain, centred `phase` input samples after the middle tap. */
function createLowPassFilter(tapCount: number, cutoffRatio: number, phase: number): number[] {
  const halfLength = tapCount / 2;
  const taps = new Array<number>(tapCount);
  let gain = 0;
  for (let tapIndex = 0; tapIndex < tapCount; tapIndex++) {
    const distance = tapIndex - (halfLength - 1) - phase;
    const angle = Math.PI * cutoffRatio * distance;
    const sinc = angle === 0 ? 1 : Math.sin(angle) / angle;
    taps[tapIndex] = sinc * (0.54 + 0.46 * Math.cos((Math.PI * distance) / halfLength));
    gain += taps[tapIndex];
  }
  for (let tapIndex = 0; tapIndex < tapCount; tapIndex++) taps[tapIndex] /= gain;
  return taps;
}

function applyFilter(filter: number[], samples: Float32Array, startIndex: number): number {
  const tapCount = filter.length;
  // tapCount is even. Two sums halve the loop overhead and do not wait for each other.
  let evenSum = 0;
  let oddSum = 0;
  for (let tapIndex = 0; tapIndex < tapCount; tapIndex += 2) {
    const sampleIndex = startIndex + tapIndex;
    evenSum += filter[tapIndex] * samples[sampleIndex];
    oddSum += filter[tapIndex + 1] * samples[sampleIndex + 1];
  }
  const sum = evenSum + oddSum;
  // One NaN or Infinity from a driver or a file would stay in every moving average downstream.
  return sum > -MAX_AMPLITUDE && sum < MAX_AMPLITUDE ? sum : 0;
}

/**
 * Creates a streaming polyphase resampler that low-passes at half the lower of the two rates.
 * Output sample `n` is the signal at `n / outputSampleRate` seconds, whatever the buffer sizes.
 */
export function createResampler(inputSampleRate: number, outputSampleRate: number): Resampler {
  const step = inputSampleRate / outputSampleRate;
  const cutoffRatio = Math.min(1, 1 / step);
  const tapCount = 2 * Math.ceil(FILTER_PERIOD_COUNT / cutoffRatio / 2);
  const phaseCount = Number.isInteger(step) ? 1 : Math.ceil(PHASES_PER_OUTPUT_PERIOD / step);
  const filters = Array.from({ length: phaseCount }, (_, phaseIndex) =>
    createLowPassFilter(tapCount, cutoffRatio, phaseIndex / phaseCount),
  );

  // Leading zeros centre the first filter on the first input sample.
  let pendingSamples = new Float32Array(tapCount / 2 - 1);
  // In units of 1 / outputSampleRate input samples, so that integer rates accumulate no rounding error.
  let position = 0;

  return {
    push(samples: Float32Array): Float32Array {
      const input = new Float32Array(pendingSamples.length + samples.length);
      input.set(pendingSamples);
      input.set(samples, pendingSamples.length);

      const endPosition = (input.length - tapCount + 1) * outputSampleRate;
      const outputCount = Math.max(0, Math.ceil((endPosition - position) / inputSampleRate));
      const output = new Float32Array(outputCount);
      for (let outputIndex = 0; outputIndex < outputCount; outputIndex++) {
        const remainder = position % outputSampleRate;
        const filter = filters[Math.floor((remainder * phaseCount) / outputSampleRate)];
        output[outputIndex] = applyFilter(filter, input, (position - remainder) / outputSampleRate);
        position += inputSampleRate;
      }

      const consumedCount = Math.floor(position / outputSampleRate);
      pendingSamples = input.slice(consumedCount);
      position -= consumedCount * outputSampleRate;
      return output;
    },
  };
}
