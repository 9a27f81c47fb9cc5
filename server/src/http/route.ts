import express, { type Request, type RequestHandler, type Response, type Router } from 'express';
import type { z } from 'zod';
import { HttpError } from './errors.ts';
import { requireInstallId } from './install-id.ts';
import { createJsonBodyParser } from './json-body.ts';
import { createRateLimiter, type RateLimit } from './rate-limit.ts';

const MAX_REPORTED_ISSUE_COUNT = 5;

/** What a route accepts and answers. Validation and the OpenAPI document both come from it. */
export interface RouteDeclaration {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** In OpenAPI syntax: `/albums/{id}`. */
  path: string;
  operationId: string;
  summary: string;
  /** True for a route that takes no `X-Install-Id`. */
  isPublic?: boolean;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  bodyLimitBytes?: number;
  /** Applied in addition to the server's limit per IP address. */
  rateLimits?: RateLimit[];
  /** Defaults to 200, or to 204 for a route with neither `response` nor `contentType`. */
  status?: number;
  /** The JSON result. `.meta({ id })` makes a schema a named OpenAPI component. */
  response?: z.ZodType;
  /** The media type of a route whose handler returns bytes instead of JSON. */
  contentType?: string;
  /** Descriptions, by status, of the errors that the handler throws. */
  errors?: Record<number, string>;
}

export interface RouteInput<Params, Query, Body> {
  params: Params;
  query: Query;
  body: Body;
  /** Empty on a public route. */
  installHash: string;
  request: Request;
  response: Response;
}

export interface Route extends RouteDeclaration {
  handle(input: RouteInput<unknown, unknown, unknown>): Promise<unknown>;
}

type RouteResult<Schema> = Schema extends z.ZodType ? z.output<Schema> : unknown;

/** Declares a route and types its handler from the schemas. */
export function defineRoute<
  Params extends z.ZodObject,
  Query extends z.ZodObject,
  Body extends z.ZodType,
  Result extends z.ZodType | undefined = undefined,
>(
  route: Omit<RouteDeclaration, 'params' | 'query' | 'body' | 'response'> & {
    params?: Params;
    query?: Query;
    body?: Body;
    response?: Result;
    handle(
      input: RouteInput<z.output<Params>, z.output<Query>, z.output<Body>>,
    ): Promise<NoInfer<RouteResult<Result>>>;
  },
): Route {
  return route;
}

export function getSuccessStatus(route: RouteDeclaration): number {
  return route.status ?? (route.response || route.contentType ? 200 : 204);
}

function parseInput(name: string, schema: z.ZodType | undefined, value: unknown): unknown {
  if (!schema) return undefined;
  const result = schema.safeParse(value);
  if (result.success) return result.data;

  const descriptions = result.error.issues
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map(({ path, message }) => `${[name, ...path].join('.')}: ${message}`);
  throw new HttpError(400, 'invalid_request', descriptions.join('; '));
}

function createHandler(route: Route): RequestHandler {
  return async (request, response) => {
    response.status(getSuccessStatus(route));
    const result = await route.handle({
      params: parseInput('path', route.params, request.params),
      query: parseInput('query', route.query, request.query),
      body: parseInput('body', route.body, request.body),
      installHash: response.locals.installHash ?? '',
      request,
      response,
    });

    if (route.contentType) response.type(route.contentType).send(result);
    else if (route.response) response.json(result);
    else response.end();
  };
}

export function createRouter(routes: Route[]): Router {
  const router = express.Router();
  for (const route of routes) {
    router[route.method](
      route.path.replaceAll(/\{(\w+)\}/g, ':$1'),
      ...(route.isPublic ? [] : [requireInstallId]),
      ...(route.rateLimits ?? []).map(createRateLimiter),
      ...(route.body ? createJsonBodyParser(route.bodyLimitBytes) : []),
      createHandler(route),
    );
  }
  return router;
}
