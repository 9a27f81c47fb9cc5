import { ALBUM_ERROR_DESCRIPTIONS } from '../albums/routes.ts';
import { albumParamsSchema } from '../albums/schemas.ts';
import type { Context } from '../context.ts';
import { defineRoute, type Route } from '../http/route.ts';
import { findOwnerId } from '../sync/owners.ts';
import { linerNotesSchema } from './schemas.ts';
import { getLinerNotes } from './service.ts';

export function createNotesRoutes(context: Context): Route[] {
  return [
    defineRoute({
      method: 'get',
      path: '/albums/{id}/notes',
      operationId: 'getLinerNotes',
      summary: "Get an album's credits, stories and pressing details",
      params: albumParamsSchema,
      response: linerNotesSchema,
      errors: ALBUM_ERROR_DESCRIPTIONS,
      async handle({ params, installHash }) {
        const ownerId = await findOwnerId(context.db, installHash);
        return getLinerNotes(context, { albumId: params.id, ownerId, priority: 'playing' });
      },
    }),
  ];
}
