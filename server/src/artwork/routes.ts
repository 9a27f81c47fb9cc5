import { z } from 'zod';
import type { Context } from '../context.ts';
import { defineRoute, type Route } from '../http/route.ts';
import { UPSTREAM_ERROR_DESCRIPTIONS } from '../upstream/errors.ts';
import { ARTWORK_SIZES } from './repository.ts';
import { getArtworkJpeg } from './service.ts';

const MAX_AGE_SECONDS = 7 * 24 * 60 * 60;

export function createArtworkRoutes(context: Context): Route[] {
  return [
    defineRoute({
      method: 'get',
      path: '/artwork/{id}/{size}',
      operationId: 'getArtwork',
      summary: 'Get an album cover',
      isPublic: true,
      params: z.object({ id: z.guid(), size: z.enum(ARTWORK_SIZES) }),
      contentType: 'image/jpeg',
      errors: { 404: 'No artwork has this id.', ...UPSTREAM_ERROR_DESCRIPTIONS },
      async handle({ params, response }) {
        const jpeg = await getArtworkJpeg(context, params.id, params.size);
        response.set('Cache-Control', `public, max-age=${MAX_AGE_SECONDS}, immutable`);
        return jpeg;
      },
    }),
  ];
}
