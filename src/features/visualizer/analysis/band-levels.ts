import { FRAME_DURATION_MS } from '@gatefold/fingerprint';

import { BANDS, SPECTRUM_LENGTH, type BandLevels } from './audio-snapshot';
import { BAND_RANGES } from './spectrum';

const PEAK_HALF_LIFE_MS = 4000;
const PEAK_DECAY = 0.5 ** (FRAME_DURATION_MS / PEAK_HALF_LIFE_MS);
/** Gain stops at -60 dBFS and 26 dB below the loudest band, so that an empty band stays low. */
const MIN_PEAK = 0.001;
const MIN_PEAK_RATIO = 0.05;
/** An exponent above 1 widens the small level changes of compressed music. */
const LEVEL_EXPONENT = 1.5;

interface LevelReading {
  levels: BandLevels;
  spectrum: number[];
}

export interface BandLevelMeter {
  /** Returns the highest levels in one buffer's `spectra`, relative to recent peaks. */
  measureLevels(spectra: Float32Array[], sensitivity: BandLevels): LevelReading;
}

/** Scales each channel to [0, 1] by its own decaying peak. */
function createAutomaticGain(channelCount: number): (frames: ArrayLike<number>[]) => number[] {
  const peaks = new Array<number>(channelCount).fill(0);
  return (frames) => {
    const amplitudes = new Array<number>(channelCount).fill(0);
    for (const frame of frames) {
      for (let channel = 0; channel < channelCount; channel++) {
        amplitudes[channel] = Math.max(amplitudes[channel], frame[channel]);
        peaks[channel] = Math.max(peaks[channel] * PEAK_DECAY, amplitudes[channel]);
      }
    }
    const minPeak = Math.max(MIN_PEAK, MIN_PEAK_RATIO * Math.max(...peaks));
    return amplitudes.map(
      (amplitude, channel) => (amplitude / Math.max(peaks[channel], minPeak)) ** LEVEL_EXPONENT,
    );
  };
}

function computeBandAmplitudes(spectrum: Float32Array): number[] {
  return BANDS.map((band) =>
    Math.hypot(...spectrum.subarray(BAND_RANGES[band].start, BAND_RANGES[band].end)),
  );
}

export function createBandLevelMeter(): BandLevelMeter {
  const normalizeBands = createAutomaticGain(BANDS.length);
  const normalizeSpectrum = createAutomaticGain(SPECTRUM_LENGTH);

  return {
    measureLevels(spectra, sensitivity) {
      const [bass, mid, treble] = normalizeBands(spectra.map(computeBandAmplitudes));
      const spectrum = normalizeSpectrum(spectra);
      return {
        levels: {
          bass: bass * sensitivity.bass,
          mid: mid * sensitivity.mid,
          treble: treble * sensitivity.treble,
        },
        spectrum: BANDS.flatMap((band) =>
          spectrum
            .slice(BAND_RANGES[band].start, BAND_RANGES[band].end)
            .map((level) => level * sensitivity[band]),
        ),
      };
    },
  };
}
