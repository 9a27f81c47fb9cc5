import type { AnalysisFrame, GateReading } from '@gatefold/fingerprint';
import type { StoreApi } from 'zustand';

import type { Album } from '@/lib/api/api-types';

import type { NowPlaying } from './now-playing';

/** 'unavailable' means that access is granted but no input could be opened. */
export type MicrophoneAccess = 'undetermined' | 'granted' | 'denied' | 'unavailable';

export interface InputLevel {
  levelDb: number;
  /** True when music seems to be playing below the gate level. */
  isTooQuiet: boolean;
}

/** The analysis of one microphone buffer. */
export interface AnalyzedAudio {
  frames: AnalysisFrame[];
  gateReading: GateReading;
  /** Clock time of the buffer's last sample. */
  endedAtMs: number;
}

export interface Listening {
  nowPlayingStore: StoreApi<NowPlaying>;
  microphoneStore: StoreApi<{ access: MicrophoneAccess; isCapturing: boolean }>;
  /** Updated with every microphone buffer. */
  levelStore: StoreApi<InputLevel>;
  subscribeToAudio(listener: (audio: AnalyzedAudio) => void): () => void;
  requestMicrophoneAccess(): Promise<void>;
  flipSide(): void;
  /** Ends the wait after Not found. */
  retryRecognition(): void;
  /**
   * Until the returned function is called, a track or side that is started by hand replaces the
   * current song in history and in the quota.
   */
  beginCorrection(): () => void;
  /** Lays out the current song on `album` and keeps the position. False when `album` lacks it. */
  changeAlbum(album: Album): boolean;
  /** Starts a manual session at the track at `trackPosition`. False when the quota refuses. */
  startTrack(album: Album, trackPosition: number): boolean;
  /** Starts a manual session on `sideLabel` with the next music. False when the quota refuses. */
  startSide(album: Album, sideLabel: string, options: { isEnrolling: boolean }): boolean;
  /** Lets an enrolling session go on as a manual one, which sends queries again. */
  stopEnrolling(): void;
  endSession(): void;
  stop(): void;
}
