import { readdir, realpath, stat } from 'node:fs/promises';
import path from 'node:path';
import { describeError, type SkippedFile } from './skipped-file.ts';

const AUDIO_EXTENSION = /\.(flac|mp3|m4a|m4b|mp4|aac|ogg|oga|opus|wav|wave|aif|aiff)$/i;
const IMAGE_EXTENSION = /\.(jpe?g|png|webp|gif|avif|tiff?)$/i;

interface DirectoryScan {
  audioPaths: string[];
  imagePaths: string[];
  skippedFiles: SkippedFile[];
}

/** Lists the files below `rootDirectory` by name. Follows symbolic links and ignores hidden entries. */
export async function scanDirectory(rootDirectory: string): Promise<DirectoryScan> {
  const scan: DirectoryScan = { audioPaths: [], imagePaths: [], skippedFiles: [] };
  const visitedDirectories = new Set<string>();

  async function visitDirectory(directory: string): Promise<void> {
    const realDirectory = await realpath(directory);
    if (visitedDirectories.has(realDirectory)) return;
    visitedDirectories.add(realDirectory);

    for (const name of (await readdir(directory)).sort()) {
      // "._name" is a macOS resource fork; "@eaDir" holds a Synology server's thumbnails.
      const isHidden = /^\.(?!\.)/.test(name) || name === '@eaDir';
      if (!isHidden) await visitEntry(path.join(directory, name));
    }
  }

  async function visitEntry(entryPath: string): Promise<void> {
    try {
      const stats = await stat(entryPath);
      if (stats.isDirectory()) await visitDirectory(entryPath);
      else if (stats.isFile() && AUDIO_EXTENSION.test(entryPath)) scan.audioPaths.push(entryPath);
      else if (stats.isFile() && IMAGE_EXTENSION.test(entryPath)) scan.imagePaths.push(entryPath);
      else scan.skippedFiles.push({ path: entryPath, reason: 'not a supported audio file type' });
    } catch (error) {
      // Node replaces the bytes of a name that is not UTF-8, and then cannot open the file.
      const cause = entryPath.includes('\uFFFD') ? 'its name is not UTF-8' : describeError(error);
      scan.skippedFiles.push({ path: entryPath, reason: `unreadable (${cause})` });
    }
  }

  await visitDirectory(rootDirectory);
  return scan;
}
