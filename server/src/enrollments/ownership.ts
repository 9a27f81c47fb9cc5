import type { Database } from '../db/database.ts';
import { removeRecordings, transferRecordings } from '../recognition/index.ts';
import {
  findEnrollments,
  listRepeatedPressingIds,
  removeEnrollment,
  updateTrack,
  type StoredEnrollment,
} from './repository.ts';

/** Gives `kept` the tracks that only `duplicate` has learned, and deletes `duplicate`. */
async function mergeEnrollments(
  trx: Database,
  kept: StoredEnrollment,
  duplicate: StoredEnrollment,
): Promise<void> {
  const missingPositions = kept.tracks
    .filter(({ recordingId }) => recordingId === null)
    .map(({ position }) => position);
  const movedTracks = duplicate.tracks.filter(({ position }) =>
    missingPositions.includes(position),
  );
  for (const track of movedTracks) await updateTrack(trx, kept.id, track);
  const unusedTracks = duplicate.tracks.filter((track) => !movedTracks.includes(track));
  await removeEnrollment(trx, { id: duplicate.id, tracks: unusedTracks });
}

/** Moves all enrollments to another owner. Two of one pressing merge, and the newer one wins. */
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

  for (const pressingId of await listRepeatedPressingIds(trx, toOwnerId)) {
    const [newest, ...duplicates] = await findEnrollments(trx, toOwnerId, { pressingId });
    for (const duplicate of duplicates) await mergeEnrollments(trx, newest, duplicate);
  }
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
