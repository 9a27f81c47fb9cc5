import { createMemoryKeyValueStorage } from '@test/memory-storage';

import { createInstallIdGetter } from './install-id';

describe('createInstallIdGetter', () => {
  it('gives concurrent first calls one id', async () => {
    const getInstallId = createInstallIdGetter(createMemoryKeyValueStorage());

    const [firstId, secondId] = await Promise.all([getInstallId(), getInstallId()]);

    expect(secondId).toBe(firstId);
  });

  it('keeps the id across restarts', async () => {
    const storage = createMemoryKeyValueStorage();
    const firstId = await createInstallIdGetter(storage)();

    expect(await createInstallIdGetter(storage)()).toBe(firstId);
  });

  it('reads the storage again after a failed read', async () => {
    const storage = createMemoryKeyValueStorage();
    const storedId = await createInstallIdGetter(storage)();
    jest.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error('Keychain locked'));
    const getInstallId = createInstallIdGetter(storage);
    await expect(getInstallId()).rejects.toThrow('Keychain locked');

    expect(await getInstallId()).toBe(storedId);
  });
});
