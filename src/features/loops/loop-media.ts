import type { VideoThumbnail } from 'expo-video';

export interface PickedVideo {
  uri: string;
  fileName: string;
}

export interface VideoInfo {
  durationMs: number;
  /** A source for expo-image. */
  thumbnail: VideoThumbnail | { uri: string };
}

/** The device's video picker, decoder and private video storage. */
export interface LoopMedia {
  /** Empty when the user cancels. */
  pickVideos(): Promise<PickedVideo[]>;
  /** Frees the picker's temporary copy. A video that was saved is not affected. */
  releasePickedVideo(uri: string): Promise<void>;
  /** Null when the device cannot decode a picture from the video. */
  inspectVideo(uri: string): Promise<VideoInfo | null>;
  saveVideo(sourceUri: string, fileName: string): Promise<'saved' | 'storageFull'>;
  /** Null when the file no longer exists. */
  getVideoUri(fileName: string): Promise<string | null>;
  deleteVideo(fileName: string): Promise<void>;
  deleteAllVideos(): Promise<void>;
}

export const THUMBNAIL_WIDTH = 480;
export const INSPECTION_TIMEOUT_MS = 15_000;
/** Videos often fade in from black, so the thumbnail is taken this far into them. */
export const THUMBNAIL_POSITION_RATIO = 0.25;
