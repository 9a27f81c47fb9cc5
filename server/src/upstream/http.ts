import type { z } from 'zod';
import { UpstreamError, type UpstreamSource } from './errors.ts';

const MAX_BODY_BYTES = 16 * 1024 * 1024;
const DEFAULT_RETRY_AFTER_SECONDS = 60;
const MAX_RETRY_AFTER_SECONDS = 3600;

interface UpstreamResponse {
  status: number;
  headers: Headers;
  body: Buffer;
}

export function createUserAgent(operatorContact: string | null): string {
  // Header values must be Latin-1, and fetch throws on any other character.
  const contact = operatorContact?.trim().replace(/[^ -~]+/g, encodeURIComponent);
  return `Gatefold/1.0 (${contact ?? 'turntable now-playing display'})`;
}

export function createUrl(baseUrl: string, path: string, query: Record<string, string> = {}): URL {
  const url = new URL(baseUrl.replace(/\/+$/, '') + path);
  url.search = new URLSearchParams(query).toString();
  return url;
}

async function readBody(response: Response): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of response.body ?? []) {
    byteCount += chunk.length;
    if (byteCount > MAX_BODY_BYTES) throw new Error(`The body exceeds ${MAX_BODY_BYTES} bytes.`);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

/** Sends a GET. `timeoutMs` covers the body too. Redirects are returned, never followed. */
export async function sendRequest(
  source: UpstreamSource,
  url: URL,
  { headers, timeoutMs }: { headers: Record<string, string>; timeoutMs: number },
): Promise<UpstreamResponse> {
  const signal = AbortSignal.timeout(timeoutMs);
  try {
    const response = await fetch(url, { headers, signal, redirect: 'manual' });
    return { status: response.status, headers: response.headers, body: await readBody(response) };
  } catch (cause) {
    throw new UpstreamError(
      signal.aborted
        ? { kind: 'timeout', message: `${source} did not answer within ${timeoutMs} ms.` }
        : { kind: 'failed', message: `The request to ${source} failed.` },
      cause,
    );
  }
}

export function requireOk(source: UpstreamSource, { status }: UpstreamResponse): void {
  if (status === 200) return;
  throw new UpstreamError({ kind: 'failed', message: `${source} answered HTTP ${status}.` });
}

export function parseJsonBody<Schema extends z.ZodType>(
  source: UpstreamSource,
  response: UpstreamResponse,
  schema: Schema,
): z.output<Schema> {
  requireOk(source, response);
  try {
    return schema.parse(JSON.parse(response.body.toString('utf8')));
  } catch (cause) {
    const message = `${source} answered with a body that is not the documented JSON.`;
    throw new UpstreamError({ kind: 'failed', message }, cause);
  }
}

export function getRetryAfterSeconds(
  headers: Headers,
  defaultSeconds = DEFAULT_RETRY_AFTER_SECONDS,
): number {
  const seconds = Number(headers.get('Retry-After'));
  return seconds > 0 ? Math.min(seconds, MAX_RETRY_AFTER_SECONDS) : defaultSeconds;
}

/** PostgreSQL's jsonb rejects NUL and lone surrogates, which JSON text can carry. */
export function removeUnstorableCharacters(text: string): string {
  return text.replace(/[\0\p{Cs}]/gu, '');
}
