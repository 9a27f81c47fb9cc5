import { Directory, File, Paths } from 'expo-file-system';
import { createVideoPlayer, type VideoPlayer } from 'expo-video';

import { createSerialQueue } from '@/lib/serial-queue';

import { configurePlayer } from './configure-player';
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
    configurePlayer(player);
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

async function deleteFile(file: File): Promise<void> {
  if (file.exists) file.delete();
}

export function createDeviceLoopMedia(): LoopMedia {
  const directory = new Directory(Paths.document, 'loops');
  // Each inspection holds one of the phone's few hardware decoders.
  const enqueueInspection = createSerialQueue();

  return {
    pickVideos,
    releasePickedVideo: (uri) => deleteFile(new File(uri)),
    inspectVideo: (uri) => enqueueInspection(() => inspectVideo(uri)),
    // The picker has copied the video to the cache directory, so a move needs no more storage.
    async saveVideo(sourceUri, fileName) {
      directory.create({ idempotent: true });
      await new File(sourceUri).move(new File(directory, fileName));
      return 'saved';
    },
    async getVideoUri(fileName) {
      const file = new File(directory, fileName);
      return file.exists ? file.uri : null;
    },
    deleteVideo: (fileName) => deleteFile(new File(directory, fileName)),
    async deleteAllVideos() {
      if (directory.exists) directory.delete();
    },
  };
}
