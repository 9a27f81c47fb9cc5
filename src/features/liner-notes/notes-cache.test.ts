import { buildAlbum, buildLinerNotes } from '@test/factories';
import { createMemoryDeviceStorage } from '@test/memory-storage';

import { MAX_CACHED_CHARACTER_COUNT, openNotesCache, type NotesCache } from './notes-cache';

function buildSavedNotes(cacheFraction: number) {
  const albumStory = 'x'.repeat(MAX_CACHED_CHARACTER_COUNT * cacheFraction);
  return { notes: buildLinerNotes(buildAlbum(), { albumStory }), savedAtMs: 0 };
}

async function listCachedIds(cache: NotesCache, ids: string[]) {
  const entries = await Promise.all(ids.map((id) => cache.read(id)));
  return ids.filter((_id, index) => entries[index] !== null);
}

describe('the notes cache', () => {
  it('evicts the oldest entry past the size limit', async () => {
    const cache = await openNotesCache(createMemoryDeviceStorage());

    for (const id of ['a', 'b', 'c']) await cache.write(id, buildSavedNotes(0.4));

    expect(await listCachedIds(cache, ['a', 'b', 'c'])).toEqual(['b', 'c']);
  });

  it('evicts nothing for an entry that could never fit', async () => {
    const cache = await openNotesCache(createMemoryDeviceStorage());
    await cache.write('a', buildSavedNotes(0.1));

    await cache.write('b', buildSavedNotes(1));

    expect(await listCachedIds(cache, ['a', 'b'])).toEqual(['a']);
  });

  it('clears entries from before a restart', async () => {
    const storage = createMemoryDeviceStorage();
    await (await openNotesCache(storage)).write('a', buildSavedNotes(0.1));
    const cache = await openNotesCache(storage);

    await cache.clear();

    expect(await cache.read('a')).toBeNull();
  });
});
