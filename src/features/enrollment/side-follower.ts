import type { Listening } from '@/features/listening/listening';
import type { NowPlaying } from '@/features/listening/now-playing';

import type { Draft } from './draft-storage';
import type { SideChoice } from './learning-state';
import { createSideCapture } from './side-capture';

const CHECKPOINT_INTERVAL_MS = 20_000;
/** Below the server's limit of an hour. No record has a longer side. */
const MAX_SIDE_DURATION_MS = 59 * 60_000;

export interface SideEvents {
  onStart(): void;
  onCheckpoint(draft: Draft): void;
  /** `draft` is null when the side never started. */
  onEnd(draft: Draft | null): void;
}

export interface SideFollower {
  /** Stops listening and reports what was heard. */
  end(): void;
  /** Stops listening and reports nothing. */
  cancel(): void;
}

function isSideShown({ album, side }: SideChoice, nowPlaying: NowPlaying): boolean {
  const shownSide = nowPlaying.side ?? (nowPlaying.isAwaitingFlip ? nowPlaying.nextSide : null);
  return nowPlaying.album?.id === album.id && shownSide?.label === side.label;
}

/** Fingerprints the side that `listening.startSide` chose, from its first music until it ends. */
export function followSide(
  listening: Listening,
  choice: SideChoice,
  events: SideEvents,
): SideFollower {
  const capture = createSideCapture();
  let hasStarted = false;
  let checkpointTimer: ReturnType<typeof setInterval> | undefined;

  function cancel(): void {
    clearInterval(checkpointTimer);
    unsubscribers.forEach((unsubscribe) => unsubscribe());
  }

  function end(): void {
    cancel();
    events.onEnd(hasStarted ? { choice, captured: capture.getSide() } : null);
  }

  function start(): void {
    hasStarted = true;
    capture.start();
    checkpointTimer = setInterval(
      () => events.onCheckpoint({ choice, captured: capture.getSide() }),
      CHECKPOINT_INTERVAL_MS,
    );
    events.onStart();
  }

  function followSession(nowPlaying: NowPlaying): void {
    const { status } = nowPlaying;
    if (status === 'micOff' || !isSideShown(choice, nowPlaying)) end();
    else if (hasStarted && status !== 'playing') end();
    else if (!hasStarted && status === 'playing') start();
  }

  const unsubscribers = [
    listening.nowPlayingStore.subscribe(followSession),
    // A call or the background closes the stream, and the missed audio would shift every later track.
    listening.microphoneStore.subscribe(({ isCapturing }) => {
      if (hasStarted && !isCapturing) end();
    }),
    listening.subscribeToAudio((audio) => {
      capture.push(audio);
      if (capture.getDurationMs() >= MAX_SIDE_DURATION_MS) end();
    }),
  ];
  return { end, cancel };
}
