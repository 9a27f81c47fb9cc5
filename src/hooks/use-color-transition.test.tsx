import { act, renderHook } from '@testing-library/react-native';
import { colord } from 'colord';

import { BASE_COLORS, type Colors } from '@/constants/colors';
import { ALBUM_TRANSITION_MS } from '@/constants/motion';

import { useColorTransition } from './use-color-transition';

const RED = { ...BASE_COLORS.light, accent: '#900000' };
const BLUE = { ...BASE_COLORS.light, accent: '#000090' };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

function renderTransition(targetColors: Colors) {
  const hook = renderHook(useColorTransition, { initialProps: RED });
  hook.rerender(targetColors);
  return hook;
}

const advanceTime = (durationMs: number) => act(() => jest.advanceTimersByTimeAsync(durationMs));

it('passes through a mix of the old and the new accent', async () => {
  const { result } = renderTransition(BLUE);
  await advanceTime(ALBUM_TRANSITION_MS / 3);
  expect(colord(result.current.accent).toHex()).toBe('#600030');
});

it('ends on the target colours', async () => {
  const { result } = renderTransition(BLUE);
  await advanceTime(ALBUM_TRANSITION_MS);
  expect(result.current).toBe(BLUE);
});

it('applies a change of scheme at once', () => {
  expect(renderTransition(BASE_COLORS.dark).result.current).toBe(BASE_COLORS.dark);
});

it('applies new colours at once with reduced motion', () => {
  jest.spyOn(jest.requireMock('react-native-reanimated'), 'useReducedMotion').mockReturnValue(true);
  expect(renderTransition(BLUE).result.current).toBe(BLUE);
});
