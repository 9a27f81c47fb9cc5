import {
  convertPitchToFrequency,
  convertStrengthToLogOdds,
  convertStrengthToProbability,
  MAX_STRENGTH,
  PITCH_LIMIT,
  type Fingerprint,
  type Peak,
} from '../../fingerprint.ts';

/** `getPeaksNear` returns at least the peaks within this many cents. */
export const BAND_CENTS = 20;
const MIN_PITCH_TOLERANCE_CENTS = 6;
const FREQUENCY_TOLERANCE_HZ = 1.5;
const REPEAT_TOLERANCE_CENTS = 12;
const LOG_ODDS_EXPONENT = 0.1;
/** More than sound produces. It bounds the cost of comparing a crafted query. */
const MAX_PEAKS_PER_BAND = 64;

const PROBABILITY_BY_STRENGTH = Array.from({ length: MAX_STRENGTH + 1 }, (_, strength) =>
  convertStrengthToProbability(strength),
);

export interface QueryPeak extends Peak {
  pitchTolerance: number;
  /** The number of the query's peaks at this pitch. A pitch that repeats matches by chance more often. */
  repeatCount: number;
  /** The weight of this peak's vote for a candidate. */
  voteWeight: number;
  /** High for the strongest peaks, which are music and not noise, so that a true match explains them. */
  musicWeight: number;
  index: number;
}

/** A query with the values that every stage of matching reads. */
export interface PreparedQuery {
  frameCount: number;
  peaks: QueryPeak[];
  /** The times of the first and the last peak. */
  startTime: number;
  endTime: number;
  /** For each cent, the number of peaks whose tolerance covers it. */
  peakCountByPitch: Uint16Array;
  bands: QueryPeak[][];
}

/** Returns the probability that `peak` is found in both a reference and a noisy query. */
export function getProbability({ strength }: Peak): number {
  return PROBABILITY_BY_STRENGTH[strength];
}

export function getPeaksNear({ bands }: Pick<PreparedQuery, 'bands'>, pitch: number): QueryPeak[] {
  return bands[Math.max(0, Math.min(bands.length - 1, Math.floor(pitch / BAND_CENTS)))];
}

/** Returns how far the pitch of one peak may differ between two recordings, in cents. */
export function getPitchTolerance(pitch: number): number {
  const frequencyTolerance =
    1200 * Math.log2(1 + FREQUENCY_TOLERANCE_HZ / convertPitchToFrequency(pitch));
  return Math.max(MIN_PITCH_TOLERANCE_CENTS, frequencyTolerance);
}

function countPeaksByPitch(peaks: QueryPeak[]): Uint16Array {
  const counts = new Uint16Array(PITCH_LIMIT);
  for (const { pitch, pitchTolerance } of peaks) {
    const endPitch = Math.min(PITCH_LIMIT, pitch + pitchTolerance);
    for (let cent = Math.max(0, Math.ceil(pitch - pitchTolerance)); cent < endPitch; cent++)
      counts[cent]++;
  }
  return counts;
}

export function prepareQuery(fingerprint: Fingerprint): PreparedQuery {
  const bands = Array.from({ length: PITCH_LIMIT / BAND_CENTS }, (): QueryPeak[] => []);
  const peaks: QueryPeak[] = [];
  const peakCountByBand = new Array<number>(bands.length).fill(0);
  for (const { time, pitch, strength } of fingerprint.peaks) {
    const band = Math.floor(pitch / BAND_CENTS);
    if (++peakCountByBand[band] > MAX_PEAKS_PER_BAND) continue;
    const peak = {
      time,
      pitch,
      strength,
      pitchTolerance: getPitchTolerance(pitch),
      repeatCount: 0,
      voteWeight: 0,
      musicWeight: 0,
      index: peaks.length,
    };
    peaks.push(peak);
    for (const neighbor of [band - 1, band, band + 1]) bands[neighbor]?.push(peak);
  }

  for (const peak of peaks) {
    for (const other of getPeaksNear({ bands }, peak.pitch)) {
      if (Math.abs(other.pitch - peak.pitch) < REPEAT_TOLERANCE_CENTS) peak.repeatCount++;
    }
    peak.voteWeight =
      Math.exp(LOG_ODDS_EXPONENT * convertStrengthToLogOdds(peak.strength)) /
      Math.sqrt(peak.repeatCount);
    peak.musicWeight = getProbability(peak) ** 2 / Math.sqrt(peak.repeatCount);
  }

  return {
    frameCount: fingerprint.frameCount,
    peaks,
    startTime: peaks[0]?.time ?? 0,
    endTime: peaks.at(-1)?.time ?? 0,
    peakCountByPitch: countPeaksByPitch(peaks),
    bands,
  };
}
