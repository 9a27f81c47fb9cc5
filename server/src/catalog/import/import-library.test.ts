import { mkdtemp, readFile, rename, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import sharp from 'sharp';
import { afterEach, beforeEach, expect, it } from 'vitest';
import { createWav, writeFiles } from '../../../test/catalog/library.ts';
import { createTestContext } from '../../../test/test-server.ts';
import type { Context } from '../../context.ts';
import { searchCatalogAlbums } from '../repository.ts';
import { importLibrary, type ImportOptions } from './import-library.ts';

const TIDES = { album: 'Tides', artist: 'Mara Lind' };
const UNTAGGED_ALBUM = {
  'Mara Lind/Tides (1978)/A1 First.wav': createWav(1),
  'Mara Lind/Tides (1978)/B1 Second.wav': createWav(2),
};

let context: Context;
let directory: string;

beforeEach(async () => {
  context = await createTestContext();
  directory = await mkdtemp(path.join(tmpdir(), 'gatefold-library-'));
});

afterEach(async () => {
  await context.lifecycle.shutdown();
  await rm(directory, { recursive: true });
});

async function runImport(files: Record<string, Buffer | string> = {}, options: ImportOptions = {}) {
  await writeFiles(directory, files);
  return importLibrary(context, directory, { threadCount: 1, ...options });
}

const findAlbums = (query = 'Mara Lind') => searchCatalogAlbums(context.db, query, null);
const countRecordings = async () =>
  (await context.db.selectFrom('recordings').select('id').execute()).length;
const createCover = () =>
  sharp({ create: { width: 8, height: 8, channels: 3, background: 'teal' } })
    .png()
    .toBuffer();

it('imports an untagged album from its paths, with measured durations', async () => {
  await runImport(UNTAGGED_ALBUM);
  expect(await findAlbums()).toMatchObject([
    {
      title: 'Tides',
      year: 1978,
      tracks: [
        { position: 1, positionLabel: 'A1', title: 'First', artist: 'Mara Lind', durationMs: 5000 },
        { position: 2, positionLabel: 'B1', title: 'Second' },
      ],
    },
  ]);
});

it('changes nothing on a second run', async () => {
  await runImport(UNTAGGED_ALBUM);
  const albums = await findAlbums();
  expect((await runImport()).trackCounts).toEqual({ added: 0, updated: 0, unchanged: 2 });
  expect(await findAlbums()).toEqual(albums);
});

it('completes an interrupted run without duplicates', async () => {
  const onProgress: ImportOptions['onProgress'] = ({ phase, doneCount }) => {
    if (phase === 'fingerprinting' && doneCount === 3) throw new Error('interrupted');
  };
  const files = { ...UNTAGGED_ALBUM, 'Mara Lind/Shoals/01 Third.wav': createWav(3) };
  await expect(runImport(files, { onProgress })).rejects.toThrow('interrupted');
  await runImport();
  expect(await countRecordings()).toBe(3);
});

it('adds no duplicates when two imports run at once', async () => {
  await writeFiles(directory, UNTAGGED_ALBUM);
  await Promise.all([runImport(), runImport()]);
  expect(await countRecordings()).toBe(2);
});

it('keeps the album id and recordings when its directory moves', async () => {
  await runImport(UNTAGGED_ALBUM);
  const [album] = await findAlbums();
  await rename(
    path.join(directory, 'Mara Lind/Tides (1978)'),
    path.join(directory, 'Mara Lind - Tides'),
  );
  await runImport();
  expect(await findAlbums()).toMatchObject([{ id: album.id, tracks: album.tracks }]);
});

it('keeps the album id when its tags are corrected', async () => {
  await runImport({ 'a.wav': createWav(1, { ...TIDES, album: 'Tdies' }) });
  const [{ id }] = await findAlbums();
  await runImport({ 'a.wav': createWav(1, TIDES) });
  expect(await findAlbums()).toMatchObject([{ id, title: 'Tides', tracks: [{ position: 1 }] }]);
});

it('replaces the recording of a track that was ripped again', async () => {
  await runImport({ '01.wav': createWav(1, TIDES) });
  await runImport({ '01.wav': createWav(2, TIDES, 6000) });
  expect(await findAlbums()).toMatchObject([{ tracks: [{ durationMs: 6000 }] }]);
  expect(await countRecordings()).toBe(1);
});

it('keeps the earlier album when its path is reused for another', async () => {
  await runImport({ '01.wav': createWav(1, TIDES) });
  await runImport({ '01.wav': createWav(2, { ...TIDES, album: 'Shoals' }) });
  expect((await findAlbums()).map(({ title }) => title)).toEqual(['Tides', 'Shoals']);
});

it('numbers a track that is added later by its track tag', async () => {
  await runImport({ 'b.wav': createWav(2, { ...TIDES, track: '2/2', title: 'Second' }) });
  await runImport({ 'a.wav': createWav(1, { ...TIDES, track: '1/2', title: 'First' }) });
  expect(await findAlbums()).toMatchObject([{ tracks: [{ title: 'First' }, { title: 'Second' }] }]);
});

it('stores one recording for identical audio on two albums', async () => {
  await runImport({
    'a.wav': createWav(1, TIDES),
    'b.wav': createWav(1, { ...TIDES, album: 'Hits' }),
  });
  expect(await findAlbums()).toHaveLength(2);
  expect(await countRecordings()).toBe(1);
});

it('names each skipped file with a reason', async () => {
  const files = {
    'copy.wav': createWav(1),
    'empty.mp3': '',
    'notes.txt': 'x',
    'text.flac': 'not audio',
  };
  const { skippedFiles } = await runImport({ ...UNTAGGED_ALBUM, ...files });
  const reasons = skippedFiles.map((file) => [path.basename(file.path), file.reason]);
  expect(Object.fromEntries(reasons)).toEqual({
    'copy.wav': expect.stringContaining('duplicate of'),
    'empty.mp3': expect.stringContaining('empty'),
    'notes.txt': 'not a supported audio file type',
    'text.flac': expect.stringContaining('unreadable as audio'),
  });
});

it('does not follow a symbolic link in a circle', async () => {
  await symlink(directory, path.join(directory, 'loop'));
  expect((await runImport(UNTAGGED_ALBUM)).trackCounts.added).toBe(2);
});

it('uses the next cover file when one is not an image', async () => {
  const { unusableCovers } = await runImport({
    ...UNTAGGED_ALBUM,
    'Mara Lind/Tides (1978)/cover.jpg': 'not an image',
    'Mara Lind/Tides (1978)/front.png': await createCover(),
  });
  expect(unusableCovers).toMatchObject([{ path: expect.stringContaining('cover.jpg') }]);
  expect(await findAlbums()).toMatchObject([{ artworkId: expect.any(String) }]);
});

it('uses embedded art', async () => {
  const mp3 = await readFile(new URL('../../../test/catalog/audio/tagged.mp3', import.meta.url));
  await runImport({ 'a.mp3': mp3 });
  expect(await findAlbums('zoe')).toMatchObject([{ artworkId: expect.any(String) }]);
});

it('lists the albums that are not linked to Discogs', async () => {
  expect((await runImport(UNTAGGED_ALBUM)).unlinkedAlbums).toEqual([
    { artist: 'Mara Lind', title: 'Tides', reason: 'DISCOGS_TOKEN is not set' },
  ]);
});
