import {
  createFrameAnalyzer,
  createMusicGate,
  type FrameAnalyzer,
  type MusicGate,
} from '@gatefold/fingerprint';

import type { Clock } from '@/lib/clock';

import type { PcmBuffer } from './devices/microphone';
import type { AnalyzedAudio } from './listening';

/** How much faster than the audio its timestamps may advance, to follow drift and dropouts. */
const MAX_CATCH_UP_RATIO = 1.02;
/** A longer lag means lost audio or a changed clock, not a late delivery. */
const MAX_DELIVERY_LAG_MS = 3000;

export interface AudioAnalyzer {
  /** Returns null when the buffer is too short to complete a frame. */
  push(buffer: PcmBuffer): AnalyzedAudio | null;
}

/** Creates the analysis of one capture stream. */
export function createAudioAnalyzer(clock: Clock): AudioAnalyzer {
  const gate: MusicGate = createMusicGate();
  let input: { sampleRate: number; analyzer: FrameAnalyzer } | null = null;
  let endedAtMs = -Infinity;

  return {
    push({ samples, sampleRate }) {
      // Buffers queue up behind a busy JavaScript thread, so the sample count dates them.
      const nowMs = clock.now();
      const countedEndMs = endedAtMs + (MAX_CATCH_UP_RATIO * 1000 * samples.length) / sampleRate;
      endedAtMs =
        nowMs - countedEndMs > MAX_DELIVERY_LAG_MS ? nowMs : Math.min(nowMs, countedEndMs);

      if (input?.sampleRate !== sampleRate) {
        input = { sampleRate, analyzer: createFrameAnalyzer(sampleRate) };
      }
      const frames = input.analyzer.push(samples);
      const gateReading = frames.map((frame) => gate.push(frame)).at(-1);
      return gateReading === undefined ? null : { frames, gateReading, endedAtMs };
    },
  };
}
