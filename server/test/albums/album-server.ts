import type { Request, RequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import type { StandInRelease } from '../../dev/upstream/discogs-data.ts';
import { createDiscogsStandIn } from '../../dev/upstream/discogs-stand-in.ts';
import { serveOnLoopback } from '../../dev/upstream/index.ts';
import {
  createWikipediaStandIn,
  type StandInArticle,
} from '../../dev/upstream/wikipedia-stand-in.ts';
import {
  insertCatalogAlbum,
  insertCatalogTracks,
  type NewCatalogAlbum,
  type NewCatalogTrack,
} from '../../src/catalog/index.ts';
import type { Config } from '../../src/config.ts';
import type { Database } from '../../src/db/database.ts';
import { createReferenceBuilder } from '../../src/fingerprint.ts';
import { addRecording } from '../../src/recognition/storage/recordings.ts';
import { createTestClock } from '../test-clock.ts';
import { startTestServer } from '../test-server.ts';

type Interceptor = (response: Response, request: Request, next: () => void) => unknown;

/** A stand-in that records its requests and lets a test answer some of them itself. */
async function startRecordedStandIn(standIn: RequestHandler) {
  const requests: Request[] = [];
  let interception: { pathPrefix: string; interceptor: Interceptor } | null = null;
  const server = await serveOnLoopback((request, response, next) => {
    requests.push(request);
    if (interception && request.path.startsWith(interception.pathPrefix)) {
      interception.interceptor(response, request, next);
    } else {
      next();
    }
  }, standIn);

  return {
    ...server,
    requests,
    countRequests: (path: string) => requests.filter((request) => request.path === path).length,
    intercept(pathPrefix: string, interceptor: Interceptor) {
      interception = { pathPrefix, interceptor };
    },
    restore() {
      interception = null;
    },
  };
}

interface AlbumServerOptions {
  releases?: StandInRelease[];
  articles?: StandInArticle[];
  config?: Partial<Config>;
  logger?: Logger;
}

/** The real app, whose clients point at stand-ins on the loopback interface. */
export async function startAlbumServer({
  releases = [],
  articles = [],
  config,
  logger,
}: AlbumServerOptions = {}) {
  const discogs = await startRecordedStandIn(createDiscogsStandIn(releases, null));
  const wikipedia = await startRecordedStandIn(createWikipediaStandIn(articles, null));
  const clock = createTestClock();
  const server = await startTestServer({
    clock,
    logger,
    config: {
      discogsBaseUrl: discogs.url,
      discogsToken: 'test-token',
      wikipediaBaseUrl: wikipedia.url,
      operatorContact: 'operator@example.com',
      ...config,
    },
  });
  const closers = [discogs.close, wikipedia.close, server.close];

  return {
    ...server,
    discogs,
    wikipedia,
    clock,
    client: server.createClient(),
    /** Another instance on the same database. */
    async startSecondInstance() {
      const instance = await startTestServer({ clock, config: server.context.config });
      closers.unshift(instance.close);
      return instance;
    },
    async close() {
      for (const close of closers) await close();
    },
  };
}

export type AlbumServer = Awaited<ReturnType<typeof startAlbumServer>>;

/** Indexes an album without audio, and returns its `local-<uuid>` id. */
export async function indexAlbum(
  db: Database,
  album: Partial<NewCatalogAlbum>,
  tracks: Pick<NewCatalogTrack, 'title' | 'durationMs' | 'positionLabel'>[],
) {
  const { ownerId = null, artist = 'Ada Lark' } = album;
  const id = await insertCatalogAlbum(db, { title: 'Harvest', ...album, ownerId, artist });
  const reference = createReferenceBuilder().finish();
  for (const [index, track] of tracks.entries()) {
    const recordingId = await addRecording(db, { reference, ownerId });
    await insertCatalogTracks(db, id, [{ position: index + 1, artist, recordingId, ...track }]);
  }
  return `local-${id}`;
}
