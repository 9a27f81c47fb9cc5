import 'fake-indexeddb/auto';

import { createMemoryHistoryStorage } from '@test/history/memory-history-storage';
import { createSqlJsFile } from '@test/history/sql-js-file';
import { buildNewPlay, createTestHistory, listTrackTitles } from '@test/history/test-history';

import type { History } from './create-history';
import type { HistoryStorage } from './storage/history-storage';
import { createIndexedDbHistoryStorage } from './storage/indexed-db-history-storage';
import { createSqliteHistoryStorage } from './storage/sqlite-history-storage';

const CORRECTED_ALBUM = { albumId: 'master-2', sourceId: 22, albumTitle: 'Delta', artUrl: null };

const STORAGE_FACTORIES: [string, () => Promise<HistoryStorage>][] = [
  ['SQLite', async () => createSqliteHistoryStorage(await createSqlJsFile())],
  ['IndexedDB', async () => createIndexedDbHistoryStorage('history')],
  ['the in-memory fake', async () => createMemoryHistoryStorage()],
];

describe.each(STORAGE_FACTORIES)('history on %s', (_name, createStorage) => {
  let historyStorage: HistoryStorage;
  let history: History;

  const recordTrack = (trackTitle: string, playedAt = 0) =>
    history.recordPlay(buildNewPlay({ trackTitle, playedAt }));

  beforeEach(async () => {
    historyStorage = await createStorage();
    history = createTestHistory({ historyStorage });
  });
  afterEach(() => history.deleteLocalData());

  it('lists plays newest first', async () => {
    await recordTrack('Second', 2);
    await recordTrack('Third', 3);
    await recordTrack('First', 1);
    expect(await listTrackTitles(history)).toEqual(['Third', 'Second', 'First']);
  });

  it.each(['', 'track'])(
    'pages through plays of the same time once, searching for "%s"',
    async (search) => {
      const ids = await Promise.all([1, 2, 3].map((number) => recordTrack(`Track ${number}`)));

      const first = await history.listPlays({ search, limit: 2 });
      const second = await history.listPlays({ search, limit: 2, after: first.nextKey });

      expect([...first.plays, ...second.plays].map(({ id }) => id)).toEqual(ids.sort().reverse());
      expect(second.nextKey).toBeNull();
    },
  );

  it.each([
    ['Jóga', 'JOGA'],
    ['Joga', 'jóga'],
    ['Smørrebrød', 'smorrebrod'],
    ['Straße', 'strasse'],
    ["Don't Go", 'don’t'],
    ['ДОЖДЬ', 'дождь'],
    ['100% "Pure"', '0% "p'],
    ['Undertow', 'estuary  harbour under'],
  ])('finds "%s" by "%s"', async (trackTitle, search) => {
    await recordTrack(trackTitle);
    await recordTrack('Other');
    expect(await listTrackTitles(history, search)).toEqual([trackTitle]);
  });

  it('finds a corrected play by its new album only', async () => {
    const playId = await recordTrack('Low Tide');

    await history.correctPlay(playId, CORRECTED_ALBUM);

    expect(await listTrackTitles(history, 'delta')).toEqual(['Low Tide']);
    expect(await listTrackTitles(history, 'estuary')).toEqual([]);
  });

  it('pages through matches that are months apart, newest first', async () => {
    for (const month of [2, 1, 3]) await recordTrack(`Track ${month}`, Date.UTC(2026, month));

    const first = await history.listPlays({ search: 'track', limit: 2 });
    const second = await history.listPlays({ search: 'track', limit: 2, after: first.nextKey });

    const titles = [...first.plays, ...second.plays].map(({ trackTitle }) => trackTitle);
    expect(titles).toEqual(['Track 3', 'Track 2', 'Track 1']);
  });

  it('does not find a play by its id', async () => {
    const playId = await recordTrack('Low Tide');
    expect(await listTrackTitles(history, playId)).toEqual([]);
  });

  it('does not find a deleted play', async () => {
    await history.deletePlay(await recordTrack('Low Tide'));
    expect(await listTrackTitles(history, 'tide')).toEqual([]);
  });

  it('does not bring a deleted play back by correcting it', async () => {
    const playId = await recordTrack('Low Tide');
    await history.deletePlay(playId);
    await history.correctPlay(playId, CORRECTED_ALBUM);
    expect(await listTrackTitles(history)).toEqual([]);
  });

  it('leaves only empty tombstones after deleteAllPlays', async () => {
    await Promise.all([recordTrack('First'), recordTrack('Second')]);
    await history.deleteAllPlays();
    const pending = await history.replica.listPending(10);
    expect(pending.map(({ details }) => details)).toEqual([null, null]);
  });

  it('leaves neither tombstones nor a cursor after deleteLocalData', async () => {
    await recordTrack('First');
    await history.replica.setCursor('cursor');
    await history.deleteLocalData();
    expect(await historyStorage.listIds()).toEqual([]);
    expect(await history.replica.getCursor()).toBeNull();
  });

  it('keeps a play queued that was corrected during its upload', async () => {
    const playId = await recordTrack('Low Tide');
    const uploaded = await history.replica.listPending(10);
    await history.correctPlay(playId, CORRECTED_ALBUM);

    await history.replica.acknowledge(uploaded, []);

    expect(await history.replica.listPending(10)).toMatchObject([{ details: CORRECTED_ALBUM }]);
  });

  it('lists distinct covers, most recent first', async () => {
    for (const [playedAt, artUrl] of ['/a', '/b', null, '/a', '/c'].entries()) {
      await history.recordPlay(buildNewPlay({ playedAt, artUrl }));
    }
    expect(await history.getRecentArtUrls(3)).toEqual(['/c', '/a', '/b']);
  });

  describe('with a corrupt row', () => {
    beforeEach(async () => {
      const playId = await recordTrack('Corrupt');
      await historyStorage.updateRows([playId], (_id, row) => ({ ...row!, details: '{"play' }));
      await recordTrack('Intact');
    });

    it('lists the other plays and counts the corrupt one', async () => {
      const page = await history.listPlays({ limit: 10 });
      expect(page).toMatchObject({ plays: [{ trackTitle: 'Intact' }], corruptCount: 1 });
    });

    it('still uploads the other plays', async () => {
      const pending = await history.replica.listPending(1);
      expect(pending).toMatchObject([{ details: { trackTitle: 'Intact' } }]);
    });
  });
});
