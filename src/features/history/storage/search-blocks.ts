import type { PageKey, PlayRow, RowQuery } from './history-storage';

/**
 * IndexedDB has no substring query, and reading every row takes a second at 50,000 plays. A search
 * block is one string with a line for each play of a period, which loads far faster.
 */
export type SearchBlock = string;

const BLOCK_DURATION_MS = 14 * 24 * 60 * 60_000;

export function compareNewestFirst(first: PageKey, second: PageKey): number {
  if (first.id === second.id) return second.playedAt - first.playedAt;
  return second.playedAt - first.playedAt || (first.id < second.id ? 1 : -1);
}

/** No search term contains white space, so replacing it changes no result. */
function formatLine({ playedAt, id, searchText }: PlayRow): string {
  return `${playedAt}\t${id}\t${searchText.replace(/\s/g, ' ')}`;
}

function groupLinesByBlock(rows: PlayRow[]): Map<number, Set<string>> {
  const linesByKey = new Map<number, Set<string>>();
  for (const row of rows) {
    if (row.playedAt === null) continue;
    const key = Math.floor(row.playedAt / BLOCK_DURATION_MS);
    linesByKey.set(key, (linesByKey.get(key) ?? new Set<string>()).add(formatLine(row)));
  }
  return linesByKey;
}

/** Returns the remaining parts of `block`. A first sync only adds lines, and need not split it. */
function removeLines(block: SearchBlock | undefined, lines: Set<string>): string[] {
  if (!block) return [];
  return lines.size === 0 ? [block] : block.split('\n').filter((line) => !lines.has(line));
}

interface BlockEdit {
  key: number;
  apply(block: SearchBlock | undefined): SearchBlock;
}

/** The edits that replace `oldRows` with `newRows`. A block whose lines stay the same gets none. */
export function listBlockEdits(oldRows: PlayRow[], newRows: PlayRow[]): BlockEdit[] {
  const oldLinesByKey = groupLinesByBlock(oldRows);
  const newLinesByKey = groupLinesByBlock(newRows);
  return [...new Set([...oldLinesByKey.keys(), ...newLinesByKey.keys()])].flatMap((key) => {
    const oldLines = oldLinesByKey.get(key) ?? new Set<string>();
    const newLines = [...(newLinesByKey.get(key) ?? [])];
    if (newLines.length === oldLines.size && newLines.every((line) => oldLines.has(line)))
      return [];
    const apply: BlockEdit['apply'] = (block) =>
      [...removeLines(block, oldLines), ...newLines].join('\n');
    return [{ key, apply }];
  });
}

function searchBlock(block: SearchBlock, terms: string[]): PageKey[] {
  const hasTerms = (text: string): boolean => terms.every((term) => text.includes(term));
  if (!hasTerms(block)) return [];
  return block
    .split('\n')
    .filter(hasTerms)
    .flatMap((line) => {
      const [playedAt, id, searchText] = line.split('\t');
      return hasTerms(searchText) ? [{ playedAt: Number(playedAt), id }] : [];
    })
    .sort(compareNewestFirst);
}

/** Returns the keys of one page of matches. `blocks` must be sorted newest first. */
export function searchBlocks(blocks: SearchBlock[], { terms, after, limit }: RowQuery): PageKey[] {
  const matches: PageKey[] = [];
  for (const block of blocks) {
    if (matches.length >= limit) break;
    for (const key of searchBlock(block, terms)) {
      if (after === null || compareNewestFirst(key, after) > 0) matches.push(key);
    }
  }
  return matches.slice(0, limit);
}
