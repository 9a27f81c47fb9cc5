import { fireEvent, renderAsync } from '@testing-library/react-native';

import { TvRoot } from '@/features/tv-display/tv-root';
import type { Runtime } from '@/runtime/create-runtime';

import { advanceTime } from '../render-app';

export const TV_SIZE = { width: 1920, height: 1080 };

/** Mounts the TV's root on `runtime`, as the native module does. `screen` then refers to the TV. */
export async function renderTv(runtime: Runtime) {
  const tv = await renderAsync(<TvRoot runtimePromise={Promise.resolve(runtime)} />);
  fireEvent(tv.getByTestId('tv-display'), 'layout', { nativeEvent: { layout: TV_SIZE } });
  await advanceTime(100);
  const trackList = tv.queryByTestId('tv-track-list');
  if (trackList)
    fireEvent(trackList, 'layout', { nativeEvent: { layout: { height: TV_SIZE.height / 3 } } });
  return tv;
}
