import type { NowPlaying } from '../../src/features/listening/now-playing';
import type { ListeningMode } from '../../src/features/settings/settings-schema';
import type { Album } from '../../src/lib/api/api-types';
import type { AppDriver } from './app-driver';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

/** Discogs release ids of the dev server's fixture and stress albums. */
export const RELEASE_IDS = {
  soul: 2_000_000_001,
  ambient: 2_000_000_002,
  unindexed: 2_000_000_003,
  manyCredits: 2_000_002_001,
  tripleLp: 2_000_002_002,
  japanese: 2_000_002_003,
  noDurations: 2_000_002_004,
  noArt: 2_000_002_005,
  longNames: 2_000_002_006,
};

export const NO_SONG = { song: null, side: null, track: null, progress: null };

export type AlbumName = keyof typeof RELEASE_IDS;

export const getPressingId = (name: AlbumName) => `release-${RELEASE_IDS[name]}`;

export function loadAlbum(app: AppDriver, name: AlbumName): Promise<Album> {
  const reference = { albumId: getPressingId(name), sourceId: RELEASE_IDS[name] };
  return app.runtime.evaluate(({ albums }, album) => albums.loadAlbum(album), reference);
}

export function setNowPlaying(app: AppDriver, changes: Partial<NowPlaying>): Promise<void> {
  return app.runtime.evaluate(
    ({ listening }, state) => listening.nowPlayingStore.setState(state),
    changes,
  );
}

/** Shows the middle of the track at `trackIndex` on side A. */
export async function playAlbum(
  app: AppDriver,
  name: AlbumName = 'soul',
  { mode = 'vinyl', trackIndex = 1 }: { mode?: ListeningMode; trackIndex?: number } = {},
): Promise<Album> {
  const album = await loadAlbum(app, name);
  const [side, nextSide = null] = album.sides;
  const track = side.tracks[trackIndex];
  const elapsedMs = track.durationMs / 2 + (mode === 'vinyl' ? track.offsetInSideMs : 0);
  await app.updateSettings({ mode });
  await setNowPlaying(app, {
    status: 'playing',
    song: { ...track, albumId: album.id, sourceId: album.sourceId, albumTitle: album.title },
    album,
    side: mode === 'radio' ? null : side,
    track: mode === 'radio' ? null : track,
    nextSide: mode === 'vinyl' ? nextSide : null,
    measuredSpeedRatio: 1.012,
    progress: {
      startedAtMs: Date.now() - elapsedMs,
      stoppedAtMs: null,
      speedRatio: 1,
      durationMs: mode === 'vinyl' ? side.durationMs : track.durationMs,
      isDurationEstimated: track.isDurationEstimated,
    },
  });
  await app.runtime.evaluate(({ listening }) => listening.levelStore.setState({ levelDb: -26 }));
  return album;
}

export async function endSide(app: AppDriver): Promise<void> {
  const { durationMs } = (await playAlbum(app, 'soul', { trackIndex: 2 })).sides[0];
  const progress = { startedAtMs: 0, stoppedAtMs: durationMs, speedRatio: 1, durationMs };
  await setNowPlaying(app, {
    status: 'sideEnded',
    progress: { ...progress, isDurationEstimated: false },
  });
}

export function expireTrial(app: AppDriver, usedCount: number): Promise<void> {
  return app.runtime.evaluate(({ quota }, count) => {
    quota.store.setState({ trial: { checkedAtMs: 0, remainingMs: 0 } });
    for (let index = 1; index <= count; index++) quota.claimRecord(`master-${index}`);
  }, usedCount);
}

/** Records a few tracks of each album, two albums a day. */
export async function recordPlays(app: AppDriver): Promise<void> {
  const names: AlbumName[] = ['soul', 'japanese', 'ambient', 'longNames', 'tripleLp', 'noArt'];
  for (const [albumIndex, name] of names.entries()) {
    const album = await loadAlbum(app, name);
    const endedAtMs =
      Date.now() - Math.floor(albumIndex / 2) * DAY_MS - albumIndex * 20 * MINUTE_MS;
    const plays = album.sides[0].tracks.slice(0, 2).map((track, trackIndex) => ({
      playedAt: endedAtMs - (2 - trackIndex) * 4 * MINUTE_MS,
      trackTitle: track.title,
      artist: track.artist,
      albumId: album.id,
      sourceId: album.sourceId,
      albumTitle: album.title,
      artUrl: album.artUrl,
      mode: 'vinyl' as const,
    }));
    await app.runtime.evaluate(
      ({ history }, newPlays) => Promise.all(newPlays.map(history.recordPlay)),
      plays,
    );
  }
}
