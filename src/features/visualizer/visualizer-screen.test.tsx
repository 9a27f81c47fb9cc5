import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { advanceTime, renderApp } from '@test/render-app';

const renderVisualizer = (settings = {}) => renderApp({ initialUrl: '/visualizer', settings });

function adjustSlider(label: string, actionName: 'increment' | 'decrement') {
  fireEvent(screen.getByLabelText(label), 'accessibilityAction', { nativeEvent: { actionName } });
}

it('selects a style from the grid', async () => {
  const { runtime } = await renderVisualizer();

  fireEvent.press(screen.getByRole('radio', { name: 'Fractal Flames' }));

  expect(screen.getByRole('radio', { name: 'Fractal Flames' })).toBeChecked();
  expect(runtime.settings.store.getState().visualStyle).toBe('fractalFlames');
});

it('adjusts one sensitivity with a screen reader', async () => {
  const { runtime } = await renderVisualizer();

  adjustSlider('Mids sensitivity', 'increment');

  expect(runtime.settings.store.getState().sens).toEqual({ bass: 1, mid: 1.1, treble: 1 });
});

it('keeps a sensitivity between 0 and 2', async () => {
  const sens = { bass: 0, mid: 1, treble: 2 };
  const { runtime } = await renderVisualizer({ sens });

  adjustSlider('Bass sensitivity', 'decrement');
  adjustSlider('Treble sensitivity', 'increment');

  expect(runtime.settings.store.getState().sens).toEqual(sens);
});

it('explains the drift when the microphone is off', async () => {
  await renderVisualizer({ micOn: false });

  expect(screen.getByText(/The microphone is off/)).toBeOnTheScreen();
});

it('stops the audio analysis when another tab opens', async () => {
  const { runtime, services } = await renderVisualizer();
  const emitTone = () =>
    act(() =>
      services.microphone.emit({
        samples: Float32Array.from({ length: 4000 }, (_, index) => 0.2 * Math.sin(index / 4)),
        sampleRate: 8000,
      }),
    );
  emitTone();
  expect(runtime.audioAnalysis.getSnapshot().isAudible).toBe(true);

  act(() => router.navigate('/history'));
  emitTone();

  expect(runtime.audioAnalysis.getSnapshot().isAudible).toBe(false);
});

it('wraps from the last style to the first in full screen', async () => {
  const { runtime } = await renderVisualizer({ visualStyle: 'waveformTunnel' });
  fireEvent.press(screen.getByRole('button', { name: 'Full screen' }));

  fireEvent.press(screen.getByRole('button', { name: 'Next style' }));

  expect(runtime.settings.store.getState().visualStyle).toBe('fractalFlight');
});

it('hides the full-screen controls until the next tap', async () => {
  await renderApp({ initialUrl: '/visualizer-full-screen' });
  await advanceTime(5000);

  fireEvent.press(screen.getByRole('button', { name: 'Show controls' }));

  expect(screen.queryByRole('button', { name: 'Show controls' })).toBeNull();
});
