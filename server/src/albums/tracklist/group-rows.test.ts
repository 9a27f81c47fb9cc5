import { describe, expect, it } from 'vitest';
import { CD, createIndexRow, createRows } from '../../../test/albums/factories.ts';
import { getSides, summarizeSides } from '../../../test/albums/sides.ts';

describe('index rows and parts', () => {
  it('failure case 14: movements with their own positions are tracks', () => {
    const sides = getSides([createIndexRow('Concerto', '9:00', '1=1:00 2=2:00 3=3:00')], [CD]);
    const durations = sides.flatMap((side) => side.tracks.map((track) => track.durationMs));
    expect(durations).toEqual([60_000, 120_000, 180_000]);
  });

  it('failure case 15: the parts of a suite are one track, timed once', () => {
    const suite = createIndexRow('Suite', '10:00', 'Ba=3:00 Bb=3:00 Bc=3:00 Bd=1:30');
    expect(getSides([...createRows('A1=2:00'), suite])[1]?.tracks).toMatchObject([
      { title: 'Suite', positionLabel: 'B', durationMs: 600_000 },
    ]);
  });

  it.each([
    ['a timed parent row', 'B1=6:00 B1a=2:00 B1b=3:00', 360_000],
    ['the sum of the parts', 'B1.1=2:00 B1.2=3:00', 300_000],
    ['a total on the first part', 'B1a=8:00 B1b', 480_000],
    ['outer parts only', 'Ba=1:00 Bb=4:00 Bb1=2:00 Bb2=2:00', 300_000],
  ])('times flat parts by %s', (_kind, rows, durationMs) => {
    expect(getSides(`A1=1:00 ${rows}`)[1]?.tracks).toMatchObject([{ durationMs }]);
  });

  it.each([
    ['parts', 'A1', 'A:1 B:1'],
    ['tracks when the other side is numbered alike', 'A.1', 'A:1 B:2'],
  ])('reads B.1 and B.2 under an index row as %s', (_kind, firstRow, expected) => {
    const rows = [...createRows(firstRow), createIndexRow('Suite', '', 'B.1 B.2')];
    expect(summarizeSides(rows)).toBe(expected);
  });

  it('skips a heading among the children of an index row', () => {
    expect(summarizeSides([createIndexRow('Opera', '', 'A1 # A2')])).toBe('A:2');
  });

  it('keeps Roman-numbered movements on the side of their index row', () => {
    const rows = [
      ...createRows('A1'),
      { ...createIndexRow('Suite', '', 'I II III'), position: 'B1' },
    ];
    expect(summarizeSides(rows)).toBe('A:1 B:1');
  });

  it("shares an index row's duration among its untimed tracks, as an estimate", () => {
    expect(getSides([createIndexRow('Medley', '6:00', 'A1 A2')])[0]?.tracks).toMatchObject([
      { durationMs: 180_000, isDurationEstimated: true },
      { durationMs: 180_000, isDurationEstimated: true },
    ]);
  });
});
