import type { EnrollmentSheet } from '../../../src/features/enrollment/learning-state';
import type { AppDriver } from '../app-driver';
import {
  getPressingId,
  loadAlbum,
  NO_SONG,
  playAlbum,
  setNowPlaying,
  type AlbumName,
} from '../states';
import type { SceneGroup } from './scene-group';

const HOUR_MS = 3_600_000;

async function showLearning(app: AppDriver, phaseFields: object, openSheet?: EnrollmentSheet) {
  const album = await playAlbum(app, 'unindexed');
  await setNowPlaying(app, { measuredSpeedRatio: null });
  await app.runtime.evaluate(({ enrollment }, state) => enrollment.store.setState(state as never), {
    learning: { album, side: album.sides[0], ...phaseFields },
    openSheet: openSheet ?? null,
  });
}

async function buildLearnedRecord(app: AppDriver, name: AlbumName) {
  const album = await loadAlbum(app, name);
  return {
    ...album,
    pressingId: getPressingId(name),
    learnedDurationMs: album.sides[0].durationMs,
    updatedAt: new Date().toISOString(),
    sides: album.sides.map(({ label, tracks }, index) => ({
      label,
      trackCount: tracks.length,
      learnedTrackCount: index === 0 ? tracks.length : index % 2,
    })),
  };
}

async function openLearnedRecords(app: AppDriver) {
  const names: AlbumName[] = ['unindexed', 'tripleLp', 'longNames', 'noArt'];
  const enrollments = await Promise.all(names.map((name) => buildLearnedRecord(app, name)));
  const list = { enrollments, usedMs: 3 * HOUR_MS, limitMs: 3000 * HOUR_MS };
  await app.stubRequests(/^\/enrollments$/, list);
  await app.navigate('/learned-records');
  await app.waitForText('4 records');
}

export const ENROLLMENT_SCENES: SceneGroup = {
  name: 'learn',
  scenes: {
    async sides(app) {
      await app.navigate(`/learn?albumId=${getPressingId('unindexed')}`);
      await app.waitForText('Which side?');
    },
    'type-in': (app) => app.navigate('/learn'),
    async 'type-in-errors'(app) {
      await app.navigate('/learn');
      await app.press('Continue');
    },
    async waiting(app) {
      await showLearning(app, { phase: 'waiting' });
      await setNowPlaying(app, { ...NO_SONG, status: 'listening', nextSide: null });
    },
    recording: (app) => showLearning(app, { phase: 'recording' }),
    'stop-confirmation': (app) => showLearning(app, { phase: 'recording' }, 'stopConfirmation'),
    'length-question': (app) =>
      showLearning(
        app,
        { phase: 'asking', heardMs: 70_000, finishedTrackCount: 1, matchingSide: null },
        'lengthQuestion',
      ),
    async finished(app) {
      await showLearning(app, { phase: 'finished', learnedTrackCount: 2, uploadId: null });
      await setNowPlaying(app, { status: 'sideEnded' });
    },
    records: openLearnedRecords,
    async 'delete-record'(app) {
      await openLearnedRecords(app);
      await app.press('Delete White Label');
    },
    async 'records-empty'(app) {
      await app.navigate('/learned-records');
      await app.waitForText('No learned records yet');
    },
    async 'records-offline'(app) {
      await app.stubRequests(/^\/enrollments$/, 'offline');
      await app.navigate('/learned-records');
      await app.waitForText('Try again');
    },
  },
};
