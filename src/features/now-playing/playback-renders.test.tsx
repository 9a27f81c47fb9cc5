import { act, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';

import { AppProviders } from '@/runtime/app-providers';
import { createRuntime, type Runtime } from '@/runtime/create-runtime';
import { createTestServices } from '@test/create-test-services';
import { buildAlbum } from '@test/factories';

import { CurrentTrackList } from './current-track-list';
import { PlayerPanel } from './player-panel';

let runtime: Runtime;

beforeEach(() => jest.useFakeTimers());
afterEach(() => runtime.stop());

async function renderPlayingAlbum() {
  runtime = await createRuntime(createTestServices());
  runtime.listening.startTrack(buildAlbum(), 1);
  const onTrackListRender = jest.fn();
  render(
    <AppProviders runtime={runtime}>
      <PlayerPanel song={runtime.listening.nowPlayingStore.getState().song!} />
      <Profiler id="track-list" onRender={onTrackListRender}>
        <CurrentTrackList />
      </Profiler>
    </AppProviders>,
  );
  await act(() => jest.advanceTimersByTimeAsync(0));
  onTrackListRender.mockClear();
  return { onTrackListRender };
}

it('does not re-render the track list while the progress bar moves', async () => {
  const { onTrackListRender } = await renderPlayingAlbum();

  await act(() => jest.advanceTimersByTimeAsync(10_000));

  expect(screen.getByText('0:10')).toBeOnTheScreen();
  expect(onTrackListRender).not.toHaveBeenCalled();
});

it('re-renders the track list when the track changes', async () => {
  const { onTrackListRender } = await renderPlayingAlbum();

  await act(async () => runtime.listening.startTrack(buildAlbum(), 2));

  expect(onTrackListRender).toHaveBeenCalled();
});
