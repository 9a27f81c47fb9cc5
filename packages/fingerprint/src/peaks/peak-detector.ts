import { BIN_COUNT, BIN_WIDTH_HZ } from '../analysis/frame-analyzer.ts';
import {
  MAX_FREQUENCY_HZ,
  MAX_STRENGTH,
  MIN_FREQUENCY_HZ,
  type Peak,
  TIME_STEPS_PER_FRAME,
  convertFrequencyToPitch,
} from './peak.ts';

export interface PeakDetector {
  /** Takes the next frame's magnitudes and returns the peaks of an earlier frame. */
  push(magnitudes: Float32Array): Peak[];
}

const TIME_RADIUS = 3;
const BIN_RADIUS = 4;
const BACKGROUND_RADIUS = 16;
const MIN_BIN = Math.ceil(MIN_FREQUENCY_HZ / BIN_WIDTH_HZ) + 1;
const MAX_BIN = Math.floor(MAX_FREQUENCY_HZ / BIN_WIDTH_HZ);
const MIN_MAGNITUDE = 1e-5;

function interpolateMaximum(before: number, center: number, after: number): number {
  const curvature = before - 2 * center + after;
  return curvature < 0 ? (before - after) / (2 * curvature) : 0;
}

function isLocalMaximum(spectra: Float32Array[], bin: number, magnitude: number): boolean {
  return spectra.every((spectrum) => {
    for (let other = bin - BIN_RADIUS; other <= bin + BIN_RADIUS; other++) {
      if (spectrum[other] > magnitude) return false;
    }
    return true;
  });
}

function computeStrength(spectrum: Float32Array, bin: number): number {
  let sum = 0;
  for (let other = bin - BACKGROUND_RADIUS; other <= bin + BACKGROUND_RADIUS; other++) {
    sum += Math.log10(spectrum[other] + MIN_MAGNITUDE);
  }
  const scoreDb = 20 * (Math.log10(spectrum[bin]) - (0.7 * sum) / (2 * BACKGROUND_RADIUS + 1));
  return Math.max(0, Math.min(MAX_STRENGTH, Math.round(128 + 4 * scoreDb)));
}

export function createPeakDetector(): PeakDetector {
  const spectra: Float32Array[] = Array.from(
    { length: 2 * TIME_RADIUS + 1 },
    () => new Float32Array(BIN_COUNT),
  );
  let frameIndex = -TIME_RADIUS - 1;

  return {
    push(magnitudes: Float32Array): Peak[] {
      spectra.shift();
      spectra.push(magnitudes);
      frameIndex++;
      const [previous, current, next] = spectra.slice(TIME_RADIUS - 1);
      const peaks: Peak[] = [];
      for (let bin = MIN_BIN; bin <= MAX_BIN; bin++) {
        const magnitude = current[bin];
        if (magnitude <= current[bin - 1] || magnitude <= previous[bin]) continue;
        if (magnitude < MIN_MAGNITUDE || !isLocalMaximum(spectra, bin, magnitude)) continue;
        const binOffset = interpolateMaximum(
          Math.log(current[bin - 1] + MIN_MAGNITUDE),
          Math.log(magnitude + MIN_MAGNITUDE),
          Math.log(current[bin + 1] + MIN_MAGNITUDE),
        );
        const frameOffset = 0.5 + interpolateMaximum(previous[bin], magnitude, next[bin]);
        const timeStep = Math.min(
          TIME_STEPS_PER_FRAME - 1,
          Math.floor(frameOffset * TIME_STEPS_PER_FRAME),
        );
        peaks.push({
          time: frameIndex + timeStep / TIME_STEPS_PER_FRAME,
          pitch: Math.round(convertFrequencyToPitch((bin + binOffset) * BIN_WIDTH_HZ)),
          strength: computeStrength(current, bin),
        });
      }
      return peaks;
    },
  };
}
