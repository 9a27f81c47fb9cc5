/** Thrown for bytes or text that are not a fingerprint of the supported version. */
export class FingerprintFormatError extends Error {
  override readonly name = 'FingerprintFormatError';
}
