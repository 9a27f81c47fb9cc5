import { sumDurations } from '../albums/tracklist/duration.ts';
import {
  decodeBase64,
  decodeReference,
  FingerprintFormatError,
  FRAME_DURATION_MS,
} from '../fingerprint.ts';
import { HttpError } from '../http/errors.ts';
import { MAX_SIDE_DURATION_MS, type SideUpload } from './schemas.ts';

export interface LearnedTrack {
  position: number;
  reference: Uint8Array;
  durationMs: number;
}

function parseTrack({ position, reference: text }: SideUpload['tracks'][number]): LearnedTrack {
  try {
    const reference = decodeBase64(text);
    const { frameCount } = decodeReference(reference);
    if (frameCount === 0) throw new FingerprintFormatError('reference has no frames');
    return { position, reference, durationMs: frameCount * FRAME_DURATION_MS };
  } catch (error) {
    if (!(error instanceof FingerprintFormatError)) throw error;
    throw new HttpError(400, 'invalid_fingerprint', `Position ${position}: ${error.message}`);
  }
}

/** Decodes the uploaded references. Throws 400 for a malformed one or an impossibly long side. */
export function parseTracks(upload: SideUpload): LearnedTrack[] {
  const tracks = upload.tracks.map(parseTrack);
  const durationMs = sumDurations(tracks);
  if (durationMs > MAX_SIDE_DURATION_MS) {
    const message = `The tracks last ${durationMs} ms, the limit is ${MAX_SIDE_DURATION_MS}.`;
    throw new HttpError(400, 'side_too_long', message);
  }
  return tracks;
}
