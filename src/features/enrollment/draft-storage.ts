import { decodeBase64, encodeBase64, getReferenceFrameCount } from '@gatefold/fingerprint';
import { z } from 'zod';

import type { Album } from '@/lib/api/api-types';
import { readStoredValue, writeStoredValue, type DeviceStorage } from '@/lib/persisted-store';

import type { SideChoice } from './learning-state';
import type { CapturedSide } from './side-capture';

export interface Draft {
  choice: SideChoice;
  captured: CapturedSide;
}

/** Keeps the side that is being learned, so that it survives the end of the process. */
export interface DraftStorage {
  read(): Promise<Draft | null>;
  write(draft: Draft): void;
  remove(): void;
}

const trackSchema = z.object({
  position: z.int(),
  durationMs: z.number(),
  isDurationEstimated: z.boolean(),
});
const layoutSchema = z.object({
  id: z.string(),
  sides: z.array(z.object({ label: z.string(), tracks: z.array(trackSchema) })),
});

const DRAFT_FORMAT = {
  key: 'enrollment-draft',
  version: 1,
  schema: z.object({
    album: z.custom<Album>((album) => layoutSchema.safeParse(album).success),
    sideLabel: z.string(),
    // Reading the header throws for a damaged reference, which then counts as a corrupt value.
    reference: z.string().refine((text) => getReferenceFrameCount(decodeBase64(text)) >= 0),
    levelsDb: z.array(z.number()),
    hasMusicStopped: z.boolean(),
  }),
};

export function createDraftStorage(storage: DeviceStorage): DraftStorage {
  const reportFailure = (error: unknown): void => storage.reportFault('writeFailed', error);
  return {
    async read() {
      const stored = await readStoredValue(storage, DRAFT_FORMAT);
      const side = stored?.album.sides.find(({ label }) => label === stored.sideLabel);
      if (!stored || !side) return null;
      const { album, reference, levelsDb, hasMusicStopped } = stored;
      return {
        choice: { album, side },
        captured: { reference: decodeBase64(reference), levelsDb, hasMusicStopped },
      };
    },
    write({ choice: { album, side }, captured }) {
      const reference = encodeBase64(captured.reference);
      const stored = { ...captured, album, sideLabel: side.label, reference };
      writeStoredValue(storage, DRAFT_FORMAT, stored).catch(reportFailure);
    },
    remove: () => void storage.keyValue.removeItem(DRAFT_FORMAT.key).catch(reportFailure),
  };
}
