import type { KeyValueStorage } from '@/lib/persisted-store';

export function createMemoryKeyValueStorage(): KeyValueStorage & { values: Map<string, string> } {
  const values = new Map<string, string>();
  return {
    values,
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
    getAllKeys: async () => [...values.keys()],
  };
}

export function createMemoryDeviceStorage() {
  return { keyValue: createMemoryKeyValueStorage(), reportFault: jest.fn() };
}
