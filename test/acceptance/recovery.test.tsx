import { act, fireEvent, screen } from 'expo-router/testing-library';

import type { SessionStatus } from '@/features/listening/now-playing';

import { renderApp } from '../render-app';

it('shows the recovery screen after a render error, and the app again after "Try again"', async () => {
  const { runtime } = await renderApp();
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const { status } = runtime.listening.nowPlayingStore.getState();

  act(() => runtime.listening.nowPlayingStore.setState({ status: 'invalid' as SessionStatus }));
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  act(() => runtime.listening.nowPlayingStore.setState({ status }));
  fireEvent.press(screen.getByText('Try again'));

  expect(await screen.findByText('Drop the needle')).toBeOnTheScreen();
  consoleError.mockRestore();
});
