import * as fc from 'fast-check';

import {
  type Fingerprint,
  MAX_STRENGTH,
  PITCH_LIMIT,
  TIME_STEPS_PER_FRAME,
} from '../peaks/peak.ts';
import { decodeBase64, encodeBase64 } from './base64.ts';
import { type FingerprintKind, decodeFingerprint, encodeFingerprint } from './fingerprint-codec.ts';
import { FingerprintFormatError } from './format-error.ts';

const FUZZ_OPTIONS = { seed: 1, numRuns: 500 };
const KIND: FingerprintKind = {
  name: 'sample',
  code: 9,
  maxFrameCount: 40,
  getMaxPeakCount: () => 30,
};
const ONE_PEAK = { frameCount: 2, peaks: [{ time: 1.5, pitch: 1200, strength: 100 }] };

const fingerprintArbitrary: fc.Arbitrary<Fingerprint> = fc
  .integer({ min: 1, max: KIND.maxFrameCount })
  .chain((frameCount) =>
    fc
      .array(
        fc.record(
          {
            time: fc
              .nat(frameCount * TIME_STEPS_PER_FRAME - 1)
              .map((step) => step / TIME_STEPS_PER_FRAME),
            pitch: fc.nat(PITCH_LIMIT - 1),
            strength: fc.nat(MAX_STRENGTH),
          },
          { noNullPrototype: true },
        ),
        { maxLength: 30 },
      )
      .map((peaks) => ({ frameCount, peaks: peaks.sort((a, b) => a.time - b.time) })),
  );

/** The decoder is strict: it either rejects `bytes` or reads something that encodes to the same bytes. */
function expectRejectedOrCanonical(bytes: Uint8Array) {
  let fingerprint: Fingerprint;
  try {
    fingerprint = decodeFingerprint(KIND, bytes);
  } catch (error) {
    expect(error).toBeInstanceOf(FingerprintFormatError);
    return;
  }
  expect(encodeFingerprint(KIND, fingerprint)).toEqual(bytes);
}

describe('the fingerprint codec', () => {
  it('keeps the byte layout of version 1', () => {
    expect([...encodeFingerprint(KIND, ONE_PEAK)]).toEqual([
      1, 9, 0, 0, 0, 2, 0, 1, 0x25, 0x84, 100,
    ]);
  });

  it('decodes what it encoded', () => {
    fc.assert(
      fc.property(fingerprintArbitrary, (fingerprint) => {
        expect(decodeFingerprint(KIND, encodeFingerprint(KIND, fingerprint))).toEqual(fingerprint);
      }),
      FUZZ_OPTIONS,
    );
  });

  it('throws only FingerprintFormatError for arbitrary bytes', () => {
    fc.assert(fc.property(fc.uint8Array(), expectRejectedOrCanonical), FUZZ_OPTIONS);
  });

  it('throws only FingerprintFormatError for a changed byte', () => {
    fc.assert(
      fc.property(fingerprintArbitrary, fc.nat(), fc.nat(255), (fingerprint, index, value) => {
        const bytes = encodeFingerprint(KIND, fingerprint);
        bytes[index % bytes.length] = value;
        expectRejectedOrCanonical(bytes);
      }),
      FUZZ_OPTIONS,
    );
  });

  it('rejects every truncation', () => {
    fc.assert(
      fc.property(fingerprintArbitrary, fc.nat(), (fingerprint, length) => {
        const bytes = encodeFingerprint(KIND, fingerprint);
        expect(() => decodeFingerprint(KIND, bytes.slice(0, length % bytes.length))).toThrow(
          FingerprintFormatError,
        );
      }),
      FUZZ_OPTIONS,
    );
  });

  it('names an unsupported version', () => {
    const bytes = encodeFingerprint(KIND, ONE_PEAK).fill(7, 0, 1);
    expect(() => decodeFingerprint(KIND, bytes)).toThrow('sample has version 7, expected 1');
  });

  it('rejects more peaks than the kind allows', () => {
    const bytes = encodeFingerprint(KIND, {
      frameCount: 2,
      peaks: Array(31).fill(ONE_PEAK.peaks[0]),
    });
    expect(() => decodeFingerprint(KIND, bytes)).toThrow('sample has 31 peaks, the limit is 30');
  });
});

describe('base64', () => {
  it('decodes what it encoded', () => {
    fc.assert(
      fc.property(fc.uint8Array({ maxLength: 10_000, size: 'max' }), (bytes) => {
        expect(decodeBase64(encodeBase64(bytes)).join()).toBe(bytes.join());
      }),
      { ...FUZZ_OPTIONS, numRuns: 20 },
    );
  });

  it.each(['AAA', 'AA A', 'A===', 'AA=A', 'ÄAAA'])('rejects %j', (text) => {
    expect(() => decodeBase64(text)).toThrow(FingerprintFormatError);
  });
});
