import { useStore } from 'zustand';

import { useSetting } from '@/features/settings/use-setting';
import { useRuntime } from '@/runtime/runtime-context';

import type { Loop, LoopSource, PlayableLoop } from './loop';

export function useLoops(): Loop[] {
  return useStore(useRuntime().loops.store, (state) => state.loops);
}

export function useLoopSource(id: string): LoopSource | undefined {
  return useStore(useRuntime().loops.sourceStore, (sources) => sources[id]);
}

export function usePlayableLoops(): PlayableLoop[] {
  const sources = useStore(useRuntime().loops.sourceStore);
  return useLoops().flatMap(({ id, durationMs }) => {
    const source = sources[id];
    return source?.status === 'ready' ? [{ id, uri: source.uri, durationMs }] : [];
  });
}

export function useIsShowingLoops(): boolean {
  const hasPlayableLoop = usePlayableLoops().length > 0;
  return useSetting('useLoops') && hasPlayableLoop;
}
