import { opendir } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { loadConfig } from '../../config.ts';
import { createContext } from '../../context.ts';
import { migrateToLatest } from '../../db/migrate.ts';
import { runMain, UsageError } from '../../process.ts';
import { createConsoleReporter } from './console-reporter.ts';
import { importLibrary } from './import-library.ts';
import { describeError } from './skipped-file.ts';

const USAGE = 'Usage: npm --prefix server run catalog:import -- <directory> [--threads <count>]';

const threadCountSchema = z.coerce.number().int().min(1).max(256).optional();

async function readArguments(): Promise<{ directory: string; threadCount: number | undefined }> {
  try {
    const { positionals, values } = parseArgs({
      allowPositionals: true,
      options: { threads: { type: 'string' } },
    });
    if (positionals.length !== 1) throw new Error('Expected one directory.');
    const threads = threadCountSchema.safeParse(values.threads);
    if (!threads.success) throw new Error('--threads must be an integer from 1 to 256.');

    // npm runs a script in the package's directory and keeps the caller's in INIT_CWD.
    const directory = path.resolve(process.env.INIT_CWD ?? '.', positionals[0]);
    await (await opendir(directory)).close();
    return { directory, threadCount: threads.data };
  } catch (error) {
    throw new UsageError(`${describeError(error)}\n${USAGE}`);
  }
}

await runMain(async () => {
  const { directory, threadCount } = await readArguments();
  const context = createContext(loadConfig({ LOG_LEVEL: 'warn', ...process.env }));
  await migrateToLatest(context);

  const { onProgress, onSkip, printReport } = createConsoleReporter(directory, process.stdout);
  const report = await importLibrary(context, directory, { threadCount, onProgress, onSkip });
  printReport(report);
  await context.lifecycle.shutdown();

  if (report.albumCount === 0) throw new UsageError(`No usable audio files are in ${directory}.`);
});
