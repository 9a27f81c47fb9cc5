export const BANDS = ['bass', 'mid', 'treble'] as const;
export const SPECTRUM_LENGTH = 32;
export const WAVEFORM_LENGTH = 64;

export type Band = (typeof BANDS)[number];
export type BandLevels = Record<Band, number>;

/** Beats fall at `beatAtMs + n * periodMs` in clock time, for every integer `n`. */
export interface BeatGrid {
  beatAtMs: number;
  periodMs: number;
}

/** The analysis of the newest microphone buffer. It is plain data, so it can cross to the UI thread. */
export interface AudioSnapshot {
  /** Clock time of publication. */
  createdAtMs: number;
  /** False with the microphone off or below the gate level. */
  isAudible: boolean;
  /** From 0 to the band's sensitivity. */
  levels: BandLevels;
  /** `SPECTRUM_LENGTH` levels from low to high frequency, each from 0 to its band's sensitivity. */
  spectrum: number[];
  /** `WAVEFORM_LENGTH` samples in [-1, 1]. */
  waveform: number[];
  /** Clock time of the onset that this buffer revealed, if any. */
  onsetAtMs: number | null;
  /** Null until the onsets are periodic, which takes about four seconds of rhythmic music. */
  beatGrid: BeatGrid | null;
}

export const SILENT_SNAPSHOT: AudioSnapshot = {
  createdAtMs: 0,
  isAudible: false,
  levels: { bass: 0, mid: 0, treble: 0 },
  spectrum: new Array<number>(SPECTRUM_LENGTH).fill(0),
  waveform: new Array<number>(WAVEFORM_LENGTH).fill(0),
  onsetAtMs: null,
  beatGrid: null,
};

/** Returns the clock time of the first predicted beat at or after `earliestMs`. */
export function getNextBeatAtMs({ beatAtMs, periodMs }: BeatGrid, earliestMs: number): number {
  'worklet';
  return beatAtMs + Math.ceil((earliestMs - beatAtMs) / periodMs) * periodMs;
}
