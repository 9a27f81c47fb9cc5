import { createTestServices } from '@test/create-test-services';
import { buildAlbum } from '@test/factories';
import { advanceTime, pressButton, renderApp } from '@test/render-app';
import { renderTv, TV_SIZE } from '@test/tv-display/render-tv';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { useState } from 'react';

import type { ListeningMode } from '@/features/settings/settings-schema';

const album = buildAlbum();

async function renderConnectedApp(initialUrl?: string) {
  const services = createTestServices();
  services.server.addAlbum(album);
  services.externalDisplay.connect();
  return renderApp({ services, initialUrl });
}

async function renderPlayingTv(mode: ListeningMode) {
  const { runtime } = await renderConnectedApp();
  act(() => {
    runtime.settings.update({ mode });
    runtime.listening.startTrack(album, 2);
  });
  return { runtime, tv: await renderTv(runtime) };
}

/** Reanimated's mock creates a new shared value in every render. */
function keepSharedValuesAcrossRenders() {
  const reanimated = jest.requireMock('react-native-reanimated');
  const createSharedValue = reanimated.useSharedValue;
  jest.spyOn(reanimated, 'useSharedValue').mockImplementation(function useStableSharedValue(value) {
    return useState(() => createSharedValue(value))[0];
  });
}

afterEach(() => jest.restoreAllMocks());

describe('connection', () => {
  it('presents on a screen that is connected at launch', async () => {
    const { services } = await renderConnectedApp();
    expect(services.externalDisplay.isPresenting()).toBe(true);
  });

  it('presents when mirroring starts', async () => {
    const { services } = await renderApp();
    await act(async () => services.externalDisplay.connect());
    expect(services.externalDisplay.isPresenting()).toBe(true);
  });

  it('dismisses the display on "Stop TV"', async () => {
    const { services } = await renderConnectedApp();
    await pressButton('Stop TV');
    expect(services.externalDisplay.isPresenting()).toBe(false);
  });

  it('returns the display to the device on a disconnect', async () => {
    const { services } = await renderConnectedApp();
    await act(async () => services.externalDisplay.disconnect());
    expect(screen.getByTestId('tv-display')).toBeOnTheScreen();
  });

  it('stays on the current screen when an unused TV disconnects', async () => {
    const { services } = await renderConnectedApp();
    await pressButton('Stop TV');
    await act(async () => services.externalDisplay.disconnect());
    expect(screen.queryByTestId('tv-display')).toBeNull();
  });

  it('explains mirroring when no screen is connected', async () => {
    await renderApp();
    await pressButton('Show on TV');
    expect(screen.getByText(/Screen Mirroring|Screen Cast/)).toBeOnTheScreen();
  });

  it('offers full screen on the device when no screen is connected', async () => {
    await renderApp();
    await pressButton('Show on TV');
    await pressButton('Full screen on this device');
    expect(screen.getByTestId('tv-display')).toBeOnTheScreen();
  });

  it('leaves full screen on the device when a TV connects', async () => {
    const { services } = await renderApp({ initialUrl: '/tv' });
    await act(async () => services.externalDisplay.connect());
    expect(screen.queryByTestId('tv-display')).toBeNull();
  });
});

describe('display', () => {
  it('highlights the current track', async () => {
    const { tv } = await renderPlayingTv('vinyl');
    expect(within(tv.getByTestId('tv-current-track')).getByText('Low Tide')).toBeOnTheScreen();
  });

  it('shows the credits of the current track', async () => {
    const { tv } = await renderPlayingTv('vinyl');
    expect(tv.getByText('Mara Quill')).toBeOnTheScreen();
  });

  it('lists only the current side in vinyl mode', async () => {
    const { tv } = await renderPlayingTv('vinyl');
    expect(tv.queryByText('Night Watch')).toBeNull();
  });

  it('lists the whole album in CD mode', async () => {
    const { tv } = await renderPlayingTv('cd');
    expect(tv.getByText('Night Watch')).toBeOnTheScreen();
  });

  it('has no track list in radio mode', async () => {
    const { tv } = await renderPlayingTv('radio');
    expect(tv.queryByTestId('tv-track-list')).toBeNull();
  });

  it('shows at once that the remote turned the microphone off', async () => {
    const { tv, runtime } = await renderPlayingTv('vinyl');
    await act(async () => runtime.settings.update({ micOn: false }));
    expect(tv.getByText('Mic off')).toBeOnTheScreen();
  });

  it('shows which side is about to be learned', async () => {
    const { runtime } = await renderConnectedApp();
    const tv = await renderTv(runtime);
    await act(async () => runtime.enrollment.learnSide({ album, side: album.sides[1] }));
    expect(tv.getByText('Ready to learn side B')).toBeOnTheScreen();
  });

  it('shifts static elements after a minute', async () => {
    const { runtime } = await renderConnectedApp();
    const tv = await renderTv(runtime);
    const initialStyle = tv.getByTestId('burn-in-shift').props.style;
    await advanceTime(60_000);
    expect(tv.getByTestId('burn-in-shift').props.style).not.toEqual(initialStyle);
  });

  it('shows a mosaic of played covers when idle', async () => {
    const { runtime } = await renderConnectedApp();
    for (const artUrl of ['/artwork/1', '/artwork/2', '/artwork/3']) {
      const song = { trackTitle: 'Low Tide', artist: album.artist, albumTitle: album.title };
      const play = { ...song, albumId: album.id, sourceId: album.sourceId, artUrl };
      await act(() => runtime.history.recordPlay({ ...play, playedAt: Date.now(), mode: 'vinyl' }));
    }
    const tv = await renderTv(runtime);
    expect(tv.getByTestId('cover-mosaic')).toBeOnTheScreen();
  });
});

it('acceptance check 11: the TV notes are at 50% when the remote is scrolled halfway', async () => {
  keepSharedValuesAcrossRenders();
  const { runtime } = await renderConnectedApp(
    `/liner-notes?albumId=${album.id}&sourceId=${album.sourceId}`,
  );
  await advanceTime(100);
  const remoteScrollView = screen.getByTestId('liner-notes-scroll');
  const tv = await renderTv(runtime);
  const tvScrollRange = 4000;

  const nativeEvent = {
    contentOffset: { y: 1000 },
    contentSize: { height: 2800 },
    layoutMeasurement: { height: 800 },
  };

  // fireEvent reaches only the root that was rendered last.
  act(() => remoteScrollView.props.onScroll({ nativeEvent }));
  // Reanimated's mock computes styles only in a render, which this layout event causes.
  fireEvent(tv.getByTestId('tv-liner-notes'), 'layout', {
    nativeEvent: { layout: { height: TV_SIZE.height + tvScrollRange } },
  });

  expect(tv.getByTestId('tv-liner-notes')).toHaveStyle({
    transform: [{ translateY: -tvScrollRange / 2 }],
  });
});
