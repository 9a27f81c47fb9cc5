import type { Database } from '../db/database.ts';
import { removeRecordings, transferRecordings } from '../recognition/index.ts';

export async function transferEnrollments(
  trx: Database,
  fromOwnerId: string,
  toOwnerId: string,
): Promise<void> {
  await trx
    .updateTable('catalog_albums')
    .set({ owner_id: toOwnerId })
    .where('owner_id', '=', fromOwnerId)
    .execute();
  await transferRecordings(trx, fromOwnerId, toOwnerId);
}

export async function deleteEnrollments(trx: Database, ownerId: string): Promise<void> {
  await trx.deleteFrom('catalog_albums').where('owner_id', '=', ownerId).execute();
  const recordings = await trx
    .selectFrom('recordings')
    .select('id')
    .where('owner_id', '=', ownerId)
    .execute();
  await removeRecordings(
    trx,
    recordings.map(({ id }) => id),
  );
}
