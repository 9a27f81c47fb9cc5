import type { DiscogsSubTrack, DiscogsTrack } from '../../upstream/discogs-schemas.ts';
import { parseDuration, sumDurations } from './duration.ts';
import {
  createPositionNormalizer,
  formatTrackPosition,
  isSideTitle,
  parsePosition,
  parseRomanNumeral,
  type Position,
} from './position.ts';

/** The tracklist rows that make one track. */
export interface RowGroup {
  position: Position | null;
  title: string;
  durationMs: number | null;
  /** An untimed track's share of a duration that covers several rows. */
  durationHintMs: number | null;
  /** Most specific first: the track's rows, then its index row, then its heading. */
  rows: DiscogsSubTrack[];
}

interface Row {
  source: DiscogsSubTrack;
  position: Position | null;
  durationMs: number | null;
}

/** "B.1" or "B.II". */
const DOTTED_SIDE_PATTERN = /^[A-Z]+\.(\d+|[IVX]+)$/;

function isPartOfSameTrack(previous: Position | null, position: Position | null): boolean {
  if (!previous || !position?.part) return false;
  return formatTrackPosition(previous) === formatTrackPosition(position);
}

function clusterParts(rows: Row[]): Row[][] {
  const clusters: Row[][] = [];
  for (const row of rows) {
    const cluster = clusters.at(-1);
    if (cluster && isPartOfSameTrack(cluster[0]?.position ?? null, row.position)) cluster.push(row);
    else clusters.push([row]);
  }
  return clusters;
}

/** True for "c1" within "c" and "1.2" within "1"; false for "10" and "1". */
function isNestedPart(part: string, outerPart: string): boolean {
  if (outerPart === '' || part === outerPart || !part.startsWith(outerPart)) return false;
  return !/^(?:\d\d|[a-z][a-z])/.test(part.slice(outerPart.length - 1));
}

function sumParts(parts: Row[]): Pick<RowGroup, 'durationMs' | 'durationHintMs'> {
  const contains = (outer: Row, inner: Row): boolean =>
    isNestedPart(inner.position?.part ?? '', outer.position?.part ?? '');
  const countedParts = parts.filter(
    (part) =>
      !parts.some((other) => other.durationMs !== null && contains(other, part)) &&
      (part.durationMs !== null || !parts.some((other) => contains(part, other))),
  );
  const timedParts = countedParts.filter((part) => part.durationMs !== null);
  if (timedParts.length === 0) return { durationMs: null, durationHintMs: null };

  const totalMs = sumDurations(timedParts);
  // A medley's total is customarily printed on its first part alone.
  const isTotalOnFirstPart = timedParts.length === 1 && timedParts[0] === parts[0];
  if (timedParts.length === countedParts.length || isTotalOnFirstPart) {
    return { durationMs: totalMs, durationHintMs: null };
  }
  const durationHintMs = Math.round((totalMs / timedParts.length) * countedParts.length);
  return { durationMs: null, durationHintMs };
}

function mergeRows(parent: Row | undefined, parts: Row[], position: Position | null): RowGroup {
  return {
    position,
    title: parent?.source.title || parts.map((part) => part.source.title).join(' / '),
    ...(parent?.durationMs
      ? { durationMs: parent.durationMs, durationHintMs: null }
      : sumParts(parts)),
    rows: [...parts, ...(parent ? [parent] : [])].map((row) => row.source),
  };
}

function mergeCluster(cluster: Row[]): RowGroup {
  const [first, ...rest] = cluster;
  const position = first?.position ?? null;
  return position?.part
    ? mergeRows(undefined, cluster, position)
    : mergeRows(first, rest, position);
}

/** Movements numbered "I, II", "a, b" or, on a lettered record, "1, 2" are parts of their index row. */
function hasOwnPosition(child: Row, siblings: Row[], isSidedList: boolean): boolean {
  if (!child.position) return false;
  const isMovementList =
    siblings.length > 1 &&
    siblings.every(({ source }) => parseRomanNumeral(source.position.replace(/\.$/, '')));
  const isPlainNumber = child.position.medium === 'unknown' && child.position.disc === '';
  return !isMovementList && !(isSidedList && isPlainNumber);
}

