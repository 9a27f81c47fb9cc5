import type { VideoPlayer } from 'expo-video';

/** Android buffers on the Java heap, which a few players of 4K video exhaust with the defaults. */
const BUFFER_OPTIONS = { preferredForwardBufferDuration: 2, maxBufferBytes: 16 * 1024 * 1024 };

export function configurePlayer(player: VideoPlayer): void {
  player.muted = true;
  player.loop = true;
  player.audioMixingMode = 'mixWithOthers';
  player.bufferOptions = BUFFER_OPTIONS;
  // Otherwise AirPlay sends the bare video to the TV in place of the display.
  player.allowsExternalPlayback = false;
}
