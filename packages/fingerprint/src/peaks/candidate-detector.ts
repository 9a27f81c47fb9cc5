import { BIN_WIDTH_HZ } from '../analysis/frame-analyzer.ts';
import {
  LOOKBEHIND_FRAME_COUNT,
  type Column,
  type OnsetSpectrogram,
  advanceSpectrogram,
  createOnsetSpectrogram,
} from './onset-spectrogram.ts';
import { computePeakFeatures } from './peak-features.ts';
import {
  MAX_FREQUENCY_HZ,
  MIN_FREQUENCY_HZ,
  TIME_STEPS_PER_FRAME,
  convertFrequencyToPitch,
} from './peak.ts';

export interface PeakCandidate {
  time: number;
  pitch: number;
  features: number[];
}

export interface CandidateDetector {
  /** Takes the next frame's magnitudes and returns the candidates of an earlier frame. */
  push(magnitudes: Float32Array): PeakCandidate[];
}

const FRAME_RADIUS = 3;
const BIN_RADIUS = 2;
const MIN_BIN = Math.ceil(MIN_FREQUENCY_HZ / BIN_WIDTH_HZ) + 1;
const MAX_BIN = Math.floor(MAX_FREQUENCY_HZ / BIN_WIDTH_HZ);
/** -120 dBFS. Below it lies only rounding noise. */
const MIN_ONSET = 1e-6;
/** A note that sounded before the first frame would look like an onset. */
const FIRST_FRAME = 4;

/** Returns the offset of a parabola's vertex from `center`, within half a step. */
function interpolateMaximum(before: number, center: number, after: number): number {
  const curvature = before - 2 * center + after;
  return curvature < 0 ? Math.max(-0.5, Math.min(0.5, (before - after) / (2 * curvature))) : 0;
}

function isLocalMaximum(columns: Column[], bin: number, onset: number): boolean {
  for (let frame = -FRAME_RADIUS; frame <= FRAME_RADIUS; frame++) {
    const { onsets } = columns[LOOKBEHIND_FRAME_COUNT + frame];
    for (let otherBin = bin - BIN_RADIUS; otherBin <= bin + BIN_RADIUS; otherBin++) {
      if (onsets[otherBin] > onset) return false;
    }
  }
  return true;
}

function createCandidate(spectrogram: OnsetSpectrogram, bin: number): PeakCandidate {
  const { columns, frameIndex } = spectrogram;
  const { smoothed, onsets } = columns[LOOKBEHIND_FRAME_COUNT];
  const binOffset = interpolateMaximum(
    Math.log(smoothed[bin - 1] + MIN_ONSET),
    Math.log(smoothed[bin] + MIN_ONSET),
    Math.log(smoothed[bin + 1] + MIN_ONSET),
  );
  const frameOffset = interpolateMaximum(
    columns[LOOKBEHIND_FRAME_COUNT - 1].onsets[bin],
    onsets[bin],
    columns[LOOKBEHIND_FRAME_COUNT + 1].onsets[bin],
  );
  const timeStep = Math.min(
    TIME_STEPS_PER_FRAME - 1,
    Math.floor((frameOffset + 0.5) * TIME_STEPS_PER_FRAME),
  );
  const pitch = Math.round(convertFrequencyToPitch((bin + binOffset) * BIN_WIDTH_HZ));
  return {
    time: frameIndex + timeStep / TIME_STEPS_PER_FRAME,
    pitch,
    features: computePeakFeatures(spectrogram, bin, pitch),
  };
}

/** Creates a detector of the local maxima of the onset spectrogram, about 200 a second. */
export function createCandidateDetector(): CandidateDetector {
  const spectrogram = createOnsetSpectrogram();

  return {
    push(magnitudes: Float32Array): PeakCandidate[] {
      advanceSpectrogram(spectrogram, magnitudes);
      if (spectrogram.frameIndex < FIRST_FRAME) return [];

      const { columns } = spectrogram;
      const { onsets } = columns[LOOKBEHIND_FRAME_COUNT];
      const previous = columns[LOOKBEHIND_FRAME_COUNT - 1].onsets;
      const next = columns[LOOKBEHIND_FRAME_COUNT + 1].onsets;
      const candidates: PeakCandidate[] = [];
      for (let bin = MIN_BIN; bin <= MAX_BIN; bin++) {
        const onset = onsets[bin];
        // The four direct neighbours reject most bins before the full comparison.
        if (onset <= onsets[bin - 1] || onset < onsets[bin + 1]) continue;
        if (onset <= previous[bin] || onset < next[bin] || onset < MIN_ONSET) continue;
        if (isLocalMaximum(columns, bin, onset)) candidates.push(createCandidate(spectrogram, bin));
      }
      return candidates;
    },
  };
}
