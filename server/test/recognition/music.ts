import { concatenateSamples, extractFingerprint, type Audio } from '../../bench/support/audio.ts';
import { simulateRoom, simulateTurntable } from '../../bench/corpus/simulation.ts';
import { createRandom } from '../../bench/support/random.ts';
import { FIXTURE_SAMPLE_RATE, synthesizeTrack } from '../../dev/fixtures/synthesizer.ts';
import {
  insertCatalogAlbum,
  insertCatalogTracks,
  type NewCatalogAlbum,
} from '../../src/catalog/index.ts';
import type { Database } from '../../src/db/database.ts';
import { createQueryBuilder, createReferenceBuilder } from '../../src/fingerprint.ts';
import { addRecording } from '../../src/recognition/index.ts';

export const TRACK_DURATION_MS = 30_000;
const SAMPLE_SECONDS = 10;

const audioBySeed = new Map<number, Audio>();
const referenceBySeed = new Map<number, Uint8Array>();

/** Generated music. Equal seeds give equal audio, and all seeds share instruments and tuning. */
function getTrackAudio(seed: number) {
  const audio = audioBySeed.get(seed) ?? {
    samples: synthesizeTrack('soul', { seed, durationMs: TRACK_DURATION_MS }),
    sampleRate: FIXTURE_SAMPLE_RATE,
  };
  audioBySeed.set(seed, audio);
  return audio;
}

export function getReference(seed: number) {
  const reference =
    referenceBySeed.get(seed) ?? extractFingerprint(getTrackAudio(seed), createReferenceBuilder());
  referenceBySeed.set(seed, reference);
  return reference;
}

/** The fingerprint of 10 s of a track from a turntable in a room. A negative start adds silence before the track. */
export function createSampleFingerprint(seed: number, { startSeconds = 8, speedRatio = 1 } = {}) {
  const { samples, sampleRate } = getTrackAudio(seed);
  const random = createRandom(seed);
  const leadIn = new Float32Array(Math.max(0, -startSeconds) * sampleRate);
  const excerpt = concatenateSamples([
    leadIn,
    samples.subarray(Math.max(0, startSeconds) * sampleRate),
  ]);
  const played = simulateTurntable({ samples: excerpt, sampleRate }, speedRatio, random).samples;
  const heard = simulateRoom(
    { samples: played.subarray(0, SAMPLE_SECONDS * sampleRate), sampleRate },
    random,
  );
  return extractFingerprint(heard, createQueryBuilder());
}

/** Indexes an album whose tracks are titled "Tune <seed>". */
export async function indexAlbum(
  db: Database,
  seeds: number[],
  album: Partial<NewCatalogAlbum> = {},
) {
  const { ownerId = null, title = 'Slow Ferry', artist = 'The Pilots' } = album;
  const id = await insertCatalogAlbum(db, { ...album, ownerId, title, artist });
  const recordingIds: number[] = [];
  for (const seed of seeds) {
    const recordingId = await addRecording(db, { reference: getReference(seed), ownerId });
    const position = recordingIds.push(recordingId);
    await insertCatalogTracks(db, id, [
      { position, title: `Tune ${seed}`, artist, durationMs: TRACK_DURATION_MS, recordingId },
    ]);
  }
  return { albumId: `local-${id}`, recordingIds };
}
