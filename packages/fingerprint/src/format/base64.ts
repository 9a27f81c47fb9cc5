import { FingerprintFormatError } from './format-error.ts';

// `btoa` and `atob` are globals in Hermes, browsers and Node, but not part of the ECMAScript library types.
declare function btoa(binaryString: string): string;
declare function atob(base64: string): string;

const BASE64_PATTERN = /^[A-Za-z0-9+/]*={0,2}$/;
/** Keeps the argument list of `String.fromCharCode` below engine limits. */
const CHUNK_SIZE = 4096;

export function encodeBase64(bytes: Uint8Array): string {
  let binaryString = '';
  for (let start = 0; start < bytes.length; start += CHUNK_SIZE) {
    // On Hermes a spread of the chunk is 20 times slower.
    binaryString += Reflect.apply(
      String.fromCharCode,
      null,
      bytes.subarray(start, start + CHUNK_SIZE),
    );
  }
  return btoa(binaryString);
}

export function decodeBase64(text: string): Uint8Array {
  if (text.length % 4 !== 0 || !BASE64_PATTERN.test(text)) {
    throw new FingerprintFormatError('fingerprint is not padded base64');
  }
  const binaryString = atob(text);
  const bytes = new Uint8Array(binaryString.length);
  for (let index = 0; index < bytes.length; index++) bytes[index] = binaryString.charCodeAt(index);
  return bytes;
}
