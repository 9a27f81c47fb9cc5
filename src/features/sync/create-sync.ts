import type { StoreApi } from 'zustand';

import type { History } from '@/features/history/create-history';
import type { AppPresence } from '@/features/listening/devices/app-presence';
import type { Clock } from '@/lib/clock';
import type { Network } from '@/lib/network';
import type { DeviceStorage } from '@/lib/persisted-store';
import type { Toasts } from '@/lib/toasts';

import { createHistoryReplica } from './engine/history-replica';
import type { PreferenceSources } from './engine/preference-records';
import { createPreferenceReplica } from './engine/preference-replica';
import { createSyncEngine } from './engine/sync-engine';
import type { DeviceList, DeviceProfile, LinkCode, SyncApi } from './sync-api';
import { classifyError, INITIAL_SYNC_STATE, openSyncState, type SyncState } from './sync-state';

export interface SyncDependencies extends PreferenceSources {
  syncApi: SyncApi;
  device: DeviceProfile;
  history: Pick<History, 'store' | 'replica'>;
  storage: DeviceStorage;
  clock: Clock;
  network: Network;
  appPresence: Pick<AppPresence, 'isInForeground' | 'subscribe'>;
  toasts: Pick<Toasts, 'show'>;
}

/** Runs while the `syncOn` setting is true. Methods that call the server reject with `ApiError`. */
export interface Sync {
  store: StoreApi<SyncState>;
  /** Never rejects: the outcome is in `store`. */
  syncNow(): Promise<void>;
  listDevices(): Promise<DeviceList>;
  unlinkDevice(deviceId: string): Promise<void>;
  /** Unlinks this device and turns sync off. */
  leaveGroup(currentDeviceId: string): Promise<void>;
  /** Turns sync on. */
  createLinkCode(): Promise<LinkCode>;
  /** Leaves `syncOn` as it is, because the code also restores enrollments. */
  createRecoveryCode(): Promise<string>;
  /** Joins the group of a link code or a recovery code, and turns sync on. */
  redeemCode(code: string): Promise<void>;
  /** Deletes the server's copy for all linked devices, and turns sync off. */
  deleteRemoteData(): Promise<void>;
  deleteLocalData(): void;
  stop(): void;
}

export async function createSync(dependencies: SyncDependencies): Promise<Sync> {
  const { syncApi, device, history, settings, quota, storage, clock, appPresence } = dependencies;
  const store = await openSyncState(storage);
  const preferences = await createPreferenceReplica({
    storage,
    clock,
    settings,
    quota,
    onLocalEdit: () => engine.notifyLocalChange(),
  });
  const replicas = [createHistoryReplica(history.replica), preferences];
  const engine = createSyncEngine({
    transfer: { syncApi, clock, replicas, cursorStorage: history.replica },
    store,
    completeRegistration,
    onUnlinked: handleUnlinked,
  });
  const isSyncOn = (): boolean => settings.store.getState().syncOn;

  // Registering lifts a 401, so it happens only on the user's request and never at start-up.
  async function completeRegistration(): Promise<void> {
    if (!store.getState().needsRegistration) return;
    await syncApi.registerDevice(device);
    store.setState({ needsRegistration: false });
  }

  function handleUnlinked(): void {
    const wasSyncOn = isSyncOn();
    settings.update({ syncOn: false });
    store.setState({ problem: 'unlinked' });
    if (wasSyncOn) dependencies.toasts.show({ message: 'Sync is off: this device was unlinked.' });
  }

  function handleSwitch(syncOn: boolean): void {
    store.setState({ needsRegistration: syncOn, problem: null });
    if (syncOn) engine.start();
    else engine.stop();
  }

  async function callAsMember<Result>(request: () => Promise<Result>): Promise<Result> {
    try {
      await completeRegistration();
      return await request();
    } catch (error) {
      if (classifyError(error) === 'unlinked') handleUnlinked();
      throw error;
    }
  }

  /** Pauses the engine meanwhile, so that the 401 that `request` causes shows no notice. */
  async function turnOffAfter(request: () => Promise<void>): Promise<void> {
    engine.stop();
    try {
      await request();
      settings.update({ syncOn: false });
    } finally {
      if (isSyncOn()) engine.start();
    }
  }

  const unsubscribers = [
    settings.store.subscribe((current, previous) => {
      if (current.syncOn !== previous.syncOn) handleSwitch(current.syncOn);
    }),
    history.store.subscribe((current, previous) => {
      if (current.localRevision !== previous.localRevision) engine.notifyLocalChange();
    }),
    dependencies.network.subscribe((isOnline) => isOnline && engine.requestRound(0)),
    appPresence.subscribe(() => appPresence.isInForeground() && engine.requestRound(0)),
  ];
  if (isSyncOn()) engine.start();

  return {
    store,
    syncNow: engine.runRoundNow,
    listDevices: () => callAsMember(syncApi.listDevices),
    unlinkDevice: (deviceId) => callAsMember(() => syncApi.unlinkDevice(deviceId)),
    leaveGroup: (deviceId) => turnOffAfter(() => syncApi.unlinkDevice(deviceId)),
    createLinkCode() {
      settings.update({ syncOn: true });
      return callAsMember(syncApi.createLinkCode);
    },
    async createRecoveryCode() {
      if (!isSyncOn()) await syncApi.registerDevice(device);
      return (await callAsMember(syncApi.createRecoveryCode)).code;
    },
    async redeemCode(code) {
      await syncApi.redeemCode(code, device);
      settings.update({ syncOn: true });
      store.setState({ needsRegistration: false });
      engine.start();
    },
    deleteRemoteData: () => turnOffAfter(syncApi.deleteGroup),
    deleteLocalData() {
      settings.update({ syncOn: false });
      store.setState(INITIAL_SYNC_STATE);
      preferences.deleteLocalData();
    },
    stop() {
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      preferences.stop();
      engine.stop();
    },
  };
}
