import { createAudioAnalyzer } from './audio-analyzer';

/** Pushes a 100 ms buffer at each of `deliveryTimesMs`, and returns the buffers' end times. */
function dateBuffers(deliveryTimesMs: number[]): (number | undefined)[] {
  let nowMs = 0;
  const analyzer = createAudioAnalyzer({ now: () => nowMs });
  return deliveryTimesMs.map((deliveryTimeMs) => {
    nowMs = deliveryTimeMs;
    return analyzer.push({ samples: new Float32Array(800), sampleRate: 8000 })?.endedAtMs;
  });
}

describe('createAudioAnalyzer', () => {
  it('dates buffers that arrive in a burst by their sample count', () => {
    expect(dateBuffers([100, 400, 400, 400])).toEqual([100, 202, 304, 400]);
  });

  it('returns to the clock after a long loss of audio', () => {
    expect(dateBuffers([100, 10_000])).toEqual([100, 10_000]);
  });

  it('follows a change of sample rate', () => {
    const analyzer = createAudioAnalyzer({ now: () => 0 });
    analyzer.push({ samples: new Float32Array(48_000), sampleRate: 48_000 });
    const audio = analyzer.push({ samples: new Float32Array(16_000), sampleRate: 16_000 });
    expect(audio?.frames).toHaveLength(31);
  });
});
