import { useStore } from 'zustand';

import { useRuntime } from '@/runtime/runtime-context';

import type { SettingsValues } from './settings-schema';

export function useSetting<Key extends keyof SettingsValues>(key: Key): SettingsValues[Key] {
  return useStore(useRuntime().settings.store, (settings) => settings[key]);
}
