import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { createTestContext } from '../../test/test-server.ts';
import type { Context } from '../context.ts';
import { createReferenceBuilder } from '../fingerprint.ts';
import { addRecording } from '../recognition/index.ts';
import { findRecordingMatch } from './recording-match.ts';
import {
  findCatalogAlbums,
  insertCatalogAlbum,
  insertCatalogTracks,
  searchCatalogAlbums,
  type NewCatalogAlbum,
} from './repository.ts';

const OWNER_ID = randomUUID();

let context: Context;
let recordingId: number;

const createRecording = () =>
  addRecording(context.db, { reference: createReferenceBuilder().finish(), ownerId: null });

beforeEach(async () => {
  context = await createTestContext();
  recordingId = await createRecording();
});
afterEach(() => context.lifecycle.shutdown());

async function addAlbum(album: Partial<NewCatalogAlbum>, trackRecordingId = recordingId) {
  const artist = 'Zoë Lind';
  const id = await insertCatalogAlbum(context.db, {
    ownerId: null,
    title: 'Tides',
    artist,
    ...album,
  });
  await insertCatalogTracks(context.db, id, [
    { position: 1, title: 'Undertow', artist, durationMs: 1000, recordingId: trackRecordingId },
  ]);
  return `local-${id}`;
}

describe('findRecordingMatch', () => {
  const findMatch = (query = {}) =>
    findRecordingMatch(context.db, { recordingIds: [recordingId], ownerId: null, ...query });

  it('failure case 1: chooses the studio album and offers the compilation', async () => {
    await addAlbum({ title: 'Hits', year: 2006, isCompilation: true });
    await addAlbum({ title: 'Tides', year: 1978 });
    expect(await findMatch()).toMatchObject({
      albumTitle: 'Tides',
      otherAlbums: [{ title: 'Hits' }],
    });
  });

  it("failure case 1: chooses the studio album when the compilation's remaster matches better", async () => {
    const remasterId = await createRecording();
    await addAlbum({ title: 'Hits', isCompilation: true }, remasterId);
    await addAlbum({ title: 'Tides' });
    expect(await findMatch({ recordingIds: [remasterId, recordingId] })).toMatchObject({
      albumTitle: 'Tides',
      recordingId,
    });
  });

  it('chooses the earliest album', async () => {
    await addAlbum({ title: 'Undated' });
    await addAlbum({ title: 'Reissue', year: 1999 });
    await addAlbum({ title: 'Tides', year: 1978 });
    expect((await findMatch())?.albumTitle).toBe('Tides');
  });

  it('stays on the current album, also when it is named by an earlier id', async () => {
    await addAlbum({ title: 'Tides' });
    const currentAlbumId = await addAlbum({ isCompilation: true, discogsMasterId: 7 });
    expect((await findMatch({ currentAlbumId }))?.albumId).toBe('master-7');
  });

  it("does not offer another owner's album", async () => {
    await addAlbum({ ownerId: OWNER_ID });
    expect(await findMatch({ ownerId: randomUUID() })).toBeNull();
  });
});

describe('findCatalogAlbums', () => {
  it('finds a linked album by each of its ids', async () => {
    const localId = await addAlbum({ discogsReleaseId: 5, discogsMasterId: 7 });
    for (const albumId of [localId, 'release-5', 'master-7']) {
      expect(await findCatalogAlbums(context.db, albumId, null)).toHaveLength(1);
    }
  });

  it('shows a private album to its owner alone', async () => {
    const albumId = await addAlbum({ ownerId: OWNER_ID });
    expect(await findCatalogAlbums(context.db, albumId, OWNER_ID)).toHaveLength(1);
    expect(await findCatalogAlbums(context.db, albumId, null)).toEqual([]);
  });

  it.each(['local-x', 'release-9999999999', 'master-1.5', ''])(
    'finds nothing for the id "%s"',
    async (albumId) => {
      expect(await findCatalogAlbums(context.db, albumId, null)).toEqual([]);
    },
  );
});

describe('searchCatalogAlbums', () => {
  it.each(['tides ZOE', 'sun2041', 'SUN 2041'])('finds an album by "%s"', async (query) => {
    await addAlbum({ catalogNo: 'SUN-2041' });
    expect(await searchCatalogAlbums(context.db, query, null)).toHaveLength(1);
  });

  it('does not treat % as a wildcard', async () => {
    await addAlbum({});
    expect(await searchCatalogAlbums(context.db, '%', null)).toEqual([]);
  });
});
