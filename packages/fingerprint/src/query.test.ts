import {
  SOUND_SAMPLE_RATE,
  concatenateSounds,
  createMelody,
  createNoise,
} from '../test/room-sounds.ts';
import { FRAME_DURATION_MS, createFrameAnalyzer } from './analysis/frame-analyzer.ts';
import { convertPitchToFrequency, selectStrongestPeaks } from './peaks/peak.ts';
import {
  MAX_QUERY_FRAME_COUNT,
  MAX_QUERY_LENGTH,
  createQueryBuilder,
  decodeQuery,
} from './query.ts';

function buildQuery(samples: Float32Array) {
  const builder = createQueryBuilder();
  for (const frame of createFrameAnalyzer(SOUND_SAMPLE_RATE).push(samples)) builder.push(frame);
  return builder.finish();
}

/** One second of noise, then a 1,003 Hz tone over it. */
function findStrongestPeakOfTone() {
  const tone = createNoise(1, -60).map(
    (noise, index) => noise + 0.1 * Math.sin((2 * Math.PI * 1003 * index) / SOUND_SAMPLE_RATE),
  );
  const { peaks } = decodeQuery(buildQuery(concatenateSounds([createNoise(1, -60), tone])));
  return selectStrongestPeaks(peaks, 1)[0];
}

describe('createQueryBuilder', () => {
  it('measures the frequency of a note to within 1 Hz', () => {
    expect(Math.abs(convertPitchToFrequency(findStrongestPeakOfTone().pitch) - 1003)).toBeLessThan(
      1,
    );
  });

  it('places the peak of a held note at its start', () => {
    expect(Math.abs(findStrongestPeakOfTone().time * FRAME_DURATION_MS - 1000)).toBeLessThan(130);
  });

  it('gives the same fingerprint at any volume', () => {
    const samples = createNoise(2, -20);
    const listPositions = (query: string) =>
      decodeQuery(query).peaks.map(({ time, pitch }) => [time, pitch]);
    const loud = listPositions(buildQuery(samples));
    const quiet = new Set(
      listPositions(buildQuery(samples.map((sample) => sample / 8))).map(String),
    );
    expect(loud.filter((position) => quiet.has(String(position))).length).toBeGreaterThan(
      0.95 * loud.length,
    );
  });

  it('stays within MAX_QUERY_LENGTH for a long noisy sample', () => {
    expect(buildQuery(createNoise(17, -20)).length).toBeLessThanOrEqual(MAX_QUERY_LENGTH);
  });

  it('keeps the latest frames of a sample that is too long', () => {
    const query = decodeQuery(
      buildQuery(
        concatenateSounds([new Float32Array(17 * SOUND_SAMPLE_RATE), createMelody(2, -20)]),
      ),
    );
    expect(query.frameCount).toBe(MAX_QUERY_FRAME_COUNT);
    expect(query.peaks[0].time * FRAME_DURATION_MS).toBeCloseTo(14_000, -3);
  });

  it('finds no peak in silence', () => {
    expect(decodeQuery(buildQuery(new Float32Array(SOUND_SAMPLE_RATE))).peaks).toEqual([]);
  });

  it('gives a valid fingerprint for samples that are not finite', () => {
    const samples = createMelody(3, -20).fill(NaN, 8000, 8100).fill(Infinity, 16_000, 16_001);
    expect(() => decodeQuery(buildQuery(samples))).not.toThrow();
  });
});
