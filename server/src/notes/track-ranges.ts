import type { Tracklist } from '../albums/tracklist/parse-tracklist.ts';
import { formatTrackPosition, parsePosition } from '../albums/tracklist/position.ts';

/** Indexes into `Tracklist.groups`, by every name that a credit can use for them. */
type GroupLookup = Map<string, number[]>;

function normalizeLabel(label: string): string {
  return label
    .normalize('NFKC')
    .toUpperCase()
    .replace(/\b(?:SIDES?|TRACKS?|ONLY|ON)\b|\s|\.$/g, '');
}

function createGroupLookup({ groups }: Tracklist): GroupLookup {
  const lookup: GroupLookup = new Map();
  // Earlier naming schemes win: "2" is track 2 before it is disc 2 or the second track.
  const namingSchemes: ((group: Tracklist['groups'][number]) => (string | null | undefined)[])[] = [
    (group) => [
      ...group.rows.map((row) => row.position),
      group.position && formatTrackPosition(group.position),
      group.position?.medium === 'record' ? group.position.side : null,
    ],
    (group) => [group.trackPosition?.toString()],
    (group) => [group.position?.disc],
  ];
  for (const getLabels of namingSchemes) {
    const reservedLabels = new Set(lookup.keys());
    groups.forEach((group, index) => {
      for (const label of new Set(getLabels(group).map((text) => normalizeLabel(text ?? '')))) {
        if (label === '' || reservedLabels.has(label)) continue;
        const indexes = lookup.get(label) ?? [];
        indexes.push(index);
        lookup.set(label, indexes);
      }
    });
  }
  return lookup;
}

function findGroups(label: string, lookup: GroupLookup): number[] | undefined {
  const exactMatch = lookup.get(normalizeLabel(label));
  if (exactMatch) return exactMatch;
  // "B1a" names a part that the tracklist spells "B1.a", or does not list.
  const position = parsePosition(label.trim());
  if (!position || !/^(?:[a-z]|[ivx]+)?$/.test(position.part)) return undefined;
  return lookup.get(normalizeLabel(formatTrackPosition(position)));
}

function listIndexes(firstIndex: number, lastIndex: number): number[] {
  return Array.from({ length: lastIndex - firstIndex + 1 }, (_, offset) => firstIndex + offset);
}

function resolveRange(from: string, to: string, lookup: GroupLookup): number[] | undefined {
  // "A1 to 3" abbreviates "A1 to A3".
  const prefix = /^\s*\d+\s*$/.test(to) ? from.replace(/\d+\s*$/, '') : '';
  const firstIndex = findGroups(from, lookup)?.[0];
  const lastIndex = (findGroups(prefix + to.trim(), lookup) ?? findGroups(to, lookup))?.at(-1);
  if (firstIndex === undefined || lastIndex === undefined || lastIndex < firstIndex) {
    return undefined;
  }
  return listIndexes(firstIndex, lastIndex);
}

function resolveToken(token: string, lookup: GroupLookup, tracklist: Tracklist): number[] {
  const allIndexes = listIndexes(0, tracklist.groups.length - 1);
  if (/^\s*all(?: tracks)?\s*$/i.test(token)) return allIndexes;
  const exactMatch = lookup.get(normalizeLabel(token));
  if (exactMatch) return exactMatch;

  const openRangeStart = /^(.+) onwards?\s*$/i.exec(token)?.[1];
  if (openRangeStart) {
    const firstIndex = findGroups(openRangeStart, lookup)?.[0] ?? Infinity;
    const medium = tracklist.groups[firstIndex]?.position?.medium;
    return allIndexes.filter(
      (index) => index >= firstIndex && tracklist.groups[index]?.position?.medium === medium,
    );
  }
  // A hyphen is both a range and a disc separator ("CD1-1 - CD1-6"), so each one is tried.
  for (const pattern of [/ (?:to|thru|through|[-–—]) /gi, /[-–—~]/g]) {
    for (const separator of token.matchAll(pattern)) {
      const to = token.slice(separator.index + separator[0].length);
      const range = resolveRange(token.slice(0, separator.index), to, lookup);
      if (range) return range;
    }
  }
  return findGroups(token, lookup) ?? [];
}

/** Returns a function from a credit's `tracks` text, such as "A1, A3 to B5", to track positions. */
export function createRangeResolver(tracklist: Tracklist): (text: string) => number[] {
  const lookup = createGroupLookup(tracklist);
  const resolveList = (list: string): number[] =>
    list
      .split(/[,;&+]| and /i)
      .flatMap((token) => resolveToken(token, lookup, tracklist))
      .flatMap((index) => tracklist.groups[index]?.trackPosition ?? []);

  return (text) => {
    const [included = '', excluded = ''] = text.split(/\bexcept\b/i);
    const excludedPositions = new Set(resolveList(excluded));
    return [...new Set(resolveList(included.trim() || 'all'))]
      .filter((position) => !excludedPositions.has(position))
      .sort((a, b) => a - b);
  };
}
