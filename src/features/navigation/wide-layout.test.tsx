import { buildAlbum } from '@test/factories';
import { advanceTime, pressButton, renderApp } from '@test/render-app';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';

const PORTRAIT = { width: 390, height: 844, scale: 3, fontScale: 1 };
const LANDSCAPE = { ...PORTRAIT, width: 844, height: 390 };

async function openSettingsWhilePlaying(window: typeof PORTRAIT) {
  Dimensions.set({ window });
  const { runtime } = await renderApp({ initialUrl: '/settings' });
  await act(async () => runtime.listening.startTrack(buildAlbum(), 1));
  await advanceTime(0);
}

it('changes the tab from the rail', async () => {
  await openSettingsWhilePlaying(LANDSCAPE);
  fireEvent.press(screen.getByRole('tab', { name: 'Now Playing' }));
  expect(screen).toHavePathname('/');
});

it('opens Now Playing from the mini player in the header', async () => {
  await openSettingsWhilePlaying(LANDSCAPE);
  await pressButton(/^Now playing:/);
  expect(screen).toHavePathname('/');
});

it('keeps a confirmation open through a rotation', async () => {
  await openSettingsWhilePlaying(PORTRAIT);
  await pressButton('Delete all data');

  act(() => Dimensions.set({ window: LANDSCAPE }));

  expect(screen.getByRole('button', { name: 'Delete everything' })).toBeOnTheScreen();
});
