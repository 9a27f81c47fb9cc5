import type { GateReading } from '@gatefold/fingerprint';

import type { ListeningMode } from '@/features/settings/settings-schema';
import type { Album, RecognitionMatch } from '@/lib/api/api-types';

import type { AlbumCandidate, FailureReason } from './session';

export type GateState = Pick<GateReading, 'isAudible' | 'isOpen' | 'isMusicSustained'>;

export interface MatchedEvent {
  type: 'matched';
  queryId: number;
  match: RecognitionMatch;
  /** The album to show, among those that hold the recording. */
  candidate: AlbumCandidate;
  isOverLimit: boolean;
}

export interface AlbumChoice {
  album: Album;
  isOverLimit: boolean;
  rejectedAlbumId?: string;
}

export type SessionEvent =
  | { type: 'tick' }
  | { type: 'gateRead'; gate: GateState }
  | { type: 'settingsChanged'; mode: ListeningMode; isMicOn: boolean }
  | { type: 'captureOpened' }
  | { type: 'captureClosed' }
  | { type: 'sampleCompleted'; sampleEndedAtMs: number }
  | MatchedEvent
  | { type: 'queryFailed'; queryId: number; reason: FailureReason }
  | { type: 'queryRateLimited'; queryId: number }
  | { type: 'albumLoaded'; albumId: string; album: Album }
  | { type: 'albumLookupFailed'; albumId: string }
  | { type: 'limitLifted' }
  | { type: 'retryRequested' }
  | { type: 'flipRequested' }
  | ({ type: 'albumChanged' } & AlbumChoice)
  | ({ type: 'trackChosen'; trackPosition: number } & AlbumChoice)
  | ({ type: 'sideChosen'; sideLabel: string; isEnrolling: boolean } & AlbumChoice)
  | { type: 'enrollmentStopped' }
  | { type: 'sessionEnded' };

export type TimedEvent = SessionEvent & { atMs: number };
