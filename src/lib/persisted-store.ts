import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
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
const CORRUPT_KEY_SUFFIX = '.corrupt';

/** Also finds values that a damaged index no longer lists. */
export async function removeStoredValues(
  { keyValue }: DeviceStorage,
  isRemoved: (key: string) => boolean,
): Promise<void> {
  const keys = (await keyValue.getAllKeys()).filter(isRemoved);
  await Promise.all(keys.map((key) => keyValue.removeItem(key)));
}

export function removeCorruptValues(storage: DeviceStorage): Promise<void> {
  return removeStoredValues(storage, (key) => key.endsWith(CORRUPT_KEY_SUFFIX));
}

async function moveCorruptValue(storage: DeviceStorage, key: string, text: string): Promise<void> {
  try {
    await storage.keyValue.setItem(key + CORRUPT_KEY_SUFFIX, text);
    await storage.keyValue.removeItem(key);
  } catch (error) {
    storage.reportFault('writeFailed', error);
  }
}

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
    storage.reportFault('corruptValue', error);
    await moveCorruptValue(storage, key, text);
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
  let isFailing = false;

  async function saveState(): Promise<void> {
    try {
      await writeStoredValue(storage, format, store.getState());
      isFailing = false;
    } catch (error) {
      if (!isFailing) storage.reportFault('writeFailed', error);
      isFailing = true;
      clearTimeout(retryTimer);
      retryTimer = setTimeout(saveState, WRITE_RETRY_DELAY_MS);
    }
  }

  if (storedState === null) void saveState();
  store.subscribe(saveState);
  return store;
}
