import { createHash } from 'node:crypto';
import { open } from 'node:fs/promises';
import { parseFile, type IFormat } from 'music-metadata';
import type { DecoderFormat } from './decode-audio.ts';
import { readTags, type Tags } from './tags.ts';

const HASH_BLOCK_SIZE = 64 * 1024;

/** The decoder for each container or codec that music-metadata reports; the first match wins. */
const DECODER_FORMATS: [RegExp, DecoderFormat][] = [
  [/^(M4A|M4B|mp4|isom|iso\d|dash|qt)/i, 'm4a'],
  [/^ADTS/, 'aac'],
  [/^WAVE/, 'wav'],
  [/^AIFF/, 'aiff'],
  [/FLAC/i, 'flac'],
  [/Opus/i, 'opus'],
  [/Vorbis/i, 'oga'],
  [/^MPEG /, 'mp3'],
];

export interface AudioFile {
  path: string;
  contentHash: string;
  format: DecoderFormat;
  isLossless: boolean;
  /** From the header of a lossless file. A lossy file's header may hold only an estimate. */
  declaredDurationMs: number | null;
  tags: Tags;
}

/** Hashes the size and three blocks, so that a rerun does not read the whole library again. */
async function hashFileContent(filePath: string): Promise<string> {
  const file = await open(filePath);
  try {
    const { size } = await file.stat();
    if (size === 0) throw new Error('the file is empty');

    const hash = createHash('sha256').update(`${size}`);
    for (const position of [0, Math.floor(size / 2), Math.max(0, size - HASH_BLOCK_SIZE)]) {
      const { buffer } = await file.read(
        Buffer.alloc(HASH_BLOCK_SIZE),
        0,
        HASH_BLOCK_SIZE,
        position,
      );
      hash.update(buffer);
    }
    return hash.digest('hex');
  } finally {
    await file.close();
  }
}

function selectDecoderFormat({ container, codec }: IFormat): DecoderFormat {
  if (!codec) throw new Error('no audio stream was found');
  const entry = DECODER_FORMATS.find(([pattern]) => pattern.test(`${container} ${codec}`));
  if (!entry) throw new Error(`the codec ${codec} is not supported`);
  return entry[1];
}

/** Reads a file's tags and format without decoding it. Throws when it holds no supported audio. */
export async function readAudioFile(filePath: string): Promise<AudioFile> {
  const contentHash = await hashFileContent(filePath);
  const metadata = await parseFile(filePath, { skipCovers: true });
  const { lossless = false, duration } = metadata.format;
  return {
    path: filePath,
    contentHash,
    format: selectDecoderFormat(metadata.format),
    isLossless: lossless,
    declaredDurationMs: lossless && duration ? duration * 1000 : null,
    tags: readTags(metadata),
  };
}
