import { createTestServices } from '@test/create-test-services';
import { advanceTime, pressButton, renderApp } from '@test/render-app';
import { fireEvent, screen } from 'expo-router/testing-library';

async function renderDevices() {
  const services = createTestServices();
  const { server } = services;
  server.setRoute('PUT /sync/devices/current', () => new Response(null, { status: 204 }));
  server.setRoute('GET /sync', () => ({
    records: [],
    cursor: null,
    hasMore: false,
    isFullSync: true,
  }));
  server.setRoute('PUT /sync', () => ({ superseded: [] }));
  server.setRoute('GET /sync/devices', () => ({ devices: [], recoveryCodeCreatedAt: null }));
  server.setRoute('POST /sync/link-codes', () => ({ code: 'K7QM-2XHD', expiresInSeconds: 5 }));
  server.setRoute('POST /sync/recovery-codes', () => ({ code: 'K7QM-2XHD-9TRA' }));
  const { runtime } = await renderApp({
    services,
    initialUrl: '/devices',
    settings: { micOn: false },
  });
  return { runtime, server };
}

async function submitLinkCode(code: string) {
  await pressButton(/Enter a link code/);
  fireEvent.changeText(screen.getByLabelText('Link code'), code);
  await pressButton('Link this device');
}

it('turns sync on when a link code is accepted', async () => {
  const { runtime, server } = await renderDevices();
  server.setRoute('POST /sync/redemptions', () => new Response(null, { status: 204 }));
  await submitLinkCode('k7qm 2xhd');
  expect(runtime.settings.store.getState().syncOn).toBe(true);
});

it('does not spend an attempt on a code that is too short', async () => {
  const { server } = await renderDevices();
  await submitLinkCode('K7QM');
  expect(screen.getByText(/has 8 letters and digits/)).toBeOnTheScreen();
  expect(server.requests).toEqual([]);
});

it('explains a refused code and keeps what was typed', async () => {
  const { server } = await renderDevices();
  const error = { code: 'code_not_found', message: 'Unknown code' };
  server.setRoute('POST /sync/redemptions', () => Response.json({ error }, { status: 404 }));

  await submitLinkCode('K7QM-2XHD');

  expect(screen.getByText(/That code is wrong/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('K7QM-2XHD')).toBeOnTheScreen();
});

it('offers a new link code when the shown one expires', async () => {
  await renderDevices();
  await pressButton(/Link another device/);
  expect(screen.getByText('K7QM-2XHD')).toBeOnTheScreen();

  await advanceTime(6000);

  expect(screen.getByRole('button', { name: 'Get a new code' })).toBeOnTheScreen();
});

it('creates a recovery code without uploading the history', async () => {
  const { server } = await renderDevices();
  await pressButton(/Get a recovery code/);
  await pressButton('Create a recovery code');
  expect(screen.getByText('K7QM-2XHD-9TRA')).toBeOnTheScreen();
  expect(server.requests).not.toContain('PUT /sync');
});
