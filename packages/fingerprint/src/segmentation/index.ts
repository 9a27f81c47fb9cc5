export { findFinishedTracks } from './finished-tracks.ts';
export { isWholeSide, splitSide } from './split-side.ts';
export type { ExpectedTrack, TrackSpan } from './track-span.ts';
export { createSideRecorder, type SideRecorder, type SideRecording } from './side-recorder.ts';
export { createLevelRecorder, LEVEL_DURATION_MS } from './levels.ts';
