import { format } from 'date-fns';
import Papa from 'papaparse';

import type { History } from './create-history';
import type { Play } from './play';
import type { PageKey } from './storage/history-storage';

const PAGE_SIZE = 2000;
const HEADER = ['Played at', 'Track', 'Artist', 'Album', 'Mode'];
// Without it Excel reads the file in the system's legacy encoding.
const BYTE_ORDER_MARK = '\uFEFF';
// papaparse's own pattern misses a formula after a space, and one that contains a line break.
const FORMULA_START = /^(\s*[=+\-@＝＋－＠]|[\t\r])/;

function toCells({ playedAt, trackTitle, artist, albumTitle, mode }: Play): string[] {
  return [format(playedAt, 'yyyy-MM-dd HH:mm:ss'), trackTitle, artist, albumTitle, mode];
}

/** Lists every play, newest first and in local time. No cell runs as a spreadsheet formula. */
export async function createHistoryCsv(history: Pick<History, 'listPlays'>): Promise<string> {
  const rows = [HEADER];
  let after: PageKey | null = null;
  do {
    const page = await history.listPlays({ after, limit: PAGE_SIZE });
    rows.push(...page.plays.map(toCells));
    after = page.nextKey;
  } while (after !== null);
  // Quoting every cell keeps a semicolon from starting a new one in locales that split on it.
  return BYTE_ORDER_MARK + Papa.unparse(rows, { quotes: true, escapeFormulae: FORMULA_START });
}
