import { listTracks } from '@/features/albums/list-tracks';
import type { Album, Side, Track } from '@/lib/api/api-types';

import { getEffectiveMode, type Playback, type Session } from './session';
import { findTrackByTitle } from './track-titles';

const DURATION_TOLERANCE_MS = 3000;

export interface TrackLocation {
  album: Album;
  side: Side;
  track: Track;
}

export function locateTrack(album: Album | null, position: number | null): TrackLocation | null {
  if (album === null) return null;
  for (const side of album.sides) {
    const track = side.tracks.find((candidate) => candidate.position === position);
    if (track) return { album, side, track };
  }
  return null;
}

export function locateCurrentTrack({ record, playback }: Session): TrackLocation | null {
  return locateTrack(record?.album ?? null, playback?.trackPosition ?? null);
}

export function findSide(album: Album | null, label: string | null): Side | null {
  return album?.sides.find((side) => side.label === label) ?? null;
}

/** The side after the one that is playing, or the side on offer while nothing plays. */
export function findNextSide(session: Session): Side | null {
  if (getEffectiveMode(session) !== 'vinyl') return null;
  const location = locateCurrentTrack(session);
  if (location === null) {
    const label = session.pendingSide?.label ?? session.offeredSideLabel;
    return findSide(session.record?.album ?? null, label);
  }
  const { sides } = location.album;
  return sides[sides.indexOf(location.side) + 1] ?? null;
}

/** Finds the song on `album`. Editions order their tracks differently, so the title decides. */
export function findSongOnAlbum(
  album: Album,
  song: Pick<Playback, 'title' | 'matchedPosition' | 'durationMs'>,
): Track | null {
  const tracks = listTracks(album);
  // A pressing with translated titles still has the same length at the same position.
  const isSameSlot = (track: Track): boolean =>
    track.position === song.matchedPosition &&
    Math.abs(track.durationMs - song.durationMs) <= DURATION_TOLERANCE_MS;
  return (
    findTrackByTitle(tracks, song.title, song.matchedPosition) ?? tracks.find(isSameSlot) ?? null
  );
}

/** Moves `playback` onto the tracklist of `album` and keeps its position in time. */
export function mapPlaybackToAlbum(playback: Playback, album: Album | null): Playback {
  const track = album && findSongOnAlbum(album, playback);
  if (track === null) return { ...playback, trackPosition: null };
  return { ...playback, trackPosition: track.position, title: track.title, artist: track.artist };
}
