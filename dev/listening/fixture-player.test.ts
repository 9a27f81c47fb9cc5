import { systemClock } from '@/lib/clock';

import { FIXTURE_SAMPLE_RATE, type FixtureAlbum, type FixtureTrack } from './fixture-library';
import { createFixturePlayer, type FixturePlayer } from './fixture-player';

function buildTrack(position: number, positionLabel: string): FixtureTrack {
  return {
    position,
    positionLabel,
    title: positionLabel,
    durationMs: 2000,
    audioPath: positionLabel,
  };
}

const album: FixtureAlbum = {
  slug: 'estuary',
  albumId: 'master-1',
  sourceId: 11,
  title: 'Estuary',
  artist: 'The Quiet Hours',
  isIndexed: true,
  artPath: '/cover.jpg',
  sides: [
    { label: 'A', tracks: [buildTrack(1, 'A1'), buildTrack(2, 'A2')] },
    { label: 'B', tracks: [buildTrack(3, 'B1')] },
  ],
};
const firstCue = { album, side: album.sides[0], track: album.sides[0].tracks[0] };

let player: FixturePlayer;
let lastSample: number;
const loadSamples = jest.fn<Promise<Int16Array>, []>();

beforeEach(async () => {
  jest.useFakeTimers();
  loadSamples.mockResolvedValue(new Int16Array(2 * FIXTURE_SAMPLE_RATE).fill(16_384));
  player = createFixturePlayer({ listAlbums: async () => [album], loadSamples }, systemClock);
  player.subscribeToAudio(({ samples }) => (lastSample = samples[0]));
  await player.play(firstCue);
});
afterEach(() => player.stop());

describe('createFixturePlayer', () => {
  it('plays on into the next track', () => {
    jest.advanceTimersByTime(3000);
    expect(player.store.getState().cue?.track.title).toBe('A2');
    expect(lastSample).toBe(0.5);
  });

  it('lifts the needle at the end of the side', () => {
    jest.advanceTimersByTime(4500);
    expect(player.store.getState().needle).toBe('lifted');
    expect(lastSample).toBe(0);
  });

  it('ends a track sooner at a higher speed', () => {
    player.store.setState({ speedRatio: 2 });
    jest.advanceTimersByTime(1100);
    expect(player.store.getState().cue?.track.title).toBe('A2');
  });

  it('leaves more than 3 s of silence when it flips a playing record', async () => {
    await player.flip();
    jest.advanceTimersByTime(4000);
    expect(lastSample).toBe(0);
    jest.advanceTimersByTime(1000);
    expect([player.store.getState().cue?.track.title, lastSample]).toEqual(['B1', 0.5]);
  });

  it('reports a side that fails to load', async () => {
    loadSamples.mockRejectedValue(new Error('Network request failed'));
    await player.flip();
    expect(player.store.getState().needle).toBe('failed');
  });
});
