import { runAlbumLookups } from './album-lookups';
import { createAudioPipeline } from './audio-pipeline';
import { createCapture } from './capture';
import type { AppPresence } from './devices/app-presence';
import type { Listening } from './listening';
import type { ListeningDependencies } from './listening-dependencies';
import { createNowPlayingStore } from './now-playing-store';
import { createPlayRecorder } from './play-recorder';
import { createSessionActions } from './session-actions';
import { createSessionStore, type SessionStore } from './session-store';
import { isLimitReached, selectNowPlaying } from './session/select-now-playing';
import { createSession, isEnrolling } from './session/session';

/** Buffers move the session on ten times a second; this timer does while the microphone is closed. */
const TICK_INTERVAL_MS = 500;

function keepScreenAwake(sessionStore: SessionStore, appPresence: AppPresence): () => void {
  let isKeptAwake = false;

  function setKeepAwake(isEnabled: boolean): void {
    if (isEnabled === isKeptAwake) return;
    isKeptAwake = isEnabled;
    appPresence
      .setKeepAwake(isEnabled)
      .catch((error: unknown) => console.warn(`setKeepAwake(${isEnabled}) failed`, error));
  }

  const unsubscribe = sessionStore.subscribe(() => {
    const session = sessionStore.getState();
    setKeepAwake(!session.isIdle || isEnrolling(session));
  });
  return () => {
    unsubscribe();
    setKeepAwake(false);
  };
}

/** Shows the refused album as soon as the quota allows it, such as after a purchase. */
function liftLimitWhenAllowed(
  sessionStore: SessionStore,
  quota: ListeningDependencies['quota'],
): () => void {
  // Deferred, because the quota also changes inside the claim for an album that replaces this one.
  return quota.subscribe(() => {
    void Promise.resolve().then(() => {
      const session = sessionStore.getState();
      if (session.record === null || !isLimitReached(session)) return;
      if (quota.claimRecord(session.record.albumId)) sessionStore.dispatch({ type: 'limitLifted' });
    });
  });
}

export function createListening(dependencies: ListeningDependencies): Listening {
  const { services, settings, albums, quota, history } = dependencies;
  const { mode, micOn } = settings.store.getState();
  const sessionStore = createSessionStore(createSession(mode, micOn), services.clock);
  const { dispatch } = sessionStore;
  const nowPlayingStore = createNowPlayingStore(sessionStore);
  const pipeline = createAudioPipeline(dependencies, sessionStore);
  const capture = createCapture(services.microphone, pipeline.push);
  const playRecorder = createPlayRecorder(sessionStore, history);

  function applySettings(): void {
    const { mode, micOn, hasCompletedOnboarding } = settings.store.getState();
    dispatch({ type: 'settingsChanged', mode, isMicOn: micOn });
    capture.setEnabled(micOn && hasCompletedOnboarding && services.appPresence.isInForeground());
  }

  function retryWhenOnline(isOnline: boolean): void {
    const { notFoundReason } = selectNowPlaying(sessionStore.getState());
    if (isOnline && notFoundReason === 'serverUnreachable') dispatch({ type: 'retryRequested' });
  }

  const timer = setInterval(() => dispatch({ type: 'tick' }), TICK_INTERVAL_MS);
  const unsubscribers = [
    capture.store.subscribe(({ isCapturing }) => {
      if (!isCapturing) pipeline.reset();
      dispatch({ type: isCapturing ? 'captureOpened' : 'captureClosed' });
    }),
    settings.store.subscribe(applySettings),
    services.appPresence.subscribe(applySettings),
    services.network.subscribe(retryWhenOnline),
    runAlbumLookups(sessionStore, albums),
    playRecorder.stop,
    liftLimitWhenAllowed(sessionStore, quota),
    keepScreenAwake(sessionStore, services.appPresence),
  ];
  applySettings();

  return {
    ...createSessionActions(sessionStore, quota, playRecorder),
    nowPlayingStore,
    microphoneStore: capture.store,
    levelStore: pipeline.levelStore,
    subscribeToAudio: pipeline.subscribe,
    requestMicrophoneAccess: capture.requestAccess,
    stop() {
      clearInterval(timer);
      capture.stop();
      unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
  };
}
