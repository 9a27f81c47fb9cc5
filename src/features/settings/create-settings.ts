import type { StoreApi } from 'zustand';

import type { Clock } from '@/lib/clock';
import { openPersistedStore, type DeviceStorage } from '@/lib/persisted-store';

import { DEFAULT_PREFERENCES, settingsSchema, type SettingsValues } from './settings-schema';

export interface Settings {
  store: StoreApi<SettingsValues>;
  update(changes: Partial<SettingsValues>): void;
}

export async function createSettings(storage: DeviceStorage, clock: Clock): Promise<Settings> {
  const store = await openPersistedStore<SettingsValues>(storage, {
    key: 'settings',
    version: 1,
    schema: settingsSchema,
    initialState: {
      ...DEFAULT_PREFERENCES,
      firstLaunchAt: new Date(clock.now()).toISOString(),
      hasCompletedOnboarding: false,
    },
  });
  return { store, update: (changes) => store.setState(changes) };
}
