import type { NowPlaying, SessionStatus } from '@/features/listening/now-playing';
import type { ListeningMode } from '@/features/settings/settings-schema';

export const STATUS_LABELS: Record<SessionStatus, string> = {
  idle: 'Mic on',
  listening: 'Listening',
  identifying: 'Identifying',
  playing: 'Playing',
  sideEnded: 'Side ended',
  notFound: 'Not found',
  micOff: 'Mic off',
  limitReached: 'Limit reached',
};

export interface StatusText {
  title: string;
  message: string;
}

const IDLE_TITLES: Record<ListeningMode, string> = {
  vinyl: 'Drop the needle',
  cd: 'Press play',
  radio: 'Tune in',
  playlist: 'Press play',
};

/** The headline and hint for the session's state, on the device and on the TV. */
export function getStatusText(nowPlaying: NowPlaying, mode: ListeningMode): StatusText {
  const { status, side, nextSide, notFoundReason, isAwaitingFlip } = nowPlaying;
  if (isAwaitingFlip && (status === 'idle' || status === 'listening')) {
    return {
      title: nextSide ? `Ready for side ${nextSide.label}` : 'Ready for the next side',
      message: 'Drop the needle and Gatefold will follow.',
    };
  }
  switch (status) {
    case 'idle':
      return {
        title: IDLE_TITLES[mode],
        message: nextSide
          ? `Side ${nextSide.label} is next.`
          : 'Gatefold starts when it hears music.',
      };
    case 'listening':
      return { title: 'Listening…', message: 'This takes about ten seconds.' };
    case 'identifying':
      return { title: 'Identifying…', message: 'Only a fingerprint is sent, never the sound.' };
    case 'playing':
      return { title: 'Playing', message: 'Gatefold checks again at the next track.' };
    case 'sideEnded':
      return {
        title: side && mode === 'vinyl' ? `That was side ${side.label}` : 'That was the last track',
        message: nextSide
          ? `Put on side ${nextSide.label} and Gatefold will follow.`
          : 'Put on another record when you’re ready.',
      };
    case 'notFound':
      return notFoundReason === 'serverUnreachable'
        ? {
            title: 'Can’t reach Gatefold',
            message: 'Check your connection. Gatefold tries again within a minute.',
          }
        : {
            title: 'Gatefold doesn’t know this one',
            message:
              mode === 'vinyl' || mode === 'cd'
                ? 'Choose the album and play it once, and Gatefold will know it from then on.'
                : 'Gatefold listens again at the next song.',
          };
    case 'micOff':
      return { title: 'The mic is off', message: 'Gatefold hears nothing until you turn it on.' };
    case 'limitReached':
      return {
        title: 'Your free records are used up',
        message: 'You can replay this month’s three as often as you like.',
      };
  }
}
