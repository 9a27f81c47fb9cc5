import * as fc from 'fast-check';

import {
  SOUND_SAMPLE_RATE,
  concatenateSounds,
  createMelody,
  createNoise,
} from '../test/room-sounds.ts';
import { type AnalysisFrame, createFrameAnalyzer } from './analysis/frame-analyzer.ts';
import { encodeBase64 } from './format/base64.ts';
import { decodeQuery } from './query.ts';
import {
  createReferenceBuilder,
  decodeReference,
  encodeReference,
  getReferenceDurationMs,
  sliceReference,
} from './reference.ts';

const FRAMES = createFrameAnalyzer(SOUND_SAMPLE_RATE).push(
  concatenateSounds([createMelody(3, -20), createNoise(3, -60)]),
);

function buildReference(frames: AnalysisFrame[]) {
  const builder = createReferenceBuilder();
  for (const frame of frames) builder.push(frame);
  return builder.finish();
}

describe('createReferenceBuilder', () => {
  it('lasts as long as its frames', () => {
    expect(getReferenceDurationMs(buildReference(FRAMES.slice(0, 125)))).toBe(4000);
  });

  it('keeps 40 peaks in a second of a quiet passage', () => {
    expect(decodeReference(sliceReference(buildReference(FRAMES), 128, 160)).peaks).toHaveLength(
      40,
    );
  });

  it('is not changed by an earlier call of finish', () => {
    const builder = createReferenceBuilder();
    FRAMES.forEach((frame) => {
      builder.push(frame);
      builder.finish();
    });
    expect(builder.finish()).toEqual(buildReference(FRAMES));
  });

  it('gives a valid reference without frames', () => {
    expect(decodeReference(buildReference([]))).toEqual({ frameCount: 0, peaks: [] });
  });

  it('is not accepted as a query', () => {
    expect(() => decodeQuery(encodeBase64(buildReference(FRAMES)))).toThrow('query has kind 2');
  });
});

describe('decodeReference', () => {
  it('rejects a burst of peaks in an otherwise empty reference', () => {
    const peaks = Array(121).fill({ time: 50, pitch: 1200, strength: 100 });
    expect(() => decodeReference(encodeReference({ frameCount: 1000, peaks }))).toThrow(
      'more than 120 peaks',
    );
  });
});

describe('sliceReference', () => {
  it('holds the peaks of its frames, timed from its start', () => {
    const reference = buildReference(FRAMES);
    const { peaks } = decodeReference(reference);
    fc.assert(
      fc.property(fc.nat(250), fc.nat(250), (startFrame, length) => {
        const expected = peaks
          .map((peak) => ({ ...peak, time: peak.time - startFrame }))
          .filter(({ time }) => time >= 0 && time < length);
        expect(
          decodeReference(sliceReference(reference, startFrame, startFrame + length)).peaks,
        ).toEqual(expected);
      }),
      { seed: 1 },
    );
  });

  it('rejects an end before the start', () => {
    expect(() => sliceReference(buildReference([]), 5, 4)).toThrow(RangeError);
  });
});
