import type { Context } from '../context.ts';
import { defineRoute, type Route } from '../http/route.ts';
import { findOwnerId } from '../sync/owners.ts';
import { UPSTREAM_ERROR_DESCRIPTIONS } from '../upstream/errors.ts';
import { listPressings, searchAlbums } from './album-lists.ts';
import { scheduleCacheCleanup } from './cleanup.ts';
import { resolveAlbum } from './resolve-album.ts';
import {
  albumListSchema,
  albumParamsSchema,
  albumSchema,
  pressingsQuerySchema,
  searchQuerySchema,
  trackCountSchema,
} from './schemas.ts';
import { buildAlbum } from './service.ts';

export const ALBUM_ERROR_DESCRIPTIONS = {
  404: 'No album that this install can see has this id.',
  ...UPSTREAM_ERROR_DESCRIPTIONS,
};

export function createAlbumsRoutes(context: Context): Route[] {
  const { db } = context;
  scheduleCacheCleanup(context);

  return [
    defineRoute({
      method: 'get',
      path: '/albums/search',
      operationId: 'searchAlbums',
      summary: 'Search the catalog and Discogs',
      query: searchQuerySchema,
      response: albumListSchema,
      errors: UPSTREAM_ERROR_DESCRIPTIONS,
      async handle({ query, installHash }) {
        return searchAlbums(context, query, await findOwnerId(db, installHash));
      },
    }),
    defineRoute({
      method: 'get',
      path: '/albums/{id}',
      operationId: 'getAlbum',
      summary: 'Get an album, laid out as pressed',
      params: albumParamsSchema,
      response: albumSchema,
      errors: ALBUM_ERROR_DESCRIPTIONS,
      async handle({ params, installHash }) {
        const ownerId = await findOwnerId(db, installHash);
        const request = { albumId: params.id, ownerId, priority: 'playing' } as const;
        return buildAlbum(context, await resolveAlbum(context, request));
      },
    }),
    defineRoute({
      method: 'get',
      path: '/albums/{id}/pressings',
      operationId: 'listPressings',
      summary: 'List the pressings of an album',
      params: albumParamsSchema,
      query: pressingsQuerySchema,
      response: albumListSchema,
      errors: ALBUM_ERROR_DESCRIPTIONS,
      async handle({ params, query, installHash }) {
        return listPressings(context, params.id, query, await findOwnerId(db, installHash));
      },
    }),
    defineRoute({
      method: 'get',
      path: '/albums/{id}/track-count',
      operationId: 'getTrackCount',
      summary: "Count an album's tracks, yielding the Discogs budget to other requests",
      params: albumParamsSchema,
      response: trackCountSchema,
      errors: ALBUM_ERROR_DESCRIPTIONS,
      async handle({ params, installHash }) {
        const ownerId = await findOwnerId(db, installHash);
        const request = { albumId: params.id, ownerId, priority: 'background' } as const;
        return { trackCount: (await resolveAlbum(context, request)).tracks.length };
      },
    }),
  ];
}
