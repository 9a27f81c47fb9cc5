import type { History } from './create-history';
import type { Play } from './play';

/** Covers clock differences between devices. A restart within this time is not a new play. */
const SAME_START_TOLERANCE_MS = 8000;
const CHECKED_PLAY_COUNT = 100;
/** A copy with another pressing or cover stays, because deleting it would lose that. */
const COMPARED_FIELDS = ['trackTitle', 'albumId', 'sourceId', 'artUrl'] as const;

function isSamePlay(first: Play, second: Play): boolean {
  return (
    COMPARED_FIELDS.every((field) => first[field] === second[field]) &&
    Math.abs(Date.parse(first.playedAt) - Date.parse(second.playedAt)) <= SAME_START_TOLERANCE_MS
  );
}

/** The lowest id stays, so that every device deletes the same copies. */
function findDuplicates(plays: Play[]): Play[] {
  return plays.filter((play) =>
    plays.some((other) => other.id < play.id && isSamePlay(play, other)),
  );
}

/**
 * Keeps one copy of each recent play that two linked devices, or two windows, heard together.
 * Returns the unsubscriber.
 */
export function removeDuplicatePlays(history: History): () => void {
  async function checkRecentPlays(): Promise<void> {
    const { plays } = await history.listPlays({ limit: CHECKED_PLAY_COUNT });
    await Promise.all(findDuplicates(plays).map(({ id }) => history.retractPlay(id)));
  }

  return history.store.subscribe(() => {
    checkRecentPlays().catch((error: unknown) => console.warn('Duplicate check failed', error));
  });
}
