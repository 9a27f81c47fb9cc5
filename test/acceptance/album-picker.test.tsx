import { act, fireEvent, screen } from 'expo-router/testing-library';

import type { Album } from '@/lib/api/api-types';

import { createTestServices, type TestServices } from '../create-test-services';
import { buildAlbum, buildAlbumSummary, buildSide } from '../factories';
import { advanceTime, renderApp } from '../render-app';

const ALBUM = buildAlbum();
const REISSUE = buildAlbum({
  sourceId: 12,
  label: 'Second Wind',
  sides: [buildSide('A', ['First Ferry']), buildSide('B', ['Low Tide', 'Lantern'], 2)],
});

const buildAlbumList = (albums: Album[]) => ({
  results: albums.map(buildAlbumSummary),
  nextPage: null,
  isPartial: false,
  attribution: null,
});

function createServices(searchResults = [ALBUM]) {
  const services = createTestServices();
  [REISSUE, ALBUM].forEach((album) => services.server.addAlbum(album));
  services.server.setRoute('GET /albums/master-1/pressings', () =>
    buildAlbumList([ALBUM, REISSUE]),
  );
  services.server.setRoute('GET /albums/search', () => buildAlbumList(searchResults));
  return services;
}

async function searchAlbums(services: TestServices) {
  const app = await renderApp({ services });
  fireEvent.press(screen.getByText('Find an album'));
  fireEvent.changeText(await screen.findByRole('searchbox'), 'harbour');
  await advanceTime(1000);
  return app;
}

describe('choosing another pressing', () => {
  async function chooseReissue() {
    const { runtime } = await renderApp({ services: createServices() });
    await act(async () => runtime.listening.startTrack(ALBUM, 2));
    fireEvent.press(screen.getByText('Wrong album?'));
    fireEvent.press(await screen.findByText(/Second Wind/));
    await advanceTime(1000);
    return runtime;
  }

  it('shows the current track on that pressing’s side', async () => {
    await chooseReissue();

    expect(screen.getByText('Side B · Track 1 of 2')).toBeOnTheScreen();
  });

  it('is remembered for the next match', async () => {
    const runtime = await chooseReissue();

    expect((await runtime.albums.loadAlbum({ albumId: 'master-1', sourceId: 11 })).sourceId).toBe(
      12,
    );
  });
});

it('replaces the play when "Wrong album?" leads to an album without the song', async () => {
  const otherAlbum = buildAlbum({
    id: 'master-3',
    sourceId: 33,
    title: 'Last Orders',
    sides: [buildSide('A', ['Encore'])],
  });
  const services = createServices([otherAlbum]);
  services.server.addAlbum(otherAlbum);
  const { runtime } = await renderApp({ services });
  await act(async () => runtime.listening.startTrack(ALBUM, 2));

  fireEvent.press(screen.getByText('Wrong album?'));
  fireEvent.changeText(await screen.findByRole('searchbox'), 'orders');
  await advanceTime(1000);
  fireEvent.press(await screen.findByText('Last Orders'));
  fireEvent.press(await screen.findByText('Encore'));
  await advanceTime(1000);

  const { plays } = await runtime.history.listPlays({ limit: 10 });
  expect(plays).toMatchObject([{ trackTitle: 'Encore' }]);
});

describe('search', () => {
  it('starts the bar at the track that the user taps', async () => {
    await searchAlbums(createServices());

    fireEvent.press(await screen.findByText('Harbour Lights'));
    fireEvent.press(await screen.findByText('Lantern'));
    await advanceTime(0);

    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 67 });
  });

  it('leads from Not found to the sides to learn', async () => {
    const { runtime } = await renderApp({ services: createServices() });
    runtime.listening.stop();
    const notFound = { status: 'notFound', notFoundReason: 'noMatch' } as const;
    act(() => runtime.listening.nowPlayingStore.setState(notFound));

    fireEvent.press(screen.getByText('Learn this record'));
    fireEvent.changeText(await screen.findByRole('searchbox'), 'harbour');
    await advanceTime(1000);
    fireEvent.press(await screen.findByText('Harbour Lights'));

    expect(await screen.findByText('Learn side A')).toBeOnTheScreen();
  });

  it('offers to type in an album that it does not find', async () => {
    await searchAlbums(createServices([]));

    expect(await screen.findByText('Type in an album')).toBeOnTheScreen();
  });

  it('says that the device is offline', async () => {
    const services = createServices();
    services.server.isOnline = false;

    await searchAlbums(services);

    expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
  });
});
