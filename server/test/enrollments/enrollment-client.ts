import { createMelody, SOUND_SAMPLE_RATE } from '../../../packages/fingerprint/test/room-sounds.ts';
import type { Enrollment, EnrollmentList, TypedAlbum } from '../../src/enrollments/schemas.ts';
import {
  createFrameAnalyzer,
  createQueryBuilder,
  createReferenceBuilder,
  encodeBase64,
  FRAME_DURATION_MS,
  type AnalysisFrame,
} from '../../src/fingerprint.ts';
import { createSyncClient } from '../sync/sync-client.ts';
import type { TestServer } from '../test-server.ts';

const TRACK_FRAME_COUNT = 500;
const QUERY_FRAME_COUNT = 312;
const ROOT_HZ_BY_TUNE = { red: 196, green: 233, blue: 277 };

export const TRACK_DURATION_MS = TRACK_FRAME_COUNT * FRAME_DURATION_MS;

export const TYPED_ALBUM: TypedAlbum = {
  title: 'Parish Hall Tapes',
  artist: 'The Vergers',
  year: 1981,
  sides: [
    {
      tracks: [
        { title: 'Matins', durationMs: 185_000 },
        { title: 'Jumble Sale', durationMs: null },
      ],
    },
    { tracks: [{ title: 'Evensong', durationMs: null }] },
  ],
};

type Tune = keyof typeof ROOT_HZ_BY_TUNE;

const framesByTune = new Map<Tune, AnalysisFrame[]>();

function getFrames(tune: Tune): AnalysisFrame[] {
  const frames =
    framesByTune.get(tune) ??
    createFrameAnalyzer(SOUND_SAMPLE_RATE)
      .push(createMelody(TRACK_DURATION_MS / 1000 + 1, -25, ROOT_HZ_BY_TUNE[tune]))
      .slice(0, TRACK_FRAME_COUNT);
  framesByTune.set(tune, frames);
  return frames;
}

export function createReference(tune: Tune): string {
  const builder = createReferenceBuilder();
  getFrames(tune).forEach((frame) => builder.push(frame));
  return encodeBase64(builder.finish());
}

export function createQuery(tune: Tune): string {
  const builder = createQueryBuilder();
  getFrames(tune)
    .slice(-QUERY_FRAME_COUNT)
    .forEach((frame) => builder.push(frame));
  return builder.finish();
}

export function createEnrollmentClient(server: TestServer, address?: string) {
  const client = createSyncClient(server, address);
  const { http } = client;
  return {
    ...client,
    upload(pressingId: string, tunesByPosition: Record<number, Tune>) {
      const tracks = Object.entries(tunesByPosition).map(([position, tune]) => ({
        position: Number(position),
        reference: createReference(tune),
      }));
      return http.post('/enrollments').send({ pressingId, tracks });
    },
    createAlbum: async (): Promise<Enrollment> =>
      (await http.post('/enrollments/albums').send(TYPED_ALBUM).expect(201)).body,
    list: async (): Promise<EnrollmentList> => (await http.get('/enrollments').expect(200)).body,
    recognize: (tune: Tune) =>
      http.post('/recognize').send({ fingerprint: createQuery(tune), mode: 'vinyl' }),
  };
}

export type EnrollmentClient = ReturnType<typeof createEnrollmentClient>;
