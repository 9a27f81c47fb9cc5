import type { ApiSchemas } from '@/lib/api/api-types';

type Credit = ApiSchemas['Credit'];

export const CREDIT_GROUP_TITLES: Record<Credit['group'], string> = {
  performer: 'Performers',
  writer: 'Writers',
  producer: 'Producers',
  engineer: 'Engineers',
  other: 'Also credited',
};

/** One person with all their roles. */
export interface CreditLine {
  name: string;
  roles: string;
}

/** Merges each person's credits into one line, in order of first appearance. */
export function createCreditLines(
  credits: Credit[],
  { hasTrackLabels }: { hasTrackLabels: boolean },
): CreditLine[] {
  const rolesByName = new Map<string, Set<string>>();
  for (const { name, creditedAs, role, tracksLabel } of credits) {
    const shownName = creditedAs ? `${name} (as ${creditedAs})` : name;
    const roleText = hasTrackLabels && tracksLabel ? `${role} on ${tracksLabel}` : role;
    rolesByName.set(shownName, (rolesByName.get(shownName) ?? new Set<string>()).add(roleText));
  }
  return [...rolesByName].map(([name, roles]) => ({ name, roles: [...roles].join(' · ') }));
}

/** The people who made the track: its own credits, and the album's performers and writers. */
export function getTrackCredits(credits: Credit[], trackPosition: number): Credit[] {
  return credits.filter(
    ({ group, isAlbumWide, trackPositions }) =>
      trackPositions.includes(trackPosition) &&
      (!isAlbumWide || group === 'performer' || group === 'writer'),
  );
}
