import { createStore, type StoreApi } from 'zustand';
import { shallow } from 'zustand/shallow';

import type { NowPlaying } from './now-playing';
import type { SessionStore } from './session-store';
import { selectNowPlaying } from './session/select-now-playing';

function reuseIfEqual<Value>(previous: Value, next: Value): Value {
  return shallow(previous, next) ? previous : next;
}

/** Mirrors the session. Unchanged parts keep their identity, so that screens do not re-render. */
export function createNowPlayingStore(sessionStore: SessionStore): StoreApi<NowPlaying> {
  const store = createStore<NowPlaying>(() => selectNowPlaying(sessionStore.getState()));
  sessionStore.subscribe(() => {
    const previous = store.getState();
    const next = selectNowPlaying(sessionStore.getState());
    const merged = {
      ...next,
      song: reuseIfEqual(previous.song, next.song),
      progress: reuseIfEqual(previous.progress, next.progress),
      otherAlbums: reuseIfEqual(previous.otherAlbums, next.otherAlbums),
    };
    store.setState(reuseIfEqual(previous, merged), true);
  });
  return store;
}
