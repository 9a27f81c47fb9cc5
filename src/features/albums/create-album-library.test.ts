import { createTestServices } from '@test/create-test-services';
import { buildAlbum } from '@test/factories';
import { createMemoryDeviceStorage } from '@test/memory-storage';

import type { Album } from '@/lib/api/api-types';
import { createQueryClient } from '@/runtime/create-query-client';

import { createAlbumLibrary } from './create-album-library';

const ORIGINAL = buildAlbum({ sourceId: 11 });
const REISSUE = buildAlbum({ sourceId: 12 });
const MATCHED_PRESSING = { albumId: ORIGINAL.id, sourceId: 11 };

async function createTestLibrary(servedAlbums: Album[]) {
  const { api, server } = createTestServices();
  servedAlbums.forEach((album) => server.addAlbum(album));
  return createAlbumLibrary(api, createQueryClient(), createMemoryDeviceStorage());
}

beforeEach(() => jest.useFakeTimers());

describe('loadAlbum', () => {
  it('loads the pressing that the user chose', async () => {
    const library = await createTestLibrary([ORIGINAL, REISSUE]);
    library.rememberChoice(REISSUE);

    expect((await library.loadAlbum(MATCHED_PRESSING)).sourceId).toBe(12);
  });

  it('loads the matched pressing when the chosen one no longer exists', async () => {
    const library = await createTestLibrary([ORIGINAL]);
    library.rememberChoice(REISSUE);

    expect((await library.loadAlbum(MATCHED_PRESSING)).sourceId).toBe(11);
  });
});

describe('chooseCandidate', () => {
  const candidates = [{ albumId: 'master-1' }, { albumId: 'master-2' }];

  it('returns the first candidate when the user chose none', async () => {
    expect((await createTestLibrary([])).chooseCandidate(candidates).albumId).toBe('master-1');
  });

  it('returns the candidate that the user chose last', async () => {
    const library = await createTestLibrary([]);
    ['master-1', 'master-2'].forEach((id) => library.rememberChoice(buildAlbum({ id })));

    expect(library.chooseCandidate(candidates).albumId).toBe('master-2');
  });
});
