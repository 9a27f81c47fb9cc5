import type { Context } from '../context.ts';
import type { DiscogsClient } from '../upstream/discogs-client.ts';
import type { DiscogsRelease } from '../upstream/discogs-schemas.ts';
import { UpstreamError } from '../upstream/errors.ts';
import { getCatalogTracks } from './catalog-tracks.ts';
import { getReleaseTracklist } from './release.ts';
import type { ResolvedAlbum } from './resolve-album.ts';
import { matchByTitle } from './title-matching.ts';
import type { ListedTrack } from './tracklist/parse-tracklist.ts';

const MAX_FALLBACK_PRESSING_COUNT = 3;
const USUALLY_TIMED_FORMATS = new Set(['CD', 'File']);

/** Overrides printed durations with measured ones. This runs per request and is never cached. */
function applyIndexedDurations({ tracks, catalogAlbums, sourceId }: ResolvedAlbum): ListedTrack[] {
  const matchesByAlbum = catalogAlbums.map((album) => {
    const indexedTracks = getCatalogTracks(album);
    const matches = matchByTitle(tracks, indexedTracks);
    if (album.discogsReleaseId !== sourceId) return matches;
    // On the same pressing the printed position identifies a track whose title is spelled otherwise.
    const unmatched = indexedTracks.filter((track) => track.sideLabel && !matches.includes(track));
    return tracks.map(
      (track, index) =>
        matches[index] ?? unmatched.find((other) => other.positionLabel === track.positionLabel),
    );
  });
  return tracks.map((track, index) => {
    const matches = matchesByAlbum.flatMap((albumMatches) => albumMatches[index] ?? []);
    return {
      ...track,
      durationMs:
        matches.find((match) => match.durationMs !== null)?.durationMs ?? track.durationMs,
      isrc: matches.find((match) => match.isrc)?.isrc ?? null,
    };
  });
}

/** Yields the master's tracks, then other pressings', making each request only when it is needed. */
async function* listFallbackTracks(
  discogs: DiscogsClient,
  release: DiscogsRelease,
): AsyncGenerator<ListedTrack[]> {
  if (!release.master_id) return;
  const master = await discogs.getMaster(release.master_id, 'playing');
  if (!master) return;
  yield getReleaseTracklist(master).tracks;

  const filter = { isVinylOnly: false, page: 1 };
  const { versions } = await discogs.listVersions(master.id, filter, 'playing');
  const isUsuallyTimed = (formats: string[]): number =>
    Number(formats.some((format) => USUALLY_TIMED_FORMATS.has(format)));
  const otherVersions = versions
    .filter((version) => version.id !== release.id)
    .sort((a, b) => isUsuallyTimed(b.major_formats) - isUsuallyTimed(a.major_formats))
    .slice(0, MAX_FALLBACK_PRESSING_COUNT);
  for (const { id } of otherVersions) {
    const { value: otherRelease } = await discogs.getRelease(id, 'playing');
    if (otherRelease) yield getReleaseTracklist(otherRelease).tracks;
  }
}

function isFullyTimed(tracks: ListedTrack[]): boolean {
  return tracks.every((track) => track.durationMs !== null);
}

/** Takes each duration from indexed audio, the pressing, the master or another pressing. */
export async function resolveDurations(
  { logger, upstream }: Context,
  album: ResolvedAlbum,
): Promise<ListedTrack[]> {
  let tracks = applyIndexedDurations(album);
  if (!album.release || !upstream.discogs || isFullyTimed(tracks)) return tracks;
  try {
    for await (const fallbackTracks of listFallbackTracks(upstream.discogs, album.release)) {
      const matches = matchByTitle(tracks, fallbackTracks);
      tracks = tracks.map((track, index) => ({
        ...track,
        durationMs: track.durationMs ?? matches[index]?.durationMs ?? null,
      }));
      if (isFullyTimed(tracks)) break;
    }
  } catch (error) {
    if (!(error instanceof UpstreamError)) throw error;
    logger.warn({ albumId: album.id, reason: error.message }, 'Estimating the missing durations');
  }
  return tracks;
}
