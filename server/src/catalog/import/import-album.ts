import type { LimitFunction } from 'p-limit';
import type { Database } from '../../db/database.ts';
import { FINGERPRINT_VERSION } from '../../fingerprint.ts';
import type { FingerprintPool } from './fingerprint-pool.ts';
import type { TrackAudio } from './fingerprint-worker.ts';
import type { PlannedAlbum } from './plan-albums.ts';
import type { PlannedTrack } from './plan-track.ts';
import { saveTracks, type SavedAlbum, type TrackUpdate } from './repository.ts';
import { describeError } from './skipped-file.ts';
import { findReplacedTrack, loadStoredTracks, type StoredTrack } from './stored-tracks.ts';

/** An interrupted run loses at most this many fingerprints of an album. */
const BATCH_TRACK_COUNT = 24;

export type FileOutcome =
  | { status: 'added' | 'updated' | 'unchanged'; path: string }
  | { status: 'skipped'; path: string; reason: string };

export interface AlbumImporter {
  db: Database;
  pool: FingerprintPool;
  /** Runs one write at a time, since albums share recordings and can take over each other's tracks. */
  limitWrites: LimitFunction;
  /** The content hashes of all files in this run. */
  contentHashes: Set<string>;
  /** Called when a file's fingerprint is ready or has failed, ahead of the save of its batch. */
  onFileRead(): void;
  onFileDone(outcome: FileOutcome): void;
}

interface DecodedTrack {
  track: PlannedTrack;
  /** Null when the stored fingerprint is still valid. */
  audio: TrackAudio | null;
}

function findStoredFile(storedTracks: StoredTrack[], track: PlannedTrack): StoredTrack | undefined {
  return storedTracks.find(({ contentHash }) => contentHash === track.file.contentHash);
}

async function decodeTracks(
  importer: AlbumImporter,
  tracks: PlannedTrack[],
  storedTracks: StoredTrack[],
): Promise<DecodedTrack[]> {
  const decodedTracks = tracks.map(async (track): Promise<DecodedTrack[]> => {
    const isStored =
      findStoredFile(storedTracks, track)?.fingerprintVersion === FINGERPRINT_VERSION;
    try {
      return [{ track, audio: isStored ? null : await importer.pool.run(track.file) }];
    } catch (error) {
      importer.onFileDone({
        status: 'skipped',
        path: track.file.path,
        reason: describeError(error),
      });
      return [];
    } finally {
      importer.onFileRead();
    }
  });
  return (await Promise.all(decodedTracks)).flat();
}

/** Pairs each track with the stored row that it updates. No row is paired twice. */
function createUpdates(
  importer: AlbumImporter,
  album: PlannedAlbum,
  decodedTracks: DecodedTrack[],
  storedTracks: StoredTrack[],
): TrackUpdate[] {
  let candidates = storedTracks.filter(
    ({ contentHash }) => !importer.contentHashes.has(contentHash),
  );

  return decodedTracks.flatMap(({ track, audio }): TrackUpdate[] => {
    const sameFile = findStoredFile(storedTracks, track);
    if (sameFile) return [{ track, stored: sameFile, audio: audio ?? sameFile }];
    if (!audio) return [];

    const stored = findReplacedTrack(candidates, album, track, audio.audioHash);
    candidates = candidates.filter((candidate) => candidate !== stored);
    return [{ track, stored, audio }];
  });
}

/** The stored album that `album` continues under a new key, because it was retagged or moved. */
function findRenamedAlbumId(
  album: PlannedAlbum,
  updates: TrackUpdate[],
  storedTracks: StoredTrack[],
): string | undefined {
  if (storedTracks.some(({ importKey }) => importKey === album.importKey)) return undefined;

  const isTakenOver = (row: StoredTrack): boolean =>
    updates.some(({ stored }) => stored === row) ||
    album.tracks.some(({ file }) => file.contentHash === row.contentHash);
  const previousAlbumId = updates.find(({ stored }) => stored)?.stored?.albumId;
  const previousTracks = storedTracks.filter(({ albumId }) => albumId === previousAlbumId);
  return previousTracks.every(isTakenOver) ? previousAlbumId : undefined;
}

function describeOutcome({ track: { file }, stored, audio }: TrackUpdate): FileOutcome {
  if (!stored) return { status: 'added', path: file.path };
  const isUnchanged = audio === stored && stored.path === file.path;
  return { status: isUnchanged ? 'unchanged' : 'updated', path: file.path };
}

/** Fingerprints and saves an album's files. Returns null when none of them holds usable audio. */
export async function importAlbum(
  importer: AlbumImporter,
  album: PlannedAlbum,
): Promise<SavedAlbum | null> {
  const { db } = importer;
  const initialTracks = await loadStoredTracks(db, album);
  let savedAlbum: SavedAlbum | null = null;

  for (let start = 0; start < album.tracks.length; start += BATCH_TRACK_COUNT) {
    const batch = album.tracks.slice(start, start + BATCH_TRACK_COUNT);
    const decodedTracks = await decodeTracks(importer, batch, initialTracks);
    if (decodedTracks.length === 0) continue;

    savedAlbum = await importer.limitWrites(async () => {
      // Other albums were saved during decoding, so the rows are read again.
      const storedTracks = await loadStoredTracks(db, album);
      const updates = createUpdates(importer, album, decodedTracks, storedTracks);
      const renamedAlbumId = findRenamedAlbumId(album, updates, storedTracks);
      const saved = await saveTracks(db, album, updates, renamedAlbumId);
      for (const update of updates) importer.onFileDone(describeOutcome(update));
      return saved;
    });
  }
  return savedAlbum;
}
