import { act } from 'expo-router/testing-library';

import { TrackList } from '@/features/albums/track-list';

import { buildAlbum } from '../factories';
import { SECOND_MS } from '../listening/test-albums';
import { createTestRoom } from '../listening/test-room';
import { renderApp } from '../render-app';

jest.mock('@/features/albums/track-list', () => ({ TrackList: jest.fn(() => null) }));

it('does not render the track list again while a track plays', async () => {
  const room = createTestRoom((await renderApp()).services);
  room.dropNeedle(buildAlbum(), 'Low Tide');
  await act(() => room.advance(12 * SECOND_MS));
  const renderCount = jest.mocked(TrackList).mock.calls.length;

  for (let second = 0; second < 10; second++) await act(() => room.advance(SECOND_MS));

  expect(renderCount).toBeGreaterThan(0);
  expect(TrackList).toHaveBeenCalledTimes(renderCount);
});
