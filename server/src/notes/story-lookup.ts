import { isSingle } from '../albums/formats.ts';
import { cleanName, isVariousArtists } from '../albums/names.ts';
import type { ResolvedAlbum } from '../albums/resolve-album.ts';
import { stripEditionQualifiers } from '../albums/title-matching.ts';
import type { Context } from '../context.ts';
import { createCacheKey } from '../upstream/cache.ts';
import { catchUpstreamError, UpstreamError } from '../upstream/errors.ts';
import type { AlbumSubject, SongSubject } from './article-choice.ts';
import type { Credit, SongStory } from './schemas.ts';
import { findAlbumStory, findSongStories, type Story } from './stories.ts';

const STORY_TTL_MS = 7 * 24 * 60 * 60 * 1000;
/** Bounds the requests that one box set can make. */
const MAX_SONG_COUNT = 40;
const PLACEHOLDER_TITLE_PATTERN = /^(?:untitled|track \d+)$/i;
const ENSEMBLE_PATTERN =
  /^(?:The )?(?!The )(\S+ \S+) (?:Trio|Quartet|Quintet|Sextet|Septet|Octet|Band|Group|Orchestra|Experience|(?:And|&) (?:His|Her|The) .+)$/i;

interface Stories {
  albumStory: Story | null;
  songStories: SongStory[];
  isComplete: boolean;
}

/** Discogs appends translations as "Original = Translation". */
function getLookupTitle(title: string): string {
  return stripEditionQualifiers(title.split(' = ')[0] ?? title);
}

/** Wikipedia often credits "The Ada Lark Quintet" or "Ada Lark And Her Orchestra" to the leader. */
function findLeaderName(artist: string): string[] {
  return ENSEMBLE_PATTERN.exec(artist)?.slice(1) ?? [];
}

function listArtists({ artist, release }: ResolvedAlbum): string[] {
  const members = release?.artists ?? [];
  const names = [artist, ...members.map(({ name }) => cleanName(name))];
  // A one-word variation, such as a surname, could name somebody else.
  const variations = members.map(({ anv }) => anv).filter((anv) => anv.includes(' '));
  return [...new Set([...names, ...variations, ...names.flatMap(findLeaderName)])].filter(Boolean);
}

/** A reissue's own year would reject the album's article, so only the master's year counts. */
async function getAlbumSubject(context: Context, album: ResolvedAlbum): Promise<AlbumSubject> {
  const masterId = album.release?.master_id;
  const { discogs } = context.upstream;
  const master =
    masterId && discogs ? await catchUpstreamError(discogs.getMaster(masterId, 'playing')) : null;
  const isOnlyPressing = album.release !== null && !masterId;
  const masterYear = master instanceof UpstreamError ? null : (master?.year ?? null);
  return {
    title: getLookupTitle(album.title),
    artists: listArtists(album),
    year: isOnlyPressing ? album.year : masterYear,
  };
}

function listSongSubjects(album: ResolvedAlbum, credits: Credit[]): SongSubject[] {
  const writerCredits = credits.filter(
    ({ group, role }) => group === 'writer' && !/^(?:arrang|orchestrat)/i.test(role),
  );
  return album.tracks
    .filter(
      ({ title, artist }) => !PLACEHOLDER_TITLE_PATTERN.test(title) && !isVariousArtists(artist),
    )
    .slice(0, MAX_SONG_COUNT)
    .map(({ position, title, artist }) => ({
      position,
      title: getLookupTitle(title),
      artists: artist === album.artist ? listArtists(album) : [artist],
      writers: writerCredits
        .filter((credit) => credit.trackPositions.includes(position))
        .map((credit) => credit.name),
    }));
}

/**
 * Returns the stories that are ready within 1.5 upstream timeouts. A slower lookup continues and
 * fills the cache for the next request.
 */
export async function lookUpStories(
  context: Context,
  album: ResolvedAlbum,
  credits: Credit[],
): Promise<Stories> {
  const { config, logger, upstream } = context;
  const { cache, wikipedia } = upstream;
  const stories: Stories = { albumStory: null, songStories: [], isComplete: !wikipedia };
  if (!wikipedia) return stories;

  async function getCached<Value>(subject: unknown, load: () => Promise<Value>): Promise<Value> {
    return (await cache.getOrLoad(createCacheKey('stories', subject), STORY_TTL_MS, load)).value;
  }

  const fillStories = async (): Promise<void> => {
    // An album article with a single's title is about the album that the song is taken from.
    if (!isSingle(album.release?.formats ?? [], album.tracks.length)) {
      const subject = await getAlbumSubject(context, album);
      stories.albumStory = await getCached(subject, () => findAlbumStory(wikipedia, subject));
    }
    const songs = listSongSubjects(album, credits);
    stories.songStories = await getCached(songs, () => findSongStories(wikipedia, songs));
    stories.isComplete = true;
  };

  await new Promise<void>((resolve) => {
    const deadlineTimer = setTimeout(resolve, 1.5 * config.upstreamTimeoutMs);
    fillStories()
      .catch((error: unknown) =>
        logger.warn({ albumId: album.id, err: error }, 'Story lookup failed'),
      )
      .finally(() => {
        clearTimeout(deadlineTimer);
        resolve();
      });
  });
  return { ...stories };
}
