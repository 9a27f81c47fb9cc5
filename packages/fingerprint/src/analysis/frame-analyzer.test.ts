import {
  BIN_WIDTH_HZ,
  FRAME_DURATION_MS,
  MIN_LEVEL_DB,
  createFrameAnalyzer,
} from './frame-analyzer.ts';

const SAMPLE_RATE = 48_000;

function analyzeSine(frequencyHz: number, amplitude: number) {
  const samples = Float32Array.from(
    { length: SAMPLE_RATE },
    (_, index) => amplitude * Math.sin((2 * Math.PI * frequencyHz * index) / SAMPLE_RATE),
  );
  return createFrameAnalyzer(SAMPLE_RATE).push(samples);
}

describe('createFrameAnalyzer', () => {
  it('numbers one frame for each hop of input', () => {
    const frameCount = Math.floor(1000 / FRAME_DURATION_MS);
    expect(analyzeSine(1000, 0.5).map(({ index }) => index)).toEqual([...Array(frameCount).keys()]);
  });

  it('reads the amplitude of a sine in its bin', () => {
    expect(analyzeSine(1000, 0.5)[20].magnitudes[1000 / BIN_WIDTH_HZ]).toBeCloseTo(0.5);
  });

  it('reports the RMS level in dBFS', () => {
    expect(analyzeSine(1000, 0.1)[20].levelDb).toBeCloseTo(-23, 0);
  });

  it('reports a finite level for digital silence', () => {
    expect(analyzeSine(1000, 0)[20].levelDb).toBe(MIN_LEVEL_DB);
  });

  it.each([0, -44_100, NaN, Infinity])('rejects the sample rate %d', (sampleRate) => {
    expect(() => createFrameAnalyzer(sampleRate)).toThrow('inputSampleRate');
  });
});
