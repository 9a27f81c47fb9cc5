import { Canvas, FilterMode, Image, MipmapMode, type SkImage } from '@shopify/react-native-skia';
import { useEffect, useState, type ReactElement } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { useFrameCallback, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

import { useRuntime } from '@/runtime/runtime-context';

import { SILENT_SNAPSHOT } from './analysis/audio-snapshot';
import { createAnimator, type Animator } from './rendering/animator';
import { fitToPixelCount, MAX_PIXEL_COUNT } from './rendering/render-scale';
import { createSkiaGraphics, type SkiaGraphics } from './rendering/skia-graphics';
import type { VisualizerSurfaceProps } from './visualizer-surface-props';

const SAMPLING = { filter: FilterMode.Linear, mipmap: MipmapMode.None };

/** Created on the UI thread and never read from the JavaScript thread. */
interface Resources {
  graphics: SkiaGraphics;
  animator: Animator;
}

/** Draws on the UI thread, so that a busy JavaScript thread drops no frames. */
export function VisualizerSurface({
  scene,
  isRunning,
  onError,
}: VisualizerSurfaceProps): ReactElement {
  const { audioAnalysis } = useRuntime();
  const [layout, setLayout] = useState({ width: 0, height: 0 });
  const pixelRatio = PixelRatio.get();
  // Skia sizes its drawable by the phone's density on a TV too, which would give 11520x6480 at 4K.
  const { width, height } = fitToPixelCount(layout, MAX_PIXEL_COUNT / pixelRatio ** 2);
  const transform = [{ scaleX: layout.width / width }, { scaleY: layout.height / height }];
  const hasArea = layout.width > 0 && layout.height > 0;
  const audio = useSharedValue(SILENT_SNAPSHOT);
  const frame = useSharedValue<SkImage | null>(null);
  const resources = useSharedValue<Resources | null>(null);

  const frameCallback = useFrameCallback(({ timestamp }) => {
    'worklet';
    const current = resources.get();
    if (current === null) return;
    const outputSize = { width: width * pixelRatio, height: height * pixelRatio };
    try {
      const request = { timestampMs: timestamp, scene, audio: audio.get(), outputSize };
      if (!current.animator.drawNextFrame(request)) return;
      frame.set(current.graphics.presentFrame());
      // The image object is the same on every frame, so `set` alone would not redraw the canvas.
      frame.modify();
    } catch (error) {
      scheduleOnRN(onError, String(error));
    }
  }, false);

  const [initialScene] = useState(scene);
  useEffect(() => {
    scheduleOnUI(() => {
      'worklet';
      const graphics = createSkiaGraphics();
      resources.set({ graphics, animator: createAnimator(graphics, initialScene) });
    });
    return () =>
      scheduleOnUI(() => {
        'worklet';
        resources.get()?.graphics.dispose();
        resources.set(null);
      });
  }, [initialScene, resources]);

  useEffect(() => {
    if (!isRunning || !hasArea) return;
    const unsubscribe = audioAnalysis.subscribe((snapshot) => audio.set(snapshot));
    frameCallback.setActive(true);
    return () => {
      frameCallback.setActive(false);
      unsubscribe();
    };
  }, [isRunning, hasArea, audioAnalysis, audio, frameCallback]);

  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)}
    >
      <Canvas style={{ width, height, transform, transformOrigin: 'top left' }} colorSpace="srgb">
        <Image
          image={frame}
          x={0}
          y={0}
          width={width}
          height={height}
          fit="fill"
          sampling={SAMPLING}
        />
      </Canvas>
    </View>
  );
}
