import * as fc from 'fast-check';

import { getVisibleRows } from './track-window';

const createRows = (rowCount: number) => Array.from({ length: rowCount }, (_, index) => index);

it('shows one played row before the current one', () => {
  expect(getVisibleRows(createRows(20), 10, 4)).toEqual([9, 10, 11, 12]);
});

it('stays full at the end of the list', () => {
  expect(getVisibleRows(createRows(20), 19, 4)).toEqual([16, 17, 18, 19]);
});

it('always includes the current row', () => {
  const count = fc.integer({ min: 1, max: 60 });
  fc.assert(
    fc.property(count, count, fc.nat(), (rowCount, maxRowCount, randomIndex) => {
      const currentIndex = randomIndex % rowCount;
      return getVisibleRows(createRows(rowCount), currentIndex, maxRowCount).includes(currentIndex);
    }),
    { seed: 1 },
  );
});
