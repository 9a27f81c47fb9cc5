import { SPECTRUM_LENGTH, WAVEFORM_LENGTH, type AudioSnapshot } from '../analysis/audio-snapshot';

/** A synthetic moment of music, so that previews look as they will while a record plays. */
export function createSampleAudio(timeMs: number): AudioSnapshot {
  const seconds = timeMs / 1000;
  return {
    createdAtMs: timeMs,
    isAudible: true,
    levels: {
      bass: 0.55 + 0.3 * Math.sin(6 * seconds),
      mid: 0.6 + 0.15 * Math.sin(3.1 * seconds),
      treble: 0.5 + 0.2 * Math.sin(8.3 * seconds),
    },
    spectrum: Array.from(
      { length: SPECTRUM_LENGTH },
      (_, index) => 0.4 + 0.22 * Math.sin(0.9 * index + 2 * seconds) + 0.17 * Math.sin(2.3 * index),
    ),
    waveform: Array.from(
      { length: WAVEFORM_LENGTH },
      (_, index) =>
        0.6 * Math.sin(0.45 * index + seconds) + 0.35 * Math.sin(1.1 * index - 2 * seconds),
    ),
    onsetAtMs: null,
    beatGrid: null,
  };
}
