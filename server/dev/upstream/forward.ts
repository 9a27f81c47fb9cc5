import type { Request, Response as ExpressResponse } from 'express';

const FORWARD_TIMEOUT_MS = 8000;
const RELAYED_HEADER_PATTERN = /^(?:content-type|retry-after|x-discogs-.*)$/;

/** Repeats `request` against the real service, with the server's own credentials. */
export function forwardRequest(baseUrl: string, request: Request): Promise<Response> {
  const headers = ['authorization', 'user-agent'].flatMap((name): [string, string][] => {
    const value = request.get(name);
    return value ? [[name, value]] : [];
  });
  return fetch(baseUrl.replace(/\/+$/, '') + request.originalUrl, {
    headers,
    signal: AbortSignal.timeout(FORWARD_TIMEOUT_MS),
  });
}

export function relayHeaders(from: Response, to: ExpressResponse): void {
  from.headers.forEach((value, name) => {
    if (RELAYED_HEADER_PATTERN.test(name)) to.set(name, value);
  });
}

export async function relayResponse(from: Response, to: ExpressResponse): Promise<void> {
  relayHeaders(from, to);
  to.status(from.status).send(Buffer.from(await from.arrayBuffer()));
}

export function getQueryParameters(request: Request): URLSearchParams {
  return new URL(request.originalUrl, 'http://localhost').searchParams;
}
