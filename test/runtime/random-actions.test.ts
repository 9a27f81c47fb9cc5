import * as fc from 'fast-check';

import { FREE_RECORDS_PER_MONTH } from '@/features/billing/quota-rules';
import { deleteAllData } from '@/features/settings/delete-all-data';
import { LISTENING_MODES } from '@/features/settings/settings-schema';

import { buildEvenAlbum, MINUTE_MS, SECOND_MS } from '../listening/test-albums';
import { startTestApp } from '../listening/test-app';
import { EXPIRED_TRIAL } from '../start-runtime';
import { addSyncRoutes } from '../sync/add-sync-routes';
import { createFakeSyncServer } from '../sync/fake-sync-server';

type TestApp = Awaited<ReturnType<typeof startTestApp>>;

const PARAMETERS = { seed: 1, numRuns: 8, endOnFailure: true };
const ALBUMS = ['Ferry', 'Lantern', 'Slipway', 'Undertow'].map((name, index) =>
  buildEvenAlbum({
    id: `master-${index}`,
    sourceId: index,
    titlesBySide: { A: [name, 'Shared Song'], B: [`${name} By Night`] },
    trackDurationMs: 30 * SECOND_MS,
  }),
);
const getOpener = (index: number) => ALBUMS[index].sides[0].tracks[0].title;

/** Each takes a number from 0 to 3, which selects an album, a mode or a switch position. */
const ACTIONS = {
  dropNeedle: ({ room }, index) => room.dropNeedle(ALBUMS[index], getOpener(index)),
  liftNeedle: ({ room }) => room.liftNeedle(),
  flipSide: ({ runtime }) => runtime.listening.flipSide(),
  changeAlbum: ({ runtime }, index) => runtime.listening.changeAlbum(ALBUMS[index]),
  startTrack: ({ runtime }, index) => runtime.listening.startTrack(ALBUMS[index], 2),
  learnSide: ({ runtime }, index) =>
    runtime.enrollment.learnSide({ album: ALBUMS[index], side: ALBUMS[index].sides[0] }),
  stopLearning: ({ runtime }) => runtime.enrollment.stopLearning(),
  setMode: ({ runtime }, index) => runtime.settings.update({ mode: LISTENING_MODES[index] }),
  setMicOn: ({ runtime }, index) => runtime.settings.update({ micOn: index > 0 }),
  setInForeground: ({ services }, index) => services.appPresence.setInForeground(index > 0),
  setOnline: ({ setOnline }, index) => setOnline(index > 0),
  deleteAllData: ({ runtime, services }) => services.server.isOnline && deleteAllData(runtime),
} satisfies Record<string, (app: TestApp, index: number) => unknown>;

const stepsArbitrary = fc.array(
  fc.record({
    name: fc.constantFrom(...(Object.keys(ACTIONS) as (keyof typeof ACTIONS)[]), 'dropNeedle'),
    index: fc.nat(3),
    waitSeconds: fc.constantFrom(0, 1, 4, 12),
  }),
  { minLength: 12, maxLength: 12 },
);

/** Runs random actions as a free user with one record left, then calls `check`. */
function checkAfterRandomActions(check: (app: TestApp) => Promise<void>): Promise<void> {
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const app = await startTestApp({ settings: EXPIRED_TRIAL });
    addSyncRoutes(app.services.server, createFakeSyncServer());
    [ALBUMS[0], ALBUMS[1]].forEach(({ id }) => app.runtime.quota.claimRecord(id));
    for (const { name, index, waitSeconds } of steps) {
      await ACTIONS[name](app, index);
      await app.room.advance(waitSeconds * SECOND_MS);
    }
    await check(app);
    app.runtime.stop();
  });
  return fc.assert(property, PARAMETERS);
}

async function waitInSilence({ runtime, services, room, setOnline }: TestApp): Promise<void> {
  runtime.settings.update({ micOn: true });
  services.appPresence.setInForeground(true);
  setOnline(true);
  room.liftNeedle();
  await room.advance(2 * SECOND_MS);
  jest.setSystemTime(Date.now() + 16 * MINUTE_MS);
  await room.advance(SECOND_MS);
}

describe('after any sequence of actions', () => {
  it('counts no more than the free records', () =>
    checkAfterRandomActions(async ({ listCountedAlbumIds }) => {
      expect(listCountedAlbumIds().length).toBeLessThanOrEqual(FREE_RECORDS_PER_MONTH);
    }));

  it('returns to Idle in silence and lets the screen lock', () =>
    checkAfterRandomActions(async (app) => {
      await waitInSilence(app);

      expect(app.getNowPlaying().status).toBe('idle');
      expect(app.services.appPresence.isKeptAwake()).toBe(false);
    }));

  it('identifies the next record', () =>
    checkAfterRandomActions(async (app) => {
      await waitInSilence(app);

      app.room.dropNeedle(ALBUMS[0], getOpener(0));
      await app.room.advance(12 * SECOND_MS);

      expect(app.getNowPlaying()).toMatchObject({ status: 'playing', song: { title: 'Ferry' } });
    }));
});
