import { listTracks } from '@/features/albums/list-tracks';
import type { Album, RecognitionMatch } from '@/lib/api/api-types';

import { mapPlaybackToAlbum } from './layout';
import { countPlay } from './plays';
import { waitOutTrack } from './schedule';
import type { MatchedEvent } from './session-event';
import {
  isManualSidePlaying,
  updateRecord,
  type AlbumCandidate,
  type AlbumLookup,
  type CurrentRecord,
  type Session,
} from './session';
import { ALBUM_RETRY_MS } from './timing';
import { findTrackByTitle, normalizeName } from './track-titles';

/** The albums that hold the matched recording, in the server's order of preference. */
export function listCandidates(match: RecognitionMatch): AlbumCandidate[] {
  const { albumId, sourceId, albumTitle, artist } = match;
  return [{ albumId, sourceId, title: albumTitle, artist, year: null }, ...match.otherAlbums];
}

function holdsSong(album: Album, match: RecognitionMatch): boolean {
  const track = findTrackByTitle(listTracks(album), match.trackTitle, match.trackPosition);
  if (track === null) return false;
  const [listedArtist, matchedArtist] = [track.artist, match.artist].map(normalizeName);
  return listedArtist.includes(matchedArtist) || matchedArtist.includes(listedArtist);
}

/** Returns the current album when it holds the recording, so that the session stays on it. */
export function findCurrentCandidate(
  { record }: Session,
  match: RecognitionMatch,
): AlbumCandidate | null {
  if (record === null || record.isOverLimit) return null;
  const { albumId, sourceId, title, album, origin } = record;
  const isListed = listCandidates(match).some(
    (candidate) => candidate.albumId === albumId || candidate.albumId === album?.id,
  );
  // The index does not know that an album which the user chose holds this recording.
  const isOnChosenAlbum = origin !== 'matched' && album !== null && holdsSong(album, match);
  if (!isListed && !isOnChosenAlbum) return null;
  return { albumId, sourceId, title, artist: match.artist, year: null };
}

/** The server repeats a wrong answer, which must not undo the user's correction during the side. */
export function isRejectedCandidate(session: Session, { albumId }: AlbumCandidate): boolean {
  const { record } = session;
  return (
    isManualSidePlaying(session) &&
    albumId === record?.rejectedAlbumId &&
    albumId !== record.albumId
  );
}

function createLookup(): AlbumLookup {
  return { phase: 'loading', hasFailedBefore: false };
}

function createMatchedRecord({ albumId, sourceId, title }: AlbumCandidate): CurrentRecord {
  return {
    albumId,
    sourceId,
    title,
    album: null,
    lookup: createLookup(),
    origin: 'matched',
    isOverLimit: false,
    rejectedAlbumId: null,
    candidates: [],
    measuredSpeedRatio: null,
  };
}

/** True when the server has measured a track since the album was loaded, as learning a side does. */
function hasStaleDurations({ album }: CurrentRecord, match: RecognitionMatch): boolean {
  if (album === null || !match.isEnrolled) return false;
  const track = findTrackByTitle(listTracks(album), match.trackTitle, match.trackPosition);
  return (
    track !== null && (track.isDurationEstimated || track.durationMs !== match.trackDurationMs)
  );
}

export function applyMatch(session: Session, event: MatchedEvent, nowMs: number): Session {
  const { query } = session.schedule;
  if (query?.id !== event.queryId || query.phase !== 'awaitingResponse') return session;
  const { match, candidate, isOverLimit } = event;

  const keptRecord = session.record?.albumId === candidate.albumId ? session.record : null;
  const record: CurrentRecord = {
    ...(keptRecord ?? createMatchedRecord(candidate)),
    // An enrollment has ended by the time of a query, and must not suppress the next one.
    ...(keptRecord?.origin === 'enrolling' && { origin: 'manual' }),
    ...(keptRecord && hasStaleDurations(keptRecord, match) && { lookup: createLookup() }),
    isOverLimit,
    candidates: listCandidates(match),
    measuredSpeedRatio: match.isEnrolled ? null : match.speedRatio,
  };
  const playback = mapPlaybackToAlbum(
    {
      title: match.trackTitle,
      artist: match.artist,
      trackPosition: null,
      matchedPosition: match.trackPosition,
      startedAtMs: query.sampleEndedAtMs - match.matchOffsetMs / match.speedRatio,
      durationMs: match.trackDurationMs,
      speedRatio: match.speedRatio,
      isEndEstimated: false,
      sideEndedAtMs: null,
    },
    record.album,
  );
  const matched = { ...session, record, playback, offeredSideLabel: null, isAwaitingFlip: false };
  return waitOutTrack(countPlay(matched, match.matchOffsetMs), nowMs);
}

function isLoadingAlbum({ record }: Session, albumId: string): boolean {
  return record?.albumId === albumId && record.lookup.phase === 'loading';
}

export function applyAlbum(session: Session, albumId: string, album: Album): Session {
  if (!isLoadingAlbum(session, albumId)) return session;
  const { sourceId, title } = album;
  const playback = session.playback && mapPlaybackToAlbum(session.playback, album);
  // History takes the printed title and the track's own artist.
  const { play } = session;
  return {
    ...updateRecord(session, { album, sourceId, title, lookup: { phase: 'loaded' } }),
    playback,
    play: play && playback ? { ...play, title: playback.title, artist: playback.artist } : play,
  };
}

export function failAlbumLookup(session: Session, albumId: string, nowMs: number): Session {
  if (!isLoadingAlbum(session, albumId)) return session;
  return updateRecord(session, { lookup: { phase: 'failed', retryAtMs: nowMs + ALBUM_RETRY_MS } });
}

export function retryAlbumLookup(session: Session, nowMs: number): Session {
  const lookup = session.record?.lookup;
  const isDue = lookup?.phase === 'failed' && nowMs >= lookup.retryAtMs;
  if (!isDue || session.playback === null) return session;
  return updateRecord(session, { lookup: { phase: 'loading', hasFailedBefore: true } });
}
