import path from 'node:path';
import type { ImportOptions, ImportProgress, ImportReport } from './import-library.ts';

const TERMINAL_INTERVAL_MS = 100;
const LOG_INTERVAL_MS = 2000;
const CLEAR_LINE = '\r\x1b[K';

const PHASE_LABELS: Record<ImportProgress['phase'], string> = {
  waiting: 'Waiting for another import to finish',
  reading: 'Reading tags',
  fingerprinting: 'Fingerprinting',
  compacting: 'Compacting the index',
  linking: 'Linking albums to Discogs',
};

interface ConsoleReporter extends Pick<ImportOptions, 'onProgress' | 'onSkip'> {
  printReport(report: ImportReport): void;
}

function formatDuration(durationMs: number): string {
  const seconds = Math.ceil(durationMs / 1000);
  return seconds < 120 ? `${seconds} s` : `${Math.round(seconds / 60)} min`;
}

function formatProgress(
  { phase, doneCount, totalCount }: ImportProgress,
  elapsedMs: number,
): string {
  if (totalCount === 0) return PHASE_LABELS[phase];
  const percentage = Math.floor((100 * doneCount) / totalCount);
  return `${PHASE_LABELS[phase]}: ${doneCount}/${totalCount} (${percentage}%), ${formatDuration(elapsedMs)} elapsed`;
}

/** Prints progress on one line in a terminal, and as a line every few seconds in a log. */
export function createConsoleReporter(
  directory: string,
  output: NodeJS.WriteStream,
): ConsoleReporter {
  const startedAt = Date.now();
  let printedAt = 0;

  function printLine(line: string): void {
    output.write(`${output.isTTY ? CLEAR_LINE : ''}${line}\n`);
  }

  return {
    onProgress(progress) {
      const now = Date.now();
      const isBoundary = progress.doneCount === 0 || progress.doneCount === progress.totalCount;
      const intervalMs = output.isTTY ? TERMINAL_INTERVAL_MS : LOG_INTERVAL_MS;
      if (!isBoundary && now - printedAt < intervalMs) return;

      printedAt = now;
      const line = formatProgress(progress, now - startedAt);
      output.write(output.isTTY ? `${CLEAR_LINE}${line}` : `${line}\n`);
    },

    onSkip: (file) => printLine(`Skipped ${path.relative(directory, file.path)}: ${file.reason}`),

    printReport({ albumCount, trackCounts, skippedFiles, unusableCovers, unlinkedAlbums }) {
      for (const cover of unusableCovers) {
        printLine(`Cover not used, ${path.relative(directory, cover.path)}: ${cover.reason}`);
      }
      for (const { artist, title, reason } of unlinkedAlbums) {
        printLine(`Not linked to Discogs, ${artist} - ${title}: ${reason}`);
      }
      const { added, updated, unchanged } = trackCounts;
      printLine(
        `Finished in ${formatDuration(Date.now() - startedAt)}. Albums: ${albumCount}. ` +
          `Tracks: ${added} added, ${updated} updated, ${unchanged} unchanged. ` +
          `Files skipped: ${skippedFiles.length}.`,
      );
    },
  };
}
