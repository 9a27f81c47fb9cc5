import { useStore } from 'zustand';

import { useRuntime } from '@/runtime/runtime-context';

import type { NowPlaying } from './now-playing';

export function useNowPlaying<Value>(selector: (nowPlaying: NowPlaying) => Value): Value {
  return useStore(useRuntime().listening.nowPlayingStore, selector);
}
