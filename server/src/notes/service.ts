import { createReleaseAttribution, getReleaseTracklist } from '../albums/release.ts';
import { resolveAlbum, type AlbumRequest } from '../albums/resolve-album.ts';
import type { Attribution } from '../albums/schemas.ts';
import { getAlbumArt } from '../albums/service.ts';
import type { Context } from '../context.ts';
import { memoize } from '../memoize.ts';
import type { DiscogsRelease } from '../upstream/discogs-schemas.ts';
import { buildCredits } from './credits.ts';
import { buildPressingDetails } from './pressing-details.ts';
import type { LinerNotes, StorySource } from './schemas.ts';
import { lookUpStories } from './story-lookup.ts';

const getCredits = memoize((release: DiscogsRelease) =>
  buildCredits(release, getReleaseTracklist(release)),
);

function createWikipediaAttribution({ url, license }: StorySource): Attribution {
  return { source: 'wikipedia', text: `Text from Wikipedia, shortened, under ${license}.`, url };
}

export async function getLinerNotes(context: Context, request: AlbumRequest): Promise<LinerNotes> {
  const album = await resolveAlbum(context, request);
  const { release } = album;
  const credits = release ? getCredits(release) : [];
  const [{ artUrl, palette }, { albumStory, songStories, isComplete }] = await Promise.all([
    getAlbumArt(context, album),
    lookUpStories(context, album, credits),
  ]);
  const storySource = albumStory?.source ?? songStories[0]?.source;

  return {
    albumId: album.id,
    sourceId: album.sourceId,
    title: album.title,
    artist: album.artist,
    year: album.year,
    artUrl,
    palette,
    tracks: album.tracks.map(({ position, positionLabel, title, artist }) => ({
      position,
      positionLabel,
      title,
      artist,
    })),
    credits,
    albumStory: albumStory?.text ?? null,
    albumStorySource: albumStory?.source ?? null,
    songStories,
    pressing: release && buildPressingDetails(release),
    attributions: [
      ...(release ? [createReleaseAttribution(release)] : []),
      ...(storySource ? [createWikipediaAttribution(storySource)] : []),
    ],
    unavailableSources: [
      ...(album.discogsError ? (['discogs'] as const) : []),
      ...(isComplete ? [] : (['wikipedia'] as const)),
    ],
    fetchedAt: album.fetchedAt.toISOString(),
  };
}
