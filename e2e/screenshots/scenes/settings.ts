import type { AppDriver } from '../app-driver';
import { expireTrial, playAlbum, recordPlays, setNowPlaying } from '../states';
import type { SceneGroup } from './scene-group';

type BillingFault = 'noPlans' | 'plansFail' | 'purchaseFails' | 'purchasePending';

async function openPaywall(app: AppDriver, fault?: BillingFault) {
  await expireTrial(app, 3);
  await app.runtime.evaluate(({ services: { billing } }, name) => {
    if (name === 'noPlans') billing.getPlans = async () => [];
    if (name === 'plansFail') billing.getPlans = () => Promise.reject(new Error(name));
    if (name === 'purchaseFails') billing.purchase = () => Promise.reject(new Error(name));
    if (name === 'purchasePending') billing.purchase = () => new Promise(() => {});
  }, fault);
  await app.navigate('/paywall');
}

export const PAYWALL_SCENES: SceneGroup = {
  name: 'paywall',
  scenes: {
    async limit(app) {
      await recordPlays(app);
      await openPaywall(app);
    },
    trial: (app) => app.navigate('/paywall'),
    unavailable: (app) => openPaywall(app, 'noPlans'),
    'plans-failed': (app) => openPaywall(app, 'plansFail'),
    async purchasing(app) {
      await openPaywall(app, 'purchasePending');
      await app.press('Subscribe');
    },
    async 'purchase-failed'(app) {
      await openPaywall(app, 'purchaseFails');
      await app.press('Subscribe');
    },
  },
};

export const SETTINGS_SCENES: SceneGroup = {
  name: 'settings',
  scenes: {
    trial: (app) => app.navigate('/settings'),
    async 'free-with-mini-player'(app) {
      await playAlbum(app, 'ambient');
      await expireTrial(app, 2);
      await app.navigate('/settings');
    },
    async 'subscribed-and-synced'(app) {
      await app.runtime.evaluate(({ subscription }) =>
        subscription.store.setState({ active: true, plan: 'yearly', expiresAt: null }),
      );
      await app.updateSettings({ syncOn: true });
      await app.navigate('/settings');
      await app.waitForText(/Last synced/);
    },
    toast: (app) => app.navigate('/settings'),
    async 'delete-all-data'(app) {
      await app.navigate('/settings');
      await app.press('Delete all data');
    },
    about: (app) => app.navigate('/about'),
  },
  refreshers: {
    'subscribed-and-synced': (app) => app.scrollToText('Delete all data'),
    async toast(app) {
      await app.press('Restore purchases');
      await app.waitForText('No subscription to restore');
    },
  },
};

async function openDevices(app: AppDriver, buttonName?: RegExp) {
  await app.updateSettings({ syncOn: true });
  await app.navigate('/devices');
  await app.waitForText(/This device/i);
  if (buttonName) await app.press(buttonName);
}

export const DEVICE_SCENES: SceneGroup = {
  name: 'devices',
  scenes: {
    'sync-off': (app) => app.navigate('/devices'),
    list: (app) => openDevices(app),
    async 'link-code'(app) {
      await openDevices(app, /Link another device/);
      await app.page.getByTestId('sync-code').waitFor();
    },
    async 'invalid-code'(app) {
      await openDevices(app, /Enter a link code/);
      await app.page.getByRole('textbox').fill('12');
      await app.press('Link this device');
    },
    async 'recovery-code'(app) {
      await openDevices(app, /recovery code/);
      await app.press('Create a recovery code');
      await app.page.getByTestId('sync-code').waitFor();
    },
    async unlinked(app) {
      await app.runtime.evaluate(({ sync }) => sync.store.setState({ problem: 'unlinked' }));
      await app.navigate('/devices');
    },
  },
};

export const APP_SCENES: SceneGroup = {
  name: 'app',
  scenes: {
    async onboarding(app) {
      await app.updateSettings({ hasCompletedOnboarding: false });
      await app.waitForText('What do you play?');
    },
    'unknown-link': (app) => app.navigate('/unknown'),
    // Last in its group, because only the user's retry leaves the recovery screen.
    async recovery(app) {
      const album = await playAlbum(app);
      await setNowPlaying(app, { album: { ...album, sides: null as never } });
      await app.waitForText('Something went wrong');
    },
  },
};
