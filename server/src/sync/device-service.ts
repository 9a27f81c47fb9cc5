import type { Database } from '../db/database.ts';
import { deleteEnrollments } from '../enrollments/ownership.ts';
import { HttpError } from '../http/errors.ts';
import type { Caller } from './caller.ts';
import type { SyncContext } from './limits.ts';
import { ensureGroup, findGroupId, withCallerGroup, withLockedGroups } from './membership.ts';
import { findOwnerId } from './owners.ts';
import type { DeviceList, DeviceProfile } from './schemas.ts';

const ACTIVITY_RESOLUTION_MS = 60_000;

// The row stays, without anything that describes the device, so that it keeps getting 401.
const REVOKED_DEVICE = {
  group_id: null,
  is_revoked: true,
  name: null,
  platform: null,
  last_seen_at: null,
};

export async function saveDeviceProfile(
  { db, clock }: SyncContext,
  caller: Caller,
  profile: DeviceProfile,
): Promise<void> {
  await db
    .updateTable('sync_devices')
    .set({ ...profile, is_revoked: false, last_seen_at: clock.now() })
    .where('install_hash', '=', caller.installHash)
    .execute();
}

/** Turns sync on for the caller. An unlinked install gets a group of its own, not its former one. */
export async function registerDevice(
  context: SyncContext,
  caller: Caller,
  profile: DeviceProfile,
): Promise<void> {
  await ensureGroup(context, caller);
  await saveDeviceProfile(context, caller, profile);
}

export async function recordDeviceActivity(
  { db, clock }: SyncContext,
  caller: Caller,
): Promise<void> {
  const staleBefore = new Date(clock.now().getTime() - ACTIVITY_RESOLUTION_MS);
  await db
    .updateTable('sync_devices')
    .set({ last_seen_at: clock.now() })
    .where('install_hash', '=', caller.installHash)
    .where((where) => where('last_seen_at', 'is', null).or('last_seen_at', '<', staleBefore))
    .execute();
}

export async function listDevices({ db }: SyncContext, caller: Caller): Promise<DeviceList> {
  const groupId = await findGroupId(db, caller.installHash);
  if (groupId === null) return { devices: [], recoveryCodeCreatedAt: null };

  const rows = await db
    .selectFrom('sync_devices')
    .selectAll()
    .where('group_id', '=', groupId)
    .orderBy('name')
    .orderBy('id')
    .execute();
  const recoveryCode = await db
    .selectFrom('sync_codes')
    .select('created_at')
    .where('group_id', '=', groupId)
    .where('kind', '=', 'recovery')
    .orderBy('created_at', 'desc')
    .executeTakeFirst();

  return {
    devices: rows.map((row) => ({
      id: row.id,
      name: row.name,
      platform: row.platform,
      lastSeenAt: row.last_seen_at?.toISOString() ?? null,
      isCurrent: row.install_hash === caller.installHash,
    })),
    recoveryCodeCreatedAt: recoveryCode?.created_at.toISOString() ?? null,
  };
}

export function unlinkDevice(
  context: SyncContext,
  caller: Caller,
  deviceId: string,
): Promise<void> {
  return withCallerGroup(context, caller, async (trx, groupId) => {
    const devices = await trx
      .selectFrom('sync_devices')
      .select('id')
      .where('group_id', '=', groupId)
      .execute();
    if (!devices.some(({ id }) => id === deviceId)) {
      throw new HttpError(404, 'device_not_found', `The sync group has no device ${deviceId}.`);
    }
    if (devices.length === 1) {
      const message = 'The only device of a group cannot be unlinked. Use DELETE /sync.';
      throw new HttpError(409, 'last_device', message);
    }

    await trx.updateTable('sync_devices').set(REVOKED_DEVICE).where('id', '=', deviceId).execute();
    // The unlinked device could otherwise return with a link code that it created.
    await trx
      .deleteFrom('sync_codes')
      .where('group_id', '=', groupId)
      .where('kind', '=', 'link')
      .execute();
  });
}

/** Deletes the caller's group with its records, codes and enrollments, and unlinks every device. */
export function deleteGroup({ db }: SyncContext, caller: Caller): Promise<void> {
  async function findGroupIds(trx: Database): Promise<string[]> {
    const groupId = await findOwnerId(trx, caller.installHash);
    return groupId === null ? [] : [groupId];
  }

  return withLockedGroups(db, findGroupIds, async (trx, groupIds) => {
    for (const groupId of groupIds) {
      await deleteEnrollments(trx, groupId);
      await trx
        .updateTable('sync_devices')
        .set(REVOKED_DEVICE)
        .where('group_id', '=', groupId)
        .execute();
      await trx.deleteFrom('sync_groups').where('id', '=', groupId).execute();
    }
  });
}
