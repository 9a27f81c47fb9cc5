import { createMemoryDeviceStorage } from '@test/memory-storage';
import { z } from 'zod';

import { openPersistedStore } from './persisted-store';

const COUNTER = {
  key: 'counter',
  version: 1,
  schema: z.object({ count: z.number() }),
  initialState: { count: 0 },
};

beforeEach(() => jest.useFakeTimers());

describe('openPersistedStore', () => {
  it('loads the state that an earlier store saved', async () => {
    const storage = createMemoryDeviceStorage();
    (await openPersistedStore(storage, COUNTER)).setState({ count: 3 });

    expect((await openPersistedStore(storage, COUNTER)).getState()).toEqual({ count: 3 });
  });

  it.each(['{"version":1,"sta', '{"version":1,"state":{"count":"three"}}'])(
    'keeps the corrupt value %s under another key',
    async (text) => {
      const storage = createMemoryDeviceStorage();
      storage.keyValue.values.set('counter', text);

      await openPersistedStore(storage, COUNTER);

      expect(storage.keyValue.values.get('counter.corrupt')).toBe(text);
    },
  );

  it('reports a corrupt value', async () => {
    const storage = createMemoryDeviceStorage();
    storage.keyValue.values.set('counter', 'nonsense');

    await openPersistedStore(storage, COUNTER);

    expect(storage.reportFault).toHaveBeenCalledWith('corruptValue', expect.anything());
  });

  it('rejects and leaves the value in place when the read fails', async () => {
    const storage = createMemoryDeviceStorage();
    storage.keyValue.values.set('counter', 'stored');
    jest.spyOn(storage.keyValue, 'getItem').mockRejectedValue(new Error('I/O error'));

    await expect(openPersistedStore(storage, COUNTER)).rejects.toThrow('I/O error');
    expect(storage.keyValue.values.get('counter')).toBe('stored');
  });

  describe('when storage is full for one write', () => {
    async function failOneWrite() {
      const storage = createMemoryDeviceStorage();
      const store = await openPersistedStore(storage, COUNTER);
      jest.spyOn(storage.keyValue, 'setItem').mockRejectedValueOnce(new Error('Disk full'));
      store.setState({ count: 7 });
      await jest.runAllTimersAsync();
      return storage;
    }

    it('reports the failure', async () => {
      expect((await failOneWrite()).reportFault).toHaveBeenCalledWith(
        'writeFailed',
        expect.anything(),
      );
    });

    it('saves the change on the retry', async () => {
      const storage = await failOneWrite();

      expect((await openPersistedStore(storage, COUNTER)).getState()).toEqual({ count: 7 });
    });
  });
});
