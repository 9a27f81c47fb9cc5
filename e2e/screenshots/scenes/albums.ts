import type { AppDriver, StubbedResponse } from '../app-driver';
import { getPressingId, playAlbum, RELEASE_IDS, type AlbumName } from '../states';
import type { SceneGroup } from './scene-group';

async function searchAlbums(app: AppDriver, text: string, response?: StubbedResponse) {
  if (response) await app.stubRequests(/^\/albums\/search/, response);
  await app.navigate('/album-picker');
  await app.page.getByRole('searchbox').fill(text);
}

const openAlbum = (app: AppDriver, name: AlbumName) =>
  app.navigate(`/album?id=${getPressingId(name)}`);

export const ALBUM_SCENES: SceneGroup = {
  name: 'album',
  scenes: {
    'picker-start': (app) => app.navigate('/album-picker'),
    async 'picker-pressings'(app) {
      await playAlbum(app);
      await app.press('Wrong album?');
      await app.waitForText(/\d tracks/);
    },
    async 'picker-results'(app) {
      await searchAlbums(app, 'stress');
      await app.waitForText(/8 tracks/);
    },
    async 'picker-loading'(app) {
      await searchAlbums(app, 'stress', 'pending');
      await app.page.getByLabel('Finding albums').waitFor();
    },
    async 'picker-empty'(app) {
      await searchAlbums(app, 'zzzz');
      await app.waitForText('No albums found');
    },
    async 'picker-offline'(app) {
      await searchAlbums(app, 'stress', 'offline');
      await app.waitForText('Try again');
    },
    async 'picker-failed'(app) {
      await searchAlbums(app, 'stress', 'serverError');
      await app.waitForText('Try again');
    },
    async details(app) {
      await openAlbum(app, 'unindexed');
      await app.waitForText('Hedgerow');
    },
    async 'long-names'(app) {
      await openAlbum(app, 'longNames');
      await app.waitForText('Candyfloss');
    },
    async loading(app) {
      await app.stubRequests(/^\/albums/, 'pending');
      await openAlbum(app, 'soul');
    },
    async offline(app) {
      await app.stubRequests(/^\/albums/, 'offline');
      await openAlbum(app, 'soul');
      await app.waitForText('Try again');
    },
  },
};

const navigateToNotes = (app: AppDriver, name: AlbumName) =>
  app.navigate(`/liner-notes?albumId=${getPressingId(name)}&sourceId=${RELEASE_IDS[name]}`);

async function openNotes(app: AppDriver, name: AlbumName) {
  await navigateToNotes(app, name);
  await app.page.getByRole('heading', { name: 'Songs' }).waitFor();
}

async function failNotes(app: AppDriver, response: StubbedResponse) {
  await app.stubRequests(/\/notes$/, response);
  await navigateToNotes(app, 'soul');
}

export const LINER_NOTES_SCENES: SceneGroup = {
  name: 'notes',
  scenes: {
    credits: (app) => openNotes(app, 'soul'),
    async story(app) {
      await openNotes(app, 'ambient');
      await app.page.getByRole('radio', { name: 'Story' }).click();
    },
    async pressing(app) {
      await openNotes(app, 'soul');
      await app.page.getByRole('radio', { name: 'Pressing' }).click();
    },
    async track(app) {
      await playAlbum(app);
      await app.press(/Apricot Light/);
      await app.waitForText(/^Songs$/);
    },
    'many-credits': (app) => openNotes(app, 'manyCredits'),
    japanese: (app) => openNotes(app, 'japanese'),
    'long-names': (app) => openNotes(app, 'longNames'),
    'no-art': (app) => openNotes(app, 'noArt'),
    async 'source-failed'(app) {
      const notes = await app.runtime.evaluate(
        ({ services }, id) =>
          services.api
            .GET('/albums/{id}/notes', { params: { path: { id } } })
            .then(({ data }) => data),
        getPressingId('soul'),
      );
      await failNotes(app, { ...notes, albumStory: null, unavailableSources: ['wikipedia'] });
      await app.waitForText('Some notes are missing');
    },
    async saved(app) {
      await openNotes(app, 'soul');
      await app.navigate('/');
      await app.runtime.evaluate(({ queryClient }) => queryClient.clear());
      await failNotes(app, 'offline');
      await app.waitForText(/Saved on this device/);
    },
    loading: (app) => failNotes(app, 'pending'),
    async offline(app) {
      await failNotes(app, 'offline');
      await app.waitForText('Try again');
    },
    async failed(app) {
      await failNotes(app, 'serverError');
      await app.waitForText('Try again');
    },
  },
};
