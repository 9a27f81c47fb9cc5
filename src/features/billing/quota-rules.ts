import { addMonths, format, startOfMonth } from 'date-fns';
import { z } from 'zod';

export const FREE_RECORDS_PER_MONTH = 3;
export const TRIAL_DAYS = 7;
export const DAY_MS = 24 * 60 * 60 * 1000;
/** Elapsed time, so that travel and daylight saving do not change it. */
export const TRIAL_DURATION_MS = TRIAL_DAYS * DAY_MS;

/** What was left of the trial when it was last checked. */
export const trialCheckSchema = z.object({ checkedAtMs: z.number(), remainingMs: z.number() });

export const recordUseSchema = z.object({
  albumId: z.string(),
  /** `YYYY-MM` in the local time of the device that counted it. */
  month: z.string(),
  firstUsedAt: z.iso.datetime(),
  /** A tombstone, left when "Wrong album?" moved the use. */
  deleted: z.boolean(),
  updatedAt: z.iso.datetime(),
});

export type RecordUse = z.infer<typeof recordUseSchema>;

export type QuotaStatus =
  | { kind: 'subscribed' }
  | { kind: 'trial'; endsAtMs: number }
  | { kind: 'free'; usedCount: number; resetsAtMs: number };

export function getLocalMonth(timeMs: number): string {
  return format(timeMs, 'yyyy-MM');
}

export function getNextMonthStartMs(timeMs: number): number {
  return startOfMonth(addMonths(timeMs, 1)).getTime();
}

/** Never more than at `lastCheck`, so a clock that is set back or lost settings add no time. */
export function getTrialRemainingMs(
  firstLaunchAt: string,
  lastCheck: z.infer<typeof trialCheckSchema>,
  nowMs: number,
): number {
  const byFirstLaunchMs = Date.parse(firstLaunchAt) + TRIAL_DURATION_MS - nowMs;
  const byLastCheckMs = lastCheck.remainingMs - Math.max(0, nowMs - lastCheck.checkedAtMs);
  return Math.max(0, Math.min(byFirstLaunchMs, byLastCheckMs));
}

export function getCountedAlbumIds(recordUses: RecordUse[], nowMs: number): string[] {
  const month = getLocalMonth(nowMs);
  return recordUses.filter((use) => use.month === month && !use.deleted).map((use) => use.albumId);
}

/** Adds `newUses`, each replacing the use of the same album and month. */
export function upsertRecordUses(recordUses: RecordUse[], newUses: RecordUse[]): RecordUse[] {
  const usesByKey = new Map(
    [...recordUses, ...newUses].map((use) => [`${use.month}/${use.albumId}`, use]),
  );
  return [...usesByKey.values()];
}
