import { createMemoryDeviceStorage } from '@test/memory-storage';
import { createStore } from 'zustand';

import { createSettings } from '@/features/settings/create-settings';

import { NO_ENTITLEMENT } from './billing';
import { createQuota } from './create-quota';
import { DAY_MS } from './quota-rules';
import { describeQuota } from './quota-text';

const FIRST_LAUNCH = new Date(2027, 2, 10, 12);
const AFTER_TRIAL = new Date(2027, 4, 20, 12);

async function createTestQuota(now: Date) {
  const clock = { nowMs: FIRST_LAUNCH.getTime(), now: () => clock.nowMs };
  const storage = createMemoryDeviceStorage();
  const settings = await createSettings(storage, clock);
  const entitlementStore = createStore(() => NO_ENTITLEMENT);
  clock.nowMs = now.getTime();
  const quota = await createQuota({ storage, clock, settings, entitlementStore });
  return {
    quota,
    entitlementStore,
    setTime: (time: Date | number) => (clock.nowMs = Number(time)),
    getStatus: () => quota.getStatus(clock.nowMs),
  };
}

async function createExhaustedQuota(now = AFTER_TRIAL) {
  const context = await createTestQuota(now);
  ['one', 'two', 'three'].forEach((albumId) => context.quota.claimRecord(albumId));
  return context;
}

describe('the trial', () => {
  it('counts no records', async () => {
    const { quota } = await createExhaustedQuota(FIRST_LAUNCH);

    expect(quota.store.getState().recordUses).toEqual([]);
  });

  // The week from 10 March 2027 holds the start of daylight saving in North America.
  it.each([
    [7 * DAY_MS - 1, 'trial'],
    [7 * DAY_MS, 'free'],
  ])('gives, %p ms after the first launch, the status %s', async (elapsedMs, expectedKind) => {
    const { getStatus } = await createTestQuota(new Date(FIRST_LAUNCH.getTime() + elapsedMs));

    expect(getStatus().kind).toBe(expectedKind);
  });

  it('does not restart when the clock is set back', async () => {
    const { setTime, getStatus } = await createTestQuota(AFTER_TRIAL);

    setTime(FIRST_LAUNCH);

    expect(getStatus().kind).toBe('free');
  });

  it('does not grow when the clock is set back before its end', async () => {
    const sixthDay = new Date(FIRST_LAUNCH.getTime() + 6 * DAY_MS);
    const { quota, setTime, getStatus } = await createTestQuota(sixthDay);

    setTime(FIRST_LAUNCH);
    quota.claimRecord('one');
    setTime(FIRST_LAUNCH.getTime() + DAY_MS);

    expect(getStatus().kind).toBe('free');
  });
});

describe('the free limit', () => {
  it('refuses a fourth album', async () => {
    expect((await createExhaustedQuota()).quota.claimRecord('four')).toBe(false);
  });

  it('allows an album that is already counted', async () => {
    expect((await createExhaustedQuota()).quota.claimRecord('one')).toBe(true);
  });

  it('counts a replayed album once', async () => {
    const { quota, getStatus } = await createTestQuota(AFTER_TRIAL);

    ['one', 'two', 'one'].forEach((albumId) => quota.claimRecord(albumId));

    expect(describeQuota(getStatus())).toBe('2 of 3 records used, resets 1\u00A0June');
  });

  it.each([
    [new Date(2027, 11, 31, 23, 59, 59), false],
    [new Date(2028, 0, 1, 0, 0, 0), true],
  ])('at local time %s allows a new album: %p', async (time, isAllowed) => {
    const { quota, setTime } = await createExhaustedQuota(new Date(2027, 11, 15));

    setTime(time);

    expect(quota.claimRecord('four')).toBe(isAllowed);
  });

  it('resets on 1 February when asked on 31 January', async () => {
    const { getStatus } = await createTestQuota(new Date(2028, 0, 31));

    expect(describeQuota(getStatus())).toBe('0 of 3 records used, resets 1\u00A0February');
  });

  it('allows an album that a linked device counted past the limit', async () => {
    const { quota } = await createExhaustedQuota();

    quota.mergeRecordUses([{ ...quota.store.getState().recordUses[0], albumId: 'four' }]);

    expect(['four', 'five'].map((albumId) => quota.claimRecord(albumId))).toEqual([true, false]);
  });

  it('keeps this month’s count when data is deleted', async () => {
    const { quota } = await createExhaustedQuota();

    quota.deleteLocalData();

    expect(quota.claimRecord('four')).toBe(false);
  });
});

describe('a subscription', () => {
  const expiresAt = new Date(AFTER_TRIAL.getTime() + DAY_MS).toISOString();

  it('removes the limit', async () => {
    const { quota, entitlementStore } = await createExhaustedQuota();

    entitlementStore.setState({ active: true, plan: 'monthly', expiresAt });

    expect(quota.claimRecord('four')).toBe(true);
  });

  it('returns to the limit when it expires', async () => {
    const { quota, entitlementStore, setTime } = await createExhaustedQuota();
    entitlementStore.setState({ active: true, plan: 'monthly', expiresAt });

    setTime(Date.parse(expiresAt));

    expect(quota.claimRecord('four')).toBe(false);
  });
});

describe('moveRecordUse', () => {
  it('gives the use that the wrong album just took to the right one', async () => {
    const { quota } = await createExhaustedQuota();

    quota.moveRecordUse('three', 'four');

    expect(['four', 'three'].map((albumId) => quota.claimRecord(albumId))).toEqual([true, false]);
  });

  it('does not move a use from an earlier play', async () => {
    const { quota } = await createExhaustedQuota();
    quota.claimRecord('one');

    expect(quota.moveRecordUse('one', 'four')).toBe(false);
  });
});
