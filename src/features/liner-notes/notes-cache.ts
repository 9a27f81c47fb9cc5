import { z } from 'zod';

import type { LinerNotes } from '@/lib/api/api-types';
import {
  openPersistedStore,
  readStoredValue,
  removeStoredValues,
  writeStoredValue,
  type DeviceStorage,
  type StoredFormat,
} from '@/lib/persisted-store';

/** At up to three bytes a character, this bounds the cache at about 3 MB. */
export const MAX_CACHED_CHARACTER_COUNT = 1_000_000;
const ENTRY_KEY_PREFIX = 'liner-notes.';

const indexSchema = z.object({
  /** Most recently saved first. */
  entries: z.array(z.object({ pressingId: z.string(), characterCount: z.number() })),
});

export interface SavedNotes {
  notes: LinerNotes;
  savedAtMs: number;
}

export interface NotesCache {
  read(pressingId: string): Promise<SavedNotes | null>;
  /** Evicts the oldest entries that exceed `MAX_CACHED_CHARACTER_COUNT`. */
  write(pressingId: string, savedNotes: SavedNotes): Promise<void>;
  clear(): Promise<void>;
}

// `notes` is the server's validated response, so a check of its outline detects corruption.
const savedNotesSchema = z.object({
  notes: z.custom<LinerNotes>(
    (value) =>
      z.object({ tracks: z.array(z.unknown()), credits: z.array(z.unknown()) }).safeParse(value)
        .success,
  ),
  savedAtMs: z.number(),
});

function getEntryFormat(pressingId: string): StoredFormat<SavedNotes> {
  return { key: ENTRY_KEY_PREFIX + pressingId, version: 1, schema: savedNotesSchema };
}

export async function openNotesCache(storage: DeviceStorage): Promise<NotesCache> {
  const indexStore = await openPersistedStore(storage, {
    key: 'liner-notes-index',
    version: 1,
    schema: indexSchema,
    initialState: { entries: [] },
  });

  async function removeEntries(entries: { pressingId: string }[]): Promise<void> {
    const keys = entries.map(({ pressingId }) => getEntryFormat(pressingId).key);
    await Promise.all(keys.map((key) => storage.keyValue.removeItem(key)));
  }

  return {
    read: (pressingId) => readStoredValue(storage, getEntryFormat(pressingId)),
    async write(pressingId, savedNotes) {
      const characterCount = JSON.stringify(savedNotes).length;
      if (characterCount > MAX_CACHED_CHARACTER_COUNT) return;
      const entries = [
        { pressingId, characterCount },
        ...indexStore.getState().entries.filter((entry) => entry.pressingId !== pressingId),
      ];
      let totalCount = 0;
      const keptEntries = entries.filter((entry) => {
        totalCount += entry.characterCount;
        return totalCount <= MAX_CACHED_CHARACTER_COUNT;
      });
      indexStore.setState({ entries: keptEntries });
      await removeEntries(entries.slice(keptEntries.length));
      await writeStoredValue(storage, getEntryFormat(pressingId), savedNotes);
    },
    async clear() {
      await removeStoredValues(storage, (key) => key.startsWith(ENTRY_KEY_PREFIX));
      indexStore.setState({ entries: [] });
    },
  };
}
