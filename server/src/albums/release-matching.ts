import type { DiscogsClient, DiscogsSearch } from '../upstream/discogs-client.ts';
import type { DiscogsRelease, DiscogsSearchHit } from '../upstream/discogs-schemas.ts';
import { isRecordFormat } from './formats.ts';
import { isVariousArtists, normalizeArtist, splitSearchTitle } from './names.ts';
import { getReleaseArtist, getReleaseTracklist } from './release.ts';
import { getTitleKey, matchByTitle, stripEditionQualifiers } from './title-matching.ts';

const MAX_CANDIDATE_COUNT = 5;
/** Leaves room for bonus tracks and a few differently spelled titles. */
const MIN_MATCHED_SHARE = 0.7;
const DURATION_TOLERANCE_MS = 15_000;
const DURATION_TOLERANCE_SHARE = 0.1;

export interface AlbumToMatch {
  title: string;
  artist: string;
  tracks: { title: string; durationMs: number }[];
  barcode?: string | null;
  catalogNo?: string | null;
}

interface ReleaseMatch {
  releaseId: number;
  masterId: number | null;
}

/** Discogs writes translated names as "Original = Translation". */
function isSameName(discogsName: string, name: string, getKey: (text: string) => string): boolean {
  return [discogsName, ...discogsName.split(' = ')].some((text) => getKey(text) === getKey(name));
}

function hasSameArtist(release: DiscogsRelease, artist: string): boolean {
  const names = [getReleaseArtist(release), ...release.artists.flatMap((a) => [a.name, a.anv])];
  return names.some((name) => name !== '' && isSameName(name, artist, normalizeArtist));
}

/** Titles must agree, and so must the durations that are printed: a live album shares its titles. */
function hasSameTracks(release: DiscogsRelease, album: AlbumToMatch): boolean {
  const { tracks } = getReleaseTracklist(release);
  const matchedCount = matchByTitle(tracks, album.tracks).filter((match, index) => {
    if (!match) return false;
    const toleranceMs = Math.max(
      DURATION_TOLERANCE_MS,
      match.durationMs * DURATION_TOLERANCE_SHARE,
    );
    const printedMs = tracks[index]?.durationMs ?? match.durationMs;
    return Math.abs(printedMs - match.durationMs) <= toleranceMs;
  }).length;
  return matchedCount >= MIN_MATCHED_SHARE * Math.max(tracks.length, album.tracks.length, 1);
}

function selectCandidates(hits: DiscogsSearchHit[], title: string): DiscogsSearchHit[] {
  const getRank = (hit: DiscogsSearchHit): number =>
    2 * Number(hit.format.includes('Unofficial Release')) +
    Number(!hit.format.some(isRecordFormat));
  return hits
    .filter((hit) => isSameName(splitSearchTitle(hit.title).title, title, getTitleKey))
    .sort((a, b) => getRank(a) - getRank(b))
    .slice(0, MAX_CANDIDATE_COUNT);
}

/**
 * Finds the release whose artist, title and tracks agree with `album`, preferring vinyl.
 * Returns null when none does. Throws `UpstreamError` when Discogs fails.
 */
export async function findMatchingRelease(
  discogs: DiscogsClient,
  album: AlbumToMatch,
): Promise<ReleaseMatch | null> {
  const searches: DiscogsSearch[] = [
    ...(album.barcode ? [{ barcode: album.barcode }] : []),
    ...(album.catalogNo ? [{ catno: album.catalogNo }] : []),
    {
      artist: isVariousArtists(album.artist) ? 'Various' : album.artist,
      release_title: stripEditionQualifiers(album.title),
    },
  ];
  for (const search of searches) {
    const { results } = await discogs.searchReleases(search, 'interactive');
    for (const hit of selectCandidates(results, album.title)) {
      const { value: release } = await discogs.getRelease(hit.id, 'interactive');
      if (release && hasSameArtist(release, album.artist) && hasSameTracks(release, album)) {
        return { releaseId: release.id, masterId: release.master_id };
      }
    }
  }
  return null;
}
