import { useStore } from 'zustand';

import { useRuntime } from '@/runtime/runtime-context';

import type { TvDisplayState } from './create-tv-display';

export function useTvDisplay<Value>(selector: (state: TvDisplayState) => Value): Value {
  return useStore(useRuntime().tvDisplay.store, selector);
}
