import { z } from 'zod';

const MAX_LOOP_NAME_LENGTH = 60;

export const loopNameSchema = z
  .string()
  .trim()
  .min(1, 'Enter a name.')
  .max(MAX_LOOP_NAME_LENGTH, `Use at most ${MAX_LOOP_NAME_LENGTH} characters.`);

export const loopSchema = z.object({
  id: z.uuid(),
  name: loopNameSchema,
  /** Not a URI: iOS moves the app's directory on updates, and a blob URL ends with its page. */
  fileName: z.string(),
  durationMs: z.number().nonnegative(),
  addedAt: z.iso.datetime(),
});

export type Loop = z.infer<typeof loopSchema>;

export type LoopSource =
  { status: 'ready'; uri: string } | { status: 'missing' } | { status: 'unplayable' };

export interface PlayableLoop {
  id: string;
  uri: string;
  durationMs: number;
}

const FILE_EXTENSION_PATTERN = /\.[a-z0-9]{1,5}$/i;

/** AVPlayer detects the container from the extension, so the copy keeps it. */
export function getFileExtension(fileName: string): string {
  return FILE_EXTENSION_PATTERN.exec(fileName)?.[0].toLowerCase() ?? '.mp4';
}

export function getDefaultLoopName(fileName: string): string {
  const baseName = fileName.replace(FILE_EXTENSION_PATTERN, '').trim();
  return baseName.slice(0, MAX_LOOP_NAME_LENGTH).trim() || 'Untitled loop';
}
