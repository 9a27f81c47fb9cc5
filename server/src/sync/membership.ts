import type { Database } from '../db/database.ts';
import { HttpError } from '../http/errors.ts';
import type { Caller } from './caller.ts';
import { consumeNewGroup, type SyncContext } from './limits.ts';
import { ensureOwnerId, findOwnerId, lockGroups } from './owners.ts';

/** Returns the install's group, or null when it has none. Throws 401 for an unlinked install. */
export async function findGroupId(db: Database, installHash: string): Promise<string | null> {
  const device = await db
    .selectFrom('sync_devices')
    .select(['group_id', 'is_revoked'])
    .where('install_hash', '=', installHash)
    .executeTakeFirst();
  if (device?.is_revoked) {
    const message = 'This install was unlinked. Register it with PUT /sync/devices/current.';
    throw new HttpError(401, 'device_unlinked', message);
  }
  return device?.group_id ?? null;
}

/** Creates the caller's group when it has none, within the limit for its IP address. */
export async function ensureGroup(context: SyncContext, caller: Caller): Promise<void> {
  if ((await findOwnerId(context.db, caller.installHash)) !== null) return;
  await consumeNewGroup(context, caller);
  await ensureOwnerId(context.db, caller.installHash);
}

/**
 * Runs `action` in a transaction that holds the locks of the groups that `findGroupIds` returns.
 * Starts again when the previous holder of a lock has changed that result, as a merge does.
 */
export async function withLockedGroups<GroupIds extends string[], Result>(
  db: Database,
  findGroupIds: (trx: Database) => Promise<GroupIds>,
  action: (trx: Database, groupIds: GroupIds) => Promise<Result>,
): Promise<Result> {
  for (;;) {
    const outcome = await db.transaction().execute(async (trx) => {
      const groupIds = await findGroupIds(trx);
      await lockGroups(trx, groupIds);
      const isUnchanged = String(await findGroupIds(trx)) === String(groupIds);
      return isUnchanged ? { result: await action(trx, groupIds) } : null;
    });
    if (outcome) return outcome.result;
  }
}

/** Runs `action` with the caller's group locked. Throws 401 for an unlinked install. */
export async function withCallerGroup<Result>(
  context: SyncContext,
  caller: Caller,
  action: (trx: Database, groupId: string) => Promise<Result>,
): Promise<Result> {
  const { installHash } = caller;
  if ((await findGroupId(context.db, installHash)) === null) await ensureGroup(context, caller);
  return withLockedGroups(
    context.db,
    async (trx) => [
      (await findGroupId(trx, installHash)) ?? (await ensureOwnerId(trx, installHash)),
    ],
    (trx, [groupId]) => action(trx, groupId),
  );
}
