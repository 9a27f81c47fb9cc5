import path from 'node:path';

import type { AppDriver } from '../app-driver';
import { TV_SIZES } from '../sizes';
import { endSide, playAlbum, recordPlays, setNowPlaying } from '../states';
import type { Scene, SceneGroup } from './scene-group';

const VIDEO_PATH = path.join(__dirname, '../../fixtures/sunset.webm');
/** The visualizer has no event for its first frames, which software rendering makes slow. */
const FIRST_FRAMES_MS = 4000;

async function openVisualizerRoute(app: AppDriver, route: string) {
  await app.navigate(route);
  await app.page.waitForTimeout(FIRST_FRAMES_MS);
}

async function addLoop(app: AppDriver) {
  await app.navigate('/visualizer');
  await app.scrollToText('Add videos');
  const chooser = app.page.waitForEvent('filechooser');
  await app.press('Add videos');
  await (await chooser).setFiles(VIDEO_PATH);
  await app.waitForText('sunset');
}

export const VISUALIZER_SCENES: SceneGroup = {
  name: 'visualizer',
  scenes: {
    async styles(app) {
      await playAlbum(app);
      await openVisualizerRoute(app, '/visualizer');
      await app.page.getByRole('radio').locator('img').first().waitFor();
      await app.page.waitForTimeout(FIRST_FRAMES_MS);
    },
    async 'full-screen'(app) {
      await playAlbum(app, 'ambient');
      await openVisualizerRoute(app, '/visualizer-full-screen');
    },
    loops: addLoop,
    async 'edit-loop'(app) {
      await addLoop(app);
      await app.press(/sunset/);
    },
  },
  refreshers: {
    async 'full-screen'(app) {
      await app.page.getByRole('button', { name: 'Previous style' }).focus();
      await app.page.getByRole('button', { name: 'Previous style' }).blur();
    },
    loops: (app) => app.scrollToText('Add videos'),
  },
};

const showOnTv =
  (reachState: Scene): Scene =>
  async (app) => {
    await reachState(app);
    await openVisualizerRoute(app, '/tv');
  };

export const TV_SCENES: SceneGroup = {
  name: 'tv',
  sizes: TV_SIZES,
  schemes: ['dark'],
  scenes: {
    vinyl: showOnTv((app) => playAlbum(app)),
    cd: showOnTv((app) => playAlbum(app, 'tripleLp', { mode: 'cd' })),
    radio: showOnTv((app) => playAlbum(app, 'japanese', { mode: 'radio' })),
    'long-names': showOnTv((app) => playAlbum(app, 'longNames', { trackIndex: 0 })),
    'no-art': showOnTv((app) => playAlbum(app, 'noArt', { trackIndex: 0 })),
    'side-ended': showOnTv(endSide),
    listening: showOnTv((app) => setNowPlaying(app, { status: 'listening' })),
    identifying: showOnTv(async (app) => {
      await app.updateSettings({ mode: 'radio' });
      await setNowPlaying(app, { status: 'identifying' });
    }),
    'not-found': showOnTv((app) => setNowPlaying(app, { status: 'notFound' })),
    'limit-reached': showOnTv(async (app) => {
      await setNowPlaying(app, { status: 'limitReached' });
      await app.press('Close');
    }),
    idle: showOnTv(recordPlays),
    notes: showOnTv(async (app) => {
      const { id: albumId, sourceId } = await playAlbum(app);
      await app.runtime.evaluate(
        ({ linerNotes }, openAlbum) => linerNotes.remoteStore.setState({ openAlbum }),
        { albumId, sourceId },
      );
    }),
  },
};

/** The TV display on the device's own screen. */
export const FULL_SCREEN_SCENES: SceneGroup = {
  name: 'full-screen',
  schemes: ['dark'],
  scenes: { vinyl: TV_SCENES.scenes.vinyl, idle: TV_SCENES.scenes.idle },
};
