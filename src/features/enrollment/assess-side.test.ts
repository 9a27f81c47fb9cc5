import { LEVEL_DURATION_MS } from '@gatefold/fingerprint';

import { buildEvenAlbum } from '@test/listening/test-albums';

import { assessSide } from './assess-side';

/** Side A has four tracks and side B two, all of 240 s. */
const printedAlbum = buildEvenAlbum();
const untimedAlbum = buildEvenAlbum({ isDurationEstimated: true });

/** Assesses tracks of these lengths, with gaps of 3 s, as side A. */
function assessTracks(
  lengthsSeconds: number[],
  { album = printedAlbum, hasMusicStopped = true } = {},
) {
  const createLevels = (seconds: number, levelDb: number): number[] =>
    new Array(Math.round((1000 * seconds) / LEVEL_DURATION_MS)).fill(levelDb);
  const levelsDb = lengthsSeconds.flatMap((seconds, index) => [
    ...createLevels(index === 0 ? 0 : 3, -60),
    ...createLevels(seconds, -25),
  ]);
  const captured = { reference: new Uint8Array(), levelsDb, hasMusicStopped };
  return assessSide({ album, side: album.sides[0] }, captured);
}

it('asks about a side that is much longer than printed', () => {
  expect(assessTracks([300, 300, 300, 300]).action).toBe('ask');
});

it('offers the other side when the length fits that one', () => {
  expect(assessTracks([200, 280])).toMatchObject({ question: { matchingSide: { label: 'B' } } });
});

it('asks before saving part of a side whose gaps are not where they are printed', () => {
  expect(assessTracks([150, 180])).toMatchObject({
    action: 'ask',
    question: { finishedTrackCount: 1 },
  });
});

it('saves an untimed side of any length when it has a gap after each track', () => {
  const assessment = assessTracks([60, 400, 90, 100], { album: untimedAlbum });
  expect(assessment).toMatchObject({ action: 'save', spans: { length: 4 } });
});

it('asks about an untimed side that has too few gaps', () => {
  expect(assessTracks([500, 460], { album: untimedAlbum }).action).toBe('ask');
});

it('leaves out the last track when the capture ended during it', () => {
  const assessment = assessTracks([240, 240, 240, 230], { hasMusicStopped: false });
  expect(assessment).toMatchObject({ action: 'save', spans: { length: 3 } });
});

it('saves nothing of a few seconds of music', () => {
  expect(assessTracks([5])).toEqual({ action: 'save', spans: [] });
});
