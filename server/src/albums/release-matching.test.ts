import { describe, expect, it } from 'vitest';
import type { AlbumServer } from '../../test/albums/album-server.ts';
import { CD, createRelease, createRows } from '../../test/albums/factories.ts';
import { startServerForTest } from '../../test/albums/start-for-test.ts';
import { findMatchingRelease, type AlbumToMatch } from './release-matching.ts';

function findMatch({ context }: AlbumServer, overrides: Partial<AlbumToMatch> = {}) {
  return findMatchingRelease(context.upstream.discogs!, {
    title: 'Harvest (2009 Remaster)',
    artist: 'Ada Lark',
    tracks: [
      { title: 'Song A1', durationMs: 181_000 },
      { title: 'Song A2', durationMs: 239_000 },
      { title: 'Song B1', durationMs: 302_000 },
    ],
    ...overrides,
  });
}

describe('findMatchingRelease', () => {
  it('prefers the vinyl pressing', async () => {
    const releases = [createRelease({ formats: [CD] }), createRelease({ id: 11, master_id: 5 })];
    const server = await startServerForTest({ releases });
    expect(await findMatch(server)).toEqual({ releaseId: 11, masterId: 5 });
  });

  it('prefers the pressing with the tagged catalogue number', async () => {
    const releases = [
      createRelease(),
      createRelease({ id: 11, labels: [{ name: 'Barn', catno: 'X 2' }] }),
    ];
    const server = await startServerForTest({ releases });
    expect(await findMatch(server, { catalogNo: 'X 2' })).toMatchObject({ releaseId: 11 });
  });

  it.each([
    ['another artist', { artists: [{ name: 'Ada Lark Tribute Band' }] }],
    ['another title', { title: 'Harvest Moon' }],
    ['other tracks', { tracklist: createRows('A1 C1 C2') }],
    ['only one of the tracks', { tracklist: createRows('A1') }],
    ['the durations of a live album', { tracklist: createRows('A1=6:00 A2=9:00 B1=12:00') }],
  ])('does not link a release with %s', async (_kind, overrides) => {
    const server = await startServerForTest({ releases: [createRelease(overrides)] });
    expect(await findMatch(server)).toBeNull();
  });

  it('failure case 19: uses the next hit when one is deleted', async () => {
    const server = await startServerForTest({
      releases: [createRelease(), createRelease({ id: 11 })],
    });
    server.discogs.intercept('/releases/10', (response) => response.sendStatus(404));
    expect(await findMatch(server)).toMatchObject({ releaseId: 11 });
  });
});
