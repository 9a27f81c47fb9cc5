import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createAudioFile } from '../../../test/catalog/library.ts';
import type { AudioFile } from './audio-file.ts';
import { planAlbums } from './plan-albums.ts';

const TIDES = { albumTitle: 'Tides', artist: 'Mara Lind' };

const plan = (...files: AudioFile[]) => planAlbums(files, '/music');
const listTitles = (...files: AudioFile[]) =>
  plan(...files).albums.map(({ tracks }) => tracks.map(({ title }) => title));

it('joins disc directories into one album', () => {
  expect(
    listTitles(
      createAudioFile('Tides/CD2/a.flac', { ...TIDES, track: '1', title: 'Third' }),
      createAudioFile('Tides/CD1/b.flac', { ...TIDES, track: '10', title: 'Second' }),
      createAudioFile('Tides/CD1/c.flac', { ...TIDES, track: '2', title: 'First' }),
    ),
  ).toEqual([['First', 'Second', 'Third']]);
});

it('orders tracks by side whatever the order of the files', () => {
  const labels = ['A1', 'A2', 'A10', 'AA1', 'B', 'C1'];
  const files = labels.map((track) =>
    createAudioFile(`x/${track}.flac`, { ...TIDES, track, title: track }),
  );
  fc.assert(
    fc.property(fc.shuffledSubarray(files, { minLength: files.length }), (shuffled) => {
      expect(listTitles(...shuffled)).toEqual([labels]);
    }),
    { seed: 1 },
  );
});

it('takes the side from the file name when the tag holds only a number', () => {
  const [album] = plan(createAudioFile('Tides/B2 Undertow.m4a', { ...TIDES, track: '7' })).albums;
  expect(album.tracks[0].position).toMatchObject({ side: 'B', number: 2 });
});

it('makes one compilation of an album with different artists and no album artist', () => {
  const { albums } = plan(
    createAudioFile('Mix/1.flac', { albumTitle: 'Mix', artist: 'Mara Lind', track: '1' }),
    createAudioFile('Mix/2.flac', { albumTitle: 'Mix', artist: 'Otto Rey', track: '2' }),
  );
  expect(albums).toMatchObject([
    {
      artist: 'Various Artists',
      isCompilation: true,
      tracks: [{ artist: 'Mara Lind' }, { artist: 'Otto Rey' }],
    },
  ]);
});

it('joins a compilation that is filed under each artist', () => {
  const mix = { albumTitle: 'Mix', isCompilation: true };
  const { albums } = plan(
    createAudioFile('Mara Lind/Mix/1.flac', {
      ...mix,
      artist: 'Mara Lind',
      track: '1',
      year: 1978,
    }),
    createAudioFile('Otto Rey/Mix/2.flac', { ...mix, artist: 'Otto Rey', track: '2', year: 1981 }),
  );
  expect(albums).toHaveLength(1);
});

it('does not make a compilation of an album with a guest', () => {
  const { albums } = plan(
    createAudioFile('Tides/1.flac', { ...TIDES, track: '1' }),
    createAudioFile('Tides/2.flac', { ...TIDES, artist: 'Mara Lind feat. Otto Rey', track: '2' }),
  );
  expect(albums).toMatchObject([{ artist: 'Mara Lind', isCompilation: false }]);
});

it('separates two artists who have albums with one title in one directory', () => {
  const { albums } = plan(
    createAudioFile('a.flac', { albumTitle: 'Live', artist: 'Mara Lind', track: '1' }),
    createAudioFile('b.flac', { albumTitle: 'Live', artist: 'Otto Rey', track: '1' }),
  );
  expect(albums.map(({ artist }) => artist)).toEqual(['Mara Lind', 'Otto Rey']);
});

it('separates self-titled albums by year', () => {
  const { albums } = plan(
    createAudioFile('I/1.flac', { ...TIDES, year: 1978 }),
    createAudioFile('II/1.flac', { ...TIDES, year: 1981 }),
  );
  expect(albums).toHaveLength(2);
});

it('adds an untagged file to the album in its directory', () => {
  expect(
    listTitles(
      createAudioFile('Tides/01 x.flac', { ...TIDES, track: '1', title: 'First' }),
      createAudioFile('Tides/02 Second.flac'),
    ),
  ).toEqual([['First', 'Second']]);
});

it('keeps the lossless copy of a track and names the other', () => {
  const tags = { ...TIDES, track: '1', title: 'First' };
  const { skippedFiles } = plan(
    createAudioFile('a/1.mp3', tags),
    createAudioFile('b/1.flac', tags),
  );
  expect(skippedFiles).toEqual([
    { path: '/music/a/1.mp3', reason: 'duplicate of /music/b/1.flac' },
  ]);
});
