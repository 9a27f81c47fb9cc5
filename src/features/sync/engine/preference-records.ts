import type { Quota } from '@/features/billing/create-quota';
import type { Settings } from '@/features/settings/create-settings';
import { settingsSchema } from '@/features/settings/settings-schema';

import type { SyncRecord } from '../sync-api';

/** micOn, syncOn and useLoops stay on the device. */
const SYNCED_SETTING_KEYS = ['mode', 'visualStyle', 'sens', 'firstLaunchAt'] as const;

export interface PreferenceSources {
  settings: Settings;
  quota: Pick<Quota, 'store' | 'mergeRecordUses'>;
}

export function getRecordId({ kind, key }: SyncRecord): string {
  return `${kind}/${key}`;
}

/** Lists the settings and record uses that sync, all with the given `updatedAt`. */
export function readPreferences(
  { settings, quota }: PreferenceSources,
  updatedAt: string,
): SyncRecord[] {
  const values = settings.store.getState();
  const settingRecords = SYNCED_SETTING_KEYS.map(
    (key) => ({ kind: 'setting', key, value: values[key], updatedAt }) as SyncRecord,
  );
  const useRecords = quota.store
    .getState()
    .recordUses.map(({ albumId, month, firstUsedAt, deleted }): SyncRecord => ({
      kind: 'recordUse',
      key: `${month}/${albumId}`,
      value: { albumId, month, firstUsedAt, deleted },
      updatedAt,
    }));
  return [...settingRecords, ...useRecords];
}

export function writePreference({ settings, quota }: PreferenceSources, record: SyncRecord): void {
  if (record.kind === 'recordUse') {
    quota.mergeRecordUses([{ ...record.value, updatedAt: record.updatedAt }]);
  }
  if (record.kind !== 'setting' || !SYNCED_SETTING_KEYS.includes(record.key)) return;

  // A newer version of the app may send a value that this one does not know.
  if (!settingsSchema.shape[record.key].safeParse(record.value).success) return;
  const isLaterFirstLaunch =
    record.key === 'firstLaunchAt' &&
    Date.parse(record.value) > Date.parse(settings.store.getState().firstLaunchAt);
  if (!isLaterFirstLaunch) settings.update({ [record.key]: record.value });
}
