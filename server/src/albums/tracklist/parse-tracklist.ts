import type { DiscogsTrack } from '../../upstream/discogs-schemas.ts';
import { formatArtists } from '../names.ts';
import { groupRows, type RowGroup } from './group-rows.ts';
import { formatTrackPosition, type Position } from './position.ts';

/** A track before its duration is resolved and its side is laid out. */
export interface ListedTrack {
  position: number;
  positionLabel: string;
  title: string;
  artist: string;
  /** Null when the tracklist prints no sides. */
  sideLabel: string | null;
  disc: string;
  durationMs: number | null;
  durationHintMs: number | null;
  isrc: string | null;
}

export interface Tracklist {
  tracks: ListedTrack[];
  /** Every group in printed order. `trackPosition` is null on a bundled CD or DVD. */
  groups: (RowGroup & { trackPosition: number | null })[];
}

interface PlacedGroup {
  group: RowGroup;
  /** The group's own position or, for a hidden track, its neighbour's. */
  location: Position | null;
}

const PLAYABLE_RULES_BEST_FIRST: ((location: Position | null) => boolean)[] = [
  (location) => location?.medium === 'record' && location.side !== null,
  (location) => location?.medium === 'record',
  (location) => location?.medium !== 'video',
];

function placeGroups(groups: RowGroup[]): PlacedGroup[] {
  let location = groups.find((group) => group.position)?.position ?? null;
  return groups.map((group) => {
    location = group.position ?? location;
    return { group, location };
  });
}

function selectPlayable(placedGroups: PlacedGroup[]): PlacedGroup[] {
  // A word such as "Hidden" in a numbered list is not a side: a record starts with one.
  const isNumberedWithStrayWords =
    placedGroups[0]?.location?.medium === 'unknown' &&
    placedGroups.every(({ location }) => !location?.side || location.side.length > 2);
  if (isNumberedWithStrayWords) {
    return placedGroups
      .filter(({ location }) => location?.medium !== 'video')
      .map(({ group, location }) => ({ group, location: location && { ...location, side: null } }));
  }
  for (const isPlayable of PLAYABLE_RULES_BEST_FIRST) {
    const playable = placedGroups.filter(({ location }) => isPlayable(location));
    if (playable.length > 0) return playable;
  }
  return placedGroups;
}

/** Labels each group's side. A box set whose second disc restarts at A1 gets "A (2)". */
function labelSides(placedGroups: PlacedGroup[]): (string | null)[] {
  if (placedGroups.some(({ location }) => !location?.side)) return placedGroups.map(() => null);
  const sides = new Map<string, { useCount: number; numbers: Set<number | null> }>();
  let previousSide = '';
  return placedGroups.map(({ location }) => {
    const label = location?.side ?? '';
    const number = location?.number ?? null;
    const side = sides.get(label) ?? { useCount: 1, numbers: new Set() };
    if (label !== previousSide && side.numbers.has(number)) {
      side.useCount += 1;
      side.numbers.clear();
    }
    side.numbers.add(number);
    sides.set(label, side);
    previousSide = label;
    return side.useCount > 1 ? `${label} (${side.useCount})` : label;
  });
}

/** Lists the tracks that play on the record, side by side. */
export function parseTracklist(rows: DiscogsTrack[], albumArtist: string): Tracklist {
  const groups = groupRows(rows);
  const playable = selectPlayable(placeGroups(groups));
  const sideLabels = labelSides(playable);
  const sideOrder = [...new Set(sideLabels)];
  const ordered = playable
    .map((placed, index) => ({ ...placed, sideLabel: sideLabels[index] ?? null }))
    .sort((a, b) => sideOrder.indexOf(a.sideLabel) - sideOrder.indexOf(b.sideLabel));

  const tracks = ordered.map(({ group, location, sideLabel }, index): ListedTrack => {
    const artists = group.rows.find((row) => row.artists.length > 0)?.artists;
    return {
      position: index + 1,
      positionLabel: group.position
        ? formatTrackPosition(group.position)
        : (sideLabel ?? String(index + 1)),
      title: group.title || 'Untitled',
      artist: (artists && formatArtists(artists)) || albumArtist,
      sideLabel,
      disc: location?.disc ?? '',
      durationMs: group.durationMs,
      durationHintMs: group.durationHintMs,
      isrc: null,
    };
  });
  const positionsByGroup = new Map(ordered.map(({ group }, index) => [group, index + 1]));
  return {
    tracks,
    groups: groups.map((group) => ({
      ...group,
      trackPosition: positionsByGroup.get(group) ?? null,
    })),
  };
}
