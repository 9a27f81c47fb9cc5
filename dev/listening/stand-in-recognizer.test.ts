import {
  createFrameAnalyzer,
  createQueryBuilder,
  createReferenceBuilder,
  type AnalysisFrame,
} from '@gatefold/fingerprint';

import { buildAlbum, buildMatch } from '@test/factories';
import { createMusic, renderSound, TEST_SAMPLE_RATE } from '@test/listening/test-sounds';

import { createStandInRecognizer } from './stand-in-recognizer';

function analyzeTune(name: string, startMs: number, durationMs: number): AnalysisFrame[] {
  const samples = renderSound(createMusic(name), startMs, durationMs);
  return createFrameAnalyzer(TEST_SAMPLE_RATE).push(samples);
}

function recognizeTune(name: string, startMs: number) {
  const referenceBuilder = createReferenceBuilder();
  analyzeTune('A1', 0, 30_000).forEach((frame) => referenceBuilder.push(frame));
  const recognizer = createStandInRecognizer();
  recognizer.addRow(referenceBuilder.finish(), buildMatch(buildAlbum(), 1));

  const queryBuilder = createQueryBuilder();
  analyzeTune(name, startMs, 10_000).forEach((frame) => queryBuilder.push(frame));
  return recognizer.recognize(queryBuilder.finish());
}

describe('createStandInRecognizer', () => {
  it('returns the match of the row with the position at the end of the sample', () => {
    expect(recognizeTune('A1', 12_345)).toMatchObject({
      trackPosition: 1,
      matchOffsetMs: expect.closeTo(22_345, -2.3),
    });
  });

  it('finds no row for another tune in the same key', () => {
    expect(recognizeTune('A5', 0)).toBeNull();
  });
});
