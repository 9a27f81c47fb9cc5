import { buildNewPlay } from '@test/history/test-history';
import { createFakeSyncServer } from '@test/sync/fake-sync-server';
import { createTestDevice, type TestDevice } from '@test/sync/test-device';
import * as fc from 'fast-check';

import { LISTENING_MODES } from '@/features/settings/settings-schema';

const SEED = 4;
const YEAR_MS = 365 * 86_400_000;

const clockErrorArbitrary = fc.constantFrom(0, 3000, -3000, 3_600_000, YEAR_MS, -YEAR_MS);

function buildAction<const Type extends string, Value>(type: Type, value: fc.Arbitrary<Value>) {
  return fc.record({ type: fc.constant(type), deviceIndex: fc.nat(2), value });
}

const actionArbitrary = fc.oneof(
  { weight: 4, arbitrary: buildAction('record', fc.nat()) },
  { weight: 3, arbitrary: buildAction('correct', fc.nat()) },
  { weight: 2, arbitrary: buildAction('delete', fc.nat()) },
  { weight: 6, arbitrary: buildAction('sync', fc.constant(null)) },
  { weight: 2, arbitrary: buildAction('killDuringSync', fc.nat(4)) },
  { weight: 2, arbitrary: buildAction('setMode', fc.constantFrom(...LISTENING_MODES)) },
  {
    weight: 3,
    arbitrary: buildAction('setLink', fc.constantFrom('online', 'offline', 'losingResponses')),
  },
  buildAction('setRecordUse', fc.record({ albumNumber: fc.nat(2), deleted: fc.boolean() })),
  buildAction('setClock', clockErrorArbitrary),
  buildAction('wait', fc.nat(15_000)),
);

type Action = typeof actionArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

async function listPlays(device: TestDevice) {
  return (await device.history.listPlays({ limit: 1000 })).plays;
}

/** `livePlayIds` is the model: what was recorded anywhere and deleted nowhere. */
async function applyAction(device: TestDevice, action: Action, livePlayIds: Set<string>) {
  const { history } = device;
  const plays = await listPlays(device);
  const pickPlayId = (index: number) => plays[index % plays.length].id;

  switch (action.type) {
    case 'record':
      return livePlayIds.add(await history.recordPlay(buildNewPlay({ playedAt: action.value })));
    case 'correct':
      if (plays.length === 0) return;
      return history.correctPlay(pickPlayId(action.value), {
        albumId: `master-${action.value}`,
        albumTitle: `Album ${action.value}`,
        sourceId: null,
        artUrl: null,
      });
    case 'delete':
      if (plays.length === 0) return;
      livePlayIds.delete(pickPlayId(action.value));
      return history.deletePlay(pickPlayId(action.value));
    case 'setMode':
      return device.settings.update({ mode: action.value });
    case 'setRecordUse': {
      const { albumNumber, deleted } = action.value;
      const time = new Date(device.clock.now()).toISOString();
      const use = { albumId: `master-${albumNumber}`, month: '2027-05', deleted };
      return device.quota.mergeRecordUses([{ ...use, firstUsedAt: time, updatedAt: time }]);
    }
    case 'setLink':
      return (device.link.state = action.value);
    case 'setClock':
      return (device.clock.errorMs = action.value);
    case 'sync':
      return device.sync.syncNow();
    case 'killDuringSync':
      return device.killDuringSync(action.value);
    case 'wait':
      return jest.advanceTimersByTimeAsync(action.value);
  }
}

async function getSyncedState(device: TestDevice) {
  const { mode, firstLaunchAt } = device.settings.store.getState();
  const uses = device.quota.store.getState().recordUses;
  const recordUses = uses.map((use) => `${use.albumId} ${use.firstUsedAt} ${use.deleted}`).sort();
  return { plays: await listPlays(device), mode, firstLaunchAt, recordUses };
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-05-20T19:00:00Z') }));

it('converges three devices with no play lost and no deleted play back', async () => {
  const property = fc.asyncProperty(
    fc.array(clockErrorArbitrary, { minLength: 3, maxLength: 3 }),
    fc.array(actionArbitrary, { maxLength: 80, size: 'max' }),
    async (clockErrorsMs, actions) => {
      jest.clearAllTimers();
      const server = createFakeSyncServer();
      const devices = await Promise.all(
        clockErrorsMs.map((clockErrorMs) => createTestDevice(server, { clockErrorMs })),
      );
      const livePlayIds = new Set<string>();

      for (const action of actions) {
        await applyAction(devices[action.deviceIndex], action, livePlayIds);
      }
      for (const device of [...devices, ...devices]) {
        device.link.state = 'online';
        await device.sync.syncNow();
      }

      const [expectedState, ...otherStates] = await Promise.all(devices.map(getSyncedState));
      expect(otherStates).toEqual([expectedState, expectedState]);
      expect(expectedState.plays.map(({ id }) => id).sort()).toEqual([...livePlayIds].sort());
    },
  );
  await fc.assert(property, { seed: SEED, numRuns: 300 });
});
