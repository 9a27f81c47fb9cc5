import { act, fireEvent, screen } from '@testing-library/react-native';

import type { Album } from '@/lib/api/api-types';

import { createTestServices } from '../create-test-services';
import { buildAlbum } from '../factories';
import { buildEvenAlbum, SECOND_MS } from '../listening/test-albums';
import { createTestRoom } from '../listening/test-room';
import { createMusic, createTalk } from '../listening/test-sounds';
import { advanceTime, renderApp } from '../render-app';

const album = buildAlbum();
const shortAlbum = buildEvenAlbum({
  titlesBySide: { A: ['First Ferry', 'Lantern'], B: ['Night Watch', 'Last Ferry'] },
  trackDurationMs: 30 * SECOND_MS,
});

async function renderListeningApp() {
  const { services } = await renderApp();
  const room = createTestRoom(services);
  const waitSeconds = (seconds: number) => act(() => room.advance(seconds * SECOND_MS));
  async function playTrack(record: Album, title: string, seconds: number) {
    room.dropNeedle(record, title);
    await waitSeconds(seconds);
  }
  return { services, room, waitSeconds, playTrack };
}

async function renderEndedSide() {
  const app = await renderListeningApp();
  await app.playTrack(shortAlbum, 'Lantern', 30);
  app.room.liftNeedle();
  await app.waitSeconds(3);
  return app;
}

const getMicrophoneSwitch = () => screen.getByRole('switch', { name: 'Microphone' });
const getHighlightedTrack = () => screen.getByRole('button', { selected: true });
const getProgressBar = () => screen.getByRole('progressbar', { name: 'Side progress' });

function getPlayedSeconds(): number {
  const [minutes, seconds] = getProgressBar().props['aria-valuetext'].split(/[: ]/).map(Number);
  return 60 * minutes + seconds;
}

it('acceptance check 1: shows the permission card and an empty history after a refusal', async () => {
  const services = createTestServices();
  Object.assign(services.microphone, { permission: 'undetermined', promptAnswer: 'denied' });
  await renderApp({ services, settings: { hasCompletedOnboarding: false } });

  fireEvent.press(screen.getByRole('button', { name: 'Continue' }));
  await advanceTime(SECOND_MS);
  fireEvent.press(screen.getByRole('button', { name: 'Open Settings' }));
  expect(services.microphone.settingsOpenCount).toBe(1);

  fireEvent.press(screen.getByRole('tab', { name: 'History' }));
  await advanceTime(SECOND_MS);
  expect(screen.getByText('Nothing played yet')).toBeOnTheScreen();
});

it('acceptance check 2: shows the album with track 2 highlighted and the bar at its offset', async () => {
  const { playTrack } = await renderListeningApp();
  await playTrack(album, 'Low Tide', 15);

  expect(screen.getByText(/Harbour Lights/)).toBeOnTheScreen();
  expect(getHighlightedTrack()).toHaveTextContent(/^A2Low Tide/);
  expect(Math.abs(getPlayedSeconds() - (240 + 15))).toBeLessThanOrEqual(1);
});

it('acceptance check 3: sends no query and stays in Idle during 30 s of speech', async () => {
  const { room, waitSeconds } = await renderListeningApp();
  room.startSound(createTalk());
  for (let step = 0; step < 10; step++) {
    await waitSeconds(3);
    expect(screen.getByText('Drop the needle')).toBeOnTheScreen();
  }
  expect(room.countQueries()).toBe(0);
});

it('acceptance check 4: sends no further query until a four-minute track has ended', async () => {
  const { room, playTrack } = await renderListeningApp();
  await playTrack(album, 'First Ferry', 240);
  expect(room.countQueries()).toBe(1);

  await playTrack(album, 'Low Tide', 15);
  expect(room.countQueries()).toBe(2);
});

it('acceptance check 5: stops the bar at 100% in Side ended', async () => {
  await renderEndedSide();
  expect(getMicrophoneSwitch()).toHaveTextContent(/Side ended/);
  expect(getProgressBar()).toHaveAccessibilityValue({ now: 100 });
});

it('acceptance check 6: follows side B from its start after the flip', async () => {
  const { playTrack } = await renderEndedSide();
  await playTrack(shortAlbum, 'Night Watch', 12);

  expect(getHighlightedTrack()).toHaveTextContent(/^B1Night Watch/);
  expect(Math.abs(getPlayedSeconds() - 12)).toBeLessThanOrEqual(1);
});

it('acceptance check 7: closes the microphone and keeps the bar running in Mic off', async () => {
  const { services, playTrack, waitSeconds } = await renderListeningApp();
  await playTrack(album, 'First Ferry', 12);
  const playedSeconds = getPlayedSeconds();

  fireEvent.press(getMicrophoneSwitch());
  await waitSeconds(30);

  expect(getMicrophoneSwitch()).toHaveTextContent(/Mic off/);
  expect(services.microphone.isOpen()).toBe(false);
  expect(getPlayedSeconds()).toBe(playedSeconds + 30);
});

it('says that music below the gate level is too quiet', async () => {
  const { room, waitSeconds } = await renderListeningApp();
  room.startSound(createMusic('Low Tide', -52));
  await waitSeconds(12);
  expect(screen.getByText('Too quiet to hear')).toBeOnTheScreen();
});
