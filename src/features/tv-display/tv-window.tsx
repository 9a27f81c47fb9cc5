import { use, useEffect, useState, useSyncExternalStore, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { FIXED_COLORS } from '@/constants/colors';
import { RADIUS, SPACE } from '@/constants/layout';
import { TEXT_VARIANTS } from '@/constants/typography';
import type { Runtime } from '@/runtime/create-runtime';

import { TvRoot } from './tv-root';
import { useTvShortcut } from './use-tv-shortcut';

const HINT_DURATION_MS = 8000;

function subscribeToFullscreen(onChange: () => void): () => void {
  document.addEventListener('fullscreenchange', onChange);
  return () => document.removeEventListener('fullscreenchange', onChange);
}

async function toggleFullscreen(): Promise<void> {
  await (document.fullscreenElement === null
    ? document.documentElement.requestFullscreen()
    : document.exitFullscreen());
}

/** The desktop's TV window. Browsers remove its title bar only after a click or key press in it. */
export function TvWindow({ runtimePromise }: { runtimePromise: Promise<Runtime> }): ReactElement {
  const isFullscreen = useSyncExternalStore(
    subscribeToFullscreen,
    () => document.fullscreenElement !== null,
  );
  const [isHintVisible, setIsHintVisible] = useState(true);
  useTvShortcut(use(runtimePromise).tvDisplay.toggle);

  useEffect(() => {
    const timer = setTimeout(() => setIsHintVisible(false), HINT_DURATION_MS);
    const listenerController = new AbortController();
    const { signal } = listenerController;
    window.addEventListener('click', toggleFullscreen, { signal });
    window.addEventListener('keydown', (event) => event.key === 'f' && toggleFullscreen(), {
      signal,
    });
    return () => {
      clearTimeout(timer);
      listenerController.abort();
    };
  }, []);

  return (
    <div
      style={{ display: 'flex', flex: 1, minWidth: 0, cursor: isFullscreen ? 'none' : 'default' }}
    >
      <TvRoot runtimePromise={runtimePromise} />
      {isHintVisible && !isFullscreen && (
        <View style={styles.hintRow}>
          <Text style={styles.hint}>Press F for full screen, or T to close</Text>
        </View>
      )}
    </div>
  );
}

const styles = StyleSheet.create({
  hintRow: { position: 'absolute', top: SPACE.md, left: 0, right: 0, alignItems: 'center' },
  hint: {
    ...TEXT_VARIANTS.section,
    color: FIXED_COLORS.white,
    backgroundColor: FIXED_COLORS.toast,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.pill,
  },
});
