import type { Context } from '../context.ts';
import { HttpError } from '../http/errors.ts';
import { DISCOGS_TTL_MS } from '../upstream/discogs-client.ts';
import { InvalidImageError } from './image.ts';
import {
  findArtwork,
  findArtworkImage,
  getArtworkId,
  registerArtworkUrls,
  saveArtwork,
  type Artwork,
  type ArtworkSize,
} from './repository.ts';

/** Downloads `url`, which Discogs returned, once. Returns null when it is gone or not an image. */
export async function loadDiscogsArtwork(context: Context, url: string): Promise<Artwork | null> {
  const { db, logger, upstream } = context;
  const { cache, discogs } = upstream;
  if (!discogs?.isImageUrl(url)) return null;
  const id = getArtworkId(url);

  const { value } = await cache.getOrLoad(`discogs-image:${id}`, DISCOGS_TTL_MS, async () => {
    await registerArtworkUrls(db, [url]);
    const storedArtwork = await findArtwork(db, id);
    if (storedArtwork) return storedArtwork;

    const bytes = await discogs.downloadImage(url);
    try {
      return bytes && (await saveArtwork(db, bytes, url));
    } catch (error) {
      if (!(error instanceof InvalidImageError)) throw error;
      logger.warn({ artworkId: id, reason: error.message }, 'Discogs sent an invalid image');
      return null;
    }
  });
  return value;
}

export async function getArtworkJpeg(
  context: Context,
  id: string,
  size: ArtworkSize,
): Promise<Buffer> {
  let image = await findArtworkImage(context.db, id, size);
  if (image?.sourceUrl && !image.jpeg) {
    await loadDiscogsArtwork(context, image.sourceUrl);
    image = await findArtworkImage(context.db, id, size);
  }
  if (!image?.jpeg) throw new HttpError(404, 'artwork_not_found', `No artwork has the id ${id}.`);
  return image.jpeg;
}
