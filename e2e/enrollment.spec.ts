import type { Page } from '@playwright/test';

import { writeMicrophoneWav, type MicrophoneSegment } from './support/microphone';
import { expect, test } from './support/test';

const album = 'field-notes-from-fernhollow';
const SIDE_A: MicrophoneSegment[] = [
  { silenceSeconds: 4 },
  { album, track: 'A1' },
  { silenceSeconds: 3 },
  { album, track: 'A2' },
  { silenceSeconds: 30 },
];
const MIDDLE_OF_TRACK_2: MicrophoneSegment[] = [{ album, track: 'A2', fromSeconds: 25 }];
const RECOGNITION = { timeout: 45_000 };
const WHOLE_SIDE = { timeout: 170_000 };

const getNotFoundHeading = (page: Page) => page.getByText('Gatefold doesn’t know this one');

async function expectTrack2(page: Page) {
  await expect(page.getByRole('heading', { name: 'Two Stiles Over' })).toBeVisible(RECOGNITION);
  await expect(page.getByText('Side A · Track 2 of 2')).toBeVisible();
}

async function linkDevices(host: Page, guest: Page) {
  await Promise.all([host.goto('/devices'), guest.goto('/devices')]);
  await host.getByRole('button', { name: 'Turn on sync' }).click();
  await host.getByRole('button', { name: 'Link another device' }).click();
  const code = await host.getByTestId('sync-code').innerText();
  await guest.getByRole('button', { name: 'Enter a link code' }).click();
  await guest.getByRole('textbox', { name: 'Link code' }).fill(code);
  await guest.getByRole('button', { name: 'Link this device' }).click();
  await host.getByRole('button', { name: 'Done' }).click();
}

test('an unindexed album is learned, and then identified on this and linked devices only', async ({
  launchApp,
}, testInfo) => {
  test.setTimeout(480_000);
  // Chromium reads the file again whenever the app opens the microphone.
  const microphone = testInfo.outputPath('turntable.wav');
  await writeMicrophoneWav(microphone, MIDDLE_OF_TRACK_2);
  const phone = await launchApp({ microphone });

  await test.step('gives Not found at first', async () => {
    await expect(getNotFoundHeading(phone)).toBeVisible(RECOGNITION);
  });

  await test.step('learns side A', async () => {
    await phone.getByRole('switch', { name: 'Microphone' }).click();
    await writeMicrophoneWav(microphone, SIDE_A);
    await phone.getByRole('button', { name: 'Find an album' }).click();
    await phone.getByRole('searchbox').fill('Fernhollow');
    await phone
      .getByRole('button', { name: /Field Notes from Fernhollow/ })
      .first()
      .click();
    await phone.getByRole('button', { name: 'Learn this record' }).click();
    await phone.getByRole('button', { name: 'Learn side A' }).click();
    await expect(phone.getByText('Learning side A')).toBeVisible(RECOGNITION);
    await expect(phone.getByText('Side A is learned')).toBeVisible(WHOLE_SIDE);
  });

  await test.step('identifies the middle of track 2 after a restart', async () => {
    await writeMicrophoneWav(microphone, MIDDLE_OF_TRACK_2);
    await phone.reload();
    await expectTrack2(phone);
  });

  const tablet = await launchApp({ microphone: MIDDLE_OF_TRACK_2 });
  await test.step('gives Not found on an unlinked device', async () => {
    await expect(getNotFoundHeading(tablet)).toBeVisible(RECOGNITION);
  });

  await test.step('identifies it once that device is linked', async () => {
    await linkDevices(phone, tablet);
    await tablet.goto('/');
    await expectTrack2(tablet);
  });
});
