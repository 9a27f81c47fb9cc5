import cors from 'cors';
import express, { type Express, type RequestHandler, type Router } from 'express';
import helmet from 'helmet';
import type { Context } from './context.ts';
import { handleError, HttpError } from './http/errors.ts';
import { createRateLimiter } from './http/rate-limit.ts';
import { createRequestLogger } from './http/request-log.ts';
import { createRouter } from './http/route.ts';
import { createRoutes } from './routes.ts';

const PREFLIGHT_MAX_AGE_SECONDS = 7200;

// iOS would keep a response, and its request's install id, in a cache that the app cannot clear.
const forbidCaching: RequestHandler = (_request, response, next) => {
  response.set('Cache-Control', 'no-store');
  next();
};

/** Builds the HTTP application. `extraRouters` are mounted after the API's own routes. */
export function createApp(context: Context, extraRouters: Router[] = []): Express {
  const { config, logger } = context;
  const app = express();

  app.set('trust proxy', config.trustedProxyCount);
  app.set('etag', false);
  app.use(createRequestLogger(logger));
  // The desktop app loads artwork from another origin.
  app.use(helmet({ crossOriginResourcePolicy: { policy: 'cross-origin' } }));
  app.use(
    cors({
      origin: config.corsOrigins.includes('*') ? '*' : config.corsOrigins,
      exposedHeaders: ['Retry-After', 'Date'],
      maxAge: PREFLIGHT_MAX_AGE_SECONDS,
    }),
  );
  app.use(forbidCaching);
  app.use(createRateLimiter({ per: 'ip', limit: config.rateLimitPerMinute }));
  app.use(createRouter(createRoutes(context)), ...extraRouters);
  app.use((request) => {
    throw new HttpError(404, 'route_not_found', `No route for ${request.method} ${request.path}.`);
  });
  app.use(handleError);

  return app;
}
