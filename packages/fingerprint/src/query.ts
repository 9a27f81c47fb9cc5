import type { AnalysisFrame } from './analysis/frame-analyzer.ts';
import { decodeBase64, encodeBase64 } from './format/base64.ts';
import {
  type FingerprintKind,
  decodeFingerprint,
  encodeFingerprint,
} from './format/fingerprint-codec.ts';
import { createPeakDetector } from './peaks/peak-detector.ts';
import { type Fingerprint, type Peak, selectStrongestPeaks } from './peaks/peak.ts';
import { QUERY_MODEL } from './peaks/trained-models.ts';

/** 16 s. A query builder that receives more frames keeps the latest. */
export const MAX_QUERY_FRAME_COUNT = 500;
export const MAX_QUERY_PEAK_COUNT = 1500;
/** Upper limit of a query's base64 length, which leaves room for the other fields of an 8 KB request. */
export const MAX_QUERY_LENGTH = 7000;

const QUERY_KIND: FingerprintKind = {
  name: 'query',
  code: 1,
  maxFrameCount: MAX_QUERY_FRAME_COUNT,
  getMaxPeakCount: () => MAX_QUERY_PEAK_COUNT,
};

export interface QueryBuilder {
  push(frame: AnalysisFrame): void;
  /** Returns the base64 fingerprint of a sample that ends with the last pushed frame. */
  finish(): string;
}

export function encodeQuery(query: Fingerprint): string {
  return encodeBase64(encodeFingerprint(QUERY_KIND, query));
}

/** @throws FingerprintFormatError */
export function decodeQuery(text: string): Fingerprint {
  return decodeFingerprint(QUERY_KIND, decodeBase64(text));
}

/** Creates a builder for the fingerprint of about 10 s of consecutive frames. */
export function createQueryBuilder(): QueryBuilder {
  const detector = createPeakDetector(QUERY_MODEL);
  const peaksByFrame: Peak[][] = [];
  let frameCount = 0;

  return {
    push(frame: AnalysisFrame): void {
      peaksByFrame.push(detector.push(frame.magnitudes));
      if (++frameCount > MAX_QUERY_FRAME_COUNT) peaksByFrame.shift();
    },

    finish(): string {
      const startFrame = frameCount - peaksByFrame.length;
      const candidates = ([] as Peak[])
        .concat(...peaksByFrame)
        .filter((peak) => peak.time >= startFrame);
      const peaks = selectStrongestPeaks(candidates, MAX_QUERY_PEAK_COUNT).map(
        ({ time, pitch, strength }) => ({
          time: time - startFrame,
          pitch,
          strength,
        }),
      );
      return encodeQuery({ frameCount: peaksByFrame.length, peaks });
    },
  };
}
