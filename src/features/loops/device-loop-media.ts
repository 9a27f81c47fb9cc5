import { Directory, File, Paths } from 'expo-file-system';
import { createVideoPlayer, type VideoPlayer } from 'expo-video';

import {
  INSPECTION_TIMEOUT_MS,
  THUMBNAIL_POSITION_RATIO,
  THUMBNAIL_WIDTH,
  type LoopMedia,
  type VideoInfo,
} from './loop-media';
import { pickVideos } from './pick-videos';

/** Resolves to false on a player error or after INSPECTION_TIMEOUT_MS. */
function waitUntilReady(player: VideoPlayer): Promise<boolean> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(false), INSPECTION_TIMEOUT_MS);
    player.addListener('statusChange', ({ status }) => {
      if (status !== 'readyToPlay' && status !== 'error') return;
      clearTimeout(timer);
      resolve(status === 'readyToPlay');
    });
  });
}

async function inspectVideo(uri: string): Promise<VideoInfo | null> {
  const player = createVideoPlayer(null);
  try {
    player.muted = true;
    player.audioMixingMode = 'mixWithOthers';
    player.allowsExternalPlayback = false;
    const [isReady] = await Promise.all([waitUntilReady(player), player.replaceAsync(uri)]);
    if (!isReady) return null;
    const [thumbnail] = await player.generateThumbnailsAsync(
      [player.duration * THUMBNAIL_POSITION_RATIO],
      { maxWidth: THUMBNAIL_WIDTH },
    );
    return thumbnail === undefined ? null : { durationMs: player.duration * 1000, thumbnail };
  } catch (error) {
    console.warn(`Could not decode ${uri}`, error);
    return null;
  } finally {
    player.release();
  }
}

export function createDeviceLoopMedia(): LoopMedia {
  const directory = new Directory(Paths.document, 'loops');

  async function deleteVideo(fileName: string): Promise<void> {
    const file = new File(directory, fileName);
    if (file.exists) file.delete();
  }

  return {
    pickVideos,
    inspectVideo,
    async saveVideo(sourceUri, fileName) {
      const source = new File(sourceUri);
      if (source.size > Paths.availableDiskSpace) return 'storageFull';
      directory.create({ idempotent: true });
      try {
        await source.copy(new File(directory, fileName));
      } catch (error) {
        await deleteVideo(fileName);
        throw error;
      }
      return 'saved';
    },
    async getVideoUri(fileName) {
      const file = new File(directory, fileName);
      return file.exists ? file.uri : null;
    },
    deleteVideo,
    async deleteAllVideos() {
      if (directory.exists) directory.delete();
    },
  };
}
