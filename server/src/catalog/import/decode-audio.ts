import { open } from 'node:fs/promises';

const MIN_READ_BYTES = 256 * 1024;
const MAX_READ_BYTES = 64 * 1024 * 1024;

interface PcmChunk {
  channelData: Float32Array[];
  sampleRate: number;
}

interface Decoder {
  decode(bytes: Uint8Array): PcmChunk;
  flush?(): PcmChunk;
  free(): void;
}

// Each WebAssembly module is compiled only when a file needs it.
const DECODER_MODULES = {
  aac: () => import('@audio/decode-aac'),
  aiff: () => import('@audio/decode-aiff'),
  flac: () => import('@audio/decode-flac'),
  m4a: () => import('@audio/decode-aac'),
  mp3: () => import('@audio/decode-mp3'),
  oga: () => import('@audio/decode-vorbis'),
  opus: () => import('@audio/decode-opus'),
  wav: () => import('@audio/decode-wav'),
};

export type DecoderFormat = keyof typeof DECODER_MODULES;

interface MonoChunk {
  samples: Float32Array;
  sampleRate: number;
}

function mixToMono(channels: Float32Array[]): Float32Array {
  if (channels.length === 1) return channels[0];
  const mono = new Float32Array(channels[0].length);
  const gain = 1 / channels.length;
  for (const channel of channels) {
    for (let index = 0; index < mono.length; index++) mono[index] += gain * channel[index];
  }
  return mono;
}

function toMonoChunks(chunk: PcmChunk | undefined): MonoChunk[] {
  if (!chunk?.channelData[0]?.length) return [];
  return [{ samples: mixToMono(chunk.channelData), sampleRate: chunk.sampleRate }];
}

async function* decodeFile(decoder: Decoder, filePath: string): AsyncGenerator<MonoChunk> {
  const file = await open(filePath);
  try {
    for (let readBytes = MIN_READ_BYTES; ;) {
      // Not a Buffer: the decoders rely on `slice` to copy, for example to align float samples.
      const { buffer, bytesRead } = await file.read(new Uint8Array(readBytes));
      if (bytesRead === 0) break;
      const chunks = toMonoChunks(decoder.decode(buffer.subarray(0, bytesRead)));
      yield* chunks;
      // Until an M4A file's index arrives, which can be last, each call copies all earlier input.
      readBytes = chunks.length > 0 ? MIN_READ_BYTES : Math.min(2 * readBytes, MAX_READ_BYTES);
    }
    yield* toMonoChunks(decoder.flush?.());
  } finally {
    await file.close();
  }
}

/** Decodes a file chunk by chunk, so that a whole side in one file takes little memory. */
export async function* decodeAudio(
  filePath: string,
  format: DecoderFormat,
): AsyncGenerator<MonoChunk> {
  const decoder: Decoder = await (await DECODER_MODULES[format]()).decoder();
  try {
    yield* decodeFile(decoder, filePath);
  } finally {
    decoder.free();
  }
}
