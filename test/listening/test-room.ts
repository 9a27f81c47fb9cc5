import { createFrameAnalyzer, createReferenceBuilder } from '@gatefold/fingerprint';

import type { Album, ApiSchemas } from '@/lib/api/api-types';

import { createStandInRecognizer } from '../../dev/listening/stand-in-recognizer';
import type { TestServices } from '../create-test-services';
import { buildMatch } from '../factories';
import { findTrack } from './test-albums';
import { createMusic, renderSound, SILENCE, TEST_SAMPLE_RATE, type Sound } from './test-sounds';

const BUFFER_DURATION_MS = 200;
/** Only the start of a track is indexed, to keep the tests fast. */
const INDEXED_DURATION_MS = 45_000;

const referencesByTitle = new Map<string, Uint8Array>();

function getReference(title: string): Uint8Array {
  const cachedReference = referencesByTitle.get(title);
  if (cachedReference) return cachedReference;
  const builder = createReferenceBuilder();
  const samples = renderSound(createMusic(title), 0, INDEXED_DURATION_MS);
  createFrameAnalyzer(TEST_SAMPLE_RATE)
    .push(samples)
    .forEach((frame) => builder.push(frame));
  referencesByTitle.set(title, builder.finish());
  return getReference(title);
}

/**
 * Plays sound into the fake microphone in step with Jest's fake timers, and answers
 * `POST /recognize` with the stand-in recognizer. The gate and the fingerprint are the real ones.
 */
export function createTestRoom({ microphone, server }: TestServices) {
  const recognizer = createStandInRecognizer();
  let sound = SILENCE;
  let positionMs = 0;

  server.setRoute('POST /recognize', async (request) => {
    const { fingerprint } = (await request.json()) as ApiSchemas['RecognitionRequest'];
    return recognizer.recognize(fingerprint);
  });

  function startSound(nextSound: Sound): void {
    sound = nextSound;
    positionMs = 0;
  }

  return {
    startSound,
    /** Replaces the sound without restarting it, such as with the same tune at another level. */
    replaceSound: (nextSound: Sound) => void (sound = nextSound),
    liftNeedle: () => startSound(SILENCE),
    /** Makes the server know the track, and starts it. */
    dropNeedle(album: Album, title: string) {
      server.addAlbum(album);
      recognizer.addRow(getReference(title), buildMatch(album, findTrack(album, title).position));
      startSound(createMusic(title));
    },
    async advance(durationMs: number) {
      for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += BUFFER_DURATION_MS) {
        await jest.advanceTimersByTimeAsync(BUFFER_DURATION_MS);
        const samples = renderSound(sound, positionMs, BUFFER_DURATION_MS);
        positionMs += BUFFER_DURATION_MS;
        microphone.emit({ samples, sampleRate: TEST_SAMPLE_RATE });
      }
      await jest.advanceTimersByTimeAsync(0);
    },
    countQueries: () => server.requests.filter((route) => route === 'POST /recognize').length,
  };
}
