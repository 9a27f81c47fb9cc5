import { FRAME_DURATION_MS } from '@gatefold/fingerprint';

import type { AnalyzedAudio } from '@/features/listening/listening';

import {
  SILENT_SNAPSHOT,
  type AudioSnapshot,
  type BandLevels,
  type BeatGrid,
} from './audio-snapshot';
import { estimateBeat, MIN_FLUX_COUNT } from './beat-estimation';
import { createBandLevelMeter } from './band-levels';
import { createOnsetDetector, FLUX_DELAY_FRAMES } from './onset-detector';
import { computeSpectrum } from './spectrum';
import { extractWaveform } from './waveform';

const FLUX_HISTORY_FRAMES = 256;
const ESTIMATION_INTERVAL_FRAMES = 16;
const TIMING_HISTORY_BUFFERS = 20;

export interface SnapshotAnalyzer {
  /** Takes the next buffer of one continuous stream. `audio.frames` must not be empty. */
  analyzeBuffer(audio: AnalyzedAudio, sensitivity: BandLevels): Omit<AudioSnapshot, 'createdAtMs'>;
}

export function createSnapshotAnalyzer(): SnapshotAnalyzer {
  const levelMeter = createBandLevelMeter();
  const onsetDetector = createOnsetDetector();
  let fluxHistory: number[] = [];
  let streamStartsMs: number[] = [];
  let beatGrid: BeatGrid | null = null;
  let nextEstimationIndex = 0;

  /** Converts the position of a flux peak to the clock time of the attack that caused it. */
  function getAttackTimeMs(frameIndex: number): number {
    // Buffers arrive late by a varying amount and never early, so the minimum is the best estimate.
    return Math.min(...streamStartsMs) + (frameIndex + 1 - FLUX_DELAY_FRAMES) * FRAME_DURATION_MS;
  }

  function updateBeatGrid(frameIndex: number): void {
    if (fluxHistory.length < MIN_FLUX_COUNT || frameIndex < nextEstimationIndex) return;
    nextEstimationIndex = frameIndex + ESTIMATION_INTERVAL_FRAMES;
    const estimate = estimateBeat(fluxHistory, beatGrid && beatGrid.periodMs / FRAME_DURATION_MS);
    beatGrid = estimate && {
      beatAtMs: getAttackTimeMs(frameIndex - estimate.age),
      periodMs: estimate.period * FRAME_DURATION_MS,
    };
  }

  return {
    analyzeBuffer({ frames, gateReading, endedAtMs }, sensitivity) {
      const lastFrame = frames[frames.length - 1];
      const streamStartMs = endedAtMs - (lastFrame.index + 1) * FRAME_DURATION_MS;
      streamStartsMs = [...streamStartsMs, streamStartMs].slice(-TIMING_HISTORY_BUFFERS);

      const spectra = frames.map((frame) => computeSpectrum(frame.magnitudes));
      const readings = spectra.map((spectrum) => onsetDetector.pushSpectrum(spectrum));
      fluxHistory = [...fluxHistory, ...readings.map(({ flux }) => flux)].slice(
        -FLUX_HISTORY_FRAMES,
      );
      updateBeatGrid(lastFrame.index);

      // Sparse drums fall below the gate level between hits, so the grid outlasts a quiet buffer.
      if (!gateReading.isAudible) return { ...SILENT_SNAPSHOT, beatGrid };
      const onsetIndex = readings.findIndex(({ wasOnset }) => wasOnset);
      return {
        ...levelMeter.measureLevels(spectra, sensitivity),
        isAudible: true,
        waveform: extractWaveform(lastFrame.samples),
        onsetAtMs: onsetIndex === -1 ? null : getAttackTimeMs(frames[onsetIndex].index - 1),
        beatGrid,
      };
    },
  };
}
