import type { Database } from '../db/database.ts';
import { transferEnrollments } from '../enrollments/ownership.ts';
import { mergeGroupRecords } from './record-repository.ts';

/** Moves everything of one group into another, and deletes the first. */
async function moveGroup(trx: Database, fromGroupId: string, toGroupId: string): Promise<void> {
  await mergeGroupRecords(trx, fromGroupId, toGroupId);
  await transferEnrollments(trx, fromGroupId, toGroupId);
  await trx
    .updateTable('sync_devices')
    .set({ group_id: toGroupId })
    .where('group_id', '=', fromGroupId)
    .execute();
  await trx
    .updateTable('sync_codes')
    .set({ group_id: toGroupId })
    .where('group_id', '=', fromGroupId)
    .where('kind', '=', 'recovery')
    .execute();
  await trx.deleteFrom('sync_groups').where('id', '=', fromGroupId).execute();
}

async function getStoredBytes(trx: Database, groupId: string): Promise<number> {
  const group = await trx
    .selectFrom('sync_groups')
    .select('stored_bytes')
    .where('id', '=', groupId)
    .executeTakeFirstOrThrow();
  return Number(group.stored_bytes);
}

/**
 * Merges two locked groups. The smaller one moves, so fewer rows are written and fewer are
 * downloaded again. Of two with equal size, the first moves.
 */
export async function mergeGroups(trx: Database, firstId: string, secondId: string): Promise<void> {
  if ((await getStoredBytes(trx, firstId)) <= (await getStoredBytes(trx, secondId))) {
    await moveGroup(trx, firstId, secondId);
  } else {
    await moveGroup(trx, secondId, firstId);
  }
}
