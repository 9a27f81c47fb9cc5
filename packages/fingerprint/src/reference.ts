import { type AnalysisFrame, FRAME_DURATION_MS } from './analysis/frame-analyzer.ts';
import {
  type FingerprintKind,
  decodeFingerprint,
  encodeFingerprint,
  encodeFrames,
  joinFrames,
  readFrameCount,
  sliceFrames,
} from './format/fingerprint-codec.ts';
import { FingerprintFormatError } from './format/format-error.ts';
import { createPeakDetector } from './peaks/peak-detector.ts';
import { type Fingerprint, type Peak, selectStrongestPeaks } from './peaks/peak.ts';
import { REFERENCE_MODEL } from './peaks/trained-models.ts';

/** 6 hours. */
export const MAX_REFERENCE_FRAME_COUNT = 675_000;
/** Peaks compete within blocks of about 1 s, so that quiet passages keep as many as loud ones. */
const BLOCK_FRAME_COUNT = 32;
const PEAKS_PER_BLOCK = 40;
/** The limit for any `BLOCK_FRAME_COUNT` consecutive frames, so that each slice of a valid reference is valid. */
const MAX_PEAKS_PER_WINDOW = 120;

const REFERENCE_KIND: FingerprintKind = {
  name: 'reference',
  code: 2,
  maxFrameCount: MAX_REFERENCE_FRAME_COUNT,
  getMaxPeakCount: (frameCount) => MAX_PEAKS_PER_WINDOW * Math.ceil(frameCount / BLOCK_FRAME_COUNT),
};

export interface ReferenceBuilder {
  push(frame: AnalysisFrame): void;
  /** Returns the reference of all frames so far. More frames may be pushed afterwards. */
  finish(): Uint8Array;
}

export function encodeReference(reference: Fingerprint): Uint8Array {
  return encodeFingerprint(REFERENCE_KIND, reference);
}

/** @throws FingerprintFormatError */
export function decodeReference(reference: Uint8Array): Fingerprint {
  const fingerprint = decodeFingerprint(REFERENCE_KIND, reference);
  const { peaks } = fingerprint;
  for (let index = MAX_PEAKS_PER_WINDOW; index < peaks.length; index++) {
    const startFrame = Math.floor(peaks[index - MAX_PEAKS_PER_WINDOW].time);
    if (peaks[index].time < startFrame + BLOCK_FRAME_COUNT) {
      throw new FingerprintFormatError(
        `reference has more than ${MAX_PEAKS_PER_WINDOW} peaks in ${BLOCK_FRAME_COUNT} frames from frame ${startFrame}`,
      );
    }
  }
  return fingerprint;
}

/** @throws FingerprintFormatError */
export function getReferenceFrameCount(reference: Uint8Array): number {
  return readFrameCount(REFERENCE_KIND, reference);
}

/** @throws FingerprintFormatError */
export function getReferenceDurationMs(reference: Uint8Array): number {
  return getReferenceFrameCount(reference) * FRAME_DURATION_MS;
}

/**
 * Returns the reference of the frames from `startFrame` up to, but not including, `endFrame`.
 * Frames count from the first one pushed to the builder; `endFrame` is clamped to the frame count.
 */
export function sliceReference(
  reference: Uint8Array,
  startFrame: number,
  endFrame: number,
): Uint8Array {
  if (
    !Number.isInteger(startFrame) ||
    !Number.isInteger(endFrame) ||
    startFrame < 0 ||
    endFrame < startFrame
  ) {
    throw new RangeError(
      `startFrame ${startFrame} and endFrame ${endFrame} must be ascending non-negative integers`,
    );
  }
  const frameCount = getReferenceFrameCount(reference);
  return sliceFrames(
    REFERENCE_KIND,
    reference,
    Math.min(startFrame, frameCount),
    Math.min(endFrame, frameCount),
  );
}

/** Creates a builder for the reference of a track or a side. It holds about 150 bytes per second of audio. */
export function createReferenceBuilder(): ReferenceBuilder {
  const detector = createPeakDetector(REFERENCE_MODEL);
  const encodedBlocks: Uint8Array[] = [];
  let blockPeaks: Peak[] = [];
  let blockStartFrame = 0;
  let frameCount = 0;

  function encodeBlock(blockFrameCount: number): Uint8Array {
    return encodeFrames(
      selectStrongestPeaks(blockPeaks, PEAKS_PER_BLOCK),
      blockStartFrame,
      blockFrameCount,
    );
  }

  return {
    push(frame: AnalysisFrame): void {
      frameCount++;
      for (const peak of detector.push(frame.magnitudes)) {
        while (peak.time >= blockStartFrame + BLOCK_FRAME_COUNT) {
          encodedBlocks.push(encodeBlock(BLOCK_FRAME_COUNT));
          blockPeaks = [];
          blockStartFrame += BLOCK_FRAME_COUNT;
        }
        blockPeaks.push(peak);
      }
    },

    finish(): Uint8Array {
      return joinFrames(REFERENCE_KIND, frameCount, [
        ...encodedBlocks,
        encodeBlock(frameCount - blockStartFrame),
      ]);
    },
  };
}
