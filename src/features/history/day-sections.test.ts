import { buildNewPlay } from '@test/history/test-history';

import { formatDayTitle, groupPlaysByDay } from './day-sections';

const buildPlayAt = (time: Date) => ({
  ...buildNewPlay(),
  id: String(time),
  playedAt: time.toISOString(),
});

it('starts a section at local midnight', () => {
  const times = [
    new Date(2027, 2, 29, 0, 0),
    new Date(2027, 2, 28, 23, 59),
    new Date(2027, 2, 28, 0, 1),
  ];
  const items = groupPlaysByDay(times.map(buildPlayAt));
  expect(items.map(({ type }) => type)).toEqual(['day', 'play', 'day', 'play', 'play']);
});

it.each([
  [new Date(2027, 0, 3), 'Today'],
  [new Date(2027, 0, 2), 'Yesterday'],
  [new Date(2027, 0, 1), 'Friday 1 January'],
  [new Date(2026, 11, 31), 'Thursday 31 December 2026'],
])('titles %s as "%s"', (day, title) => {
  expect(formatDayTitle(day.getTime(), new Date(2027, 0, 3, 0, 5).getTime())).toBe(title);
});
