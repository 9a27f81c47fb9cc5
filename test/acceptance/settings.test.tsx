import { act, fireEvent, screen } from 'expo-router/testing-library';

import { buildNewPlay, listTrackTitles } from '../history/test-history';
import { advanceTime, renderApp } from '../render-app';

describe('Delete all data', () => {
  async function deleteAllData({ isOnline = true, settings = {} } = {}) {
    const { runtime, services } = await renderApp({ initialUrl: '/settings', settings });
    services.server.isOnline = isOnline;
    services.server.setRoute('DELETE /sync', () => new Response(null, { status: 204 }));
    await act(() => runtime.history.recordPlay(buildNewPlay({ trackTitle: 'Lantern' })));

    fireEvent.press(screen.getByText('Delete all data'));
    fireEvent.press(screen.getByText('Delete everything'));
    await advanceTime(100);
    return { runtime, services };
  }

  it('empties the history', async () => {
    const { runtime } = await deleteAllData();

    expect(await listTrackTitles(runtime.history)).toEqual([]);
  });

  it('deletes the server’s copy', async () => {
    const { services } = await deleteAllData();

    expect(services.server.requests).toContain('DELETE /sync');
  });

  it('keeps the start of the trial', async () => {
    const firstLaunchAt = '2027-01-01T00:00:00.000Z';

    const { runtime } = await deleteAllData({ settings: { firstLaunchAt } });

    expect(runtime.settings.store.getState().firstLaunchAt).toBe(firstLaunchAt);
  });

  it('does not turn the microphone on', async () => {
    const { services } = await deleteAllData({ settings: { micOn: false } });

    expect(services.microphone.isOpen()).toBe(false);
  });

  it('deletes nothing and says so when the server is unreachable', async () => {
    const { runtime } = await deleteAllData({ isOnline: false });

    expect(screen.getByText(/nothing on this device was deleted/)).toBeOnTheScreen();
    expect(await listTrackTitles(runtime.history)).toEqual(['Lantern']);
  });
});

it('keeps the chosen mode across a restart', async () => {
  const { runtime, services } = await renderApp({ initialUrl: '/settings' });
  fireEvent.press(screen.getByRole('radio', { name: 'Radio' }));
  screen.unmount();
  runtime.stop();

  await renderApp({ services, initialUrl: '/settings' });

  expect(screen.getByRole('radio', { name: 'Radio' })).toBeChecked();
});
