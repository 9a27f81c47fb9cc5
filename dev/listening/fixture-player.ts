import { createStore, type StoreApi } from 'zustand';

import type { PcmBuffer } from '@/features/listening/devices/microphone';
import type { Clock } from '@/lib/clock';

import {
  FIXTURE_SAMPLE_RATE,
  type FixtureAlbum,
  type FixtureLibrary,
  type FixtureSide,
  type FixtureTrack,
} from './fixture-library';

const BUFFER_DURATION_MS = 100;
const BUFFER_SIZE = (FIXTURE_SAMPLE_RATE * BUFFER_DURATION_MS) / 1000;
/** The silence while a hand moves the needle. The app takes 3 s or more as a new track. */
const CUEING_SAMPLE_COUNT = 4.5 * FIXTURE_SAMPLE_RATE;
/** After a longer pause of the timer, as in the background, the missed audio is skipped. */
const MAX_BACKLOG_MS = 3000;
const INT16_RANGE = 32_768;

export interface Cue {
  album: FixtureAlbum;
  side: FixtureSide;
  track: FixtureTrack;
}

export interface FixturePlayerState {
  /** What the app hears. */
  source: 'microphone' | 'fixtures';
  /** Where the needle is, or last was. */
  cue: Cue | null;
  needle: 'lifted' | 'loading' | 'down' | 'failed';
  speedRatio: number;
}

/** A turntable that plays the dev server's albums in real time, without making a sound. */
export interface FixturePlayer {
  store: StoreApi<FixturePlayerState>;
  /** Plays from the start of the cued track to the end of its side. */
  play(cue: Cue): Promise<void>;
  flip(): Promise<void>;
  liftNeedle(): void;
  /** Delivers audio, or silence, while the source is 'fixtures'. Returns the unsubscriber. */
  subscribeToAudio(listener: (buffer: PcmBuffer) => void): () => void;
  stop(): void;
}

interface QueuedTrack {
  track: FixtureTrack;
  samples: Int16Array;
}

/** Reads one buffer from `position` on, by linear interpolation. Outside `samples` it is silent. */
function renderBuffer(samples: Int16Array, position: number, speedRatio: number): Float32Array {
  return new Float32Array(BUFFER_SIZE).map((_, outputIndex) => {
    const readPosition = position + outputIndex * speedRatio;
    const index = Math.floor(readPosition);
    if (index < 0 || index + 1 >= samples.length) return 0;
    const slope = samples[index + 1] - samples[index];
    return (samples[index] + slope * (readPosition - index)) / INT16_RANGE;
  });
}

export function createFixturePlayer(library: FixtureLibrary, clock: Clock): FixturePlayer {
  const store = createStore<FixturePlayerState>(() => ({
    source: 'microphone',
    cue: null,
    needle: 'lifted',
    speedRatio: 1,
  }));
  const listeners = new Set<(buffer: PcmBuffer) => void>();
  let queue: QueuedTrack[] = [];
  /** In samples of the queue's first track; negative while the needle is on its way down. */
  let position = 0;
  let playedUntilMs = clock.now();

  function advanceNeedle(): void {
    const { cue, speedRatio } = store.getState();
    if (cue === null || queue.length === 0) return;
    position += BUFFER_SIZE * speedRatio;
    if (position < queue[0].samples.length) return;
    position -= queue[0].samples.length;
    queue = queue.slice(1);
    store.setState(queue[0] ? { cue: { ...cue, track: queue[0].track } } : { needle: 'lifted' });
  }

  function emitBuffer(): void {
    const { source, speedRatio } = store.getState();
    if (source !== 'fixtures') return;
    const samples = renderBuffer(queue[0]?.samples ?? new Int16Array(), position, speedRatio);
    listeners.forEach((listener) => listener({ samples, sampleRate: FIXTURE_SAMPLE_RATE }));
  }

  function playDueBuffers(): void {
    const nowMs = clock.now();
    for (; playedUntilMs + BUFFER_DURATION_MS <= nowMs; playedUntilMs += BUFFER_DURATION_MS) {
      if (nowMs - playedUntilMs <= MAX_BACKLOG_MS) emitBuffer();
      advanceNeedle();
    }
  }

  async function play(cue: Cue): Promise<void> {
    const wasPlaying = queue.length > 0;
    queue = [];
    store.setState({ source: 'fixtures', cue, needle: 'loading' });
    const tracks = cue.side.tracks.filter(({ position }) => position >= cue.track.position);
    const loadedTracks = await Promise.all(
      tracks.map(async (track) => ({ track, samples: await library.loadSamples(track) })),
    ).catch(() => null);

    const isStillCued = store.getState().cue === cue && store.getState().needle === 'loading';
    if (!isStillCued) return;
    queue = loadedTracks ?? [];
    position = wasPlaying ? -CUEING_SAMPLE_COUNT : 0;
    store.setState({ needle: loadedTracks ? 'down' : 'failed' });
  }

  const timer = setInterval(playDueBuffers, BUFFER_DURATION_MS);

  return {
    store,
    play,
    async flip() {
      const { cue } = store.getState();
      if (cue === null) return;
      const { sides } = cue.album;
      const sideIndex = sides.findIndex(({ label }) => label === cue.side.label);
      const side = sides[(sideIndex + 1) % sides.length];
      await play({ album: cue.album, side, track: side.tracks[0] });
    },
    liftNeedle() {
      queue = [];
      store.setState({ needle: 'lifted' });
    },
    subscribeToAudio(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    stop: () => clearInterval(timer),
  };
}
