import { SPECTRUM_LENGTH, WAVEFORM_LENGTH } from '../analysis/audio-snapshot';
import { PHASE_PERIOD, type Motion } from './motion';

/**
 * A ring buffer with one row for each moment of `travel`. Red holds the waveform, green the
 * spectrum and blue the bass level. SkSL cannot index a uniform array by a variable.
 */
export const AUDIO_TEXTURE_SIZE = { width: WAVEFORM_LENGTH, height: 32 };
/** A whole number of laps fits in `PHASE_PERIOD`, so the rows stay aligned when `travel` wraps. */
const ROWS_PER_TRAVEL = (90 * AUDIO_TEXTURE_SIZE.height) / PHASE_PERIOD;
export const MAX_TEXTURE_LEVEL = 2;

const BYTES_PER_PIXEL = 4;
const BYTES_PER_ROW = BYTES_PER_PIXEL * AUDIO_TEXTURE_SIZE.width;

export interface AudioTexture {
  pixels: Uint8Array;
  /** Null until the first write. */
  lastRow: number | null;
}

export function createAudioTexture(): AudioTexture {
  'worklet';
  return { pixels: new Uint8Array(BYTES_PER_ROW * AUDIO_TEXTURE_SIZE.height), lastRow: null };
}

/** The newest row, with the progress towards the next one as its fraction. */
export function getAudioRow(motion: Motion): number {
  'worklet';
  return (motion.travel * ROWS_PER_TRAVEL) % AUDIO_TEXTURE_SIZE.height;
}

/** Writes the newest row and any that were skipped since the last call. The first call fills every row. */
export function writeAudioRow(texture: AudioTexture, motion: Motion): void {
  'worklet';
  const { pixels } = texture;
  const { width, height } = AUDIO_TEXTURE_SIZE;
  const row = Math.floor(getAudioRow(motion));
  const rowStart = row * BYTES_PER_ROW;
  const levelScale = 255 / MAX_TEXTURE_LEVEL;
  for (let column = 0; column < width; column++) {
    const offset = rowStart + column * BYTES_PER_PIXEL;
    const spectrumIndex = Math.floor((column * SPECTRUM_LENGTH) / width);
    pixels[offset] = 127.5 * (1 + motion.waveform.values[column]);
    pixels[offset + 1] = levelScale * motion.spectrum.values[spectrumIndex];
    pixels[offset + 2] = levelScale * motion.levels.values[0];
    pixels[offset + 3] = 255;
  }
  const newRowCount = texture.lastRow === null ? height : (row - texture.lastRow + height) % height;
  for (let age = 1; age < newRowCount; age++) {
    const skippedRow = (row - age + height) % height;
    pixels.copyWithin(skippedRow * BYTES_PER_ROW, rowStart, rowStart + BYTES_PER_ROW);
  }
  texture.lastRow = row;
}
