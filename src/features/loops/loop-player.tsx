import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { FIXED_COLORS } from '@/constants/colors';
import { useRuntime } from '@/runtime/runtime-context';

import { getClip } from './clip';
import { ClipView } from './clip-view';
import { startCutScheduler } from './cut-scheduler';
import { usePlayableLoops } from './use-loops';

/** Two clips are mounted at a time, and each can report its first frame more than once. */
const READY_KEY_LIMIT = 8;

/** Fills its parent with the user's loops. The next clip waits, loaded, under the current one. */
export function LoopPlayer({ isPaused = false }: { isPaused?: boolean }): ReactElement {
  const { audioAnalysis, loops, services } = useRuntime();
  const playableLoops = usePlayableLoops();
  const isMotionReduced = useReducedMotion();
  const [clipIndex, setClipIndex] = useState(0);
  const [readyClipKeys, setReadyClipKeys] = useState<string[]>([]);
  const currentClip = playableLoops.length > 0 ? getClip(playableLoops, clipIndex) : null;
  const nextClip = playableLoops.length > 0 ? getClip(playableLoops, clipIndex + 1) : null;

  function markReady(clipKey: string): void {
    setReadyClipKeys((keys) => [...keys.slice(-READY_KEY_LIMIT), clipKey]);
  }

  const tryCut = useEffectEvent(() => {
    const isNextClipReady = nextClip !== null && readyClipKeys.includes(nextClip.key);
    if (isNextClipReady) setClipIndex(clipIndex + 1);
    return isNextClipReady;
  });

  useEffect(() => {
    if (isPaused) return;
    return startCutScheduler({
      audioAnalysis,
      clock: services.clock,
      isMotionReduced,
      tryCut: () => tryCut(),
    });
  }, [audioAnalysis, services.clock, isPaused, isMotionReduced]);

  return (
    <View aria-hidden testID="loop-player" style={styles.player}>
      {[nextClip, currentClip].map(
        (clip) =>
          clip && (
            <ClipView
              key={clip.key}
              clip={clip}
              isPlaying={clip === currentClip && !isPaused}
              onReady={() => markReady(clip.key)}
              onError={() => loops.markUnplayable(clip.loop.id)}
            />
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  player: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    backgroundColor: FIXED_COLORS.black,
  },
});
