import { z } from 'zod';

import { UNEDITED_TIME } from '@/features/history/play-replica';
import type { Clock } from '@/lib/clock';
import { openPersistedStore, type DeviceStorage } from '@/lib/persisted-store';

import type { SyncRecord } from '../sync-api';
import {
  getRecordId,
  readPreferences,
  writePreference,
  type PreferenceSources,
} from './preference-records';
import type { Replica } from './replica';

export interface PreferenceReplica extends Replica {
  deleteLocalData(): void;
  stop(): void;
}

interface PreferenceReplicaDependencies extends PreferenceSources {
  storage: DeviceStorage;
  clock: Clock;
  onLocalEdit(): void;
}

/** Syncs settings and record uses. It notices their edits itself, also while sync is off. */
export async function createPreferenceReplica({
  storage,
  clock,
  onLocalEdit,
  ...sources
}: PreferenceReplicaDependencies): Promise<PreferenceReplica> {
  /** The time of each edit that the server has not acknowledged, by record id. */
  const editTimes = await openPersistedStore<Record<string, string>>(storage, {
    key: 'sync-edits',
    version: 1,
    schema: z.record(z.string(), z.iso.datetime()),
    initialState: {},
  });
  const readRecords = (): SyncRecord[] =>
    readPreferences(sources, new Date(UNEDITED_TIME).toISOString());
  const readValues = (): Map<string, string> =>
    new Map(readRecords().map((record) => [getRecordId(record), JSON.stringify(record.value)]));

  let knownValues = readValues();
  // Every start uploads all values unedited. The answer repairs one that a crash left stale.
  let queuedIds = new Set(knownValues.keys());
  let isApplyingRemote = false;

  function detectEdits(): void {
    const previousValues = knownValues;
    knownValues = readValues();
    const editedIds = [...knownValues.keys()].filter(
      (id) => knownValues.get(id) !== previousValues.get(id),
    );
    if (isApplyingRemote || editedIds.length === 0) return;
    const editedAt = new Date(clock.now()).toISOString();
    editTimes.setState(Object.fromEntries(editedIds.map((id) => [id, editedAt])));
    onLocalEdit();
  }

  async function applyRemote(records: SyncRecord[]): Promise<void> {
    isApplyingRemote = true;
    try {
      for (const record of records) {
        const hasLocalEdit = getRecordId(record) in editTimes.getState();
        if (!hasLocalEdit) writePreference(sources, record);
      }
    } finally {
      isApplyingRemote = false;
    }
  }

  const unsubscribers = [sources.settings.store, sources.quota.store].map((store) =>
    store.subscribe(detectEdits),
  );

  return {
    async listPending(limit) {
      const pendingRecords = readRecords().flatMap((record) => {
        const editedAt = editTimes.getState()[getRecordId(record)];
        if (editedAt !== undefined) return [{ ...record, updatedAt: editedAt }];
        return queuedIds.has(getRecordId(record)) ? [record] : [];
      });
      return pendingRecords.slice(0, limit);
    },
    acknowledge(uploaded, superseded) {
      const remainingTimes = { ...editTimes.getState() };
      for (const record of uploaded) {
        const id = getRecordId(record);
        const isUnchanged =
          remainingTimes[id] === record.updatedAt &&
          knownValues.get(id) === JSON.stringify(record.value);
        if (isUnchanged) delete remainingTimes[id];
        queuedIds.delete(id);
      }
      editTimes.setState(remainingTimes, true);
      return applyRemote(superseded);
    },
    applyRemote,
    async queueAll() {
      queuedIds = new Set(knownValues.keys());
    },
    deleteLocalData: () => editTimes.setState({}, true),
    stop: () => unsubscribers.forEach((unsubscribe) => unsubscribe()),
  };
}
