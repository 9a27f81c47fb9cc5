import type { IAudioMetadata } from 'music-metadata';
import {
  createPosition,
  mergePositions,
  parseDiscName,
  parseDiscTag,
  parseTrackTag,
  splitDiscSuffix,
  UNKNOWN_POSITION,
  type TrackPosition,
} from './track-position.ts';

export interface Tags {
  title: string | null;
  artist: string | null;
  albumTitle: string | null;
  albumArtist: string | null;
  year: number | null;
  isCompilation: boolean;
  label: string | null;
  catalogNo: string | null;
  barcode: string | null;
  isrc: string | null;
  position: TrackPosition;
}

const MAX_TEXT_LENGTH = 300;
const PLACEHOLDER = /^\[?unknown( album| artist| title)\]?$/i;

// music-metadata turns track and disc tags into numbers, which loses "B2". These are the raw names.
const VINYL_TRACK_TAG = /(^|:)(vinyl_?track|discogs_position)$/i;
const TRACK_TAG = /(^|:)(tracknumber|track|trck|trk|itrk|iprt|trkn)$/i;
const DISC_TAG = /(^|:)(discnumber|disc|disk|tpos|tpa)$/i;
const SIDE_TAG = /(^|:)(vinyl_?)?side$/i;

function cleanText(value: string | undefined): string | null {
  const text = (value ?? '')
    .normalize('NFC')
    .replaceAll(/[\p{Cc}\p{Cs}]+/gu, ' ')
    .trim();
  return text && !PLACEHOLDER.test(text) ? [...text].slice(0, MAX_TEXT_LENGTH).join('') : null;
}

function findRawTag({ native }: IAudioMetadata, idPattern: RegExp): string {
  const tag = Object.values(native)
    .flat()
    .find(({ id }) => idPattern.test(id));
  return String(tag?.value ?? '');
}

function readPosition(metadata: IAudioMetadata): TrackPosition {
  const sideTag = /^(?:side\s*)?(?<side>[a-z]{1,2}|\d)$/i.exec(findRawTag(metadata, SIDE_TAG));
  return mergePositions(
    parseTrackTag(findRawTag(metadata, VINYL_TRACK_TAG)),
    parseTrackTag(findRawTag(metadata, TRACK_TAG)),
    createPosition(sideTag?.groups),
    parseDiscTag(findRawTag(metadata, DISC_TAG)),
    parseDiscName(metadata.common.discSubtitle?.[0] ?? '') ?? UNKNOWN_POSITION,
  );
}

export function readTags(metadata: IAudioMetadata): Tags {
  const { common } = metadata;
  const album = splitDiscSuffix(cleanText(common.album) ?? '');
  const years = [common.originalYear, parseInt(common.originalDate ?? ''), common.year];

  return {
    title: cleanText(common.title),
    artist: cleanText(common.artist),
    albumTitle: album.title || null,
    albumArtist: cleanText(common.albumArtist),
    year: years.find((year) => year && year >= 1860 && year <= 2200) ?? null,
    isCompilation:
      [true, 1, '1'].includes(common.compilation ?? false) ||
      /compilation/i.test(common.releaseType?.join() ?? ''),
    label: cleanText(common.labels?.[0]),
    catalogNo: cleanText(common.catalogNumber?.[0]),
    barcode: cleanText(common.barcode),
    isrc: cleanText(common.isrcs?.[0]),
    // "Title (Disc 2)" is often tagged as disc 1 of 1, so the title's disc goes first.
    position: mergePositions(album.position, readPosition(metadata)),
  };
}
