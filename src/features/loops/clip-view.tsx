import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView, type VideoPlayer } from 'expo-video';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Clip } from './clip';
import { configurePlayer } from './configure-player';

interface ClipViewProps {
  clip: Clip;
  isPlaying: boolean;
  onReady(): void;
  onError(): void;
}

function seekPlayer(player: VideoPlayer, seconds: number): void {
  player.currentTime = seconds;
}

export function ClipView({ clip, isPlaying, onReady, onError }: ClipViewProps): ReactElement {
  const player = useVideoPlayer(clip.loop.uri, configurePlayer);
  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') onError();
  });
  // An effect, because on desktop the player has no video element until the view has mounted.
  useEffect(() => seekPlayer(player, clip.startSeconds), [player, clip.startSeconds]);
  useEffect(() => {
    if (isPlaying) player.play();
    else player.pause();
  }, [player, isPlaying]);

  return (
    <VideoView
      player={player}
      contentFit="cover"
      nativeControls={false}
      allowsVideoFrameAnalysis={false}
      playsInline
      // Android's default SurfaceView cannot overlap another.
      surfaceType="textureView"
      onFirstFrameRender={onReady}
      style={styles.video}
    />
  );
}

const styles = StyleSheet.create({
  video: { position: 'absolute', width: '100%', height: '100%' },
});
