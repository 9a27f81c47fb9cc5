import { createFrameAnalyzer, decodeQuery, FRAME_DURATION_MS } from '@gatefold/fingerprint';

import { createMusic, renderSound, TEST_SAMPLE_RATE } from '@test/listening/test-sounds';

import { createSampler } from './sampler';

const frames = createFrameAnalyzer(TEST_SAMPLE_RATE).push(
  renderSound(createMusic('A1'), 0, 20_000),
);
const countFrames = (durationMs: number): number => Math.round(durationMs / FRAME_DURATION_MS);

/** Waits for 5 s, then samples. Returns the fingerprint and the time that it took. */
function takeSample() {
  const sampler = createSampler();
  const startIndex = countFrames(5000);
  sampler.push(frames.slice(0, startIndex), null);
  for (const [index, frame] of frames.slice(startIndex).entries()) {
    const fingerprint = sampler.push([frame], { id: 1, phase: 'sampling', leadInMs: 3000 });
    if (fingerprint !== null) return { fingerprint, waitMs: index * FRAME_DURATION_MS };
  }
  throw new Error('The sample did not complete');
}

describe('createSampler', () => {
  it('completes 7 s after the query starts', () => {
    expect(takeSample().waitMs).toBeCloseTo(7000, -2);
  });

  it('includes the 3 s before the query in a sample of 10 s', () => {
    const { frameCount } = decodeQuery(takeSample().fingerprint);
    expect(frameCount * FRAME_DURATION_MS).toBeCloseTo(10_000, -2);
  });

  it('reads no spectrum while no query is sampling', () => {
    const readMagnitudes = jest.fn();
    const frame = Object.defineProperty({ ...frames[0] }, 'magnitudes', { get: readMagnitudes });
    createSampler().push(Array(500).fill(frame), null);
    expect(readMagnitudes).not.toHaveBeenCalled();
  });
});
