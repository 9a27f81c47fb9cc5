import type { AppDriver } from '../app-driver';
import { playAlbum, recordPlays } from '../states';
import type { SceneGroup } from './scene-group';

async function openHistory(app: AppDriver) {
  await recordPlays(app);
  await app.navigate('/history');
  await app.waitForText('Today');
}

async function startEditing(app: AppDriver) {
  await openHistory(app);
  // Wide screens have no Edit button: they always show its controls.
  if (await app.page.getByRole('button', { name: 'Edit' }).isVisible()) await app.press('Edit');
}

export const HISTORY_SCENES: SceneGroup = {
  name: 'history',
  scenes: {
    async empty(app) {
      await app.navigate('/history');
      await app.waitForText('Nothing played yet');
    },
    async plays(app) {
      await playAlbum(app);
      await openHistory(app);
    },
    async loading(app) {
      await app.runtime.evaluate(({ history }) => {
        history.listPlays = () => new Promise(() => {});
      });
      await app.navigate('/history');
    },
    async failed(app) {
      await app.runtime.evaluate(({ history }) => {
        history.listPlays = () => Promise.reject(new Error('Stubbed failure.'));
      });
      await app.navigate('/history');
      await app.waitForText('Try again');
    },
    editing: startEditing,
    async 'clear-all'(app) {
      await startEditing(app);
      await app.press('Clear all');
    },
    async 'no-matches'(app) {
      await openHistory(app);
      await app.page.getByRole('searchbox').fill('zzzz');
      await app.waitForText('No matching plays');
    },
  },
};
