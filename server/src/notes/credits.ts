import { cleanName } from '../albums/names.ts';
import type { ListedTrack, Tracklist } from '../albums/tracklist/parse-tracklist.ts';
import { formatTrackPosition } from '../albums/tracklist/position.ts';
import { groupBy } from '../group-by.ts';
import type { DiscogsArtist, DiscogsRelease } from '../upstream/discogs-schemas.ts';
import { parseRoles } from './credit-roles.ts';
import { CREDIT_GROUPS, type Credit } from './schemas.ts';
import { createRangeResolver } from './track-ranges.ts';

interface ScopedArtist {
  artist: DiscogsArtist;
  trackPositions: number[];
  /** Printed positions, for a credit that covers no track of the record. */
  printedScope: string[];
}

function listScopedArtists(release: DiscogsRelease, tracklist: Tracklist): ScopedArtist[] {
  const resolveRanges = createRangeResolver(tracklist);
  const releaseArtists = release.extraartists.map((artist) => ({
    artist,
    trackPositions: resolveRanges(artist.tracks),
    printedScope: [artist.tracks],
  }));
  const groupsByRow = groupBy(
    tracklist.groups.flatMap((group) => group.rows.map((row) => ({ row, group }))),
    ({ row }) => row,
  );
  const rowArtists = release.tracklist
    .flatMap((row) => [row, ...row.sub_tracks])
    .filter((row) => row.extraartists.length > 0)
    .flatMap((row) => {
      const groups = groupsByRow.get(row)?.map(({ group }) => group) ?? [];
      const trackPositions = groups.flatMap((group) => group.trackPosition ?? []);
      const printedScope = groups.flatMap(({ position }) =>
        position ? formatTrackPosition(position) : [],
      );
      return row.extraartists.map((artist) => ({ artist, trackPositions, printedScope }));
    });
  return [...releaseArtists, ...rowArtists];
}

/** Formats ascending `positions` as "A1, A3 to B5". */
function formatTrackRanges(positions: number[], tracks: ListedTrack[]): string {
  const runs: number[][] = [];
  for (const position of positions) {
    const run = runs.at(-1);
    if (run?.at(-1) === position - 1) run.push(position);
    else runs.push([position]);
  }
  return runs
    .map((run) => run.map((position) => tracks[position - 1]?.positionLabel))
    .map((labels) => (labels.length > 2 ? `${labels[0]} to ${labels.at(-1)}` : labels.join(', ')))
    .join(', ');
}

type CreditIdentity = Pick<Credit, 'name' | 'creditedAs' | 'group' | 'role' | 'instrument'>;

function createCredit(
  identity: CreditIdentity,
  scopes: ScopedArtist[],
  tracks: ListedTrack[],
): Credit {
  const trackPositions = [...new Set(scopes.flatMap((scope) => scope.trackPositions))].sort(
    (a, b) => a - b,
  );
  const isAlbumWide = trackPositions.length === tracks.length;
  const tracksLabel =
    formatTrackRanges(trackPositions, tracks) ||
    [...new Set(scopes.flatMap((scope) => scope.printedScope))].join(', ');
  return {
    ...identity,
    trackPositions,
    isAlbumWide,
    tracksLabel: isAlbumWide ? null : tracksLabel || null,
  };
}

/** Lists one credit for each person and role. `tracklist` is parsed from `release.tracklist`. */
export function buildCredits(release: DiscogsRelease, tracklist: Tracklist): Credit[] {
  const entries = new Map<string, { identity: CreditIdentity; scopes: ScopedArtist[] }>();
  for (const scope of listScopedArtists(release, tracklist)) {
    const { anv, name: discogsName } = scope.artist;
    const name = cleanName(discogsName) || anv || 'Unknown';
    for (const role of parseRoles(scope.artist.role)) {
      // The key keeps the numeric suffix, which tells namesakes apart.
      const key = JSON.stringify([discogsName || anv, role.role]);
      const identity = { name, creditedAs: anv && anv !== name ? anv : null, ...role };
      const entry = entries.get(key) ?? { identity, scopes: [] };
      entry.scopes.push(scope);
      entries.set(key, entry);
    }
  }
  return [...entries.values()]
    .map(({ identity, scopes }) => createCredit(identity, scopes, tracklist.tracks))
    .sort((a, b) => CREDIT_GROUPS.indexOf(a.group) - CREDIT_GROUPS.indexOf(b.group));
}
