import { useState } from 'react';
import { View } from 'react-native';

type StatusListener = (event: { status: string }) => void;

function createFakePlayer(uri: string) {
  const statusListeners = new Set<StatusListener>();
  const player = {
    uri,
    playing: false,
    play: () => void (player.playing = true),
    pause: () => void (player.playing = false),
    addListener(_eventName: 'statusChange', listener: StatusListener) {
      statusListeners.add(listener);
      return { remove: () => statusListeners.delete(listener) };
    },
    emitError: () => statusListeners.forEach((listener) => listener({ status: 'error' })),
  };
  return player;
}

export type FakePlayer = ReturnType<typeof createFakePlayer>;

export function useVideoPlayer(uri: string, setUp: (player: FakePlayer) => void) {
  return useState(() => {
    const player = createFakePlayer(uri);
    setUp(player);
    return player;
  })[0];
}

/** Tests read the `player` prop and fire `firstFrameRender` on it. */
export function VideoView(props: object) {
  return <View testID="video" {...props} />;
}
