import { memoize } from '../memoize.ts';
import type { DiscogsMaster, DiscogsRelease } from '../upstream/discogs-schemas.ts';
import { formatArtists } from './names.ts';
import type { Attribution } from './schemas.ts';
import { parseTracklist, type Tracklist } from './tracklist/parse-tracklist.ts';

const DISCOGS_SITE_URL = 'https://www.discogs.com';

export function getDiscogsAlbumId(releaseId: number, masterId: number | null): string {
  return masterId ? `master-${masterId}` : `release-${releaseId}`;
}

export function getReleaseArtist(release: Pick<DiscogsRelease, 'artists'>): string {
  return formatArtists(release.artists) || 'Unknown Artist';
}

/** The upstream cache hands out one object for a release, so each is parsed once. */
export const getReleaseTracklist = memoize((release: DiscogsRelease | DiscogsMaster): Tracklist => {
  const formats = 'formats' in release ? release.formats : [];
  return parseTracklist(release.tracklist, getReleaseArtist(release), formats);
});

export function getCoverUrl({ images }: DiscogsRelease): string | undefined {
  const usableImages = images.filter((image) => image.uri !== '');
  return (usableImages.find((image) => image.type === 'primary') ?? usableImages[0])?.uri;
}

/** `page` is a path or a full URL on the Discogs site. */
export function createDiscogsAttribution(page: string): Attribution {
  return {
    source: 'discogs',
    text: 'Data provided by Discogs.',
    url: page.startsWith('/') ? DISCOGS_SITE_URL + page : page,
  };
}

export function createReleaseAttribution({ id, uri }: DiscogsRelease): Attribution {
  return createDiscogsAttribution(uri.startsWith(`${DISCOGS_SITE_URL}/`) ? uri : `/release/${id}`);
}
