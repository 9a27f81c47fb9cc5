import type { MicrophoneAccess } from '../../../src/features/listening/listening';
import type { AppDriver } from '../app-driver';
import { endSide, expireTrial, NO_SONG, playAlbum, setNowPlaying } from '../states';
import type { SceneGroup } from './scene-group';

const setMicrophoneAccess = (app: AppDriver, access: MicrophoneAccess) =>
  app.runtime.evaluate(
    ({ listening }, value) => listening.microphoneStore.setState({ access: value }),
    access,
  );

async function turnMicrophoneOff(app: AppDriver) {
  await app.updateSettings({ micOn: false });
  await setNowPlaying(app, { status: 'micOff' });
}

/** Now Playing without a song. */
export const SESSION_SCENES: SceneGroup = {
  name: 'session',
  scenes: {
    idle: (app) => setNowPlaying(app, { status: 'idle' }),
    'idle-cd': (app) => app.updateSettings({ mode: 'cd' }),
    'idle-radio': (app) => app.updateSettings({ mode: 'radio' }),
    listening: (app) => setNowPlaying(app, { status: 'listening' }),
    identifying: (app) => setNowPlaying(app, { status: 'identifying' }),
    'not-found': (app) => setNowPlaying(app, { status: 'notFound', notFoundReason: 'noMatch' }),
    offline: (app) =>
      setNowPlaying(app, { status: 'notFound', notFoundReason: 'serverUnreachable' }),
    'mic-off': turnMicrophoneOff,
    'too-quiet': (app) =>
      app.runtime.evaluate(({ listening }) =>
        listening.levelStore.setState({ levelDb: -54, isTooQuiet: true }),
      ),
    'permission-undetermined': (app) => setMicrophoneAccess(app, 'undetermined'),
    'permission-denied': (app) => setMicrophoneAccess(app, 'denied'),
    'mic-unavailable': (app) => setMicrophoneAccess(app, 'unavailable'),
    async 'between-sides'(app) {
      await playAlbum(app);
      await setNowPlaying(app, { ...NO_SONG, status: 'idle' });
    },
    async flipped(app) {
      await playAlbum(app);
      await setNowPlaying(app, { ...NO_SONG, status: 'idle', isAwaitingFlip: true });
    },
    async 'limit-reached'(app) {
      await expireTrial(app, 3);
      await setNowPlaying(app, { status: 'limitReached' });
      await app.press('Close');
    },
    'tv-help': (app) => app.press('Show on TV'),
  },
};

export const NOW_PLAYING_SCENES: SceneGroup = {
  name: 'now-playing',
  scenes: {
    vinyl: (app) => playAlbum(app),
    cd: (app) => playAlbum(app, 'ambient', { mode: 'cd' }),
    radio: (app) => playAlbum(app, 'manyCredits', { mode: 'radio' }),
    playlist: (app) => playAlbum(app, 'unindexed', { mode: 'playlist' }),
    japanese: (app) => playAlbum(app, 'japanese'),
    'long-names': (app) => playAlbum(app, 'longNames', { trackIndex: 0 }),
    'no-art': (app) => playAlbum(app, 'noArt', { trackIndex: 0 }),
    'no-durations': (app) => playAlbum(app, 'noDurations'),
    async 'triple-lp'(app) {
      await playAlbum(app, 'tripleLp');
      await app.scrollToText(/^Side A$/);
    },
    'side-ended': endSide,
    async 'mic-off'(app) {
      await playAlbum(app, 'ambient');
      await turnMicrophoneOff(app);
    },
    async 'not-found'(app) {
      await playAlbum(app);
      await setNowPlaying(app, { status: 'notFound', notFoundReason: 'noMatch' });
    },
    async 'lookup-failed'(app) {
      await playAlbum(app);
      const noAlbum = { album: null, side: null, track: null, nextSide: null };
      await setNowPlaying(app, { ...noAlbum, hasAlbumLookupFailed: true });
    },
  },
};
