import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type ResponseConfig,
  type RouteConfig,
} from '@asteasolutions/zod-to-openapi';
import { errorSchema } from './errors.ts';
import { INSTALL_ID_HEADER } from './install-id.ts';
import { getSuccessStatus, type RouteDeclaration } from './route.ts';

function describeSuccess({ response, contentType }: RouteDeclaration): ResponseConfig {
  const description = 'Success';
  if (contentType) {
    return {
      description,
      content: { [contentType]: { schema: { type: 'string', format: 'binary' } } },
    };
  }
  return { description, content: response && { 'application/json': { schema: response } } };
}

function describeErrors(route: RouteDeclaration): Record<string, ResponseConfig> {
  const descriptions = {
    400: 'The request is invalid',
    ...(route.body && { 413: 'The body is too large', 415: 'The body is not application/json' }),
    429: 'Too many requests',
    503: 'The database is unavailable',
    ...route.errors,
  };
  const content = { 'application/json': { schema: errorSchema } };
  return Object.fromEntries(
    Object.entries(descriptions).map(([status, description]) => [status, { description, content }]),
  );
}

function describeRoute(route: RouteDeclaration): RouteConfig {
  const { method, path, operationId, summary, params, query, body } = route;
  return {
    method,
    path,
    operationId,
    summary,
    security: route.isPublic ? [] : [{ installId: [] }],
    request: {
      params,
      query,
      body: body && { required: true, content: { 'application/json': { schema: body } } },
    },
    responses: { [getSuccessStatus(route)]: describeSuccess(route), ...describeErrors(route) },
  };
}

export function createOpenApiDocument(routes: RouteDeclaration[]): object {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'installId', {
    type: 'apiKey',
    in: 'header',
    name: INSTALL_ID_HEADER,
    description: 'A random UUID that the app creates once and keeps secret.',
  });
  for (const route of routes) registry.registerPath(describeRoute(route));

  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Gatefold API', version: '1.0.0' },
  });
}
