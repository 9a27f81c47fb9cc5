/** Where a track sits on its album. Each part is null when the source does not give it. */
export interface TrackPosition {
  disc: number | null;
  side: string | null;
  number: number | null;
}

export const UNKNOWN_POSITION: TrackPosition = { disc: null, side: null, number: null };

const TRACK_TAG_PATTERNS = [
  /^(?<number>\d{1,4})(?:\s*(?:\/|of)\s*\d*)?$/i, // 3, 3/12
  /^(?:cd\s*)?(?<disc>\d{1,2})[-.](?<number>\d{1,3})$/i, // 2-03
  /^(?:side\s*)?(?<side>([a-z])\2?)[-. ]?(?<number>\d{1,2})?(?:\s*\/\s*\w*)?$/i, // B2, B-2, AA, B2/10
];

const DISC_NAME = String.raw`(?:(?:cd|dis[ck]|lp|vinyl)[ _.-]*(?<disc>\d{1,2})(?: of \d+)?|side[ _.-]*(?<side>[a-z]|\d))`;
const DISC_PREFIX = new RegExp(String.raw`^${DISC_NAME}(?:$|\s*[-:(])`, 'i');
const DISC_SUFFIX = new RegExp(String.raw`[\s,:-]*[\s([]${DISC_NAME}[)\]]?$`, 'i');

/** Builds a position from the `disc`, `side` and `number` groups of a pattern. Side 2 is side B. */
export function createPosition(groups: Record<string, string | undefined> = {}): TrackPosition {
  const side = groups.side?.toUpperCase().replace(/^\d$/, (digit) => ' ABCDEFGHI'[Number(digit)]);
  return {
    disc: Number(groups.disc) || null,
    side: side?.trim() || null,
    number: Number(groups.number) || null,
  };
}

/** Takes each part from the first position that has it. */
export function mergePositions(...positions: TrackPosition[]): TrackPosition {
  return {
    disc: positions.find(({ disc }) => disc !== null)?.disc ?? null,
    side: positions.find(({ side }) => side !== null)?.side ?? null,
    number: positions.find(({ number }) => number !== null)?.number ?? null,
  };
}

export function parseTrackTag(tag: string): TrackPosition {
  const matches = TRACK_TAG_PATTERNS.map((pattern) => pattern.exec(tag.trim()));
  return createPosition(matches.find(Boolean)?.groups);
}

/** Parses "2", "2/3", "B" or "Side B". */
export function parseDiscTag(tag: string): TrackPosition {
  const { side, number } = parseTrackTag(tag);
  return side ? { ...UNKNOWN_POSITION, side } : { ...UNKNOWN_POSITION, disc: number };
}

/** Parses a name such as "CD2", "Disc 2 - Live" or "Side B". Returns null for any other name. */
export function parseDiscName(name: string): TrackPosition | null {
  const match = DISC_PREFIX.exec(name);
  return match && createPosition(match.groups);
}

/** Splits "Title (Disc 2)" into the title and the disc. */
export function splitDiscSuffix(name: string): { title: string; position: TrackPosition } {
  const match = DISC_SUFFIX.exec(name);
  if (!match || match.index === 0) return { title: name, position: UNKNOWN_POSITION };
  return { title: name.slice(0, match.index), position: createPosition(match.groups) };
}

export function formatPositionLabel({ side, number }: TrackPosition): string | null {
  return side && `${side}${number ?? ''}`;
}
