import { z } from 'zod';

export const FIXTURE_SAMPLE_RATE = 16_000;
const WAV_HEADER_SIZE = 44;

const trackSchema = z.object({
  position: z.number(),
  positionLabel: z.string(),
  title: z.string(),
  durationMs: z.number(),
  audioPath: z.string(),
});
const sideSchema = z.object({ label: z.string(), tracks: z.array(trackSchema) });
const albumSchema = z.object({
  slug: z.string(),
  albumId: z.string(),
  sourceId: z.number(),
  title: z.string(),
  artist: z.string(),
  isIndexed: z.boolean(),
  artPath: z.string(),
  sides: z.array(sideSchema),
});

export type FixtureTrack = z.infer<typeof trackSchema>;
export type FixtureSide = z.infer<typeof sideSchema>;
export type FixtureAlbum = z.infer<typeof albumSchema>;

/** The albums that the dev server generates. */
export interface FixtureLibrary {
  listAlbums(): Promise<FixtureAlbum[]>;
  /** Mono samples at `FIXTURE_SAMPLE_RATE`. A track ends with the gap that follows it. */
  loadSamples(track: FixtureTrack): Promise<Int16Array>;
}

export function createFixtureLibrary(apiBaseUrl: string): FixtureLibrary {
  async function fetchFixture(path: string): Promise<Response> {
    const response = await fetch(`${apiBaseUrl}${path}`);
    if (!response.ok) throw new Error(`GET ${path} answered ${response.status}`);
    return response;
  }

  return {
    async listAlbums() {
      const response = await fetchFixture('/dev/fixtures');
      return z.object({ albums: z.array(albumSchema) }).parse(await response.json()).albums;
    },
    async loadSamples({ audioPath }) {
      const response = await fetchFixture(audioPath);
      return new Int16Array(await response.arrayBuffer(), WAV_HEADER_SIZE);
    },
  };
}
