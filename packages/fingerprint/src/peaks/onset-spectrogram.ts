import { BIN_COUNT } from '../analysis/frame-analyzer.ts';

/** A note holds its pitch for this many frames, while the harmonics of a voice glide and average out. */
const SMOOTHING_FRAME_COUNT = 4;
/** The share of the preceding level that is subtracted. It places a peak at the note's start, which reverb does not move. */
const ONSET_EMPHASIS = 0.7;
/** Time constant of the background, about 1.5 s. */
const BACKGROUND_FRAME_COUNT = 48;

export const LOOKBEHIND_FRAME_COUNT = 4;
const LOOKAHEAD_FRAME_COUNT = 9;
const WINDOW_FRAME_COUNT = LOOKBEHIND_FRAME_COUNT + 1 + LOOKAHEAD_FRAME_COUNT;

export interface Column {
  magnitudes: Float32Array;
  /** The mean magnitudes of the `SMOOTHING_FRAME_COUNT` frames that start here. */
  smoothed: Float32Array;
  onsets: Float32Array;
  /** The mean of `smoothed` over all bins. */
  meanMagnitude: number;
}

/** A sliding window of the spectrogram. `columns[LOOKBEHIND_FRAME_COUNT]` is the current frame. */
export interface OnsetSpectrogram {
  columns: Column[];
  /** A moving average of `smoothed` up to the current frame. */
  background: Float32Array;
  meanBackground: number;
  /** The index of the current frame; negative until the lookahead is filled. */
  frameIndex: number;
}

function createColumn(): Column {
  return {
    magnitudes: new Float32Array(BIN_COUNT),
    smoothed: new Float32Array(BIN_COUNT),
    onsets: new Float32Array(BIN_COUNT),
    meanMagnitude: 0,
  };
}

export function createOnsetSpectrogram(): OnsetSpectrogram {
  return {
    columns: Array.from({ length: WINDOW_FRAME_COUNT }, createColumn),
    background: new Float32Array(BIN_COUNT),
    meanBackground: 0,
    frameIndex: -LOOKAHEAD_FRAME_COUNT - 1,
  };
}

/** Fills the column for which the newest frame is the last of its smoothing window. */
function completeColumn(columns: Column[]): void {
  const columnIndex = WINDOW_FRAME_COUNT - SMOOTHING_FRAME_COUNT;
  const [first, second, third, fourth] = columns
    .slice(columnIndex)
    .map((column) => column.magnitudes);
  const { smoothed, onsets } = columns[columnIndex];
  const preceding = columns[columnIndex - SMOOTHING_FRAME_COUNT].smoothed;
  let sum = 0;
  for (let bin = 0; bin < BIN_COUNT; bin++) {
    const mean = (first[bin] + second[bin] + third[bin] + fourth[bin]) / SMOOTHING_FRAME_COUNT;
    smoothed[bin] = mean;
    onsets[bin] = mean - ONSET_EMPHASIS * preceding[bin];
    sum += mean;
  }
  columns[columnIndex].meanMagnitude = sum / BIN_COUNT;
}

function updateBackground(spectrogram: OnsetSpectrogram): void {
  const { background, frameIndex } = spectrogram;
  const { smoothed, meanMagnitude } = spectrogram.columns[LOOKBEHIND_FRAME_COUNT];
  const rate = 1 / Math.min(frameIndex + 1, BACKGROUND_FRAME_COUNT);
  for (let bin = 0; bin < BIN_COUNT; bin++) {
    const level = background[bin];
    background[bin] = level + rate * (smoothed[bin] - level);
  }
  spectrogram.meanBackground += rate * (meanMagnitude - spectrogram.meanBackground);
}

/** Moves the window by one frame. */
export function advanceSpectrogram(spectrogram: OnsetSpectrogram, magnitudes: Float32Array): void {
  const { columns } = spectrogram;
  const [reusedColumn] = columns.splice(0, 1);
  reusedColumn.magnitudes = magnitudes;
  columns.push(reusedColumn);
  completeColumn(columns);
  if (++spectrogram.frameIndex >= 0) updateBackground(spectrogram);
}
