import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export type StorageFault = 'corruptValue' | 'writeFailed';

export interface DeviceStorage {
  keyValue: KeyValueStorage;
  reportFault(fault: StorageFault, cause: unknown): void;
}

export interface StoredFormat<State> {
  key: string;
  version: number;
  schema: z.ZodType<State>;
}

const WRITE_RETRY_DELAY_MS = 30_000;

/** Returns null for a missing or corrupt value. A corrupt one is kept under `<key>.corrupt`. */
export async function readStoredValue<State>(
  storage: DeviceStorage,
  { key, version, schema }: StoredFormat<State>,
): Promise<State | null> {
  const text = await storage.keyValue.getItem(key);
  if (text === null) return null;
  try {
    return z.object({ version: z.literal(version), state: schema }).parse(JSON.parse(text)).state;
  } catch (error) {
    await storage.keyValue.setItem(`${key}.corrupt`, text);
    await storage.keyValue.removeItem(key);
    storage.reportFault('corruptValue', error);
    return null;
  }
}

export function writeStoredValue<State>(
  storage: DeviceStorage,
  { key, version }: StoredFormat<State>,
  state: State,
): Promise<void> {
  return storage.keyValue.setItem(key, JSON.stringify({ version, state }));
}

/** Loads a store that saves itself after every change, and retries a failed save. */
export async function openPersistedStore<State>(
  storage: DeviceStorage,
  { initialState, ...format }: StoredFormat<State> & { initialState: State },
): Promise<StoreApi<State>> {
  const storedState = await readStoredValue(storage, format);
  const store = createStore<State>(() => storedState ?? initialState);
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function saveState(onFailure?: (error: unknown) => void): void {
    writeStoredValue(storage, format, store.getState()).catch((error: unknown) => {
      onFailure?.(error);
      clearTimeout(retryTimer);
      retryTimer = setTimeout(() => saveState(), WRITE_RETRY_DELAY_MS);
    });
  }

  const saveChange = (): void => saveState((error) => storage.reportFault('writeFailed', error));
  if (storedState === null) saveChange();
  store.subscribe(saveChange);
  return store;
}
