import type { Database } from '../db/database.ts';

/** Returns the id of the install's sync group, or null when it has none. */
export async function findOwnerId(db: Database, installHash: string): Promise<string | null> {
  const device = await db
    .selectFrom('sync_devices')
    .select('group_id')
    .where('install_hash', '=', installHash)
    .executeTakeFirst();
  return device?.group_id ?? null;
}

async function createGroup(trx: Database, installHash: string): Promise<string> {
  // The upsert locks the device's row, so concurrent first requests create one group.
  const device = await trx
    .insertInto('sync_devices')
    .values({ install_hash: installHash })
    .onConflict((conflict) =>
      conflict.column('install_hash').doUpdateSet({ install_hash: installHash }),
    )
    .returning('group_id')
    .executeTakeFirstOrThrow();
  if (device.group_id !== null) return device.group_id;

  const group = await trx
    .insertInto('sync_groups')
    .defaultValues()
    .returning('id')
    .executeTakeFirstOrThrow();
  await trx
    .updateTable('sync_devices')
    .set({ group_id: group.id })
    .where('install_hash', '=', installHash)
    .execute();
  return group.id;
}

/** Returns the id of the install's sync group, and creates the group when it has none. */
export async function ensureOwnerId(db: Database, installHash: string): Promise<string> {
  const ownerId = await findOwnerId(db, installHash);
  if (ownerId !== null) return ownerId;
  if (db.isTransaction) return createGroup(db, installHash);
  return db.transaction().execute((trx) => createGroup(trx, installHash));
}

/** Locks groups until `trx` ends, in id order so that two callers cannot deadlock. */
export async function lockGroups(trx: Database, groupIds: string[]): Promise<void> {
  if (groupIds.length === 0) return;
  await trx
    .selectFrom('sync_groups')
    .select('id')
    .where('id', 'in', groupIds)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

/**
 * Like `ensureOwnerId`, and locks the group until `trx` ends. Meanwhile the group cannot be merged
 * or deleted, and the install cannot be unlinked.
 */
export async function lockOwnerId(trx: Database, installHash: string): Promise<string> {
  for (;;) {
    const ownerId = await ensureOwnerId(trx, installHash);
    await lockGroups(trx, [ownerId]);
    // The previous holder of the lock may have moved the install to another group.
    if ((await findOwnerId(trx, installHash)) === ownerId) return ownerId;
  }
}
