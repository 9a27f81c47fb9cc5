import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { FIXTURE_SAMPLE_RATE, synthesizeTrack } from '../../dev/fixtures/synthesizer.ts';
import { encodeWav } from '../../dev/fixtures/wav.ts';
import type { AudioFile } from '../../src/catalog/import/audio-file.ts';
import type { Tags } from '../../src/catalog/import/tags.ts';
import { parseTrackTag } from '../../src/catalog/import/track-position.ts';

const INFO_TAG_IDS = { title: 'INAM', artist: 'IART', album: 'IPRD', track: 'ITRK', year: 'ICRD' };

type WavTags = Partial<Record<keyof typeof INFO_TAG_IDS, string>>;

function encodeChunk(id: string, content: Buffer) {
  const header = Buffer.from(id.padEnd(8));
  header.writeUInt32LE(content.length, 4);
  return Buffer.concat([header, content, Buffer.alloc(content.length % 2)]);
}

/** A WAV file of generated music. Equal seeds give equal audio. */
export function createWav(seed: number, tags: WavTags = {}, durationMs = 5000) {
  const wav = encodeWav(synthesizeTrack('soul', { seed, durationMs }), FIXTURE_SAMPLE_RATE);
  const tagChunks = Object.entries(tags).map(([name, value]) =>
    encodeChunk(INFO_TAG_IDS[name as keyof WavTags], Buffer.from(`${value}\0`)),
  );
  const tagList = encodeChunk('LIST', Buffer.concat([Buffer.from('INFO'), ...tagChunks]));
  return encodeChunk('RIFF', Buffer.concat([wav.subarray(8), tagList]));
}

/** Writes `files`, keyed by relative path, below `directory`. */
export async function writeFiles(directory: string, files: Record<string, Buffer | string>) {
  for (const [relativePath, content] of Object.entries(files)) {
    const filePath = path.join(directory, relativePath);
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(filePath, content);
  }
}

/** The description of a file below /music, without the file. */
export function createAudioFile(
  relativePath: string,
  { track = '', ...tags }: Partial<Tags> & { track?: string } = {},
): AudioFile {
  return {
    path: `/music/${relativePath}`,
    contentHash: relativePath,
    format: 'flac',
    isLossless: relativePath.endsWith('.flac'),
    declaredDurationMs: null,
    tags: {
      title: null,
      artist: null,
      albumTitle: null,
      albumArtist: null,
      year: null,
      isCompilation: false,
      label: null,
      catalogNo: null,
      barcode: null,
      isrc: null,
      position: parseTrackTag(track),
      ...tags,
    },
  };
}