function groupIndexRow(indexRow: Row, children: Row[], isSidedList: boolean): RowGroup[] {
  if (!children.some((child) => hasOwnPosition(child, children, isSidedList))) {
    return [mergeRows(indexRow, children, indexRow.position)];
  }
  const clusters = clusterParts(children);
  if (clusters.length === 1 && children.some((child) => child.position?.part)) {
    return [mergeRows(indexRow, children, children[0]?.position ?? null)];
  }
  const groups = clusters.map(mergeCluster);
  const untimedCount = groups.filter((group) => group.durationMs === null).length;
  const remainingMs = (indexRow.durationMs ?? 0) - sumDurations(groups);
  const shareMs =
    untimedCount > 0 && remainingMs > 0 ? Math.round(remainingMs / untimedCount) : null;
  return groups.map((group) => ({
    ...group,
    durationMs: group.durationMs ?? (groups.length === 1 ? indexRow.durationMs : null),
    durationHintMs: group.durationHintMs ?? shareMs,
    rows: [...group.rows, indexRow.source],
  }));
}

/** Under an index row "B.1" is a part of side B, unless the other tracks are numbered that way too. */
function markDottedPart(child: Row, hasDottedTracks: boolean): Row {
  const part = DOTTED_SIDE_PATTERN.exec(child.source.position)?.[1];
  if (!part || !child.position || hasDottedTracks) return child;
  return { ...child, position: { ...child.position, number: null, part: part.toLowerCase() } };
}

/** Takes a row without children. Old responses have no `type_`, and old entries type a heading as a track. */
function isHeading(row: DiscogsSubTrack, hasPositions: boolean): boolean {
  if (row.type_ === 'heading') return true;
  if (row.position || row.duration) return false;
  return row.type_ === 'track' ? isSideTitle(row.title) : hasPositions;
}

/** Turns a Discogs tracklist into one group for each track, on every medium. */
export function groupRows(tracklist: DiscogsTrack[]): RowGroup[] {
  const positions = tracklist.map((row) => row.position).filter(Boolean);
  const childPositions = tracklist.flatMap((row) => row.sub_tracks.map((child) => child.position));
  // Children alone reveal no scheme: "I, II" or "1.1, 1.2" are then the parts of their index row.
  const normalizePosition = createPositionNormalizer(
    positions.length > 1 ? [...positions, ...childPositions] : [],
  );
  const parseRow = (source: DiscogsSubTrack): Row => ({
    source,
    position: parsePosition(normalizePosition(source.position)),
    durationMs: parseDuration(source.duration),
  });
  const isSidedList = tracklist.some((row) => parseRow(row).position?.side);
  const hasDottedTracks = positions.some((position) => DOTTED_SIDE_PATTERN.test(position));

  const groups: RowGroup[] = [];
  let headingRows: DiscogsSubTrack[] = [];
  let flatRows: Row[] = [];
  const appendGroups = (newGroups: RowGroup[]): void => {
    groups.push(...newGroups.map((group) => ({ ...group, rows: [...group.rows, ...headingRows] })));
  };
  const flushFlatRows = (): void => {
    appendGroups(clusterParts(flatRows).map(mergeCluster));
    flatRows = [];
  };

  for (const row of tracklist) {
    if (row.sub_tracks.length > 0) {
      flushFlatRows();
      const children = row.sub_tracks
        .filter((child) => child.type_ !== 'heading')
        .map((child) => markDottedPart(parseRow(child), hasDottedTracks));
      appendGroups(groupIndexRow(parseRow(row), children, isSidedList));
    } else if (isHeading(row, positions.length > 0)) {
      flushFlatRows();
      headingRows = [row];
    } else {
      flatRows.push(parseRow(row));
    }
  }
  flushFlatRows();
  return groups;
}
