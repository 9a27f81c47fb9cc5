import type { Context } from '../context.ts';
import type { Database } from '../db/database.ts';
import { HttpError } from '../http/errors.ts';
import type { Caller } from '../sync/caller.ts';
import { consumeCounter } from '../sync/limits.ts';
import { countEnrollments, sumLearnedMs } from './repository.ts';

const MAX_ENROLLMENTS_PER_OWNER = 10_000;
const DAY_MS = 86_400_000;
const MINUTE_MS = 60_000;
/** A short upload and a typed-in album still cost rows, so each counts as this many minutes. */
const MIN_CHARGED_MINUTES = 10;

/** Counts a write of `durationMs` against the caller's address. Throws 429 above its daily limit. */
export function consumeAddressAllowance(
  { config, db, clock }: Context,
  caller: Caller,
  durationMs: number,
): Promise<void> {
  const counter = {
    key: `address-enrollment-minute:${caller.addressHash}`,
    limit: config.enrollmentDailyLimitMsPerIp / MINUTE_MS,
    windowMs: DAY_MS,
  };
  const minutes = Math.max(MIN_CHARGED_MINUTES, Math.ceil(durationMs / MINUTE_MS));
  return consumeCounter(db, clock.now(), counter, minutes);
}

export async function requireRoomForAlbum(trx: Database, ownerId: string): Promise<void> {
  if ((await countEnrollments(trx, ownerId)) < MAX_ENROLLMENTS_PER_OWNER) return;
  const message = `The owner already has ${MAX_ENROLLMENTS_PER_OWNER} enrollments.`;
  throw new HttpError(409, 'enrollment_storage_full', message);
}

/** Throws 409 when `addedMs` more would exceed the owner's or the server's limit. */
export async function requireRoomForRecordings(
  { config }: Context,
  trx: Database,
  ownerId: string,
  addedMs: number,
): Promise<void> {
  if (addedMs <= 0) return;
  if ((await sumLearnedMs(trx, ownerId)) + addedMs > config.enrollmentLimitMs) {
    const message = `The owner's enrollments would exceed ${config.enrollmentLimitMs} ms.`;
    throw new HttpError(409, 'enrollment_storage_full', message);
  }
  if ((await sumLearnedMs(trx)) + addedMs > config.enrollmentTotalLimitMs) {
    throw new HttpError(409, 'server_storage_full', "The server's enrollment storage is full.");
  }
}
