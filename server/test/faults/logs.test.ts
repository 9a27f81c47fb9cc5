import { sql } from 'kysely';
import { pino } from 'pino';
import { expect, it } from 'vitest';
import { startServerForTest } from '../albums/start-for-test.ts';
import { createSyncClient } from '../sync/sync-client.ts';

it('logs no install id, code, token or search text, also when requests fail', async () => {
  const lines: string[] = [];
  const logger = pino({ level: 'trace' }, { write: (line) => lines.push(line) });
  const server = await startServerForTest({ logger });
  const [first, second] = [createSyncClient(server), createSyncClient(server)];
  const codes = [await first.createCode('link'), await first.createCode('recovery')];

  await second.redeem(codes[0]).expect(204);
  await second.http.post('/sync/redemptions').type('json').send(`{"code":"${codes[1]}`).expect(400);
  server.discogs.intercept('/', (response) => response.destroy());
  await second.http.get('/albums/search?q=secretword').expect(502);
  await sql`drop table sync_codes`.execute(server.db);
  await second.redeem(codes[1]).expect(500);
  await expect.poll(() => lines.join()).toContain('"statusCode":500');

  const secrets = [
    first.http.installId,
    second.http.installId,
    ...codes,
    'test-token',
    'secretword',
  ];
  expect(secrets.filter((secret) => lines.join().includes(secret))).toEqual([]);
});
