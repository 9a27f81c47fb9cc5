import { groupBy } from '../../group-by.ts';
import type { DiscogsFormat, DiscogsTrack } from '../../upstream/discogs-schemas.ts';
import { countRecords } from '../formats.ts';
import { formatArtists } from '../names.ts';
import { groupRows, type RowGroup } from './group-rows.ts';
import { selectPlayableGroups } from './playable-groups.ts';
import { formatTrackPosition } from './position.ts';
import { getSideLabels } from './side-labels.ts';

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

/** Lists the tracks that play on the record, side by side. A master has no `formats`. */
export function parseTracklist(
  rows: DiscogsTrack[],
  albumArtist: string,
  formats: DiscogsFormat[],
): Tracklist {
  const groups = groupRows(rows);
  const playable = selectPlayableGroups(groups, formats);
  const sideLabels = getSideLabels(playable, countRecords(formats));
  const labelled = playable.map((located, index) => ({
    ...located,
    sideLabel: sideLabels?.[index] ?? null,
  }));
  const ordered = [...groupBy(labelled, ({ sideLabel }) => sideLabel).values()].flat();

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
