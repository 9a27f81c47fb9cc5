import { openDB, type DBSchema, type IDBPDatabase } from 'idb';

import {
  INSPECTION_TIMEOUT_MS,
  THUMBNAIL_POSITION_RATIO,
  THUMBNAIL_WIDTH,
  type LoopMedia,
  type VideoInfo,
} from './loop-media';
import { pickVideos } from './pick-videos';

interface LoopDatabase extends DBSchema {
  videos: { key: string; value: Blob };
}

const DATABASE_NAME = 'gatefold-loops';
const DATABASE_VERSION = 1;

/** Resolves to false on a media error or after INSPECTION_TIMEOUT_MS. */
function waitForEvent(video: HTMLVideoElement, type: 'loadeddata' | 'seeked'): Promise<boolean> {
  return new Promise((resolve) => {
    AbortSignal.timeout(INSPECTION_TIMEOUT_MS).addEventListener('abort', () => resolve(false));
    video.addEventListener('error', () => resolve(false));
    video.addEventListener(type, () => resolve(true));
  });
}

function captureFrame(video: HTMLVideoElement): string {
  const canvas = document.createElement('canvas');
  canvas.width = THUMBNAIL_WIDTH;
  canvas.height = Math.ceil((THUMBNAIL_WIDTH * video.videoHeight) / video.videoWidth);
  canvas.getContext('2d')?.drawImage(video, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL('image/jpeg');
}

async function inspectVideo(uri: string): Promise<VideoInfo | null> {
  const video = document.createElement('video');
  video.preload = 'auto';
  video.src = uri;
  try {
    // With an unsupported video codec the audio track still loads, and videoWidth is 0.
    if (!(await waitForEvent(video, 'loadeddata')) || video.videoWidth === 0) return null;
    // A WebM file from a screen recorder can report an infinite duration.
    const durationSeconds = Number.isFinite(video.duration) ? video.duration : 0;
    video.currentTime = durationSeconds * THUMBNAIL_POSITION_RATIO;
    if (!(await waitForEvent(video, 'seeked'))) return null;
    return { durationMs: durationSeconds * 1000, thumbnail: { uri: captureFrame(video) } };
  } finally {
    video.removeAttribute('src');
    video.load();
  }
}

export function createDeviceLoopMedia(): LoopMedia {
  const objectUrls = new Map<string, string>();
  let databasePromise: Promise<IDBPDatabase<LoopDatabase>> | undefined;

  function openDatabase(): Promise<IDBPDatabase<LoopDatabase>> {
    databasePromise ??= openDB<LoopDatabase>(DATABASE_NAME, DATABASE_VERSION, {
      upgrade: (database) => database.createObjectStore('videos'),
    });
    return databasePromise;
  }

  function revokeObjectUrl(fileName: string): void {
    const objectUrl = objectUrls.get(fileName);
    if (objectUrl !== undefined) URL.revokeObjectURL(objectUrl);
    objectUrls.delete(fileName);
  }

  return {
    pickVideos,
    releasePickedVideo: async (uri) => URL.revokeObjectURL(uri),
    inspectVideo,
    async saveVideo(sourceUri, fileName) {
      const blob = await (await fetch(sourceUri)).blob();
      try {
        await (await openDatabase()).put('videos', blob, fileName);
        return 'saved';
      } catch (error) {
        if (error instanceof DOMException && error.name === 'QuotaExceededError')
          return 'storageFull';
        throw error;
      }
    },
    async getVideoUri(fileName) {
      const blob = await (await openDatabase()).get('videos', fileName);
      if (blob === undefined) return null;
      const objectUrl = objectUrls.get(fileName) ?? URL.createObjectURL(blob);
      objectUrls.set(fileName, objectUrl);
      return objectUrl;
    },
    async deleteVideo(fileName) {
      await (await openDatabase()).delete('videos', fileName);
      revokeObjectUrl(fileName);
    },
    async deleteAllVideos() {
      await (await openDatabase()).clear('videos');
      [...objectUrls.keys()].forEach(revokeObjectUrl);
    },
  };
}
