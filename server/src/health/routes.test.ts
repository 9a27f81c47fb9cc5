import supertest from 'supertest';
import { afterAll, beforeAll, it } from 'vitest';
import { startTestServer, type TestServer } from '../../test/test-server.ts';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

it('answers without an install id while the database answers', async () => {
  await supertest(server.url).get('/health').expect(200, { status: 'ok' });
});
