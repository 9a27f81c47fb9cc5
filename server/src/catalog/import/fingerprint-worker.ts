import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import decode from 'audio-decode';
import {
  createFrameAnalyzer,
  createReferenceBuilder,
  type FrameAnalyzer,
} from '../../fingerprint.ts';
import type { AudioFile } from './audio-file.ts';

const READ_CHUNK_SIZE = 256 * 1024;
const MIN_DURATION_MS = 1000;
const MAX_MISSING_DURATION_MS = 2000;
const SILENCE_LEVEL_DB = -80;

export type FingerprintTask = Pick<AudioFile, 'path' | 'format' | 'declaredDurationMs'>;

export interface TrackAudio {
  reference: Uint8Array;
  audioHash: string;
  durationMs: number;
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

/** Decodes a file chunk by chunk, so that a whole side in one file takes little memory. */
export async function fingerprintFile(task: FingerprintTask): Promise<TrackAudio> {
  const { path, format, declaredDurationMs } = task;
  const builder = createReferenceBuilder();
  let analyzer: FrameAnalyzer | undefined;
  let durationMs = 0;
  let peakLevelDb = -Infinity;

  const chunks = createReadStream(path, { highWaterMark: READ_CHUNK_SIZE });
  for await (const { channelData, sampleRate } of decode(chunks, format)) {
    analyzer ??= createFrameAnalyzer(sampleRate);
    durationMs += (1000 * channelData[0].length) / sampleRate;
    for (const frame of analyzer.push(mixToMono(channelData))) {
      builder.push(frame);
      peakLevelDb = Math.max(peakLevelDb, frame.levelDb);
    }
  }

  if (durationMs === 0) throw new Error('no audio could be decoded');
  if (durationMs < MIN_DURATION_MS)
    throw new Error(`the audio is shorter than ${MIN_DURATION_MS} ms`);
  if (declaredDurationMs !== null && declaredDurationMs - durationMs > MAX_MISSING_DURATION_MS) {
    const [decoded, declared] = [durationMs, declaredDurationMs].map((ms) => Math.round(ms / 1000));
    throw new Error(`the audio is truncated: ${decoded} s of ${declared} s could be decoded`);
  }
  if (peakLevelDb < SILENCE_LEVEL_DB) throw new Error('the audio is silent');

  const reference = builder.finish();
  const audioHash = createHash('sha256').update(reference).digest('hex');
  return { reference, audioHash, durationMs: Math.round(durationMs) };
}
