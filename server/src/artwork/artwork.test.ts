import { sql } from 'kysely';
import sharp from 'sharp';
import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import { indexAlbum } from '../../test/albums/album-server.ts';
import { createImage, createRelease } from '../../test/albums/factories.ts';
import { startServerForTest } from '../../test/albums/start-for-test.ts';
import { paletteSchema } from '../albums/schemas.ts';
import { InvalidImageError, NEUTRAL_PALETTE, processImage } from './image.ts';
import { deleteUnusedArtwork, saveArtwork } from './repository.ts';

const releases = [createRelease({ renderCover: () => createImage('#c02020') })];

describe('processImage', () => {
  it.each(['#000000', '#ffffff', '#c02020'])(
    'gives a plain %s cover five distinct colours',
    async (color) => {
      const { palette } = await processImage(await createImage(color));
      expect(new Set(paletteSchema.parse(palette)).size).toBe(5);
    },
  );

  it('puts the dominant colour first', async () => {
    const cover = sharp(await createImage('#0000ff', 200)).composite([
      { input: await createImage('#ff0000') },
    ]);
    const { palette } = await processImage(await cover.toBuffer());
    expect(palette[0]).toMatch(/^#0.0.f.$/);
  });

  it.each([
    [3000, [320, 2160]],
    [600, [320, 600]],
    [1, [1, 1]],
  ])('scales a %i px cover to %j', async (sizePx, expected) => {
    const { thumbnailJpeg, fullJpeg } = await processImage(await createImage('teal', sizePx));
    const images = await Promise.all(
      [thumbnailJpeg, fullJpeg].map((jpeg) => sharp(jpeg).metadata()),
    );
    expect(images.map((image) => image.width)).toEqual(expected);
  });

  it.each([
    ['no bytes', ''],
    ['text', 'not an image'],
    ['SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
  ])('rejects %s', async (_kind, content) => {
    await expect(processImage(Buffer.from(content))).rejects.toThrow(InvalidImageError);
  });

  it('rejects a truncated image', async () => {
    const image = await createImage('teal', 600);
    await expect(processImage(image.subarray(0, 200))).rejects.toThrow(InvalidImageError);
  });
});

describe('Discogs artwork', () => {
  it('is served without an install id', async () => {
    const { client, url } = await startServerForTest({ releases });
    const { artUrl } = (await client.get('/albums/release-10')).body;
    await supertest(url).get(artUrl).expect(200).expect('Content-Type', 'image/jpeg');
  });

  it('is downloaded once for both sizes', async () => {
    const { client, discogs } = await startServerForTest({ releases });
    const { body } = await client.get('/albums/release-10');
    await Promise.all([client.get(body.artUrl), client.get(body.thumbnailUrl)]);
    expect(discogs.countRequests('/images/10.jpeg')).toBe(1);
  });

  it("downloads a search hit's thumbnail only when it is requested", async () => {
    const { client, discogs } = await startServerForTest({ releases });
    const { body } = await client.get('/albums/search?q=harvest');
    expect(discogs.countRequests('/images/10.jpeg')).toBe(0);
    await client.get(body.results[0].thumbnailUrl).expect(200);
  });

  it.each([
    ['fails', 500],
    ['is gone', 404],
    ['is not an image', 200],
  ])('falls back to the neutral palette when the download %s', async (_kind, status) => {
    const { client, discogs } = await startServerForTest({ releases });
    discogs.intercept('/images', (response) => response.sendStatus(status));
    const { body } = await client.get('/albums/release-10').expect(200);
    expect(body).toMatchObject({ artUrl: null, palette: NEUTRAL_PALETTE });
  });

  it('is not fetched from an origin other than Discogs', async () => {
    const { client, discogs, wikipedia } = await startServerForTest();
    const images = [{ type: 'primary', uri: `${wikipedia.url}/cover.jpeg` }];
    discogs.intercept('/releases', (response) => response.json({ ...createRelease(), images }));
    await client.get('/albums/release-10').expect(200);
    expect(wikipedia.requests).toEqual([]);
  });

  it('answers 404 for an unknown id', async () => {
    const { client } = await startServerForTest();
    await client.get('/artwork/00000000-0000-0000-0000-000000000000/full').expect(404);
  });
});

describe('imported artwork', () => {
  it("is preferred to Discogs' image of the same pressing", async () => {
    const { client, db } = await startServerForTest({ releases });
    const { id, palette } = await saveArtwork(db, await createImage('teal'));
    await indexAlbum(db, { discogsReleaseId: 10, artworkId: id }, []);
    const { body } = await client.get('/albums/release-10');
    expect(body).toMatchObject({ artUrl: `/artwork/${id}/full`, palette });
  });

  it('is deleted once no album uses it', async () => {
    const { db } = await startServerForTest();
    const { id } = await saveArtwork(db, await createImage('teal'));
    await indexAlbum(db, { artworkId: id }, []);
    await saveArtwork(db, await createImage('navy'));
    await db
      .updateTable('artworks')
      .set({ last_used_at: sql`now() - interval '2 hours'` })
      .execute();
    await deleteUnusedArtwork(db);
    expect(await db.selectFrom('artworks').select('id').execute()).toEqual([{ id }]);
  });
});
