import { createAlbumsRoutes } from './albums/routes.ts';
import { createArtworkRoutes } from './artwork/routes.ts';
import type { Context } from './context.ts';
import { createEnrollmentsRoutes } from './enrollments/routes.ts';
import { createHealthRoutes } from './health/routes.ts';
import type { Route } from './http/route.ts';
import { createNotesRoutes } from './notes/routes.ts';
import { createRecognitionRoutes } from './recognition/routes.ts';
import { createSyncRoutes } from './sync/routes.ts';

/** Every route of the API, in matching order. The app and the OpenAPI document both read this. */
export function createRoutes(context: Context): Route[] {
  return [
    ...createHealthRoutes(context),
    ...createRecognitionRoutes(context),
    ...createAlbumsRoutes(context),
    ...createNotesRoutes(context),
    ...createArtworkRoutes(context),
    ...createSyncRoutes(context),
    ...createEnrollmentsRoutes(context),
  ];
}
