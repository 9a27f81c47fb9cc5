import { act, fireEvent, screen } from 'expo-router/testing-library';

import { createTestServices } from '../create-test-services';
import { buildAlbum, buildCredit, buildLinerNotes } from '../factories';
import { createErrorResponse } from '../fake-server';
import { advanceTime, renderApp } from '../render-app';

const ALBUM = buildAlbum();
const NOTES_URL = '/liner-notes?albumId=master-1&sourceId=11';

async function openNotes(notesOverrides = {}) {
  const services = createTestServices();
  services.server.addAlbum(ALBUM, buildLinerNotes(ALBUM, notesOverrides));
  return renderApp({ services, initialUrl: NOTES_URL });
}

async function playAlbum() {
  const services = createTestServices();
  services.server.addAlbum(ALBUM);
  const { runtime } = await renderApp({ services });
  await act(async () => runtime.listening.startTrack(ALBUM, 1));
  await advanceTime(0);
  return { runtime, services };
}

describe('offline', () => {
  it('acceptance check 12: shows the notes of a played album, with the date they were saved', async () => {
    const { runtime, services } = await playAlbum();
    screen.unmount();
    runtime.stop();
    services.server.isOnline = false;

    await renderApp({ services, initialUrl: NOTES_URL });

    expect(await screen.findByText(/Recorded in a boathouse/)).toBeOnTheScreen();
    expect(screen.getByText('Saved on this device on 20 May 2027')).toBeOnTheScreen();
  });

  it('acceptance check 12: shows "Notes unavailable offline" for an uncached album', async () => {
    const services = createTestServices();
    services.server.isOnline = false;

    await renderApp({ services, initialUrl: NOTES_URL });

    expect(await screen.findByText('Notes unavailable offline')).toBeOnTheScreen();
  });
});

it('opens the notes at the track that was tapped', async () => {
  await playAlbum();

  fireEvent.press(screen.getByText('Lantern'));
  await advanceTime(0);

  expect(screen).toHavePathname('/liner-notes');
  expect(screen).toHaveSearchParams({ albumId: 'master-1', sourceId: '11', trackPosition: '3' });
});

it('offers a shortcut to each section that has content', async () => {
  await openNotes({ albumStory: null });

  expect(await screen.findByRole('radio', { name: 'Credits' })).toBeChecked();
  expect(screen.queryByRole('radio', { name: 'Story' })).not.toBeOnTheScreen();
});

it('shows a heading for each credit group that has credits', async () => {
  await openNotes({
    credits: [
      buildCredit(),
      buildCredit({ name: 'Ivo Lane', group: 'engineer', role: 'Mixed By' }),
    ],
  });

  await screen.findByText('Performers');
  expect(
    screen
      .getAllByText(/^(Performers|Writers|Producers|Engineers)$/)
      .map((text) => text.props.children),
  ).toEqual(['Performers', 'Engineers']);
});

it('names the source that failed', async () => {
  await openNotes({ albumStory: null, unavailableSources: ['wikipedia'] });

  expect(await screen.findByText('The stories didn’t load from Wikipedia.')).toBeOnTheScreen();
});

it('renders link syntax in a story as text', async () => {
  await openNotes({ albumStory: '[Listen](https://example.com)' });

  expect(await screen.findByText('[Listen](https://example.com)')).toBeOnTheScreen();
});

it('loads the notes on "Try again" after a server error', async () => {
  const services = createTestServices();
  services.server.setRoute('GET /albums/release-11/notes', () => createErrorResponse(502));
  await renderApp({ services, initialUrl: NOTES_URL });
  services.server.addAlbum(ALBUM);

  fireEvent.press(await screen.findByText('Try again'));

  expect(await screen.findByText(/Recorded in a boathouse/)).toBeOnTheScreen();
});
