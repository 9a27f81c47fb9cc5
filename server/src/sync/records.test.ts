import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import {
  buildPlay,
  buildPlays,
  buildRecordUse,
  buildSetting,
  createLinkedClients,
  createSyncClient,
} from '../../test/sync/sync-client.ts';
import { createTestClock } from '../../test/test-clock.ts';
import { startTestServer, type TestServer } from '../../test/test-server.ts';

const MINUTE_MS = 60_000;
const YEAR_MS = 365 * 24 * 60 * MINUTE_MS;
const clock = createTestClock();
let server: TestServer;

const getTime = (offsetMs = 0) => new Date(clock.now().getTime() + offsetMs).toISOString();

beforeAll(async () => {
  server = await startTestServer({ clock, config: { trustedProxyCount: 1 } });
});
afterAll(() => server.close());

describe('GET /sync', () => {
  it('returns an empty page to an install that has uploaded nothing', async () => {
    const page = await createSyncClient(server).pull();
    expect(page).toEqual({ records: [], cursor: null, hasMore: false, isFullSync: true });
  });

  it('returns every record once across pages', async () => {
    const client = createSyncClient(server);
    const plays = buildPlays(5);
    await client.push(plays).expect(200);

    const first = await client.pull({ limit: 3 });
    const second = await client.pull({ limit: 3, since: first.cursor });

    expect([first.hasMore, second.hasMore]).toEqual([true, false]);
    expect([...first.records, ...second.records]).toEqual(plays);
  });

  it("returns none of another group's records for that group's cursor", async () => {
    const [owner, stranger] = [createSyncClient(server), createSyncClient(server)];
    await owner.push(buildPlays(2));
    await stranger.register();
    const { cursor } = await owner.pull({ limit: 1 });

    expect(await stranger.pull({ since: cursor })).toMatchObject({ records: [], isFullSync: true });
  });

  it('starts again for a cursor that is ahead of the group, as after a restored backup', async () => {
    const client = createSyncClient(server);
    const plays = buildPlays(1);
    await client.push(plays);
    const since = (await client.pull()).cursor?.replace(/\d+$/, '9999999999');

    expect(await client.pull({ since })).toMatchObject({ records: plays, isFullSync: true });
  });

  it('answers 400 to a time in place of a cursor', async () => {
    await createSyncClient(server).http.get('/sync').query({ since: getTime() }).expect(400);
  });
});

describe('PUT /sync', () => {
  it('gives other devices nothing to download for a retried upload', async () => {
    const [writer, reader] = await createLinkedClients(server);
    const plays = buildPlays(3);
    await writer.push(plays, getTime());
    const { cursor } = await reader.pull();

    await writer.push(plays, getTime(-2000)).expect(200, { superseded: [] });

    expect((await reader.pull({ since: cursor })).records).toEqual([]);
  });

  it('answers an older edit with the newer one that it keeps', async () => {
    const [first, second] = await createLinkedClients(server);
    const newer = buildSetting('mode', 'cd', getTime(-MINUTE_MS));
    await first.push([newer]);

    const response = await second.push([buildSetting('mode', 'radio', getTime(-2 * MINUTE_MS))]);

    expect(response.body.superseded).toEqual([newer]);
  });

  it.each([
    ['with sentAt', () => getTime(YEAR_MS)],
    ['without sentAt', () => undefined],
  ])(
    'lets a later edit beat one from a clock that is a year fast, %s',
    async (_name, getSentAt) => {
      const [fast, correct] = await createLinkedClients(server);
      await fast.push([buildSetting('mode', 'cd', getTime(YEAR_MS))], getSentAt());
      clock.advance(MINUTE_MS);

      await correct.push([buildSetting('mode', 'radio', getTime())], getTime());

      expect(await fast.pullValues()).toEqual(['radio']);
    },
  );

  it('lets a later edit from a clock that is a year slow win', async () => {
    const [slow, correct] = await createLinkedClients(server);
    await correct.push([buildSetting('mode', 'cd', getTime())], getTime());
    clock.advance(MINUTE_MS);

    await slow.push([buildSetting('mode', 'radio', getTime(-YEAR_MS))], getTime(-YEAR_MS));

    expect(await correct.pullValues()).toEqual(['radio']);
  });

  it('keeps a play deleted when a newer edit of it arrives', async () => {
    const client = createSyncClient(server);
    const play = buildPlay({ updatedAt: getTime(YEAR_MS) });
    await client.push([{ ...play, value: null, updatedAt: getTime(-YEAR_MS) }]);

    await client.push([play]);

    expect(await client.pullValues()).toEqual([null]);
  });

  it('keeps the earliest firstLaunchAt, whichever was written last', async () => {
    const client = createSyncClient(server);
    const launchTimes = ['2026-02-02T00:00:00Z', '2026-01-01T00:00:00Z', '2026-02-03T00:00:00Z'];

    for (const [index, time] of launchTimes.entries()) {
      await client.push([buildSetting('firstLaunchAt', time, getTime(index - 10))]);
    }

    expect(await client.pullValues()).toEqual(['2026-01-01T00:00:00Z']);
  });

  it('returns a record use to another device of the group', async () => {
    const [writer, reader] = await createLinkedClients(server);
    const use = buildRecordUse('2026-03/master-1');
    await writer.push([use]).expect(200);
    expect((await reader.pull()).records).toEqual([use]);
  });

  it('keeps the newest of two versions in one upload', async () => {
    const client = createSyncClient(server);
    const versions = [
      buildSetting('mode', 'cd', getTime(-2)),
      buildSetting('mode', 'radio', getTime(-1)),
    ];

    await client.push(versions).expect(200);

    expect(await client.pullValues()).toEqual(['radio']);
  });

  it("cannot delete another group's play", async () => {
    const [owner, stranger] = [createSyncClient(server), createSyncClient(server)];
    const play = buildPlay();
    await owner.push([play]);

    await stranger.push([{ ...play, value: null }]);

    expect(await owner.pullValues()).toEqual([play.value]);
  });

  it('stores text with NUL and an unpaired surrogate unchanged', async () => {
    const client = createSyncClient(server);
    const play = buildPlay({ albumTitle: 'a\u0000b\ud83d' });

    await client.push([play]).expect(200);

    expect(await client.pullValues()).toEqual([play.value]);
  });

  it.each(['0000-01-01T00:00:00Z', '9999-12-31T23:59:59Z'])('accepts the time %s', async (time) => {
    await createSyncClient(server)
      .push([buildPlay({ updatedAt: time })], time)
      .expect(200);
  });

  it.each([
    ['micOn', [buildSetting('micOn', true)]],
    ['an unknown mode', [buildSetting('mode', 'cassette')]],
    ['a play id that is no UUID', [buildPlay({ key: '1' })]],
    ['a title of 301 characters', [buildPlay({ albumTitle: 'a'.repeat(301) })]],
    ['a key with an unpaired surrogate', [buildRecordUse('2026-03/a\ud800')]],
    ['1,001 records', buildPlays(1001)],
  ])('answers 400 to %s', async (_name, records) => {
    await createSyncClient(server).push(records).expect(400);
  });
});
