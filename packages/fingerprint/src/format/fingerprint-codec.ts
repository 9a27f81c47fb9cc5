import { type Fingerprint, PITCH_LIMIT, type Peak, TIME_STEPS_PER_FRAME } from '../peaks/peak.ts';
import { FingerprintFormatError } from './format-error.ts';

/*
 * Layout, big-endian:
 *   header     version (u8), kind (u8), frame count (u32)
 *   per frame  peak count (u8), then per peak: pitch (13 bits), time step (3 bits), strength (u8)
 */
export const FINGERPRINT_VERSION = 1;
const HEADER_SIZE = 6;
const PEAK_SIZE = 3;

export interface FingerprintKind {
  name: string;
  code: number;
  maxFrameCount: number;
  /** Returns the largest number of peaks that `frameCount` frames may hold. */
  getMaxPeakCount(frameCount: number): number;
}

/** Returns the frame records of `frameCount` frames from `startFrame`, which must contain all `peaks`. */
export function encodeFrames(peaks: Peak[], startFrame: number, frameCount: number): Uint8Array {
  const bytes = new Uint8Array(frameCount + PEAK_SIZE * peaks.length);
  let byteIndex = 0;
  let peakIndex = 0;
  for (let frame = startFrame; frame < startFrame + frameCount; frame++) {
    const countIndex = byteIndex++;
    while (peakIndex < peaks.length && peaks[peakIndex].time < frame + 1) {
      const { time, pitch, strength } = peaks[peakIndex++];
      const position = pitch * TIME_STEPS_PER_FRAME + (time - frame) * TIME_STEPS_PER_FRAME;
      bytes[byteIndex++] = position >> 8;
      bytes[byteIndex++] = position & 0xff;
      bytes[byteIndex++] = strength;
      bytes[countIndex]++;
    }
  }
  return bytes;
}

/** Joins a header and consecutive results of `encodeFrames`. */
export function joinFrames(
  kind: FingerprintKind,
  frameCount: number,
  parts: Uint8Array[],
): Uint8Array {
  const bytes = new Uint8Array(parts.reduce((size, part) => size + part.length, HEADER_SIZE));
  bytes[0] = FINGERPRINT_VERSION;
  bytes[1] = kind.code;
  new DataView(bytes.buffer).setUint32(2, frameCount);
  let byteIndex = HEADER_SIZE;
  for (const part of parts) {
    bytes.set(part, byteIndex);
    byteIndex += part.length;
  }
  return bytes;
}

export function encodeFingerprint(
  kind: FingerprintKind,
  { frameCount, peaks }: Fingerprint,
): Uint8Array {
  return joinFrames(kind, frameCount, [encodeFrames(peaks, 0, frameCount)]);
}

/** Validates the header against the length of `bytes` and returns the frame count. */
export function readFrameCount(kind: FingerprintKind, bytes: Uint8Array): number {
  if (bytes.length < HEADER_SIZE) {
    throw new FingerprintFormatError(
      `${kind.name} has ${bytes.length} bytes, fewer than its header`,
    );
  }
  if (bytes[0] !== FINGERPRINT_VERSION) {
    throw new FingerprintFormatError(
      `${kind.name} has version ${bytes[0]}, expected ${FINGERPRINT_VERSION}`,
    );
  }
  if (bytes[1] !== kind.code) {
    throw new FingerprintFormatError(`${kind.name} has kind ${bytes[1]}, expected ${kind.code}`);
  }
  const frameCount = new DataView(bytes.buffer, bytes.byteOffset).getUint32(2);
  if (frameCount > kind.maxFrameCount) {
    throw new FingerprintFormatError(
      `${kind.name} has ${frameCount} frames, the limit is ${kind.maxFrameCount}`,
    );
  }
  const peakCount = (bytes.length - HEADER_SIZE - frameCount) / PEAK_SIZE;
  if (peakCount < 0 || !Number.isInteger(peakCount)) {
    throw new FingerprintFormatError(
      `${kind.name} has ${bytes.length} bytes, which does not fit ${frameCount} frames`,
    );
  }
  const maxPeakCount = kind.getMaxPeakCount(frameCount);
  if (peakCount > maxPeakCount) {
    throw new FingerprintFormatError(
      `${kind.name} has ${peakCount} peaks, the limit is ${maxPeakCount}`,
    );
  }
  return frameCount;
}

/** Returns the index of the frame record that follows `frameCount` records from `byteIndex`. */
function skipFrames(
  kind: FingerprintKind,
  bytes: Uint8Array,
  byteIndex: number,
  frameCount: number,
): number {
  let endIndex = byteIndex;
  for (let frame = 0; frame < frameCount; frame++) endIndex += 1 + PEAK_SIZE * bytes[endIndex];
  // A read past the end gives NaN, which fails this comparison too.
  if (!(endIndex <= bytes.length)) throw new FingerprintFormatError(`${kind.name} is truncated`);
  return endIndex;
}

/** Returns the frames from `startFrame` up to `endFrame` as a fingerprint, without decoding their peaks. */
export function sliceFrames(
  kind: FingerprintKind,
  bytes: Uint8Array,
  startFrame: number,
  endFrame: number,
): Uint8Array {
  const startIndex = skipFrames(kind, bytes, HEADER_SIZE, startFrame);
  const endIndex = skipFrames(kind, bytes, startIndex, endFrame - startFrame);
  return joinFrames(kind, endFrame - startFrame, [bytes.subarray(startIndex, endIndex)]);
}

export function decodeFingerprint(kind: FingerprintKind, bytes: Uint8Array): Fingerprint {
  const frameCount = readFrameCount(kind, bytes);
  if (skipFrames(kind, bytes, HEADER_SIZE, frameCount) !== bytes.length) {
    throw new FingerprintFormatError(`${kind.name} has bytes after its last frame`);
  }
  const peaks: Peak[] = [];
  let byteIndex = HEADER_SIZE;
  for (let frame = 0; frame < frameCount; frame++) {
    for (let peakCount = bytes[byteIndex++]; peakCount > 0; peakCount--, byteIndex += PEAK_SIZE) {
      const position = (bytes[byteIndex] << 8) | bytes[byteIndex + 1];
      const pitch = Math.floor(position / TIME_STEPS_PER_FRAME);
      if (pitch >= PITCH_LIMIT) {
        throw new FingerprintFormatError(
          `${kind.name} has pitch ${pitch} in frame ${frame}, the limit is ${PITCH_LIMIT - 1}`,
        );
      }
      const time = frame + (position % TIME_STEPS_PER_FRAME) / TIME_STEPS_PER_FRAME;
      peaks.push({ time, pitch, strength: bytes[byteIndex + 2] });
    }
  }
  return { frameCount, peaks };
}
