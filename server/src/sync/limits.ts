import { sql } from 'kysely';
import type { Context } from '../context.ts';
import type { Database } from '../db/database.ts';
import { HttpError } from '../http/errors.ts';
import type { Caller } from './caller.ts';

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;

export const GUESS_LIMITS = { perInstall: 10, perIp: 30, global: 10_000, windowMs: HOUR_MS };
const NEW_GROUPS_PER_IP_PER_DAY = 1000;

export type SyncContext = Pick<Context, 'config' | 'db' | 'clock'>;

interface Counter {
  key: string;
  limit: number;
  windowMs: number;
}

/** Adds `amount` to a fixed-window counter that all instances share. Throws 429 above its limit. */
export async function consumeCounter(
  db: Database,
  now: Date,
  counter: Counter,
  amount: number,
): Promise<void> {
  const isExpired = sql`sync_usage_counters.expires_at <= ${now}`;
  const row = await db
    .insertInto('sync_usage_counters')
    .values({ key: counter.key, amount, expires_at: new Date(now.getTime() + counter.windowMs) })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        amount: sql`excluded.amount + case when ${isExpired} then 0 else sync_usage_counters.amount end`,
        expires_at: sql`case when ${isExpired} then excluded.expires_at else sync_usage_counters.expires_at end`,
      }),
    )
    .returning(['amount', 'expires_at'])
    .executeTakeFirstOrThrow();
  if (row.amount <= counter.limit) return;

  const [name] = counter.key.split(':');
  throw new HttpError(429, 'rate_limited', `The ${name} limit of ${counter.limit} was exceeded.`, {
    retryAfterSeconds: (row.expires_at.getTime() - now.getTime()) / 1000,
  });
}

/**
 * Counts an attempt to redeem a code, before the code is checked, so that parallel guesses cannot
 * exceed a limit. A refused attempt uses up no wider limit. Recovery codes are too long to need the
 * global limit, so an attack on link codes cannot lock anyone out of a recovery.
 */
export async function consumeGuess(
  { db, clock }: SyncContext,
  caller: Caller,
  isLinkCode: boolean,
): Promise<void> {
  const { perInstall, perIp, global, windowMs } = GUESS_LIMITS;
  const counters = [
    { key: `install-guess:${caller.installHash}`, limit: perInstall, windowMs },
    { key: `address-guess:${caller.addressHash}`, limit: perIp, windowMs },
    ...(isLinkCode ? [{ key: 'global-guess', limit: global, windowMs }] : []),
  ];
  await db.transaction().execute(async (trx) => {
    for (const counter of counters) await consumeCounter(trx, clock.now(), counter, 1);
  });
}

/** Returns a correct attempt to the install's and the address's allowance. */
export async function refundGuess(db: Database, caller: Caller): Promise<void> {
  for (const key of [
    `install-guess:${caller.installHash}`,
    `address-guess:${caller.addressHash}`,
  ]) {
    await db
      .updateTable('sync_usage_counters')
      .set({ amount: sql`greatest(amount - 1, 0)` })
      .where('key', '=', key)
      .execute();
  }
}

export function consumeNewGroup({ db, clock }: SyncContext, caller: Caller): Promise<void> {
  const key = `address-group:${caller.addressHash}`;
  return consumeCounter(
    db,
    clock.now(),
    { key, limit: NEW_GROUPS_PER_IP_PER_DAY, windowMs: DAY_MS },
    1,
  );
}

/** Throws when an upload that adds `addedBytes` takes its group, its address or the server over a limit. */
export async function consumeStorage(
  { config, db, clock }: SyncContext,
  caller: Caller,
  { addedBytes, groupBytes }: { addedBytes: number; groupBytes: number },
): Promise<void> {
  if (groupBytes > config.syncGroupLimitBytes) {
    const message = `The sync group would exceed ${config.syncGroupLimitBytes} bytes.`;
    throw new HttpError(409, 'group_storage_full', message);
  }

  const { rows } = await sql<{ bytes: string }>`
    select pg_total_relation_size('sync_records') as bytes`.execute(db);
  if (Number(rows[0].bytes) > config.syncTotalLimitBytes) {
    throw new HttpError(409, 'server_storage_full', "The server's sync storage is full.");
  }

  const key = `address-byte:${caller.addressHash}`;
  const limit = config.syncDailyLimitBytesPerIp;
  await consumeCounter(db, clock.now(), { key, limit, windowMs: DAY_MS }, addedBytes);
}

export async function deleteExpiredRows({ db, clock }: SyncContext): Promise<void> {
  await db.deleteFrom('sync_usage_counters').where('expires_at', '<=', clock.now()).execute();
  await db.deleteFrom('sync_codes').where('expires_at', '<=', clock.now()).execute();
}
