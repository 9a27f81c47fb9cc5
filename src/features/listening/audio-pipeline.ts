import { createStore, type StoreApi } from 'zustand';

import { createAudioAnalyzer } from './audio-analyzer';
import type { PcmBuffer } from './devices/microphone';
import { createInputLevelReader, NO_INPUT_LEVEL } from './input-level';
import type { AnalyzedAudio, InputLevel } from './listening';
import type { ListeningDependencies } from './listening-dependencies';
import { createSampler } from './sampler';
import { sendQuery } from './send-query';
import type { SessionStore } from './session-store';

export interface AudioPipeline {
  levelStore: StoreApi<InputLevel>;
  push(buffer: PcmBuffer): void;
  /** Forgets the audio of a stream that has closed. */
  reset(): void;
  subscribe(listener: (audio: AnalyzedAudio) => void): () => void;
}

/** Turns microphone buffers into gate readings and, while a query is sampling, a fingerprint. */
export function createAudioPipeline(
  dependencies: ListeningDependencies,
  sessionStore: SessionStore,
): AudioPipeline {
  const levelStore = createStore<InputLevel>(() => NO_INPUT_LEVEL);
  const listeners = new Set<(audio: AnalyzedAudio) => void>();
  let analyzer = createAudioAnalyzer(dependencies.services.clock);
  let sampler = createSampler();
  let readInputLevel = createInputLevelReader();

  function sampleAudio({ frames, endedAtMs }: AnalyzedAudio): void {
    const { query } = sessionStore.getState().schedule;
    const fingerprint = sampler.push(frames, query?.phase === 'sampling' ? query : null);
    if (fingerprint === null || query === null) return;
    sessionStore.dispatch({ type: 'sampleCompleted', sampleEndedAtMs: endedAtMs });
    void sendQuery(dependencies, sessionStore, query.id, fingerprint);
  }

  return {
    levelStore,
    push(buffer) {
      const audio = analyzer.push(buffer);
      if (audio === null) return;
      sessionStore.dispatch({ type: 'gateRead', gate: audio.gateReading });
      sampleAudio(audio);
      levelStore.setState(readInputLevel(audio));
      listeners.forEach((listener) => listener(audio));
    },
    reset() {
      analyzer = createAudioAnalyzer(dependencies.services.clock);
      sampler = createSampler();
      readInputLevel = createInputLevelReader();
      levelStore.setState(NO_INPUT_LEVEL);
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
