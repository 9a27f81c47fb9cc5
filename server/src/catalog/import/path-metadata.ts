import path from 'node:path';
import { normalizeText } from '../../text.ts';
import {
  createPosition,
  mergePositions,
  parseDiscName,
  splitDiscSuffix,
  UNKNOWN_POSITION,
  type TrackPosition,
} from './track-position.ts';

/** What a file's name and directories say about it. Used where tags are missing. */
export interface PathMetadata {
  /** The directory of the whole album: above "CD2", and without a suffix such as "(Disc 2)". */
  albumDirectory: string;
  albumTitle: string;
  albumArtist: string | null;
  year: number | null;
  title: string;
  artist: string | null;
  position: TrackPosition;
}

const FILE_NAME_PATTERNS = [
  /^(?<disc>\d{1,2})[-.](?<number>\d{2})[ ._-]+(?<title>.+)$/, // 2-03 Title
  /^(?<side>[A-H]|AA)(?<number>\d{1,2})(?:[ ._-]+(?<title>.+))?$/i, // B2 Title
  /^(?<side>[A-H]|AA) - (?<title>.+)$/, // B - Title
  /^(?<number>\d{1,3})(?:[ .)_-]+(?<title>.+))?$/, // 03 Title
  /^.+? - (?<number>\d{2})[ .-]+(?<title>.+)$/, // Artist - Album - 03 Title
];
const YEAR_PATTERNS = [
  /\s*[([]((?:19|20)\d\d)[)\]](?: -)?/, // Title (1974)
  /(?<=^| - )((?:19|20)\d\d) - /, // 1974 - Title
];
const FORMAT_NOTE = /\s*[([][^)\]]*\b(flac|mp3|alac|aac|320|v0|24.?bit|vinyl rip)\b[^)\]]*[)\]]/gi;

/** True for the names that taggers and directories use for a compilation, such as "VA". */
export function isVariousArtistsAlias(artist: string | null): boolean {
  return /^(various( artists)?|va|v a|compilations?)$/.test(normalizeText(artist ?? ''));
}

function splitArtist(name: string): { artist: string | null; title: string } {
  const [, artist = null, title = name] = /^(.+?) - (.+)$/.exec(name) ?? [];
  return { artist, title };
}

function parseAlbumName(name: string): {
  artist: string | null;
  title: string;
  year: number | null;
} {
  const plainName = name.replaceAll(FORMAT_NOTE, '');
  const yearMatch = YEAR_PATTERNS.map((pattern) => pattern.exec(plainName)).find(Boolean);
  const nameWithoutYear = yearMatch ? plainName.replace(yearMatch[0], '') : plainName;
  return { ...splitArtist(nameWithoutYear.trim() || name), year: Number(yearMatch?.[1]) || null };
}

function findAlbumDirectory(directory: string): {
  albumDirectory: string;
  position: TrackPosition;
} {
  const name = path.basename(directory);
  const discPosition = parseDiscName(name);
  if (discPosition) {
    const parent = findAlbumDirectory(path.dirname(directory));
    return { ...parent, position: mergePositions(discPosition, parent.position) };
  }
  const { title, position } = splitDiscSuffix(name);
  return { albumDirectory: path.join(path.dirname(directory), title), position };
}

export function parsePath(filePath: string, rootDirectory: string): PathMetadata {
  // macOS stores names decomposed (NFD), while tags and Discogs use NFC.
  const { dir, name } = path.parse(filePath.normalize('NFC'));
  const { albumDirectory, position: discPosition } = findAlbumDirectory(dir);
  const album = parseAlbumName(path.basename(albumDirectory));

  const parentDirectory = path.dirname(albumDirectory);
  const isParentInLibrary = parentDirectory.length > rootDirectory.normalize('NFC').length;
  const albumArtist = album.artist ?? (isParentInLibrary ? path.basename(parentDirectory) : null);

  const groups = FILE_NAME_PATTERNS.map((pattern) => pattern.exec(name)).find(Boolean)?.groups;
  const fullTitle = groups?.title?.replaceAll('_', ' ') ?? name;
  const track = splitArtist(fullTitle);
  // Under a known artist, "Title - Live" is a title with a qualifier.
  const hasArtistPrefix =
    !albumArtist || isVariousArtistsAlias(albumArtist) || track.artist === albumArtist;

  return {
    albumDirectory,
    albumTitle: album.title,
    albumArtist,
    year: album.year,
    title: hasArtistPrefix ? track.title : fullTitle,
    artist: hasArtistPrefix ? track.artist : null,
    position: mergePositions(groups ? createPosition(groups) : UNKNOWN_POSITION, discPosition),
  };
}
