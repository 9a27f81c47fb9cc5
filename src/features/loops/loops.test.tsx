import { createTestServices } from '@test/create-test-services';
import type { FakePlayer } from '@test/loops/fake-expo-video';
import { createPickedVideo } from '@test/loops/fake-loop-media';
import { advanceTime, pressButton, renderApp } from '@test/render-app';
import { renderTv } from '@test/tv-display/render-tv';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { MAX_FREE_CLIP_MS } from './cut-scheduler';

async function renderLibrary(fileNames: string[], services = createTestServices()) {
  services.loopMedia.pickedVideos = fileNames.map(createPickedVideo);
  const app = await renderApp({ services, initialUrl: '/visualizer' });
  await pressButton('Add videos');
  return app;
}

async function renderLoopsOnTv(fileNames: string[]) {
  const { runtime } = await renderLibrary(fileNames);
  fireEvent.press(screen.getByRole('switch', { name: 'My loops' }));
  await renderTv(runtime);
}

function getClips() {
  const [next, current] = screen.getAllByTestId('video', { includeHiddenElements: true });
  return {
    next,
    nextPlayer: next.props.player as FakePlayer,
    currentPlayer: current.props.player as FakePlayer,
  };
}

describe('library', () => {
  it('renames a loop', async () => {
    await renderLibrary(['rain.mp4']);
    await pressButton(/rain/);
    fireEvent.changeText(screen.getByLabelText('Name'), 'Storm');
    await pressButton('Save');
    expect(screen.getByText('Storm')).toBeOnTheScreen();
  });

  it('refuses a blank name', async () => {
    await renderLibrary(['rain.mp4']);
    await pressButton(/rain/);
    fireEvent.changeText(screen.getByLabelText('Name'), '  ');
    await pressButton('Save');
    expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  });

  it('deletes a loop after confirmation', async () => {
    await renderLibrary(['rain.mp4']);
    await pressButton(/rain/);
    await pressButton('Delete loop');
    await pressButton('Delete');
    expect(screen.queryByText('rain')).toBeNull();
  });

  it('says when storage is full', async () => {
    const services = createTestServices();
    services.loopMedia.isStorageFull = true;
    await renderLibrary(['rain.mp4'], services);
    expect(screen.getByText(/isn’t enough free storage/)).toBeOnTheScreen();
  });

  it('says when a video is missing after a restart', async () => {
    const { services } = await renderLibrary(['rain.mp4']);
    screen.unmount();
    services.loopMedia.savedFileNames.clear();
    await renderApp({ services, initialUrl: '/visualizer' });
    expect(screen.getByText(/This video is missing/)).toBeOnTheScreen();
  });
});

describe('playback', () => {
  it('plays muted and shares the audio session', async () => {
    await renderLoopsOnTv(['rain.mp4']);
    expect(getClips().currentPlayer).toMatchObject({
      playing: true,
      muted: true,
      audioMixingMode: 'mixWithOthers',
    });
  });

  it('cuts to the preloaded player', async () => {
    await renderLoopsOnTv(['rain.mp4', 'snow.mp4']);
    const { next, nextPlayer } = getClips();
    fireEvent(next, 'firstFrameRender');
    await advanceTime(MAX_FREE_CLIP_MS);
    expect(getClips().currentPlayer).toBe(nextPlayer);
  });

  it('does not cut before the next clip has a frame', async () => {
    await renderLoopsOnTv(['rain.mp4', 'snow.mp4']);
    const { currentPlayer } = getClips();
    await advanceTime(MAX_FREE_CLIP_MS);
    expect(getClips().currentPlayer).toBe(currentPlayer);
  });

  it('falls back to the visualizer when the only loop fails', async () => {
    await renderLoopsOnTv(['rain.mp4']);
    act(() => getClips().currentPlayer.emitError());
    expect(screen.queryByTestId('loop-player', { includeHiddenElements: true })).toBeNull();
  });
});
