import { availableParallelism } from 'node:os';
import pLimit from 'p-limit';
import pMap, { pMapSkip } from 'p-map';
import type { Context } from '../../context.ts';
import { compactIndex } from '../../recognition/index.ts';
import { readAudioFile } from './audio-file.ts';
import { createFingerprintPool } from './fingerprint-pool.ts';
import { importAlbum, type AlbumImporter, type FileOutcome } from './import-album.ts';
import { importCover } from './import-cover.ts';
import { withImportLock } from './import-lock.ts';
import { linkAlbum } from './link-album.ts';
import { planAlbums, type PlannedAlbum } from './plan-albums.ts';
import type { SavedAlbum } from './repository.ts';
import { scanDirectory } from './scan-directory.ts';
import { describeError, type SkippedFile } from './skipped-file.ts';

const TAG_READ_CONCURRENCY = 8;

export interface ImportProgress {
  phase: 'waiting' | 'reading' | 'fingerprinting' | 'compacting' | 'linking';
  doneCount: number;
  totalCount: number;
}

export interface ImportOptions {
  /** Defaults to the number of cores. */
  threadCount?: number;
  onProgress?(progress: ImportProgress): void;
  /** Called as each file is skipped, so that an interrupted run has named those that it met. */
  onSkip?(file: SkippedFile): void;
}

export interface ImportReport {
  albumCount: number;
  trackCounts: Record<'added' | 'updated' | 'unchanged', number>;
  skippedFiles: SkippedFile[];
  unusableCovers: SkippedFile[];
  unlinkedAlbums: { artist: string; title: string; reason: string }[];
}

interface ImportRun {
  context: Context;
  options: ImportOptions;
  report: ImportReport;
}

interface ImportedAlbum {
  planned: PlannedAlbum;
  saved: SavedAlbum;
}

/** Reports the start of a phase and returns the function that counts one item as done. */
function startPhase(
  { options }: ImportRun,
  phase: ImportProgress['phase'],
  totalCount = 0,
): () => void {
  let doneCount = 0;
  options.onProgress?.({ phase, doneCount, totalCount });
  return () => {
    doneCount += 1;
    options.onProgress?.({ phase, doneCount, totalCount });
  };
}

function skipFile({ options, report }: ImportRun, { path, reason }: SkippedFile): void {
  report.skippedFiles.push({ path, reason });
  options.onSkip?.({ path, reason });
}

async function readAlbums(
  run: ImportRun,
  directory: string,
  audioPaths: string[],
): Promise<PlannedAlbum[]> {
  const countFile = startPhase(run, 'reading', audioPaths.length);
  const files = await pMap(
    audioPaths,
    async (path) => {
      try {
        return await readAudioFile(path);
      } catch (error) {
        skipFile(run, { path, reason: `unreadable as audio (${describeError(error)})` });
        return pMapSkip;
      } finally {
        countFile();
      }
    },
    { concurrency: TAG_READ_CONCURRENCY },
  );

  const { albums, skippedFiles } = planAlbums(files, directory);
  for (const file of skippedFiles) skipFile(run, file);
  return albums;
}

async function importAlbums(
  run: ImportRun,
  albums: PlannedAlbum[],
  imagePaths: string[],
): Promise<ImportedAlbum[]> {
  const { db } = run.context;
  const threadCount = run.options.threadCount ?? availableParallelism();
  const contentHashes = new Set(
    albums.flatMap(({ tracks }) => tracks.map(({ file }) => file.contentHash)),
  );
  const onFileRead = startPhase(run, 'fingerprinting', contentHashes.size);

  function onFileDone(outcome: FileOutcome): void {
    if (outcome.status === 'skipped') skipFile(run, outcome);
    else run.report.trackCounts[outcome.status] += 1;
  }

  const pool = createFingerprintPool(threadCount);
  const importer: AlbumImporter = {
    db,
    pool,
    limitWrites: pLimit(1),
    contentHashes,
    onFileRead,
    onFileDone,
  };
  try {
    return await pMap(
      albums,
      async (planned) => {
        const saved = await importAlbum(importer, planned);
        if (saved && !saved.artworkId) {
          run.report.unusableCovers.push(...(await importCover(db, saved.id, planned, imagePaths)));
        }
        return saved ? { planned, saved } : pMapSkip;
      },
      // One album more than threads keeps every thread busy while an album is saved.
      { concurrency: threadCount + 1 },
    );
  } finally {
    await pool.destroy();
  }
}

async function linkAlbums(run: ImportRun, albums: ImportedAlbum[]): Promise<void> {
  const unlinkedAlbums = albums.filter(({ saved }) => saved.discogsReleaseId === null);
  const countAlbum = startPhase(run, 'linking', unlinkedAlbums.length);
  for (const { planned, saved } of unlinkedAlbums) {
    const result = await linkAlbum(run.context, saved.id, planned);
    if (!result.isLinked) {
      run.report.unlinkedAlbums.push({
        artist: planned.artist,
        title: planned.title,
        reason: result.reason,
      });
    }
    countAlbum();
  }
}

/** Adds the audio files below the absolute path `directory` to the public catalog. Safe to repeat. */
export function importLibrary(
  context: Context,
  directory: string,
  options: ImportOptions = {},
): Promise<ImportReport> {
  const report: ImportReport = {
    albumCount: 0,
    trackCounts: { added: 0, updated: 0, unchanged: 0 },
    skippedFiles: [],
    unusableCovers: [],
    unlinkedAlbums: [],
  };
  const run = { context, options, report };

  return withImportLock(
    context.config.databaseUrl,
    () => startPhase(run, 'waiting'),
    async () => {
      const { audioPaths, imagePaths, skippedFiles } = await scanDirectory(directory);
      for (const file of skippedFiles) skipFile(run, file);

      const albums = await importAlbums(
        run,
        await readAlbums(run, directory, audioPaths),
        imagePaths,
      );
      report.albumCount = albums.length;

      startPhase(run, 'compacting');
      await compactIndex(context.db);
      await linkAlbums(run, albums);
      return report;
    },
  );
}
