import { getElapsedMs, type NowPlaying } from '@/features/listening/now-playing';
import { findCurrentCandidate, listCandidates } from '@/features/listening/session/matches';
import { reduceSession } from '@/features/listening/session/reduce-session';
import { selectNowPlaying } from '@/features/listening/session/select-now-playing';
import { createSession } from '@/features/listening/session/session';
import type { GateState, SessionEvent } from '@/features/listening/session/session-event';
import {
  GATE_RELEASE_MS,
  GATE_WINDOW_MS,
  SAMPLE_DURATION_MS,
} from '@/features/listening/session/timing';
import type { ListeningMode } from '@/features/settings/settings-schema';
import type { Album, RecognitionMatch, Track } from '@/lib/api/api-types';

import { buildMatch } from '../factories';
import { findTrack } from './test-albums';

const STEP_MS = 250;
const START_MS = Date.parse('2026-03-01T19:00:00Z');

export type ServerAnswer = RecognitionMatch | 'noMatch' | 'serverError' | 'rateLimited' | 'stalled';

interface NeedleOptions {
  offsetMs?: number;
  speedRatio?: number;
  /** The silence after each track, which its duration does not include. */
  gapMs?: number;
}

interface Needle extends Required<NeedleOptions> {
  album: Album;
  /** The track under the needle, and the rest of its side. */
  tracks: Track[];
}

/** Drives the reducer with an ideal gate, a turntable and a server, and computes no audio. */
export class SessionSimulator {
  nowMs = START_MS;
  session;
  isTalking = false;
  /** Maps the correct match to what the server answers. */
  answer: (match: RecognitionMatch) => ServerAnswer = (match) => match;
  /** Maps the album on the turntable to the lookup's result; null fails the lookup. */
  lookUpAlbum: (album: Album) => Album | null = (album) => album;
  isOverLimit: (albumId: string) => boolean = () => false;
  readonly queryTimesMs: number[] = [];
  readonly playTitles: string[] = [];
  readonly seenStatuses = new Set<NowPlaying['status']>();
  lookupCount = 0;

  private needle: Needle | null = null;
  private lastAlbum: Album | null = null;
  private musicMs = 0;
  private silenceMs = Infinity;
  private sample: { queryId: number; endMs: number } | null = null;

  constructor(mode: ListeningMode = 'vinyl') {
    this.session = createSession(mode, true);
    this.dispatch({ type: 'captureOpened' });
  }

  get nowPlaying(): NowPlaying {
    return selectNowPlaying(this.session);
  }

  get elapsedMs(): number | null {
    const { progress } = this.nowPlaying;
    return progress && getElapsedMs(progress, this.nowMs);
  }

  get queryCount(): number {
    return this.queryTimesMs.length;
  }

  dispatch(event: SessionEvent): void {
    const previous = this.session;
    this.session = reduceSession(previous, { ...event, atMs: this.nowMs });
    if (this.session === previous) return;
    this.seenStatuses.add(this.nowPlaying.status);
    const { play } = this.session;
    if (play !== null && play.id > previous.lastPlayId) this.playTitles.push(play.title);
  }

  /** Plays from the track called `title` to the end of its side. */
  dropNeedle(album: Album, title: string, options: NeedleOptions = {}): void {
    const track = findTrack(album, title);
    const sideTracks = album.sides.find((side) => side.tracks.includes(track))?.tracks ?? [];
    const tracks = sideTracks.slice(sideTracks.indexOf(track));
    this.needle = { album, tracks, offsetMs: 0, speedRatio: 1, gapMs: 0, ...options };
    this.lastAlbum = album;
  }

  liftNeedle(): void {
    this.needle = null;
  }

  advance(durationMs: number): void {
    for (const endMs = this.nowMs + durationMs; this.nowMs < endMs;) {
      this.nowMs += STEP_MS;
      this.dispatch({ type: 'gateRead', gate: this.advanceNeedle() });
      this.serveQuery();
      this.serveLookup();
    }
  }

  private advanceNeedle(): GateState {
    const { needle } = this;
    if (needle !== null) {
      needle.offsetMs += STEP_MS * needle.speedRatio;
      const slotMs = needle.tracks[0].durationMs + needle.gapMs;
      if (needle.offsetMs > slotMs) {
        needle.offsetMs -= slotMs;
        needle.tracks = needle.tracks.slice(1);
      }
      if (needle.tracks.length === 0) this.needle = null;
    }
    const isSounding =
      this.needle !== null && this.needle.offsetMs <= this.needle.tracks[0].durationMs;
    this.silenceMs = isSounding ? 0 : this.silenceMs + STEP_MS;
    const hasMusic = this.silenceMs < GATE_RELEASE_MS;
    this.musicMs = hasMusic ? this.musicMs + STEP_MS : 0;
    return {
      isAudible: hasMusic || this.isTalking,
      isMusicSustained: hasMusic,
      isOpen: this.musicMs >= GATE_WINDOW_MS,
    };
  }

  private serveQuery(): void {
    const { query } = this.session.schedule;
    if (query?.phase !== 'sampling') return;
    if (this.sample?.queryId !== query.id) {
      this.sample = { queryId: query.id, endMs: this.nowMs + SAMPLE_DURATION_MS - query.leadInMs };
    }
    if (this.nowMs < this.sample.endMs) return;

    this.dispatch({ type: 'sampleCompleted', sampleEndedAtMs: this.nowMs });
    this.queryTimesMs.push(this.nowMs);
    if (this.needle === null) return this.respond(query.id, 'noMatch');
    const { album, tracks, offsetMs, speedRatio } = this.needle;
    this.respond(
      query.id,
      this.answer(buildMatch(album, tracks[0].position, { matchOffsetMs: offsetMs, speedRatio })),
    );
  }

  respond(queryId: number, answer: ServerAnswer): void {
    if (answer === 'stalled') return;
    if (answer === 'rateLimited') return this.dispatch({ type: 'queryRateLimited', queryId });
    if (typeof answer === 'string') {
      const reason = answer === 'noMatch' ? 'noMatch' : 'serverUnreachable';
      return this.dispatch({ type: 'queryFailed', queryId, reason });
    }
    const candidate = findCurrentCandidate(this.session, answer) ?? listCandidates(answer)[0];
    const isOverLimit = this.isOverLimit(candidate.albumId);
    this.dispatch({ type: 'matched', queryId, match: answer, candidate, isOverLimit });
  }

  private serveLookup(): void {
    const { record } = this.session;
    if (record?.lookup.phase !== 'loading' || record.isOverLimit || this.lastAlbum === null) return;
    this.lookupCount++;
    const { albumId } = record;
    const album = this.lookUpAlbum(this.lastAlbum);
    this.dispatch(
      album ? { type: 'albumLoaded', albumId, album } : { type: 'albumLookupFailed', albumId },
    );
  }
}

/** Returns a simulator that has just identified the track called `title`, 10 s into it. */
export function startPlaying(album: Album, title: string, mode?: ListeningMode): SessionSimulator {
  const simulator = new SessionSimulator(mode);
  simulator.dropNeedle(album, title);
  simulator.advance(SAMPLE_DURATION_MS);
  return simulator;
}
