import type { Album } from '@/lib/api/api-types';

import { buildLinerNotes } from './factories';

type RouteHandler = (request: Request) => unknown;

/** Answers the app's requests in memory. A handler returns a JSON body or a `Response`. */
export function createFakeServer() {
  const handlers = new Map<string, RouteHandler>();
  const server = {
    isOnline: true,
    /** Such as "GET /albums/release-11", in order of arrival. */
    requests: [] as string[],
    setRoute: (route: string, handler: RouteHandler) => void handlers.set(route, handler),
    addAlbum(album: Album, notes = buildLinerNotes(album)) {
      for (const id of [album.id, `release-${album.sourceId}`]) {
        server.setRoute(`GET /albums/${id}`, () => album);
        server.setRoute(`GET /albums/${id}/notes`, () => notes);
      }
    },
    async fetch(request: Request) {
      if (!server.isOnline) throw new TypeError('Network request failed');
      const route = `${request.method} ${new URL(request.url).pathname}`;
      server.requests.push(route);
      const result = (await handlers.get(route)?.(request)) ?? createErrorResponse(404);
      return result instanceof Response ? result : Response.json(result);
    },
  };
  return server;
}

export type FakeServer = ReturnType<typeof createFakeServer>;

export function createErrorResponse(status: number): Response {
  return Response.json({ error: { code: 'test', message: `HTTP ${status}` } }, { status });
}

export function delayResponse<Body>(body: Body, delayMs: number): Promise<Body> {
  return new Promise((resolve) => setTimeout(resolve, delayMs, body));
}
