import type { LoopMedia, PickedVideo } from '@/features/loops/loop-media';

export interface FakeLoopMedia extends LoopMedia {
  /** What the next `pickVideos` returns. A video whose URI contains "corrupt" is unplayable. */
  pickedVideos: PickedVideo[];
  isStorageFull: boolean;
  savedFileNames: Set<string>;
  releasedUris: string[];
}

export function createPickedVideo(fileName: string): PickedVideo {
  return { uri: `file:///picker/${fileName}`, fileName };
}

export function createFakeLoopMedia(): FakeLoopMedia {
  const media: FakeLoopMedia = {
    pickedVideos: [],
    isStorageFull: false,
    savedFileNames: new Set(),
    releasedUris: [],
    pickVideos: async () => media.pickedVideos,
    releasePickedVideo: async (uri) => void media.releasedUris.push(uri),
    inspectVideo: async (uri) =>
      uri.includes('corrupt') ? null : { durationMs: 12_000, thumbnail: { uri: `${uri}.jpg` } },
    async saveVideo(_sourceUri, fileName) {
      if (media.isStorageFull) return 'storageFull';
      media.savedFileNames.add(fileName);
      return 'saved';
    },
    getVideoUri: async (fileName) =>
      media.savedFileNames.has(fileName) ? `file:///loops/${fileName}` : null,
    async deleteVideo(fileName) {
      media.savedFileNames.delete(fileName);
    },
    deleteAllVideos: async () => media.savedFileNames.clear(),
  };
  return media;
}
