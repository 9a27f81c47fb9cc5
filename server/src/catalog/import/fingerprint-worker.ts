import { createHash } from 'node:crypto';
import {
  createFrameAnalyzer,
  createReferenceBuilder,
  type FrameAnalyzer,
} from '../../fingerprint.ts';
import type { AudioFile } from './audio-file.ts';
import { decodeAudio } from './decode-audio.ts';

const MIN_DURATION_MS = 1000;
const MAX_MISSING_DURATION_MS = 2000;
const SILENCE_LEVEL_DB = -80;

export type FingerprintTask = Pick<AudioFile, 'path' | 'format' | 'declaredDurationMs'>;

export interface TrackAudio {
  reference: Uint8Array;
  audioHash: string;
  durationMs: number;
}

export async function fingerprintFile(task: FingerprintTask): Promise<TrackAudio> {
  const { path, format, declaredDurationMs } = task;
  const builder = createReferenceBuilder();
  let analyzer: FrameAnalyzer | undefined;
  let durationMs = 0;
  let peakLevelDb = -Infinity;

  for await (const { samples, sampleRate } of decodeAudio(path, format)) {
    analyzer ??= createFrameAnalyzer(sampleRate);
    durationMs += (1000 * samples.length) / sampleRate;
    for (const frame of analyzer.push(samples)) {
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
