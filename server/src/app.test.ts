import { randomUUID } from 'node:crypto';
import { pino } from 'pino';
import supertest from 'supertest';
import { expect, it, onTestFinished, vi } from 'vitest';
import { z } from 'zod';
import { createTestContext, type TestOptions } from '../test/test-server.ts';
import { createApp } from './app.ts';
import { createRouter, defineRoute, type Route } from './http/route.ts';
import { listen } from './listen.ts';

const echoRoute = defineRoute({
  method: 'post',
  path: '/echo/{name}',
  operationId: 'echo',
  summary: 'Echo',
  body: z.object({ text: z.string() }),
  bodyLimitBytes: 100,
  response: z.string(),
  handle: async ({ body }) => body.text,
});

async function startServer(route: Partial<Route> = {}, options: TestOptions = {}) {
  const context = await createTestContext(options);
  const server = await listen(
    createApp(context, [createRouter([{ ...echoRoute, ...route }])]),
    context,
  );
  onTestFinished(server.close);

  const url = `http://localhost:${server.port}`;
  const post = (installId: string = randomUUID(), path = '/echo/a') =>
    supertest(url).post(path).set('X-Install-Id', installId).type('json');
  return { url, post, close: server.close };
}

const createError = (code: string, message = '') => ({
  error: { code, message: expect.stringContaining(message) },
});

it('rejects an install id that is not a UUID', async () => {
  const { post } = await startServer();
  expect(await post('me').send({ text: 'a' })).toMatchObject({
    status: 400,
    body: createError('invalid_install_id'),
  });
});

it('names the invalid field', async () => {
  const { post } = await startServer();
  expect(await post().send({ text: 1 })).toMatchObject({
    status: 400,
    body: createError('invalid_request', 'body.text'),
  });
});

it('answers 400 to malformed JSON', async () => {
  const { post } = await startServer();
  expect(await post().send('{')).toMatchObject({
    status: 400,
    body: createError('invalid_request'),
  });
});

it('answers 400 to a malformed path', async () => {
  const { post } = await startServer();
  expect(await post(randomUUID(), '/echo/%E0')).toMatchObject({
    status: 400,
    body: createError('invalid_request'),
  });
});

it("answers 413 above the route's body limit", async () => {
  const { post } = await startServer();
  const response = await post().send({ text: 'a'.repeat(100) });
  expect(response).toMatchObject({ status: 413, body: createError('body_too_large', '100 bytes') });
});

it('answers an unknown route in the error shape', async () => {
  const { post } = await startServer();
  expect(await post(randomUUID(), '/other')).toMatchObject({
    status: 404,
    body: createError('route_not_found'),
  });
});

it("keeps an unexpected error's message from the client", async () => {
  const { post } = await startServer({ handle: () => Promise.reject(new Error('secret')) });
  const response = await post().send({ text: 'a' }).expect(500);
  expect(response.text).not.toContain('secret');
});

it('answers 429 with Retry-After above the limit per IP address', async () => {
  const { post } = await startServer({}, { config: { rateLimitPerMinute: 1 } });
  await post().send({ text: 'a' }).expect(200);
  await post().set('X-Forwarded-For', '203.0.113.9').expect(429).expect('Retry-After', /^\d+$/);
});

it('limits each install on its own', async () => {
  const { post } = await startServer({ rateLimits: [{ per: 'install', limit: 1 }] });
  const installId = randomUUID();
  await post(installId).send({ text: 'a' }).expect(200);
  await post(installId).send({ text: 'a' }).expect(429);
  await post().send({ text: 'a' }).expect(200);
});

it('allows only the configured origins', async () => {
  const { url } = await startServer({}, { config: { corsOrigins: ['https://app.example'] } });
  const getAllowedOrigin = async (origin: string) =>
    (await supertest(url).get('/health').set('Origin', origin)).get('Access-Control-Allow-Origin');
  expect(await getAllowedOrigin('https://app.example')).toBe('https://app.example');
  expect(await getAllowedOrigin('https://other.example')).toBeUndefined();
});

it('forbids caching of a response', async () => {
  const { post } = await startServer();
  await post().send({ text: 'a' }).expect('Cache-Control', 'no-store');
});

it('logs a request without its install id', async () => {
  const lines: string[] = [];
  const { post } = await startServer(
    {},
    { logger: pino({}, { write: (line) => lines.push(line) }) },
  );
  const installId = randomUUID();
  await post(installId).send({ text: 'a' });
  await vi.waitFor(() => expect(lines.join()).toContain('/echo/a'));
  expect(lines.join()).not.toContain(installId);
});

it('finishes an open request during shutdown', async () => {
  let closing: Promise<void> | undefined;
  const { post, close } = await startServer({
    async handle() {
      closing = close();
      await new Promise((resolve) => setTimeout(resolve, 100));
      return 'finished';
    },
  });
  await post().send({ text: 'a' }).expect(200, '"finished"');
  await closing;
});
