import { randomUUID } from 'node:crypto';
import type { DeviceList, SyncPage, SyncRecord } from '../../src/sync/schemas.ts';
import type { TestServer } from '../test-server.ts';

type PlayRecord = Extract<SyncRecord, { kind: 'play' }>;

export const DEVICE_PROFILE = { name: 'Kitchen phone', platform: 'ios' };
const DEFAULT_TIME = '2026-03-01T11:00:00.000Z';

export function buildPlay({
  key = randomUUID() as string,
  updatedAt = DEFAULT_TIME,
  albumTitle = 'Estuary',
} = {}): PlayRecord {
  const value = {
    playedAt: DEFAULT_TIME,
    trackTitle: 'Low Tide',
    artist: 'The Harbour Lights',
    albumId: 'master-1',
    sourceId: 11,
    albumTitle,
    artUrl: null,
    mode: 'vinyl' as const,
  };
  return { kind: 'play', key, updatedAt, value };
}

export function buildPlays(count: number) {
  return Array.from({ length: count }, () => buildPlay());
}

export function buildRecordUse(key: string): SyncRecord {
  const value = {
    albumId: 'master-1',
    month: '2026-03',
    firstUsedAt: DEFAULT_TIME,
    deleted: false,
  };
  return { kind: 'recordUse', key, value, updatedAt: DEFAULT_TIME };
}

export function buildSetting(key: string, value: unknown, updatedAt = DEFAULT_TIME) {
  return { kind: 'setting', key, value, updatedAt } as SyncRecord;
}

let addressCount = 0;

/** A distinct address for `X-Forwarded-For`. It counts when `trustedProxyCount` is 1. */
export function createAddress() {
  addressCount += 1;
  return `10.0.${addressCount >> 8}.${addressCount & 255}`;
}

export function createSyncClient(server: TestServer, address = createAddress()) {
  const http = server.createClient().set('X-Forwarded-For', address);

  async function pull(query: { since?: string | null; limit?: number } = {}): Promise<SyncPage> {
    const response = await http.get('/sync').query(query).expect(200);
    return response.body;
  }

  async function listDevices(): Promise<DeviceList['devices']> {
    return (await http.get('/sync/devices').expect(200)).body.devices;
  }

  return {
    http,
    pull,
    listDevices,
    push: (records: SyncRecord[], sentAt?: string) => http.put('/sync').send({ records, sentAt }),
    pullValues: async () => (await pull()).records.map((record) => record.value),
    pullKeys: async () => (await pull()).records.map((record) => record.key).sort(),
    register: () => http.put('/sync/devices/current').send(DEVICE_PROFILE).expect(204),
    createCode: async (kind: 'link' | 'recovery'): Promise<string> =>
      (await http.post(`/sync/${kind}-codes`).expect(201)).body.code,
    redeem: (code: string) => http.post('/sync/redemptions').send({ code, device: DEVICE_PROFILE }),
    getDeviceId: async () => (await listDevices()).find((device) => device.isCurrent)?.id,
  };
}

export async function createLinkedClients(server: TestServer) {
  const [first, second] = [createSyncClient(server), createSyncClient(server)];
  await second.redeem(await first.createCode('link')).expect(204);
  return [first, second];
}
