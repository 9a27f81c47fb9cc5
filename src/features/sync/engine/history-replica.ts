import type { PlayVersion } from '@/features/history/play';
import type { PlayReplica } from '@/features/history/play-replica';

import type { SyncRecord } from '../sync-api';
import type { Replica } from './replica';

function toPlayVersions(records: SyncRecord[]): PlayVersion[] {
  return records
    .filter((record) => record.kind === 'play')
    .map(({ key, value, updatedAt }) => ({
      id: key,
      details: value,
      updatedAt: Date.parse(updatedAt),
    }));
}

function toRecord({ id, details, updatedAt }: PlayVersion): SyncRecord {
  return { kind: 'play', key: id, value: details, updatedAt: new Date(updatedAt).toISOString() };
}

export function createHistoryReplica(plays: PlayReplica): Replica {
  return {
    listPending: async (limit) => (await plays.listPending(limit)).map(toRecord),
    acknowledge: (uploaded, superseded) =>
      plays.acknowledge(toPlayVersions(uploaded), toPlayVersions(superseded)),
    applyRemote: (records) => plays.applyRemote(toPlayVersions(records)),
    queueAll: plays.queueAll,
  };
}
