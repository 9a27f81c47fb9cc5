import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import pMap from 'p-map';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { loadConfig } from '../../src/config.ts';
import { createContext } from '../../src/context.ts';
import { errorSchema } from '../../src/http/errors.ts';
import { DEFAULT_BODY_LIMIT_BYTES } from '../../src/http/json-body.ts';
import type { Route } from '../../src/http/route.ts';
import { createRoutes } from '../../src/routes.ts';
import { MAX_RECORDS_PER_PAGE } from '../../src/sync/schemas.ts';
import { startAlbumServer, type AlbumServer } from '../albums/album-server.ts';
import { createRelease } from '../albums/factories.ts';
import { getTestDatabaseUrl } from '../database.ts';
import { createQuery, createReference } from '../enrollments/enrollment-client.ts';
import { buildPlay, buildRecordUse, createAddress, createSyncClient } from '../sync/sync-client.ts';
import { BAD_VALUES, listMutations } from './mutations.ts';
import { createSampleRequests, type SampleRequest } from './sample-requests.ts';

const routes = createRoutes(createContext(loadConfig({ DATABASE_URL: getTestDatabaseUrl() })));
const samples = createSampleRequests();
let server: AlbumServer;

beforeAll(async () => {
  server = await startAlbumServer({
    releases: [createRelease()],
    config: { trustedProxyCount: 1 },
  });
});
afterAll(() => server.close());

/** Unlike `encodeURIComponent`, this accepts a lone surrogate. */
function encodeValue(value: unknown) {
  return Buffer.from(String(value)).toString('hex').replace(/../g, '%$&');
}

function createUrl({ path }: Route, { params, query }: SampleRequest) {
  const pairs = Object.entries(query ?? {}).map(([name, value]) => `${name}=${encodeValue(value)}`);
  const pathname = path.replace(/\{(\w+)\}/g, (_match, name) => encodeValue(params?.[name]));
  return `${server.url}${pathname}?${pairs.join('&')}`;
}

/** Each request is a new install at a new address, so that no rate limit answers in its place. */
async function sendRequest(route: Route, url: string, body?: string, headers = {}) {
  const response = await fetch(url, {
    method: route.method.toUpperCase(),
    headers: {
      'Content-Type': 'application/json',
      'X-Install-Id': randomUUID(),
      'X-Forwarded-For': createAddress(),
      ...headers,
    },
    body: route.body && body,
  });
  const text = await response.text();
  if (!response.ok) errorSchema.parse(JSON.parse(text));
  return response.status;
}

function sendSample(route: Route, sample: SampleRequest) {
  return sendRequest(route, createUrl(route, sample), JSON.stringify(sample.body));
}

it('has a sample request for every route', () => {
  expect(Object.keys(samples).sort()).toEqual(routes.map((route) => route.operationId).sort());
});

describe.each(routes)('$method $path', (route) => {
  const sample = samples[route.operationId];

  it('accepts its sample request', async () => {
    expect([200, 201, 204, 404]).toContain(await sendSample(route, sample));
  });

  it('answers no bad field value with a server error', async () => {
    const results = await pMap(
      listMutations(sample, BAD_VALUES).filter(({ path }) => path.length > 1),
      async ({ path, value, result }) => ({
        path,
        value,
        status: await sendSample(route, result as SampleRequest),
      }),
      // More would wait in the queue of /recognize, which answers 503 on a slow machine.
      { concurrency: 3 },
    );
    expect(results.filter(({ status }) => status >= 500)).toEqual([]);
  });
});

describe.each(routes.filter((route) => route.params))('$method $path', (route) => {
  it.each(['%', '%E0%A4', '%ED%A0%80', '%00'])(
    'answers 400 to the path segment %s',
    async (text) => {
      const url = server.url + route.path.replace(/\{\w+\}/g, text);
      expect(await sendRequest(route, url)).toBe(400);
    },
  );
});

describe.each(routes.filter((route) => route.query))('$method $path', (route) => {
  it('answers 400 to repeated query parameters', async () => {
    const url = createUrl(route, samples[route.operationId]);
    expect(await sendRequest(route, `${url}&${url.split('?')[1]}`)).toBe(400);
  });
});

describe.each(routes.filter((route) => route.body))('$method $path', (route) => {
  const sample = samples[route.operationId];
  const json = JSON.stringify(sample.body);

  it.each([
    ['no body', undefined, {}, 400],
    ['truncated JSON', json.slice(0, -1), {}, 400],
    ['deeply nested JSON', '['.repeat(4000) + ']'.repeat(4000), {}, 400],
    ['another content type', json, { 'Content-Type': 'text/plain' }, 415],
    ['an unknown charset', json, { 'Content-Type': 'application/json; charset=ebcdic' }, 415],
    ['UTF-16', json, { 'Content-Type': 'application/json; charset=utf-16' }, 415],
    ['a body that is not the gzip it declares', json, { 'Content-Encoding': 'gzip' }, 400],
    [
      'an oversize body',
      json.padEnd((route.bodyLimitBytes ?? DEFAULT_BODY_LIMIT_BYTES) + 1),
      {},
      413,
    ],
  ])('refuses %s', async (_kind, body, headers, status) => {
    expect(await sendRequest(route, createUrl(route, sample), body, headers)).toBe(status);
  });
});

it.each([
  ['/recognize', createQuery('red'), (fingerprint: string) => ({ fingerprint, mode: 'vinyl' })],
  [
    '/enrollments',
    createReference('red'),
    (reference: string) => ({ pressingId: 'release-10', tracks: [{ position: 1, reference }] }),
  ],
])('POST %s answers no corrupted fingerprint with a server error', async (path, valid, toBody) => {
  const byteCount = Buffer.from(valid, 'base64').length;
  const editArbitrary = fc.record({ index: fc.nat(byteCount - 1), byte: fc.nat(255) });
  const property = fc.asyncProperty(fc.array(editArbitrary, { minLength: 1 }), async (edits) => {
    const bytes = Buffer.from(valid, 'base64');
    for (const { index, byte } of edits) bytes[index] = byte;
    const request = createSyncClient(server).http.post(path);
    expect((await request.send(toBody(bytes.toString('base64')))).status).toBeLessThan(500);
  });
  await fc.assert(property, { seed: 3345, numRuns: 40 });
});

it('refuses sync keys that differ only in a lone surrogate', async () => {
  const records = ['a\ud800', 'a\ud801'].map(buildRecordUse);
  await createSyncClient(server).push(records).expect(400);
});

it.each([
  ['a long array', JSON.stringify({ records: Array(100_000).fill(0) })],
  ['deep nesting', `{"records":${'['.repeat(100_000)}${']'.repeat(100_000)}}`],
])('refuses a sync upload with %s before it is parsed', async (_kind, body) => {
  await createSyncClient(server).http.put('/sync').type('json').send(body).expect(413);
});

it('accepts a full sync page whose titles hold JSON punctuation', async () => {
  const albumTitle = '\\",{['.repeat(60);
  const plays = Array.from({ length: MAX_RECORDS_PER_PAGE }, () => buildPlay({ albumTitle }));
  await createSyncClient(server).push(plays).expect(200);
});
