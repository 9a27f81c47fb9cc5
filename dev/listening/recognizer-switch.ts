import { createFrameAnalyzer, createReferenceBuilder } from '@gatefold/fingerprint';
import { createStore, type StoreApi } from 'zustand';

import type { ApiClient } from '@/lib/api/api-client';

import { FIXTURE_SAMPLE_RATE, type FixtureLibrary } from './fixture-library';
import type { Cue, FixturePlayer } from './fixture-player';
import { createStandInRecognizer, type FixedMatch } from './stand-in-recognizer';

const CHUNK_SIZE = 2 * FIXTURE_SAMPLE_RATE;
const INT16_RANGE = 32_768;

export type RecognizerSwitch = StoreApi<{ recognizer: 'server' | 'standIn' }>;

/** Yields between chunks, because a whole track takes seconds on a phone. */
async function computeReference(samples: Int16Array): Promise<Uint8Array> {
  const analyzer = createFrameAnalyzer(FIXTURE_SAMPLE_RATE);
  const builder = createReferenceBuilder();
  for (let start = 0; start < samples.length; start += CHUNK_SIZE) {
    const chunk = samples.subarray(start, start + CHUNK_SIZE);
    const frames = analyzer.push(Float32Array.from(chunk, (sample) => sample / INT16_RANGE));
    frames.forEach((frame) => builder.push(frame));
    await new Promise((resolve) => setTimeout(resolve));
  }
  return builder.finish();
}

function createMatch({ album, track }: Cue): FixedMatch {
  return {
    albumId: album.albumId,
    sourceId: album.sourceId,
    albumTitle: album.title,
    artist: album.artist,
    trackPosition: track.position,
    trackTitle: track.title,
    trackDurationMs: track.durationMs,
    confidence: 1,
    speedRatio: 1,
    isEnrolled: false,
    otherAlbums: [],
  };
}

/** While the stand-in is selected, it answers for the server and gets a row for each track played. */
export function createRecognizerSwitch(
  api: ApiClient,
  library: FixtureLibrary,
  player: FixturePlayer,
): RecognizerSwitch {
  const store: RecognizerSwitch = createStore(() => ({ recognizer: 'server' }));
  const standIn = createStandInRecognizer();
  const addedPaths = new Set<string>();

  async function addCuedTrack(): Promise<void> {
    const { cue, needle } = player.store.getState();
    if (store.getState().recognizer !== 'standIn' || needle !== 'down') return;
    if (!cue?.album.isIndexed || addedPaths.has(cue.track.audioPath)) return;
    addedPaths.add(cue.track.audioPath);
    standIn.addRow(await computeReference(await library.loadSamples(cue.track)), createMatch(cue));
  }

  player.store.subscribe(() => void addCuedTrack());
  store.subscribe(({ recognizer }) => {
    api.eject(standIn.middleware);
    if (recognizer === 'standIn') api.use(standIn.middleware);
    void addCuedTrack();
  });
  return store;
}
