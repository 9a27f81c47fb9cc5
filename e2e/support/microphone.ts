import { writeFile } from 'node:fs/promises';

import { encodeWav } from '../../server/dev/fixtures/wav';
import { API_URL } from './environment';

const SAMPLE_RATE = 16_000;
const WAV_HEADER_SIZE = 44;

/** Part of a fixture track (see server/dev/fixtures/albums.ts), or a pause. */
export type MicrophoneSegment =
  | { album: string; track: string; fromSeconds?: number; toSeconds?: number }
  | { silenceSeconds: number };

async function loadSegment(segment: MicrophoneSegment): Promise<number[]> {
  if ('silenceSeconds' in segment) return Array(segment.silenceSeconds * SAMPLE_RATE).fill(0);

  const { album, track, fromSeconds = 0, toSeconds = Infinity } = segment;
  const response = await fetch(`${API_URL}/dev/fixtures/${album}/${track}.wav`);
  if (!response.ok) throw new Error(`${response.url} answered ${response.status}`);
  const pcm = new Int16Array(await response.arrayBuffer(), WAV_HEADER_SIZE);
  const part = pcm.subarray(fromSeconds * SAMPLE_RATE, toSeconds * SAMPLE_RATE);
  return Array.from(part, (sample) => sample / 32_768);
}

export async function writeMicrophoneWav(wavPath: string, segments: MicrophoneSegment[]) {
  const samples = (await Promise.all(segments.map(loadSegment))).flat();
  await writeFile(wavPath, encodeWav(Float32Array.from(samples), SAMPLE_RATE));
}

/** Chromium plays the file once, from the moment that the app opens the microphone. */
export function getMicrophoneArguments(wavPath: string): string[] {
  return [
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-audio-capture=${wavPath}%noloop`,
    '--autoplay-policy=no-user-gesture-required',
  ];
}
