import fc from 'fast-check';
import { expect, it } from 'vitest';
import { parsePath } from './path-metadata.ts';

const parse = (relativePath: string) => parsePath(`/music/${relativePath}`, '/music');

it.each([
  'Mara Lind/Tides (1978)/03 Undertow.flac',
  'Mara Lind/1978 - Tides/03 - Undertow.flac',
  'Mara Lind/[1978] Tides/03. Undertow.flac',
  'Mara Lind - Tides (1978) [FLAC]/03 - Mara Lind - Undertow.flac',
  'Mara Lind - 1978 - Tides/Mara Lind - Tides - 03 Undertow.flac',
])('reads artist, album, year and track from %s', (relativePath) => {
  expect(parse(relativePath)).toMatchObject({
    albumArtist: 'Mara Lind',
    albumTitle: 'Tides',
    year: 1978,
    title: 'Undertow',
    position: { number: 3 },
  });
});

it('reads the disc and side from nested directories', () => {
  expect(parse('Mara Lind/Tides/LP2/Side C/1 Undertow.flac')).toMatchObject({
    albumDirectory: '/music/Mara Lind/Tides',
    position: { disc: 2, side: 'C', number: 1 },
  });
});

it('keeps a title that starts with the word "A"', () => {
  expect(parse('Tides/A Low Sun.flac')).toMatchObject({
    title: 'A Low Sun',
    position: { side: null },
  });
});

it('keeps a year that is the album title', () => {
  expect(parse('Mara Lind/1984/01 Undertow.flac')).toMatchObject({
    albumTitle: '1984',
    year: null,
  });
});

it('does not take the library directory for an artist', () => {
  expect(parse('Tides/01 Undertow.flac').albumArtist).toBeNull();
});

it('composes accents that macOS stores decomposed', () => {
  expect(parse('Zoë/Été/01 Café.flac'.normalize('NFD'))).toMatchObject({
    albumArtist: 'Zoë',
    albumTitle: 'Été',
    title: 'Café',
  });
});

it('gives every file a title and an album title', () => {
  const words = fc.constantFrom('01', 'B2', ' - ', ' ', '_', '(1978)', '[FLAC]', 'CD1', 'x', '音');
  const names = fc.array(words, { minLength: 1, maxLength: 5 }).map((parts) => parts.join(''));
  fc.assert(
    fc.property(names, names, (directory, name) => {
      const { title, albumTitle } = parse(`${directory}/${name}.flac`);
      return title !== '' && albumTitle !== '';
    }),
    { seed: 1, numRuns: 2000 },
  );
});
