import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { parseFile, selectCover } from 'music-metadata';
import { saveArtwork } from '../../artwork/repository.ts';
import { isDatabaseUnavailable } from '../../db/errors.ts';
import type { Database } from '../../db/database.ts';
import type { PlannedAlbum } from './plan-albums.ts';
import { setAlbumArtwork } from './repository.ts';
import { describeError, type SkippedFile } from './skipped-file.ts';

const COVER_NAME = /(^|[^a-z])(cover|front|folder|album|albumart)([^a-z]|$)/i;
const OTHER_SCAN_NAME =
  /(^|[^a-z])(back|rear|inside|inner|inlay|booklet|label|disc|cd|artist)([^a-z]|$)/i;
const SCANS_DIRECTORY = /^(art|artwork|covers?|images|scans)$/i;
const MAX_EMBEDDED_SOURCE_COUNT = 3;

/** The album's image files that may be its front cover, the likeliest first. */
function listCoverFiles(album: PlannedAlbum, imagePaths: string[]): string[] {
  const [{ file, pathMetadata }] = album.tracks;
  const directories = [path.dirname(file.path).normalize('NFC'), pathMetadata.albumDirectory];
  const albumImages = imagePaths.filter((imagePath) => {
    const directory = path.dirname(imagePath);
    const isScan = SCANS_DIRECTORY.test(path.basename(directory));
    return directories.includes((isScan ? path.dirname(directory) : directory).normalize('NFC'));
  });

  const candidates = albumImages.filter((image) => !OTHER_SCAN_NAME.test(path.basename(image)));
  const namedCovers = candidates.filter((image) => COVER_NAME.test(path.basename(image)));
  return namedCovers.length > 0 ? namedCovers : candidates;
}

async function readEmbeddedCover(filePath: string): Promise<Uint8Array | undefined> {
  const { common } = await parseFile(filePath);
  const frontCover = common.picture?.find(({ type }) => type?.includes('front'));
  return (frontCover ?? selectCover(common.picture))?.data;
}

/**
 * Gives a saved album the first usable cover and returns the images that were not usable.
 * Embedded art goes first, because a directory with one cover file can hold several albums.
 */
export async function importCover(
  db: Database,
  catalogAlbumId: string,
  album: PlannedAlbum,
  imagePaths: string[],
): Promise<SkippedFile[]> {
  const audioPaths = album.tracks.slice(0, MAX_EMBEDDED_SOURCE_COUNT).map(({ file }) => file.path);
  const unusableCovers: SkippedFile[] = [];

  for (const sourcePath of [...audioPaths, ...listCoverFiles(album, imagePaths)]) {
    const readImage = audioPaths.includes(sourcePath) ? readEmbeddedCover : readFile;
    try {
      const image = await readImage(sourcePath);
      if (!image) continue;
      const artwork = await saveArtwork(db, Buffer.from(image));
      await setAlbumArtwork(db, catalogAlbumId, artwork.id);
      break;
    } catch (error) {
      if (isDatabaseUnavailable(error)) throw error;
      unusableCovers.push({ path: sourcePath, reason: describeError(error) });
    }
  }
  return unusableCovers;
}
