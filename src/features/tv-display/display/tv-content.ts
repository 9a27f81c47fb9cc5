import { listTracks } from '@/features/albums/list-tracks';
import type { NowPlaying } from '@/features/listening/now-playing';
import { getStatusText, type StatusText } from '@/features/now-playing/status-text';
import type { ListeningMode } from '@/features/settings/settings-schema';
import type { Track } from '@/lib/api/api-types';
import { joinDetails } from '@/lib/format';

/** What the right-hand column shows. */
export interface TvContent {
  /** Beside the status: where the song is on the record. */
  location: string;
  title: string;
  /** Empty when `title` is not a song's. */
  artist: string;
  details: string;
  tracks: Track[];
  /** Null when no row of `tracks` is playing. */
  currentPosition: number | null;
}

function getSongLocation({ status, side, track, album }: NowPlaying, mode: ListeningMode): string {
  if (status === 'notFound') return 'Following the clock';
  if (mode === 'radio') return 'On the radio';
  if (album === null || side === null || track === null) return '';
  if (mode === 'vinyl') return `Side ${side.label}`;
  return `Track ${track.position} of ${listTracks(album).length}`;
}

function getSongTracks({ album, side }: NowPlaying, mode: ListeningMode): Track[] {
  if (mode === 'radio' || album === null) return [];
  return mode === 'vinyl' ? (side?.tracks ?? []) : listTracks(album);
}

/** The song while one plays. Otherwise the session's state, with the next side when there is one. */
export function selectTvContent(
  nowPlaying: NowPlaying,
  mode: ListeningMode,
  learningText: StatusText | null,
): TvContent {
  const { status, song, album, track, nextSide, isAwaitingFlip } = nowPlaying;
  const isBetweenSides = status === 'sideEnded' || (isAwaitingFlip && status !== 'playing');
  if (song !== null && !isBetweenSides) {
    return {
      location: getSongLocation(nowPlaying, mode),
      title: song.title,
      artist: song.artist,
      details: joinDetails([album?.title ?? song.albumTitle, album?.year]),
      tracks: getSongTracks(nowPlaying, mode),
      currentPosition: track?.position ?? null,
    };
  }
  const { title, message } = learningText ?? getStatusText(nowPlaying, mode);
  return {
    location: album?.title ?? '',
    title,
    artist: '',
    details: message,
    tracks: mode === 'vinyl' ? (nextSide?.tracks ?? []) : [],
    currentPosition: null,
  };
}
