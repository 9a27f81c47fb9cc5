import { createHash } from 'node:crypto';
import { groupBy } from '../../group-by.ts';
import { normalizeText } from '../../text.ts';
import type { AudioFile } from './audio-file.ts';
import { isVariousArtistsAlias } from './path-metadata.ts';
import { planTrack, type PlannedTrack } from './plan-track.ts';
import type { SkippedFile } from './skipped-file.ts';
import type { Tags } from './tags.ts';

export const UNKNOWN_ARTIST = 'Unknown artist';
const VARIOUS_ARTISTS = 'Various Artists';
const COMPILATION_TITLE =
  /\b(hits|best of|anthology|collection|essential|singles|retrospective)\b/i;
const GUEST_ARTISTS = /\s+\(?(feat|ft|featuring|with)\b.*$/i;

export interface PlannedAlbum {
  importKey: string;
  title: string;
  artist: string;
  year: number | null;
  isCompilation: boolean;
  label: string | null;
  catalogNo: string | null;
  barcode: string | null;
  tracks: PlannedTrack[];
}

function listGroups<Item>(items: Item[], getKey: (item: Item) => string): Item[][] {
  return [...groupBy(items, getKey).values()];
}

function toKey(name: string | null): string {
  return normalizeText(name ?? '');
}

function findMostCommon<Value extends string | number>(values: (Value | null)[]): Value | null {
  const groups = listGroups(
    values.filter((value) => value !== null),
    (value) => toKey(String(value)),
  );
  return groups.sort((first, second) => second.length - first.length)[0]?.[0] ?? null;
}

function getMainArtist({ file, artist }: PlannedTrack): string | null {
  return file.tags.albumArtist ?? artist?.replace(GUEST_ARTISTS, '') ?? null;
}

/** Two albums with one title in one directory show as two first tracks; a compilation has one. */
function splitByArtist(tracks: PlannedTrack[]): PlannedTrack[][] {
  const byArtist = listGroups(tracks, (track) => toKey(getMainArtist(track)));
  const isFirstTrack = ({ position: { disc, side, number } }: PlannedTrack): boolean =>
    (disc ?? 1) === 1 && (side ?? 'A') === 'A' && number === 1;
  return byArtist.filter((group) => group.some(isFirstTrack)).length > 1 ? byArtist : [tracks];
}

/** The album's directory, except for a compilation, whose tracks may be filed under their artists. */
function getGroupKey({ file: { tags }, pathMetadata }: PlannedTrack): string {
  const mayBeScattered = tags.isCompilation && tags.albumTitle && !tags.albumArtist;
  return mayBeScattered ? toKey(tags.albumTitle) : pathMetadata.albumDirectory;
}

function splitGroup(tracks: PlannedTrack[]): PlannedTrack[][] {
  const untagged = tracks.filter(({ file }) => !file.tags.albumTitle);
  const tagged = tracks.filter(({ file }) => file.tags.albumTitle);
  const albums = listGroups(tagged, ({ file }) => toKey(file.tags.albumTitle)).flatMap(
    splitByArtist,
  );
  if (untagged.length === 0) return albums;

  const isOneAlbum =
    albums.length === 1 && untagged.every(({ position }) => position.number !== null);
  return isOneAlbum ? [tracks] : [...albums, untagged];
}

function chooseAlbumArtist(tracks: PlannedTrack[]): string {
  const artists = tracks.map(getMainArtist).filter((artist) => artist !== null);
  const artist =
    findMostCommon(tracks.map(({ file }) => file.tags.albumArtist)) ?? findMostCommon(artists);
  if (artist === null) return tracks[0].pathMetadata.albumArtist ?? UNKNOWN_ARTIST;

  const isTagged = tracks.some(({ file }) => file.tags.albumArtist);
  const trackCount = artists.filter((other) => toKey(other) === toKey(artist)).length;
  return isTagged || trackCount > artists.length / 2 ? artist : VARIOUS_ARTISTS;
}

function describeAlbum(tracks: PlannedTrack[]): PlannedAlbum {
  const findTag = <Name extends 'albumTitle' | 'year' | 'label' | 'catalogNo' | 'barcode'>(
    name: Name,
  ): NonNullable<Tags[Name]> | null =>
    findMostCommon(tracks.map(({ file }) => file.tags[name] ?? null));

  const [{ pathMetadata }] = tracks;
  const title = findTag('albumTitle') ?? pathMetadata.albumTitle;
  const artist = chooseAlbumArtist(tracks);
  const year = findTag('year') ?? pathMetadata.year;
  const isCompilation =
    isVariousArtistsAlias(artist) ||
    COMPILATION_TITLE.test(title) ||
    tracks.some(({ file }) => file.tags.isCompilation);

  // The year tells self-titled albums apart, but a compilation's tracks may each carry their own.
  const identity = findTag('albumTitle')
    ? [toKey(artist), toKey(title), isCompilation ? null : year]
    : [pathMetadata.albumDirectory];

  return {
    importKey: createHash('sha256').update(JSON.stringify(identity)).digest('hex'),
    title,
    artist: isVariousArtistsAlias(artist) ? VARIOUS_ARTISTS : artist,
    year,
    isCompilation,
    label: findTag('label'),
    catalogNo: findTag('catalogNo'),
    barcode: findTag('barcode'),
    tracks,
  };
}

/** Groups files into albums in playing order. Of two copies of a track it keeps the lossless one. */
export function planAlbums(
  files: AudioFile[],
  rootDirectory: string,
): { albums: PlannedAlbum[]; skippedFiles: SkippedFile[] } {
  const skippedFiles: SkippedFile[] = [];

  function removeCopies(
    tracks: PlannedTrack[],
    getKey: (track: PlannedTrack) => string,
  ): PlannedTrack[] {
    return listGroups(tracks, getKey).map((copies) => {
      const kept = copies.find(({ file }) => file.isLossless) ?? copies[0];
      for (const { file } of copies.filter((copy) => copy !== kept)) {
        skippedFiles.push({ path: file.path, reason: `duplicate of ${kept.file.path}` });
      }
      return kept;
    });
  }

  const allTracks = files.map((file) => planTrack(file, rootDirectory));
  const distinctTracks = removeCopies(allTracks, ({ file }) => file.contentHash);
  const albumParts = listGroups(distinctTracks, getGroupKey).flatMap(splitGroup).map(describeAlbum);

  const albums = listGroups(albumParts, ({ importKey }) => importKey).map((parts) => {
    const tracks = removeCopies(
      parts.flatMap((part) => part.tracks),
      ({ key }) => key,
    );
    return {
      ...parts[0],
      tracks: tracks.sort((first, second) => (first.key < second.key ? -1 : 1)),
    };
  });
  return { albums, skippedFiles };
}
