import { listTracks } from '@/features/albums/list-tracks';
import type {
  Album,
  AlbumSummary,
  ApiSchemas,
  LinerNotes,
  RecognitionMatch,
  Side,
} from '@/lib/api/api-types';

const ARTIST = 'The Quiet Hours';
const TRACK_DURATION_MS = 240_000;
const PALETTE = ['#c8502a', '#f2d6a2', '#27323f', '#7a9e7e', '#f7f3ea'];

export function buildSide(label: string, titles: string[], firstPosition = 1): Side {
  return {
    label,
    durationMs: titles.length * TRACK_DURATION_MS,
    tracks: titles.map((title, index) => ({
      position: firstPosition + index,
      positionLabel: `${label}${index + 1}`,
      title,
      artist: ARTIST,
      durationMs: TRACK_DURATION_MS,
      isDurationEstimated: false,
      isrc: null,
      offsetInSideMs: index * TRACK_DURATION_MS,
    })),
  };
}

/** Sides A and B, each with three tracks of four minutes. */
export function buildAlbum(overrides: Partial<Album> = {}): Album {
  return {
    id: 'master-1',
    sourceId: 11,
    title: 'Harbour Lights',
    artist: ARTIST,
    year: 1978,
    artUrl: '/artwork/1',
    thumbnailUrl: '/artwork/1',
    palette: PALETTE,
    format: 'Vinyl, LP',
    label: 'Tidewater',
    catalogNo: 'TW-101',
    rpm: 33.33,
    attribution: null,
    sides: [
      buildSide('A', ['First Ferry', 'Low Tide', 'Lantern']),
      buildSide('B', ['Night Watch', 'Salt And Rain', 'Last Ferry'], 4),
    ],
    cachedAt: '2027-05-01T00:00:00.000Z',
    ...overrides,
  };
}

export function buildAlbumSummary(album: Album): AlbumSummary {
  const { sourceId, title, artist, year, thumbnailUrl, format, label, catalogNo } = album;
  const trackCount = listTracks(album).length;
  const details = { title, artist, year, thumbnailUrl, format, label, catalogNo, trackCount };
  return { ...details, id: `release-${sourceId}`, albumId: album.id, sourceId, country: 'UK' };
}

export function buildMatch(
  album: Album,
  trackPosition: number,
  overrides: Partial<RecognitionMatch> = {},
): RecognitionMatch {
  const track = listTracks(album)[trackPosition - 1];
  return {
    albumId: album.id,
    sourceId: album.sourceId,
    albumTitle: album.title,
    trackPosition,
    trackTitle: track.title,
    artist: track.artist,
    trackDurationMs: track.durationMs,
    matchOffsetMs: 10_000,
    confidence: 0.9,
    speedRatio: 1,
    isEnrolled: false,
    otherAlbums: [],
    ...overrides,
  };
}

export function buildCredit(overrides: Partial<ApiSchemas['Credit']> = {}): ApiSchemas['Credit'] {
  return {
    name: 'Mara Quill',
    creditedAs: null,
    group: 'performer',
    role: 'Guitar',
    instrument: 'Guitar',
    trackPositions: [1, 2, 3, 4, 5, 6],
    isAlbumWide: true,
    tracksLabel: null,
    ...overrides,
  };
}

export function buildLinerNotes(album: Album, overrides: Partial<LinerNotes> = {}): LinerNotes {
  const { sourceId, title, artist, year, artUrl, palette } = album;
  return {
    ...{ albumId: album.id, sourceId, title, artist, year, artUrl, palette },
    tracks: listTracks(album),
    credits: [buildCredit()],
    albumStory: 'Recorded in a boathouse over one winter.',
    albumStorySource: null,
    songStories: [],
    pressing: null,
    attributions: [],
    unavailableSources: [],
    fetchedAt: album.cachedAt,
    ...overrides,
  };
}
