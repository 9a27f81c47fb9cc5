import { decodeBase64, getReferenceDurationMs } from '@gatefold/fingerprint';

import type { ApiSchemas } from '@/lib/api/api-types';

import type { TestServices } from '../create-test-services';
import { buildEvenAlbum, SECOND_MS } from '../listening/test-albums';
import { createTestRoom } from '../listening/test-room';
import { createMusic } from '../listening/test-sounds';

export const TRACK_SECONDS = 32;
export const GAP_SECONDS = 3;

/** Side A has two tracks and side B one. The server's index lacks them. */
export const UNKNOWN_ALBUM = buildEvenAlbum({
  titlesBySide: { A: ['First Ferry', 'Lantern'], B: ['Night Watch'] },
  trackDurationMs: TRACK_SECONDS * SECOND_MS,
});

export function buildLearnedRecord(
  overrides: Partial<ApiSchemas['Enrollment']> = {},
): ApiSchemas['Enrollment'] {
  const { title, artist, year, sourceId } = UNKNOWN_ALBUM;
  return {
    id: 'enrollment-1',
    pressingId: `release-${sourceId}`,
    title,
    artist,
    year,
    thumbnailUrl: null,
    sides: [
      { label: 'A', trackCount: 2, learnedTrackCount: 2 },
      { label: 'B', trackCount: 1, learnedTrackCount: 0 },
    ],
    learnedDurationMs: 1_200_000,
    updatedAt: '2027-05-01T00:00:00.000Z',
    ...overrides,
  };
}

/** A test room whose server accepts enrollments and remembers what it received. */
export function createLearningRoom(services: TestServices) {
  const room = createTestRoom(services);
  const uploads: ApiSchemas['SideUpload'][] = [];
  services.server.addAlbum(UNKNOWN_ALBUM);
  services.server.setRoute('POST /enrollments', async (request) => {
    uploads.push(await request.json());
    return buildLearnedRecord();
  });

  async function playSilence(seconds: number) {
    room.liftNeedle();
    await room.advance(seconds * SECOND_MS);
  }

  return {
    ...room,
    uploads,
    playSilence,
    /** Plays a tune of each length, each after a gap. The last one is still playing afterwards. */
    async playTracks(...lengthsSeconds: number[]) {
      for (const [index, seconds] of lengthsSeconds.entries()) {
        await playSilence(GAP_SECONDS);
        room.startSound(createMusic(`Tune ${index}`));
        await room.advance(seconds * SECOND_MS);
      }
    },
    /** The rounded length of each uploaded track by its position, for each upload. */
    listUploadedSeconds: () =>
      uploads.map(({ tracks }) =>
        Object.fromEntries(
          tracks.map(({ position, reference }) => [
            position,
            Math.round(getReferenceDurationMs(decodeBase64(reference)) / SECOND_MS),
          ]),
        ),
      ),
  };
}
