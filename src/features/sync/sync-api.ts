import type { ApiClient } from '@/lib/api/api-client';
import type { ApiSchemas } from '@/lib/api/api-types';
import { requestWithTimeout } from '@/lib/api/request-data';

// Long enough for a full page on a slow connection, and for the merge of two large groups.
const TIMEOUT_MS = 60_000;

export type SyncRecord = ApiSchemas['SyncRecord'];
export type DeviceProfile = ApiSchemas['DeviceProfile'];
export type DeviceList = ApiSchemas['DeviceList'];
export type LinkedDevice = DeviceList['devices'][number];
export type LinkCode = ApiSchemas['LinkCode'];

/** Every method rejects with an `ApiError`. */
export interface SyncApi {
  pullRecords(cursor: string | null): Promise<ApiSchemas['SyncPage']>;
  pushRecords(records: SyncRecord[], sentAt: string): Promise<ApiSchemas['SyncPushResult']>;
  deleteGroup(): Promise<void>;
  registerDevice(device: DeviceProfile): Promise<void>;
  listDevices(): Promise<DeviceList>;
  unlinkDevice(deviceId: string): Promise<void>;
  createLinkCode(): Promise<LinkCode>;
  createRecoveryCode(): Promise<ApiSchemas['RecoveryCode']>;
  redeemCode(code: string, device: DeviceProfile): Promise<void>;
}

export function createSyncApi(api: ApiClient): SyncApi {
  return {
    pullRecords: (cursor) =>
      requestWithTimeout(TIMEOUT_MS, (signal) =>
        api.GET('/sync', { params: { query: { since: cursor ?? undefined } }, signal }),
      ),
    pushRecords: (records, sentAt) =>
      requestWithTimeout(TIMEOUT_MS, (signal) =>
        api.PUT('/sync', { body: { records, sentAt }, signal }),
      ),
    deleteGroup: () => requestWithTimeout(TIMEOUT_MS, (signal) => api.DELETE('/sync', { signal })),
    registerDevice: (body) =>
      requestWithTimeout(TIMEOUT_MS, (signal) =>
        api.PUT('/sync/devices/current', { body, signal }),
      ),
    listDevices: () =>
      requestWithTimeout(TIMEOUT_MS, (signal) => api.GET('/sync/devices', { signal })),
    unlinkDevice: (id) =>
      requestWithTimeout(TIMEOUT_MS, (signal) =>
        api.DELETE('/sync/devices/{id}', { params: { path: { id } }, signal }),
      ),
    createLinkCode: () =>
      requestWithTimeout(TIMEOUT_MS, (signal) => api.POST('/sync/link-codes', { signal })),
    createRecoveryCode: () =>
      requestWithTimeout(TIMEOUT_MS, (signal) => api.POST('/sync/recovery-codes', { signal })),
    redeemCode: (code, device) =>
      requestWithTimeout(TIMEOUT_MS, (signal) =>
        api.POST('/sync/redemptions', { body: { code, device }, signal }),
      ),
  };
}
