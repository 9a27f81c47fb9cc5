import {
  createSideRecorder,
  FRAME_DURATION_MS,
  type AnalysisFrame,
  type SideRecording,
} from '@gatefold/fingerprint';

import type { AnalyzedAudio } from '@/features/listening/listening';
import { GATE_RELEASE_MS, GATE_WINDOW_MS } from '@/features/listening/session/timing';

const convertMsToFrames = (durationMs: number): number =>
  Math.round(durationMs / FRAME_DURATION_MS);

/** The gate can take this long to accept a quiet introduction as music. */
const MAX_INTRODUCTION_FRAME_COUNT = convertMsToFrames(15_000);
const MIN_STOP_FRAME_COUNT = convertMsToFrames(1500);
/** Frames of the backlog to process with each buffer. All at once would stall a phone's UI. */
const CATCH_UP_FRAME_COUNT = 3;

export interface CapturedSide extends SideRecording {
  /** False when the capture ended, or was saved, in the middle of music. */
  hasMusicStopped: boolean;
}

export interface SideCapture {
  push(audio: AnalyzedAudio): void;
  /** Starts the fingerprint, from the beginning of the music that is playing. */
  start(): void;
  getDurationMs(): number;
  /** Returns the side up to the last music. */
  getSide(): CapturedSide;
}

/** Turns microphone frames into the fingerprint of one side. It holds at most 15 s of frames. */
export function createSideCapture(): SideCapture {
  const recorder = createSideRecorder();
  let backlog: AnalysisFrame[] = [];
  let hasStarted = false;
  let frameCount = 0;
  let musicFrameCount = 0;

  function recordBacklog(count: number): void {
    backlog.splice(0, count).forEach((frame) => recorder.push(frame));
  }

  return {
    push({ frames, gateReading }) {
      if (!hasStarted) {
        const earlierFrames = gateReading.isAudible ? backlog : [];
        backlog = earlierFrames.concat(frames).slice(-MAX_INTRODUCTION_FRAME_COUNT);
        return;
      }
      backlog.push(...frames);
      frameCount += frames.length;
      if (gateReading.isMusicSustained) musicFrameCount = frameCount;
      recordBacklog(frames.length + CATCH_UP_FRAME_COUNT);
    },
    start() {
      // A full backlog means that the room was never quiet, so only the gate's window is music.
      if (backlog.length === MAX_INTRODUCTION_FRAME_COUNT) {
        backlog = backlog.slice(-convertMsToFrames(GATE_WINDOW_MS));
      }
      hasStarted = true;
      frameCount = backlog.length;
      musicFrameCount = frameCount;
    },
    getDurationMs: () => frameCount * FRAME_DURATION_MS,
    getSide() {
      recordBacklog(backlog.length);
      const endFrame = Math.max(0, musicFrameCount - convertMsToFrames(GATE_RELEASE_MS));
      const hasMusicStopped = frameCount - musicFrameCount >= MIN_STOP_FRAME_COUNT;
      return { ...recorder.getRecording(endFrame), hasMusicStopped };
    },
  };
}
