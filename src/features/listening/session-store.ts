import { createStore, type StoreApi } from 'zustand';

import type { Clock } from '@/lib/clock';

import { reduceSession } from './session/reduce-session';
import type { Session } from './session/session';
import type { SessionEvent } from './session/session-event';

export interface SessionStore extends Pick<StoreApi<Session>, 'getState' | 'subscribe'> {
  /** Applies `event` at the clock's current time. */
  dispatch(event: SessionEvent): void;
}

export function createSessionStore(initialSession: Session, clock: Clock): SessionStore {
  const { getState, setState, subscribe } = createStore<Session>(() => initialSession);
  return {
    getState,
    subscribe,
    dispatch: (event) => setState(reduceSession(getState(), { ...event, atMs: clock.now() }), true),
  };
}
