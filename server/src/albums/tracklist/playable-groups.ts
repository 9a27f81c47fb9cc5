import type { DiscogsFormat } from '../../upstream/discogs-schemas.ts';
import { countRecords, isRecordFormat, listDiscFormats } from '../formats.ts';
import type { RowGroup } from './group-rows.ts';
import type { Position } from './position.ts';

export interface LocatedGroup {
  group: RowGroup;
  /** The group's own position or, for a hidden track, its neighbour's. */
  location: Position | null;
}

function locateGroups(groups: RowGroup[]): LocatedGroup[] {
  let location = groups.find((group) => group.position)?.position ?? null;
  return groups.map((group) => {
    location = group.position ?? location;
    return { group, location };
  });
}

/** A word such as "Intro" in a numbered list is not a side: a record starts with one. */
function removeStraySides(located: LocatedGroup[]): LocatedGroup[] {
  const isNumbered =
    located[0]?.location?.medium === 'unknown' &&
    located.every(({ location }) => !location?.side || location.side.length > 2);
  if (!isNumbered) return located;
  return located.map(({ group, location }) => ({
    group,
    location:
      location?.medium === 'record' && location.side
        ? { ...location, medium: 'unknown', side: null }
        : location,
  }));
}

/** In "1-1 … 2-10" on an LP with a CD, only the order of `formats` tells which disc is the LP. */
function listRecordDiscs(located: LocatedGroup[], formats: DiscogsFormat[]): string[] {
  const discs = [...new Set(located.map(({ location }) => location?.disc ?? ''))];
  const discFormats = listDiscFormats(formats);
  if (discs.length !== discFormats.length) return discs;
  return discs.filter((_disc, index) => isRecordFormat(discFormats[index]));
}

/** Selects the groups on the release's records or, when it has none, its audio tracks. */
export function selectPlayableGroups(groups: RowGroup[], formats: DiscogsFormat[]): LocatedGroup[] {
  const located = removeStraySides(locateGroups(groups));
  const recordDiscs = countRecords(formats) > 0 ? listRecordDiscs(located, formats) : [];
  const rulesBestFirst: ((location: Position | null) => boolean)[] = [
    (location) => location?.medium === 'record' && location.side !== null,
    (location) => location?.medium === 'record',
    (location) => location?.medium === 'unknown' && recordDiscs.includes(location.disc),
    (location) => location?.medium !== 'video',
  ];
  for (const isPlayable of rulesBestFirst) {
    const playable = located.filter(({ location }) => isPlayable(location));
    if (playable.length > 0) return playable;
  }
  return located;
}
