import { setTimeout } from 'node:timers/promises';
import { findMatchingRelease } from '../../albums/release-matching.ts';
import type { Context } from '../../context.ts';
import { UpstreamError } from '../../upstream/errors.ts';
import { findCatalogAlbums } from '../repository.ts';
import { UNKNOWN_ARTIST, type PlannedAlbum } from './plan-albums.ts';
import { setAlbumRelease } from './repository.ts';

type LinkResult = { isLinked: true } | { isLinked: false; reason: string };

const MAX_WAIT_COUNT = 20;
const DEFAULT_WAIT_SECONDS = 10;

/** A large library exceeds the Discogs request budget. Answers are cached, so each attempt gets further. */
async function retryWhenRateLimited<Result>(lookUp: () => Promise<Result>): Promise<Result> {
  for (let waitCount = 0; ; waitCount++) {
    try {
      return await lookUp();
    } catch (error) {
      const isRateLimited =
        error instanceof UpstreamError && ['deferred', 'rate_limited'].includes(error.failure.kind);
      if (!isRateLimited || waitCount === MAX_WAIT_COUNT) throw error;
      await setTimeout(1000 * (error.retryAfterSeconds ?? DEFAULT_WAIT_SECONDS));
    }
  }
}

/** Links a saved album to its Discogs release when the match is certain. */
export async function linkAlbum(
  { db, upstream: { discogs } }: Context,
  catalogAlbumId: string,
  { title, artist, barcode, catalogNo }: PlannedAlbum,
): Promise<LinkResult> {
  if (!discogs) return { isLinked: false, reason: 'DISCOGS_TOKEN is not set' };
  if (artist === UNKNOWN_ARTIST) return { isLinked: false, reason: 'the files name no artist' };

  // The catalog can hold more of the album's tracks than this run has seen.
  const [{ tracks }] = await findCatalogAlbums(db, `local-${catalogAlbumId}`, null);
  try {
    const release = await retryWhenRateLimited(() =>
      findMatchingRelease(discogs, { title, artist, tracks, barcode, catalogNo }),
    );
    if (!release) return { isLinked: false, reason: 'no Discogs release matches for certain' };
    await setAlbumRelease(db, catalogAlbumId, release);
    return { isLinked: true };
  } catch (error) {
    if (!(error instanceof UpstreamError)) throw error;
    return { isLinked: false, reason: `${error.message}; run the import again` };
  }
}
