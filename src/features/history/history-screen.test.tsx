import { createTestServices } from '@test/create-test-services';
import { buildNewPlay, createTestHistory } from '@test/history/test-history';
import { advanceTime, pressButton, renderApp } from '@test/render-app';
import { TEST_START_TIME } from '@test/start-runtime';
import { fireEvent, screen } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';

const HOUR_MS = 3_600_000;
const SETTLE_TIME_MS = 500;

const PLAYS = [
  { trackTitle: 'Undertow', artist: 'Zoë Marsh', hoursAgo: 1 },
  { trackTitle: 'Lantern', artist: 'The Quiet Hours', hoursAgo: 2 },
  { trackTitle: 'Driftwood', artist: 'Zoë Marsh', hoursAgo: 24 },
];

// Jest computes no layout, so FlashList is told that every row fits.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 70 }),
}));

beforeAll(() => Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } }));

async function renderHistory(services = createTestServices()) {
  const history = createTestHistory({ historyStorage: services.historyStorage });
  for (const { hoursAgo, ...fields } of PLAYS) {
    const playedAt = TEST_START_TIME.getTime() - hoursAgo * HOUR_MS;
    await history.recordPlay(buildNewPlay({ ...fields, playedAt }));
  }
  const app = await renderApp({ services, initialUrl: '/history', settings: { micOn: false } });
  await advanceTime(SETTLE_TIME_MS);
  return app;
}

async function searchFor(text: string) {
  fireEvent.changeText(screen.getByPlaceholderText(/^Search/), text);
  await advanceTime(SETTLE_TIME_MS);
  await advanceTime(SETTLE_TIME_MS);
}

async function deleteWithScreenReader(name: RegExp) {
  const event = { nativeEvent: { actionName: 'delete' } };
  fireEvent(screen.getByRole('button', { name }), 'accessibilityAction', event);
  await advanceTime(SETTLE_TIME_MS);
}

function listLines() {
  const lines = screen.queryAllByText(/^(Today|Yesterday|Undertow|Lantern|Driftwood)$/);
  return lines.map((line) => line.props.children);
}

it('acceptance check 10: a search for an artist leaves the matching rows, grouped by day', async () => {
  await renderHistory();
  expect(listLines()).toEqual(['Today', 'Undertow', 'Lantern', 'Yesterday', 'Driftwood']);

  await searchFor('ZOE');

  expect(listLines()).toEqual(['Today', 'Undertow', 'Yesterday', 'Driftwood']);
});

it('says so when nothing matches', async () => {
  await renderHistory();
  await searchFor('xylophone');
  expect(screen.getByText('No matching plays')).toBeOnTheScreen();
});

it("deletes a play with the screen reader's action", async () => {
  await renderHistory();
  await deleteWithScreenReader(/^Lantern/);
  expect(listLines()).not.toContain('Lantern');
});

it('brings a deleted play back with Undo', async () => {
  await renderHistory();
  await deleteWithScreenReader(/^Lantern/);
  await pressButton('Undo');
  expect(listLines()).toContain('Lantern');
});

it('clears the history only after confirmation', async () => {
  await renderHistory();
  await pressButton('Edit');
  await pressButton('Clear all');
  expect(screen.queryByText('Nothing played yet')).toBeNull();

  await pressButton('Delete every play');

  expect(screen.getByText('Nothing played yet')).toBeOnTheScreen();
});

it("opens the liner notes of a row's pressing", async () => {
  await renderHistory();
  await pressButton(/^Lantern/);
  expect(screen).toHavePathnameWithParams('/liner-notes?albumId=master-1&sourceId=11');
});

it('shares the history as a CSV file', async () => {
  const { services } = await renderHistory();
  await pressButton('Export as CSV');
  expect(services.fileSharing.sharedFiles).toMatchObject([
    { name: 'gatefold-history-2027-05-20.csv', text: expect.stringContaining('Driftwood') },
  ]);
});

it('shows an error and not an empty history when the storage cannot be read', async () => {
  const services = createTestServices();
  jest.spyOn(services.historyStorage, 'listLiveRows').mockRejectedValue(new Error('Corrupt'));
  await renderHistory(services);
  expect(screen.getByText('Couldn’t open your history')).toBeOnTheScreen();
});
