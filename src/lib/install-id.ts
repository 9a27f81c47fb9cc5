import { randomUUID } from 'expo-crypto';

const INSTALL_ID_KEY = 'install-id.v1';

export interface SecretStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

async function loadInstallId(storage: SecretStorage): Promise<string> {
  const storedId = await storage.getItem(INSTALL_ID_KEY);
  if (storedId !== null) return storedId;
  const installId = randomUUID();
  await storage.setItem(INSTALL_ID_KEY, installId);
  return installId;
}

/** Concurrent first requests share one load, so they cannot create two ids. */
export function createInstallIdGetter(storage: SecretStorage): () => Promise<string> {
  let installIdPromise: Promise<string> | null = null;
  return () => {
    installIdPromise ??= loadInstallId(storage).catch((error: unknown) => {
      installIdPromise = null;
      throw error;
    });
    return installIdPromise;
  };
}
