import { act, fireEvent, screen } from '@testing-library/react-native';

import { createTestServices } from '@test/create-test-services';
import {
  buildLearnedRecord,
  createLearningRoom,
  TRACK_SECONDS,
  UNKNOWN_ALBUM,
} from '@test/enrollment/learning-room';
import { advanceTime, pressButton, renderApp } from '@test/render-app';

const LEARN_URL = '/learn?albumId=release-11';
const LIMIT_MS = 3000 * 3_600_000;

async function renderScreen(initialUrl: string, enrollments = [buildLearnedRecord()]) {
  const services = createTestServices();
  const room = createLearningRoom(services);
  services.server.setRoute('GET /enrollments', () => ({
    enrollments,
    usedMs: 1_200_000,
    limitMs: LIMIT_MS,
  }));
  await renderApp({ services, initialUrl });
  await advanceTime(100);
  return { ...services, room };
}

function fillForm() {
  fireEvent.changeText(screen.getByLabelText('Album title'), 'Harbour Lights');
  fireEvent.changeText(screen.getByLabelText('Artist'), 'The Quiet Hours');
  fireEvent.changeText(screen.getByLabelText('Side A'), 'First Ferry\nLantern');
}

describe('learning a side', () => {
  it('preselects the first side that is not learned', async () => {
    await renderScreen(LEARN_URL);
    expect(screen.getByRole('button', { name: 'Learn side B' })).toBeTruthy();
  });

  it('shows on Now Playing that it is learning, beside the usual player', async () => {
    const { room } = await renderScreen(LEARN_URL, []);
    await pressButton('Learn side A');
    await act(() => room.playTracks(5));
    expect(screen.getByText('Learning side A')).toBeTruthy();
    expect(screen.getByRole('progressbar', { name: 'Side progress' })).toBeTruthy();
  });

  it('offers the next side and a recovery code after the first side', async () => {
    const { room } = await renderScreen(LEARN_URL, []);
    await pressButton('Learn side A');
    await act(() => room.playTracks(TRACK_SECONDS, TRACK_SECONDS));
    await act(() => room.playSilence(10));
    expect(screen.getByRole('button', { name: /recovery code/ })).toBeTruthy();
    await pressButton('Learn side B');
    expect(screen.getByText('Ready to learn side B')).toBeTruthy();
  });

  it('saves a side under the label that its length fits, when the user says so', async () => {
    const { room } = await renderScreen(LEARN_URL);
    await pressButton('Learn side B');
    await act(() => room.playTracks(2 * TRACK_SECONDS));
    await act(() => room.playSilence(10));
    await pressButton('Save as side A');
    expect(room.listUploadedSeconds()).toEqual([{ 1: TRACK_SECONDS, 2: TRACK_SECONDS }]);
  });
});

describe('typing in an album', () => {
  it('shows an error beside each missing field', async () => {
    await renderScreen('/learn');
    await pressButton('Continue');
    expect(screen.getByText('Enter the artist.')).toBeTruthy();
  });

  it('leads to the choice of a side', async () => {
    const { server } = await renderScreen('/learn', []);
    server.setRoute('POST /enrollments/albums', () => buildLearnedRecord());
    fillForm();
    await pressButton('Continue');
    await advanceTime(100);
    expect(screen.getByRole('button', { name: 'Learn side A' })).toBeTruthy();
  });

  it('keeps the text when the device is offline', async () => {
    const { server } = await renderScreen('/learn');
    server.isOnline = false;
    fillForm();
    await pressButton('Continue');
    expect(screen.getByText(/You’re offline/)).toBeTruthy();
    expect(screen.getByDisplayValue('Harbour Lights')).toBeTruthy();
  });
});

describe('learned records', () => {
  it('states the storage limit', async () => {
    await renderScreen('/learned-records');
    expect(screen.getByText(/20 minutes of 3,000 hours used/)).toBeTruthy();
  });

  it('deletes a record after a confirmation', async () => {
    const enrollments = [buildLearnedRecord()];
    const { server } = await renderScreen('/learned-records', enrollments);
    server.setRoute('DELETE /enrollments/enrollment-1', () => enrollments.splice(0));
    await pressButton(`Delete ${UNKNOWN_ALBUM.title}`);
    await pressButton('Delete');
    expect(screen.getByText('No learned records yet')).toBeTruthy();
  });
});
