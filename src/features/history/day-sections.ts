import { differenceInCalendarDays, format, isSameYear, startOfDay } from 'date-fns';

import type { Play } from './play';

export type HistoryItem =
  | { type: 'day'; key: string; dayStartMs: number }
  | { type: 'play'; key: string; play: Play; isFirstOfDay: boolean; isLastOfDay: boolean };

/** Puts a heading before the plays of each local day. `plays` must be sorted by time. */
export function groupPlaysByDay(plays: Play[]): HistoryItem[] {
  const dayStarts = plays.map((play) => startOfDay(play.playedAt).getTime());
  return plays.flatMap((play, index): HistoryItem[] => {
    const dayStartMs = dayStarts[index];
    const isFirstOfDay = dayStartMs !== dayStarts[index - 1];
    const isLastOfDay = dayStartMs !== dayStarts[index + 1];
    const item = { type: 'play', key: play.id, play, isFirstOfDay, isLastOfDay } as const;
    return isFirstOfDay ? [{ type: 'day', key: String(dayStartMs), dayStartMs }, item] : [item];
  });
}

export function formatDayTitle(dayStartMs: number, nowMs: number): string {
  const daysAgo = differenceInCalendarDays(nowMs, dayStartMs);
  if (daysAgo === 0) return 'Today';
  if (daysAgo === 1) return 'Yesterday';
  return format(dayStartMs, isSameYear(dayStartMs, nowMs) ? 'EEEE d MMMM' : 'EEEE d MMMM yyyy');
}
