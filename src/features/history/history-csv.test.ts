import { buildNewPlay, createTestHistory } from '@test/history/test-history';
import Papa from 'papaparse';

import { createHistoryCsv } from './history-csv';

async function exportTrack(trackTitle: string) {
  const history = createTestHistory();
  await history.recordPlay(
    buildNewPlay({ trackTitle, playedAt: new Date(2027, 4, 1, 21, 5).getTime() }),
  );
  return Papa.parse<string[]>(await createHistoryCsv(history)).data;
}

it('writes a header and each play in local time', async () => {
  expect(await exportTrack('Salt, "Rain"')).toEqual([
    ['Played at', 'Track', 'Artist', 'Album', 'Mode'],
    ['2027-05-01 21:05:00', 'Salt, "Rain"', 'The Harbour Lights', 'Estuary', 'vinyl'],
  ]);
});

it.each(['=1+1', '+1', '-1', '@SUM(A1)', '\t1', ' =1', '=1\n+1'])(
  'keeps the title %j from running as a formula',
  async (title) => {
    const [, row] = await exportTrack(title);
    expect(row[1]).toBe(`'${title}`);
  },
);

it('exports a history that is longer than a page', async () => {
  const history = createTestHistory();
  await Promise.all(Array.from({ length: 2001 }, () => history.recordPlay(buildNewPlay())));
  expect((await createHistoryCsv(history)).split('\r\n')).toHaveLength(2002);
});
