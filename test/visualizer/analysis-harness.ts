import { ANALYSIS_SAMPLE_RATE, createFrameAnalyzer, createMusicGate } from '@gatefold/fingerprint';
import { createStore } from 'zustand/vanilla';

import type { AnalyzedAudio, Listening } from '@/features/listening/listening';
import { DEFAULT_PREFERENCES, type SettingsValues } from '@/features/settings/settings-schema';
import { getNextBeatAtMs, type AudioSnapshot } from '@/features/visualizer/analysis/audio-snapshot';
import {
  createAudioAnalysis,
  type AudioAnalysis,
} from '@/features/visualizer/create-audio-analysis';

import { createNoiseSource, type DrumTrack } from './drum-track';

const BUFFER_DURATION_MS = 100;
const BUFFER_LENGTH = (BUFFER_DURATION_MS * ANALYSIS_SAMPLE_RATE) / 1000;
const MAX_DELIVERY_DELAY_MS = 30;

export interface AnalysisHarness {
  analysis: AudioAnalysis;
  microphoneStore: Listening['microphoneStore'];
  audioListeners: Set<(audio: AnalyzedAudio) => void>;
  /** Delivers `samples` in 100 ms buffers, each late by up to 30 ms. The clock starts at 0. */
  playSamples(samples: Float32Array): void;
}

export function createAnalysisHarness(sens = DEFAULT_PREFERENCES.sens): AnalysisHarness {
  const frameAnalyzer = createFrameAnalyzer(ANALYSIS_SAMPLE_RATE);
  const gate = createMusicGate();
  const getNoise = createNoiseSource(7);
  const audioListeners = new Set<(audio: AnalyzedAudio) => void>();
  const microphoneStore: Listening['microphoneStore'] = createStore(() => ({
    access: 'granted',
    isCapturing: true,
  }));
  const store = createStore<SettingsValues>(() => ({
    ...DEFAULT_PREFERENCES,
    sens,
    firstLaunchAt: new Date(0).toISOString(),
    hasCompletedOnboarding: true,
  }));
  let playedMs = 0;
  let nowMs = 0;

  function subscribeToAudio(listener: (audio: AnalyzedAudio) => void): () => void {
    audioListeners.add(listener);
    return () => audioListeners.delete(listener);
  }

  return {
    analysis: createAudioAnalysis({
      listening: { microphoneStore, subscribeToAudio },
      settings: { store },
      clock: { now: () => nowMs },
    }),
    microphoneStore,
    audioListeners,
    playSamples(samples) {
      for (let start = 0; start < samples.length; start += BUFFER_LENGTH) {
        const frames = frameAnalyzer.push(samples.subarray(start, start + BUFFER_LENGTH));
        const gateReading = frames.map((frame) => gate.push(frame))[frames.length - 1];
        playedMs += BUFFER_DURATION_MS;
        nowMs = playedMs + MAX_DELIVERY_DELAY_MS * Math.abs(getNoise());
        audioListeners.forEach((listener) => listener({ frames, gateReading, endedAtMs: nowMs }));
      }
    },
  };
}

export function collectSnapshots(
  samples: Float32Array,
  sens = DEFAULT_PREFERENCES.sens,
): AudioSnapshot[] {
  const { analysis, playSamples } = createAnalysisHarness(sens);
  const snapshots: AudioSnapshot[] = [];
  analysis.subscribe((snapshot) => snapshots.push(snapshot));
  playSamples(samples);
  return snapshots;
}

/** Returns the signed distance from `timeMs` to the nearest of `beatTimesMs`. */
export function getBeatErrorMs(timeMs: number, beatTimesMs: number[]): number {
  return beatTimesMs
    .map((beatTimeMs) => timeMs - beatTimeMs)
    .reduce((best, errorMs) => (Math.abs(errorMs) < Math.abs(best) ? errorMs : best));
}

/** Returns the error of the next beat as predicted after each buffer, or Infinity without a prediction. */
export function measurePredictionErrorsMs({ samples, beatTimesMs }: DrumTrack): number[] {
  const warmUpMs = 5000;
  const lastPredictionMs = beatTimesMs[beatTimesMs.length - 2];
  return collectSnapshots(samples)
    .filter(({ createdAtMs }) => createdAtMs > warmUpMs && createdAtMs < lastPredictionMs)
    .map(({ beatGrid, createdAtMs }) =>
      beatGrid ? getBeatErrorMs(getNextBeatAtMs(beatGrid, createdAtMs), beatTimesMs) : Infinity,
    );
}
