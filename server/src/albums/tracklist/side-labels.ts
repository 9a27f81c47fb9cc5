import type { LocatedGroup } from './playable-groups.ts';
import { getSideLabel, isSideTitle, type Position } from './position.ts';

/** A box set whose second disc restarts at A or A1 gets "A (2)". */
export function getPrintedLabels(locations: (Position | null)[]): string[] | null {
  if (locations.some((location) => !location?.side)) return null;
  const sides = new Map<string, { useCount: number; numbers: Set<number> }>();
  let previousSide = '';
  return locations.map((location) => {
    const label = location?.side ?? '';
    const number = location?.number ?? 1;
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

/** For numbered tracks that all stand under headings such as "Side One". */
function getHeadingLabels(located: LocatedGroup[]): string[] | null {
  const headings = located.map(({ group }) =>
    group.rows.find((row) => !row.position && isSideTitle(row.title)),
  );
  const distinctHeadings = [...new Set(headings)];
  if (distinctHeadings.length < 2 || distinctHeadings.includes(undefined)) return null;
  return headings.map((heading) => getSideLabel(distinctHeadings.indexOf(heading)));
}

/** For numbering that restarts with each side of the records: "1, 2, 1" or "1-1, 1-2, 2-1". */
function getRestartLabels(located: LocatedGroup[], recordCount: number): string[] | null {
  let sideCount = 0;
  const labels = located.map(({ group, location }, index) => {
    const isNewDisc = index === 0 || location?.disc !== located[index - 1].location?.disc;
    if (isNewDisc || group.position?.number === 1) sideCount += 1;
    return getSideLabel(sideCount - 1);
  });
  return sideCount === 2 * recordCount ? labels : null;
}

/** Returns each group's side, or null when the tracklist does not tell the sides. */
export function getSideLabels(located: LocatedGroup[], recordCount: number): string[] | null {
  return (
    getPrintedLabels(located.map(({ location }) => location)) ??
    getHeadingLabels(located) ??
    getRestartLabels(located, recordCount)
  );
}
