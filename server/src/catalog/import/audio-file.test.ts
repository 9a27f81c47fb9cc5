import path from 'node:path';
import { expect, it } from 'vitest';
import { readAudioFile } from './audio-file.ts';
import { fingerprintFile } from './fingerprint-worker.ts';

const AUDIO_DIRECTORY = path.join(import.meta.dirname, '../../../test/catalog/audio');

// Each tagged file holds 2 s of a generated fixture track.
const readSample = (extension: string) =>
  readAudioFile(path.join(AUDIO_DIRECTORY, `tagged.${extension}`));
const EXTENSIONS = ['flac', 'mp3', 'm4a', 'ogg', 'opus'];

it.each(EXTENSIONS)('decodes a file of type %s', async (extension) => {
  const { durationMs } = await fingerprintFile(await readSample(extension));
  expect(durationMs).toBeCloseTo(2000, -2);
});

it('decodes a float WAV file whose samples start at an unaligned offset', async () => {
  const file = await readAudioFile(path.join(AUDIO_DIRECTORY, 'float.wav'));
  expect((await fingerprintFile(file)).durationMs).toBe(1200);
});

it.each(EXTENSIONS)('reads the tags of a file of type %s', async (extension) => {
  const { tags } = await readSample(extension);
  const position = extension === 'flac' ? { side: 'B', number: 2 } : { side: null, number: 3 };
  expect(tags).toMatchObject({ title: 'Été', artist: 'Zoë', position: { disc: 2, ...position } });
});

it('reads the release tags, with the original year', async () => {
  expect((await readSample('flac')).tags).toMatchObject({
    albumArtist: 'Zoë Band',
    year: 1975,
    isCompilation: true,
    label: 'Imprint',
    catalogNo: 'IM 12',
    isrc: 'GBAAA9900001',
  });
});

it('rejects a file that ends long before its header says', async () => {
  const file = { ...(await readSample('flac')), declaredDurationMs: 60_000 };
  await expect(fingerprintFile(file)).rejects.toThrow('truncated');
});
