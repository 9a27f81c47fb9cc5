import type { AnalyzedAudio, Listening } from '@/features/listening/listening';
import type { Settings } from '@/features/settings/create-settings';
import type { Clock } from '@/lib/clock';

import { createSnapshotAnalyzer } from './analysis/snapshot-analyzer';
import { SILENT_SNAPSHOT, type AudioSnapshot } from './analysis/audio-snapshot';

interface AudioAnalysisDependencies {
  listening: Pick<Listening, 'subscribeToAudio' | 'microphoneStore'>;
  settings: Pick<Settings, 'store'>;
  clock: Clock;
}

export interface AudioAnalysis {
  /** The newest snapshot. It is silent while there is no subscriber. */
  getSnapshot(): AudioSnapshot;
  /** Calls `listener` once a microphone buffer. Audio is analysed only while there is a subscriber. */
  subscribe(listener: (snapshot: AudioSnapshot) => void): () => void;
}

export function createAudioAnalysis({
  listening,
  settings,
  clock,
}: AudioAnalysisDependencies): AudioAnalysis {
  const listeners = new Set<(snapshot: AudioSnapshot) => void>();
  let snapshot = SILENT_SNAPSHOT;
  let stopAnalysis: (() => void) | null = null;

  function publishSnapshot(values: Omit<AudioSnapshot, 'createdAtMs'>): void {
    snapshot = { ...values, createdAtMs: clock.now() };
    listeners.forEach((listener) => listener(snapshot));
  }

  function startAnalysis(): () => void {
    let analyzer = createSnapshotAnalyzer();
    let expectedFrameIndex = 0;

    function handleAudio(audio: AnalyzedAudio): void {
      if (audio.frames.length === 0) return;
      const hasStreamRestarted = audio.frames[0].index !== expectedFrameIndex;
      if (hasStreamRestarted) analyzer = createSnapshotAnalyzer();
      expectedFrameIndex = audio.frames[0].index + audio.frames.length;
      publishSnapshot(analyzer.analyzeBuffer(audio, settings.store.getState().sens));
    }

    const unsubscribeFromAudio = listening.subscribeToAudio(handleAudio);
    const unsubscribeFromMicrophone = listening.microphoneStore.subscribe(({ isCapturing }) => {
      if (isCapturing) return;
      analyzer = createSnapshotAnalyzer();
      publishSnapshot(SILENT_SNAPSHOT);
    });
    return () => {
      unsubscribeFromAudio();
      unsubscribeFromMicrophone();
      snapshot = SILENT_SNAPSHOT;
    };
  }

  return {
    getSnapshot: () => snapshot,
    subscribe(listener) {
      listeners.add(listener);
      stopAnalysis ??= startAnalysis();
      return () => {
        listeners.delete(listener);
        if (listeners.size > 0) return;
        stopAnalysis?.();
        stopAnalysis = null;
      };
    },
  };
}
