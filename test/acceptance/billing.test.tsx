import { act, fireEvent, screen } from 'expo-router/testing-library';

import { unavailableBilling } from '@/features/billing/unavailable-billing';
import type { Album } from '@/lib/api/api-types';

import type { FakeBillingBehavior } from '../../dev/billing/fake-billing';
import { createTestServices } from '../create-test-services';
import { buildAlbum, buildSide } from '../factories';
import { createTestRoom } from '../listening/test-room';
import { pressButton, renderApp } from '../render-app';
import { EXPIRED_TRIAL } from '../start-runtime';

const IDENTIFICATION_MS = 15_000;
const IDLE_TIMEOUT_MS = 22_000;

const COUNTED_ALBUM = buildAlbum();
const FOURTH_ALBUM = buildAlbum({
  id: 'master-4',
  sourceId: 44,
  sides: [buildSide('A', ['Fourth Wall', 'Encore'])],
});

async function renderAtLimit(initialUrl = '/') {
  const { runtime, services } = await renderApp({ settings: EXPIRED_TRIAL, initialUrl });
  act(() =>
    ['master-1', 'master-2', 'master-3'].forEach((albumId) => runtime.quota.claimRecord(albumId)),
  );
  const room = createTestRoom(services);
  async function playTrack(album: Album, title: string) {
    room.liftNeedle();
    await act(() => room.advance(IDLE_TIMEOUT_MS));
    room.dropNeedle(album, title);
    await act(() => room.advance(IDENTIFICATION_MS));
  }
  return { runtime, services, playTrack };
}

describe('at the free limit', () => {
  it('acceptance check 8: shows the Paywall for a fourth album and does not count it', async () => {
    const { runtime, playTrack } = await renderAtLimit();

    await playTrack(FOURTH_ALBUM, 'Fourth Wall');

    expect(screen).toHavePathname('/paywall');
    expect(runtime.quota.store.getState().recordUses).toHaveLength(3);
  });

  it('acceptance check 8: still identifies an album that is already counted', async () => {
    const { playTrack } = await renderAtLimit();
    await playTrack(FOURTH_ALBUM, 'Fourth Wall');
    await pressButton('Close');

    await playTrack(COUNTED_ALBUM, 'First Ferry');

    expect(screen.getByRole('heading', { name: 'First Ferry' })).toBeOnTheScreen();
  });

  it('acceptance check 9: identifies a new album after a monthly purchase', async () => {
    const { runtime, playTrack } = await renderAtLimit();
    await playTrack(FOURTH_ALBUM, 'Fourth Wall');

    fireEvent.press(await screen.findByText('Monthly'));
    await pressButton('Subscribe');

    expect(runtime.subscription.store.getState()).toMatchObject({ active: true, plan: 'monthly' });
    expect(screen.getByRole('heading', { name: 'Fourth Wall' })).toBeOnTheScreen();
  });

  it('says when the limit resets after the Paywall is closed', async () => {
    const { playTrack } = await renderAtLimit();
    await playTrack(FOURTH_ALBUM, 'Fourth Wall');

    await pressButton('Close');

    expect(screen.getByText('3 of 3 records used, resets 1 June')).toBeOnTheScreen();
  });

  it('does not reopen the Paywall for the next song', async () => {
    const { playTrack } = await renderAtLimit();
    await playTrack(FOURTH_ALBUM, 'Fourth Wall');
    await pressButton('Close');

    await playTrack(FOURTH_ALBUM, 'Encore');

    expect(screen).toHavePathname('/');
  });
});

describe('the Paywall', () => {
  async function subscribeWith(behavior: FakeBillingBehavior) {
    const { services } = await renderAtLimit('/paywall');
    services.billing.behaviorStore.setState({ behavior });
    await pressButton('Subscribe');
  }

  it('shows a message when the purchase fails', async () => {
    await subscribeWith('fail');

    expect(screen.getByText('The purchase didn’t go through')).toBeOnTheScreen();
  });

  it('shows a message when the purchase is cancelled', async () => {
    await subscribeWith('cancel');

    expect(screen.getByText('Purchase cancelled')).toBeOnTheScreen();
  });

  it('shows a spinner during a slow purchase', async () => {
    await subscribeWith('slow');

    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeBusy();
  });

  it('restores a purchase made on another device', async () => {
    const { runtime, services } = await renderAtLimit('/paywall');
    await services.billing.purchase('yearly');

    await pressButton('Restore purchases');

    expect(runtime.quota.getStatus(Date.now()).kind).toBe('subscribed');
  });

  it('says that subscriptions are unavailable in a build without a store', async () => {
    const services = createTestServices();
    Object.assign(services.billing, unavailableBilling);

    await renderApp({ services, initialUrl: '/paywall' });

    expect(await screen.findByText('Subscriptions are unavailable')).toBeOnTheScreen();
  });
});
