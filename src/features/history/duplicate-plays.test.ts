import { setImmediate } from 'node:timers/promises';

import { buildNewPlay, createTestHistory } from '@test/history/test-history';

import { removeDuplicatePlays } from './duplicate-plays';
import type { NewPlay } from './play';

/** Records a play for each id, in order, and returns the ids that remain. */
async function listKeptIds(playsById: Record<string, Partial<NewPlay>>) {
  const ids = Object.keys(playsById);
  const history = createTestHistory({ createId: () => ids.shift()! });
  removeDuplicatePlays(history);
  for (const play of Object.values(playsById)) await history.recordPlay(buildNewPlay(play));
  await setImmediate();
  const { plays } = await history.listPlays({ limit: 10 });
  return plays.map(({ id }) => id).sort();
}

it.each([
  { a: { playedAt: 0 }, b: { playedAt: 2000 } },
  { b: { playedAt: 0 }, a: { playedAt: 2000 } },
])('keeps the lowest id of one play that was written twice: %j', async (playsById) => {
  expect(await listKeptIds(playsById)).toEqual(['a']);
});

it('keeps a track that was restarted', async () => {
  expect(await listKeptIds({ a: { playedAt: 0 }, b: { playedAt: 15_000 } })).toEqual(['a', 'b']);
});

it('keeps different tracks that started together', async () => {
  expect(await listKeptIds({ a: {}, b: { trackTitle: 'Lantern' } })).toEqual(['a', 'b']);
});

it('keeps a copy that names another pressing', async () => {
  expect(await listKeptIds({ a: {}, b: { sourceId: 12 } })).toEqual(['a', 'b']);
});
